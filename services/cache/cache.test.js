import { api, derivedFrom } from '../api/base';
import containers from '../api/containers';
import tasks from '../api/tasks';
import zones from '../api/zones';
import { useConnection } from '../connection';
import storage from '../device/storage';
import { changesReceived } from '../live/changes';
import { changeLocale } from '../session';
import {
  eventually,
  launchServices,
  network,
  newOrganisation,
  phone,
} from '../testing';
import { openChunks } from './chunks';

const { useOpenTasksQuery } = api.injectEndpoints({
  endpoints: build => ({
    openTasks: build.query({
      query: () => '/tasks?status=open',
      providesTags: derivedFrom('task'),
    }),
  }),
});

const idsOf = hook => hook.result.current.items.map(item => item.id);
const loaded = (hook, count) =>
  eventually(() => {
    expect(hook.result.current.isFetching).toBe(false);
    expect(hook.result.current.items.length).toBe(count);
  });

const addContainers = (org, zone, count) =>
  org.sql(`
    insert into containers (org_id, code, type, capacity_l, lat, lng, zone_id)
    select '${org.id}', 'حاوية-' || n, 'bin1100', 1100, 24.75, 46.65, '${zone.id}'
    from generate_series(1, ${count}) n`);

const copyTask = (org, task, count) =>
  org.sql(`
    insert into tasks (org_id, id, title, service_type, priority, zone_id, contract_day, due_at, status)
    select org_id, gen_random_uuid(), 'تفريغ الحاوية ' || n, service_type, priority, zone_id, contract_day, due_at, status
    from tasks, generate_series(1, ${count}) n where id = '${task.id}'`);

let org;
beforeEach(async () => {
  org = await newOrganisation();
});

test('5,000 containers and 5,000 tasks are there after a cold start offline', async () => {
  const task = await org.add.task();
  await addContainers(org, { id: task.zoneId }, 5000);
  await copyTask(org, task, 4999);
  const show = app => [
    app.watch(() => containers.useAll()),
    app.watch(() => tasks.useAll()),
  ];
  const first = await launchServices({ as: org.operator });
  const before = show(first);
  for (const list of before) await loaded(list, 5000);
  const seen = before.map(list => JSON.stringify(list.result.current.items));
  await first.quit();
  for (const value of phone.storage.values())
    expect(Buffer.byteLength(value)).toBeLessThan(1e6);

  network.goOffline();
  const app = await launchServices();
  const after = show(app);
  expect(
    after.map(
      (list, index) =>
        JSON.stringify(list.result.current.items) === seen[index],
    ),
  ).toEqual([true, true]);
  const connection = app.watch(useConnection).result;
  await eventually(() => expect(connection.current.online).toBe(false));
  expect(connection.current.lastSyncedAt).not.toBeNull();
  expect(app.session().status).toBe('signedIn');
  // Seen only as a row, yet it opens.
  expect(app.watch(() => tasks.useOne(task.id)).result.current.record).toEqual(
    task,
  );

  await org.add.container();
  network.goOnline();
  await loaded(after[0], 5001);
});

test('the feed changes, adds and removes records in place, with no refetch', async () => {
  const [changing, steady, leaving] = await Promise.all(
    ['A', 'B', 'C'].map(code => org.add.container({ code })),
  );
  const app = await launchServices({ as: org.operator });
  const all = app.watch(() => containers.useAll());
  await loaded(all, 3);
  const untouched = all.result.current.items[1];

  await org.admin.patch(`/containers/${changing.id}`, { capacityL: 900 });
  await org.admin.delete(`/containers/${leaving.id}`);
  const joining = await org.add.container();
  await eventually(() =>
    expect(idsOf(all)).toEqual([changing.id, steady.id, joining.id]),
  );
  expect(all.result.current.items[0].capacityL).toBe(900);
  expect(all.result.current.items[1]).toBe(untouched);

  all.unmount();
  await loaded(
    app.watch(() => containers.useAll()),
    3,
  );
  expect(network.count(/GET \/containers/)).toBe(1);
});

test('a change that arrives while a list is loading is not lost', async () => {
  const zone = await org.add.zone({ name: 'Before' });
  const app = await launchServices({ as: org.operator });
  const held = network.holdReply(/GET \/zones\?/);
  const all = app.watch(() => zones.useAll());
  const one = app.watch(() => zones.useOne(zone.id)).result;
  await held.answered;
  await org.add.zone({ name: 'New' });
  await org.admin.patch(`/zones/${zone.id}`, { name: 'After' });
  await eventually(() => expect(one.current.record?.name).toBe('After'));

  held.release();
  await loaded(all, 2);
  expect(all.result.current.items.map(item => item.name)).toEqual([
    'After',
    'New',
  ]);
});

test('an older record never replaces a newer one', async () => {
  const task = await org.add.task();
  const app = await launchServices({ as: org.admin });
  const oneTask = app.watch(() => tasks.useOne(task.id)).result;
  const oneZone = app.watch(() => zones.useOne(task.zoneId)).result;
  await eventually(() =>
    expect(oneTask.current.record && oneZone.current.record).toBeDefined(),
  );

  const held = network.holdReply(/PATCH \/zones/);
  const saving = app.dispatch(zones.update(task.zoneId, { name: 'Mine' }));
  await held.answered;
  await org.operator.patch(`/zones/${task.zoneId}`, { name: 'Theirs' });
  await eventually(() => expect(oneZone.current.record.name).toBe('Theirs'));
  held.release();
  await saving;

  await app.dispatch(tasks.update(task.id, { title: 'Renamed' }));
  app.dispatch(changesReceived([{ type: 'task', id: task.id, record: task }]));
  expect(
    app.watch(() => tasks.useOne(task.id)).result.current.record.title,
  ).toBe('Renamed');
  expect(
    app.watch(() => zones.useOne(task.zoneId)).result.current.record.name,
  ).toBe('Theirs');
});

test('a paged list loads more, and keeps its length when it is refreshed', async () => {
  const zone = await org.add.zone();
  await addContainers(org, zone, 120);
  const app = await launchServices({ as: org.admin });
  const list = app.watch(q => containers.useList({ q }), '');
  await loaded(list, 50);
  list.result.current.loadMore();
  await loaded(list, 100);

  const first = await org.add.container({ code: '0', zoneId: zone.id });
  await eventually(() => expect(idsOf(list)[0]).toBe(first.id));
  await loaded(list, 100);
  list.result.current.loadMore();
  await loaded(list, 121);
  expect(list.result.current.hasMore).toBe(false);

  list.rerender('حاوية-120');
  expect(list.result.current).toMatchObject({ items: [], isLoading: true });
  await loaded(list, 1);
});

test('filtered lists and derived figures follow the feed, and stay cached while hidden', async () => {
  const app = await launchServices({ as: org.operator });
  const list = app.watch(() => tasks.useList({ status: 'open' }));
  const figures = app.watch(() => useOpenTasksQuery()).result;
  await loaded(list, 0);
  const task = await org.add.task();
  await loaded(list, 1);
  await org.operator.delete(`/tasks/${task.id}`);
  await loaded(list, 0);

  await org.add.task();
  await loaded(list, 1);
  list.unmount();
  await org.add.task();
  await eventually(() => expect(figures.current.data.items).toHaveLength(2));
  network.goOffline();
  const again = app.watch(() => tasks.useList({ status: 'open' }));
  await eventually(() =>
    expect(again.result.current.error?.code).toBe('network'),
  );
  expect(again.result.current.items).toHaveLength(1);
  network.goOnline();
  await loaded(again, 2);
});

test('a refused write throws its fields, and a deleted record says it is gone', async () => {
  const container = await org.add.container();
  const app = await launchServices({ as: org.admin });
  await expect(
    app.dispatch(containers.create(container)),
  ).rejects.toMatchObject({
    status: 409,
    fields: { code: 'This is already in use' },
  });
  const one = app.watch(() => containers.useOne(container.id)).result;
  await eventually(() => expect(one.current.record).toEqual(container));
  await app.dispatch(containers.remove(container.id));
  await eventually(() =>
    expect(one.current).toMatchObject({
      record: undefined,
      error: { status: 404 },
    }),
  );

  await app.dispatch(changeLocale('ar'));
  await eventually(() =>
    expect(one.current.error?.message).toBe('لم يُعثر على هذا السجل'),
  );
});

test("a worker who changes team gets the new team's tasks and keeps unsent work", async () => {
  const [from, to] = await Promise.all([org.add.team(), org.add.team()]);
  const old = await org.add.task({ assigneeTeamId: from.id });
  const fresh = await org.add.task({ assigneeTeamId: to.id });
  const worker = await org.add.user('worker', { teamId: from.id });
  const app = await launchServices({ as: worker });
  const all = app.watch(() => tasks.useAll());
  const hidden = app.watch(() => tasks.useList({ status: 'open' }));
  await loaded(all, 1);
  await loaded(hidden, 1);
  hidden.unmount();
  await storage.setItem('outbox:someone', '[1]');

  await org.admin.patch(`/users/${worker.user.id}`, { teamId: to.id });
  await eventually(() => expect(idsOf(all)).toEqual([fresh.id]));
  await eventually(() => expect(app.session().user.teamId).toBe(to.id));
  await app.quit();
  expect([...phone.storage.values()].join()).not.toContain(old.title);
  expect(await storage.getItem('outbox:someone')).toBe('[1]');
});

test('the session follows changes to the settings and to its own user', async () => {
  const app = await launchServices({ as: org.worker });
  await eventually(() => expect(network.count(/wait=12/)).toBe(1));
  await org.admin.patch('/settings', { fullThresholdPct: 70 });
  await org.admin.patch(`/users/${org.worker.user.id}`, {
    name: 'Renamed worker',
  });
  await eventually(() =>
    expect(app.session()).toMatchObject({
      settings: { fullThresholdPct: 70 },
      user: { name: 'Renamed worker' },
    }),
  );
});

test('chunks split no character, and a value that was cut short is dropped alone', async () => {
  const long = '🚛'.repeat(400_000);
  const chunks = openChunks('test:');
  await chunks.write('whole', long);
  await chunks.write('cut', long);
  await storage.removeItem('test:cut#1');
  const values = await openChunks('test:').readAll();
  expect(Object.keys(values)).toEqual(['whole']);
  expect(values.whole === long).toBe(true);
});
