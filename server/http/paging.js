import { sql } from 'kysely';
import * as z from 'zod';
import { columnRef } from '../db/fragments.js';
import { invalidField } from './Problem.js';

export const pageQuery = {
  limit: z.coerce.number().int().min(1).max(1000).default(50),
  cursor: z.string().max(2000).optional(),
};

const readCursor = (cursor, length) => {
  try {
    return z
      .array(z.union([z.string(), z.number()]))
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalidField('cursor', 'invalid');
  }
};

/**
 * Keyset paging of the table aliased `r`. `by` lists fields that are both its
 * columns and the rows' keys, are never null, and together are unique.
 */
export const keysetPage = ({ limit, cursor }, { by, descending = false }) => {
  const columns = by.map(field => sql`r.${columnRef(field)}`);
  const direction = sql.raw(descending ? 'desc' : 'asc');
  return {
    after:
      cursor &&
      sql`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(readCursor(cursor, by.length))})`,
    orderAndLimit: sql`order by ${sql.join(columns.map(column => sql`${column} ${direction}`))} limit ${limit + 1}`,
    finish: rows => {
      if (rows.length <= limit) return { items: rows, nextCursor: null };
      const position = JSON.stringify(by.map(field => rows[limit - 1][field]));
      return {
        items: rows.slice(0, limit),
        nextCursor: Buffer.from(position).toString('base64url'),
      };
    },
  };
};
