import { sql } from 'kysely';
import { allOf, lookUp } from '../db/fragments.js';
import { keysetPage } from '../http/paging.js';
import { out } from '../http/wire.js';
import { containers, containerStatus } from '../places/containers.js';
import { during } from '../workforce/scope.js';
import { columnsOf, termIn, timeIn } from './cells.js';

const readPage = async (tx, query) => {
  const page = keysetPage(query, containers.order);
  const inRange = column => during(column, query, tx.org.timeZone);
  return page.finish(
    await tx.rows(sql`
      select r.id, r.code, r.type, r.capacity_l, r.fill_pct, r.last_emptied_at, ${containerStatus(tx)} as status,
        ${sql.raw(lookUp('zones', 'name', 'r.zone_id'))} as zone_name, fills.*,
        (select count(*) from alerts a
          where a.ref_id = r.id and a.kind = 'container_full' and ${inRange('a.created_at')}) as times_full,
        (select count(*) filter (where t.service_type = 'collection' and ${inRange('t.completed_at')})
          from tasks t where t.container_id = r.id)
        + (select count(*) from task_stops s where s.container_id = r.id and ${inRange('s.done_at')}
          and ${sql.raw(lookUp('tasks', 'service_type', 's.task_id'))} = 'collection') as collections
      from (select * from containers r where ${allOf([page.after])} ${page.orderAndLimit}) r,
        lateral (
          select count(*) as readings, round(avg(f.fill_pct))::int as avg_fill_pct, max(f.fill_pct) as max_fill_pct
          from sensor_readings f where f.container_id = r.id and ${inRange('f.at')}) fills
      ${page.orderAndLimit}`),
  );
};

export const containerReport = {
  type: 'containers',
  summary: "Report each container's fills and collections in a range",
  anyLength: true,
  // Each row sums up to three months of readings.
  batchSize: 100,
  row: containers.record
    .pick({
      id: true,
      code: true,
      type: true,
      capacityL: true,
      zoneName: true,
      fillPct: true,
      status: true,
      lastEmptiedAt: true,
    })
    .extend({
      collections: out.number,
      timesFull: out.number,
      readings: out.number,
      avgFillPct: out.number.nullable(),
      maxFillPct: out.number.nullable(),
    }),
  readPage,
  columns: ({ t, org }) =>
    columnsOf(t, {
      code: null,
      type: termIn(t, 'containerType'),
      capacityL: null,
      zoneName: null,
      collections: null,
      timesFull: null,
      readings: null,
      avgFillPct: null,
      maxFillPct: null,
      fillPct: null,
      status: termIn(t, 'containerStatus'),
      lastEmptiedAt: timeIn(org),
    }),
};
