import { onForeground } from '../device/appState';
import { whileOwner } from '../device/tabs';
import { selectSession, selectUserId } from '../session/sessionSlice';
import { selectActions } from './outboxSlice';
import { openSavedOutbox } from './savedOutbox';
import { startSender } from './sender';
import { dropHistory, pruneHistory } from './upkeep';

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
    ];
    return () => {
      const stopping = stops.map(stop => stop());
      const closing = saved.close(
        selectUserId(getState()) === user.id ? {} : dropHistory(actions),
      );
      return Promise.all([...stopping, closing]);
    };
  });
