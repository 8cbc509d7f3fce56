import { boundsOf } from '../../domain/geometry';

/** What is drawn over what. */
export const LAYER = {
  halo: 1,
  name: 2,
  pin: 3,
  place: 4,
  container: 5,
  stop: 6,
  vehicle: 7,
  selected: 8,
};

export const boundsOfPoints = points =>
  points.length > 0 ? boundsOf(points.map(({ lat, lng }) => [lng, lat])) : null;

export const boundsOfZones = zones =>
  zones.length > 0
    ? boundsOf(zones.flatMap(zone => zone.polygon.coordinates[0]))
    : null;

const ZONE_LOOKS = {
  plain: { fillOpacity: 0.09, width: 1.5 },
  chosen: { fillOpacity: 0.16, width: 3 },
  faded: { fillOpacity: 0.05, width: 1 },
};

export const zonePolygon = ({ tones }, zone, look = 'plain') => ({
  id: zone.id,
  rings: zone.polygon.coordinates,
  color: tones[look === 'faded' ? 'neutral' : 'brand'].fill,
  ...ZONE_LOOKS[look],
});

/** From the depot through the stops in order, and back. */
export const tourPoints = (stops, depot) => {
  const inOrder = [...stops].sort((a, b) => a.order - b.order);
  return depot ? [depot, ...inOrder, depot] : inOrder;
};

/** Six decimals are about 10 cm. */
export const roundPoint = ({ lat, lng }) => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

export const isPoint = point =>
  Number.isFinite(point?.lat) &&
  Number.isFinite(point.lng) &&
  Math.abs(point.lat) <= 90 &&
  Math.abs(point.lng) <= 180;
