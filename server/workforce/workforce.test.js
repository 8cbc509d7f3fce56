import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { tasksBehind } from '../../domain/workforceTasks.js';
import { assertRefused } from '../testing/client.js';
import { startTestServer } from '../testing/harness.js';

let server;
let org;
const riyadh = time => `2027-${time}:00+03:00`;
const query = fields => new URLSearchParams(fields);
const onDay = day => ({ from: `2027-${day}`, to: `2027-${day}` });
const MARCH_1 = onDay('03-01');

const table = scope => org.operator.get(`/workforce?${query(scope)}`);
const rowOf = async ({ user }, scope = MARCH_1) =>
  (await table(scope)).workers.find(row => row.id === user.id);
const assertHas = (row, figures) =>
  assert.deepEqual(row, { ...row, ...figures });
const behind = async (set, scope, client = org.operator) =>
  (await client.get(`/tasks?${query(tasksBehind(set, scope))}`)).items.map(
    task => task.id,
  );

const give = ({ user }, due, fields) =>
  org.add.task({ assigneeUserId: user.id, dueAt: riyadh(due), ...fields });

/** Makes each `[time, toStatus, note?]` as it happens. */
const work = async (worker, task, ...moves) => {
  for (const [time, toStatus, note] of moves) {
    server.clock.set(riyadh(time));
    await worker.post(`/tasks/${task.id}/events`, { toStatus, note });
  }
};
const finish = (worker, task, start, end) =>
  work(worker, task, [start, 'in_progress'], [end, 'done']);

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(riyadh('02-28T06:00'));
  org = await server.newOrganisation();
});
after(() => server.close());

test("work counts on the organisation's day, and time is cut at its midnight", async () => {
  const { worker } = org;
  const task = await give(worker, '03-01T04:00');
  await finish(worker, task, '02-28T23:00', '03-01T01:30');
  assert.equal(server.clock.now().toISOString(), '2027-02-28T22:30:00.000Z');
  assertHas(await rowOf(worker), {
    tasksCompleted: 1,
    avgCompletionS: 9000,
    activeS: 5400,
  });
  assertHas(await rowOf(worker, onDay('02-28')), {
    tasksCompleted: 0,
    activeS: 3600,
  });
  assert.deepEqual(await behind('completed', MARCH_1), [task.id]);

  await org.admin.patch('/settings', { timeZone: 'UTC' });
  assertHas(await rowOf(worker, onDay('02-28')), {
    tasksCompleted: 1,
    activeS: 9000,
  });
});

test('a night window done at 03:30 is on time, on the day it was done', async () => {
  const { admin, worker, add } = org;
  const [zone, team] = await Promise.all([add.zone(), add.team()]);
  await admin.patch(`/users/${worker.user.id}`, { teamId: team.id });
  const beneficiary = await admin.post('/beneficiaries', {
    name: 'North district',
    type: 'district',
  });
  const { id: contractId } = await admin.post('/contracts', {
    number: 'K-1',
    beneficiaryId: beneficiary.id,
    startDate: '2027-02-28',
    endDate: '2027-02-28',
    valueHalalas: 0,
    status: 'active',
    zoneIds: [zone.id],
  });
  await admin.post('/service-lines', {
    contractId,
    serviceType: 'cleaning',
    targetType: 'zone',
    targetId: zone.id,
    frequency: 'daily',
    windowStart: '22:00',
    windowEnd: '04:00',
    teamId: team.id,
  });
  await admin.post(`/contracts/${contractId}/generate`, onDay('02-28'));
  const [task] = (await worker.get('/tasks')).items;
  assert.equal(task.dueAt, '2027-03-01T01:00:00.000Z');
  await finish(worker, task, '03-01T03:00', '03-01T03:30');
  server.clock.set(riyadh('03-01T09:00'));
  const { teams } = await table({ ...MARCH_1, contractId });
  assertHas(teams[0], { tasksCompleted: 1, onTimePct: 100, missed: 0 });
});

test('who finished offline gets the credit, though the task went to another', async () => {
  const [first, second] = [org.worker, await org.add.user('worker')];
  const task = await give(first, '03-01T13:30');
  server.clock.set(riyadh('03-01T14:00'));
  await org.operator.patch(`/tasks/${task.id}`, {
    assigneeUserId: second.user.id,
  });
  assertHas(await rowOf(first), { missed: 1 });
  assertHas(await rowOf(second), { missed: 0 });

  server.clock.set(riyadh('03-04T15:00'));
  const sync = (time, toStatus) =>
    first.post(`/tasks/${task.id}/events`, {
      toStatus,
      at: riyadh(time),
      version: task.version,
    });
  await sync('03-01T12:30', 'in_progress');
  assert.equal((await sync('03-01T13:00', 'done')).event.conflict, true);
  assertHas(await rowOf(first), {
    tasksCompleted: 1,
    onTimePct: 100,
    avgCompletionS: 1800,
    activeS: 1800,
    missed: 0,
  });
  assertHas(await rowOf(second), { tasksCompleted: 0, activeS: 0 });
});

test('Dones sent at once by a whole crew are all counted', async () => {
  const team = await org.add.team();
  const crew = await Promise.all(
    [1, 2, 3].map(() => org.add.user('worker', { teamId: team.id })),
  );
  server.clock.set(riyadh('03-01T06:00'));
  await Promise.all(
    crew.flatMap(member =>
      [1, 2, 3, 4].map(async () => {
        await member.post('/shifts/start', { at: riyadh('03-01T05:00') });
        const task = await org.add.task({ assigneeTeamId: team.id });
        for (const toStatus of ['in_progress', 'done'])
          await member.post(`/tasks/${task.id}/events`, { toStatus });
      }),
    ),
  );
  const page = await org.operator.get(
    `/workforce/teams/${team.id}?${query(MARCH_1)}`,
  );
  assert.equal(page.totals.tasksCompleted, 12);
  assert.deepEqual(
    page.members.map(row => [row.tasksCompleted, row.crewTasks, row.shiftS]),
    Array(3).fill([4, 8, 3600]),
  );
});

test("a worker's page explains their day, and is theirs alone", async () => {
  const { worker } = org;
  const other = await org.add.user('worker');
  const [slow, quick, quicker] = await Promise.all(
    [worker, other, other].map(who => give(who, '03-01T08:00')),
  );
  await finish(other, quick, '03-01T05:00', '03-01T05:20');
  await finish(other, quicker, '03-01T05:20', '03-01T05:30');
  await worker.post('/shifts/start');
  await work(
    worker,
    slow,
    ['03-01T06:00', 'in_progress'],
    ['03-01T06:30', 'blocked', 'Car parked, no access'],
    ['03-01T09:00', 'in_progress'],
    ['03-01T09:15', 'done'],
  );
  server.clock.set(riyadh('03-02T09:00'));
  const userId = worker.user.id;
  const path = `/workforce/workers/${userId}`;

  const page = await worker.get(`${path}?${query(MARCH_1)}`);
  assertHas(page.totals, { avgCompletionS: 2700, shiftS: 12 * 3600 });
  assertHas(page.byServiceType[0], { medianS: 2700, typicalS: 1200 });
  const [{ reason, tasks }] = page.blockReasons;
  assert.deepEqual([reason, tasks], ['Car parked, no access', 1]);
  const own = { ...MARCH_1, userId };
  assert.deepEqual(await behind('blocks', { ...own, reason }, worker), [
    slow.id,
  ]);
  assert.deepEqual(await behind('active', own, worker), [slow.id]);

  const { items } = await worker.get(`${path}/attendance?${query(MARCH_1)}`);
  assertHas(items[0], { present: 1, autoClosed: 1, tasksCompleted: 1 });
  const { lanes } = await worker.get(`${path}/timeline?day=2027-03-01`);
  assert.deepEqual(
    lanes.flatMap(lane => lane.stretches.map(s => [s.outcome, s.late])),
    [
      ['blocked', false],
      ['done', true],
    ],
  );

  const refused = (url, ...refusal) =>
    assertRefused(other.request('GET', url), ...refusal);
  for (const part of ['', '/attendance', '/timeline']) {
    const fields = query({ ...MARCH_1, day: MARCH_1.to });
    await refused(`${path}${part}?${fields}`, 404, 'not_found');
  }
  await refused(`/workforce?${query(MARCH_1)}`, 403, 'forbidden');
  await refused(`/tasks?${query(tasksBehind('late', own))}`, 403, 'forbidden');
});

test('a rate from few tasks leads no ranking, on screen or in the CSV', async () => {
  const [steady, lucky] = await Promise.all(
    ['سعيد, "أبو فهد"', '=Lucky'].map(name => org.add.user('worker', { name })),
  );
  for (const [index, who] of [lucky, ...Array(5).fill(steady)].entries()) {
    const task = await give(who, '03-01T14:15');
    await finish(who, task, `03-01T1${index}:00`, `03-01T1${index}:10`);
  }
  const scope = { ...MARCH_1, sort: '-onTimePct' };
  assert.deepEqual(
    (await table(scope)).workers.map(row => row.onTimePct),
    [80, 100, null],
  );
  const csvOf = async fields => {
    const url = `/workforce?${query({ ...scope, ...fields, format: 'csv' })}`;
    const { bytes } = await org.operator.request('GET', url);
    return parse(bytes, { bom: true, columns: true });
  };
  const rows = await csvOf({});
  assert.deepEqual(
    rows.map(row => [row.Worker, row['On time (%)'], row.Note]),
    [
      ['سعيد, "أبو فهد"', '80', ''],
      ["'=Lucky", '100', 'Fewer than 5 tasks'],
      [org.worker.user.name, '', ''],
    ],
  );
  assert.equal(rows[0]['Active hours'], '0.83');
  assert.equal((await csvOf({ q: 'ابو' })).length, 1);
});

test('a disabled worker is listed only where they worked', async () => {
  const { worker } = org;
  const task = await give(worker, '03-01T12:00');
  await finish(worker, task, '03-01T06:00', '03-01T07:00');
  await org.admin.patch(`/users/${worker.user.id}`, { active: false });
  assertHas(await rowOf(worker), { active: false, tasksCompleted: 1 });
  assert.equal(await rowOf(worker, onDay('02-28')), undefined);
});

test('an empty range gives zeros and nulls, and a bad one a clear refusal', async () => {
  const { totals, workers, trend } = await table({
    from: '2026-03-01',
    to: '2027-03-01',
  });
  assert.equal(trend.length, 366);
  for (const row of [totals, workers[0]]) {
    assertHas(row, { tasksCompleted: 0, activeS: 0, shiftS: 0, missed: 0 });
    assertHas(row, { onTimePct: null, avgCompletionS: null, onSitePct: null });
  }
  const faultOf = async url =>
    (await assertRefused(org.operator.request('GET', url), 422, 'invalid'))
      .fields;
  assert.deepEqual(await faultOf('/workforce?from=2027-03-02&to=2027-03-01'), {
    to: 'The end must not be before the start',
  });
  assert.deepEqual(await faultOf('/workforce?from=2026-02-28&to=2027-03-01'), {
    to: 'Choose a range of at most 366 days',
  });
  assert.ok((await faultOf('/tasks?figure=crew,2027-03-01,2027-03-01')).figure);
});
