// Points are {lat, lng}. Rings are closed lists of GeoJSON positions: [lng, lat].
const EARTH_RADIUS_M = 6371008.8;
// About a tenth of a millimetre: absorbs rounding in "on the edge".
const EDGE_TOLERANCE_DEG = 1e-9;

const radians = degrees => (degrees * Math.PI) / 180;

/** Great-circle distance in metres. */
export const distanceM = (a, b) => {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

const turn = (a, b, p) =>
  (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);

const between = (value, a, b) =>
  value >= Math.min(a, b) - EDGE_TOLERANCE_DEG &&
  value <= Math.max(a, b) + EDGE_TOLERANCE_DEG;

const onSegment = (a, b, p) =>
  between(p[0], a[0], b[0]) &&
  between(p[1], a[1], b[1]) &&
  Math.abs(turn(a, b, p)) <=
    EDGE_TOLERANCE_DEG * Math.hypot(b[0] - a[0], b[1] - a[1]);

/** Whether a GeoJSON polygon holds a point. An edge is inside; a hole is not. */
export const polygonContains = ({ coordinates }, { lat, lng }) => {
  const point = [lng, lat];
  let inside = false;
  for (const ring of coordinates) {
    for (let index = 1; index < ring.length; index += 1) {
      const a = ring[index - 1];
      const b = ring[index];
      if (onSegment(a, b, point)) return true;
      const straddles = a[1] > lat !== b[1] > lat;
      if (straddles && turn(a, b, point) > 0 === b[1] > a[1]) inside = !inside;
    }
  }
  return inside;
};

/** The box around a list of GeoJSON positions. */
export const boundsOf = positions =>
  positions.reduce(
    (box, [lng, lat]) => ({
      west: Math.min(box.west, lng),
      south: Math.min(box.south, lat),
      east: Math.max(box.east, lng),
      north: Math.max(box.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );

const edgesOf = ring =>
  ring
    .slice(1)
    .map((end, index) => [ring[index], end])
    .filter(([a, b]) => a[0] !== b[0] || a[1] !== b[1]);

const edgesCross = ([a, b], [c, d]) =>
  turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0;

const edgesTouch = ([a, b], [c, d]) =>
  onSegment(a, b, c) ||
  onSegment(a, b, d) ||
  onSegment(c, d, a) ||
  onSegment(c, d, b);

const doublesBack = ([a, b], [, c]) => onSegment(a, b, c) || onSegment(b, c, a);

/** The first two edges of a ring that meet where they should not, or null. */
export const findCrossing = ring => {
  const edges = edgesOf(ring);
  for (let i = 0; i < edges.length; i += 1) {
    for (let j = i + 1; j < edges.length; j += 1) {
      const first = edges[i];
      const second = edges[j];
      let meet;
      if (j === i + 1) meet = doublesBack(first, second);
      else if (j - i === edges.length - 1) meet = doublesBack(second, first);
      else meet = edgesCross(first, second) || edgesTouch(first, second);
      if (meet) return [first, second];
    }
  }
  return null;
};

const ringsCross = (first, second) =>
  first.some(edge => second.some(other => edgesCross(edge, other)));

/** Why a list of rings is no usable polygon, as a message key, or null. */
export const polygonFault = rings => {
  const edges = rings.map(edgesOf);
  if (edges.some(ring => ring.length < 3)) return 'polygon_too_few_points';
  const crosses =
    rings.some(findCrossing) ||
    edges.some((ring, index) =>
      edges.slice(index + 1).some(other => ringsCross(ring, other)),
    );
  if (crosses) return 'polygon_crosses_itself';
  const outline = { coordinates: rings.slice(0, 1) };
  const strays = rings
    .slice(1)
    .some(([[lng, lat]]) => !polygonContains(outline, { lat, lng }));
  return strays ? 'polygon_hole_outside' : null;
};
