import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import storage from './storage';

const CHANNEL_ID = 'work';
const OFFERED_KEY = 'notificationsOffered';
const tapHandlers = new Set();

const describe = ({ authorizationStatus }) => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
};

/** `granted`, `denied` or `undetermined`. Android says `denied` until it is asked. */
export const notificationPermission = async () =>
  describe(await notifee.getNotificationSettings());

export const requestNotificationPermission = async () =>
  describe(await notifee.requestPermission());

/** Asks for permission, once for each installation. */
export const offerNotifications = async () => {
  if (await storage.getItem(OFFERED_KEY)) return;
  await storage.setItem(OFFERED_KEY, 'yes');
  await requestNotificationPermission();
};

// Android reads a notification's text as HTML.
const asText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;

export const showNotification = async (
  notification,
  channelName = CHANNEL_ID,
) => {
  if ((await notificationPermission()) !== 'granted') return;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: notification.id,
    title: asText(notification.title),
    body: asText(notification.body ?? ''),
    // Notifee refuses null among data values.
    data: { json: JSON.stringify(notification) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
};

export const dismissNotifications = async ids => {
  if (ids.length > 0) await notifee.cancelDisplayedNotifications(ids);
};

let lastTappedId;
const reportTap = notification => {
  const json = notification?.data?.json;
  // The tap that launches the app is reported both as an event and on request.
  if (!json || tapHandlers.size === 0 || notification.id === lastTappedId)
    return;
  lastTappedId = notification.id;
  tapHandlers.forEach(handler => handler(JSON.parse(json)));
};

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) reportTap(detail.notification);
};

notifee.onBackgroundEvent(handleEvent);

export const onNotificationTap = handler => {
  tapHandlers.add(handler);
  const stopListening = notifee.onForegroundEvent(handleEvent);
  notifee.getInitialNotification().then(
    initial => reportTap(initial?.notification),
    () => {},
  );
  return () => {
    tapHandlers.delete(handler);
    stopListening();
  };
};
