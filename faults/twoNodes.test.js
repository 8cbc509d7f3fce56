import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { apiClient } from '../server/testing/client.js';
import { contractFixtures } from '../server/testing/contractFixtures.js';
import { install, until } from './testing/installation.js';
import { postgresStore, queryRows } from './testing/stores.js';
import {
  assertNothingLost,
  assignedWork,
  startWriters,
} from './testing/writers.js';

const store = await postgresStore();
const installation = await install(store);
after(installation.remove);
const nodes = [installation.node, await installation.serve()];
const [one, other] = nodes;
const work = await assignedWork(one);
const onBoth = call => Promise.all([...nodes, ...nodes].map(call));
const writeOnBoth = (t, count) => {
  const writers = startWriters(
    Array.from({ length: count }, (_, index) => nodes[index % 2].admin),
    work,
  );
  t.after(writers.stop);
  return writers;
};

// A poll also reads again when its wait is over, so only an earlier answer shows a wake-up.
const assertWoken = async (writer, reader) => {
  const { cursor } = await reader.admin.get('/changes');
  const waitOver = pause(11_900, { changes: [] }, { ref: false });
  const poll = reader.admin.get(`/changes?since=${cursor}&wait=12`);
  await pause(300);
  const team = await writer.add.team();
  const { changes } = await Promise.race([poll, waitOver]);
  assert.deepEqual(
    changes.map(change => change.id),
    [team.id],
  );
};

test('a write on one node wakes a poll on the other', async () => {
  await assertWoken(one, other);
  await assertWoken(other, one);
});

test('the feed skips nothing that 16 writers commit', async t => {
  let { cursor } = await other.admin.get('/changes');
  const heard = new Map();
  const listen = async () => {
    const reply = await other.admin.get(`/changes?since=${cursor}`);
    for (const { id, record } of reply.changes) heard.set(id, record?.version);
    cursor = reply.cursor;
    return reply.more;
  };
  const writers = writeOnBoth(t, 16);
  while (writers.acknowledged.size < 1000 && writers.refusals.size === 0)
    await listen();
  await writers.stop();
  await until(async () => !(await listen()));
  assert.deepEqual([...writers.refusals], []);
  assert.deepEqual(
    [...writers.acknowledged].filter(
      ([id, version]) => heard.get(id) !== version,
    ),
    [],
  );
});

test('jobs and readings on both nodes at once make each task and alert once', async () => {
  const late = await one.add.task({ dueAt: '2020-01-01T00:00:00Z' });
  const container = await one.add.container();
  const contracts = contractFixtures({ operator: one.admin, add: one.add });
  const contract = await contracts.contract();
  await contracts.line(contract, { windowStart: '23:59', windowEnd: '23:58' });
  await onBoth(({ admin }, index) =>
    Promise.all([
      admin.post('/jobs/run'),
      admin.post('/sensor-readings', {
        sensorId: container.sensorId,
        fillPct: 90 + index,
        at: new Date(Date.now() - index),
      }),
    ]),
  );
  for (const { id } of [late, container])
    assert.equal(
      (await other.admin.get(`/alerts?refId=${id}`)).items.length,
      1,
    );
  const days = (await contracts.tasksOf(contract)).map(
    task => task.scheduledFor,
  );
  assert.ok(days.length > 0);
  assert.deepEqual(days, [...new Set(days)]);
});

for (const mode of ['fast', 'immediate']) {
  test(`when PostgreSQL stops under load (${mode}), both nodes say 503 and then recover`, async t => {
    const writers = writeOnBoth(t, 16);
    await writers.writeMore(50);
    await store.cluster.stop(mode);
    for (const reply of await onBoth(({ admin }) =>
      admin.request('GET', '/health'),
    ))
      assert.deepEqual([reply.status, reply.body.code], [503, 'unavailable']);
    await pause(1500);
    await store.cluster.restart();
    await writers.writeMore(50);
    await writers.stop();
    assert.deepEqual([...writers.refusals], ['503 unavailable']);
    await assertNothingLost(other.admin, writers.acknowledged);
    await until(async () => {
      const relays = await queryRows(
        store.cluster.url,
        "select from pg_stat_activity where query ~ '(; listen|^select pg_notify)' and pid <> pg_backend_pid()",
      );
      return relays.length === nodes.length;
    });
    await assertWoken(one, other);
    await assertWoken(other, one);
  });
}

test('killing the node that signed a user in signs nobody out', async () => {
  await one.stop('SIGKILL');
  await other.admin.get('/me');
  const { refreshToken, user } = installation.session;
  const { accessToken } = await apiClient(other.url).post('/auth/refresh', {
    refreshToken,
  });
  assert.equal(
    (await apiClient(other.url, accessToken).get('/me')).id,
    user.id,
  );
});
