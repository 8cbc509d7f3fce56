import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { configureLocation, mayBePrecise } from './location';
import { watchFixes } from './locationFix';

const CHANNEL_ID = 'shift';
const REWATCH_MS = 15_000;

// While this task is pending, Android keeps JavaScript and its timers running.
let finishTask;
notifee.registerForegroundService(
  () => new Promise(resolve => (finishTask = resolve)),
);

// A watch begun while the phone's location is switched off reports one error and never starts.
const keepWatching = (onFix, precise) => {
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

const trackOnAndroid = async ({ channel, title, body }, onFix) => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channel,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
  const stopWatching = keepWatching(onFix, await mayBePrecise());
  return async () => {
    stopWatching();
    await notifee.stopForegroundService();
    finishTask?.();
  };
};

// The library turns on background updates only while it asks for "always"; its
// native side never reads `enableBackgroundLocationUpdates`.
const trackOnIos = async (notice, onFix) => {
  configureLocation('always');
  const stopWatching = watchFixes(Geolocation, onFix);
  configureLocation('whenInUse');
  return stopWatching;
};

/**
 * Calls `onFix({lat, lng})` as the phone moves and keeps the app running behind a
 * locked screen. Call it in the foreground, with location granted. `notice` is the
 * text that Android shows meanwhile. Resolves to a function that stops it.
 */
export const trackShift =
  Platform.OS === 'android' ? trackOnAndroid : trackOnIos;
