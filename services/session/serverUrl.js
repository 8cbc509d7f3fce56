import { allowsPlainHttp } from '../device/environment';
import { localError } from '../http/errors';
import { exchange } from '../http/exchange';
import { selectSession, serverChosen } from './sessionSlice';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** Thunk, for the sign-in screen: moves to another server once it has answered. */
export const changeServerUrl = typed => async (dispatch, getState) => {
  const { locale, user } = selectSession(getState());
  const refuse = code =>
    localError(code, locale, { status: 422, field: 'serverUrl' });
  // Tokens are good for one server, and must never be sent to another.
  if (user) throw refuse('forbidden');

  const match = ADDRESS.exec(typed.trim());
  if (!match) throw refuse('invalid_server_url');
  const [, scheme = 'https', host, port = '', path = ''] = match;
  if (scheme.toLowerCase() === 'http' && !allowsPlainHttp()) {
    throw refuse('https_required');
  }
  // People paste the address of the browser app, which is under /app/.
  const base = path.replace(/\/app(\/.*)?$/, '').replace(/\/+$/, '');
  const origin = `${scheme}://${host}${port}`.toLowerCase() + base;

  const reply = await dispatch(exchange({ origin, url: '/setup' })).catch(
    () => null,
  );
  if (typeof reply?.open !== 'boolean') throw refuse('no_server');
  dispatch(serverChosen(origin));
  return origin;
};
