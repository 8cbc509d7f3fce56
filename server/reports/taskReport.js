import { sql } from 'kysely';
import * as z from 'zod';
import { allOf, lookUp } from '../db/fragments.js';
import { keysetPage } from '../http/paging.js';
import { out } from '../http/wire.js';
import { IS_OVERDUE } from '../tasks/filters.js';
import { named, tasks } from '../tasks/tasks.js';
import { columnsOf, termIn, timeIn } from './cells.js';

const NAMES = sql.raw(`
  ${lookUp('zones', 'name', 'r.zone_id')} as zone_name,
  coalesce(${named('r.container_id', 'containers', 'code')}, ${named('r.facility_id', 'facilities', 'name')},
    ${named('r.route_id', 'routes', 'name')}) as site_name,
  coalesce(${named('r.assignee_user_id', 'users', 'name')}, ${named('r.assignee_team_id', 'teams', 'name')}) as assignee_name,
  ${named('r.contract_id', 'contracts', 'number')} as contract_number,
  ${named('r.completed_by', 'users', 'name')} as completed_by_name`);

const TIMINGS = ['on_time', 'late', 'overdue'];

const readPage = async (tx, query) => {
  const page = keysetPage(query, { by: ['contractDay', 'dueAt', 'id'] });
  // Given both lower bounds, the index would be read from the range's start for each page.
  const start = page.after ?? sql`r.contract_day >= ${query.from}`;
  return page.finish(
    await tx.rows(sql`
      select r.id, r.title, r.service_type, r.priority, r.status,
        r.contract_day, r.due_at, r.completed_at, r.site_check, r.blocked_reason, ${NAMES},
        case when r.completed_at <= r.due_at then 'on_time' when r.completed_at > r.due_at then 'late'
          when ${IS_OVERDUE} then 'overdue' end as timing
      from tasks r where ${allOf([start, sql`r.contract_day <= ${query.to}`])} ${page.orderAndLimit}`),
  );
};

export const taskReport = {
  type: 'tasks',
  summary: 'Report each task whose contract day is in a range',
  anyLength: true,
  row: z.object({
    ...tasks.record.pick({
      id: true,
      title: true,
      serviceType: true,
      priority: true,
      status: true,
      zoneName: true,
      assigneeName: true,
      contractNumber: true,
      dueAt: true,
      completedAt: true,
      siteCheck: true,
      blockedReason: true,
    }).shape,
    contractDay: out.day,
    siteName: out.text.nullable(),
    completedByName: out.text.nullable(),
    timing: z.enum(TIMINGS).nullable(),
  }),
  readPage,
  columns: ({ t, org }) =>
    columnsOf(t, {
      id: null,
      title: null,
      contractDay: null,
      status: termIn(t, 'taskStatus'),
      serviceType: termIn(t, 'serviceType'),
      priority: termIn(t, 'priority'),
      zoneName: null,
      siteName: null,
      assigneeName: null,
      contractNumber: null,
      dueAt: timeIn(org),
      completedAt: timeIn(org),
      completedByName: null,
      timing: termIn(t, 'taskTiming'),
      siteCheck: termIn(t, 'siteCheck'),
      blockedReason: null,
    }),
};
