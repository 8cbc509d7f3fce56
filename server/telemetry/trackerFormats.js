import { MAX_SPEED_KMH } from '../../domain/schemas/telemetry.js';
import { instantFrom, numberFrom, parseJson, textFrom } from './wireValues.js';

const KMH_PER_KNOT = 1.852;
const KMH_PER_MPS = 3.6;

// Senders write -1 for unknown, and a wild heading or speed is no reason to lose a fix.
const upTo = (most, value) => (value >= 0 && value <= most ? value : null);

const position = (fix, now) => {
  const trackerId = textFrom(fix.id);
  const [lat, lng] = [fix.lat, fix.lng].map(numberFrom);
  // A heartbeat.
  if (lat === undefined && lng === undefined) return null;
  // Without a fix, many trackers report latitude and longitude 0.
  if (
    ['false', '0'].includes(textFrom(fix.valid)?.toLowerCase()) ||
    (lat === 0 && lng === 0)
  )
    return { deviceId: trackerId, reason: 'no_fix' };
  return {
    sent: {
      trackerId,
      lat,
      lng,
      heading: upTo(360, numberFrom(fix.heading)),
      speedKmh: upTo(MAX_SPEED_KMH, numberFrom(fix.speed) * fix.kmhPerUnit),
      at: instantFrom(fix.time, now),
    },
  };
};

const fromFields = fields => {
  const [lat, lng] = textFrom(fields.location)?.split(',') ?? [];
  return {
    id: fields.id ?? fields.deviceid ?? fields.device_id,
    lat: fields.lat ?? lat,
    lng: fields.lon ?? lng,
    time: fields.timestamp,
    heading: fields.bearing ?? fields.heading,
    speed: fields.speed,
    kmhPerUnit: KMH_PER_KNOT,
    valid: fields.valid,
  };
};

const fromLocation = ({ location, ...fields }) => ({
  id: fields.device_id ?? fields.id,
  lat: location.coords.latitude,
  lng: location.coords.longitude,
  time: location.timestamp,
  heading: location.coords.heading,
  speed: location.coords.speed,
  kmhPerUnit: KMH_PER_MPS,
});

/** Traccar Client and many trackers: a query string, a form body or JSON. */
export const decodeOsmand = ({ query, text, now }) => {
  const body = /^\s*[{[]/.test(text)
    ? parseJson(text)
    : Object.fromEntries(new URLSearchParams(text));
  if (!body) return { reason: 'unreadable' };
  const fields = { ...query, ...body };
  const fix = fields.location?.coords
    ? fromLocation(fields)
    : fromFields(fields);
  return !textFrom(fix.id) ? { reason: 'unreadable' } : position(fix, now);
};

/** A Traccar server that forwards positions as JSON. */
export const decodeTraccar = ({ text, now }) => {
  const { device, position: fix } = parseJson(text) ?? {};
  if (!device || !fix) return { reason: 'unreadable' };
  return position(
    {
      id: device.uniqueId,
      lat: fix.latitude,
      lng: fix.longitude,
      time: fix.fixTime,
      heading: fix.course,
      speed: fix.speed,
      kmhPerUnit: KMH_PER_KNOT,
      valid: fix.valid,
    },
    now,
  );
};
