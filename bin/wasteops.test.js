import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient, signIn } from '../server/testing/client.js';
import { runCommand, startCommand } from '../server/testing/commandLine.js';
import { PASSWORD } from '../server/testing/fixtures.js';
import { createTestStore } from '../server/testing/harness.js';

const { env, remove } = await createTestStore();
after(remove);

test('an empty installation prints a set-up link, and serves its reference', async t => {
  const server = await startCommand(['serve'], env, /\/app\/setup#[\w-]{43}/);
  t.after(() => server.stop());
  assert.ok(
    (await apiClient(server.url).get('/docs/json')).paths['/tasks'].post,
  );
  assert.equal(await server.stop(), 0);
});

test('an organisation is created, and its admin let back in, from the command line', async t => {
  const create = [
    'org',
    'create',
    '--name',
    'Clean City',
    '--admin-email',
    'boss@example.com',
    '--time-zone',
    'Asia/Dubai',
  ];
  assert.equal(
    (await runCommand(create, { ...env, WASTEOPS_ADMIN_PASSWORD: PASSWORD }))
      .code,
    0,
  );
  const { output } = await runCommand(
    ['user', 'reset', '--email', 'Boss@example.com'],
    env,
  );
  const server = await startCommand(['serve'], env);
  t.after(() => server.stop());
  await apiClient(server.url).post('/auth/password', {
    token: /#([\w-]+)/.exec(output)[1],
    password: 'a new password',
  });
  const admin = await signIn(server.url, 'boss@example.com', 'a new password');
  assert.equal((await admin.get('/settings')).timeZone, 'Asia/Dubai');
  assert.doesNotMatch(server.output(), /setup#/);
});

test('a wrong call says what is wrong', async () => {
  const refusals = await Promise.all([
    runCommand(
      [
        'org',
        'create',
        '--name',
        'Clean City',
        '--admin-email',
        'boss',
        '--time-zone',
        'Mars',
      ],
      env,
    ),
    runCommand(['serve'], { ...env, PORT: 'eighty' }),
    runCommand(['sevre'], env),
  ]);
  assert.deepEqual(
    refusals.map(refusal => refusal.code),
    [1, 1, 1],
  );
  assert.match(
    refusals[0].output,
    /--time-zone: Choose a time zone.*--admin-email: Enter an e-mail.*WASTEOPS_ADMIN_PASSWORD/s,
  );
  assert.match(refusals[1].output, /PORT/);
  assert.match(refusals[2].output, /^Usage/);
});
