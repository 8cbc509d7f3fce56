import { sql } from 'kysely';
import { isOpen } from '../../domain/taskMoves.js';
import { resolveAlerts } from '../alerts/raise.js';
import { givenRows } from '../db/fragments.js';
import { snakeCase } from '../db/names.js';
import { assigneeOf, taskChanged } from './access.js';
import { contractDayOf } from './createTasks.js';
import { IS_OPEN } from './filters.js';
import { assignedNote, changedNote, tellHolders } from './tellHolders.js';
import { recordEvents } from './timeline.js';

const TYPES = {
  title: 'text',
  description: 'text',
  serviceType: 'text',
  priority: 'text',
  zoneId: 'uuid',
  containerId: 'uuid',
  facilityId: 'uuid',
  lat: 'float8',
  lng: 'float8',
  assigneeUserId: 'uuid',
  assigneeTeamId: 'uuid',
  contractId: 'uuid',
  contractDay: 'date',
  dueAt: 'timestamptz',
  status: 'text',
  blockedReason: 'text',
  completedAt: 'timestamptz',
  completedBy: 'uuid',
  completedTeamId: 'uuid',
  siteCheck: 'text',
  siteDistanceM: 'int',
  cancelledAt: 'timestamptz',
  cancelCause: 'text',
  version: 'int',
};
const ASSIGNMENTS = sql.raw(
  Object.keys(TYPES)
    .map(snakeCase)
    .map(column => `${column} = given.${column}`)
    .join(', '),
);

/** Locks the open tasks, aliased `r`, that meet a condition, and gives their rows. */
export const lockOpenTasks = (tx, condition) =>
  tx.rows(
    sql`select r.* from tasks r where ${IS_OPEN} and (${condition}) order by r.id for no key update`,
  );

const idsWhere = (changes, test) =>
  changes.filter(test).map(({ after }) => after.id);

/**
 * The one way in which stored tasks change. Each entry is `{task, values, event}`:
 * a locked row, its new values, and the event that says so. Gives the new rows.
 */
export const changeTasks = async (tx, entries) => {
  if (entries.length === 0) return [];
  const changes = entries.map(({ task: before, values, event }) => {
    const after = { ...before, ...values, version: before.version + 1 };
    if (after.dueAt !== before.dueAt)
      after.contractDay = contractDayOf(after, tx.org.timeZone);
    if (after.status !== 'blocked') after.blockedReason = null;
    taskChanged(tx, before);
    return {
      before,
      after,
      event: { ...event, task: after, fromStatus: before.status },
    };
  });
  const rows = changes.map(({ after }) => after);
  const unblocked = ({ before, after }) =>
    before.status === 'blocked' && after.status !== 'blocked';
  const noLongerLate = ({ before, after }) =>
    new Date(before.dueAt) < tx.now &&
    (!isOpen(after.status) || new Date(after.dueAt) >= tx.now);
  await Promise.all([
    tx.run(sql`
      update tasks r set ${ASSIGNMENTS}, updated_at = app_now()
      from ${givenRows(rows, { id: 'uuid', ...TYPES })}
      where r.id = given.id and r.id = any(${rows.map(row => row.id)})`),
    recordEvents(
      tx,
      changes.map(({ event }) => event),
    ),
    resolveAlerts(tx, ['task_blocked'], idsWhere(changes, unblocked)),
    resolveAlerts(tx, ['task_overdue'], idsWhere(changes, noLongerLate)),
  ]);
  await tx.announce('tasksChanged', changes);
  return rows;
};

/** Gives each locked `task` to its `assigneeUserId` or `assigneeTeamId`, and tells both sides. */
export const assignTasks = async (tx, handovers) => {
  const moving = handovers.filter(
    handover => assigneeOf(handover) !== assigneeOf(handover.task),
  );
  const rows = await changeTasks(
    tx,
    moving.map(({ task, assigneeUserId = null, assigneeTeamId = null }) => ({
      task,
      values: {
        assigneeUserId,
        assigneeTeamId,
        status: task.status === 'new' ? 'assigned' : task.status,
      },
      event: { kind: 'assign' },
    })),
  );
  await tellHolders(tx, [
    ...moving.map(({ task }) => changedNote(task, 'task_taken')),
    ...rows.map(assignedNote),
  ]);
  return rows;
};

/** Applies each `{task, values}` to a locked task, and records what differs. */
export const editTasks = async (tx, edits) => {
  const entries = edits.flatMap(({ task, values }) => {
    const fields = Object.keys(values).filter(
      field => values[field] !== task[field],
    );
    const previous = Object.fromEntries(
      fields.map(field => [field, task[field]]),
    );
    return fields.length > 0
      ? { task, values, event: { kind: 'edit', details: { previous } } }
      : [];
  });
  const rows = await changeTasks(tx, entries);
  await tellHolders(
    tx,
    rows.map(task => changedNote(task, 'task_edited')),
  );
  return rows;
};

/** Cancels locked open tasks. `cause` is `operator`, `plan` or `contract_ended`. */
export const withdrawTasks = async (tx, openTasks, { cause, note }) => {
  const values = {
    status: 'cancelled',
    cancelledAt: tx.now,
    cancelCause: cause,
  };
  const rows = await changeTasks(
    tx,
    openTasks.map(task => ({
      task,
      values,
      event: { kind: 'move', note, details: { cause } },
    })),
  );
  await tellHolders(
    tx,
    rows.map(task => changedNote(task, 'task_cancelled')),
  );
  return rows;
};
