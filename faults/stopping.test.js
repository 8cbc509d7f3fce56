import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runCommand } from '../server/testing/commandLine.js';
import { install, until } from './testing/installation.js';
import { embeddedStore, STORES } from './testing/stores.js';
import {
  assertNothingLost,
  assignedWork,
  startWriters,
  taskBody,
} from './testing/writers.js';

const KILLS = Number(process.env.FAULT_KILLS ?? 50);

/** A request that the server has begun, on a connection that its client would keep open. */
const beginPost = async ({ url, admin }, path) => {
  const call = request(url + path, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');
  return call;
};

for (const [engine, createStore] of Object.entries(STORES)) {
  test(`${engine}: ${KILLS} kills during writes lose nothing acknowledged`, async t => {
    const installation = await install(await createStore());
    t.after(installation.remove);
    let { node } = installation;
    const work = await assignedWork(node);
    const acknowledged = new Map();
    for (let kill = 0; kill < KILLS; kill += 1) {
      const writers = startWriters(
        Array(8).fill(node.admin),
        work,
        acknowledged,
      );
      await writers.writeMore(5 + (kill % 20)).finally(async () => {
        await node.stop('SIGKILL');
        await writers.stop();
      });
      assert.deepEqual([...writers.refusals], ['0 no_answer']);
      node = await installation.serve();
    }
    await assertNothingLost(node.admin, acknowledged);
    t.diagnostic(`${acknowledged.size} tasks acknowledged`);
  });

  // An idle connection lasts 72 s, so this limit fails a server that waits for one.
  test(
    `${engine}: SIGTERM finishes what is in flight, then ends`,
    { timeout: 70_000 },
    async t => {
      const installation = await install(await createStore());
      t.after(installation.remove);
      const { node } = installation;
      const work = await assignedWork(node);
      const call = await beginPost(node, '/tasks');
      const exitCode = node.stop();
      await until(() =>
        node.admin.get('/health').then(
          () => false,
          () => true,
        ),
      );
      const [reply] = await once(
        call.end(JSON.stringify(taskBody(work))),
        'response',
      );
      assert.equal(reply.resume().statusCode, 201);
      assert.equal(await exitCode, 0);
      const { admin } = await installation.serve();
      assert.equal((await admin.get('/tasks')).items.length, 1);
    },
  );
}

test('a kill while the embedded database is being created does not spoil the next start', async t => {
  const store = await embeddedStore();
  const killer = fileURLToPath(
    new URL('./testing/killWhileCreating.cjs', import.meta.url),
  );
  const { code } = await runCommand(['serve'], {
    ...store.env,
    NODE_OPTIONS: `--require "${killer}"`,
  });
  assert.equal(code, null);
  const { node, remove } = await install(store);
  t.after(remove);
  await node.add.task();
});

test('a second process on an embedded folder is refused, and the first serves on', async t => {
  const store = await embeddedStore();
  const { node, remove } = await install(store);
  t.after(remove);
  for (const words of [['serve'], ['backup', `${store.env.DATA_DIR}/copy`]]) {
    const { code, output } = await runCommand(words, store.env);
    assert.equal(code, 1);
    assert.match(output, /Another wasteops process/);
  }
  await node.add.task();
});
