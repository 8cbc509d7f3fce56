import { sql } from 'kysely';
import * as z from 'zod';
import { taskInput } from '../../domain/schemas/tasks.js';
import {
  PRIORITIES,
  SERVICE_TYPES,
  TASK_STATUSES,
} from '../../domain/vocabulary.js';
import { contractTaskFilters } from '../contractFigures/taskFilters.js';
import { isoInstant, lookUp } from '../db/fragments.js';
import { EVERYONE, isWorker, STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { routeStop } from '../routes/savedRoutes.js';
import { workforceTaskFilters } from '../workforce/taskFilters.js';
import { heldBy } from './access.js';
import { IS_OVERDUE, taskFilters } from './filters.js';

export const named = (id, table, column) =>
  `case when ${id} is not null then ${lookUp(table, column, id)} end`;

/** Where a task's work is: its container, its facility, or its own point. */
export const SITE = sql.raw(`coalesce(
  ${named('r.container_id', 'containers', "json_build_object('name', code, 'lat', lat, 'lng', lng)")},
  ${named('r.facility_id', 'facilities', "json_build_object('name', name, 'lat', lat, 'lng', lng)")},
  case when r.lat is not null then json_build_object('name', null, 'lat', r.lat, 'lng', r.lng) end)`);

const COLUMNS = sql.raw(`
  r.id, r.org_id, upper(left(r.id::text, 6)) as reference, r.title, r.description, r.service_type, r.priority,
  r.zone_id, r.container_id, r.facility_id, r.route_id, r.lat, r.lng, r.assignee_user_id, r.assignee_team_id,
  r.contract_id, r.service_line_id, r.scheduled_for, r.due_at, r.status, r.blocked_reason,
  r.completed_at, r.completed_by, r.site_check, r.site_distance_m, r.photo_count, r.redo_of_id,
  r.created_by, r.created_at, r.updated_at, r.version,
  ${lookUp('zones', 'name', 'r.zone_id')} as zone_name,
  coalesce(${named('r.assignee_user_id', 'users', 'name')}, ${named('r.assignee_team_id', 'teams', 'name')}) as assignee_name,
  ${named('r.contract_id', 'contracts', 'number')} as contract_number,
  case when r.route_id is null then '[]' else (
    select json_agg(json_build_object('containerId', c.id, 'order', s.position, 'code', c.code, 'lat', c.lat, 'lng', c.lng,
      'doneAt', ${isoInstant('s.done_at')}) order by s.position)
    from task_stops s join containers c on c.id = s.container_id where s.task_id = r.id) end as stops`);

const ROUTE_ORDER = sql`(
  select s.position from route_stops s join routes on routes.id = s.route_id
  where s.container_id = r.container_id and routes.zone_id = r.zone_id
  order by routes.created_at desc limit 1)`;

export const tasks = defineResource({
  type: 'task',
  path: '/tasks',
  table: 'tasks',
  readers: EVERYONE,
  writers: STAFF,
  input: taskInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    reference: out.text,
    title: out.text,
    description: out.text.nullable(),
    serviceType: z.enum(SERVICE_TYPES),
    priority: z.enum(PRIORITIES),
    zoneId: out.id,
    zoneName: out.text,
    containerId: out.id.nullable(),
    facilityId: out.id.nullable(),
    routeId: out.id.nullable(),
    lat: out.number.nullable(),
    lng: out.number.nullable(),
    site: z
      .object({ name: out.text.nullable(), lat: out.number, lng: out.number })
      .nullable(),
    stops: z.array(routeStop.extend({ doneAt: out.instant.nullable() })),
    routeOrder: out.number
      .nullable()
      .describe(
        "For workers: the container's place in its zone's newest route",
      ),
    assigneeUserId: out.id.nullable(),
    assigneeTeamId: out.id.nullable(),
    assigneeName: out.text.nullable(),
    contractId: out.id.nullable(),
    contractNumber: out.text.nullable(),
    serviceLineId: out.id.nullable(),
    scheduledFor: out.day.nullable(),
    dueAt: out.instant,
    status: z.enum(TASK_STATUSES),
    overdue: out.flag,
    blockedReason: out.text.nullable(),
    completedAt: out.instant.nullable(),
    completedBy: out.id.nullable(),
    siteCheck: out.text.nullable(),
    siteDistanceM: out.number.nullable(),
    photoCount: out.number,
    redoOfId: out.id.nullable(),
    createdBy: out.id.nullable(),
    createdAt: out.instant,
    updatedAt: out.instant,
    version: out.number,
  }),
  columns: ({ user }) =>
    sql`${COLUMNS}, ${SITE} as site, ${IS_OVERDUE} as overdue, ${isWorker(user) ? ROUTE_ORDER : sql`null::int`} as route_order`,
  visible: ({ user }) => isWorker(user) && heldBy(user),
  filters: { ...taskFilters, ...contractTaskFilters, ...workforceTaskFilters },
  listOptions: { sort: z.enum(['dueAt', '-dueAt']).default('-dueAt') },
  order: ({ sort }) => ({ by: ['dueAt', 'id'], descending: sort !== 'dueAt' }),
});
