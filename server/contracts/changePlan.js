import { sql } from 'kysely';
import { lineDays } from '../../domain/schedule.js';
import { addDays } from '../../domain/time.js';
import { invalidField, notFound, Problem } from '../http/Problem.js';
import { translatorFor } from '../translate.js';
import {
  assignTasks,
  editTasks,
  lockOpenTasks,
  withdrawTasks,
} from '../tasks/changeTasks.js';
import { taskDrafter } from './drafts.js';
import { generate, markGenerated, storeDrafts } from './generate.js';
import { loadPlan } from './plan.js';

const EDITABLE = [
  'title',
  'serviceType',
  'priority',
  'zoneId',
  'containerId',
  'facilityId',
  'dueAt',
];

/** Conditions on tasks aliased `r`: what ending cancels, and what a change of plan may touch. */
export const ofLaterDays = (tx, contractId) =>
  sql`r.contract_id = ${contractId} and r.contract_day > ${tx.today}`;

export const FOLLOWS_PLAN = sql`r.service_line_id is not null
  and not exists (select from task_events where task_id = r.id and to_status = 'in_progress')`;

/** Locks a contract against other changes and the generator, and gives its plan. */
export const lockPlan = async (tx, contractId, lineIds) => {
  const [, plan] = await Promise.all([
    tx.run(
      sql`select from contracts where id = ${contractId} for no key update`,
    ),
    loadPlan(tx, contractId, lineIds),
  ]);
  if (!plan) throw notFound();
  return plan;
};

/** Gives a function from a generated task to what the plan wants it to be, if anything. */
const draftFinder = (plan, org) => {
  const lines = new Map(plan.lines.map(line => [line.id, line]));
  const draftOf = taskDrafter(org);
  return ({ serviceLineId, scheduledFor: day }) => {
    if (plan.status !== 'active' || !lines.has(serviceLineId)) return undefined;
    const alone = { ...plan, lines: [lines.get(serviceLineId)] };
    const [lineDay] = lineDays(alone, day, day);
    return lineDay && !lineDay.skipped ? draftOf(lineDay) : undefined;
  };
};

// A task keeps its route's stops, and never goes back to having no assignee.
const needsRemaking = (task, was, wanted) =>
  wanted.routeId !== task.routeId ||
  (!wanted.assigneeTeamId &&
    was.assigneeTeamId &&
    was.assigneeTeamId === task.assigneeTeamId);

const withdraw = (tx, tasks, cause, reason) =>
  withdrawTasks(tx, tasks, {
    cause,
    note: translatorFor(tx.org.locale)(`schedule.${reason}`),
  });

/**
 * Brings unstarted tasks of later days into line with the plan. Only what the plan
 * changed is written, so an operator's own edits to a task survive.
 */
export const replan = async (tx, before, after, orgBefore = tx.org) => {
  const later = ofLaterDays(tx, after.id);
  if (after.status === 'ended') {
    if (before.status === 'ended') return;
    const open = await lockOpenTasks(tx, later);
    await withdraw(tx, open, 'contract_ended', 'contractEnded');
    return;
  }
  const draftBefore = draftFinder(before, orgBefore);
  const draftAfter = draftFinder(after, tx.org);
  const [dropped, remade, edits, newTeams] = [[], [], [], new Map()];
  for (const task of await lockOpenTasks(
    tx,
    sql`${later} and r.service_line_id = any(${before.lines.map(line => line.id)}) and ${FOLLOWS_PLAN}`,
  )) {
    const wanted = draftAfter(task);
    const was = draftBefore(task) ?? task;
    if (!wanted || needsRemaking(task, was, wanted)) {
      dropped.push(task);
      if (wanted) remade.push(wanted);
      continue;
    }
    const changed = EDITABLE.filter(field => wanted[field] !== was[field]);
    edits.push({
      task,
      values: Object.fromEntries(changed.map(field => [field, wanted[field]])),
    });
    if (wanted.assigneeTeamId && wanted.assigneeTeamId !== was.assigneeTeamId)
      newTeams.set(task.id, { task, assigneeTeamId: wanted.assigneeTeamId });
  }
  const suspended = after.status === 'suspended';
  await withdraw(
    tx,
    dropped,
    'plan',
    suspended ? 'contractSuspended' : 'planChanged',
  );
  for (const task of await editTasks(tx, edits)) {
    if (newTeams.has(task.id)) newTeams.get(task.id).task = task;
  }
  await assignTasks(tx, [...newTeams.values()]);
  await storeDrafts(tx, remade);
};

/**
 * The one way in which a contract's plan changes; gives what `change(plan)` gives.
 * Days that the job missed are generated first, under the plan that they had.
 * Naming the only stored lines that change, in `lineIds`, spares reading the others.
 */
export const changePlan = async (tx, contractId, change, lineIds) => {
  const before = await lockPlan(tx, contractId, lineIds);
  const yesterday = addDays(tx.today, -1);
  if (before.status === 'active' && before.nextDay <= yesterday)
    await generate(
      tx,
      [await loadPlan(tx, contractId)],
      before.nextDay,
      yesterday,
    );
  await markGenerated(tx, [contractId], yesterday);
  const result = await change(before);
  await replan(tx, before, await loadPlan(tx, contractId, lineIds));
  tx.changed('contract', contractId);
  return result;
};

/** `changePlan` for lines and exceptions, which an ended contract keeps as they were. */
export const changeSchedule = async (tx, contractId, change, lineIds) => {
  if (!(await tx.run(sql`select from contracts where id = ${contractId}`)))
    throw invalidField('contractId', 'unknown_record');
  return changePlan(
    tx,
    contractId,
    plan => {
      if (plan.status === 'ended') throw new Problem(409, 'contract_ended');
      return change(plan);
    },
    lineIds,
  );
};
