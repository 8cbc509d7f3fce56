import uuid from 'react-native-uuid';
import { ON_SITE_M } from '../../domain/taskMoves';
import { currentLocation } from '../device/location';
import { localError } from '../http/errors';
import { selectSession } from '../session/sessionSlice';
import { isWaiting, selectEntries, selectOutbox } from './outboxSlice';

export const FIX_TIMEOUT_MS = 4000;

export const byId = entries =>
  Object.fromEntries(entries.map(entry => [entry.id, entry]));

/** Thunk: stores the changes that `decide(state)` gives, or throws `device_storage`. */
export const commit = decide => (dispatch, getState, runtime) =>
  runtime.outbox.commit(decide).catch(() => {
    throw localError('device_storage', selectSession(getState()).locale);
  });

const addCoordinates = ids => async (dispatch, getState, runtime) => {
  const { outbox } = runtime;
  const fix = await currentLocation({ timeout: FIX_TIMEOUT_MS, askOnce: true });
  // A rough fix would put a worker who is on site somewhere else.
  const point = fix?.accuracyM <= ON_SITE_M && { lat: fix.lat, lng: fix.lng };
  await outbox.commit(state => ({
    entries: byId(
      ids
        .map(id => selectOutbox(state).entries[id])
        .filter(entry => entry && isWaiting(entry))
        .map(({ locating, ...entry }) => ({
          ...entry,
          body: { ...entry.body, ...point },
        })),
    ),
  }));
};

/**
 * Thunk: queues the `actions` that `decide(state)` gives, along with any change to
 * `drafts`, and resolves once they would survive a restart. A worker's actions on a
 * task get their coordinates afterwards, so that no tap waits for a fix.
 */
export const enqueue = decide => async (dispatch, getState) => {
  const at = new Date().toISOString();
  const { user } = selectSession(getState());
  const locates = user.role === 'worker' && user.shareLocation;
  const { entries } = await dispatch(
    commit(state => {
      const { actions, drafts } = decide(state);
      // The clock orders entries between tabs, but it may also be set back.
      const last = selectEntries(state).at(-1)?.order ?? 0;
      const first = Math.max(last + 1, Date.now());
      const queued = actions.map((action, index) => ({
        id: uuid.v4(),
        ...action,
        ...(locates && action.taskId && { locating: true }),
        order: first + index,
        state: 'waiting',
        body: { ...action.body, at },
      }));
      return { entries: byId(queued), drafts };
    }),
  );
  const ids = Object.keys(entries).filter(id => entries[id].locating);
  // Without coordinates the action still goes, as unverified.
  if (ids.length > 0) dispatch(addCoordinates(ids)).catch(() => {});
};
