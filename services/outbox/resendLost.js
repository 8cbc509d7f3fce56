import { onMyTasksLoaded } from '../api/myTasks';
import { dropHidden } from '../cache/refetch';
import {
  isWaiting,
  selectActions,
  selectEntriesByTask,
  waitingAgain,
} from './outboxSlice';

const wasAccepted = entry => !isWaiting(entry) && entry.state !== 'refused';

/** Entries that the server had accepted before it gave `items`, and that those lack. */
const findLost = (state, { items, askedAt }) => {
  const byTask = selectEntriesByTask(state);
  return items.flatMap(task =>
    (byTask[task.id] ?? []).filter(
      entry => entry.answeredAt < askedAt && entry.version > task.version,
    ),
  );
};

const replaces = (later, entry) =>
  ['move', 'stop'].includes(entry.kind) &&
  later.kind === entry.kind &&
  later.body.containerId === entry.body.containerId;

/** `[id, entry or null]` for those of one task's entries that go again or are dropped. */
const replay = (entries, lostIds) => {
  const end = entries.map(({ id }) => lostIds.has(id)).lastIndexOf(true);
  const acceptedSince = entries.slice(end + 1).filter(wasAccepted);
  const goesAgain = (entry, index) => {
    // A delivered photo has left the phone, so a lost one can only be reported.
    if (entry.kind === 'photo') return lostIds.has(entry.id);
    return index <= end
      ? wasAccepted(entry)
      : entry.error?.code === 'illegal_transition';
  };
  return entries
    .filter(goesAgain)
    .map(entry => [
      entry.id,
      acceptedSince.some(later => replaces(later, entry))
        ? null
        : waitingAgain(entry),
    ]);
};

const replayAll = (state, lost) => {
  const lostIds = new Set(lost.map(({ id }) => id));
  const byTask = selectEntriesByTask(state);
  const onTasks = [...new Set(lost.map(({ taskId }) => taskId))].flatMap(
    taskId => replay(byTask[taskId] ?? [], lostIds),
  );
  const onShifts = selectActions(state)
    .filter(entry => !entry.taskId && wasAccepted(entry))
    .map(entry => [entry.id, waitingAgain(entry)]);
  return { entries: Object.fromEntries([...onShifts, ...onTasks]) };
};

const recover = async (day, { condition, dispatch, getState }, outbox) => {
  await outbox.load();
  const lost = findLost(getState(), day);
  if (lost.length === 0) return;
  dispatch(dropHidden());
  // Unsent work is on its way, and its outcome decides what is still wanted.
  const taskIds = new Set(lost.map(({ taskId }) => taskId));
  const isAnswered = () =>
    !selectActions(getState()).some(
      entry =>
        isWaiting(entry) && entry.kind !== 'photo' && taskIds.has(entry.taskId),
    );
  if (!isAnswered()) await condition(isAnswered);
  await outbox.commit(state => replayAll(state, lost));
};

/**
 * Thunk: sends again the delivered work that a server has lost by being restored from
 * a backup. Whatever it still has counts as a repeat. Gives a stop function.
 */
export const resendLost = () => (dispatch, getState, runtime) => {
  const stop = dispatch(
    // If storage fails, the next load finds the same loss.
    onMyTasksLoaded((day, listener) =>
      recover(day, listener, runtime.outbox).catch(() => {}),
    ),
  );
  return () => stop({ cancelActive: true });
};
