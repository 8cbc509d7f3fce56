import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import { AndroidForegroundServiceType } from '@notifee/react-native/dist/types/NotificationAndroid';
import { AppState } from 'react-native';
import { phone } from '../phone';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';

const readSettings = async () => ({
  authorizationStatus: phone.permissions.notifications
    ? AuthorizationStatus.AUTHORIZED
    : AuthorizationStatus.DENIED,
});

// On a phone these end the app.
const checkServiceMayRun = types => {
  const inFront = AppState.currentState === 'active';
  const allowed = types.includes(
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  )
    ? inFront && phone.permissions.location
    : inFront || phone.foregroundService;
  if (!allowed) phone.crashes.push('A foreground service was not allowed');
};

export default {
  getNotificationSettings: readSettings,
  requestPermission: readSettings,
  createChannel: async ({ id }) => id,
  displayNotification: async notification => {
    // The library's own check of its arguments.
    const { id } = validateNotification(notification);
    if (notification.android?.asForegroundService) {
      checkServiceMayRun(notification.android.foregroundServiceTypes);
      phone.foregroundService = notification;
    } else {
      phone.notifications.push(notification);
    }
    return id;
  },
  cancelDisplayedNotifications: async ids => {
    phone.notifications = phone.notifications.filter(
      ({ id }) => !ids.includes(id),
    );
  },
  registerForegroundService: () => {},
  stopForegroundService: async () => {
    phone.foregroundService = null;
  },
  getInitialNotification: async () =>
    phone.launchedBy && { notification: phone.launchedBy },
  onBackgroundEvent: () => {},
  onForegroundEvent: listener =>
    phone.on('tap', notification =>
      listener({ type: EventType.PRESS, detail: { notification } }),
    ),
};
