import { eventually, launchServices, newOrganisation } from '../testing';
import containers from './containers';
import ingestKeys from './ingestKeys';
import { useContainerReadings, useVehicleTrail } from './telemetry';
import vehicles from './vehicles';

const minutesAgo = count => new Date(Date.now() - count * 60_000).toISOString();

test('an open chart and trail grow as their devices report', async () => {
  const { admin, operator, add } = await newOrganisation();
  const [container, vehicle] = [await add.container(), await add.vehicle()];
  const { watch } = await launchServices({ as: operator });
  const { result } = watch(() => ({
    listed: [...containers.useAll().items, ...vehicles.useAll().items].length,
    fills: useContainerReadings(container.id).items.map(item => item.fillPct),
    lats: useVehicleTrail(vehicle.id).items.map(item => item.lat),
  }));
  await eventually(() => expect(result.current.listed).toBe(2));

  const sent = [];
  for (const value of [20, 25]) {
    const at = minutesAgo(30 - value);
    await admin.post('/sensor-readings', {
      sensorId: container.sensorId,
      fillPct: value,
      at,
    });
    await admin.post('/vehicle-positions', {
      trackerId: vehicle.trackerId,
      lat: value,
      lng: 46,
      at,
    });
    sent.push(value);
    await eventually(() =>
      expect(result.current).toMatchObject({ fills: sent, lats: sent }),
    );
  }
});

test("a new key's secret is not cached", async () => {
  const { admin } = await newOrganisation();
  const { watch, dispatch, store } = await launchServices({ as: admin });
  const { result } = watch(() => ingestKeys.useList());
  const { key } = await dispatch(
    ingestKeys.create({ name: 'Gateway', kind: 'readings' }),
  );
  await eventually(() => expect(result.current.items).toHaveLength(1));
  expect(key).toMatch(/^wok_/);
  expect(JSON.stringify(store.getState())).not.toContain(key);
});
