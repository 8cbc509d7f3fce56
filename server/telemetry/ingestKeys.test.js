import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { shareTransaction } from '../db/shareTransaction.js';
import { apiClient, assertRefused } from '../testing/client.js';
import { startTestServer } from '../testing/harness.js';
import { ago, setUpTelemetry } from '../testing/telemetry.js';

let server;
let org;
const { makeKey } = setUpTelemetry((...ready) => {
  [server, org] = ready;
});

/** The lines that the server logs, at its most talkative, until the test ends. */
const captureLog = t => {
  const { log } = server.app;
  const stream = Object.getOwnPropertySymbols(log).find(
    symbol => symbol.description === 'pino.stream',
  );
  const lines = [];
  t.mock.method(log[stream], 'write', line => lines.push(line));
  log.level = 'info';
  t.after(() => {
    log.level = 'error';
  });
  return lines;
};

test('a key sends only its kind, for its device and organisation, and does nothing else', async () => {
  const [own, other] = [await org.add.container(), await org.add.container()];
  const foreign = await (await server.newOrganisation()).add.container();
  const { key } = await makeKey('readings', {
    deviceId: own.sensorId.toUpperCase(),
  });
  const device = apiClient(server.url, key);
  const reading = ({ sensorId }) => ({ sensorId, fillPct: 5, at: ago(5) });
  await device.post('/sensor-readings', reading(own));
  await assertRefused(
    device.request('POST', '/sensor-readings', reading(other)),
    403,
    'wrong_device',
  );
  await assertRefused(
    apiClient(server.url, (await makeKey('readings')).key).request(
      'POST',
      '/sensor-readings',
      reading(foreign),
    ),
    404,
    'unknown_sensor',
  );
  await assertRefused(
    device.request('POST', '/vehicle-positions', {}),
    403,
    'wrong_key_kind',
  );
  await assertRefused(
    device.request('GET', '/containers'),
    401,
    'unauthorized',
  );
  await assertRefused(
    server.anonymous.request(
      'POST',
      `/sensor-readings?key=${key}`,
      reading(own),
    ),
    401,
    'unauthorized',
  );
  await assertRefused(
    server.anonymous.request('GET', '/ingest/osmand?id=1'),
    401,
    'invalid_key',
  );
  await assertRefused(
    org.operator.request('POST', '/ingest-keys', {
      name: 'Mine',
      kind: 'readings',
    }),
    403,
    'forbidden',
  );
});

test('a revoked key stops at once, on every node', async t => {
  const node = process.env.TEST_DATABASE_URL
    ? await startTestServer({ store: server.store, clock: server.clock })
    : server;
  if (node !== server) t.after(() => node.close());
  const { id, key } = await makeKey('readings');
  const device = apiClient(node.url, key);
  await device.post('/sensor-readings', []);
  assert.equal((await org.admin.get(`/ingest-keys/${id}`)).lastUsedAt, ago(0));
  await org.admin.delete(`/ingest-keys/${id}`);
  await assertRefused(
    device.request('POST', '/sensor-readings', []),
    401,
    'invalid_key',
  );
});

test('a key is shown once, and is neither stored nor logged', async t => {
  const log = captureLog(t);
  const { key } = await makeKey('positions');
  for (const path of [
    '/ingest/osmand',
    '/ingest/ttn',
    '/ingest/misspelt',
    '/ingest/%E0',
  ])
    await server.anonymous.request('POST', `${path}?key=${key}`, {});
  const stored = await org.transact(tx =>
    tx.rows(sql`select * from ingest_keys`),
  );
  assert.ok(log.some(line => line.includes('/ingest/osmand')));
  for (const kept of [log, stored, await org.admin.get('/ingest-keys')])
    assert.ok(!JSON.stringify(kept).includes(key.slice(4)));
});

test('callers that share a transaction fail alone and commit together', async () => {
  const sizes = [];
  const addTeam = shareTransaction(async (tx, names) => {
    sizes.push(names.length);
    await tx.run(
      sql`insert into teams (name) select unnest(${names.filter(name => name !== 'refused')}::text[])`,
    );
    return names.map(name => (name === 'refused' ? new Error(name) : name));
  });
  const outcomes = await Promise.allSettled(
    ['a', 'refused', 'b', null, 'c'].map(name =>
      addTeam(server.services.db, { orgId: org.id }, name),
    ),
  );
  assert.deepEqual(
    outcomes.map(outcome => outcome.value),
    ['a', undefined, 'b', undefined, 'c'],
  );
  assert.equal(sizes[0], 5);
  assert.deepEqual(
    (await org.admin.get('/teams')).items.map(team => team.name),
    ['a', 'b', 'c'],
  );
});
