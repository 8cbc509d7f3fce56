import { between, random } from './random.js';

// Places are laid out in metres on a street grid, which in Riyadh leans west of north.
const ORIGIN = { lat: 24.785, lng: 46.635 };
const LEAN = (25 * Math.PI) / 180;
const METRES_PER_DEGREE = 111_195;
const ZONE_M = 2000;
const BLOCK_M = 200;
const ZONES_ACROSS = 2;

const rounded = degrees => Number(degrees.toFixed(6));

export const toLatLng = ({ x, y }) => ({
  lat: rounded(
    ORIGIN.lat + (x * Math.sin(LEAN) + y * Math.cos(LEAN)) / METRES_PER_DEGREE,
  ),
  lng: rounded(
    ORIGIN.lng +
      (x * Math.cos(LEAN) - y * Math.sin(LEAN)) /
        METRES_PER_DEGREE /
        Math.cos((ORIGIN.lat * Math.PI) / 180),
  ),
});

const inZone = (zone, x, y) => ({
  x: (zone % ZONES_ACROSS) * ZONE_M + x,
  y: Math.floor(zone / ZONES_ACROSS) * ZONE_M + y,
});

export const zonePolygon = zone => {
  const [low, high] = [30, ZONE_M - 30];
  const corners = [
    [low, low],
    [high, low],
    [high, high],
    [low, high],
  ].map(([x, y]) => toLatLng(inZone(zone, x, y)));
  return {
    type: 'Polygon',
    coordinates: [corners.map(({ lat, lng }) => [lng, lat])],
  };
};

export const depotOf = zone => inZone(zone, BLOCK_M / 2, BLOCK_M / 2);

const nearestStreet = metres =>
  Math.floor(metres / BLOCK_M) * BLOCK_M + BLOCK_M / 2;

/** A spot at the kerb of one of a zone's streets. */
export const kerbSpot = zone => {
  const [street, along] = [
    nearestStreet(between(0, ZONE_M)),
    between(80, ZONE_M - 80),
  ];
  return random() < 0.5
    ? inZone(zone, street, along)
    : inZone(zone, along, street);
};

/** The corners by which a truck gets from one spot to another without leaving the streets. */
export const streetPath = (from, to) => {
  const [start, end] = [from, to].map(({ x, y }) => ({
    x: nearestStreet(x),
    y: nearestStreet(y),
  }));
  return [start, { x: end.x, y: start.y }, end, to];
};

export const headingOf = (from, to) =>
  Math.round(
    ((Math.atan2(to.x - from.x, to.y - from.y) - LEAN) * 180) / Math.PI + 720,
  ) % 360;
