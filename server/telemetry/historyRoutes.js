import { sql } from 'kysely';
import * as z from 'zod';
import { day } from '../../domain/schemas/fields.js';
import { DAY_MS, rangeBounds } from '../../domain/time.js';
import { STAFF } from '../http/roles.js';
import { keysetPage, pageQuery } from '../http/paging.js';
import { out, pageOf } from '../http/wire.js';
import { containers } from '../places/containers.js';
import { vehicles } from '../places/vehicles.js';
import { READING_RETENTION_DAYS } from './retention.js';
import { thinTrail } from './thinTrail.js';

const MAX_TRAIL_POINTS = 1000;

const listReadings = async ({ tx, params, query }) => {
  await containers.read(tx, params.id);
  const page = keysetPage(query, { by: ['at'] });
  return page.finish(
    await tx.rows(sql`
      select r.at, r.fill_pct from sensor_readings r
      where r.container_id = ${params.id} and r.at >= ${new Date(tx.now - query.days * DAY_MS)}
        and ${page.after ?? sql`true`}
      ${page.orderAndLimit}`),
  );
};

const readTrail = async ({ tx, params, query }) => {
  await vehicles.read(tx, params.id);
  const date = query.date ?? tx.today;
  const { start, end } = rangeBounds(date, date, tx.org.timeZone);
  const items = await tx.rows(sql`
    select at, lat, lng, heading from vehicle_positions
    where vehicle_id = ${params.id} and at >= ${start} and at < ${end} order by at`);
  return { items: thinTrail(items, MAX_TRAIL_POINTS), nextCursor: null };
};

export const historyRoutes = [
  {
    method: 'GET',
    url: '/containers/:id/readings',
    summary: "List a container's readings of the last days, oldest first",
    roles: STAFF,
    query: z.object({
      days: z.coerce
        .number()
        .int()
        .min(1)
        .max(READING_RETENTION_DAYS)
        .default(7),
      ...pageQuery,
      limit: pageQuery.limit.unwrap().default(1000),
    }),
    response: pageOf(z.object({ at: out.instant, fillPct: out.number })),
    handler: listReadings,
  },
  {
    method: 'GET',
    url: '/vehicles/:id/trail',
    summary: "Read a vehicle's trail on one day, today by default",
    description:
      'In time order. A long trail is thinned to the 1,000 points that best keep its shape.',
    roles: STAFF,
    query: z.object({ date: day.optional() }),
    response: pageOf(
      z.object({
        at: out.instant,
        lat: out.number,
        lng: out.number,
        heading: out.number.nullable(),
      }),
    ),
    handler: readTrail,
  },
];
