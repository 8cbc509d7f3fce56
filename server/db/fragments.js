import { sql } from 'kysely';
import { snakeCase } from './names.js';

export const columnRef = field => sql.id(snakeCase(field));

export const allOf = conditions => {
  const given = conditions.filter(Boolean);
  return given.length > 0
    ? sql.join(
        given.map(condition => sql`(${condition})`),
        sql` and `,
      )
    : sql`true`;
};

/** Whether a folded `search` column holds every word that was typed. */
export const matchesSearch = (column, typed) =>
  allOf(
    typed
      .split(/\s+/, 8)
      .map(word => sql`strpos(${sql.ref(column)}, (select fold(${word}))) > 0`),
  );

/**
 * Objects as a table `given`, in one parameter whatever their number. `types`
 * maps their fields to SQL types; the columns are in snake case, and `ordinal`
 * counts from 1.
 */
export const givenRows = (rows, types) => {
  const fields = Object.keys(types);
  const definitions = fields
    .map(field => `"${field}" ${types[field]}`)
    .join(', ');
  return sql`rows from (json_to_recordset(${JSON.stringify(rows)}::json) as (${sql.raw(definitions)}))
    with ordinality as given(${sql.raw(fields.map(snakeCase).join(', '))}, ordinal)`;
};

export const insertRow = (table, values) =>
  sql`insert into ${sql.table(table)} (${sql.join(Object.keys(values).map(columnRef))})
    values (${sql.join(Object.values(values))})`;

export const assignments = values =>
  sql.join(
    Object.entries(values).map(
      ([field, value]) => sql`${columnRef(field)} = ${value}`,
    ),
  );

export const updateRow = (table, id, values) =>
  sql`update ${sql.table(table)} set ${assignments(values)} where id = ${id}`;

/** A column of the row that an id refers to, such as a zone's name. */
export const lookUp = (table, column, id) =>
  `(select ${column} from ${table} where id = ${id})`;

/** A timestamp for use inside JSON, in the same form as a column of its own. */
export const isoInstant = column =>
  `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
