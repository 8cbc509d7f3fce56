import { sql } from 'kysely';
import * as z from 'zod';
import { day, id } from '../../domain/schemas/fields.js';
import { rangeBounds } from '../../domain/time.js';
import {
  PRIORITIES,
  SERVICE_TYPES,
  TASK_STATUSES,
} from '../../domain/vocabulary.js';
import { commaList, queryFlag } from '../http/wire.js';
import { idFilter } from '../records/references.js';
import { matchesTyped } from './search.js';

export const IS_OPEN = sql`r.status not in ('done', 'cancelled')`;
export const IS_OVERDUE = sql`${IS_OPEN} and r.due_at < (select app_now())`;

export const assignedTo = holder =>
  sql`r.assignee_user_id = ${holder} or r.assignee_team_id = ${holder}`;

const boundsOf = (date, tx) => {
  const chosen = date === 'today' ? tx.today : date;
  return rangeBounds(chosen, chosen, tx.org.timeZone);
};

const dayOrToday = z.union([z.literal('today'), day]);
const fromDay = column => [
  dayOrToday,
  (date, tx) => sql`${sql.ref(column)} >= ${boundsOf(date, tx).start}`,
];
const throughDay = column => [
  dayOrToday,
  (date, tx) => sql`${sql.ref(column)} < ${boundsOf(date, tx).end}`,
];

// The values are literals, which the enum has checked, so that partial indexes apply.
const oneOf = (column, values) =>
  sql`${sql.ref(column)} in (${sql.join([...new Set(values)].sort().map(sql.lit))})`;

const byStatus = statuses => {
  const named = statuses.filter(status => status !== 'open');
  if (named.length === statuses.length) return oneOf('r.status', named);
  return named.length > 0
    ? sql`${IS_OPEN} or ${oneOf('r.status', named)}`
    : IS_OPEN;
};

const byDue = (due, tx) => {
  if (due === 'overdue') return IS_OVERDUE;
  const { start, end } = boundsOf(due, tx);
  return sql`r.due_at >= ${start} and r.due_at < ${end}`;
};

export const taskFilters = {
  q: [
    z
      .string()
      .trim()
      .max(200)
      .describe('Words of the title or container code, or a reference'),
    matchesTyped,
  ],
  status: [commaList(z.enum([...TASK_STATUSES, 'open'])), byStatus],
  serviceType: [
    commaList(z.enum(SERVICE_TYPES)),
    types => oneOf('r.service_type', types),
  ],
  priority: [
    commaList(z.enum(PRIORITIES)),
    priorities => oneOf('r.priority', priorities),
  ],
  assigneeId: [id, assignedTo],
  due: [z.union([z.literal('overdue'), dayOrToday]), byDue],
  overdue: [
    queryFlag,
    overdue => (overdue ? IS_OVERDUE : sql`not (${IS_OVERDUE})`),
  ],
  dueFrom: fromDay('r.due_at'),
  dueTo: throughDay('r.due_at'),
  completedFrom: fromDay('r.completed_at'),
  completedTo: throughDay('r.completed_at'),
  contractDayFrom: [day, date => sql`r.contract_day >= ${date}`],
  contractDayTo: [day, date => sql`r.contract_day <= ${date}`],
  onTime: [queryFlag, onTime => sql`(r.completed_at <= r.due_at) = ${onTime}`],
  siteCheck: [
    z.enum(['on_site', 'off_site', 'unverified']),
    check => sql`r.site_check = ${check}`,
  ],
  ...Object.fromEntries(
    [
      'zoneId',
      'containerId',
      'facilityId',
      'routeId',
      'contractId',
      'serviceLineId',
      'redoOfId',
      'completedBy',
      'completedTeamId',
    ].map(field => [field, idFilter(field)]),
  ),
};
