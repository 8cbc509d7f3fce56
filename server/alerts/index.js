import { sql } from 'kysely';
import * as z from 'zod';
import { ALERT_KINDS } from '../../domain/vocabulary.js';
import { lookUp } from '../db/fragments.js';
import { STAFF } from '../http/roles.js';
import { commaList, out, queryFlag } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { idFilter } from '../records/references.js';
import { resourceRoutes } from '../records/resourceRoutes.js';

const PENDING = sql`r.resolved_at is null and r.ack_at is null`;

const alerts = defineResource({
  type: 'alert',
  path: '/alerts',
  table: 'alerts',
  record: z.object({
    id: out.id,
    orgId: out.id,
    kind: z.enum(ALERT_KINDS),
    refType: out.text,
    refId: out.id,
    message: out.text,
    createdAt: out.instant,
    resolvedAt: out.instant.nullable(),
    ackBy: out.id.nullable(),
    ackByName: out.text.nullable(),
    ackAt: out.instant.nullable(),
  }),
  columns: () =>
    sql`r.*, ${sql.raw(lookUp('users', 'name', 'r.ack_by'))} as ack_by_name`,
  present: ({ params, ...row }, { t }) => ({
    ...row,
    message: t(`notification.${row.kind}.body`, params),
  }),
  filters: {
    kind: [
      commaList(z.enum(ALERT_KINDS)),
      kinds => sql`r.kind in (${sql.join(kinds)})`,
    ],
    refId: idFilter('refId'),
    pending: [
      queryFlag,
      pending => (pending ? PENDING : sql`not (${PENDING})`),
    ],
  },
  order: { by: ['createdAt', 'id'], descending: true },
});

/** The first acknowledgement stands. */
const acknowledge = async (tx, condition) => {
  const ids = await tx.column(sql`
    update alerts r set ack_by = ${tx.user.id}, ack_at = app_now() where ${condition} and r.ack_at is null returning id`);
  for (const id of ids) alerts.changed(tx, id);
  return ids.length;
};

export default {
  resources: [alerts],
  routes: [
    ...resourceRoutes(alerts, { create: false, update: false, remove: false }),
    {
      method: 'GET',
      url: '/alerts/count',
      summary: 'Count the alerts that are neither acknowledged nor resolved',
      roles: STAFF,
      response: z.object({ count: out.number }),
      handler: ({ tx }) =>
        tx.row(sql`select count(*) from alerts r where ${PENDING}`),
    },
    {
      method: 'POST',
      url: '/alerts/:id/ack',
      summary: 'Acknowledge an alert',
      roles: STAFF,
      response: alerts.record,
      handler: async ({ tx, params }) => {
        await acknowledge(tx, sql`r.id = ${params.id}`);
        return alerts.read(tx, params.id);
      },
    },
  ],
};
