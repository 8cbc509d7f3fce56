const EVENTS = ['online', 'offline'];

export const onNetworkChange = handler => {
  const listener = () => handler();
  EVENTS.forEach(name => window.addEventListener(name, listener));
  return () =>
    EVENTS.forEach(name => window.removeEventListener(name, listener));
};
