import { sql } from 'kysely';
import * as z from 'zod';
import {
  assignmentInput,
  cancellationInput,
  handoverInput,
} from '../../domain/schemas/tasks.js';
import { allOf, matchesSearch } from '../db/fragments.js';
import { keysetPage, pageQuery } from '../http/paging.js';
import { invalidField } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { out, pageOf, queryIds } from '../http/wire.js';
import { assignTasks, lockOpenTasks, withdrawTasks } from './changeTasks.js';
import { refuseDisabledAssignee } from './createTasks.js';
import { assignedTo, IS_OPEN } from './filters.js';
import { tasks } from './tasks.js';

const results = z.object({
  results: z.array(
    z.object({
      id: out.id,
      outcome: z.enum(['changed', 'unchanged', 'closed', 'not_found']),
      task: tasks.record.nullable(),
    }),
  ),
});

/** Runs `change` on those of the tasks that are open, and says what became of each. */
const changeEach = async (tx, ids, change) => {
  const open = await lockOpenTasks(tx, sql`r.id = any(${ids})`);
  const changed = await change(open);
  const records = new Map(
    (await tasks.load(tx, ids)).map(task => [task.id, task]),
  );
  const outcomes = new Map([
    ...[...records.keys()].map(id => [id, 'closed']),
    ...open.map(({ id }) => [id, 'unchanged']),
    ...changed.map(({ id }) => [id, 'changed']),
  ]);
  return {
    results: ids.map(id => ({
      id,
      outcome: outcomes.get(id) ?? 'not_found',
      task: records.get(id) ?? null,
    })),
  };
};

const giveTo = async (tx, { assigneeUserId, assigneeTeamId }, open) => {
  await refuseDisabledAssignee(tx, { assigneeUserId });
  return assignTasks(
    tx,
    open.map(task => ({ task, assigneeUserId, assigneeTeamId })),
  );
};

const HOLDERS = sql`(
  select id, name, search, 'user' as kind, active from users
  union all select id, name, search, 'team', true from teams)`;

const handOver = async ({ tx, body }) => {
  if (!(await tx.run(sql`select from ${HOLDERS} r where id = ${body.fromId}`)))
    throw invalidField('fromId', 'unknown_record');
  const open = await lockOpenTasks(tx, assignedTo(body.fromId));
  return { moved: (await giveTo(tx, body, open)).length };
};

// Disabled workers are listed too, since their tasks are the ones left stranded.
const listHolders = async ({ tx, query }) => {
  const page = keysetPage(query, { by: ['name', 'id'] });
  const rows = await tx.rows(sql`
    select r.id, r.name, r.kind, r.active, load.open_tasks
    from (
      select coalesce(assignee_user_id, assignee_team_id) as id, count(*) as open_tasks
      from tasks r where ${IS_OPEN} group by 1) load
    join ${HOLDERS} r using (id)
    where ${allOf([
      query.ids && sql`r.id = any(${query.ids})`,
      query.q && matchesSearch('r.search', query.q),
      page.after,
    ])} ${page.orderAndLimit}`);
  return page.finish(rows);
};

export const bulkRoutes = [
  {
    method: 'POST',
    url: '/tasks/assign',
    summary: 'Give many tasks to one person or team, with a result for each',
    roles: STAFF,
    body: assignmentInput,
    response: results,
    handler: ({ tx, body }) =>
      changeEach(tx, body.ids, open => giveTo(tx, body, open)),
  },
  {
    method: 'POST',
    url: '/tasks/cancel',
    summary: 'Withdraw many tasks for one reason, with a result for each',
    roles: STAFF,
    body: cancellationInput,
    response: results,
    handler: ({ tx, body: { ids, note } }) =>
      changeEach(tx, ids, open =>
        withdrawTasks(tx, open, { cause: 'operator', note }),
      ),
  },
  {
    method: 'POST',
    url: '/tasks/handover',
    summary: "Move all of one person's or team's open tasks to another",
    roles: STAFF,
    body: handoverInput,
    response: z.object({ moved: out.number }),
    handler: handOver,
  },
  {
    method: 'GET',
    url: '/tasks/holders',
    summary: 'List the people and teams that hold open tasks',
    roles: STAFF,
    query: z.object({
      ...pageQuery,
      ids: queryIds.optional(),
      q: z.string().trim().max(200).optional(),
    }),
    response: pageOf(
      z.object({
        id: out.id,
        name: out.text,
        kind: z.enum(['user', 'team']),
        active: out.flag,
        openTasks: out.number,
      }),
    ),
    handler: listHolders,
  },
];
