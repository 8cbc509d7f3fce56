import { sql } from 'kysely';
import { allOf, isoInstant } from '../db/fragments.js';
import { snakeCase } from '../db/names.js';
import { keysetPage } from '../http/paging.js';
import { isWorker } from '../http/roles.js';
import { out } from '../http/wire.js';
import { planSearch } from './search.js';
import { tasks } from './tasks.js';

// The busiest reply of all is written by the database, which has more cores than Node.
const WIRE_FIELDS = sql.raw(
  Object.entries(tasks.record.shape)
    .map(([field, schema]) => {
      const column = `r.${snakeCase(field)}`;
      const isInstant = [schema, schema.def.innerType].includes(out.instant);
      return `${isInstant ? isoInstant(column) : column} as "${field}"`;
    })
    .join(', '),
);

// Lists with only these are served by one index, whatever their values.
const PLAIN = [
  'limit',
  'cursor',
  'sort',
  'status',
  'overdue',
  'zoneId',
  'assigneeId',
  'contractId',
];

const scansFor = (userId, teamId) =>
  [
    userId && sql`r.assignee_user_id = ${userId}`,
    teamId && sql`r.assignee_team_id = ${teamId}`,
  ].filter(Boolean);

// "This user or that team" fits no one index, so each gets a scan of its own, in list order.
const splitByHolder = ({ user }, { assigneeId, ...others }) =>
  isWorker(user)
    ? [scansFor(user.id, user.teamId), { assigneeId, ...others }]
    : [scansFor(assigneeId, assigneeId), others];

/** The page that `tasks.list` gives, as JSON text, in a time that history does not add to. */
export const listTasks = async (tx, { q, ...query }) => {
  const search = q ? await planSearch(tx, q) : null;
  const onePlan =
    !search && Object.keys(query).every(name => PLAIN.includes(name));
  const page = keysetPage(query, { ...tasks.order(query), onePlan });
  const [holders, filters] = splitByHolder(tx, query);
  const condition = allOf([
    ...tasks.filterConditions(tx, filters),
    search?.condition,
    page.after,
  ]);
  const scans = holders.map(
    holder =>
      sql`(select * from tasks r where ${holder} and ${condition} ${page.orderAndLimit})`,
  );
  const source =
    scans.length > 0
      ? sql`(${sql.join(scans, sql` union all `)}) r`
      : sql`tasks r where ${condition}`;
  const rows = await tx.rows(
    sql`
      select r.id, r.due_at, row_to_json(wire)::text as json
      from (select ${tasks.columns(tx)} from ${source} ${page.orderAndLimit}) r, lateral (select ${WIRE_FIELDS}) wire
      ${page.orderAndLimit}`,
    { replan: !onePlan },
  );
  const { items, nextCursor } = page.finish(rows);
  return `{"items":[${items.map(row => row.json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
};
