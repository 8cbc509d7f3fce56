import { sql } from 'kysely';
import * as z from 'zod';
import { ids } from '../../domain/schemas/fields.js';
import { allOf } from '../db/fragments.js';
import { EVERYONE } from '../http/roles.js';
import { out, queryFlag } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { resourceRoutes } from '../records/resourceRoutes.js';

const notifications = defineResource({
  type: 'notification',
  path: '/notifications',
  table: 'notifications',
  readers: EVERYONE,
  record: z.object({
    id: out.id,
    kind: out.text,
    title: out.text,
    body: out.text,
    data: z.looseObject({}),
    createdAt: out.instant,
    readAt: out.instant.nullable(),
  }),
  columns: () =>
    sql`r.id, r.kind, r.message, r.params, r.data, r.created_at, r.read_at`,
  present: ({ message, params, ...row }, { t }) => ({
    ...row,
    title: t(`notification.${message}.title`, params),
    body: t(`notification.${message}.body`, params),
  }),
  visible: ({ user }) => sql`r.user_id = ${user.id}`,
  filters: {
    unread: [queryFlag, unread => sql`(r.read_at is null) = ${unread}`],
  },
  order: { by: ['createdAt', 'id'], descending: true },
});

const markRead = async ({ tx, body }) => {
  const chosen = allOf([
    sql`user_id = ${tx.user.id} and read_at is null`,
    body.ids && sql`id = any(${body.ids})`,
  ]);
  const read = await tx.column(
    sql`update notifications set read_at = app_now() where ${chosen} returning id`,
  );
  for (const id of read)
    tx.changed('notification', id, { audience: [tx.user.id], forStaff: false });
  return { read: read.length };
};

export default {
  resources: [notifications],
  routes: [
    ...resourceRoutes(notifications, {
      create: false,
      update: false,
      remove: false,
    }),
    {
      method: 'GET',
      url: '/notifications/count',
      summary: 'Count your unread notifications',
      roles: EVERYONE,
      response: z.object({ count: out.number }),
      handler: ({ tx }) =>
        tx.row(
          sql`select count(*) from notifications r where ${notifications.matching(tx, { unread: true })}`,
        ),
    },
    {
      method: 'POST',
      url: '/notifications/read',
      summary: 'Mark some or all of your notifications as read',
      roles: EVERYONE,
      body: z.object({ ids: ids().optional() }),
      response: z.object({ read: out.number }),
      handler: markRead,
    },
  ],
  jobs: [
    {
      name: 'prune notifications',
      run: tx =>
        tx.run(sql`
        delete from notifications n using users u
        where n.user_id = u.id and n.created_at < app_now() - interval '30 days'`),
    },
  ],
};
