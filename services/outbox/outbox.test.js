import { saveCacheNow } from '../cache/savedCache';
import storage from '../device/storage';
import { retryRequested } from '../live/connectionSlice';
import { signIn, signOut } from '../session';
import {
  eventually,
  faults,
  network,
  newOrganisation,
  phone,
} from '../testing';
import { discardEntry, sendDraft, typeNote } from '.';
import { eventsOf, kill, launchWorker } from './testing/workerPhone';

const EVENTS = /POST \/tasks\/.*\/events/;
const PHOTOS = /POST \/tasks\/.*\/photos/;

let org;
let colleague;
beforeAll(async () => {
  org = await newOrganisation();
  colleague = await org.add.user('worker');
});

const mine = fields =>
  org.add.task({ assigneeUserId: org.worker.user.id, ...fields });
const launch = () => launchWorker({ as: org.worker });
const stored = task => org.operator.get(`/tasks/${task.id}`);
/** What followed the task's assignment. */
const history = async task =>
  (await eventsOf(org.operator, task))
    .slice(1)
    .map(({ kind, toStatus }) => (kind === 'move' ? toStatus : kind));

/** Skips the pauses between tries. */
const hurry = (app, check) =>
  eventually(() => {
    app.dispatch(retryRequested());
    check();
  });

test('a Done and a photo whose replies are lost three times are stored once', async () => {
  const task = await mine();
  const app = await launch();
  await app.move(task, 'in_progress');
  await app.drained();
  network.intercept(EVENTS, faults.loseReply, { times: 3 });
  network.intercept(PHOTOS, faults.loseReply, { times: 3 });
  await app.attach(task);
  await app.move(task, 'done');

  await hurry(app, () =>
    expect(app.states()).toEqual(['sent', 'sent', 'sent']),
  );
  expect([network.count(EVENTS), network.count(PHOTOS)]).toEqual([5, 4]);
  expect((await history(task)).sort()).toEqual([
    'done',
    'in_progress',
    'photo',
  ]);
  expect((await stored(task)).photoCount).toBe(1);
  await eventually(() => expect(phone.files.size).toBe(0));
});

test("an action outlives a server error, a Wi-Fi portal's page and a restart", async () => {
  const task = await mine();
  let app = await launch();
  network.intercept(EVENTS, faults.serverError);
  const leavePortal = network.intercept(EVENTS, faults.portal, {
    times: Infinity,
  });
  await app.move(task, 'in_progress');
  await hurry(app, () => expect(network.count(EVENTS)).toBeGreaterThan(2));
  await kill(app);

  app = await launchWorker();
  expect(app.states()).toEqual(['waiting']);
  leavePortal();
  await hurry(app, () => expect(app.states()).toEqual(['sent']));
  expect(await history(task)).toEqual(['in_progress']);
});

test('a Done for a task cancelled meanwhile is a conflict, and holds up nothing', async () => {
  const [first, second] = [await mine(), await mine()];
  await org.worker.post(`/tasks/${first.id}/events`, {
    toStatus: 'in_progress',
  });
  const app = await launch();
  network.goOffline();
  await app.move(first, 'done');
  await app.move(second, 'in_progress', 'done');
  await org.operator.delete(`/tasks/${first.id}`);
  network.goOnline();

  await app.drained();
  expect(app.states()).toEqual(['notApplied', 'sent', 'sent']);
  expect(app.shown(first)).toMatchObject({
    status: 'cancelled',
    needsAttention: true,
  });
  expect((await stored(second)).status).toBe('done');
});

test('the queue drains on its timer and on returning, whatever NetInfo says', async () => {
  const task = await mine();
  const app = await launch();
  network.goOffline();
  await app.move(task, 'in_progress');
  await eventually(() => expect(network.count(EVENTS)).toBeGreaterThan(0));
  network.goOnline({ silently: true });
  await app.drained();

  network.goOffline();
  await app.move(task, 'done');
  await hurry(app, () => expect(network.count(EVENTS)).toBeGreaterThan(10));
  network.goOnline({ silently: true });
  phone.setAppState('active');
  await app.drained();
  expect(await history(task)).toEqual(['in_progress', 'done']);
});

test("a new team's old tasks replace the last team's, whose queued work still lands", async () => {
  const [before, after] = [await org.add.team(), await org.add.team()];
  const member = await org.add.user('worker', { teamId: before.id });
  const dueAt = new Date(Date.now() - 86_400_000).toISOString();
  const old = await org.add.task({ assigneeTeamId: before.id });
  const waiting = await org.add.task({ assigneeTeamId: after.id, dueAt });
  const app = await launchWorker({ as: member });
  network.goOffline();
  await app.move(old, 'in_progress', 'done');
  await org.admin.patch(`/users/${member.user.id}`, { teamId: after.id });
  network.goOnline();

  await app.drained();
  await eventually(() =>
    expect(app.tasks().map(task => task.id)).toEqual([waiting.id]),
  );
  expect((await stored(old)).status).toBe('done');
});

test('work done offline before a reassignment counts for its worker, at its own time', async () => {
  const task = await mine();
  const app = await launch();
  network.goOffline();
  await app.move(task, 'in_progress', 'done');
  await org.operator.patch(`/tasks/${task.id}`, {
    assigneeUserId: colleague.user.id,
  });
  network.goOnline();

  await app.drained();
  expect(app.states()).toEqual(['conflict', 'conflict']);
  expect(await stored(task)).toMatchObject({
    completedBy: org.worker.user.id,
    completedAt: app.actions()[1].body.at,
  });
  expect((await eventsOf(org.operator, task)).at(-1).conflictNote).toBe(
    'changed by another user',
  );
  await eventually(() => expect(app.shown(task)).toBeUndefined());
});

test('a slow photo holds up no move, and a file that is no photo loses no note', async () => {
  const task = await mine();
  const app = await launch();
  const upload = network.holdReply(PHOTOS);
  await app.dispatch(typeNote(task.id, 'Lid is cracked'));
  await app.attach(task, { name: 'a.jpg', content: 'plain text' });
  await app.attach(task);
  await app.move(task, 'in_progress', 'done');
  await eventually(() =>
    expect(app.states()).toEqual([
      'sent',
      'sent',
      'waiting',
      'waiting',
      'sent',
    ]),
  );

  upload.release();
  await app.drained();
  const refused = app.actions()[2];
  expect(refused).toMatchObject({
    state: 'refused',
    error: { code: 'not_an_image' },
  });
  expect(await history(task)).toEqual(['in_progress', 'note', 'done', 'photo']);
  await app.dispatch(discardEntry(refused));
  await eventually(() => expect(phone.files.size).toBe(0));
});

test('an action that the server keeps failing on holds up only its own task', async () => {
  const [cursed, other] = [await mine(), await mine()];
  const app = await launch();
  const mend = network.intercept(
    new RegExp(`POST /tasks/${cursed.id}`),
    faults.serverError,
    { times: Infinity },
  );
  await app.move(cursed, 'in_progress', 'done');
  await app.move(other, 'in_progress');
  await hurry(app, () =>
    expect(app.states()).toEqual(['waiting', 'waiting', 'sent']),
  );
  mend();
  await hurry(app, () =>
    expect(app.states()).toEqual(['sent', 'sent', 'sent']),
  );
  expect(await history(cursed)).toEqual(['in_progress', 'done']);
});

test('delivered work is not undone by the older cache that a restart begins with', async () => {
  const task = await mine();
  let app = await launch();
  await app.dispatch(saveCacheNow());
  network.intercept(/GET \/(changes|my-tasks)/, faults.dropRequest, {
    times: Infinity,
  });
  app.dispatch(retryRequested());
  await app.move(task, 'in_progress');
  await app.drained();
  await kill(app);

  app = await launchWorker();
  expect(app.shown(task)).toMatchObject({ status: 'in_progress', version: 1 });
});

test('a double tap queues one move, and a full disk queues none', async () => {
  const task = await mine();
  const app = await launch();
  network.goOffline();
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await expect(app.move(task, 'in_progress')).rejects.toMatchObject({
    code: 'device_storage',
  });
  expect(app.shown(task).status).toBe('assigned');

  await Promise.all([
    app.move(task, 'in_progress'),
    app.move(task, 'in_progress'),
  ]);
  expect(app.states()).toEqual(['waiting']);
});

test('the queue outlasts a sign-out, and is never sent as another user', async () => {
  const task = await mine();
  const app = await launch();
  network.goOffline();
  await app.move(task, 'in_progress');
  await app.attach(task);
  await app.dispatch(sendDraft(app.shown(task)));
  await app.dispatch(signOut());
  network.goOnline();

  await app.dispatch(signIn(colleague));
  await eventually(() => expect(app.store.getState().outbox.loaded).toBe(true));
  expect(app.actions()).toEqual([]);
  await app.dispatch(signOut());
  expect(await history(task)).toEqual([]);

  await app.dispatch(signIn(org.worker));
  await eventually(() => expect(app.states()).toEqual(['sent', 'sent']));
  await app.dispatch(signOut());
  await eventually(() =>
    expect(
      [...phone.storage.keys()].filter(key => key.startsWith('outbox')),
    ).toEqual([]),
  );
});

test('an action has coordinates only with the permission, the switch and a fine fix', async () => {
  const container = await org.add.container();
  phone.location = { lat: container.lat + 0.002, lng: container.lng };
  const finish = async app => {
    const task = await mine({ containerId: container.id });
    await eventually(() => expect(app.shown(task)).toBeDefined());
    await app.move(task, 'in_progress', 'done');
    await app.drained();
    const { siteCheck, siteDistanceM } = await stored(task);
    return [siteCheck, siteDistanceM];
  };
  const app = await launch();
  expect(await finish(app)).toEqual(['off_site', 222]);
  phone.location = { ...phone.location, accuracyM: 2000 };
  expect(await finish(app)).toEqual(['unverified', null]);
  phone.location = { ...phone.location, accuracyM: 5 };
  phone.permissions.location = false;
  expect(await finish(app)).toEqual(['unverified', null]);
  phone.permissions.location = true;
  await org.worker.patch('/me', { shareLocation: false });
  await eventually(() => expect(app.session().user.shareLocation).toBe(false));
  expect(await finish(app)).toEqual(['unverified', null]);
});

test('a draft on a task that is given to another still reaches its timeline', async () => {
  const task = await mine();
  const app = await launch();
  await eventually(() => expect(app.shown(task)).toBeDefined());
  await app.dispatch(typeNote(task.id, 'The lid is cracked'));
  await org.operator.patch(`/tasks/${task.id}`, {
    assigneeUserId: colleague.user.id,
  });
  await eventually(async () =>
    expect(await eventsOf(org.operator, task)).toContainEqual(
      expect.objectContaining({ note: 'The lid is cracked' }),
    ),
  );
  expect(app.store.getState().outbox.drafts).toEqual({});
});
