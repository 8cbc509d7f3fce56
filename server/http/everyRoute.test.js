import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient } from '../testing/client.js';
import { startTestServer } from '../testing/harness.js';
import {
  addOneOfEverything,
  everythingStored,
  idFinder,
} from '../testing/oneOfEverything.js';
import {
  addressOf,
  operationsOf,
  requiredQuery,
  sampleOf,
} from '../testing/openApi.js';

const MARK = 'Private';
const BAD_VALUES = [
  null,
  '',
  -1,
  1e30,
  0.5,
  true,
  [],
  [null],
  {},
  'x'.repeat(5000),
  'a\0b',
  "'; --%\\",
  '\ud800',
  '0000-00-00',
  '9999-12-31',
  '00000000-0000-0000-0000-000000000000',
];
// Each field gets the next few in turn; 16 tries them all on every field.
const VALUES_PER_FIELD = Number(process.env.BAD_VALUES_PER_FIELD ?? 3);

const server = await startTestServer();
after(server.close);
const operations = await operationsOf(server.anonymous);
const guarded = operations.filter(operation => operation.roles !== 'public');
const [ours, theirs] = [
  await server.newOrganisation(),
  await server.newOrganisation(),
];
const records = await addOneOfEverything(ours, MARK);
const idFor = idFinder(records);

const send = (client, operation, id = records.task.id, query = undefined) =>
  client.request(
    operation.method,
    addressOf(operation, id, idFor, query),
    operation.body && sampleOf(operation.body, idFor),
  );

const hasId = operation => operation.path.includes('{id}');

/** Asks for each of our records by every path and filter, and lists the replies that gave something. */
const leaksTo = async (client, reachable) => {
  const leaks = [];
  for (const operation of reachable) {
    const filters = operation.query.filter(
      each => each.schema.format === 'uuid',
    );
    const replies = await Promise.all([
      ...(hasId(operation) ? Object.values(records) : [records.task]).map(
        ({ id }) => send(client, operation, id),
      ),
      ...filters.map(({ name }) =>
        send(client, operation, undefined, {
          ...requiredQuery(operation, idFor),
          [name]: idFor(name),
        }),
      ),
    ]);
    const gave = reply =>
      reply.bytes.includes(MARK) ||
      reply.status >= 500 ||
      (hasId(operation) && reply.status < 400);
    leaks.push(
      ...replies
        .filter(gave)
        .map(reply => `${operation.name}: ${reply.status}`),
    );
  }
  return leaks;
};

test('only signing in, setting up and the health check are open to anyone', () => {
  assert.deepEqual(
    operations
      .filter(operation => operation.roles === 'public')
      .map(operation => operation.name)
      .sort(),
    [
      'GET /health',
      'GET /setup',
      'POST /auth/login',
      'POST /auth/logout',
      'POST /auth/password',
      'POST /auth/refresh',
      'POST /auth/reset',
      'POST /setup',
    ],
  );
});

test('no token, or a made-up one, gets nothing', async () => {
  for (const client of [
    server.anonymous,
    apiClient(server.url, `${ours.admin.token}x`),
  ]) {
    for (const operation of guarded)
      assert.equal((await send(client, operation)).status, 401, operation.name);
  }
});

test('the wrong role gets nothing', async () => {
  for (const role of ['worker', 'operator', 'admin']) {
    for (const operation of guarded.filter(
      ({ roles }) => !roles.includes(role),
    )) {
      // A route with no roles takes only a device's key.
      assert.equal(
        (await send(ours[role], operation)).status,
        operation.roles.length > 0 ? 403 : 401,
        `${role}: ${operation.name}`,
      );
    }
  }
});

test("a worker gets nothing of anyone else's work", async () => {
  assert.deepEqual(
    await leaksTo(
      ours.worker,
      guarded.filter(({ roles }) => roles.includes('worker')),
    ),
    [],
  );
});

test("another organisation's admin reads nothing and changes nothing", async () => {
  const before = await everythingStored(ours);
  assert.ok(before.flat().some(row => row.includes(MARK)));
  assert.deepEqual(await leaksTo(theirs.admin, guarded), []);
  assert.deepEqual(await everythingStored(ours), before);
});

test('bad input to any route gets a refusal with a code, never a fault', async () => {
  const organisation = await server.newOrganisation();
  const own = await addOneOfEverything(organisation, 'Own');
  const ownId = idFinder(own);
  const faults = [];
  let turn = 0;
  const someBadValues = () =>
    Array.from(
      { length: VALUES_PER_FIELD },
      () => BAD_VALUES[turn++ % BAD_VALUES.length],
    );

  for (const operation of operations) {
    const { method, roles, body: schema } = operation;
    const client =
      roles === 'public'
        ? server.anonymous
        : roles.length > 0
          ? organisation.admin
          : apiClient(server.url, own.key.key);
    const noun = operation.path
      .split('/{id}')[0]
      .split('/')
      .at(-1)
      .replace('-', '')
      .replace('worker', 'user');
    const record =
      Object.entries(own).find(([kind]) =>
        noun.includes(kind.toLowerCase().replace(/y$/, '')),
      )?.[1] ?? own.task;
    const query = requiredQuery(operation, ownId);
    const sample = schema && {
      ...sampleOf(schema, ownId),
      ...(method === 'POST' &&
        !hasId(operation) && { ...record, id: undefined }),
    };
    const attempt = async (what, given, body, headers) => {
      const reply = await client.request(
        method,
        addressOf(operation, record.id, ownId, given),
        body,
        headers,
      );
      if (reply.status >= 500 || (reply.status >= 400 && !reply.body.code))
        faults.push(`${operation.name} ${what}: ${reply.status}`);
    };
    const label = (field, value) =>
      `${field}=${JSON.stringify(value).slice(0, 40)}`;
    for (const { name } of operation.query) {
      await Promise.all(
        someBadValues().map(value =>
          attempt(label(name, value), { ...query, [name]: value }, sample),
        ),
      );
    }
    for (const field of Object.keys(
      (schema?.anyOf?.[0] ?? schema)?.properties ?? {},
    )) {
      await Promise.all(
        someBadValues().map(value =>
          attempt(label(field, value), query, { ...sample, [field]: value }),
        ),
      );
    }
    if (method === 'GET') continue;
    for (const text of [
      '{',
      '[]',
      '[[1]]',
      '7',
      '"text"',
      '{"__proto__":{}}',
      '['.repeat(20_000) + ']'.repeat(20_000),
    ]) {
      await attempt(label('body', text), query, text, {
        'content-type': 'application/json',
      });
    }
  }
  assert.deepEqual(faults, []);
});

test('a body over 1 MB is refused', async () => {
  const reply = await ours.admin.request('POST', '/teams', {
    name: 'x'.repeat(1024 * 1024),
  });
  assert.deepEqual([reply.status, reply.body.code], [413, 'too_large']);
});

test('no reply may be sniffed or framed by another site, and no answer of the API is cached', async () => {
  for (const [path, framers, isAnswer] of [
    ['/health', 'none', true],
    ['/tasks', 'none', true],
    ['/docs', 'self', false],
    ['/nowhere', 'self', false],
  ]) {
    const { headers } = await fetch(server.url + path);
    assert.equal(headers.get('x-content-type-options'), 'nosniff', path);
    assert.match(
      headers.get('content-security-policy'),
      new RegExp(`frame-ancestors '${framers}'`),
    );
    if (isAnswer) assert.equal(headers.get('cache-control'), 'no-store');
  }
});
