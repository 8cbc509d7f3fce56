import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM, polygonContains, polygonFault } from './geometry.js';

const closed = (...points) => [...points, points[0]];
const square = (low, high) =>
  closed([low, low], [high, low], [high, high], [low, high]);

test('an edge is inside, a hole is not, and the edge of a hole is', () => {
  const polygon = { coordinates: [square(0, 10), square(4, 6)] };
  const inside = ([lng, lat]) => polygonContains(polygon, { lat, lng });
  assert.deepEqual(
    [
      [2, 5],
      [0, 5],
      [10, 10],
      [4, 5],
      [5, 5],
      [11, 5],
      [-1, 10],
    ].map(inside),
    [true, true, true, true, false, false, false],
  );
});

test('a diamond holds exactly the points within its taxicab radius', () => {
  const diamond = { coordinates: [closed([8, 0], [0, 8], [-8, 0], [0, -8])] };
  const coordinate = fc.integer({ min: -10, max: 10 });
  fc.assert(
    fc.property(
      coordinate,
      coordinate,
      (lat, lng) =>
        polygonContains(diamond, { lat, lng }) ===
        Math.abs(lat) + Math.abs(lng) <= 8,
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a ring that is no simple polygon has its fault named', () => {
  assert.equal(polygonFault([square(0, 10), square(4, 6)]), null);
  assert.equal(
    polygonFault([closed([0, 0], [0, 0], [5, 0], [10, 0], [10, 10])]),
    null,
  );
  assert.equal(
    polygonFault([closed([0, 0], [1, 1])]),
    'polygon_too_few_points',
  );
  assert.equal(
    polygonFault([closed([0, 0], [1, 1], [2, 2])]),
    'polygon_crosses_itself',
  );
  assert.equal(
    polygonFault([closed([0, 0], [2, 2], [2, 0], [0, 2])]),
    'polygon_crosses_itself',
  );
  assert.equal(
    polygonFault([square(0, 10), square(8, 12)]),
    'polygon_crosses_itself',
  );
  assert.equal(
    polygonFault([square(0, 10), square(20, 22)]),
    'polygon_hole_outside',
  );
});

test('a degree of latitude is 111.2 km', () => {
  assert.equal(
    Math.round(distanceM({ lat: 24, lng: 46 }, { lat: 25, lng: 46 })),
    111195,
  );
});
