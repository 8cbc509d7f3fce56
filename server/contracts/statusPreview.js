import { sql } from 'kysely';
import * as z from 'zod';
import { nextWorkingDay, windowClose } from '../../domain/schedule.js';
import { notFound } from '../http/Problem.js';
import { out } from '../http/wire.js';
import { IS_OPEN } from '../tasks/filters.js';
import { FOLLOWS_PLAN, ofLaterDays } from './changePlan.js';
import { refuseIllegalMove } from './contracts.js';
import { openLineDays } from './generate.js';
import { loadPlan } from './plan.js';

export const previewRecord = z.object({
  cancelledTasks: out.number.describe('Open tasks that the move cancels'),
  keptTasks: out.number.describe('Open tasks that stay'),
  activeLines: out.number,
  tasksToday: out.number.describe("Today's tasks that the job will then make"),
  lateToday: out.number.describe('Those among them whose window has closed'),
  firstDay: out.day.nullable().describe('The next day with planned work'),
});

/** What moving a contract to a status would do, by the rules that the move itself uses. */
export const previewStatus = async (tx, contractId, status) => {
  const plan = await loadPlan(tx, contractId);
  if (!plan) throw notFound();
  refuseIllegalMove(tx, plan.status, status);
  const later = ofLaterDays(tx, contractId);
  const cancels = {
    active: sql`false`,
    suspended: sql`${later} and ${FOLLOWS_PLAN}`,
    ended: later,
  }[status];
  const { open, cancelled } = await tx.row(sql`
    select count(*) as open, count(*) filter (where ${cancels}) as cancelled
    from tasks r where r.contract_id = ${contractId} and ${IS_OPEN}`);
  const starts = status === 'active';
  const today = starts
    ? await openLineDays(tx, [plan], tx.today, tx.today)
    : [];
  const made = today.filter(({ skipped }) => !skipped);
  return {
    cancelledTasks: cancelled,
    keptTasks: open - cancelled,
    activeLines: plan.lines.filter(line => line.active).length,
    tasksToday: made.length,
    lateToday: made.filter(day => windowClose(day, tx.org.timeZone) <= tx.now)
      .length,
    firstDay: starts ? nextWorkingDay(plan, tx.today) : null,
  };
};
