import { sql } from 'kysely';
import * as z from 'zod';
import { allOf, insertRow, matchesSearch, updateRow } from '../db/fragments.js';
import { keysetPage, pageQuery } from '../http/paging.js';
import { notFound, parse } from '../http/Problem.js';
import { ADMINS, STAFF } from '../http/roles.js';
import { queryIds } from '../http/wire.js';
import { refuseWhileUsed } from './references.js';

/**
 * List, read, create, update and delete for one table, which is aliased `r`.
 * - `type`, `path`, `table`; `readers` and `writers` (roles);
 * - `input` and `record`: the zod schemas of a body and of a reply;
 * - `columns(tx)`: the select list; `present(row, tx)` finishes a row;
 * - `visible(tx)`: a condition, where a reader may not see every row;
 * - `filters`: `{name: [schema, (value, tx) => condition]}`; `searchable` adds `q`;
 * - `order`: `{by, descending}`, or a function of the query that gives it;
 * - `toRow(tx, values, current)`: checks a write and gives its column values;
 * - `afterSave(tx, id, values, current)`, `beforeDelete(tx, current)`, `usedBy`;
 * - `audience(id)`: who hears of a change besides staff.
 */
export const defineResource = definition => {
  const { type, table, input, columns, present, visible, searchable, order } =
    definition;
  const from = sql`${sql.table(table)} r`;
  const filters = {
    ids: [queryIds, ids => sql`r.id = any(${ids})`],
    ...(searchable && {
      q: [
        z.string().trim().max(200),
        typed => matchesSearch('r.search', typed),
      ],
    }),
    ...definition.filters,
  };
  const filterQuery = Object.fromEntries(
    Object.entries(filters).map(([name, [schema]]) => [
      name,
      schema.optional(),
    ]),
  );

  const filterConditions = (tx, query) =>
    Object.entries(filters).map(
      ([name, [, condition]]) =>
        query[name] !== undefined && condition(query[name], tx),
    );

  /** The condition that a list's query stands for. */
  const matching = (tx, query) =>
    allOf([visible?.(tx), ...filterConditions(tx, query)]);

  const finish = (tx, rows) =>
    present ? rows.map(row => present(row, tx)) : rows;

  /** The visible records that meet a condition. */
  const where = async (tx, condition, tail = sql``) =>
    finish(
      tx,
      await tx.rows(
        sql`select ${columns(tx)} from ${from} where ${allOf([visible?.(tx), condition])} ${tail}`,
      ),
    );

  // Shown the number of ids, the database would plan each request anew.
  const load = (tx, ids) =>
    where(tx, sql`r.id = any((select ${ids}::uuid[])::uuid[])`);

  const read = async (tx, id) => {
    const [record] = await where(tx, sql`r.id = ${id}`);
    if (!record) throw notFound();
    return record;
  };

  /** Reads a record and keeps other writers off it until the commit. */
  const lock = async (tx, id) => {
    const [, record] = await Promise.all([
      tx.run(sql`select from ${from} where r.id = ${id} for no key update`),
      read(tx, id),
    ]);
    return record;
  };

  const list = async (tx, query) => {
    const page = keysetPage(
      query,
      typeof order === 'function' ? order(query) : order,
    );
    const rows = await tx.rows(sql`
      select ${columns(tx)} from ${from}
      where ${allOf([matching(tx, query), page.after])} ${page.orderAndLimit}`);
    const { items, nextCursor } = page.finish(rows);
    return { items: finish(tx, items), nextCursor };
  };

  const changed = (tx, id) =>
    tx.changed(type, id, { audience: definition.audience?.(id) });

  const save = async (tx, values, current) => {
    const row = (await definition.toRow?.(tx, values, current)) ?? values;
    const write = current
      ? updateRow(table, current.id, row)
      : insertRow(table, row);
    const id = await tx.value(sql`${write} returning id`);
    await definition.afterSave?.(tx, id, values, current);
    changed(tx, id);
    return read(tx, id);
  };

  const update = async (tx, id, patch) => {
    const current = await lock(tx, id);
    return save(tx, parse(input, { ...current, ...patch }), current);
  };

  const remove = async (tx, id) => {
    const current = await lock(tx, id);
    await refuseWhileUsed(tx, id, definition.usedBy ?? []);
    await definition.beforeDelete?.(tx, current);
    await tx.run(sql`delete from ${from} where r.id = ${id}`);
    changed(tx, id);
  };

  return {
    readers: STAFF,
    writers: ADMINS,
    ...definition,
    filterQuery,
    listQuery: z.object({
      ...pageQuery,
      ...filterQuery,
      ...definition.listOptions,
    }),
    filterConditions,
    matching,
    where,
    load,
    read,
    lock,
    list,
    changed,
    create: (tx, values) => save(tx, values),
    update,
    remove,
  };
};
