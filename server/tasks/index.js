import { sql } from 'kysely';
import { raiseAlerts } from '../alerts/raise.js';
import { taskChanged } from './access.js';
import { bulkRoutes } from './bulkRoutes.js';
import { countRoutes } from './counts.js';
import { IS_OPEN, IS_OVERDUE } from './filters.js';
import { notePhrases, rebuildPhrases, rewordPhrases } from './search.js';
import { recountTasks, tallyChanges } from './tallies.js';
import { taskRoutes } from './taskRoutes.js';
import { tasks } from './tasks.js';

const checkOverdue = async tx => {
  // The lock keeps a task from being finished before its alert exists to be resolved.
  const late = await tx.rows(sql`
    select r.id, r.title, r.assignee_user_id, r.assignee_team_id from tasks r
    where ${IS_OVERDUE} and not exists (select from alerts where ref_id = r.id and kind = 'task_overdue')
    for share skip locked`);
  late.forEach(task => taskChanged(tx, task));
  await raiseAlerts(
    tx,
    late.map(({ id, title }) => ({
      kind: 'task_overdue',
      refId: id,
      params: { title },
    })),
  );
};

/** A task's record holds its site, stops and route order, so its holder must hear when those change. */
const republishAt = async (tx, siteIds) => {
  const open = await tx.rows(sql`
    select r.id, r.assignee_user_id, r.assignee_team_id from tasks r
    where ${IS_OPEN} and (r.container_id = any(${siteIds}) or r.facility_id = any(${siteIds})
      or r.id = any(array(select task_id from task_stops where container_id = any(${siteIds}) and done_at is null)))`);
  open.forEach(task => taskChanged(tx, task));
};

const moveContractDays = async (tx, previous) => {
  if (previous.timeZone === tx.org.timeZone) return;
  const localDay = sql`(due_at at time zone ${tx.org.timeZone})::date`;
  await tx.run(
    sql`update tasks set contract_day = ${localDay} where scheduled_for is null and contract_day <> ${localDay}`,
  );
  recountTasks(tx);
};

export default {
  resources: [tasks],
  routes: [...taskRoutes, ...countRoutes, ...bulkRoutes],
  jobs: [{ name: 'overdue tasks', run: checkOverdue }],
  listeners: {
    settingsChanged: moveContractDays,
    containerRenamed: rewordPhrases,
    sitesChanged: republishAt,
    tasksChanged: (tx, changes) => {
      notePhrases(tx, changes);
      tallyChanges(tx, changes);
    },
    historyImported: async tx => {
      await rebuildPhrases(tx);
      recountTasks(tx);
    },
  },
};
