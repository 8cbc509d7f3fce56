import { parseTypedNumber } from '../../domain/text';

export const KIND_ICONS = {
  readings: 'speedometer-outline',
  positions: 'bus-outline',
};

/** `scaled` senders are told by their address which value is the fill. The API's own take `example`. */
export const SENDERS = [
  { name: 'ttn', kind: 'readings', path: '/ingest/ttn', scaled: true },
  {
    name: 'chirpstack',
    kind: 'readings',
    path: '/ingest/chirpstack',
    scaled: true,
  },
  {
    name: 'readingsApi',
    kind: 'readings',
    path: '/sensor-readings',
    example: { sensorId: 'S-1001', fillPct: 85 },
  },
  { name: 'osmand', kind: 'positions', path: '/ingest/osmand' },
  { name: 'traccar', kind: 'positions', path: '/ingest/traccar' },
  {
    name: 'positionsApi',
    kind: 'positions',
    path: '/vehicle-positions',
    example: { trackerId: 'T-12', lat: 24.7136, lng: 46.6753, heading: 90 },
  },
];

/** The address's `field`, `empty` and `full` from what was typed, or null if the two make no scale. */
export const fillParams = ({ field, empty, full }) => {
  const params = field.trim() ? { field: field.trim() } : {};
  if (!empty.trim() && !full.trim()) return params;
  const [from, to] = [empty, full].map(typed =>
    typed.trim() ? parseTypedNumber(typed) : NaN,
  );
  return Number.isFinite(to - from) && from !== to
    ? { ...params, empty: from, full: to }
    : null;
};

export const addressOf = (serverUrl, path, params = {}) => {
  const query = Object.entries(params).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return serverUrl + path + (query.length > 0 ? `?${query.join('&')}` : '');
};
