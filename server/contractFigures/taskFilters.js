import { sql } from 'kysely';
import * as z from 'zod';
import { queryFlag } from '../http/wire.js';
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

const hasPhoto = sql`r.photo_count > 0`;
const wasOnSite = sql`r.site_check = 'on_site'`;

/** Done tasks, by what proves the work. */
export const EVIDENCE = {
  photo: sql`r.status = 'done' and ${hasPhoto}`,
  onSite: sql`r.status = 'done' and ${wasOnSite}`,
  any: sql`r.status = 'done' and (${hasPhoto} or ${wasOnSite})`,
};

export const contractTaskFilters = {
  scheduled: [
    queryFlag.describe('Whether a service line generated it'),
    scheduled => sql`(r.service_line_id is not null) = ${scheduled}`,
  ],
  evidence: [z.enum(Object.keys(EVIDENCE)), kind => EVIDENCE[kind]],
  inPlan: [
    queryFlag.describe('False for a task withdrawn by a change of plan'),
    inPlan => sql`(r.cancel_cause is distinct from 'plan') = ${inPlan}`,
  ],
  outcome: [z.enum(OUTCOMES), outcome => sql`${OUTCOME} = ${outcome}`],
};
