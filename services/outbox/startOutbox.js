import { holdMyTasks } from '../api/myTasks';
import { onForeground } from '../device/appState';
import { whileOwner } from '../device/tabs';
import { selectSession, selectUserId } from '../session/sessionSlice';
import { selectActions } from './outboxSlice';
import { openSavedOutbox } from './savedOutbox';
import { startSender } from './sender';
import { dropHistory, pruneHistory } from './upkeep';

/** Keeps a worker's day on the phone whichever screen is open. */
const keepDayLoaded = store => {
  const day = store.dispatch(holdMyTasks());
  // The feed does not tell of a new route, which reorders the day.
  const stopWatching = onForeground(() => day.refetch());
  return () => {
    stopWatching();
    day.unsubscribe();
  };
};

/** Opens the signed-in user's outbox and delivers it. Gives a stop function. */
export const startOutbox = store =>
  store.dispatch((dispatch, getState, runtime) => {
    const { user } = selectSession(getState());
    const saved = openSavedOutbox(store, user.id);
    runtime.outbox = saved;

    // Signing out empties the store before this service hears of it.
    let actions = [];
    const remember = () => {
      if (selectUserId(getState()) === user.id)
        actions = selectActions(getState());
    };
    const prune = () => saved.commit(pruneHistory).catch(() => {});
    prune();

    const stops = [
      store.subscribe(remember),
      onForeground(prune),
      whileOwner(`outbox:${user.id}`, () => startSender(store, saved)),
      ...(user.role === 'worker' ? [keepDayLoaded(store)] : []),
    ];
    return () => {
      const stopping = stops.map(stop => stop());
      const closing = saved.close(
        selectUserId(getState()) === user.id ? {} : dropHistory(actions),
      );
      return Promise.all([...stopping, closing]);
    };
  });
