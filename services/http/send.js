import { saveTokens } from '../device/keychain';
import { endSession } from '../session/endSession';
import { selectSession, selectUserId } from '../session/sessionSlice';
import { localError } from './errors';
import { exchange } from './exchange';

export const bearer = ({ accessToken }) => ({
  Authorization: `Bearer ${accessToken}`,
});

const signedOutError = state =>
  localError('unauthorized', selectSession(state).locale, { status: 401 });

const renewTokens = () => async (dispatch, getState, runtime) => {
  const { tokens } = runtime;
  const ask = () =>
    dispatch(
      exchange({
        url: '/auth/refresh',
        method: 'POST',
        body: { refreshToken: tokens.refreshToken },
      }),
    );
  try {
    // A token outlives a lost reply, so asking again is safe.
    const { accessToken, refreshToken, user } = await ask().catch(error =>
      error.code === 'network' ? ask() : Promise.reject(error),
    );
    // Another browser tab may have put someone else's sign-in in the cookie.
    if (runtime.tokens !== tokens || user.id !== selectUserId(getState())) {
      throw signedOutError(getState());
    }
    runtime.tokens = { accessToken, refreshToken };
    // If the keychain refuses, the tokens in memory still serve this run.
    await saveTokens(runtime.tokens).catch(() => {});
  } catch (error) {
    const refused = [401, 403].includes(error.status);
    if (refused && runtime.tokens === tokens) dispatch(endSession(error.code));
    throw error;
  }
};

/** Replaces tokens that no longer work, once for all the calls that hold them. */
const replaceTokens = expired => (dispatch, getState, runtime) => {
  if (runtime.tokens !== expired) return undefined;
  if (runtime.refreshing?.expired !== expired) {
    const done = dispatch(renewTokens()).finally(() => {
      if (runtime.refreshing?.done === done) runtime.refreshing = null;
    });
    runtime.refreshing = { expired, done };
  }
  return runtime.refreshing.done;
};

/**
 * Thunk: `{url, method, body, params, headers, timeout, signal}` as
 * the signed-in user. Objects and arrays go as JSON, other bodies as they are.
 * Gives the reply's data or throws `{status, code, message, fields}`.
 */
export const send = request => async (dispatch, getState, runtime) => {
  const userId = selectUserId(getState());
  if (!userId) return dispatch(exchange(request));

  // One user's call is never sent as, or answered to, the next user.
  const checkUser = () => {
    if (selectUserId(getState()) !== userId) throw signedOutError(getState());
  };
  const attempt = async () => {
    checkUser();
    const headers = { ...request.headers, ...bearer(runtime.tokens) };
    try {
      return await dispatch(exchange({ ...request, headers }));
    } catch (error) {
      checkUser();
      if (error.code === 'account_disabled') dispatch(endSession(error.code));
      throw error;
    }
  };

  const { tokens } = runtime;
  const renewAndAttempt = async () => {
    await dispatch(replaceTokens(tokens));
    return attempt();
  };
  const data = await (tokens.accessToken
    ? attempt().catch(error =>
        error.status === 401 ? renewAndAttempt() : Promise.reject(error),
      )
    : renewAndAttempt());
  checkUser();
  return data;
};
