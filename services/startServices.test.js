import { render } from '@testing-library/react-native';
import App from '../App';
import containers from './api/containers';
import { selectMyTasks } from './api/myTasks';
import { shareDownload } from './api/shareDownload';
import tasks from './api/tasks';
import { saveCacheNow } from './cache/savedCache';
import { attachPhotos, typeNote } from './outbox';
import { selectDraft } from './outbox/drafts';
import { launchWorker, PHOTO } from './outbox/testing/workerPhone';
import { signIn, signOut } from './session';
import * as services from './startServices';
import {
  afterTest,
  eventually,
  launchServices,
  newOrganisation,
  phone,
  preparePhone,
} from './testing';

const stored = () => [...phone.storage.values()].join();

let org;
beforeAll(async () => {
  org = await newOrganisation();
});

test('a shift goes on when Android takes the screens down', async () => {
  const worker = await org.add.user('worker');
  await worker.post('/shifts/start', {});
  await preparePhone({ as: worker });
  const started = jest.spyOn(services, 'startServices');
  afterTest(() => started.mockRestore());
  const first = render(<App />);
  afterTest(started.mock.results[0].value);
  await eventually(() => expect(phone.foregroundService).not.toBeNull());
  first.unmount();

  await org.add.task({ assigneeUserId: worker.user.id });
  await eventually(() => expect(phone.notifications).toHaveLength(1));
  expect(phone.foregroundService).not.toBeNull();
  afterTest(render(<App />).unmount);
  expect(started).toHaveBeenCalledTimes(1);
});

test("a supervisor who becomes a worker loses the city and gets a worker's services", async () => {
  const container = await org.add.container();
  const user = await org.add.user('operator');
  const app = await launchServices({ as: user });
  await app.dispatch(containers.endpoints.all.initiate({ filters: {} }));
  await app.dispatch(saveCacheNow());
  expect(stored()).toContain(container.id);

  await org.admin.patch(`/users/${user.user.id}`, { role: 'worker' });
  await eventually(() =>
    expect(selectMyTasks(app.store.getState())).toEqual([]),
  );
  await user.post('/shifts/start', {});
  await eventually(() => expect(phone.foregroundService).not.toBeNull());
  await app.dispatch(saveCacheNow());
  expect(stored()).not.toContain(container.id);

  await org.admin.patch(`/users/${user.user.id}`, { role: 'operator' });
  await eventually(() => expect(phone.foregroundService).toBeNull());
});

test("a change of team while the app is closed drops the last team's tasks", async () => {
  const team = await org.add.team();
  const task = await org.add.task({ assigneeTeamId: team.id });
  const worker = await org.add.user('worker', { teamId: team.id });
  const app = await launchWorker({ as: worker });
  await app.dispatch(tasks.endpoints.one.initiate(task.id));
  await app.quit();
  expect(stored()).toContain(task.title);

  await org.admin.patch(`/users/${worker.user.id}`, { teamId: null });
  await launchWorker();
  await eventually(() => expect(stored()).not.toContain(task.title));
});

test('signing out removes downloaded files', async () => {
  const app = await launchServices({ as: org.admin });
  await app.dispatch(shareDownload({ url: '/users', fileName: 'users.json' }));
  expect(phone.files.size).toBe(1);
  await app.dispatch(signOut());
  await app.quit();
  expect(phone.files.size).toBe(0);
});

test('a sign-in that ends behind the camera loses no typed note', async () => {
  const task = await org.add.task({ assigneeUserId: org.worker.user.id });
  const app = await launchWorker({ as: org.worker });
  await app.dispatch(typeNote(task.id, 'Lid is cracked'));
  phone.photos = [PHOTO];
  const attaching = app.dispatch(attachPhotos(task.id, 'camera'));
  await app.dispatch(signOut());
  await attaching;

  await app.dispatch(signIn(org.worker));
  await eventually(() => expect(app.store.getState().outbox.loaded).toBe(true));
  expect(selectDraft(app.store.getState(), task.id).note).toBe(
    'Lid is cracked',
  );
});
