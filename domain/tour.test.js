import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from './geometry.js';
import { fullestFirst, quickTour, shortestTour } from './tour.js';
import { proveTour } from './tourProof.js';
import { tourLength } from './tourSearch.js';

const at = (north, east) => ({
  lat: 24.7 + north / 1000,
  lng: 46.6 + east / 1000,
});
const legsOf = points => points.map(a => points.map(b => distanceM(a, b)));
const lengthOf = points => tourLength(legsOf(points), [...points.keys()]);

const bruteForce = points => {
  const metres = legsOf(points);
  const finish = (from, left) =>
    left.length === 0
      ? metres[from][0]
      : Math.min(
          ...left.map(
            (next, index) =>
              metres[from][next] + finish(next, left.toSpliced(index, 1)),
          ),
        );
  return finish(0, [...points.keys()].slice(1));
};

const assertClose = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) <= 0.011, `${actual} ≠ ${expected}`);

// A small span makes repeated, collinear and equally distant points common.
const pointsFrom = minLength =>
  fc.constantFrom(2, 6, 500).chain(span =>
    fc.array(
      fc.tuple(fc.nat(span), fc.nat(span)).map(pair => at(...pair)),
      { minLength, maxLength: 9, size: 'max' },
    ),
  );

test('the tour visits each stop once and is as short as brute force finds', () => {
  fc.assert(
    fc.property(pointsFrom(3), ([depot, ...given]) => {
      const { stops, approximate } = shortestTour(depot, given);
      assert.equal(approximate, false);
      assert.equal(stops.length, given.length);
      assert.ok(given.every(stop => stops.includes(stop)));
      assertClose(lengthOf([depot, ...stops]), bruteForce([depot, ...given]));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('the proof reaches the shortest tour from any first tour', () => {
  fc.assert(
    fc.property(pointsFrom(4), points => {
      const metres = legsOf(points);
      const { tour, proven } = proveTour(metres, [...points.keys()], 1e6);
      assert.ok(proven);
      assert.deepEqual(tour.toSorted(), [...points.keys()]);
      assertClose(tourLength(metres, tour), bruteForce(points));
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('25 stops along one street are served out and back', () => {
  const given = Array.from({ length: 25 }, (_, i) => at(1 + ((i * 7) % 25), 0));
  const { stops } = shortestTour(at(0, 0), given);
  assertClose(
    lengthOf([at(0, 0), ...stops]),
    2 * distanceM(at(0, 0), at(25, 0)),
  );
});

test('a search that runs out of work gives a whole tour and says approximate', () => {
  const [depot, ...grid] = Array.from({ length: 25 }, (_, i) =>
    at(i % 5, Math.floor(i / 5)),
  );
  const { stops, approximate } = shortestTour(depot, grid, 1);
  assert.equal(approximate, true);
  assert.equal(new Set(stops).size, 24);
});

test('the quick tour always goes on to the nearest stop', () => {
  const [far, behind, near] = [at(0, 9), at(0, -2), at(0, 1)];
  assert.deepEqual(quickTour(at(0, 0), [far, behind, near]), {
    stops: [near, behind, far],
    approximate: true,
  });
});

test('candidates come fullest first, and with no reading only at 0%', () => {
  const containers = [null, 80, 79, 95].map((fillPct, index) => ({
    code: 'ABCD'[index],
    fillPct,
  }));
  const codesFrom = least =>
    fullestFirst(containers, least).map(({ code }) => code);
  assert.deepEqual(codesFrom(80), ['D', 'B']);
  assert.deepEqual(codesFrom(0), ['D', 'B', 'C', 'A']);
});
