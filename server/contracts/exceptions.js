import { sql } from 'kysely';
import * as z from 'zod';
import {
  EXCEPTION_ACTIONS,
  exceptionInput,
} from '../../domain/schemas/contracts.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { idFilter } from '../records/references.js';
import { keepContract, schedulePartRoutes } from './schedulePart.js';

export const scheduleExceptions = defineResource({
  type: 'schedule_exception',
  path: '/schedule-exceptions',
  table: 'schedule_exceptions',
  writers: STAFF,
  input: exceptionInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    contractId: out.id,
    label: out.text,
    from: out.day,
    to: out.day,
    action: z.enum(EXCEPTION_ACTIONS),
    windowStart: out.text.nullable(),
    windowEnd: out.text.nullable(),
    createdAt: out.instant,
  }),
  columns: () => sql`
    r.id, r.org_id, r.contract_id, r.label, r.from, r.to, r.action, r.window_start, r.window_end, r.created_at`,
  filters: { contractId: idFilter('contractId') },
  order: { by: ['from', 'id'] },
  toRow: (_, values, current) => {
    keepContract(values, current);
    return values;
  },
});

export const exceptionRoutes = schedulePartRoutes(
  'exception',
  scheduleExceptions,
);
