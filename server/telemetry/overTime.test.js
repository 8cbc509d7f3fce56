import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import {
  ago,
  NOW,
  openness,
  readingsOf,
  setUpTelemetry,
} from '../testing/telemetry.js';

let server;
let org;
const { send, read, alertsOf, historyOf } = setUpTelemetry((...ready) => {
  [server, org] = ready;
});
const steadily = Array.from({ length: 21 }, (_, hour) => [
  10 + 2 * hour,
  (20 - hour) * 60,
]);

test('a silent sensor goes offline with one alert, until a recent reading ends it', async () => {
  const [container, unheard] = [
    await org.add.container(),
    await org.add.container(),
  ];
  await send(container, [[40, 0]]);
  server.clock.advance(181 * MINUTE_MS);
  const { cursor } = await org.admin.get('/changes');
  await org.admin.post('/jobs/run');
  await send(container, [[41, -0.5]]);
  await org.admin.post('/jobs/run');
  const { changes } = await org.admin.get(`/changes?since=${cursor}`);
  assert.equal(
    changes.find(change => change.id === container.id).record.status,
    'offline',
  );
  assert.deepEqual(openness(await alertsOf(container, 'sensor_offline')), [
    true,
  ]);
  assert.deepEqual(await alertsOf(unheard, 'sensor_offline'), []);
  await send(container, [[42, -181]]);
  assert.equal((await read(container)).status, 'ok');
  assert.deepEqual(openness(await alertsOf(container, 'sensor_offline')), [
    false,
  ]);
});

test('the forecast needs history, feeds the filter, and is withheld once the sensor is silent', async () => {
  const [steady, young] = [
    await org.add.container(),
    await org.add.container(),
  ];
  await org.operator.post('/sensor-readings', [
    ...readingsOf(steady, steadily),
    ...readingsOf(young, [
      [10, 60],
      [70, 0],
    ]),
  ]);
  const within = async hours =>
    (
      await org.admin.get(
        `/containers?ids=${steady.id},${young.id}&fullWithinHours=${hours}`,
      )
    ).items.map(item => item.id);
  assert.ok(
    Math.abs(Date.parse((await read(steady)).fullAt) - NOW - 15 * HOUR_MS) <
      MINUTE_MS,
  );
  assert.equal((await read(young)).fullAt, null);
  assert.deepEqual([await within(12), await within(16)], [[], [steady.id]]);
  server.clock.advance(4 * HOUR_MS);
  assert.deepEqual([(await read(steady)).fullAt, await within(16)], [null, []]);
});

test('new limits apply at once, and the automation never makes a second open task', async () => {
  const own = await server.newOrganisation({ locale: 'ar' });
  const [container, steady] = [
    await own.add.container({ code: 'B-7' }),
    await own.add.container(),
  ];
  const tasks = async () => (await own.admin.get('/tasks?status=open')).items;
  await own.operator.post('/sensor-readings', readingsOf(steady, steadily));
  await send(
    container,
    [
      [85, 50],
      [0, 49],
      [75, 48],
    ],
    own,
  );
  assert.deepEqual(await tasks(), []);

  const { cursor } = await own.admin.get('/changes');
  await own.admin.patch('/settings', {
    autoTaskOnFull: true,
    fullThresholdPct: 70,
    sensorOfflineMin: 30,
  });
  const { changes } = await own.admin.get(`/changes?since=${cursor}`);
  const { fullAt } = changes.find(change => change.id === steady.id).record;
  assert.ok(Math.abs(Date.parse(fullAt) - NOW - 10 * HOUR_MS) < MINUTE_MS);
  assert.deepEqual(
    openness(await alertsOf(container, 'container_full,sensor_offline', own)),
    [false, true, true],
  );
  await own.admin.patch('/settings', {
    fullThresholdPct: 90,
    sensorOfflineMin: 180,
  });
  assert.deepEqual(
    openness(await alertsOf(container, 'container_full,sensor_offline', own)),
    [false, false, false],
  );

  await send(container, [[95, 40]], own);
  const [task, ...others] = await tasks();
  assert.deepEqual(
    [task.title, task.serviceType, task.containerId, others],
    ['تفريغ الحاوية B-7', 'collection', container.id, []],
  );
  await own.admin.delete(`/tasks/${task.id}`, { note: 'Not needed today' });
  await send(
    container,
    [
      [96, 30],
      [0, 20],
      [95, 10],
    ],
    own,
  );
  assert.equal((await tasks()).length, 1);
});

test('history is read by days and pages, and pruned after 90 days', async () => {
  const container = await org.add.container();
  const days = count => (count * DAY_MS) / MINUTE_MS;
  await send(container, [
    [1, days(91)],
    [2, days(89)],
    [3, days(6)],
    [4, 0],
  ]);
  const first = await org.admin.get(
    `/containers/${container.id}/readings?limit=1`,
  );
  assert.deepEqual(first.items, [{ at: ago(days(6)), fillPct: 3 }]);
  assert.deepEqual(
    await historyOf(container, `?cursor=${first.nextCursor}`),
    [4],
  );
  await org.admin.post('/jobs/run');
  server.clock.advance(-2 * DAY_MS);
  assert.deepEqual(await historyOf(container, '?days=90'), [2, 3, 4]);
});

test('a vehicle stands at its newest fix, and its trail is in time order', async () => {
  const { id, trackerId } = await org.add.vehicle();
  for (const [lat, minutes] of [
    [24.73, 2],
    [24.72, 5],
    [24.71, 8],
    [24.6, 11 * 60],
  ])
    await org.operator.post('/vehicle-positions', {
      trackerId,
      lat,
      lng: 46.6,
      heading: 359.7,
      at: ago(minutes),
    });
  const { lastLat, lastHeading, lastSeen, stale } = await org.admin.get(
    `/vehicles/${id}`,
  );
  assert.deepEqual(
    [lastLat, lastHeading, lastSeen, stale],
    [24.73, 0, ago(2), false],
  );
  const trail = async query =>
    (await org.admin.get(`/vehicles/${id}/trail${query}`)).items.map(
      point => point.lat,
    );
  assert.deepEqual(
    [await trail(''), await trail('?date=2027-02-28')],
    [[24.71, 24.72, 24.73], [24.6]],
  );
});

test('an old fix leaves a vehicle stale with one alert, and one never seen raises none', async () => {
  const [vehicle, unseen] = [await org.add.vehicle(), await org.add.vehicle()];
  const report = minutes =>
    org.operator.post('/vehicle-positions', {
      trackerId: vehicle.trackerId,
      lat: 24.7,
      lng: 46.6,
      at: ago(minutes),
    });
  for (const minutes of [35, 30]) {
    await report(minutes);
    await org.admin.post('/jobs/run');
  }
  const { stale, lastSeen } = await org.admin.get(`/vehicles/${vehicle.id}`);
  assert.deepEqual([stale, lastSeen], [true, ago(30)]);
  assert.deepEqual(openness(await alertsOf(vehicle, 'vehicle_stale')), [true]);
  assert.deepEqual(await alertsOf(unseen, 'vehicle_stale'), []);
  await report(0);
  assert.deepEqual(openness(await alertsOf(vehicle, 'vehicle_stale')), [false]);
});
