import assert from 'node:assert/strict';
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
import { startTestServer } from '../testing/harness.js';
import { idsOf, listAll, moveThrough } from '../testing/taskLists.js';

const server = await startTestServer();
after(server.close);
server.clock.set('2027-03-01T09:00:00Z');
const { admin, operator, worker, add } = await server.newOrganisation();
const stranger = await server.newOrganisation();

const inHours = hours =>
  new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
const search = async (q, client = operator) =>
  idsOf(await listAll(client, `q=${encodeURIComponent(q)}`)).sort();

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
