import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { apiClient } from '../../server/testing/client.js';
import { startCommand } from '../../server/testing/commandLine.js';
import { fixturesFor, PASSWORD } from '../../server/testing/fixtures.js';

export const ADMIN_EMAIL = 'admin@example.com';

const SETUP_LINK = /\/app\/setup#([\w-]{43})/;

/**
 * Serves an empty `store` from a process of its own, and sets up an organisation.
 * `serve` starts a further node. Each node has the admin's client, and `add` for records.
 */
export const install = async (store, settings) => {
  const started = [];
  const start = async (env, ready) => {
    started.push(await startCommand(['serve'], { ...env, ...settings }, ready));
    return started.at(-1);
  };
  const first = await start(store.env, SETUP_LINK);
  const session = await apiClient(first.url).post('/setup', {
    token: SETUP_LINK.exec(first.output())[1],
    organisationName: 'Clean City',
    timeZone: 'Asia/Riyadh',
    locale: 'en',
    name: 'Test admin',
    email: ADMIN_EMAIL,
    password: PASSWORD,
  });
  const asNode = server => {
    const admin = apiClient(server.url, session.accessToken);
    return { ...server, admin, add: fixturesFor(server.url, admin) };
  };
  return {
    node: asNode(first),
    session,
    serve: async (env = store.env) => asNode(await start(env)),
    remove: async () => {
      await Promise.all(started.map(server => server.stop('SIGKILL')));
      await store.remove();
    },
  };
};

/** Waits until `check` holds. The limit only keeps a broken server from hanging the run. */
export const until = async (check, limitMs = 60_000) => {
  const deadline = performance.now() + limitMs;
  while (!(await check())) {
    assert.ok(performance.now() < deadline, `Never true: ${check}`);
    await pause(20);
  }
};
