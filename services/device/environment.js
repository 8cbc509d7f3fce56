import { Platform } from 'react-native';

// The developer's machine, as an emulator or a simulator sees it.
const DEVELOPMENT_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:8080' : 'http://localhost:8080';
const builtIn = process.env.WASTEOPS_SERVER_URL.replace(/\/+$/, '');

export const canChangeServer = true;

export const allowsPlainHttp = () => __DEV__;

const releaseUrl = builtIn.startsWith('https://') ? builtIn : '';

export const defaultServerUrl = __DEV__
  ? builtIn || DEVELOPMENT_URL
  : releaseUrl;

export const deviceLocale = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale;

// A phone's bundle holds every screen, so there is never code to fetch again.
export const reloadApp = () => {};
