import { sql } from 'kysely';
import * as z from 'zod';
import { givenRows, lookUp } from '../db/fragments.js';
import { neighbouringIds } from '../db/ids.js';
import { keysetPage } from '../http/paging.js';
import { out } from '../http/wire.js';
import { taskChanged } from './access.js';

const EVENT_TYPES = {
  id: 'uuid',
  taskId: 'uuid',
  kind: 'text',
  userId: 'uuid',
  fromStatus: 'text',
  toStatus: 'text',
  note: 'text',
  assigneeUserId: 'uuid',
  assigneeTeamId: 'uuid',
  version: 'int',
  details: 'jsonb',
  lat: 'float8',
  lng: 'float8',
  distanceM: 'int',
  at: 'timestamptz',
  conflict: 'boolean',
  applied: 'boolean',
};

const COLUMNS = sql.raw(`
  r.*, ${lookUp('users', 'name', 'r.user_id')} as user_name,
  coalesce(${lookUp('users', 'name', 'r.assignee_user_id')}, ${lookUp('teams', 'name', 'r.assignee_team_id')}) as assignee_name,
  case when r.kind = 'photo' then '/tasks/' || r.task_id || '/photos/' || r.id end as photo_path`);

export const eventRecord = z.object({
  id: out.id,
  taskId: out.id,
  kind: z.enum(['move', 'assign', 'edit', 'note', 'photo', 'stop']),
  userId: out.id.nullable(),
  userName: out.text.nullable(),
  fromStatus: out.text,
  toStatus: out.text,
  note: out.text.nullable(),
  photoPath: out.text.nullable(),
  assigneeUserId: out.id.nullable(),
  assigneeTeamId: out.id.nullable(),
  assigneeName: out.text.nullable(),
  version: out.number,
  details: z.looseObject({}).nullable(),
  lat: out.number.nullable(),
  lng: out.number.nullable(),
  distanceM: out.number.nullable(),
  at: out.instant,
  receivedAt: out.instant,
  conflict: out.flag,
  applied: out.flag,
  conflictNote: out.text.nullable(),
});

const present = (tx, event) => ({
  ...event,
  conflictNote: event.conflict ? tx.t('timeline.conflict') : null,
});

/**
 * Stores one event for each `{task, ...fields}`, where `task` is its row as the
 * event leaves it, and puts those tasks on the feed. The caller holds their locks.
 */
export const recordEvents = async (tx, entries) => {
  if (entries.length === 0) return;
  const ids = neighbouringIds(entries.length);
  const events = entries.map(({ task, ...fields }, index) => {
    taskChanged(tx, task);
    return {
      taskId: task.id,
      userId: tx.user?.id,
      fromStatus: task.status,
      toStatus: task.status,
      assigneeUserId: task.assigneeUserId,
      assigneeTeamId: task.assigneeTeamId,
      version: task.version,
      at: tx.now,
      conflict: false,
      applied: true,
      ...fields,
      id: fields.id ?? ids[index],
    };
  });
  const columns =
    sql.raw(`id, task_id, kind, user_id, from_status, to_status, note, assignee_user_id,
    assignee_team_id, version, details, lat, lng, distance_m, at, conflict, applied`);
  await tx.run(sql`
    insert into task_events (${columns}, position)
    select ${columns}, (select coalesce(max(position), 0) + 1 from task_events where task_id = given.task_id)
    from ${givenRows(events, EVENT_TYPES)}`);
};

export const readEvent = async (tx, id) =>
  present(
    tx,
    await tx.row(sql`select ${COLUMNS} from task_events r where r.id = ${id}`),
  );

export const listEvents = async (tx, taskId, query) => {
  const page = keysetPage(query, { by: ['position'] });
  const rows = await tx.rows(sql`
    select ${COLUMNS} from task_events r where r.task_id = ${taskId} and ${page.after ?? sql`true`} ${page.orderAndLimit}`);
  return page.finish(rows.map(row => present(tx, row)));
};
