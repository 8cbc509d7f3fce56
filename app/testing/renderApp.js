import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { selectSession } from '../../services/session';
import {
  afterTest,
  eventually,
  preparePhone,
  startStore,
} from '../../services/testing';

/**
 * Renders the real app against the test server, signed in as the client `as` and
 * opened at `path` (such as `/tasks`). For a restart, `await quit()` and render
 * again without `as`; on a new phone that gives the sign-in screen.
 */
export const renderApp = async ({ as, locale, path } = {}) => {
  await preparePhone({ as, locale });
  const { store, stop } = startStore();
  const { unmount } = render(
    <App store={store} initialUrl={path ? `/app${path}` : ''} />,
  );
  let quitting;
  const quit = () => {
    if (!quitting) unmount();
    return (quitting ??= stop());
  };
  afterTest(quit);
  await eventually(() => {
    expect(selectSession(store.getState()).status).not.toBe('restoring');
    expect(screen.queryAllByText(/./).length).toBeGreaterThan(0);
  });
  return { store, dispatch: store.dispatch, quit };
};

export default renderApp;
