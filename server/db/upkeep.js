import { sql } from 'kysely';

/** Does for the embedded engine what autovacuum and the checkpointer do for PostgreSQL. */
export const tidyEmbedded = async db => {
  await db.outsideTransaction(queries =>
    queries.run(sql`select pg_stat_force_next_flush()`),
  );
  const worn = await db.outsideTransaction(queries =>
    queries.column(sql`
      select relid::regclass::text from pg_stat_user_tables join pg_class on oid = relid
      where n_dead_tup + n_mod_since_analyze > 50 + 0.1 * greatest(reltuples, 0)`),
  );
  // One statement at a time, so that requests get the connection in between.
  for (const statement of [
    ...worn.map(table => `vacuum analyze ${table}`),
    'checkpoint',
  ]) {
    await db.outsideTransaction(queries => queries.script(statement));
  }
  return worn;
};
