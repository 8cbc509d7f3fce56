import { sql } from 'kysely';
import * as z from 'zod';
import { lookUp } from '../db/fragments.js';
import { keysetPage } from '../http/paging.js';
import { out } from '../http/wire.js';

export const historyRecord = z.object({
  id: out.id,
  kind: z.enum([
    'created',
    'changed',
    'status',
    'renewed',
    'generated',
    'line_added',
    'line_changed',
    'line_removed',
    'exception_added',
    'exception_changed',
    'exception_removed',
  ]),
  userId: out.id.nullable(),
  userName: out.text.nullable(),
  details: z.looseObject({}),
  at: out.instant,
});

/** Adds to a contract's history. The caller holds the contract's lock. */
export const recordHistory = (tx, contractId, kind, details = {}) => {
  tx.changed('contract', contractId);
  return tx.run(sql`
    insert into contract_history (contract_id, position, kind, user_id, details)
    select ${contractId}, coalesce(max(position), 0) + 1, ${kind}, ${tx.user?.id ?? null}::uuid, ${JSON.stringify(details)}::jsonb
    from contract_history where contract_id = ${contractId}`);
};

export const listHistory = async (tx, contractId, query) => {
  const page = keysetPage(query, { by: ['position'], descending: true });
  return page.finish(
    await tx.rows(sql`
      select r.*, ${sql.raw(lookUp('users', 'name', 'r.user_id'))} as user_name from contract_history r
      where r.contract_id = ${contractId} and ${page.after ?? sql`true`} ${page.orderAndLimit}`),
  );
};
