import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { progressOf, progressOverTime } from './contractProgress.js';
import { addDays } from './time.js';

const START = '2028-01-01';
const day = number => addDays(START, number - 1);
const contract = { status: 'active', startDate: START, endDate: day(200) };

test('elapsed time counts today, rounds half up and stays within 0 to 100', () => {
  const elapsed = (number, term = contract) =>
    progressOf(term, { done: 0, planned: 0 }, day(number)).elapsedPct;
  assert.deepEqual(
    [-30, 0, 1, 100, 198, 200, 900].map(number => elapsed(number)),
    [0, 0, 1, 50, 99, 100, 100],
  );
  assert.equal(elapsed(1, { ...contract, endDate: START }), 100);
});

test('only an active contract with work due, 20 points or more behind, is at risk', () => {
  const atRisk = (done, planned, status = 'active') =>
    progressOf({ ...contract, status }, { done, planned }, day(100)).atRisk;
  assert.equal(atRisk(30, 100), true);
  assert.equal(atRisk(31, 100), false);
  assert.equal(atRisk(61, 200), false, '30.5% is shown as 31%');
  assert.equal(atRisk(0, 0), false);
  for (const status of ['draft', 'suspended', 'ended'])
    assert.equal(atRisk(0, 100, status), false);
});

test('progress over time runs from the start through today in at most 60 running totals', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5, max: 4000 }),
      fc.uniqueArray(fc.nat(500), { maxLength: 20 }),
      (number, daysAgo) => {
        const today = day(number);
        const rows = daysAgo
          .sort((a, b) => b - a)
          .map(ago => ({ day: addDays(today, -ago), planned: 3, done: 2 }));
        const points = progressOverTime(rows, START, today);
        const days = points.map(point => point.day);
        assert.ok(points.length <= 60);
        assert.deepEqual(days, [...new Set(days)].sort());
        assert.deepEqual(
          [days[0], days.at(-1)],
          [number < 1 ? today : START, today],
        );
        for (const point of points) {
          const { length } = rows.filter(row => row.day <= point.day);
          assert.deepEqual(
            [point.planned, point.done],
            [3 * length, 2 * length],
          );
        }
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
