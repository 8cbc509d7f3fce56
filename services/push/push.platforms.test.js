import { Platform } from 'react-native';
import { changesReceived } from '../live/changes';
import { signOut, updateProfile } from '../session';
import {
  afterTest,
  eventually,
  launchServices,
  network,
  newOrganisation,
  phone,
} from '../testing';
import PushGateway from './PushGateway';

const shownTaskIds = () =>
  phone.notifications.map(({ data }) => JSON.parse(data.json).data.taskId);

let org;
const assign = fields =>
  org.add.task({ assigneeUserId: org.worker.user.id, ...fields });
beforeEach(async () => {
  org = await newOrganisation();
});

test('each notification is shown once, whether it came live or was missed', async () => {
  const first = await launchServices({ as: org.worker });
  const live = await assign({ title: 'Bin <b>7</b>' });
  await eventually(() => expect(shownTaskIds()).toEqual([live.id]));
  const { title, body } = phone.notifications[0];
  expect(title + body).toContain(
    Platform.OS === 'android' ? 'Bin &lt;b&gt;7' : 'Bin <b>7',
  );
  await first.quit();

  const missed = await assign();
  await launchServices();
  await eventually(() => expect(shownTaskIds()).toContain(missed.id));
  network.goOffline();
  const whileOffline = await assign();
  network.goOnline();
  await eventually(() =>
    expect(shownTaskIds()).toEqual([live.id, missed.id, whileOffline.id]),
  );
});

test.each([[{ pushEnabled: false }], [{ mutedKinds: ['task_assigned'] }]])(
  'nothing is shown with %j, then or later',
  async switches => {
    const app = await launchServices({ as: org.worker });
    await app.dispatch(updateProfile(switches));
    await assign();
    await eventually(() =>
      expect(phone.storage.has(`notified:${org.worker.user.id}`)).toBe(true),
    );
    await app.dispatch(updateProfile({ pushEnabled: true, mutedKinds: [] }));
    const wanted = await assign();
    await eventually(() => expect(shownTaskIds()).toEqual([wanted.id]));
  },
);

test('with notifications denied, only the app hears', async () => {
  phone.permissions.notifications = false;
  const heard = jest.fn();
  afterTest(PushGateway.onReceive(heard));
  const app = await launchServices({ as: org.worker });
  await assign();
  await eventually(() => expect(heard).toHaveBeenCalledTimes(1));
  await app.quit();
  expect(phone.notifications).toEqual([]);
});

test('a tap is reported once, also when it launched the app', async () => {
  const first = await launchServices({ as: org.worker });
  const tasks = [await assign(), await assign()];
  await eventually(() => expect(phone.notifications).toHaveLength(2));
  await first.quit();

  phone.launchedBy = phone.notifications[0];
  await launchServices();
  const opened = [];
  afterTest(PushGateway.onOpen(({ data }) => opened.push(data.taskId)));
  await eventually(() => expect(opened).toHaveLength(1));
  phone.notifications.forEach(phone.tapNotification);
  expect(opened).toEqual(tasks.map(task => task.id));
});

test('the tray keeps the newest 20, and none after a sign-out', async () => {
  const app = await launchServices({ as: org.worker });
  const ids = Array.from({ length: 60 }, (_, index) => `n${index}`);
  for (const id of ids) {
    const record = { id, title: 'New task', data: {} };
    app.dispatch(changesReceived([{ type: 'notification', id, record }]));
  }
  await eventually(() =>
    expect(phone.notifications.map(({ id }) => id)).toEqual(ids.slice(-20)),
  );
  await app.dispatch(signOut());
  await app.quit();
  expect(phone.notifications).toEqual([]);
});
