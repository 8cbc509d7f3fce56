import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '../../domain/time.js';
import { startTestNodes } from '../testing/harness.js';
import { scheduleJobs } from './runner.js';

const { nodes, close } = await startTestNodes();
after(close);
const [{ clock, newOrganisation }] = nodes;
const organisationIds = [
  (await newOrganisation()).id,
  (await newOrganisation()).id,
].sort();

/** Every node's timer fires at once, twice over. Gives the errors that were logged. */
const tickEverywhere = async jobs => {
  const logged = [];
  const log = { error: entry => logged.push(entry) };
  await Promise.all(
    [...nodes, ...nodes].map(({ services }) =>
      scheduleJobs({ ...services, jobs, log })(),
    ),
  );
  return logged;
};

test("of several nodes, one runs each five minutes' jobs", async () => {
  const ran = [];
  const jobs = [{ name: 'note', run: tx => ran.push(tx.org.id) }];
  clock.set('2027-03-01T10:00:00Z');
  for (const [minutesOn, expected] of [
    [0, organisationIds],
    [4, []],
    [1, organisationIds],
    [60, organisationIds],
  ]) {
    clock.advance(minutesOn * MINUTE_MS);
    assert.deepEqual(await tickEverywhere(jobs), []);
    assert.deepEqual(ran.splice(0).sort(), expected);
  }
});

test('a job that fails is logged, and stops no other job or organisation', async () => {
  const ran = [];
  clock.set('2027-03-02T10:00:00Z');
  const logged = await tickEverywhere([
    { name: 'broken', run: () => assert.fail() },
    { name: 'note', run: tx => ran.push(tx.org.id) },
  ]);
  assert.deepEqual(logged, [{ job: 'broken' }, { job: 'broken' }]);
  assert.deepEqual(ran.sort(), organisationIds);
});
