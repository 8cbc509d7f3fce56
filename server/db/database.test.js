import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startTestServer } from '../testing/harness.js';
import { openDatabase } from './database.js';
import { migrate } from './migrate.js';
import { tidyEmbedded } from './upkeep.js';

const server = await startTestServer();
after(server.close);
const { db, config } = server.services;
const [ours, theirs] = await Promise.all([
  server.newOrganisation(),
  server.newOrganisation(),
]);
const embeddedOnly = { skip: !db.embedded };

test('a query with no WHERE sees and writes one organisation', async () => {
  assert.deepEqual(
    await ours.transact(tx =>
      tx.column(sql`select distinct org_id from users`),
    ),
    [ours.id],
  );
  assert.equal(
    await db.transaction({}, tx => tx.value(sql`select count(*) from users`)),
    0,
  );
  await assert.rejects(
    ours.transact(tx =>
      tx.run(sql`insert into teams (org_id, name) values (${theirs.id}, 'x')`),
    ),
    /row-level security/,
  );
  await assert.rejects(
    ours.transact(tx => tx.run(sql`select from secrets`)),
    /permission denied/,
  );
});

test("only the installation's own tables stand outside row-level security", async () => {
  const open = await db.asOwner(tx =>
    tx.column(
      sql`select tablename from pg_tables where schemaname = current_schema() and not rowsecurity order by 1`,
    ),
  );
  assert.deepEqual(open, [
    'attempts',
    'job_claims',
    'migrations',
    'secrets',
    'setup_links',
  ]);
});

test('values leave the database as they go on the wire', async () => {
  const row = await ours.transact(tx =>
    tx.row(sql`select 3000000000 as big_count, date '2027-03-01' as day, time '22:00' as opens,
      timestamptz '2027-03-01 00:30+03' as whole, timestamptz '2027-03-01 00:30:00.12Z' as part`),
  );
  assert.deepEqual(row, {
    bigCount: 3e9,
    day: '2027-03-01',
    opens: '22:00',
    whole: '2027-02-28T21:30:00.000Z',
    part: '2027-03-01T00:30:00.120Z',
  });
});

test('a transaction whose failed statement was ignored does not pass for saved', () =>
  assert.rejects(
    ours.transact(tx => tx.run(sql`select 1 / 0`).catch(() => {})),
    /nothing was saved/,
  ));

test('a database from a newer release is refused', async () => {
  await db.asOwner(tx =>
    tx.run(sql`insert into migrations values ('999-future.sql')`),
  );
  await assert.rejects(migrate(db), /newer release/);
});

test('an embedded commit is synced to the disk', embeddedOnly, async () => {
  const before = db.embedded.syncCount();
  await ours.add.team();
  assert.ok(db.embedded.syncCount() > before);
});

test('an embedded folder opens only once', embeddedOnly, () =>
  assert.rejects(openDatabase(config), /Another wasteops process/),
);

test('worn embedded tables are vacuumed', embeddedOnly, async () => {
  await ours.transact(async tx => {
    await tx.run(
      sql`insert into teams (name) select 'T' || generate_series(1, 500)`,
    );
    await tx.run(sql`delete from teams`);
  });
  assert.ok((await tidyEmbedded(db)).includes('teams'));
  assert.ok(!(await tidyEmbedded(db)).includes('teams'));
});

test('a read-only transaction refuses to write, and leaves its connection clean', async () => {
  const addTeam = tx => tx.run(sql`insert into teams (name) values ('Night')`);
  const reading = { orgId: ours.id, readOnly: true };
  await assert.rejects(db.transaction(reading, addTeam), /read-only/);
  await db.transaction(reading, tx => tx.run(sql`select from teams`));
  assert.equal(await db.transaction({ orgId: theirs.id }, addTeam), 1);
});

test('a failed statement gives its cause to those sent along with it', async () => {
  await assert.rejects(
    ours.transact(async tx => {
      const [failed, behind] = [sql`select 1 / 0`, sql`select 1`].map(query =>
        tx.run(query),
      );
      failed.catch(() => {});
      await behind;
    }),
    /division by zero/,
  );
});
