import { selectEntries } from '../cache/entries';
import { saveCacheNow } from '../cache/savedCache';
import openTasks from '../map/openTasks';
import {
  eventually,
  launchServices,
  network,
  newOrganisation,
} from '../testing';
import { useSteadyTasks } from './steadyTasks';
import tasks from './tasks';

let org;
beforeAll(async () => {
  org = await newOrganisation();
  const zone = await org.add.zone();
  await org.sql(`
    insert into tasks (id, title, service_type, priority, zone_id, contract_day, due_at, status)
    select gen_random_uuid(), 'Task ' || n, 'collection', 'normal', '${zone.id}',
      current_date, app_now() + n * interval '1 hour', 'new' from generate_series(1, 120) n`);
});

const reaches = (list, length) =>
  eventually(() => {
    expect(list.current.isFetching).toBe(false);
    expect(list.current.items).toHaveLength(length);
  });

const restartOffline = async app => {
  await app.quit();
  network.goOffline();
  return launchServices();
};

test('the rows that a supervisor scrolled to are listed and open offline', async () => {
  const scrollToEnd = async app => {
    const list = app.watch(() => useSteadyTasks({ status: 'open' })).result;
    await reaches(list, 50);
    list.current.loadMore();
    await reaches(list, 120);
    return list.current.items;
  };
  const first = await launchServices({ as: org.operator });
  const rows = await scrollToEnd(first);

  const app = await restartOffline(first);
  expect(await scrollToEnd(app)).toEqual(rows);
  const last = app.watch(() => tasks.useOne(rows[119].id)).result;
  expect(last.current.record).toEqual(rows[119]);
});

test('a task seen on the map opens offline', async () => {
  const first = await launchServices({ as: org.operator });
  const list = first.watch(() => openTasks.useAll()).result;
  await reaches(list, 120);
  const task = list.current.items[119];

  const app = await restartOffline(first);
  expect(app.watch(() => tasks.useOne(task.id)).result.current.record).toEqual(
    task,
  );
});

test('hidden lists keep their newest 5,000 rows', async () => {
  const app = await launchServices({ as: org.operator });
  const items = Array.from({ length: 1000 }, (_, id) => ({ id }));
  network.intercept(/GET \/tasks/, () => Response.json({ items }), {
    times: 7,
  });
  for (const cursor of 'abcdefg') {
    const arg = { filters: { cursor } };
    await app.dispatch(
      tasks.endpoints.list.initiate(arg, { subscribe: false }),
    );
    await new Promise(resolve => setTimeout(resolve, 2));
  }
  await app.dispatch(saveCacheNow());
  const kept = Object.values(selectEntries(app.store.getState()));
  expect(kept.map(entry => entry.originalArgs.filters.cursor)).toEqual([
    ...'cdefg',
  ]);
});
