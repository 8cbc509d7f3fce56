import assert from 'node:assert/strict';
import { test } from 'node:test';
import { thinTrail } from './thinTrail.js';

const trailOf = points => points.map(([lat, lng], at) => ({ lat, lng, at }));

test('a long trail keeps its ends and its turns, even a turn back', () => {
  const leg = (count, step) =>
    Array.from({ length: count }, (_, index) => step(index));
  const trail = trailOf([
    ...leg(100, n => [0, n]),
    ...leg(100, n => [n, 100]),
    ...leg(50, n => [100 - n, 100]),
  ]);
  assert.deepEqual(
    thinTrail(trail, 4).map(point => point.at),
    [0, 100, 200, 249],
  );
});

test('a day of fixes every second comes down to the limit, in time order', () => {
  const trail = trailOf(
    Array.from({ length: 86_400 }, (_, n) => [
      Math.sin(n / 90),
      Math.cos(n / 70),
    ]),
  );
  const times = thinTrail(trail, 1000).map(point => point.at);
  assert.deepEqual([times.length, times[0], times.at(-1)], [1000, 0, 86_399]);
  assert.deepEqual(
    times,
    times.toSorted((a, b) => a - b),
  );
});
