import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { isInBackground } from './appState';

const ID = 'shift';

let running = false;

// While this task is pending, Android keeps JavaScript and its timers running.
let finishTask;
notifee.registerForegroundService(
  () => new Promise(resolve => (finishTask = resolve)),
);

/**
 * Keeps the app running on Android behind a notification, or changes that one.
 * `withLocation` needs the foreground and the permission. iOS has no such service:
 * there only a location watch keeps an app running.
 */
export const runShiftService = async (
  { channel, title, body },
  withLocation,
) => {
  // Android refuses to start a service from the background.
  if (
    Platform.OS !== 'android' ||
    (isInBackground() && !running && !withLocation)
  )
    return;
  await notifee.createChannel({
    id: ID,
    name: channel,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: ID,
    title,
    body,
    android: {
      channelId: ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        withLocation
          ? AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION
          : AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
      ongoing: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
  running = true;
};

export const stopShiftService = async () => {
  if (!running) return;
  running = false;
  await notifee.stopForegroundService();
  finishTask?.();
};
