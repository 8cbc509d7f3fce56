/**
 * Runs `start()` in one tab at a time; when that tab closes, the next takes over.
 * `start` gives a function that stops it, and so does this.
 */
export const whileOwner = (name, start) => {
  // Pages served over plain HTTP have no locks.
  if (!navigator.locks) return start();
  const waiting = new AbortController();
  let stop;
  let release;
  navigator.locks
    .request(name, { signal: waiting.signal }, () => {
      stop = start();
      return new Promise(resolve => (release = resolve));
    })
    .catch(() => {});
  return async () => {
    waiting.abort();
    await stop?.();
    release?.();
  };
};

export const joinOtherTabs = (name, onMessage) => {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => onMessage(data);
  return {
    tell: message => channel.postMessage(message),
    leave: () => channel.close(),
  };
};
