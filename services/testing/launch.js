import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { api } from '../api/base';
import { saveTokens } from '../device/keychain';
import storage from '../device/storage';
import { selectSession } from '../session';
import { saveSession } from '../session/savedSession';
import { startServices } from '../startServices';
import { createStore } from '../store';
import { afterTest } from './cleanups';
import { serverUrl } from './network';
import { anonymous } from './organisation';

/** Waits until `check` stops throwing, letting React render meanwhile. */
export const eventually = check => waitFor(check, { interval: 20 });

/**
 * Leaves the phone as a sign-in by `as` would. Without `as` it keeps what an
 * earlier launch saved, and on a new phone it only sets the server's address.
 */
export const preparePhone = async ({ as, locale } = {}) => {
  if (!as) {
    if (await storage.getItem('session')) return;
    await saveSession({ serverUrl, locale: locale ?? 'en' });
    return;
  }
  if (locale) await as.patch('/me', { locale });
  const { email, password } = as;
  const [{ user, ...tokens }, settings] = await Promise.all([
    anonymous.post('/auth/login', { email, password }),
    as.get('/settings'),
  ]);
  await saveTokens(tokens);
  await saveSession({
    serverUrl,
    locale: user.locale,
    user,
    settings,
    unsent: {},
  });
};

/** A store whose services run until `stop()`, and whose requests end with the test. */
export const startStore = () => {
  const store = createStore();
  afterTest(() => store.dispatch(api.util.resetApiState()));
  return { store, stop: startServices(store) };
};

/**
 * Starts the services with no screens. `watch(useSomething)` mounts a hook and gives
 * `{result, rerender, unmount}`. For a restart, `await quit()` and launch without `as`.
 */
export const launchServices = async options => {
  await preparePhone(options);
  const { store, stop } = startStore();
  const session = () => selectSession(store.getState());
  const hooks = [];
  const wrapper = ({ children }) => (
    <Provider store={store}>{children}</Provider>
  );
  const watch = (useHook, initialProps) => {
    hooks.push(renderHook(useHook, { wrapper, initialProps }));
    return hooks.at(-1);
  };
  const quit = () => {
    hooks.splice(0).forEach(hook => hook.unmount());
    return stop();
  };
  afterTest(quit);
  await eventually(() => expect(session().status).not.toBe('restoring'));
  return { store, dispatch: store.dispatch, session, watch, quit };
};
