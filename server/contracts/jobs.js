import { sql } from 'kysely';
import { lineDays, windowClose } from '../../domain/schedule.js';
import { changePlan, lockPlan, replan } from './changePlan.js';
import { contracts } from './contracts.js';
import { generate, markGenerated } from './generate.js';
import { loadPlans, nextDayOf } from './plan.js';

// A city's day is written on several connections at once.
const LINES_PER_LANE = 2500;
const MAX_LANES = 4;

/** The oldest `day` that contracts still lack, with their ids in `lanes` of like size. */
const findOldestDay = async tx => {
  const behind = await tx.rows(sql`
    select r.id, ${nextDayOf(tx)} as day,
      (select count(*) from service_lines where contract_id = r.id and active) as lines
    from contracts r where r.status = 'active' and ${nextDayOf(tx)} <= ${tx.today}
    order by day, lines desc`);
  if (behind.length === 0) return null;
  const { day } = behind[0];
  const due = behind.filter(contract => contract.day === day);
  const lines = due.reduce((sum, contract) => sum + contract.lines, 0);
  // Sharing tasks among teams has to see all of them.
  const most = tx.org.autoDistribute ? 1 : Math.min(MAX_LANES, due.length);
  const count = Math.min(most, Math.ceil(lines / LINES_PER_LANE) || 1);
  const lanes = Array.from({ length: count }, () => []);
  due.forEach(({ id }, index) => lanes[index % count].push(id));
  return { day, lanes };
};

const generateDay = async (tx, contractIds, day) => {
  // Another server, or a change of plan, may have got there first.
  const ids = await tx.column(sql`
    select r.id from contracts r
    where r.id = any(${contractIds}) and r.status = 'active' and ${nextDayOf(tx)} = ${day}
    order by r.id for no key update`);
  await generate(tx, await loadPlans(tx, ids), day, day);
  await markGenerated(tx, ids, day);
};

export const generateDueDays = async transact => {
  const oldest = await transact(findOldestDay);
  if (!oldest) return;
  await Promise.all(
    oldest.lanes.map(ids => transact(tx => generateDay(tx, ids, oldest.day))),
  );
  await generateDueDays(transact);
};

const hasRunOut = (tx, plan) =>
  ['active', 'suspended'].includes(plan.status) &&
  plan.endDate < tx.today &&
  lineDays(plan, plan.endDate, plan.endDate).every(
    lineDay =>
      lineDay.skipped || windowClose(lineDay, tx.org.timeZone) < tx.now,
  );

const endExpiredContracts = async tx => {
  const expired = await tx.column(sql`
    select id from contracts where status in ('active', 'suspended') and end_date < ${tx.today} order by id`);
  for (const id of expired) {
    if (hasRunOut(tx, await lockPlan(tx, id)))
      await changePlan(tx, id, () =>
        contracts.update(tx, id, { status: 'ended' }),
      );
  }
};

export const contractJobs = [
  { name: 'task generation', runInSteps: generateDueDays },
  { name: 'expired contracts', run: endExpiredContracts },
];

/** Tasks of later days follow the organisation to a new time zone or language. */
export const followSettings = async (tx, previous) => {
  if (
    previous.timeZone === tx.org.timeZone &&
    previous.locale === tx.org.locale
  )
    return;
  const ids = await tx.column(
    sql`select id from contracts where status = 'active' order by id for no key update`,
  );
  for (const plan of await loadPlans(tx, ids))
    await replan(tx, plan, plan, previous);
};
