import assert from 'node:assert/strict';
import { test } from 'node:test';
import { percentOf } from './percent.js';
import { parseTypedNumber } from './text.js';
import {
  dayOf,
  eachDay,
  isTimeZone,
  rangeBounds,
  timeZoneNames,
} from './time.js';

test('percentages round half up, and have no value without a whole', () => {
  assert.deepEqual(
    [percentOf(4, 9), percentOf(1, 8), percentOf(29, 200), percentOf(0, 0)],
    [44, 13, 15, null],
  );
});

test('typed numbers take either script and nothing ambiguous', () => {
  assert.deepEqual(
    ['١١٠٠', '۴۲', ' ٢٤٫٧ ', '-3', '1,100', '', '1e3'].map(parseTypedNumber),
    [1100, 42, 24.7, -3, NaN, NaN, NaN],
  );
});

test("days are the organisation's, daylight saving included", () => {
  assert.equal(dayOf('2027-02-28T22:30:00Z', 'Asia/Riyadh'), '2027-03-01');
  assert.deepEqual(eachDay('2028-02-28', '2028-03-01'), [
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  assert.deepEqual(rangeBounds('2027-03-28', '2027-03-28', 'Europe/Berlin'), {
    start: new Date('2027-03-27T23:00:00Z'),
    end: new Date('2027-03-28T22:00:00Z'),
  });
});

test('a time zone is a name that the database reads in the same way', () => {
  const names = ['Asia/Riyadh', 'UTC', 'CET', 'asia/riyadh', '+03:00'];
  assert.deepEqual(names.filter(isTimeZone), ['Asia/Riyadh', 'UTC']);
  assert.ok(timeZoneNames().every(isTimeZone));
});
