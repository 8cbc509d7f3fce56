import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../domain/time.js';
import { assertRefused } from '../testing/client.js';
import { startTestServer } from '../testing/harness.js';
import { idsOf, listAll, moveThrough } from '../testing/taskLists.js';

const server = await startTestServer();
after(server.close);
server.clock.set('2027-03-01T09:00:00Z');
const { admin, operator, worker, add } = await server.newOrganisation();
const stranger = await server.newOrganisation();
const zone = await add.zone();

const inHours = hours =>
  new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
const draft = fields => ({
  title: 'Sweep the yard',
  serviceType: 'cleaning',
  zoneId: zone.id,
  dueAt: inHours(1),
  ...fields,
});
const eventsOf = async ({ id }) =>
  (await operator.get(`/tasks/${id}/events`)).items;

test('one id sent many times, even at once, makes one task and one notification', async () => {
  const holder = await add.user('worker');
  const body = draft({ id: randomUUID(), assigneeUserId: holder.user.id });
  const send = client => client.request('POST', '/tasks', body);
  const replies = [
    ...(await Promise.all([operator, operator, operator, admin].map(send))),
    await send(operator),
  ];
  assert.deepEqual(
    replies.map(reply => reply.status).sort(),
    [200, 200, 200, 200, 201],
  );
  assert.ok(replies.every(reply => reply.body.id === body.id));
  assert.equal((await eventsOf(body)).length, 1);
  assert.equal((await holder.get('/notifications')).items.length, 1);
  assert.equal((await holder.get('/tasks/counts')).total, 1);
  const theirs = await stranger.add.task({
    id: body.id,
    title: 'Their own task',
  });
  assert.deepEqual(
    [theirs.title, (await operator.get(`/tasks/${body.id}`)).title],
    ['Their own task', body.title],
  );
});

test('tasks created together are each answered, refused and notified on their own', async () => {
  const [holder, gone] = await Promise.all([
    add.user('worker'),
    add.user('worker'),
  ]);
  await admin.patch(`/users/${gone.user.id}`, { active: false });
  const faults = {
    3: { zoneId: randomUUID() },
    6: { title: '' },
    9: { assigneeUserId: gone.user.id },
  };
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, n) =>
      operator.request(
        'POST',
        '/tasks',
        draft({
          title: `Round ${n}`,
          assigneeUserId: holder.user.id,
          ...faults[n],
        }),
      ),
    ),
  );
  replies.forEach(({ status, body }, n) =>
    assert.deepEqual(
      faults[n] ? [status, Object.keys(body.fields)] : [status, body.title],
      faults[n] ? [422, Object.keys(faults[n])] : [201, `Round ${n}`],
    ),
  );
  const notified = (await holder.get('/notifications')).items.map(
    each => each.data.taskId,
  );
  assert.deepEqual(notified.sort(), idsOf(await listAll(holder, '')).sort());
  assert.equal(notified.length, 9);
  await assertRefused(
    worker.request('POST', '/tasks', draft()),
    403,
    'forbidden',
  );
});

test('assigning many gives a result for each', async () => {
  const team = await add.team();
  const [fresh, started, theirs, done] = await Promise.all(
    [
      {},
      { assigneeUserId: worker.user.id },
      { assigneeTeamId: team.id },
      { assigneeUserId: worker.user.id },
    ].map(add.task),
  );
  await moveThrough(worker, started, 'in_progress');
  await moveThrough(worker, done, 'in_progress', 'done');
  const foreign = await stranger.add.task();
  const { results } = await operator.post('/tasks/assign', {
    ids: idsOf([fresh, started, theirs, done, foreign]),
    assigneeTeamId: team.id,
  });
  assert.deepEqual(
    results.map(({ outcome, task }) => [
      outcome,
      task?.status,
      task?.assigneeName,
    ]),
    [
      ['changed', 'assigned', team.name],
      ['changed', 'in_progress', team.name],
      ['unchanged', 'assigned', team.name],
      ['closed', 'done', worker.user.name],
      ['not_found', undefined, undefined],
    ],
  );
  for (const assignee of [{}, { assigneeUserId: stranger.worker.user.id }])
    await assertRefused(
      operator.request('POST', '/tasks/assign', {
        ids: [fresh.id],
        ...assignee,
      }),
      422,
      'invalid',
    );
});

test('cancelling many needs a reason, and keeps it on each timeline', async () => {
  const chosen = await Promise.all([
    add.task(),
    add.task({ assigneeUserId: worker.user.id }),
  ]);
  const ids = idsOf(chosen);
  const refusal = await assertRefused(
    operator.request('POST', '/tasks/cancel', { ids, note: ' no ' }),
    422,
    'invalid',
  );
  assert.deepEqual(refusal.fields, {
    note: 'Give a reason of at least 5 characters',
  });
  const cancel = async () =>
    (
      await operator.post('/tasks/cancel', { ids, note: 'Site is closed' })
    ).results.map(each => each.outcome);
  assert.deepEqual(await cancel(), ['changed', 'changed']);
  assert.deepEqual(await cancel(), ['closed', 'closed']);
  for (const task of chosen)
    assert.equal((await eventsOf(task)).at(-1).note, 'Site is closed');
  const tooMany = {
    ids: Array.from({ length: 1001 }, () => randomUUID()),
    note: 'Site is closed',
  };
  await assertRefused(
    operator.request('POST', '/tasks/cancel', tooMany),
    422,
    'invalid',
  );
});

test('a handover moves the open tasks of a disabled worker, with one notification', async () => {
  const team = await add.team();
  const [from, member] = await Promise.all([
    add.user('worker'),
    add.user('worker', { teamId: team.id }),
  ]);
  const fromId = from.user.id;
  const [done, ...open] = await Promise.all(
    [1, 2, 3].map(() => add.task({ assigneeUserId: fromId })),
  );
  await moveThrough(from, done, 'in_progress', 'done');
  await admin.patch(`/users/${fromId}`, { active: false });
  assert.deepEqual(
    (await operator.get(`/tasks/holders?q=${from.user.name}`)).items,
    [
      {
        id: fromId,
        name: from.user.name,
        kind: 'user',
        active: false,
        openTasks: 2,
      },
    ],
  );
  assert.deepEqual(
    await operator.post('/tasks/handover', { fromId, assigneeTeamId: team.id }),
    { moved: 2 },
  );
  assert.deepEqual(idsOf(await listAll(member, '')).sort(), idsOf(open).sort());
  assert.deepEqual(
    (await member.get('/notifications')).items.map(each => each.body),
    ['You have 2 new tasks'],
  );
  for (const body of [
    { fromId: team.id, assigneeTeamId: team.id },
    { fromId: team.id, assigneeUserId: fromId },
    { fromId: stranger.worker.user.id, assigneeTeamId: team.id },
  ])
    await assertRefused(
      operator.request('POST', '/tasks/handover', body),
      422,
      'invalid',
    );
});
