import { sql } from 'kysely';
import { id as idSchema } from '../../domain/schemas/fields.js';
import { columnRef, lookUp } from '../db/fragments.js';
import { snakeCase } from '../db/names.js';
import { invalidField, Problem } from '../http/Problem.js';

/** One way in which a record is used: a `kind` of record, named by `label`, holds its id. */
export const usedBy = (kind, table, column, label) => ({
  kind,
  table,
  column,
  label,
});

export const usedByTask = column => usedBy('task', 'tasks', column, 'title');

export const usedThroughTask = (table, column) =>
  usedBy('task', table, column, lookUp('tasks', 'title', 'task_id'));

export const usedByContract = (table, column) =>
  usedBy(
    'contract',
    table,
    column,
    lookUp('contracts', 'number', 'contract_id'),
  );

export const refuseWhileUsed = async (tx, id, uses) => {
  for (const { kind, table, column, label } of uses) {
    const name = await tx.value(
      sql`select ${sql.raw(label)} from ${sql.table(table)} where ${sql.ref(column)} = ${id} limit 1`,
    );
    if (name !== undefined)
      throw new Problem(409, 'in_use', {
        wording: `used_by_${kind}`,
        params: { name },
      });
  }
};

/** A list filter on a column that holds an id. */
export const idFilter = field => [
  idSchema,
  id => sql`r.${columnRef(field)} = ${id}`,
];

/**
 * One side of a many-to-many table: `owner` and `other` are its two id fields,
 * as in `links('team_zones', 'teamId', 'zoneId')`.
 */
export const links = (table, owner, other) => {
  const [ownerColumn, otherColumn] = [owner, other].map(field =>
    sql.raw(snakeCase(field)),
  );
  const source = sql.table(table);
  return {
    ids: sql`array(select ${otherColumn} from ${source} where ${ownerColumn} = r.id order by 1)`,
    filter: [
      idSchema,
      id =>
        sql`r.id in (select ${ownerColumn} from ${source} where ${otherColumn} = ${id})`,
    ],
    /** Makes `ids` the whole list, and gives those that were added or removed. */
    replace: (tx, ownerId, ids) =>
      tx
        .column(
          sql`
          with removed as (
            delete from ${source}
            where ${ownerColumn} = ${ownerId} and ${otherColumn} not in (select unnest(${ids}::uuid[]))
            returning ${otherColumn}
          ), added as (
            insert into ${source} (${ownerColumn}, ${otherColumn})
            select ${ownerId}, unnest(${ids}::uuid[]) on conflict do nothing
            returning ${otherColumn}
          )
          table removed union all table added`,
        )
        .catch(error => {
          throw error.code === '23503'
            ? invalidField(`${other}s`, 'unknown_record')
            : error;
        }),
  };
};
