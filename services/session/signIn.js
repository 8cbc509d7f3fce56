import { clearSavedCache } from '../cache/savedCache';
import { saveTokens, usesCookie } from '../device/keychain';
import { localError } from '../http/errors';
import { exchange } from '../http/exchange';
import { bearer } from '../http/send';
import { endSession } from './endSession';
import { selectSession, signedIn } from './sessionSlice';

// In turn with a late sign-out, whose reply would remove the new cookie.
const askForTokens = (url, body) => (dispatch, getState, runtime) =>
  runtime.signInTurn(async () => {
    const reply = await dispatch(
      exchange({
        url,
        method: 'POST',
        body: { ...body, useCookie: usesCookie },
      }),
    );
    runtime.cookieLeft = false;
    return reply;
  });

const openSession = (url, body) => async (dispatch, getState, runtime) => {
  const { user, accessToken, refreshToken } = await dispatch(
    askForTokens(url, body),
  );
  const tokens = { accessToken, refreshToken };
  const settings = await dispatch(
    exchange({ url: '/settings', headers: bearer(tokens) }),
  );
  try {
    await dispatch(clearSavedCache());
    await saveTokens(tokens);
  } catch {
    throw localError('device_storage', selectSession(getState()).locale);
  }
  runtime.tokens = tokens;
  dispatch(signedIn({ user, settings }));
  return user;
};

export const signIn = ({ email, password }) =>
  openSession('/auth/login', { email, password });

export const setUpOrganisation = body => openSession('/setup', body);

/** Thunk: signs out at once, and tells the server if it can be reached. */
export const signOut = () => async (dispatch, getState, runtime) => {
  const body = { refreshToken: runtime.tokens?.refreshToken };
  const tellServer = () =>
    dispatch(exchange({ url: '/auth/logout', method: 'POST', body })).catch(
      () => (runtime.cookieLeft = usesCookie),
    );
  await Promise.all([dispatch(endSession()), runtime.signInTurn(tellServer)]);
};
