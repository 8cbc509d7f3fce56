import { sql } from 'kysely';

/**
 * Every table with the columns that hold data of their own, read from the
 * database itself so that a new table is backed up unasked.
 */
export const listTables = tx =>
  tx.rows(sql`
    select c.relname::text as name,
      json_agg(json_build_object('name', a.attname, 'type', format_type(a.atttypid, a.atttypmod))
        order by a.attnum) as columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r'
      and c.relname <> 'migrations'
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
      and not exists (
        select from pg_depend
        where classid = 'pg_class'::regclass and objid = c.oid and deptype = 'e')
    group by c.relname order by c.relname`);

/** Fixes how values read as text, and turns rows that a policy would hide into an error. */
export const prepareSession = tx =>
  tx.script(`
    set local timezone = 'UTC';
    set local datestyle = 'ISO';
    set local extra_float_digits = 1;
    set local bytea_output = 'hex';
    set local row_security = off;
    set local statement_timeout = 0;
    set local idle_in_transaction_session_timeout = 0`);

/**
 * Runs `load` with the foreign keys and plain indexes of `tables` set aside, so that
 * rows may come in any order and each key is checked once, as a whole.
 */
export const withoutLinksAndIndexes = async (tx, tables, load) => {
  const owners = sql`(select quote_ident(unnest(${tables}::text[]))::regclass)`;
  const parts = await tx.rows(sql`
    select 1 as turn,
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as removal,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as renewal
    from pg_constraint where contype = 'f' and conrelid in ${owners}
    union all
    select 2, format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index where not indisunique and indrelid in ${owners}
    order by turn`);
  for (const { removal } of parts) await tx.script(removal);
  const result = await load();
  for (const { renewal } of parts.reverse()) await tx.script(renewal);
  return result;
};
