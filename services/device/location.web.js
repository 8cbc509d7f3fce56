import { readFix } from './locationFix';

const PROMPT_TIMEOUT_MS = 60_000;

export const requestLocationPermission = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error =>
        resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: PROMPT_TIMEOUT_MS },
    ),
  );

export const isLocationRefused = async () => false;

export const currentLocation = ({ timeout = 5000 } = {}) =>
  readFix(navigator.geolocation, timeout);
