import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { isOpen } from '../../domain/taskMoves.js';
import { HOUR_MS } from '../../domain/time.js';
import {
  PRIORITIES,
  SERVICE_TYPES,
  TASK_STATUSES,
} from '../../domain/vocabulary.js';
import { assertRefused } from '../testing/client.js';
import { startTestServer } from '../testing/harness.js';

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
const idsOf = tasks => tasks.map(task => task.id);
const eventsOf = async ({ id }) =>
  (await operator.get(`/tasks/${id}/events`)).items;
const moveThrough = async (client, { id }, ...statuses) => {
  for (const toStatus of statuses)
    await client.post(`/tasks/${id}/events`, { toStatus, note: 'Road closed' });
};
const listAll = async (client, query, limit = 1000) => {
  const found = [];
  let cursor = '';
  do {
    const page = await client.get(
      `/tasks?${query}&limit=${limit}&cursor=${cursor}`,
    );
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
};
const search = async (q, client = operator) =>
  idsOf(await listAll(client, `q=${encodeURIComponent(q)}`)).sort();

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

test('search reads the title, the reference and the container code, as they are now', async () => {
  const container = await add.container({ code: 'NRJ-7741' });
  const task = await add.task({
    title: 'إصلاح غطاء الحاوية',
    containerId: container.id,
  });
  for (const q of [
    'اصلاح حاويه',
    'nrj-77',
    'غطاء ٧٧٤١',
    task.reference,
    `#${task.reference.toLowerCase()}`,
  ])
    assert.deepEqual(await search(q), [task.id], q);
  assert.deepEqual(
    [
      await search('NRJ', worker),
      await search('NRJ', stranger.operator),
      await search('%'),
    ],
    [[], [], []],
  );
  await admin.patch(`/containers/${container.id}`, { code: 'MLQ-9' });
  assert.deepEqual(
    [await search('NRJ'), await search('mlq-9')],
    [[], [task.id]],
  );
  await operator.patch(`/tasks/${task.id}`, { title: 'Replace the wheel' });
  assert.deepEqual(
    [await search('غطاء'), await search('wheel mlq')],
    [[], [task.id]],
  );
});

test('a listed task is the same record as one read alone', async () => {
  const container = await add.container();
  const task = await add.task({
    title: 'A "quoted" \\ title\nمع سطر',
    containerId: container.id,
    assigneeUserId: worker.user.id,
  });
  await moveThrough(worker, task, 'in_progress', 'done');
  for (const client of [operator, worker])
    assert.deepEqual(await listAll(client, `ids=${task.id}`), [
      await client.get(`/tasks/${task.id}`),
    ]);
  assert.deepEqual(await listAll(worker, `assigneeId=${admin.user.id}`), []);
});

test('imported history is searched and counted, however common the word', async () => {
  const org = await server.newOrganisation();
  const first = await org.add.task({ title: 'Gate 0' });
  await org.transact(async tx => {
    await tx.run(sql`
      insert into tasks (id, title, service_type, priority, zone_id, contract_day, due_at, status)
      select gen_random_uuid(), 'Gate ' || n, service_type, priority, zone_id, contract_day, due_at, 'done'
      from tasks, generate_series(1, 400) n`);
    await tx.announce('historyImported');
  });
  assert.equal((await listAll(org.operator, 'q=gate', 150)).length, 401);
  const totals = [
    'q=gate',
    'q=gate&status=open',
    `q=gate&zoneId=${first.zoneId}`,
    'q=gate+39',
    'q=%20',
  ].map(
    async query => (await org.operator.get(`/tasks/counts?${query}`)).total,
  );
  assert.deepEqual(await Promise.all(totals), [401, 1, 401, 14, 401]);
});

test('counts agree with the list under any filter, after any changes', async () => {
  const org = await server.newOrganisation();
  const zones = idsOf([await org.add.zone(), await org.add.zone()]);
  const team = await org.add.team();
  const member = await org.add.user('worker', { teamId: team.id });
  const fields = fc.record({
    title: fc.constantFrom('Sweep north', 'Sweep south', 'Paint north'),
    serviceType: fc.constantFrom(...SERVICE_TYPES),
    priority: fc.constantFrom(...PRIORITIES),
    zoneId: fc.constantFrom(...zones),
    dueAt: fc.integer({ min: -40, max: 40 }).map(inHours),
  });
  const holder = fc.constantFrom(
    { assigneeUserId: member.user.id },
    { assigneeTeamId: team.id },
    { assigneeUserId: org.worker.user.id },
  );
  const moves = fc.constantFrom(
    [],
    ['blocked'],
    ['cancelled'],
    ['in_progress'],
    ['in_progress', 'done'],
  );
  const lives = fc.sample(fc.tuple(fields, fields, holder, holder, moves), {
    seed: 7,
    numRuns: 24,
  });
  await Promise.all(
    lives.map(async ([before, edited, first, second, statuses]) => {
      await org.add.task(before);
      const task = await org.add.task({ ...before, ...first });
      await org.operator.patch(`/tasks/${task.id}`, { ...edited, ...second });
      await moveThrough(org.operator, task, ...statuses);
    }),
  );
  const queries = [
    '',
    `zoneId=${zones[0]}`,
    `zoneId=${team.id}`,
    `assigneeId=${team.id}`,
    `assigneeId=${member.user.id}`,
    'due=today',
    'due=overdue',
    'due=2027-02-28',
    'dueFrom=today&dueTo=2027-03-02',
    'overdue=false',
    'q=north',
    'status=open,done&priority=high,urgent',
    `serviceType=repair,cleaning&zoneId=${zones[1]}&q=sweep`,
  ];
  const compare = async (client, query) => {
    const listed = await listAll(client, query, 20);
    const number = wanted => listed.filter(wanted).length;
    assert.deepEqual(
      await client.get(`/tasks/counts?${query}`),
      {
        total: listed.length,
        open: number(task => isOpen(task.status)),
        overdue: number(task => task.overdue),
        byStatus: Object.fromEntries(
          TASK_STATUSES.map(status => [
            status,
            number(task => task.status === status),
          ]),
        ),
      },
      query,
    );
  };
  assert.equal((await org.operator.get('/tasks/counts')).total, 48);
  for (const query of queries)
    await Promise.all([compare(org.operator, query), compare(member, query)]);
  await org.admin.patch('/settings', { timeZone: 'America/Los_Angeles' });
  for (const query of queries.filter(each => each.includes('due')))
    await compare(org.operator, query);
});
