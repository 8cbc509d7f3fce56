import { api } from './api/base';
import { clearSavedCache, openSavedCache } from './cache/savedCache';
import { forgetDownloads } from './device/files';
import { followState } from './followState';
import { startFeed } from './live/feed';
import { keepDay } from './outbox/keepDay';
import { startOutbox } from './outbox/startOutbox';
import { startPush } from './push/startPush';
import { startRegistered } from './registry';
import { revokeLeftCookie } from './session/leftCookie';
import { readSavedSession, keepSessionSaved } from './session/savedSession';
import {
  selectSession,
  selectUserId,
  sessionRestored,
} from './session/sessionSlice';
import { followShift } from './shift/followShift';

const selectRole = state => selectSession(state).user?.role ?? null;

const stopAll = stops => Promise.all(stops.map(stop => stop()));

const startForRole = (store, role) => {
  const stops = role === 'worker' ? [keepDay(store), followShift(store)] : [];
  return roleEnded => {
    const stopping = stopAll(stops);
    // What one role has loaded, the next may not be allowed to see.
    if (roleEnded) store.dispatch(api.util.resetApiState());
    return stopping;
  };
};

// The next sign-in clears the cache again, and reports a failure.
const forgetSaved = () => dispatch =>
  Promise.all([dispatch(clearSavedCache()), forgetDownloads()]).catch(() => {});

const startForUser = (store, userId) => (dispatch, getState, runtime) => {
  runtime.savedCache ??= openSavedCache(store, userId);
  const stops = [
    runtime.savedCache.keepSaved(),
    dispatch(startPush()),
    dispatch(startFeed()),
    startOutbox(store),
    startRegistered(store),
    followState(store, selectRole, role => startForRole(store, role)),
  ];
  return signedOut =>
    Promise.all([stopAll(stops), signedOut && dispatch(forgetSaved())]);
};

const run = store => async (dispatch, getState, runtime) => {
  const saved = await dispatch(readSavedSession());
  if (saved.user) {
    runtime.savedCache = openSavedCache(store, saved.user.id);
    await runtime.savedCache.restore();
  }
  dispatch(sessionRestored(saved));
  const stops = [
    keepSessionSaved(store),
    dispatch(revokeLeftCookie()),
    followState(store, selectUserId, userId =>
      dispatch(startForUser(store, userId)),
    ),
  ];
  return () => stopAll(stops);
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
