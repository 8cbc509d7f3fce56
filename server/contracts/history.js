import { sql } from 'kysely';
import * as z from 'zod';
import { lookUp } from '../db/fragments.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { idFilter } from '../records/references.js';
import { resourceRoutes } from '../records/resourceRoutes.js';

export const history = defineResource({
  type: 'contract_history',
  path: '/contract-history',
  table: 'contract_history',
  record: z.object({
    id: out.id,
    contractId: out.id,
    position: out.number,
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
  }),
  columns: () =>
    sql.raw(`r.id, r.contract_id, r.position, r.kind, r.user_id, r.details, r.at,
      ${lookUp('users', 'name', 'r.user_id')} as user_name`),
  filters: { contractId: idFilter('contractId') },
  order: { by: ['contractId', 'position'], descending: true },
});

export const historyRoutes = resourceRoutes(history, {
  list: { summary: 'List who changed what in a contract, newest first' },
  read: false,
  create: false,
  update: false,
  remove: false,
});

/** Adds to a contract's history. The caller holds the contract's lock. */
export const recordHistory = async (tx, contractId, kind, details) => {
  const id = await tx.value(sql`
    insert into contract_history (contract_id, position, kind, user_id, details)
    select ${contractId}, coalesce(max(position), 0) + 1, ${kind}, ${tx.user?.id ?? null}::uuid, ${JSON.stringify(details)}::jsonb
    from contract_history where contract_id = ${contractId} returning id`);
  history.changed(tx, id);
};
