import { defaultServerUrl } from '../device/environment';
import { readTokens } from '../device/keychain';
import storage from '../device/storage';
import { oneAtATime } from '../oneAtATime';
import { selectSession } from './sessionSlice';

const KEY = 'session';

const readSaved = () =>
  storage
    .getItem(KEY)
    .then(JSON.parse)
    .catch(() => null);

export const hasSavedAccount = async () =>
  Boolean((await readSaved())?.account);

/** Thunk: the session as it was saved, without its user if the tokens are gone. */
export const readSavedSession = () => async (dispatch, getState, runtime) => {
  const { account, ...device } = (await readSaved()) ?? {};
  runtime.tokens = account ? await readTokens().catch(() => null) : null;
  return runtime.tokens ? { ...device, ...account } : device;
};

const serialise = ({ locale, serverUrl, user, settings, unsent }) =>
  JSON.stringify({
    locale,
    // The built-in address is left out, so that a later build can move it.
    ...(serverUrl !== defaultServerUrl && { serverUrl }),
    ...(user && { account: { user, settings, unsent } }),
  });

export const saveSession = session => storage.setItem(KEY, serialise(session));

export const keepSessionSaved = store => {
  let saved = selectSession(store.getState());
  const inTurn = oneAtATime();
  const unsubscribe = store.subscribe(() => {
    const session = selectSession(store.getState());
    if (session === saved) return;
    saved = session;
    inTurn(() => saveSession(session)).catch(() => (saved = null));
  });
  return () => {
    unsubscribe();
    return inTurn();
  };
};
