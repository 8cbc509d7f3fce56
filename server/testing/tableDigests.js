import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/database.js';

// What a restore changes on purpose, so that phones catch up.
const MOVED_BY_RESTORE = {
  change_counters: ['seq', 'pruned_seq'],
  sessions: ['restored'],
};

/** Each table's row count, content hash, and numbers of indexes and foreign keys, in the store that `env` names. */
export const tableDigests = async env => {
  const db = await openDatabase(readConfig(env), { asItIs: true });
  const read = async tx => {
    const tables = await tx.column(
      sql`select tablename::text from pg_tables where schemaname = current_schema()`,
    );
    const digests = {};
    for (const table of tables) {
      digests[table] = await tx.row(sql`
        select count(*) as rows, md5(string_agg(hash, '' order by hash collate "C")) as hash,
          (select count(*) from pg_index where indrelid = ${table}::text::regclass) as indexes,
          (select count(*) from pg_constraint where conrelid = ${table}::text::regclass and contype = 'f') as links
        from (
          select md5((to_jsonb(whole) - ${MOVED_BY_RESTORE[table] ?? []}::text[])::text) as hash
          from ${sql.id(table)} whole) hashes`);
    }
    return digests;
  };
  return db.asOwner(read).finally(() => db.close());
};
