import { act, fireEvent, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { eventually, phone } from '../../services/testing';
import { ErrorState } from '../components';
import { renderApp } from '../testing/renderApp';
import { newWorkingCity } from '../testing/workingCity';
import { stateFromUrl } from './linking';
import { SCREENS } from './registry';
import { GUEST } from './roles';
import { navigationRef } from './useOpen';

const LAID_OUT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  persist: () => {},
};
const VISITS_TIMEOUT_MS = 5 * 60_000;

let city;
let complaints;
beforeAll(async () => {
  city = await newWorkingCity();
});
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});
afterEach(() => jest.restoreAllMocks());

/** A screen's address with real ids, and without those that it can do without. */
const addressesOf = path => {
  const filled = path.replace(/(\w+)(\/edit)?\/:\w+\??/g, (_, word, edit) => {
    if (!city.records[word]) throw new Error(`Add ${word} to workingCity.js`);
    return `${word}${edit ?? ''}/${city.records[word].id}`;
  });
  return path.endsWith('?')
    ? [filled, filled.replace(/\/[^/]+$/, '')]
    : [filled];
};

const isLoading = store =>
  Object.values(store.getState().api.queries).some(
    query => query.status === 'pending',
  );

const settled = store =>
  eventually(() => {
    if (isLoading(store)) throw new Error('The screen is still loading');
  });

// Maps and charts draw nothing until they are told their size.
const layOut = () =>
  screen.root
    .findAll(({ type, props }) => type === 'View' && props.onLayout)
    .forEach(view => fireEvent(view, 'layout', LAID_OUT));

const faultsOf = async (store, role, { name, load }, address) => {
  const { default: Part } = await load();
  // Without the tabs beneath it, which would be drawn again for each screen.
  const routes = stateFromUrl(`/app/${address}`, role).routes.slice(-1);
  await act(async () => navigationRef.resetRoot({ routes }));
  await eventually(() => screen.UNSAFE_getByType(Part));
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  await settled(store);
  layOut();
  await settled(store);
  const failures = screen
    .UNSAFE_queryAllByType(ErrorState)
    .map(({ props }) => `shows a failure: ${JSON.stringify(props.error)}`);
  return [...complaints.splice(0), ...failures].map(
    fault => `${address}: ${fault}`,
  );
};

test.each([
  [GUEST, 'ar'],
  ['worker', 'ar'],
  ['operator', 'ar'],
  ['admin', 'en'],
])(
  'every screen of the role %s draws without a fault, in %s',
  async (role, locale) => {
    const { store } = await renderApp({ as: city[role], locale });
    const faults = [];
    for (const each of SCREENS.filter(({ roles }) => roles.includes(role))) {
      for (const address of addressesOf(each.path)) {
        faults.push(...(await faultsOf(store, role, each, address)));
      }
    }
    expect(faults).toEqual([]);
  },
  VISITS_TIMEOUT_MS,
);

test('a sheet opens without a complaint', async () => {
  await renderApp({ as: city.admin, locale: 'en', path: '/vehicles/edit' });
  fireEvent.press(await screen.findByRole('button', { name: /^Driver/ }));
  await screen.findByRole('radio', { name: new RegExp(city.worker.user.name) });
  expect(complaints).toEqual([]);
});

test('tapping a notification opens its task, also when the tap starts the app', async () => {
  const worker = await city.add.user('worker');
  const notified = async title => {
    await city.add.task({ title, assigneeUserId: worker.user.id });
    return eventually(() => {
      const shown = phone.notifications.at(-1);
      expect(shown.title + shown.body).toContain(title);
      return shown;
    });
  };
  const opens = async (notification, title) => {
    const { taskId } = JSON.parse(notification.data.json).data;
    await eventually(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'TaskDetail',
        params: { id: taskId },
      }),
    );
    await screen.findByText(title);
  };

  const app = await renderApp({ as: worker });
  const first = await notified('Empty the market bins');
  const second = await notified('Sweep the square');
  phone.tapNotification(first);
  await opens(first, 'Empty the market bins');

  await app.quit();
  phone.launchedBy = second;
  await renderApp();
  await opens(second, 'Sweep the square');
});
