import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { dayOf } from '../../domain/time.js';
import { givenRows } from '../db/fragments.js';
import { snakeCase } from '../db/names.js';
import { invalidField } from '../http/Problem.js';
import { notify } from '../notifications/notify.js';
import { assigneeOf, taskChanged } from './access.js';
import { assignedNote, tellHolders } from './tellHolders.js';
import { recordEvents } from './timeline.js';

const TYPES = {
  id: 'uuid',
  title: 'text',
  description: 'text',
  serviceType: 'text',
  priority: 'text',
  zoneId: 'uuid',
  containerId: 'uuid',
  facilityId: 'uuid',
  routeId: 'uuid',
  lat: 'float8',
  lng: 'float8',
  assigneeUserId: 'uuid',
  assigneeTeamId: 'uuid',
  contractId: 'uuid',
  serviceLineId: 'uuid',
  scheduledFor: 'date',
  contractDay: 'date',
  dueAt: 'timestamptz',
  status: 'text',
  redoOfId: 'uuid',
  createdBy: 'uuid',
};
const COLUMNS = sql.raw(Object.keys(TYPES).map(snakeCase).join(', '));

export const contractDayOf = (task, timeZone) =>
  task.scheduledFor ?? dayOf(task.dueAt, timeZone);

export const refuseDisabledAssignee = async (tx, ...assignments) => {
  const userIds = assignments.flatMap(each => each.assigneeUserId ?? []);
  if (
    userIds.length > 0 &&
    (await tx.run(
      sql`select from users where id = any(${userIds}) and not active`,
    ))
  ) {
    throw invalidField('assigneeUserId', 'assignee_disabled');
  }
};

const copyStops = (tx, onRoutes) =>
  onRoutes.length > 0 &&
  tx.run(sql`
    insert into task_stops (task_id, container_id, position)
    select given.id, s.container_id, s.position
    from ${givenRows(onRoutes, { id: 'uuid', routeId: 'uuid' })} join route_stops s using (route_id)`);

/**
 * The one way in which tasks are made. Each draft has the fields of `taskInput`,
 * and may have `id`, `serviceLineId` and `scheduledFor`; a known id, or a line's day
 * that already has its task, is skipped. Gives the tasks that were stored.
 * Tasks that were asked for `apart` each get a notification of their own.
 */
export const createTasks = async (tx, drafts, { apart = false } = {}) => {
  if (drafts.length === 0) return [];
  const rows = drafts.map(draft => ({
    priority: 'normal',
    ...draft,
    id: draft.id ?? randomUUID(),
    contractDay: contractDayOf(draft, tx.org.timeZone),
    status: assigneeOf(draft) ? 'assigned' : 'new',
    createdBy: tx.user?.id,
    version: 1,
  }));
  const stored = new Set(
    await tx.column(sql`
      insert into tasks (${COLUMNS}) select ${COLUMNS} from ${givenRows(rows, TYPES)}
      on conflict do nothing returning id`),
  );
  const created = rows.filter(task => stored.delete(task.id));
  const assigned = created.filter(assigneeOf);
  created.forEach(task => taskChanged(tx, task));
  await Promise.all([
    recordEvents(
      tx,
      assigned.map(task => ({ task, kind: 'assign', fromStatus: 'new' })),
    ),
    (apart ? notify : tellHolders)(tx, assigned.map(assignedNote)),
    copyStops(
      tx,
      created.filter(task => task.routeId),
    ),
  ]);
  await tx.announce(
    'tasksChanged',
    created.map(after => ({ before: null, after })),
  );
  return created;
};
