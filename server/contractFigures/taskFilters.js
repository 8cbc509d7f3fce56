import { sql } from 'kysely';
import * as z from 'zod';
import { IS_OPEN, IS_OVERDUE } from '../tasks/filters.js';

/** Each task has one outcome. One withdrawn by a change of plan has none. */
export const OUTCOME = sql`case
  when r.status = 'done' then case when r.completed_at <= r.due_at then 'onTime' else 'late' end
  when ${IS_OVERDUE} then 'missed'
  when ${IS_OPEN} then 'pending'
  when r.cancel_cause = 'plan' then null
  when r.cancelled_at > r.due_at then 'cancelledAfter'
  else 'cancelledBefore' end`;

export const OUTCOMES = [
  'onTime',
  'late',
  'missed',
  'pending',
  'cancelledBefore',
  'cancelledAfter',
];

export const contractTaskFilters = {
  outcome: [z.enum(OUTCOMES), outcome => sql`${OUTCOME} = ${outcome}`],
};
