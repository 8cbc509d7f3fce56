import { sql } from 'kysely';
import { lineDays } from '../../domain/schedule.js';
import { eachDay } from '../../domain/time.js';
import { givenRows } from '../db/fragments.js';
import { neighbouringIds } from '../db/ids.js';
import { Problem } from '../http/Problem.js';
import { createTasks } from '../tasks/createTasks.js';
import { distributeDrafts } from './distribute.js';
import { taskDrafter } from './drafts.js';
import { daysWithTasks, lineDayKey } from './plan.js';

const SKIP_TYPES = {
  contractId: 'uuid',
  day: 'date',
  serviceLineId: 'uuid',
  serviceType: 'text',
  label: 'text',
};

const recordSkips = async (tx, skips) => {
  if (skips.length === 0) return;
  const rows = skips.map(({ line, day, exception }) => ({
    contractId: line.contractId,
    day,
    serviceLineId: line.id,
    serviceType: line.serviceType,
    label: exception.label,
  }));
  const columns = sql`contract_id, day, service_line_id, service_type, label`;
  await tx.run(sql`
    insert into skipped_days (${columns}) select ${columns} from ${givenRows(rows, SKIP_TYPES)}
    on conflict do nothing`);
};

/** Stores generated tasks, and gives their number. */
export const storeDrafts = async (tx, given) => {
  const ids = neighbouringIds(given.length);
  const drafts = given.map((draft, index) => ({ id: ids[index], ...draft }));
  if (!tx.org.autoDistribute) return (await createTasks(tx, drafts)).length;
  // A day at a time, so that each day's work is shared evenly.
  let created = 0;
  for (const day of new Set(drafts.map(draft => draft.scheduledFor))) {
    const ofDay = drafts.filter(draft => draft.scheduledFor === day);
    created += (await createTasks(tx, await distributeDrafts(tx, ofDay)))
      .length;
  }
  return created;
};

/**
 * The plans' line-days in a range that have no task yet, skipped ones included.
 * A day at a time, so that more than `limit` tasks are refused before all are worked out.
 */
export const openLineDays = async (tx, plans, from, to, limit = Infinity) => {
  const taken = await daysWithTasks(
    tx,
    plans.map(plan => plan.id),
    from,
    to,
  );
  let due = 0;
  return eachDay(from, to).flatMap(day => {
    const open = plans
      .flatMap(plan => lineDays(plan, day, day))
      .filter(({ line }) => !taken.has(lineDayKey(line.id, day)));
    due += open.filter(({ skipped }) => !skipped).length;
    if (due > limit)
      throw new Problem(422, 'too_many_tasks', { params: { limit } });
    return open;
  });
};

/**
 * Makes the tasks that a range of days lacks, and gives their number.
 * The caller holds the contracts' locks.
 */
export const generate = async (tx, plans, from, to, limit) => {
  const open = await openLineDays(tx, plans, from, to, limit);
  const due = open.filter(({ skipped }) => !skipped);
  const { today } = tx;
  await recordSkips(
    tx,
    open.filter(({ skipped, day }) => skipped && day <= today),
  );
  return storeDrafts(tx, due.map(taskDrafter(tx.org)));
};

export const markGenerated = (tx, contractIds, day) =>
  tx.run(
    sql`update contracts set generated_through = ${day} where id = any(${contractIds})`,
  );
