import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '../domain/time.js';
import { apiClient } from '../server/apiClient.js';
import { fillAt, isSilent } from './fills.js';
import { between, oneOf } from './random.js';
import { Truck } from './Truck.js';

const TICK_S = 2;
const READINGS_PER_TICK = 4;
const TICKS_PER_CREW_REPORT = 5;
const TRAIL_STEPS = 60;
const TRAIL_STEP_S = 15;
const SIGN_IN_LASTS_MS = 10 * MINUTE_MS;

const trailOf = (truck, endMs) =>
  Array.from({ length: TRAIL_STEPS }, (_, step) => {
    truck.drive(TRAIL_STEP_S);
    return truck.fix(endMs - (TRAIL_STEPS - 1 - step) * TRAIL_STEP_S * 1000);
  });

/** Plays the city's sensors, trackers and drivers through the public API. Gives a function that stops it. */
export const startSimulator = async (
  { admin, url, signInAs, say },
  { crews, containers },
) => {
  const keyFor = async (kind, name) =>
    apiClient(url, (await admin.post('/ingest-keys', { name, kind })).key);
  const [sensors, trackers] = [
    await keyFor('readings', say(['Demo sensors', 'حساسات تجريبية'])),
    await keyFor('positions', say(['Demo trackers', 'أجهزة تتبع تجريبية'])),
  ];
  const trucks = crews
    .flatMap(crew => crew.trucks)
    .map(truck => new Truck(truck));
  const brokenDown = trucks.pop();
  await trackers.post('/vehicle-positions', [
    ...trailOf(brokenDown, Date.now() - 35 * MINUTE_MS),
    ...trucks.flatMap(truck => trailOf(truck, Date.now())),
  ]);

  // Containers on a route fill within minutes, so that a visitor sees them turn red and be emptied.
  const routeFills = new Map(
    trucks
      .flatMap(truck => truck.stops)
      .map(stop => [stop, fillAt(stop, Date.now())]),
  );
  const others = containers.filter(
    each => each.sensorId && !isSilent(each) && !routeFills.has(each),
  );
  const drivers = new Map();

  const reportFills = tick => {
    const emptied = trucks.flatMap(truck => truck.drive(TICK_S));
    const used = oneOf([...routeFills.keys()]);
    routeFills.set(
      used,
      Math.min(100, Math.round(routeFills.get(used) + between(5, 25))),
    );
    for (const container of emptied) routeFills.set(container, 0);
    const due = Array.from(
      { length: READINGS_PER_TICK },
      (_, turn) => others[(tick * READINGS_PER_TICK + turn) % others.length],
    );
    const at = new Date().toISOString();
    return sensors.post(
      '/sensor-readings',
      [...new Set([...emptied, used, ...due])].map(container => ({
        sensorId: container.sensorId,
        fillPct: routeFills.get(container) ?? fillAt(container, Date.now()),
        at,
      })),
    );
  };

  const reportDriver = async truck => {
    if (!(drivers.get(truck)?.until > Date.now())) {
      drivers.set(truck, {
        client: await signInAs(truck.driver),
        until: Date.now() + SIGN_IN_LASTS_MS,
      });
    }
    const { lat, lng, at } = truck.fix(Date.now());
    await drivers.get(truck).client.post('/worker-positions', { lat, lng, at });
  };

  let stopped = false;
  const running = (async () => {
    for (let tick = 0; !stopped; tick += 1) {
      // A visitor may revoke a key or disable a driver; the rest of the city goes on.
      await Promise.allSettled([
        reportFills(tick),
        trackers.post(
          '/vehicle-positions',
          trucks.map(truck => truck.fix(Date.now())),
        ),
        ...trucks
          .filter(
            (_, index) =>
              index % 2 === 0 && (tick + index) % TICKS_PER_CREW_REPORT === 0,
          )
          .map(reportDriver),
      ]);
      await pause(TICK_S * 1000);
    }
  })();
  return () => {
    stopped = true;
    return running;
  };
};
