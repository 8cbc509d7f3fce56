import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { readFix } from './locationFix';

const PERMISSION_DENIED = 1;
const PROMPT_TIMEOUT_MS = 60_000;

export const configureLocation = authorizationLevel =>
  Geolocation.setRNConfiguration({
    // On Android the library would ask again at every fix.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel,
    // Android's own provider. The library's Play services one can crash after a failed fix.
    locationProvider: 'android',
  });

configureLocation('whenInUse');

let askedAndroid = false;

const askAndroid = async () => {
  askedAndroid = true;
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const answers = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes(RESULTS.GRANTED);
};

// `requestAuthorization` calls back only when the answer changes; a fix always does.
const askIos = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== PERMISSION_DENIED),
      { timeout: PROMPT_TIMEOUT_MS },
    ),
  );

/** Asks if it has not been settled. Gives `granted` or `denied`. */
export const requestLocationPermission = async () =>
  (await (Platform.OS === 'android' ? askAndroid() : askIos()))
    ? 'granted'
    : 'denied';

/** Whether asking would be a nuisance: Android alone prompts again after a refusal. */
export const isLocationRefused = async () =>
  Platform.OS === 'android' &&
  !(await PermissionsAndroid.check(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ));

/** Asked for high accuracy, Android gives nothing to one who allowed only an approximate place. */
export const mayBePrecise = async () =>
  Platform.OS !== 'android' ||
  PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION);

/**
 * `{lat, lng, accuracyM}`, or null when denied, switched off or too slow.
 * With `askOnce`, a refusal stands until the app is next opened.
 */
export const currentLocation = async ({ timeout = 5000, askOnce } = {}) => {
  const mayAsk = !(askOnce && askedAndroid);
  if ((await isLocationRefused()) && !(mayAsk && (await askAndroid())))
    return null;
  return readFix(Geolocation, timeout, await mayBePrecise());
};
