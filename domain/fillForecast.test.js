import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  afterReading,
  likelyFill,
  likelyFullAt,
  NO_READING,
} from './fillForecast.js';
import { DAY_MS, HOUR_MS } from './time.js';

const hourly = (count, fillAtHour) =>
  Array.from({ length: count }, (_, hour) => ({
    at: hour * HOUR_MS,
    fillPct: Math.round(fillAtHour(hour)),
  })).reduce(afterReading, NO_READING);
const hoursToFull = state =>
  Math.round((likelyFullAt(state, 80) - state.at) / HOUR_MS);

test('emptyings do not slow the rate of a container that fills steadily', () => {
  assert.equal(hoursToFull(hourly(131, hour => (hour % 40) * 2)), 30);
});

test('a container that slows as it fills is forecast to slow', () => {
  const settling = hour => 100 * -Math.expm1(-(hour % 48) / 20);
  const state = hourly(48 * 4 + 7, settling);
  assert.ok(
    Math.abs(likelyFill(state, state.at + 12 * HOUR_MS) - settling(18)) < 1.5,
  );
  assert.ok(Math.abs(hoursToFull(state) - 26) <= 1);
});

test('nothing is said with little history, no growth, or a container already full', () => {
  const afterLongSilence = afterReading(
    hourly(40, hour => hour),
    { fillPct: 50, at: 200 * DAY_MS },
  );
  for (const state of [
    NO_READING,
    hourly(8, hour => hour * 5),
    hourly(50, () => 30),
    hourly(50, hour => 60 - hour),
    hourly(41, hour => hour * 2),
    afterLongSilence,
  ])
    assert.equal(likelyFullAt(state, 80), null);
});

test('any readings give a fill within bounds and a time at which it meets the threshold', () => {
  const steps = fc.array(
    fc.tuple(
      fc.integer({ min: 1, max: 3 * DAY_MS }),
      fc.integer({ min: 0, max: 100 }),
    ),
    { minLength: 10, maxLength: 40 },
  );
  fc.assert(
    fc.property(steps, given => {
      const state = given.reduce(
        (last, [gap, fillPct]) =>
          afterReading(last, { fillPct, at: last.at + gap }),
        NO_READING,
      );
      const fill = likelyFill(state, state.at + 12 * HOUR_MS) ?? state.fillPct;
      assert.ok(fill >= state.fillPct && fill <= 100);
      const fullAt = likelyFullAt(state, 80);
      if (fullAt !== null)
        assert.ok(Math.abs(likelyFill(state, fullAt) - 80) < 0.01);
    }),
    { seed: 7, numRuns: 500 },
  );
});
