import { addListener } from '@reduxjs/toolkit';
import { dropHidden, reloadAll, retryFailed } from '../cache/refetch';
import { onForeground } from '../device/appState';
import { onNetworkChange } from '../device/network';
import { send } from '../http/send';
import { loadAccount, sendUnsentPreferences } from '../session/profile';
import { selectSession } from '../session/sessionSlice';
import { changesReceived, feedStarted } from './changes';
import { retryRequested, synced, wentOnline } from './connectionSlice';
import { onAction } from './onAction';
import { refetchOnChange } from './refetchOnChange';

const WAIT_S = 12;
const AFTER_ERROR_MS = 15_000;
// Lets a busy city's changes gather, so the screen redraws a few times a second.
const AFTER_CHANGES_MS = 100;

const teamOf = state => selectSession(state).user?.teamId;

/** Follows `/changes` until the function it gives is called. */
export const startFeed = () => (dispatch, getState, runtime) => {
  let stopped = false;
  let cursor = null;
  let inStep = false;
  let accountLoaded = false;
  let listsOutdated = false;
  let hurried = false;
  let controller;
  let wake = () => {};
  let releaseLists;
  runtime.cursorTaken = new Promise(resolve => (releaseLists = resolve));

  const ask = params =>
    dispatch(send({ url: '/changes', params, signal: controller.signal }));

  const takeCursor = async () => {
    try {
      ({ cursor } = await ask());
      if (listsOutdated) dispatch(reloadAll());
    } finally {
      // Lists that load with no cursor taken may miss changes.
      listsOutdated = true;
      releaseLists();
    }
  };

  /** One round of the feed. Gives the pause before the next. */
  const poll = async () => {
    if (cursor === null) await takeCursor();
    if (!accountLoaded) {
      await dispatch(loadAccount(controller.signal));
      accountLoaded = true;
      dispatch(feedStarted());
    }
    // Out of step, ask for a prompt answer so the offline banner goes at once.
    const reply = await ask({ since: cursor, wait: inStep ? WAIT_S : 0 });
    if (stopped) return 0;
    cursor = reply.cursor;
    if (reply.changes.length > 0) dispatch(changesReceived(reply.changes));
    if (reply.more) return 0;
    dispatch(synced(new Date().toISOString()));
    if (!inStep) dispatch(retryFailed());
    dispatch(sendUnsentPreferences());
    inStep = true;
    return reply.changes.length > 0 ? AFTER_CHANGES_MS : 0;
  };

  const recover = error => {
    inStep = false;
    if (controller.signal.aborted) return 0;
    if (error.status !== 410) return AFTER_ERROR_MS;
    cursor = null;
    accountLoaded = false;
    dispatch(dropHidden());
    return 0;
  };

  const pause = ms =>
    new Promise(resolve => {
      const timer = setTimeout(resolve, ms);
      wake = () => {
        clearTimeout(timer);
        resolve();
      };
    });

  const follow = async () => {
    while (!stopped) {
      controller = new AbortController();
      hurried = false;
      const pauseMs = await poll().catch(recover);
      if (pauseMs > 0 && !hurried) await pause(pauseMs);
    }
  };

  // A waiting poll may hang on a connection that is gone, so it is dropped.
  const askAgain = () => {
    inStep = false;
    hurried = true;
    if (cursor !== null || stopped) controller.abort();
    wake();
  };

  const stops = [
    dispatch(refetchOnChange()),
    onForeground(askAgain),
    onNetworkChange(askAgain),
    dispatch(onAction([retryRequested], askAgain)),
    dispatch(
      onAction([wentOnline], () => {
        inStep = false;
        wake();
      }),
    ),
    dispatch(
      addListener({
        predicate: (action, state, before) =>
          selectSession(before).status === 'signedIn' &&
          selectSession(state).locale !== selectSession(before).locale,
        effect: () => {
          askAgain();
          dispatch(reloadAll());
        },
      }),
    ),
    // The server expires a cursor at a change of team, but a closed app holds none.
    dispatch(
      addListener({
        predicate: (action, state, before) => teamOf(state) !== teamOf(before),
        effect: () => dispatch(dropHidden()),
      }),
    ),
  ];
  const following = follow();

  return () => {
    stopped = true;
    stops.forEach(stop => stop());
    askAgain();
    return following;
  };
};
