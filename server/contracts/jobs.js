import { sql } from 'kysely';
import { lineDays, windowClose } from '../../domain/schedule.js';
import { changePlan, lockPlan, replan } from './changePlan.js';
import { contracts } from './contracts.js';
import { generate, markGenerated } from './generate.js';
import { loadPlans, nextDayOf } from './plan.js';

/** Generates the oldest day that any contract still lacks; false when none does. */
const generateOldestDay = async tx => {
  const behind = await tx.rows(sql`
    select r.id, ${nextDayOf(tx)} as next_day from contracts r
    where r.status = 'active' and ${nextDayOf(tx)} <= ${tx.today}
    order by r.id for no key update`);
  if (behind.length === 0) return false;
  const [day] = behind.map(({ nextDay }) => nextDay).sort();
  const ids = behind
    .filter(({ nextDay }) => nextDay === day)
    .map(({ id }) => id);
  await generate(tx, await loadPlans(tx, ids), day, day);
  await markGenerated(tx, ids, day);
  return true;
};

const generateDueDays = async transact => {
  while (await transact(generateOldestDay));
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
