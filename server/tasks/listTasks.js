import { sql } from 'kysely';
import { allOf } from '../db/fragments.js';
import { keysetPage } from '../http/paging.js';
import { isWorker } from '../http/roles.js';
import { planSearch } from './search.js';
import { tasks } from './tasks.js';

// "This user or that team" fits no one index, so each gets a scan of its own, in list order.
const holderScans = ({ user }, { assigneeId }) => {
  const [userId, teamId] =
    isWorker(user) && !assigneeId
      ? [user.id, user.teamId]
      : [assigneeId, assigneeId];
  return [
    userId && sql`r.assignee_user_id = ${userId}`,
    teamId && sql`r.assignee_team_id = ${teamId}`,
  ].filter(Boolean);
};

/** The same page as `tasks.list`, found in a time that history does not add to. */
export const listTasks = async (tx, { q, ...query }) => {
  const search = q ? await planSearch(tx, q) : null;
  const page = keysetPage(query, tasks.order(query));
  const condition = allOf([
    tasks.matching(tx, query),
    search?.condition,
    page.after,
  ]);
  const scans = holderScans(tx, query).map(
    holder =>
      sql`(select * from tasks r where ${holder} and ${condition} ${page.orderAndLimit})`,
  );
  const source =
    scans.length > 0
      ? sql`(${sql.join(scans, sql` union all `)}) r`
      : sql`tasks r where ${condition}`;
  return page.finish(
    await tx.rows(
      sql`select ${tasks.columns(tx)} from ${source} ${page.orderAndLimit}`,
      { replan: Boolean(search) },
    ),
  );
};
