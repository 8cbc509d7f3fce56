import { boundsOf, polygonContains } from './geometry.js';

const METRES_PER_DEGREE = 111195.08;
const NAME_HEIGHTS = [0.5, 0.4, 0.6, 0.3, 0.7];

const ringAreaM2 = ring => {
  const [west, south] = ring[0];
  const { north: top, south: foot } = boundsOf(ring);
  let twice = 0;
  for (let index = 1; index < ring.length; index += 1) {
    const [a, b] = [ring[index - 1], ring[index]];
    twice += (a[0] - west) * (b[1] - south) - (b[0] - west) * (a[1] - south);
  }
  const narrowing = Math.cos((((top + foot) / 2) * Math.PI) / 180);
  return (Math.abs(twice) / 2) * METRES_PER_DEGREE ** 2 * narrowing;
};

/** The area of a city-sized GeoJSON polygon, less its holes. */
export const areaM2 = ({ coordinates: [outline, ...holes] }) =>
  holes.reduce((area, hole) => area - ringAreaM2(hole), ringAreaM2(outline));

export const smallestFirst = (a, b) => areaM2(a.polygon) - areaM2(b.polygon);

/** The zone that holds a point: of several, the smallest. */
export const zoneAt = (zones, point) =>
  zones
    .filter(zone => polygonContains(zone.polygon, point))
    .sort(smallestFirst)[0];

const crossingsAt = (rings, lat) => {
  const crossings = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [a, b] = [ring[index - 1], ring[index]];
      if (a[1] > lat !== b[1] > lat)
        crossings.push(a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
    }
  }
  return crossings.sort((a, b) => a - b);
};

/** A point well inside a polygon, even one that is bent or has holes. */
export const innerPoint = ({ coordinates }) => {
  const { south, north } = boundsOf(coordinates[0]);
  let best = { score: -1 };
  for (const height of NAME_HEIGHTS) {
    const lat = south + (north - south) * height;
    const crossings = crossingsAt(coordinates, lat);
    for (let index = 1; index < crossings.length; index += 2) {
      const [from, to] = [crossings[index - 1], crossings[index]];
      const score = (to - from) * (1 - 2 * Math.abs(height - 0.5));
      if (score > best.score) best = { score, lat, lng: (from + to) / 2 };
    }
  }
  return { lat: best.lat, lng: best.lng };
};
