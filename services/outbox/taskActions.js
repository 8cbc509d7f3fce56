import { canMove, isOpen } from '../../domain/taskMoves';
import { selectSession } from '../session/sessionSlice';
import { enqueue } from './enqueue';
import { isWaiting, selectEntriesByTask, selectOutbox } from './outboxSlice';
import { layOver } from './overlay';

// The server judges an action by the version that its sender saw plus the sender's
// later moves, so all that is built on a waiting move must carry that move's version.
const versionSeen = (task, entries = []) =>
  entries.find(entry => entry.kind === 'move' && isWaiting(entry))?.body
    .version ?? task.version;

/** Queues what `decide(task, state)` gives, for the task as the outbox leaves it by then. */
const enqueueOnTask = (given, decide) =>
  enqueue(state => {
    const entries = selectEntriesByTask(state)[given.id];
    const task = layOver(given, entries);
    const { actions, drafts } = decide(task, state);
    const isWorker = selectSession(state).user.role === 'worker';
    const version = isWorker ? versionSeen(task, entries) : null;
    return {
      drafts,
      actions: actions.map(action => ({
        ...action,
        taskId: task.id,
        title: task.title,
        body: { ...action.body, version },
      })),
    };
  });

const move = (toStatus, note) => ({ kind: 'move', body: { toStatus, note } });

const emptyDraft = (task, state) => {
  const draft = selectOutbox(state).drafts[task.id];
  if (!draft) return { actions: [] };
  const note = draft.note.trim();
  return {
    drafts: { [task.id]: null },
    actions: [
      ...(note ? [{ kind: 'note', body: { note } }] : []),
      ...draft.photoIds.map(id => ({ id, kind: 'photo' })),
    ],
  };
};

/** Thunk: queues the note and photos in a task's composer. */
export const sendDraft = task => enqueueOnTask(task, emptyDraft);

/**
 * Thunk: queues a move; a second tap on the same one does nothing. Done and Blocked
 * take along what the composer holds, which would otherwise be left behind unsent.
 */
export const moveTask = (given, toStatus, note) =>
  enqueueOnTask(given, (task, state) => {
    if (!canMove(task.status, toStatus)) return { actions: [] };
    const { actions, drafts } =
      toStatus === 'in_progress' ? { actions: [] } : emptyDraft(task, state);
    return { drafts, actions: [...actions, move(toStatus, note)] };
  });

/** Thunk: ticks a stop, or takes the tick back. A tick starts a task that is not under way. */
export const tickStop = (given, { containerId, code }, done) =>
  enqueueOnTask(given, ({ status }) => {
    if (!isOpen(status)) return { actions: [] };
    const tick = { kind: 'stop', body: { containerId, code, done } };
    const starts = done && canMove(status, 'in_progress');
    return { actions: starts ? [move('in_progress'), tick] : [tick] };
  });
