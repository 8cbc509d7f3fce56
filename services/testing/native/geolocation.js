import { Platform } from 'react-native';
import { phone } from '../phone';

// It keeps the quirks of the library's native halves, which the app must work around.

const watches = [];

const errorOf = ({ enableHighAccuracy } = {}) => {
  const { location, preciseLocation } = phone.permissions;
  if (!location) return { code: 1 };
  const gpsRefused =
    Platform.OS === 'android' && enableHighAccuracy && !preciseLocation;
  return !phone.location || gpsRefused ? { code: 2 } : null;
};

const report = (succeed, fail, options) => {
  if (errorOf(options)) return fail?.(errorOf(options));
  const { lat: latitude, lng: longitude, accuracyM = 5 } = phone.location;
  return succeed({
    coords: { latitude, longitude, accuracy: accuracyM },
    timestamp: Date.now(),
  });
};

export default {
  setRNConfiguration: () => {},
  getCurrentPosition: (succeed, fail, options) => {
    // iOS pauses a watch for a single request, and never resumes it.
    if (Platform.OS === 'ios') watches.forEach(stop => stop());
    report(succeed, fail, options);
  },
  watchPosition: (succeed, fail, options) => {
    const tell = () => report(succeed, fail, options);
    tell();
    // Android does not start a watch for which it finds no provider.
    if (Platform.OS === 'android' && errorOf(options)) return 0;
    return watches.push(phone.on('location', tell));
  },
  clearWatch: id => watches[id - 1]?.(),
};
