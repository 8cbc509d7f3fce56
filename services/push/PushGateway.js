import uuid from 'react-native-uuid';
import { onNotificationTap, showNotification } from '../device/notifications';

const receivers = new Set();
const openers = new Set();
let registration = null;
let stopWatchingTaps = null;
// A tap that launches the app comes before any screen can take it.
let waitingTap = null;

const open = notification => {
  waitingTap = openers.size === 0 ? notification : null;
  openers.forEach(handler => handler(notification));
};

const subscribe = (handlers, handler) => {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
};

/**
 * Push with no vendor: the server writes a notification row, the feed brings it
 * here, and the device shows it. Handlers get `{id, kind, title, body, data}`.
 */
export const PushGateway = {
  /** Binds this device to a user. Gives a function that undoes it. */
  register(userId, deviceId) {
    registration = { userId, deviceId };
    stopWatchingTaps ??= onNotificationTap(open);
    return () => {
      registration = null;
      waitingTap = null;
      stopWatchingTaps?.();
      stopWatchingTaps = null;
    };
  },

  /** Delivers to this device, if it is that user's. */
  async send(
    userId,
    title,
    body,
    data,
    { id = uuid.v4(), kind, channel } = {},
  ) {
    if (registration?.userId !== userId) return;
    const notification = { id, kind, title, body, data: data ?? {} };
    receivers.forEach(handler => handler(notification));
    await showNotification(notification, channel);
  },

  onReceive: handler => subscribe(receivers, handler),

  /** Hears of taps, including the one that launched the app. */
  onOpen(handler) {
    const unsubscribe = subscribe(openers, handler);
    if (waitingTap) open(waitingTap);
    return unsubscribe;
  },
};

export default PushGateway;
