import { sql } from 'kysely';
import * as z from 'zod';
import { columnRef } from '../db/fragments.js';
import { invalidField } from './Problem.js';

const USUAL_LIMIT = 50;

export const pageQuery = {
  limit: z.coerce.number().int().min(1).max(1000).default(USUAL_LIMIT),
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
 * `onePlan` suits a busy list whose best plan does not depend on its values.
 */
export const keysetPage = (
  { limit, cursor },
  { by, descending = false, onePlan = false },
) => {
  const columns = by.map(field => sql`r.${columnRef(field)}`);
  const direction = sql.raw(descending ? 'desc' : 'asc');
  // With the limit in view, the database keeps one plan instead of planning each request.
  const rowCount =
    onePlan && limit === USUAL_LIMIT ? sql.lit(limit + 1) : limit + 1;
  return {
    after:
      cursor &&
      sql`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(readCursor(cursor, by.length))})`,
    orderAndLimit: sql`order by ${sql.join(columns.map(column => sql`${column} ${direction}`))} limit ${rowCount}`,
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

/** A page of a list that is worked out whole, so that a cursor is a row's number. */
export const numberedPage = (rows, { limit, cursor = '0' }) => {
  if (!/^\d+$/.test(cursor)) throw invalidField('cursor', 'invalid');
  const end = Number(cursor) + limit;
  return {
    items: rows.slice(Number(cursor), end),
    nextCursor: end < rows.length ? String(end) : null,
  };
};
