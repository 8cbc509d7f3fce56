import containers from '../api/containers';
import { saveCacheNow } from '../cache/savedCache';
import { network, newOrganisation } from '../testing';
import { moveTask } from '.';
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
