import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import * as picker from 'react-native-image-picker';
import { MAX_PHOTO_BYTES } from '../../domain/fieldLimits';
import { saveCacheNow } from '../../services/cache/savedCache';
import {
  addRoute,
  eventsOf,
  kill,
  PHOTO,
} from '../../services/outbox/testing/workerPhone';
import { changeLocale } from '../../services/session';
import {
  eventually,
  faults,
  network,
  newOrganisation,
  phone,
} from '../../services/testing';
import renderApp from '../testing/renderApp';

let org;
let worker;
beforeAll(async () => {
  org = await newOrganisation();
});
beforeEach(async () => {
  worker = await org.add.user('worker');
});

const mine = fields =>
  org.add.task({ assigneeUserId: worker.user.id, ...fields });
const stored = task => org.operator.get(`/tasks/${task.id}`);
const press = async (label, inside = screen) => {
  await eventually(() => expect(inside.getByLabelText(label)).toBeEnabled());
  fireEvent.press(inside.getByLabelText(label));
};
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const openDetail = task => renderApp({ as: worker, path: `/tasks/${task.id}` });

test('an urgent task rings, joins the list, and opens from its notification', async () => {
  await mine({ title: 'Sweep the square' });
  await renderApp({ as: worker });
  await screen.findByText('Sweep the square');
  const urgent = await mine({ title: 'Spill on the road', priority: 'urgent' });
  expect(urgent.status).toBe('assigned');

  await screen.findByText('Spill on the road');
  const rung = await eventually(() => {
    const found = phone.notifications.find(
      ({ title }) => title === 'Urgent task',
    );
    expect(found.body).toBe('Spill on the road');
    return found;
  });
  await screen.findByLabelText('Notifications: 2');
  phone.tapNotification(rung);
  await screen.findByText(urgent.reference);
  await eventually(async () =>
    expect(await worker.get('/notifications/count')).toEqual({ count: 1 }),
  );
});

test('Start and Done made offline survive a restart and arrive in order', async () => {
  const task = await mine();
  const app = await renderApp({ as: worker });
  await screen.findByText(task.title);
  await app.dispatch(saveCacheNow());
  network.goOffline();
  await press('Start');
  await screen.findByText('Not sent yet');
  await kill(app);

  await renderApp();
  await press('Done');
  await screen.findByText('All done for today');
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('2 to send')).toBeOnTheScreen();
  expect((await stored(task)).status).toBe('assigned');

  network.goOnline();
  await screen.findByText('All sent');
  const events = await eventsOf(org.operator, task);
  expect(events.map(event => event.toStatus)).toEqual([
    'assigned',
    'in_progress',
    'done',
  ]);
});

test('the reason "no" is refused beside its field, and a preset is taken', async () => {
  const task = await mine();
  await renderApp({ as: worker });
  await press('Start');
  await screen.findByText('In progress');
  await press('Blocked');
  await type('Reason', 'no');
  await press('Mark as blocked');
  await screen.findByText('Give a reason of at least 5 characters');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('no');

  await press('Gate locked');
  await press('Mark as blocked');
  await screen.findByLabelText('Resume');
  await eventually(async () =>
    expect((await stored(task)).blockedReason).toBe('Gate locked'),
  );
  expect(await eventsOf(org.operator, task)).toHaveLength(3);
});

test('switching to Arabic mirrors the screen at once, and keeps the queue', async () => {
  const task = await mine();
  const app = await renderApp({ as: worker });
  await screen.findByText(task.title);
  network.goOffline();
  await press('Start');
  await press('Done');
  await screen.findByText('2 to send');

  await app.dispatch(changeLocale('ar'));
  await screen.findByText('2 بانتظار الإرسال');
  const directions = screen.root
    .findAll(node => StyleSheet.flatten(node.props.style)?.direction)
    .map(node => StyleSheet.flatten(node.props.style).direction);
  expect(directions[0]).toBe('rtl');
  network.goOnline();
  await screen.findByText('أُرسل الكل');
  expect((await stored(task)).status).toBe('done');
});

test('the task and its note come back after the app is killed behind the camera', async () => {
  const task = await mine();
  const app = await renderApp({ as: worker });
  fireEvent.press(await screen.findByText(task.title));
  await type('Note', 'Lid is cracked');
  const camera = jest
    .spyOn(picker, 'launchCamera')
    .mockReturnValueOnce(new Promise(() => {}));
  await press('Take a photo');
  await eventually(() => expect(camera).toHaveBeenCalled());
  await kill(app);

  await renderApp();
  await screen.findByText(task.reference);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lid is cracked');
});

test('a refused camera or a photo over 15 MB is explained, and the note is still saved', async () => {
  const task = await mine();
  await openDetail(task);
  await type('Note', 'Lid is cracked');
  phone.permissions.camera = false;
  await press('Take a photo');
  await screen.findByText(/The camera is not allowed/);

  phone.photos = [
    { name: 'huge.jpg', content: Buffer.alloc(MAX_PHOTO_BYTES + 1) },
    PHOTO,
  ];
  await press('Choose photos');
  await screen.findByText(/This photo is over 15 MB/);
  await press('Send');
  await eventually(async () => {
    const [, ...events] = await eventsOf(org.operator, task);
    expect(events.map(event => event.note ?? event.kind).sort()).toEqual([
      'Lid is cracked',
      'photo',
    ]);
  });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test("a route's stops are ticked offline, and Done asks about those left", async () => {
  const route = await addRoute(org, ['R-1', 'R-2', 'R-3']);
  const task = await mine({ routeId: route.id });
  await renderApp({ as: worker });
  await screen.findByText(task.title);
  network.goOffline();
  await press('Start');
  await press('Stop 1 done');
  fireEvent.press(await screen.findByText('Next: R-2'));
  await press('Stop 3: R-3');
  await screen.findByText('Stop done: R-3');
  await press('Done');
  await screen.findByText('1 stop is not ticked');
  await press('Finish anyway');
  network.goOnline();

  await eventually(async () => {
    const { status, stops } = await stored(task);
    expect([status, ...stops.map(stop => Boolean(stop.doneAt))]).toEqual([
      'done',
      true,
      false,
      true,
    ]);
  });
});

test('the outbox explains a conflict, and sends a refused action again', async () => {
  const [cancelled, refused] = [await mine(), await mine()];
  await renderApp({ as: worker });
  await screen.findByText(refused.title);
  network.goOffline();
  for (const { id } of [cancelled, refused])
    await press('Start', within(screen.getByTestId(`task-${id}`)));
  await screen.findByText('2 to send');
  await org.operator.delete(`/tasks/${cancelled.id}`);
  network.intercept(
    new RegExp(`POST /tasks/${refused.id}`),
    faults.refuse(403, 'forbidden'),
  );
  network.goOnline();

  await screen.findByText('2 updates need your attention');
  await press('Review');
  await screen.findByText(/Another user closed the task first/);
  expect(screen.getByText('Your role does not allow this')).toBeOnTheScreen();
  await press('Got it');
  await press('Send again');
  await eventually(() =>
    expect(screen.queryByText('Needs your attention')).not.toBeOnTheScreen(),
  );
  await eventually(async () =>
    expect((await stored(refused)).status).toBe('in_progress'),
  );
});

test('signing out with unsent work warns first', async () => {
  const task = await mine();
  await renderApp({ as: worker });
  await screen.findByText(task.title);
  network.goOffline();
  await press('Start shift');
  await screen.findByText(/On shift since/);
  await press('Profile');
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText(/1 update has not been sent/);
});

test('a day that cannot be loaded does not look empty', async () => {
  network.intercept(/GET \/my-tasks/, faults.serverError, { times: Infinity });
  await renderApp({ as: worker });
  await screen.findByText('Could not load this');
  expect(screen.queryByText('No tasks for today')).toBeNull();
});
