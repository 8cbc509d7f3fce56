import { api } from './api/base';
import { clearSavedCache, openSavedCache } from './cache/savedCache';
import { startFeed } from './live/feed';
import { startPush } from './push/startPush';
import { startRegistered } from './registry';
import { readSavedSession, keepSessionSaved } from './session/savedSession';
import { selectUserId, sessionRestored } from './session/sessionSlice';

const run = store => async (dispatch, getState, runtime) => {
  const saved = await dispatch(readSavedSession());
  if (saved.user) {
    runtime.savedCache = openSavedCache(store, saved.user.id);
    await runtime.savedCache.restore();
  }

  let userId = null;
  let stops = [];
  const stopUserServices = () =>
    Promise.all(stops.splice(0).map(stop => stop()));
  const followUser = () => {
    if (selectUserId(getState()) === userId) return;
    userId = selectUserId(getState());
    stopUserServices();
    if (!userId) {
      dispatch(api.util.resetApiState());
      // The next sign-in clears it again, and reports a failure.
      const clearing = dispatch(clearSavedCache()).catch(() => {});
      stops = [() => clearing];
      return;
    }
    runtime.savedCache ??= openSavedCache(store, userId);
    stops = [
      runtime.savedCache.keepSaved(),
      dispatch(startPush()),
      dispatch(startFeed()),
      startRegistered(store),
    ];
  };

  const unsubscribe = store.subscribe(followUser);
  dispatch(sessionRestored(saved));
  const stopSaving = keepSessionSaved(store);
  return () => {
    unsubscribe();
    return Promise.all([stopSaving(), stopUserServices()]);
  };
};

/**
 * Restores the session and its cache, and keeps them live while signed in.
 * Gives a function that stops it all and resolves once everything is saved.
 */
export const startServices = store => {
  const running = store.dispatch(run(store));
  let stopped;
  return () => (stopped ??= running.then(stop => stop()));
};
