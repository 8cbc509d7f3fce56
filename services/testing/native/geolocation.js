import { phone } from '../phone';

const watches = [];

const report = (succeed, fail) => {
  if (!phone.permissions.location) return fail?.({ code: 1 });
  if (!phone.location) return fail?.({ code: 2 });
  const { lat: latitude, lng: longitude } = phone.location;
  return succeed({
    coords: { latitude, longitude, accuracy: 5 },
    timestamp: Date.now(),
  });
};

export default {
  setRNConfiguration: () => {},
  getCurrentPosition: report,
  watchPosition: (succeed, fail) => {
    report(succeed, fail);
    return watches.push(phone.on('location', () => report(succeed, fail)));
  },
  clearWatch: id => watches[id - 1]?.(),
};
