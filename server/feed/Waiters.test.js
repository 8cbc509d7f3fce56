import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR_MS } from '../../domain/time.js';
import { addressesOf, addressesOfChanges, Waiters } from './Waiters.js';

const POLLS = {
  sami: ['city', { id: 'sami', role: 'worker', teamId: 'north' }],
  huda: ['city', { id: 'huda', role: 'worker', teamId: 'north' }],
  omar: ['city', { id: 'omar', role: 'worker', teamId: null }],
  operator: ['city', { id: 'operator', role: 'operator', teamId: null }],
  stranger: ['town', { id: 'stranger', role: 'admin', teamId: null }],
};

const wokenBy = async change => {
  const waiters = new Waiters();
  const woken = [];
  for (const [name, [id, user]] of Object.entries(POLLS)) {
    waiters
      .wait(addressesOf({ id }, user), HOUR_MS)
      .woken.then(() => woken.push(name));
  }
  waiters.wake(addressesOfChanges('city', [change]));
  await nextTurn();
  const names = woken.toSorted();
  waiters.close();
  return names;
};

for (const [what, audience, forStaff, expected] of [
  ['a reading', null, true, ['operator']],
  ["a worker's task", ['omar'], true, ['omar', 'operator']],
  ["a crew's task", ['north'], true, ['huda', 'operator', 'sami']],
  ['a notification', ['sami'], false, ['sami']],
  ['a setting', ['city'], true, ['huda', 'omar', 'operator', 'sami']],
]) {
  test(`${what} wakes only the polls that may see it`, async () => {
    assert.deepEqual(await wokenBy({ audience, forStaff }), expected);
  });
}
