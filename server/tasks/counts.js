import { sql } from 'kysely';
import * as z from 'zod';
import { isOpen } from '../../domain/taskMoves.js';
import { TASK_STATUSES } from '../../domain/vocabulary.js';
import { allOf } from '../db/fragments.js';
import { EVERYONE, isWorker } from '../http/roles.js';
import { out } from '../http/wire.js';
import { IS_OVERDUE, taskFilters } from './filters.js';
import { phrasesWith, planSearch, referenceIn } from './search.js';
import { tasks } from './tasks.js';

const inScopes = (kind, ids) =>
  sql`r.scope = any(${ids.filter(Boolean).map(id => `${kind} ${id}`)})`;

const dueBetween = (tx, ...days) => {
  const [first, last] = days.map(
    day => `due ${day === 'today' ? tx.today : day}`,
  );
  return sql`r.scope between ${first} and ${last}`;
};

/** The tallies that answer these filters, if some do. */
const scopeOf = (tx, filters, search) => {
  const given = Object.keys(filters).sort().join();
  if (isWorker(tx.user))
    return given === '' && inScopes('assignee', [tx.user.id, tx.user.teamId]);
  const { zoneId, assigneeId, contractId, due, dueFrom, dueTo, q } = filters;
  return {
    '': () => sql`r.scope = 'all'`,
    zoneId: () => inScopes('zone', [zoneId]),
    assigneeId: () => inScopes('assignee', [assigneeId]),
    contractId: () => inScopes('contract', [contractId]),
    due: () => due !== 'overdue' && dueBetween(tx, due, due),
    'dueFrom,dueTo': () => dueBetween(tx, dueFrom, dueTo),
    q: () =>
      search &&
      !referenceIn(q) &&
      (search.ids
        ? inScopes('phrase', search.ids)
        : sql`r.scope = any(array(select 'phrase ' || id from (${phrasesWith(q)}) found))`),
  }[given]?.();
};

const countTasks = async (tx, query) => {
  const { status, serviceType, priority, ...narrowing } = query;
  const { q, ...filters } = query;
  const search = q ? await planSearch(tx, q) : null;
  const matching = allOf([
    tasks.matching(tx, search?.ids ? filters : query),
    search?.ids && search.condition,
  ]);
  const scope = scopeOf(tx, narrowing, search);
  const ofKind = Object.entries({ status, serviceType, priority }).map(
    ([name, value]) => value && taskFilters[name][1](value),
  );
  const options = { replan: !scope || Boolean(search) };
  const [rows, overdue] = await Promise.all([
    tx.rows(
      scope
        ? sql`select r.status, sum(r.tasks) as tasks from task_tallies r where ${allOf([scope, ...ofKind])} group by 1`
        : sql`select r.status, count(*) as tasks from tasks r where ${matching} group by 1`,
      options,
    ),
    tx.value(
      sql`select count(*) from tasks r where ${IS_OVERDUE} and ${matching}`,
      options,
    ),
  ]);
  const among = test =>
    rows.reduce((sum, row) => sum + (test(row.status) ? row.tasks : 0), 0);
  return {
    total: among(() => true),
    open: among(isOpen),
    overdue,
    byStatus: Object.fromEntries(
      TASK_STATUSES.map(each => [each, among(found => found === each)]),
    ),
  };
};

export const countRoutes = [
  {
    method: 'GET',
    url: '/tasks/counts',
    summary: 'Count the tasks that the same filters would list',
    roles: EVERYONE,
    query: z.object(tasks.filterQuery),
    response: z.object({
      total: out.number,
      open: out.number,
      overdue: out.number,
      byStatus: z.object(
        Object.fromEntries(TASK_STATUSES.map(status => [status, out.number])),
      ),
    }),
    handler: ({ tx, query }) => countTasks(tx, query),
  },
];
