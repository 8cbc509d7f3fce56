import { sql } from 'kysely';
import { MINUTE_MS } from '../../domain/time.js';
import { resolveAlerts } from '../alerts/raise.js';
import { givenRows } from '../db/fragments.js';
import { timelinesOf, toMs } from './timelines.js';

const TYPES = {
  id: 'uuid',
  ms: 'float8',
  lat: 'float8',
  lng: 'float8',
  heading: 'int',
  speedKmh: 'int',
};

const toRow = ({ id }, { ms, lat, lng, heading, speedKmh }) => ({
  id,
  ms,
  lat,
  lng,
  heading: heading == null ? null : Math.round(heading) % 360,
  speedKmh: speedKmh == null ? null : Math.round(speedKmh),
});

/**
 * Stores positions `{deviceId, lat, lng, heading, speedKmh, ms}`, moves each vehicle
 * to its newest, and gives the tracker IDs that are known, as something with `has`.
 */
export const applyPositions = async (tx, positions) => {
  const locked = await tx.rows(sql`
    select id, tracker_id, last_seen from vehicles
    where tracker_id = any(${[...new Set(positions.map(position => position.deviceId))]})
    order by id for no key update`);
  const vehicles = new Map(locked.map(row => [row.trackerId, row]));
  const timelines = [
    ...timelinesOf(positions, ({ deviceId }) => vehicles.get(deviceId)),
  ];
  const history = timelines.flatMap(([vehicle, timeline]) =>
    timeline.map(position => toRow(vehicle, position)),
  );
  const moves = timelines
    .filter(
      ([{ lastSeen }, timeline]) =>
        !lastSeen || timeline.at(-1).ms > toMs(lastSeen),
    )
    .map(([vehicle, timeline]) => toRow(vehicle, timeline.at(-1)));
  const staleBefore = tx.now - tx.org.vehicleStaleMin * MINUTE_MS;
  await Promise.all([
    tx.run(sql`
      insert into vehicle_positions (vehicle_id, at, lat, lng, heading, speed_kmh)
      select id, to_timestamp(ms / 1000), lat, lng, heading, speed_kmh from ${givenRows(history, TYPES)}
      on conflict do nothing`),
    tx.run(sql`
      update vehicles v
      set last_lat = lat, last_lng = lng, last_heading = heading, last_speed_kmh = speed_kmh,
        last_seen = to_timestamp(ms / 1000)
      from ${givenRows(moves, TYPES)} where v.id = given.id`),
    resolveAlerts(
      tx,
      ['vehicle_stale'],
      moves.filter(move => move.ms >= staleBefore).map(move => move.id),
    ),
  ]);
  for (const { id } of moves) tx.changed('vehicle', id);
  return vehicles;
};
