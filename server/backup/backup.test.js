import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  mkdtemp,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/database.js';
import { applyMigrations, migrationNames } from '../db/migrate.js';
import { apiClient, assertRefused } from '../testing/client.js';
import { runCommand } from '../testing/commandLine.js';
import { createTestStore, startTestServer } from '../testing/harness.js';
import { noisyPhoto } from '../testing/noisyPhoto.js';
import { tableDigests } from '../testing/tableDigests.js';
import { backUp } from './backUp.js';
import { writeBackupFile } from './backupFile.js';
import { listTables } from './catalogue.js';
import { restore } from './restore.js';

const AWKWARD = 'حاوية "x" \\N \\u0000 {a,b}\n\r\t\u2028 🗑 null';

const folder = await mkdtemp(join(tmpdir(), 'wasteops-backup-'));
const file = join(folder, 'city.backup');
const stores = await Promise.all(
  ['migrated', 'bare', 'bare'].map(createTestStore),
);
const [source, copy, spare] = stores;
after(async () => {
  for (const store of stores) await store.remove();
  await rm(folder, { recursive: true });
});

const withBare = async ({ env }, work) => {
  const db = await openDatabase(readConfig(env), { asItIs: true });
  return work(db).finally(() => db.close());
};
const refresh = (server, refreshToken) =>
  server.anonymous.request('POST', '/auth/refresh', { refreshToken });

const first = await startTestServer({ store: source });
const { admin, worker, add } = await first.newOrganisation();
const task = await add.task({
  description: AWKWARD,
  containerId: (await add.container()).id,
  assigneeUserId: worker.user.id,
});
const { event } = await worker.post(
  `/tasks/${task.id}/photos`,
  await noisyPhoto(600),
  { 'content-type': 'image/jpeg' },
);
const photoPath = `/tasks/${task.id}/photos/${event.id}`;
const photo = (await admin.request('GET', photoPath)).bytes;
await first.close();

test('every table comes back equal, from a file that only its owner reads', async () => {
  assert.match(
    (await runCommand(['backup', file], source.env)).output,
    /^Wrote/,
  );
  assert.equal((await stat(file)).mode & 0o777, 0o600);
  assert.match(
    (await runCommand(['restore', file], copy.env)).output,
    /^Restored/,
  );
  const digests = await tableDigests(copy.env);
  assert.deepEqual(digests, await tableDigests(source.env));
  assert.equal(digests.task_photos.rows, 1);
});

test('a database that has data is refused', () =>
  assert.rejects(
    withBare(copy, db => restore(db, file)),
    /already has data/,
  ));

test('a phone that went on after the backup keeps its sign-in and sends its queue', async t => {
  const later = await startTestServer({ store: source });
  const second = (await refresh(later, worker.refreshToken)).body;
  const third = (await refresh(later, second.refreshToken)).body;
  const phone = apiClient(later.url, third.accessToken);
  const seen = await phone.post(`/tasks/${task.id}/events`, {
    toStatus: 'in_progress',
  });
  const { cursor } = await phone.get('/changes');
  await later.close();

  const restored = await startTestServer({ store: copy });
  t.after(restored.close);
  const renewed = await refresh(restored, third.refreshToken);
  assert.equal(renewed.status, 200);
  assert.equal(
    (await refresh(restored, third.refreshToken)).status,
    200,
    'a lost reply',
  );
  const again = apiClient(restored.url, renewed.body.accessToken);
  const fresh = await again.get('/changes');
  const sent = await again.post(`/tasks/${task.id}/events`, {
    id: randomUUID(),
    version: seen.task.version,
    toStatus: 'blocked',
    note: 'Road closed',
  });
  assert.deepEqual(
    [sent.task.status, sent.task.description],
    ['blocked', task.description],
  );
  for (const old of [0, cursor - 1, cursor])
    await assertRefused(
      again.request('GET', `/changes?since=${old}`),
      410,
      'cursor_expired',
    );
  const { changes } = await again.get(`/changes?since=${fresh.cursor}`);
  assert.ok(changes.some(change => change.id === task.id));
  assert.deepEqual((await again.request('GET', photoPath)).bytes, photo);

  // A second token that the backup never saw can only be a copy.
  await assertRefused(
    refresh(restored, second.refreshToken),
    401,
    'unauthorized',
  );
  await assertRefused(again.request('GET', '/me'), 401, 'unauthorized');
});

test('a cut, altered, foreign or newer file is refused and leaves the database empty', () =>
  withBare(spare, async db => {
    const bytes = await readFile(file);
    const text = gunzipSync(bytes).toString();
    const flipped = Buffer.from(bytes);
    flipped[bytes.length >> 1] ^= 1;
    const incomplete = /not a complete Waste Ops backup/;
    for (const [content, refusal] of [
      ['', incomplete],
      ['code,lat,lng\n', incomplete],
      [gzipSync('{"some":"json"}\n'), incomplete],
      [bytes.subarray(0, bytes.length >> 1), incomplete],
      [bytes.subarray(0, -4), incomplete],
      [flipped, incomplete],
      [gzipSync(text.replace(/\{"end".*\n/, '')), incomplete],
      [gzipSync(text.replace(/\n\[.*/, '')), incomplete],
      [gzipSync(text.replace('"version":1', '"version":2')), /newer release/],
      [gzipSync(text.replace('001-', '999-')), /newer release/],
    ]) {
      await writeFile(join(folder, 'bad'), content);
      await assert.rejects(restore(db, join(folder, 'bad')), refusal);
      assert.deepEqual(await db.asOwner(listTables), []);
    }
    await assert.rejects(backUp(db, file), /no Waste Ops data/);
  }));

test('a backup from an older release is loaded, then migrated', () =>
  withBare(spare, async db => {
    const names = await migrationNames();
    const older = join(folder, 'older.backup');
    await db.asOwner(async tx => {
      await applyMigrations(tx, names.slice(0, 3));
      await tx.script(`
        insert into organisations values (gen_random_uuid(), 'Old', 'Asia/Riyadh', 'ar');
        create table someones_notes as select 1 as note`);
    });
    await backUp(db, older);
    await db.asOwner(tx =>
      tx.script('drop schema public cascade; create schema public'),
    );
    assert.deepEqual((await restore(db, older)).skippedTables, [
      'someones_notes',
    ]);
    const column = query => db.asOwner(tx => tx.column(query));
    assert.deepEqual(await column(sql`select name from organisations`), [
      'Old',
    ]);
    assert.deepEqual(
      (await column(sql`select name from migrations`)).sort(),
      names,
    );
  }));

test('a backup that fails leaves the earlier file, and nothing beside it', async () => {
  const before = [await readFile(file), await readdir(folder)];
  async function* failing() {
    yield 'a line\n';
    throw new Error('connection lost');
  }
  await assert.rejects(writeBackupFile(file, failing()), /connection lost/);
  assert.deepEqual([await readFile(file), await readdir(folder)], before);
});
