import { sql } from 'kysely';
import * as z from 'zod';
import { vehicleInput } from '../../domain/schemas/places.js';
import { MINUTE_MS } from '../../domain/time.js';
import { resolveAlerts } from '../alerts/raise.js';
import { lookUp } from '../db/fragments.js';
import { out, queryFlag } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { usedBy } from '../records/references.js';

const NO_SIGNAL = {
  lastLat: null,
  lastLng: null,
  lastHeading: null,
  lastSpeedKmh: null,
  lastSeen: null,
};

/** Null for a vehicle never seen, which is neither stale nor online. */
export const isStale = ({ org, now }) =>
  sql`(r.last_seen < ${new Date(now - org.vehicleStaleMin * MINUTE_MS)})`;

export const vehicles = defineResource({
  type: 'vehicle',
  path: '/vehicles',
  table: 'vehicles',
  input: vehicleInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    plate: out.text,
    trackerId: out.text.nullable(),
    capacityKg: out.number.nullable(),
    driverId: out.id.nullable(),
    driverName: out.text.nullable(),
    lastLat: out.number.nullable(),
    lastLng: out.number.nullable(),
    lastHeading: out.number.nullable(),
    lastSpeedKmh: out.number.nullable(),
    lastSeen: out.instant.nullable(),
    stale: out.flag,
  }),
  columns: tx => sql`
    r.id, r.org_id, r.plate, r.tracker_id, r.capacity_kg, r.driver_id, r.last_lat, r.last_lng, r.last_heading,
    r.last_speed_kmh, r.last_seen, ${sql.raw(lookUp('users', 'name', 'r.driver_id'))} as driver_name, ${isStale(tx)} is true as stale`,
  searchable: true,
  filters: {
    online: [
      queryFlag,
      (online, tx) => sql`(${isStale(tx)} is false) = ${online}`,
    ],
  },
  order: { by: ['plate', 'id'] },
  // With its tracker gone, it would stand stale on the map for ever.
  toRow: async (tx, values, current) => {
    if (!current?.trackerId || values.trackerId) return values;
    await resolveAlerts(tx, ['vehicle_stale'], [current.id]);
    return { ...values, ...NO_SIGNAL };
  },
  beforeDelete: async (tx, { id }) => {
    await resolveAlerts(tx, ['vehicle_stale'], [id]);
    await tx.run(sql`delete from vehicle_positions where vehicle_id = ${id}`);
  },
  usedBy: [usedBy('route', 'routes', 'vehicle_id', 'name')],
});
