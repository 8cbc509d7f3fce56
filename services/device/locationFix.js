const MAX_AGE_MS = 30_000;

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
