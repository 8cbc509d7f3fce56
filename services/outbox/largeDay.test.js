import uuid from 'react-native-uuid';
import { HOUR_MS } from '../../domain/time';
import containers from '../api/containers';
import { saveCacheNow } from '../cache/savedCache';
import { eventually, network, newOrganisation, phone } from '../testing';
import { moveTask } from '.';
import { byId, commit } from './enqueue';
import { kill, launchWorker } from './testing/workerPhone';

test('5,000 tasks, 5,000 containers and 300 queued actions survive a restart', async () => {
  const city = await newOrganisation();
  const zone = await city.add.zone();
  await city.sql(`
    insert into tasks (id, title, service_type, priority, zone_id, assignee_user_id, contract_day, due_at, status)
    select gen_random_uuid(), 'تفريغ الحاوية ' || n, 'collection', 'normal', '${zone.id}',
      '${city.worker.user.id}', current_date, app_now(), 'assigned' from generate_series(1, 5000) n`);
  let app = await launchWorker({ as: city.worker });
  // Workers do not list containers, so a supervisor's worth is put in their cache.
  const items = Array.from({ length: 5000 }, (_, id) => ({ ...zone, id }));
  const everything = { filters: {} };
  network.intercept(/GET \/containers/, () => Response.json({ items }));
  await app.dispatch(containers.endpoints.all.initiate(everything));
  network.goOffline();
  for (const task of app.tasks().slice(0, 150)) {
    await app.dispatch(moveTask(task, 'in_progress'));
    await app.dispatch(moveTask(task, 'done'));
  }
  await app.dispatch(saveCacheNow());
  await kill(app);

  app = await launchWorker();
  const cached = containers.endpoints.all.select(everything)(
    app.store.getState(),
  );
  expect(cached.data.items).toHaveLength(5000);
  expect(app.tasks()).toHaveLength(5000);
  expect(app.tasks().filter(task => task.status === 'done')).toHaveLength(150);
  expect(app.states()).toEqual(Array(300).fill('waiting'));
});

test('the positions of a long shift offline are all sent after a restart', async () => {
  const city = await newOrganisation();
  const began = Date.now() - 5 * HOUR_MS;
  await city.worker.post('/shifts/start', { at: new Date(began) });
  phone.permissions.location = false;
  const app = await launchWorker({ as: city.worker });
  network.goOffline();
  const positions = Array.from({ length: 1200 }, (_, order) => ({
    id: uuid.v4(),
    kind: 'position',
    order,
    state: 'waiting',
    body: {
      ...phone.location,
      at: new Date(began + order * 15_000).toISOString(),
    },
  }));
  for (const some of [positions.slice(0, 600), positions.slice(600)])
    await app.dispatch(commit(() => ({ entries: byId(some) })));
  await kill(app);

  network.goOnline();
  await launchWorker();
  await eventually(() =>
    expect([...phone.storage.keys()].join()).not.toContain('outbox:'),
  );
  expect(await city.sql('select count(*)::int from worker_positions')).toEqual([
    { count: 1200 },
  ]);
});
