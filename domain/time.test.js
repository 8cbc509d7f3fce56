import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantAt } from './time.js';

test('a time that the clocks skip moves forward, and one they repeat is the first', () => {
  for (const [day, time, timeZone, instant] of [
    ['2027-03-01', '00:30', 'Asia/Riyadh', '2027-02-28T21:30:00.000Z'],
    ['2026-04-24', '00:00', 'Africa/Cairo', '2026-04-23T22:00:00.000Z'],
    ['2026-03-29', '02:30', 'Europe/Prague', '2026-03-29T01:30:00.000Z'],
    ['2026-10-25', '02:30', 'Europe/Prague', '2026-10-25T00:30:00.000Z'],
  ])
    assert.equal(instantAt(day, time, timeZone).toISOString(), instant);
});
