import { sql } from 'kysely';
import * as z from 'zod';
import { INGEST_KINDS } from '../../domain/schemas/telemetry.js';
import { givenRows } from '../db/fragments.js';
import { ADMINS } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { resourceRoutes } from '../records/resourceRoutes.js';

export const discards = defineResource({
  type: 'discard',
  path: '/discards',
  table: 'discards',
  readers: ADMINS,
  record: z.object({
    id: out.id,
    kind: z.enum(INGEST_KINDS),
    deviceId: out.text.nullable(),
    reason: out.text,
    source: out.text,
    count: out.number,
    lastAt: out.instant,
  }),
  columns: () =>
    sql`r.id, r.kind, r.device_id, r.reason, r.source, r.count, r.last_at`,
  // An unknown device leaves the list once it is registered.
  visible: () => sql`case r.reason
    when 'unknown_sensor' then not exists (select from containers where sensor_key = lower(r.device_id))
    when 'unknown_tracker' then not exists (select from vehicles where tracker_id = r.device_id)
    else true end`,
  order: { by: ['lastAt', 'id'], descending: true },
});

export const discardRoutes = resourceRoutes(discards, {
  list: { summary: 'List unknown devices and discarded messages' },
  remove: { summary: 'Clear one entry, until its device sends the same again' },
  create: false,
  update: false,
});

/** Counts each `{deviceId, reason, source}` for the admin to see. */
export const recordDiscards = async (tx, kind, messages) => {
  if (messages.length === 0) return;
  const rows = messages.map(({ deviceId, reason, source }) => ({
    deviceId,
    reason,
    source,
  }));
  const ids = await tx.column(sql`
    insert into discards as d (kind, device_id, reason, source, count)
    select ${kind}, device_id, reason, min(source), count(*)
    from ${givenRows(rows, { deviceId: 'text', reason: 'text', source: 'text' })}
    group by device_id, reason order by device_id, reason
    on conflict (org_id, kind, device_id, reason)
    do update set count = d.count + excluded.count, source = excluded.source, last_at = app_now()
    returning id`);
  for (const id of ids) discards.changed(tx, id);
};
