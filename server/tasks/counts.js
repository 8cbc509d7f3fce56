import { sql } from 'kysely';
import * as z from 'zod';
import { isOpen } from '../../domain/taskMoves.js';
import { TASK_STATUSES } from '../../domain/vocabulary.js';
import { EVERYONE } from '../http/roles.js';
import { out } from '../http/wire.js';
import { IS_OVERDUE } from './filters.js';
import { tasks } from './tasks.js';

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

const countTasks = async (tx, query) => {
  const rows = await tx.rows(sql`
    select r.status, count(*) as tasks, count(*) filter (where ${IS_OVERDUE}) as overdue
    from tasks r where ${tasks.matching(tx, query)} group by r.status`);
  const among = test =>
    sum(
      rows.filter(row => test(row.status)),
      'tasks',
    );
  return {
    total: sum(rows, 'tasks'),
    open: among(isOpen),
    overdue: sum(rows, 'overdue'),
    byStatus: Object.fromEntries(
      TASK_STATUSES.map(status => [status, among(found => found === status)]),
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
