import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '../testing/client.js';
import { startTestServer } from '../testing/harness.js';

const server = await startTestServer();
after(server.close);
const { operator, worker, add, transact } = await server.newOrganisation();
const [zone, vehicle] = await Promise.all([add.zone(), add.vehicle()]);

// Three corners of a square whose fourth is the depot, and two inside it.
const containers = {};
for (const [code, lat, lng, fillPct] of [
  ['far', 24.73, 46.63, 95],
  ['north', 24.73, 46.61, 80],
  ['east', 24.71, 46.63, 85],
  ['half', 24.72, 46.615, 50],
  ['unread', 24.715, 46.62, null],
]) {
  containers[code] = await add.container({ zoneId: zone.id, code, lat, lng });
  await transact(tx =>
    tx.run(
      sql`update containers set fill_pct = ${fillPct} where code = ${code}`,
    ),
  );
}

const plan = {
  zoneId: zone.id,
  vehicleId: vehicle.id,
  depotLat: 24.71,
  depotLng: 46.61,
};
const optimize = fields =>
  operator.post('/routes/optimize', { ...plan, ...fields });
const tryOptimize = (fields, client = operator) =>
  client.request('POST', '/routes/optimize', { ...plan, ...fields });

test('full containers are ordered into a closed tour, and nothing is saved', async () => {
  const { stops, ...figures } = await optimize();
  assert.deepEqual(
    stops.map(stop => [stop.order, stop.containerId]),
    ['east', 'far', 'north'].map((code, i) => [i + 1, containers[code].id]),
  );
  // Sides of 2,224 m and 2,020 m, × 1.3, at 25 km/h, plus 2 minutes a stop.
  assert.deepEqual(figures, {
    distanceM: 11034,
    durationS: 1949,
    approximate: false,
  });
  assert.deepEqual((await operator.get('/routes')).items, []);
});

test('the threshold or a list of ids chooses the containers', async () => {
  assert.equal((await optimize({ minFillPct: 50 })).stops.length, 4);
  assert.equal((await optimize({ minFillPct: 0 })).stops.length, 5);
  const containerIds = [containers.half.id, containers.unread.id];
  const { stops } = await optimize({ containerIds, minFillPct: 90 });
  assert.deepEqual(stops.map(stop => stop.code).sort(), ['half', 'unread']);
});

test('fewer than 2 or more than 25 containers are refused', async () => {
  const crowded = await add.zone();
  const many = await Promise.all(
    Array.from({ length: 26 }, () => add.container({ zoneId: crowded.id })),
  );
  const ids = many.map(({ id }) => id);
  for (const fields of [
    { minFillPct: 90 },
    { containerIds: [] },
    { containerIds: [ids[0], ids[0]] },
    { containerIds: ids },
    { zoneId: crowded.id, minFillPct: 0 },
  ]) {
    const refusal = await assertRefused(tryOptimize(fields), 422, 'stop_count');
    assert.equal(refusal.message, 'Select 2–25 containers');
  }
  const { stops } = await optimize({ containerIds: ids.slice(1) });
  assert.equal(stops.length, 25);
});

test("workers, and another organisation's records, are refused", async () => {
  await assertRefused(tryOptimize({}, worker), 403, 'forbidden');
  const other = (await server.newOrganisation()).add;
  for (const fields of [
    { zoneId: (await other.zone()).id },
    { vehicleId: (await other.vehicle()).id },
    { containerIds: [containers.far.id, (await other.container()).id] },
  ]) {
    const refusal = await assertRefused(tryOptimize(fields), 422, 'invalid');
    assert.deepEqual(Object.keys(refusal.fields), Object.keys(fields));
  }
});

test('a saved route keeps its order and figures, and stays while a task uses it', async () => {
  const { approximate, ...tour } = await optimize();
  const route = await operator.post('/routes', { ...plan, stops: tour.stops });
  const { stops, distanceM, durationS } = route;
  assert.deepEqual({ stops, distanceM, durationS }, tour);
  await add.task({ zoneId: zone.id, routeId: route.id, title: 'Night round' });
  const refusal = await assertRefused(
    operator.request('DELETE', `/routes/${route.id}`),
    409,
    'in_use',
  );
  assert.equal(refusal.message, 'Used by task Night round');
});
