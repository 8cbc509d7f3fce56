import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand, startCommand } from '../server/testing/commandLine.js';
import { tableDigests } from '../server/testing/tableDigests.js';
import { install } from './testing/installation.js';
import { embeddedStore, postgresStore, queryRows } from './testing/stores.js';
import {
  assertNothingLost,
  assignedWork,
  startWriters,
} from './testing/writers.js';

const createFor = async (t, createStore) => {
  const store = await createStore();
  t.after(store.remove);
  return store.env;
};

const copy = async (from, file, to) => {
  for (const [command, env] of [
    ['backup', from],
    ['restore', to],
  ]) {
    const { code, output } = await runCommand([command, file], env);
    assert.equal(code, 0, output);
  }
};

test('the demo city goes from embedded to PostgreSQL and back with every table equal', async t => {
  const { DATA_DIR: scratch } = await createFor(t, embeddedStore);
  // Killed, the demo leaves its folder behind.
  await (await startCommand(['demo'], { TMPDIR: scratch })).stop('SIGKILL');
  const folder = (await readdir(scratch)).find(name =>
    name.startsWith('wasteops-demo'),
  );
  const original = { DATA_DIR: join(scratch, folder) };
  const expected = await tableDigests(original);
  assert.ok(expected.tasks.rows > 100);

  const postgres = await createFor(t, postgresStore);
  await copy(original, join(scratch, 'there'), postgres);
  assert.deepEqual(await tableDigests(postgres), expected);
  const embedded = await createFor(t, embeddedStore);
  await copy(postgres, join(scratch, 'back'), embedded);
  assert.deepEqual(await tableDigests(embedded), expected);
  t.diagnostic(
    `${Object.values(expected).reduce((sum, { rows }) => sum + rows, 0)} rows`,
  );
});

test('a backup taken during writes is one moment, and restores where a server has only started', async t => {
  const { DATA_DIR: scratch } = await createFor(t, embeddedStore);
  const target = await createFor(t, postgresStore);
  await (await startCommand(['serve'], target)).stop();
  const source = await postgresStore();
  const { node, serve, remove } = await install(source);
  t.after(remove);
  const writers = startWriters(
    Array(8).fill(node.admin),
    await assignedWork(node),
  );
  t.after(writers.stop);
  await writers.writeMore(50);
  const before = new Map(writers.acknowledged);
  await copy(source.env, join(scratch, 'live'), target);
  await writers.stop();
  assert.deepEqual([...writers.refusals], []);

  const torn = await queryRows(
    target.DATABASE_URL,
    'select id from tasks where version is distinct from (select max(version) from task_events where task_id = tasks.id)',
  );
  assert.deepEqual(torn, []);
  await assertNothingLost((await serve(target)).admin, before);
});

test('backup and restore stream: more photos than their memory can hold go through', async t => {
  const { DATA_DIR: scratch } = await createFor(t, embeddedStore);
  const source = await postgresStore();
  const { node, remove } = await install(source);
  t.after(remove);
  await node.add.task();
  // 100 MB, and twice that as the text of a backup.
  await queryRows(
    source.env.DATABASE_URL,
    `insert into task_photos (org_id, id, task_id, image, thumbnail)
     select org_id, gen_random_uuid(), id, repeat(md5(n::text), 16384)::bytea, '' from tasks, generate_series(1, 200) n`,
  );
  const target = await createFor(t, postgresStore);
  const small = { NODE_OPTIONS: '--max-old-space-size=96' };
  await copy({ ...source.env, ...small }, join(scratch, 'photos'), {
    ...target,
    ...small,
  });
  const photosIn = ({ DATABASE_URL }) =>
    queryRows(
      DATABASE_URL,
      'select id, md5(image) from task_photos order by id',
    );
  assert.deepEqual(await photosIn(target), await photosIn(source.env));
});
