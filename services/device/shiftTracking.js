import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { configureLocation, mayBePrecise } from './location';
import { watchFixes } from './locationFix';

const REWATCH_MS = 15_000;

// A watch begun while the phone's location is switched off reports one error and never starts.
const trackOnAndroid = async onFix => {
  const precise = await mayBePrecise();
  let stopWatching;
  let timer;
  const onError = () => {
    clearTimeout(timer);
    timer = setTimeout(watch, REWATCH_MS);
  };
  const watch = () => {
    stopWatching?.();
    stopWatching = watchFixes(Geolocation, onFix, { precise, onError });
  };
  watch();
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
};

// The library turns on background updates only while it asks for "always"; its
// native side never reads `enableBackgroundLocationUpdates`.
const trackOnIos = async onFix => {
  configureLocation('always');
  const stopWatching = watchFixes(Geolocation, onFix);
  configureLocation('whenInUse');
  return stopWatching;
};

/**
 * Calls `onFix({lat, lng})` as the phone moves, also behind a locked screen. Call it
 * in the foreground, with location granted. Resolves to a function that stops it.
 */
export const trackShift =
  Platform.OS === 'android' ? trackOnAndroid : trackOnIos;
