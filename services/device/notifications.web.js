const tapHandlers = new Set();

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
  shown.onclick = () => {
    window.focus();
    shown.close();
    tapHandlers.forEach(handler => handler(notification));
  };
};

export const onNotificationTap = handler => {
  tapHandlers.add(handler);
  return () => tapHandlers.delete(handler);
};
