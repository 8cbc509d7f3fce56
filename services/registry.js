const services = [];
const watchers = new Set();

/**
 * Runs `start(store)` at each sign-in, and the function it returns at sign-out. A
 * module loads when it is first used, so this suits only work that serves its own hooks.
 */
export const whileSignedIn = start => {
  services.push(start);
  watchers.forEach(watcher => watcher(start));
};

/** Starts those services, including any whose module loads later. */
export const startRegistered = store => {
  const stops = [];
  const launch = start => stops.push(start(store));
  watchers.add(launch);
  services.forEach(launch);
  return () => {
    watchers.delete(launch);
    return Promise.all(stops.map(stop => stop()));
  };
};
