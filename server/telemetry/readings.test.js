import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRefused } from '../testing/client.js';
import {
  ago,
  openness,
  readingsOf,
  setUpTelemetry,
} from '../testing/telemetry.js';

let org;
const { send, read, alertsOf, historyOf } = setUpTelemetry((...ready) => {
  [, org] = ready;
});

test('a full container alerts once, and again only after falling 10 below the threshold', async () => {
  const container = await org.add.container();
  await send(container, [
    [70, 9],
    [85, 8],
    [90, 7],
    [70, 6],
    [80, 5],
  ]);
  assert.equal((await read(container)).status, 'full');
  const [alert, ...others] = await alertsOf(container, 'container_full');
  assert.deepEqual(
    [alert.message, alert.resolvedAt, others],
    [`Container ${container.code} is 85% full`, null, []],
  );
  const { items } = await org.operator.get('/notifications');
  assert.equal(
    items.filter(item => item.data.containerId === container.id).length,
    1,
  );
  await send(container, [
    [69, 4],
    [80, 3],
  ]);
  assert.deepEqual(openness(await alertsOf(container, 'container_full')), [
    false,
    true,
  ]);
});

test('a late reading only joins the history, and a repeat changes nothing', async () => {
  const container = await org.add.container();
  await send(container, [[20, 25]]);
  const { cursor } = await org.admin.get('/changes');
  await send(container, [
    [95, 30],
    [99, 25],
  ]);
  const { fillPct, fillAt } = await read(container);
  assert.deepEqual([fillPct, fillAt], [20, ago(25)]);
  assert.deepEqual(await alertsOf(container, 'container_full'), []);
  assert.deepEqual(await historyOf(container), [95, 20]);
  assert.deepEqual(
    (await org.admin.get(`/changes?since=${cursor}`)).changes,
    [],
  );
});

test('a batch raises the alerts that its readings would one by one', async () => {
  const reading = fc.tuple(
    fc.constantFrom(0, 40, 69, 70, 79, 80, 100),
    fc.integer({ min: 0, max: 12 }),
  );
  const outcome = async container => {
    const { fillPct, fillAt, lastEmptiedAt } = await read(container);
    const alerts = await alertsOf(container, 'container_full');
    const told = alerts
      .map(
        alert =>
          `${alert.message.replace(container.code, '')} ${!alert.resolvedAt}`,
      )
      .sort();
    return {
      fillPct,
      fillAt,
      lastEmptiedAt,
      told,
      history: await historyOf(container),
    };
  };
  await fc.assert(
    fc.asyncProperty(
      reading,
      fc.array(reading, { minLength: 3, maxLength: 9 }),
      async ([fill, minutes], batch) => {
        const [batched, single] = await Promise.all([
          org.add.container(),
          org.add.container(),
        ]);
        await Promise.all(
          [batched, single].map(container =>
            send(container, [[fill, minutes + 6]]),
          ),
        );
        await org.operator.post('/sensor-readings', readingsOf(batched, batch));
        await send(
          single,
          batch.toSorted((a, b) => b[1] - a[1]),
        );
        assert.deepEqual(await outcome(batched), await outcome(single));
      },
    ),
    { seed: 7, numRuns: 20 },
  );
});

test('a bad reading in a batch is reported by index and the rest are stored', async () => {
  const container = await org.add.container();
  const [good, later, early] = readingsOf(container, [
    [10, 5],
    [30, -10],
    [50, -11],
  ]);
  const reply = await org.operator.post('/sensor-readings', [
    good,
    { ...good, fillPct: 101 },
    { ...good, sensorId: 'nobody' },
    null,
    early,
    { ...good, sensorId: 'a\0b' },
    { ...good, sensorId: '\ud800' },
    { ...later, sensorId: container.sensorId.toUpperCase() },
  ]);
  assert.deepEqual(
    reply.rejected.map(({ index, code }) => `${index} ${code}`),
    [
      '1 invalid',
      '2 unknown_sensor',
      '3 invalid',
      '4 future_time',
      '5 invalid',
      '6 invalid',
    ],
  );
  assert.equal(reply.accepted, 2);
  assert.deepEqual(await historyOf(container), [10, 30]);

  const post = (body, client = org.operator) =>
    client.request('POST', '/sensor-readings', body);
  assert.ok(
    (await assertRefused(post({ ...good, fillPct: -1 }), 422, 'invalid')).fields
      .fillPct,
  );
  assert.ok((await assertRefused(post(early), 422, 'future_time')).fields.at);
  await assertRefused(
    post({ ...good, sensorId: 'nobody' }),
    404,
    'unknown_sensor',
  );
  await assertRefused(post(Array(1001).fill(good)), 422, 'invalid');
  await assertRefused(post(good, org.worker), 403, 'forbidden');
});

test('readings sent at once are each answered for themselves, and alert once', async () => {
  const container = await org.add.container();
  const readings = readingsOf(
    container,
    Array.from({ length: 30 }, (_, index) => [index === 9 ? 500 : 90, index]),
  );
  const replies = await Promise.all(
    readings.map((reading, index) =>
      org.operator.request(
        'POST',
        '/sensor-readings',
        index % 2 ? reading : [reading],
      ),
    ),
  );
  assert.deepEqual(
    replies.map(reply => reply.status),
    readings.map((_, index) => (index === 9 ? 422 : 200)),
  );
  assert.equal((await historyOf(container)).length, 29);
  assert.equal((await alertsOf(container, 'container_full')).length, 1);
});

test('last emptied comes from a fall in the fill or from a finished collection', async () => {
  const [sensed, plain] = [
    await org.add.container(),
    await org.add.container({ sensorId: null }),
  ];
  await send(sensed, [
    [75, 30],
    [5, 20],
    [60, 15],
    [40, 10],
  ]);
  assert.equal((await read(sensed)).lastEmptiedAt, ago(20));
  const finish = async serviceType => {
    const task = await org.add.task({
      serviceType,
      containerId: plain.id,
      assigneeUserId: org.worker.user.id,
    });
    for (const toStatus of ['in_progress', 'done'])
      await org.worker.post(`/tasks/${task.id}/events`, { toStatus });
    return (await read(plain)).lastEmptiedAt;
  };
  assert.deepEqual(
    [await finish('repair'), await finish('collection')],
    [null, ago(0)],
  );
});

test('a stop ticked on a round that ends blocked counts as emptied', async () => {
  const bins = [await org.add.container(), await org.add.container()];
  const [ticked] = bins;
  const route = await org.operator.post('/routes', {
    zoneId: ticked.zoneId,
    vehicleId: (await org.add.vehicle()).id,
    depotLat: ticked.lat,
    depotLng: ticked.lng,
    stops: bins.map(({ id }, index) => ({ containerId: id, order: index + 1 })),
  });
  const { id } = await org.add.task({
    routeId: route.id,
    assigneeUserId: org.worker.user.id,
  });
  await org.worker.post(`/tasks/${id}/events`, { toStatus: 'in_progress' });
  await org.worker.post(`/tasks/${id}/stops`, {
    containerId: ticked.id,
    done: true,
  });
  await org.worker.post(`/tasks/${id}/events`, {
    toStatus: 'blocked',
    note: 'The truck broke down',
  });
  assert.deepEqual(
    (await Promise.all(bins.map(read))).map(bin => bin.lastEmptiedAt),
    [ago(0), null],
  );
});
