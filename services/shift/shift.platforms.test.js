import { Platform } from 'react-native';
import { HOUR_MS } from '../../domain/time';
import { kill, launchWorker } from '../outbox/testing/workerPhone';
import { signOut, updateProfile } from '../session';
import { eventually, network, newOrganisation, phone } from '../testing';
import { endShift, startShift, useShift } from '.';
import { selectShiftStart } from './currentShift';

let org;
beforeAll(async () => {
  org = await newOrganisation();
});

const launch = async options => {
  const app = await launchWorker(options);
  const { result } = app.watch(() => useShift(Date.now()));
  const reaches = tracking =>
    eventually(() => expect(result.current.tracking).toBe(tracking));
  return { ...app, reaches };
};
const latitudesOf = async ({ user }) =>
  (
    await org.sql(
      `select lat from worker_positions where user_id = '${user.id}' order by at`,
    )
  ).map(row => row.lat);

/** What Android's notification says of location. iOS has none. */
const serviceSays = words =>
  eventually(() =>
    expect(phone.foregroundService?.body).toEqual(
      Platform.OS === 'android' ? expect.stringContaining(words) : undefined,
    ),
  );

/** Moves the phone once the next position is due. */
const driveTo = lat => {
  const later = Date.now() + 20_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later + lat * 20_000);
  phone.moveTo({ lat, lng: 46 });
  clock.mockRestore();
};

test('a shift worked offline arrives whole, with its positions in one batch', async () => {
  const worker = await org.add.user('worker');
  let app = await launch({ as: worker });
  network.goOffline();
  driveTo(20);
  phone.location = { lat: 21, lng: 46 };
  await Promise.all([app.dispatch(startShift()), app.dispatch(startShift())]);
  await app.reaches('on');
  expect(Boolean(phone.foregroundService)).toBe(Platform.OS === 'android');
  phone.moveTo({ lat: 21.5, lng: 46 });
  await new Promise(resolve => setTimeout(resolve, 5));
  driveTo(22);
  await eventually(() =>
    expect(Object.keys(app.store.getState().outbox.entries)).toHaveLength(3),
  );
  phone.location = { lat: 23, lng: 46 };
  await kill(app);

  app = await launch();
  await app.reaches('on');
  await app.dispatch(endShift());
  await app.reaches('off');
  expect(phone.foregroundService).toBeNull();
  driveTo(24);
  network.goOnline();

  await eventually(async () =>
    expect(await latitudesOf(worker)).toEqual([21, 22, 23]),
  );
  await app.drained();
  expect(network.count(/worker-positions/)).toBe(1);
  const [start, end] = app.actions().map(entry => entry.body.at);
  expect((await worker.get('/shifts')).items).toMatchObject([
    { startedAt: start, endedAt: end },
  ]);
});

test('sharing follows the permission, the switch and the sign-in', async () => {
  const worker = await org.add.user('worker');
  phone.permissions.location = false;
  const app = await launch({ as: worker });
  await app.dispatch(startShift());
  await app.reaches('denied');
  await serviceSays('not shared');
  await app.drained();
  expect((await worker.get('/shifts/current')).shift).not.toBeNull();

  phone.permissions.location = true;
  phone.setAppState('active');
  await app.reaches('on');
  await eventually(async () =>
    expect(await latitudesOf(worker)).toHaveLength(1),
  );
  await app.dispatch(updateProfile({ shareLocation: false }));
  await app.reaches('off');
  await serviceSays('not shared');
  await app.dispatch(updateProfile({ shareLocation: true }));
  await app.reaches('on');
  await serviceSays('can see where you are');
  await app.dispatch(signOut());
  await app.reaches('off');
  expect(phone.foregroundService).toBeNull();
});

test('a shift begun or ended elsewhere is followed, and a forgotten one closes', async () => {
  const worker = await org.add.user('worker');
  const app = await launch({ as: worker });
  const { startedAt } = await worker.post('/shifts/start', {});
  await app.reaches('on');
  const after = hours =>
    selectShiftStart(
      app.store.getState(),
      Date.parse(startedAt) + hours * HOUR_MS,
    );
  expect([after(11.9), after(12)]).toEqual([startedAt, null]);

  await worker.post('/shifts/end', {});
  await app.reaches('off');
});

test('what changes while the app is in the background starts on its return', async () => {
  const worker = await org.add.user('worker');
  const app = await launch({ as: worker });
  phone.setAppState('background');
  await worker.post('/shifts/start', {});
  await eventually(() =>
    expect(selectShiftStart(app.store.getState(), Date.now())).not.toBeNull(),
  );
  expect(await latitudesOf(worker)).toEqual([]);
  expect(phone.foregroundService).toBeNull();
  phone.setAppState('active');
  await app.reaches('on');

  phone.setAppState('background');
  await worker.patch('/me', { shareLocation: false });
  await app.reaches('off');
  await serviceSays('not shared');
  await worker.patch('/me', { shareLocation: true });
  await eventually(() => expect(app.session().user.shareLocation).toBe(true));
  phone.setAppState('active');
  await app.reaches('on');
});
