const MAX_AGE_MS = 30_000;

// While a watch runs it answers single requests too: on iOS one of those would end it.
let watch = null;

const toFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
});

/** One fix from a W3C-style geolocation object, or null. */
export const readFix = (geolocation, timeout, precise = true) =>
  new Promise(resolve => {
    // The platform's own timeout does not run while its permission prompt is up.
    const timer = setTimeout(() => resolve(null), timeout);
    const finish = fix => {
      clearTimeout(timer);
      resolve(fix);
    };
    if (!watch) {
      geolocation.getCurrentPosition(
        position => finish(toFix(position)),
        () => finish(null),
        { enableHighAccuracy: precise, maximumAge: MAX_AGE_MS, timeout },
      );
    } else if (Date.now() - watch.at < MAX_AGE_MS) finish(watch.fix);
    else watch.waiting.push(finish);
  });

/** Calls `onFix({lat, lng})` with each fix until the function it gives is called. */
export const watchFixes = (
  geolocation,
  onFix,
  // A tunnel or a basement ends no watch; fixes come again by themselves.
  { precise = true, onError = () => {} } = {},
) => {
  const own = { fix: null, at: -Infinity, waiting: [] };
  watch = own;
  const id = geolocation.watchPosition(
    position => {
      const fix = toFix(position);
      Object.assign(own, { fix, at: Date.now() });
      own.waiting.splice(0).forEach(finish => finish(fix));
      onFix({ lat: fix.lat, lng: fix.lng });
    },
    onError,
    // With a distance filter, iOS may suspend the app of a worker who stands still.
    { enableHighAccuracy: precise, distanceFilter: 0 },
  );
  return () => {
    if (watch === own) watch = null;
    geolocation.clearWatch(id);
  };
};
