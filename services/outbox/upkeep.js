import { DAY_MS } from '../../domain/time';
import { discardPhoto } from '../device/photos';
import { byId, commit } from './enqueue';
import {
  isWaiting,
  needsAttention,
  selectActions,
  waitingAgain,
} from './outboxSlice';

const HISTORY_MS = 2 * DAY_MS;
const HISTORY_LENGTH = 500;

const without = entries => ({
  entries: Object.fromEntries(entries.map(({ id }) => [id, null])),
});

const isHistory = entry => !isWaiting(entry) && !needsAttention(entry);

/** The change that drops delivered entries once they are old or too many. */
export const pruneHistory = state =>
  without(
    selectActions(state)
      .filter(isHistory)
      .reverse()
      .filter(
        (entry, index) =>
          index >= HISTORY_LENGTH || Date.now() - entry.answeredAt > HISTORY_MS,
      ),
  );

export const dropHistory = entries => without(entries.filter(isHistory));

/** Thunk: queues a refused entry again. */
export const sendAgain = entry =>
  commit(() => ({ entries: byId([waitingAgain(entry)]) }));

/** Thunk: gives up a refused entry. */
export const discardEntry = entry => async dispatch => {
  await dispatch(commit(() => without([entry])));
  if (entry.kind === 'photo') await discardPhoto(entry.id);
};

/** Thunk: notes that the worker has read of a task's conflicts. */
export const markSeen = taskId =>
  commit(state => ({
    entries: byId(
      selectActions(state)
        .filter(
          entry =>
            entry.taskId === taskId && needsAttention(entry) && !entry.error,
        )
        .map(entry => ({ ...entry, seen: true })),
    ),
  }));
