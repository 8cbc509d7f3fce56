import { sql } from 'kysely';
import * as z from 'zod';
import { optimizeInput } from '../../domain/schemas/routes.js';
import {
  describeTour,
  isRoutable,
  MAX_STOPS,
  shortestTour,
} from '../../domain/tour.js';
import { invalidField, Problem } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { routeStop } from './savedRoutes.js';

const requireRecord = async (tx, table, field, id) => {
  if (!(await tx.run(sql`select from ${sql.table(table)} where id = ${id}`)))
    throw invalidField(field, 'unknown_record');
};

const findStops = async (tx, body) => {
  const { zoneId, vehicleId, containerIds, minFillPct } = body;
  await requireRecord(tx, 'zones', 'zoneId', zoneId);
  await requireRecord(tx, 'vehicles', 'vehicleId', vehicleId);
  const chosen = containerIds
    ? sql`id = any(${containerIds})`
    : sql`zone_id = ${zoneId} and coalesce(fill_pct, 0) >= ${minFillPct ?? tx.org.fullThresholdPct}`;
  const stops = await tx.rows(sql`
    select id, code, lat, lng from containers where ${chosen}
    order by code limit ${sql.lit(MAX_STOPS + 1)}`);
  if (!isRoutable((containerIds ?? stops).length))
    throw new Problem(422, 'stop_count');
  if (containerIds?.length > stops.length)
    throw invalidField('containerIds', 'unknown_record');
  return stops;
};

export const optimizeRoute = {
  method: 'POST',
  url: '/routes/optimize',
  summary: 'Order containers into the shortest closed tour from a depot',
  description:
    "Takes `containerIds`, or else the zone's containers at or above `minFillPct` (by default the alert threshold). Saves nothing.",
  roles: STAFF,
  body: optimizeInput,
  response: z.object({
    stops: z.array(routeStop),
    distanceM: out.number,
    durationS: out.number,
    approximate: out.flag,
  }),
  ownTransactions: true,
  handler: async ({ transact, body }) => {
    const stops = await transact(tx => findStops(tx, body));
    const depot = { lat: body.depotLat, lng: body.depotLng };
    return describeTour(depot, shortestTour(depot, stops));
  },
};
