import { sql } from 'kysely';
import * as z from 'zod';
import { ids, instant } from '../../domain/schemas/fields.js';
import { ALERT_KINDS } from '../../domain/vocabulary.js';
import { allOf, lookUp } from '../db/fragments.js';
import { invalidField } from '../http/Problem.js';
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
  const acknowledged = await tx.column(sql`
    update alerts r set ack_by = ${tx.user.id}, ack_at = app_now() where ${condition} and r.ack_at is null returning id`);
  for (const id of acknowledged) alerts.changed(tx, id);
  return acknowledged.length;
};

const acknowledgedCount = z.object({ acknowledged: out.number });

const acknowledgeChosen = async ({ tx, body }) => {
  const chosen = sql`r.id = any(${body.ids})`;
  const known = await tx.value(
    sql`select count(*) from alerts r where ${chosen}`,
  );
  if (known < body.ids.length) throw invalidField('ids', 'unknown_record');
  return { acknowledged: await acknowledge(tx, chosen) };
};

const acknowledgePending = async ({ tx, body: { upTo, kind } }) => ({
  acknowledged: await acknowledge(
    tx,
    allOf([
      PENDING,
      sql`r.created_at <= ${upTo}`,
      kind && sql`r.kind = ${kind}`,
    ]),
  ),
});

export default {
  resources: [alerts],
  routes: [
    ...resourceRoutes(alerts, { create: false, update: false, remove: false }),
    {
      method: 'GET',
      url: '/alerts/count',
      summary: 'Count the alerts that are neither acknowledged nor resolved',
      roles: STAFF,
      query: z.object({ kind: alerts.filterQuery.kind }),
      response: z.object({ count: out.number }),
      handler: ({ tx, query }) =>
        tx.row(
          sql`select count(*) from alerts r where ${alerts.matching(tx, { ...query, pending: true })}`,
        ),
    },
    {
      method: 'POST',
      url: '/alerts/ack',
      summary: 'Acknowledge the chosen alerts',
      roles: STAFF,
      body: z.object({ ids: ids().min(1) }),
      response: acknowledgedCount,
      handler: acknowledgeChosen,
    },
    {
      method: 'POST',
      url: '/alerts/ack-all',
      summary: 'Acknowledge every pending alert up to a time',
      roles: STAFF,
      body: z.object({
        upTo: instant.describe(
          'The `createdAt` of the newest alert seen, so that later ones stay pending',
        ),
        kind: z.enum(ALERT_KINDS).nullish(),
      }),
      response: acknowledgedCount,
      handler: acknowledgePending,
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
