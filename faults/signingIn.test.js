import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient, assertRefused, signIn } from '../server/testing/client.js';
import { PASSWORD } from '../server/testing/fixtures.js';
import { ADMIN_EMAIL, install, until } from './testing/installation.js';
import { postgresStore } from './testing/stores.js';

const DEPOT_WORKERS = 150;
const MISTYPED = 'a mistyped password';

const store = await postgresStore();
const { node, session, remove } = await install(store, { LOG_LEVEL: 'info' });
after(remove);
const anonymous = apiClient(node.url);
const attempt = (email, password) =>
  anonymous.request('POST', '/auth/login', { email, password });

test('a depot signs in at once from one address, though everyone mistypes twice', async () => {
  const emails = Array.from(
    { length: DEPOT_WORKERS },
    (_, index) => `worker${index}@example.com`,
  );
  await Promise.all(
    emails.map(email =>
      node.admin.post('/users', {
        name: 'Worker',
        email,
        role: 'worker',
        password: PASSWORD,
      }),
    ),
  );
  await Promise.all(
    emails.map(async email => {
      for (const wrong of [MISTYPED, `${MISTYPED} again`])
        await assertRefused(attempt(email, wrong), 401, 'invalid_credentials');
      assert.equal((await attempt(email, PASSWORD)).status, 200);
    }),
  );
});

test('the log holds no password, token or key, even of calls that fail', async () => {
  const { inviteUrl } = await node.admin.post('/users', {
    name: 'Invited',
    email: 'invited@example.com',
    role: 'worker',
  });
  const invitation = inviteUrl.split('#')[1];
  await anonymous.post('/auth/password', {
    token: invitation,
    password: PASSWORD,
  });
  const { key } = await node.admin.post('/ingest-keys', {
    name: 'Trackers',
    kind: 'positions',
  });
  const admin = await signIn(node.url, ADMIN_EMAIL, PASSWORD);
  const useSecrets = () =>
    Promise.all([
      attempt(ADMIN_EMAIL, MISTYPED),
      admin.request('GET', '/me'),
      anonymous.request('POST', '/auth/refresh', {
        refreshToken: admin.refreshToken,
      }),
      anonymous.request(
        'POST',
        '/auth/refresh',
        {},
        { cookie: `wasteops_refresh=${session.refreshToken}` },
      ),
      anonymous.request('POST', '/auth/login', `{"password": "${PASSWORD}`, {
        'content-type': 'application/json',
      }),
      apiClient(node.url, key).request('POST', '/vehicle-positions', {}),
      ...['osmand', 'no-such-format', '%zz'].map(format =>
        anonymous.request(
          'GET',
          `/ingest/${format}?key=${key}&id=1&lat=24&lon=46`,
        ),
      ),
    ]);
  await useSecrets();
  await store.cluster.stop();
  await useSecrets();
  await anonymous.request('GET', '/last-call');
  await until(() => node.output().includes('/last-call'));

  const lines = node.output().split('\n');
  assert.ok(lines.some(line => line.includes('"level":50')));
  const databasePassword = new URL(store.env.DATABASE_URL).password;
  for (const secret of [
    PASSWORD,
    MISTYPED,
    '$argon2',
    invitation,
    key,
    admin.token,
    admin.refreshToken,
    session.refreshToken,
    databasePassword,
  ])
    assert.deepEqual(
      lines.filter(line => line.includes(secret)),
      [],
    );
});
