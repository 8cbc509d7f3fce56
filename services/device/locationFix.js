const MAX_AGE_MS = 30_000;
const WATCH_INTERVAL_MS = 10_000;

/** One fix from a W3C-style geolocation object, or null. */
export const readFix = (geolocation, timeout) =>
  new Promise(resolve => {
    // The platform's own timeout does not run while its permission prompt is up.
    const timer = setTimeout(() => resolve(null), timeout);
    const finish = fix => {
      clearTimeout(timer);
      resolve(fix);
    };
    geolocation.getCurrentPosition(
      ({ coords }) =>
        finish({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      () => finish(null),
      { enableHighAccuracy: true, maximumAge: MAX_AGE_MS, timeout },
    );
  });

/** Calls `onFix({lat, lng})` with each fix until the function it gives is called. */
export const watchFixes = (geolocation, onFix) => {
  const id = geolocation.watchPosition(
    ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude }),
    // A tunnel or a basement ends no watch; fixes come again by themselves.
    () => {},
    // With a distance filter, iOS may suspend the app of a worker who stands still.
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: WATCH_INTERVAL_MS,
    },
  );
  return () => geolocation.clearWatch(id);
};
