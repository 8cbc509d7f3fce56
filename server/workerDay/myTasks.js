import { sql } from 'kysely';
import * as z from 'zod';
import { rangeBounds } from '../../domain/time.js';
import { keysetPage, pageQuery } from '../http/paging.js';
import { EVERYONE } from '../http/roles.js';
import { pageOf } from '../http/wire.js';
import { heldBy } from '../tasks/access.js';
import { IS_OPEN } from '../tasks/filters.js';
import { tasks } from '../tasks/tasks.js';

export const myTasksRoute = {
  method: 'GET',
  url: '/my-tasks',
  tag: 'tasks',
  summary: "List your own and your team's tasks that are open or closed today",
  roles: EVERYONE,
  query: z.object(pageQuery),
  response: pageOf(tasks.record),
  handler: async ({ tx, query }) => {
    const { start } = rangeBounds(tx.today, tx.today, tx.org.timeZone);
    const page = keysetPage(query, { by: ['id'] });
    // One look-up each, by its own index, so that none reads the worker's history.
    const parts = [
      IS_OPEN,
      sql`r.completed_at >= ${start}`,
      sql`r.status = 'cancelled' and r.cancelled_at >= ${start}`,
    ].map(
      part => sql`select id from tasks r where ${heldBy(tx.user)} and ${part}`,
    );
    const ids = sql`array(${sql.join(parts, sql` union all `)})`;
    return page.finish(
      await tasks.where(
        tx,
        sql`r.id = any(${ids}) and ${page.after ?? sql`true`}`,
        page.orderAndLimit,
      ),
    );
  },
};
