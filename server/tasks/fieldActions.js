import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { distanceM } from '../../domain/geometry.js';
import {
  actionTime,
  eventAtVersion,
  isTooLate,
  viewOfSender,
} from '../../domain/lateActions.js';
import {
  canMove,
  isReasonLongEnough,
  siteCheckOf,
} from '../../domain/taskMoves.js';
import { raiseAlerts } from '../alerts/raise.js';
import { forbidden, notFound, Problem } from '../http/Problem.js';
import { isWorker } from '../http/roles.js';
import { ALL_STAFF, notify } from '../notifications/notify.js';
import { assigneeOf } from './access.js';
import { changeTasks } from './changeTasks.js';
import { SITE, tasks } from './tasks.js';
import { changedNote, tellHolders } from './tellHolders.js';
import { readEvent, recordEvents } from './timeline.js';

/** How far from a site an action was made, if both places are known. */
export const distanceFrom = (site, { lat, lng }) =>
  site && lat != null && lng != null
    ? Math.round(distanceM(site, { lat, lng }))
    : null;

const isHeldBy = (record, holders) =>
  Boolean(assigneeOf(record)) && holders.includes(assigneeOf(record));

/** Whether an event left its task with the caller, or with a team that they have been in since. */
const heldSince = async (tx, event) => {
  if (!event) return false;
  const { id } = tx.user;
  const teamIds = await tx.column(sql`
    select team_at(${id}, ${event.at})
    union select team_id from team_memberships where user_id = ${id} and since > ${event.at}`);
  return isHeldBy(event, [id, ...teamIds]);
};

/**
 * Locks a task for an action from a phone's queue and works out where the action
 * stands: `repeat` if its id is stored already, `seenStatus` as its sender knew it,
 * the sender's `teamId` when it was made, and the `event` fields it should carry.
 */
export const beginAction = async (tx, taskId, input) => {
  const { user } = tx;
  const [task, history] = await Promise.all([
    tx.row(
      sql`select r.*, ${SITE} as site from tasks r where r.id = ${taskId} for no key update of r`,
    ),
    tx.rows(
      sql`select * from task_events where task_id = ${taskId} order by position`,
    ),
  ]);
  if (!task) throw notFound();
  if (
    history.some(event => event.id === input.id && event.userId === user.id)
  ) {
    return { task, repeat: true, event: { id: input.id } };
  }
  const at = actionTime(input, tx.now, task.createdAt);
  const teamId = await tx.value(sql`select team_at(${user.id}, ${at})`);
  const version = Math.min(input.version ?? task.version, task.version);
  const mayAct =
    !isWorker(user) ||
    isHeldBy(task, [user.id, user.teamId]) ||
    (input.version && (await heldSince(tx, eventAtVersion(history, version))));
  if (!mayAct) throw notFound();

  const view = viewOfSender(history, user.id, version);
  return {
    task,
    teamId,
    alreadyTold: history.some(
      event => !event.applied && event.userId === user.id,
    ),
    seenStatus: view.conflict ? view.status : task.status,
    event: {
      id: input.id ?? randomUUID(),
      at,
      lat: input.lat,
      lng: input.lng,
      distanceM: distanceFrom(task.site, input),
      conflict: view.conflict,
      applied: !isTooLate(history, user.id, version),
    },
  };
};

/** The reply to an action. A former assignee gets the task too, since they held it. */
export const actionReply = async (tx, { task, event }) => {
  const [stored, record] = await Promise.all([
    readEvent(tx, event.id),
    tx.row(
      sql`select ${tasks.columns(tx)} from tasks r where r.id = ${task.id}`,
    ),
  ]);
  return { event: stored, task: record };
};

const checkMove = (tx, { seenStatus }, { toStatus, note }) => {
  if (toStatus === 'cancelled' && isWorker(tx.user)) throw forbidden();
  // A task becomes assigned only by getting an assignee.
  if (toStatus === 'assigned' || !canMove(seenStatus, toStatus))
    throw new Problem(422, 'illegal_transition');
  if (toStatus === 'blocked' && !isReasonLongEnough(note)) {
    throw new Problem(422, 'reason_too_short', {
      fields: { note: { key: 'reason_too_short' } },
    });
  }
};

const valuesAfterMove = (tx, { event, teamId }, { toStatus, note }) => ({
  status: toStatus,
  ...{
    blocked: { blockedReason: note },
    cancelled: { cancelledAt: event.at, cancelCause: 'operator' },
    done: {
      completedAt: event.at,
      completedBy: tx.user.id,
      completedTeamId: teamId,
      siteCheck: siteCheckOf(event.distanceM),
      siteDistanceM: event.distanceM,
    },
  }[toStatus],
});

/** Both sides hear of it once, however many actions the phone had queued. */
const keepAsNotApplied = async (tx, { task, event, alreadyTold }, fields) => {
  await recordEvents(tx, [{ ...event, task, ...fields }]);
  if (alreadyTold) return;
  const told = {
    kind: 'task_conflict',
    message: 'task_not_applied',
    params: { title: task.title, name: tx.user.name },
    data: { taskId: task.id },
  };
  await notify(tx, [
    { ...told, to: ALL_STAFF },
    { ...told, to: tx.user.id, evenToActor: true },
  ]);
};

/** Stores a photo's or a stop's event. Either changes the task's record, so its version rises. */
export const storeEvidence = async (tx, action, fields) => {
  const { task, event } = action;
  if (!event.applied) return keepAsNotApplied(tx, action, fields);
  const version = task.version + 1;
  return Promise.all([
    tx.run(sql`
      update tasks set version = ${version}, updated_at = app_now(),
        photo_count = photo_count + ${Number(fields.kind === 'photo')}
      where id = ${task.id}`),
    recordEvents(tx, [{ ...event, task: { ...task, version }, ...fields }]),
  ]);
};

/** Stores a move, or a note when there is no `toStatus`. */
export const storeEvent = async (tx, action, input) => {
  const { task, event } = action;
  const { toStatus, note } = input;
  if (toStatus) checkMove(tx, action, input);
  const fields = toStatus
    ? { kind: 'move', fromStatus: action.seenStatus, toStatus, note }
    : { kind: 'note', note };
  if (!event.applied) return keepAsNotApplied(tx, action, fields);
  if (!toStatus) return recordEvents(tx, [{ ...event, task, ...fields }]);
  await changeTasks(tx, [
    {
      task,
      values: valuesAfterMove(tx, action, input),
      event: { ...event, kind: 'move', note },
    },
  ]);
  if (toStatus === 'blocked') {
    await raiseAlerts(tx, [
      {
        kind: 'task_blocked',
        refId: task.id,
        params: { title: task.title, reason: note },
      },
    ]);
  }
  if (toStatus === 'cancelled')
    await tellHolders(tx, [changedNote(task, 'task_cancelled')]);
};
