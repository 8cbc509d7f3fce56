import { sql } from 'kysely';
import {
  applyMigrations,
  lockMigrations,
  migrationNames,
} from '../db/migrate.js';
import { StartupError } from '../StartupError.js';
import { damaged } from './backupFile.js';
import {
  listTables,
  prepareSession,
  withoutLinksAndIndexes,
} from './catalogue.js';
import { fromNewerRelease, readBatches, readHeading } from './readBackup.js';

// What a server writes merely by starting, before it has an organisation.
const START_UP_TABLES = ['attempts', 'job_claims', 'secrets', 'setup_links'];

const refuseData = async tx => {
  for (const { name } of await listTables(tx)) {
    if (START_UP_TABLES.includes(name)) continue;
    if (await tx.value(sql`select exists (select from ${sql.id(name)})`)) {
      throw new StartupError(
        'This database already has data. Restore into a new database or a new DATA_DIR.',
      );
    }
  }
};

const insertBatch = (tx, table, { columns, rows }) => {
  const values = columns.map((name, index) => {
    const column = table.columns.find(each => each.name === name);
    if (!column) {
      throw new StartupError(
        `The backup has a column ${table.name}.${name} that its release did not define. Nothing was restored.`,
      );
    }
    return sql`(cells ->> ${sql.lit(index)})::${sql.raw(column.type)}`;
  });
  return tx
    .run(
      sql`insert into ${sql.id(table.name)} (${sql.join(columns.map(name => sql.id(name)))})
        select ${sql.join(values)} from jsonb_array_elements(${`[${rows.join()}]`}::jsonb) cells`,
    )
    .catch(error => {
      // A flipped bit spoils a value long before the checksum at the end is read.
      throw /^2[23]/.test(error.code) ? damaged() : error;
    });
};

const loadTables = async (tx, file) => {
  const tables = new Map((await listTables(tx)).map(each => [each.name, each]));
  return withoutLinksAndIndexes(tx, [...tables.keys()], async () => {
    const strangers = new Set();
    let rows = 0;
    for await (const batch of readBatches(file)) {
      const table = tables.get(batch.table);
      if (table) rows += await insertBatch(tx, table, batch);
      else strangers.add(batch.table);
    }
    return { rows, skippedTables: [...strangers] };
  });
};

/**
 * Phones hold cursors and refresh tokens from after the backup. No counter rises
 * by a million a second, so the time in microseconds is past every such cursor.
 */
const letPhonesCatchUp = async (tx, now) => {
  const ahead = sql`greatest(seq + 1, ${now.getTime() * 1000}::bigint)`;
  await tx.run(
    sql`update change_counters set seq = ${ahead}, pruned_seq = ${ahead}`,
  );
  await tx.run(sql`update sessions set restored = true`);
};

/**
 * Loads `file` into a database with no data, all or nothing: builds the tables as the
 * backup's release had them, fills them, and migrates on. Tables that someone else
 * had added to the original database come back as `skippedTables`.
 */
export const restore = async (db, file) => {
  const { takenAt, migrations } = await readHeading(file);
  const known = await migrationNames();
  if (migrations.some(name => !known.includes(name))) throw fromNewerRelease();
  const loaded = await db.asOwner(async tx => {
    await prepareSession(tx);
    const applied = await lockMigrations(tx);
    if (applied.length > 0) await tx.script('lock table organisations');
    await refuseData(tx);
    if (applied.some(name => !migrations.includes(name))) {
      throw new StartupError(
        'This backup is from an older release. Restore it into a new database or DATA_DIR, before any server has started there.',
      );
    }
    await applyMigrations(
      tx,
      known.filter(name => migrations.includes(name)),
    );
    for (const { name } of await listTables(tx))
      await tx.run(sql`delete from ${sql.id(name)}`);
    const result = await loadTables(tx, file);
    await applyMigrations(tx, known);
    await letPhonesCatchUp(tx, db.clock());
    return result;
  });
  await db.outsideTransaction(queries => queries.script('vacuum analyze'));
  return { takenAt, ...loaded };
};
