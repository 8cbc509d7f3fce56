import { sql } from 'kysely';
import { givenRows } from '../db/fragments.js';

// A task is counted once in each of six scopes: everything, its zone, its assignee,
// its contract, its search phrase and the day it is due.
// The time zone is read at the commit, in case it changed while this write ran.
const SCOPES = sql`array[
  'all', 'zone ' || zone_id, 'assignee ' || coalesce(assignee_user_id, assignee_team_id),
  'contract ' || contract_id, 'phrase ' || task_phrase(title, container_id),
  'due ' || to_char(due_at at time zone (select time_zone from organisations), 'YYYY-MM-DD')]`;

const TYPES = {
  title: 'text',
  containerId: 'uuid',
  zoneId: 'uuid',
  assigneeUserId: 'uuid',
  assigneeTeamId: 'uuid',
  contractId: 'uuid',
  dueAt: 'timestamptz',
  serviceType: 'text',
  priority: 'text',
  status: 'text',
  step: 'int',
};
const FIELDS = Object.keys(TYPES);

const addUp = source => sql`
  insert into task_tallies (scope, service_type, priority, status, tasks)
  select scope, service_type, priority, status, sum(step)
  from ${source}, unnest(${SCOPES}) scope
  where scope is not null group by 1, 2, 3, 4 having sum(step) <> 0
  on conflict (org_id, scope, service_type, priority, status) do update set tasks = task_tallies.tasks + excluded.tasks`;

const counted = (task, step) => ({
  ...Object.fromEntries(FIELDS.map(field => [field, task[field]])),
  step,
});

export const tallyChanges = (tx, changes) => {
  const steps = changes.flatMap(({ before, after }) =>
    before ? [counted(before, -1), counted(after, 1)] : counted(after, 1),
  );
  if (steps.length > 0) tx.runLast(addUp(givenRows(steps, TYPES)));
};

/** Counts everything again. Writers wait meanwhile, at the feed's counter. */
export const recountTasks = tx => {
  tx.runLast(sql`select from change_counters for update`);
  tx.runLast(sql`delete from task_tallies`);
  tx.runLast(addUp(sql`(select *, 1 as step from tasks) every_task`));
};
