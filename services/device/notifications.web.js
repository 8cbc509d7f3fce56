const tapHandlers = new Set();
const showing = new Map();

// Browsers on phones and pages served over plain HTTP may have no notifications.
const describe = (permission = 'denied') =>
  permission === 'default' ? 'undetermined' : permission;

export const notificationPermission = async () =>
  describe(window.Notification?.permission);

export const requestNotificationPermission = async () =>
  describe(await window.Notification?.requestPermission());

// A page may ask only after a click, so the profile screen does it.
export const offerNotifications = async () => {};

export const showNotification = async notification => {
  if ((await notificationPermission()) !== 'granted') return;
  const { id, title, body } = notification;
  const shown = new Notification(title, { body: body ?? '', tag: id });
  showing.set(id, shown);
  shown.onclick = () => {
    window.focus();
    shown.close();
    tapHandlers.forEach(handler => handler(notification));
  };
};

export const dismissNotifications = async ids =>
  ids.forEach(id => {
    showing.get(id)?.close();
    showing.delete(id);
  });

export const onNotificationTap = handler => {
  tapHandlers.add(handler);
  return () => tapHandlers.delete(handler);
};
