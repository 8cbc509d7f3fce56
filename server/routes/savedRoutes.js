import { sql } from 'kysely';
import * as z from 'zod';
import { estimateRoute } from '../../domain/routeEstimate.js';
import { routeInput } from '../../domain/schemas/places.js';
import { lookUp } from '../db/fragments.js';
import { invalidField } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import {
  idFilter,
  links,
  usedByContract,
  usedByTask,
} from '../records/references.js';

const COLUMNS = sql.raw(`
  r.id, r.org_id, r.name, r.zone_id, r.vehicle_id, r.depot_lat, r.depot_lng, r.distance_m, r.duration_s, r.created_at,
  ${lookUp('zones', 'name', 'r.zone_id')} as zone_name, ${lookUp('vehicles', 'plate', 'r.vehicle_id')} as vehicle_plate,
  (select json_agg(json_build_object('containerId', c.id, 'order', s.position, 'code', c.code, 'lat', c.lat, 'lng', c.lng) order by s.position)
    from route_stops s join containers c on c.id = s.container_id where s.route_id = r.id) as stops`);

const containerIdsInOrder = stops =>
  stops.toSorted((a, b) => a.order - b.order).map(stop => stop.containerId);

const announceOrder = (tx, stops) =>
  tx.announce('sitesChanged', containerIdsInOrder(stops));

export const routeStop = z.object({
  containerId: out.id,
  order: out.number,
  code: out.text,
  lat: out.number,
  lng: out.number,
});

export const savedRoutes = defineResource({
  type: 'route',
  path: '/routes',
  table: 'routes',
  writers: STAFF,
  input: routeInput,
  record: z.object({
    id: out.id,
    orgId: out.id,
    name: out.text,
    zoneId: out.id,
    zoneName: out.text,
    vehicleId: out.id,
    vehiclePlate: out.text,
    depotLat: out.number,
    depotLng: out.number,
    stops: z.array(routeStop),
    distanceM: out.number,
    durationS: out.number,
    createdAt: out.instant,
  }),
  columns: () => COLUMNS,
  searchable: true,
  filters: {
    zoneId: idFilter('zoneId'),
    vehicleId: idFilter('vehicleId'),
    contractId: links('contract_routes', 'routeId', 'contractId').filter,
  },
  order: { by: ['createdAt', 'id'], descending: true },
  toRow: async (tx, { stops, name, ...row }) => {
    const ids = containerIdsInOrder(stops);
    const points = await tx.rows(
      sql`select lat, lng from containers where id = any(${ids}) order by array_position(${ids}::uuid[], id)`,
    );
    if (points.length < ids.length)
      throw invalidField('stops', 'unknown_record');
    const zoneName = await tx.value(
      sql`select name from zones where id = ${row.zoneId}`,
    );
    return {
      ...row,
      name: name ?? `${zoneName?.slice(0, 100)} ${tx.today}`,
      ...estimateRoute({ lat: row.depotLat, lng: row.depotLng }, points),
    };
  },
  afterSave: async (tx, id, { stops }, current) => {
    await tx.run(sql`delete from route_stops where route_id = ${id}`);
    await tx.run(sql`
      insert into route_stops (route_id, container_id, position)
      select ${id}, stop.* from unnest(${containerIdsInOrder(stops)}::uuid[]) with ordinality stop`);
    await announceOrder(tx, [...stops, ...(current?.stops ?? [])]);
  },
  beforeDelete: (tx, { stops }) => announceOrder(tx, stops),
  usedBy: [
    usedByContract('contract_routes', 'route_id'),
    usedByTask('route_id'),
  ],
});
