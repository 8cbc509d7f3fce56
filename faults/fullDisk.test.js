import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { noisyPhoto } from '../server/testing/noisyPhoto.js';
import { install, until } from './testing/installation.js';
import { postgresStore, queryRows } from './testing/stores.js';
import {
  assertNothingLost,
  assignedWork,
  startWriters,
} from './testing/writers.js';

const MB = 1024 * 1024;

const run = (program, ...args) => spawnSync(program, args).status === 0;

/** A small disk of the test's own, or nothing where this user may not mount one. */
const mountDisk = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'wasteops-disk-'));
  if (!run('mount', '-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', folder))
    return rm(folder, { recursive: true });
  const ballast = join(folder, 'ballast');
  return {
    folder,
    env: { DATA_DIR: join(folder, 'data') },
    fill: async (spareBytes = 0) => {
      const { bavail, bsize } = await statfs(folder);
      // The server writes meanwhile, and may take the last blocks first.
      await writeFile(ballast, Buffer.alloc(bavail * bsize - spareBytes)).catch(
        error => assert.equal(error.code, 'ENOSPC'),
      );
    },
    free: () => rm(ballast),
    remove: () => {
      run('umount', folder);
      return rm(folder, { recursive: true });
    },
  };
};

const startWriting = (t, node, work, acknowledged) => {
  const writers = startWriters(Array(4).fill(node.admin), work, acknowledged);
  t.after(writers.stop);
  return writers;
};

const assertRefusesUntilFreed = async (disk, node, writers) => {
  await writers.writeMore(20);
  await disk.fill();
  await until(() => writers.refusals.size > 0);
  await node.admin.get('/tasks');
  await disk.free();
  await writers.writeMore(20);
  await writers.stop();
  assert.deepEqual([...writers.refusals], ['507 storage_full']);
  await assertNothingLost(node.admin, writers.acknowledged);
};

const NEEDS_ROOT = 'mounting a tmpfs needs root';

test("PostgreSQL's tables on a full disk refuse writes clearly, and take them again once there is room", async t => {
  const disk = await mountDisk();
  if (!disk) return t.skip(NEEDS_ROOT);
  const store = await postgresStore();
  const folder = join(disk.folder, 'tables');
  await mkdir(folder);
  await store.cluster.handOver(folder);
  await queryRows(
    store.cluster.url,
    `create tablespace small location '${folder}'`,
  );
  await queryRows(
    store.cluster.url,
    'alter database wasteops set tablespace small',
  );
  const { node, remove } = await install(store);
  t.after(() => remove().then(disk.remove));
  await assertRefusesUntilFreed(
    disk,
    node,
    startWriting(t, node, await assignedWork(node)),
  );
});

test('the embedded database on a full disk', { timeout: 300_000 }, async t => {
  const disk = await mountDisk();
  if (!disk) return t.skip(NEEDS_ROOT);
  const installation = await install(disk);
  t.after(installation.remove);
  let { node } = installation;
  const work = await assignedWork(node);
  const acknowledged = new Map();
  const write = t => startWriting(t, node, work, acknowledged);

  await t.test(
    'refuses writes clearly, and takes them again once there is room',
    t => assertRefusesUntilFreed(disk, node, write(t)),
  );

  // The log comes in files of 16 MB, and an engine that cannot begin the next one stops.
  await t.test(
    'ends the process when the engine cannot go on, and loses nothing',
    async t => {
      let code;
      node.exitCode.then(given => (code = given));
      const writers = write(t);
      const task = await node.add.task(work);
      const photo = await noisyPhoto(1600);
      await disk.fill(15 * MB);
      await until(async () => {
        await node.admin
          .request('POST', `/tasks/${task.id}/photos`, photo, {
            'content-type': 'image/jpeg',
          })
          .catch(() => {});
        return code !== undefined;
      });
      await writers.stop();
      assert.equal(code, 1);
      assert.match(node.output(), /embedded database stopped/);
      await disk.free();
      node = await installation.serve();
      await assertNothingLost(node.admin, acknowledged);
    },
  );
});
