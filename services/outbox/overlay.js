import { weakMapMemoize } from '@reduxjs/toolkit';
import { isOpen } from '../../domain/taskMoves';
import { isWaiting, needsAttention } from './outboxSlice';

const EFFECTS = {
  move: (task, { toStatus, note, at }) => ({
    status: toStatus,
    blockedReason: toStatus === 'blocked' ? note : null,
    completedAt: toStatus === 'done' ? at : null,
    overdue: task.overdue && isOpen(toStatus),
  }),
  stop: ({ stops }, { containerId, done, at }) => ({
    stops: stops.map(stop =>
      stop.containerId === containerId
        ? { ...stop, doneAt: done ? (stop.doneAt ?? at) : null }
        : stop,
    ),
  }),
};

// A delivered entry counts until the cached task has caught up with it, so that a
// stale copy, such as the one a restart begins with, cannot undo it.
const isAhead = (entry, task) =>
  isWaiting(entry) || entry.version > task.version;

/**
 * A cached task as its outbox `entries` leave it, with the number of them that are
 * `unsent` and whether one `needsAttention`. A closed task stays as it is.
 */
export const layOver = (task, entries) => {
  if (!entries) return task;
  const shown = { ...task };
  for (const entry of entries) {
    if (!isOpen(shown.status) || !isAhead(entry, task)) continue;
    if (entry.closedAs) shown.status = entry.closedAs;
    else Object.assign(shown, EFFECTS[entry.kind]?.(shown, entry.body));
  }
  return {
    ...shown,
    unsent: entries.filter(isWaiting).length,
    needsAttention: entries.some(needsAttention),
  };
};

/** The timeline event that an entry will become. */
const asEvent = weakMapMemoize(
  ({ id, kind, body, state, error, taskId }, user) => ({
    ...body,
    id,
    kind,
    userId: user.id,
    userName: user.name,
    details: body,
    applied: state !== 'notApplied',
    conflict: state === 'conflict',
    unsent: state === 'waiting',
    refusal: error,
    photoPath:
      kind === 'photo' && !['waiting', 'refused'].includes(state)
        ? `/tasks/${taskId}/photos/${id}`
        : null,
  }),
);

/** A task's stored events, followed by the entries that are not among them yet. */
export const withEntries = (events, entries = [], user) => {
  const stored = new Set(events.map(event => event.id));
  return [
    ...events,
    ...entries
      .filter(entry => !stored.has(entry.id))
      .map(entry => asEvent(entry, user)),
  ];
};
