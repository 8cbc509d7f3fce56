import { usesCookie } from '../device/keychain';
import { onNetworkChange } from '../device/network';
import { exchange } from '../http/exchange';
import { hasSavedAccount } from './savedSession';
import { selectUserId } from './sessionSlice';

const RETRY_MS = 15_000;

const revoke = () => (dispatch, getState, runtime) =>
  runtime.signInTurn(async () => {
    // A saved account means that the cookie is now another tab's sign-in.
    if (!runtime.cookieLeft || (await hasSavedAccount())) return;
    await dispatch(exchange({ url: '/auth/logout', method: 'POST', body: {} }));
    runtime.cookieLeft = false;
  });

/**
 * Thunk: only the server can remove a browser's cookie, so a sign-out that it
 * missed is sent until it answers. Gives a stop function.
 */
export const revokeLeftCookie = () => (dispatch, getState, runtime) => {
  if (!usesCookie) return () => {};
  // A page cannot see the cookie, so one that opens signed out assumes it is there.
  runtime.cookieLeft = !selectUserId(getState());
  const attempt = () => dispatch(revoke()).catch(() => {});
  const timer = setInterval(attempt, RETRY_MS);
  const stopListening = onNetworkChange(attempt);
  attempt();
  return () => {
    clearInterval(timer);
    stopListening();
  };
};
