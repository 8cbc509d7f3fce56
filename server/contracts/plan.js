import { sql } from 'kysely';
import { eachLineDay, earlierDay, laterDay } from '../../domain/schedule.js';
import { rangeBounds } from '../../domain/time.js';
import { LINE_COLUMNS, NOT_REMOVED } from './lineColumns.js';

// The past is on record, as tasks and skipped days; only days that the job has not
// reached are worked out from the plan. Every change of plan first brings the record
// up to yesterday, so days before a line, an activation or a resumption stay empty.

export const lineDayKey = (serviceLineId, day) => `${serviceLineId} ${day}`;

/** The first day that the job has yet to deal with, of the contract aliased `r`. */
export const nextDayOf = tx =>
  sql`coalesce(r.generated_through + 1, ${tx.today}::date)`;

/**
 * Contracts with their `lines` and `exceptions`, as domain/schedule.js takes them.
 * `lineIds` leaves out all other lines.
 */
export const loadPlans = async (tx, contractIds, lineIds) => {
  const [contracts, lines, exceptions] = await Promise.all([
    tx.rows(sql`
      select r.id, r.status, r.start_date, r.end_date, ${nextDayOf(tx)} as next_day
      from contracts r where r.id = any(${contractIds})`),
    tx.rows(sql`
      select ${LINE_COLUMNS} from service_lines r
      where ${lineIds ? sql`r.id = any(${lineIds})` : sql`r.contract_id = any(${contractIds})`} and ${NOT_REMOVED}`),
    tx.rows(sql`
      select * from schedule_exceptions where contract_id = any(${contractIds}) order by created_at, id`),
  ]);
  const plans = new Map(
    contracts.map(each => [each.id, { ...each, lines: [], exceptions: [] }]),
  );
  lines.forEach(line => plans.get(line.contractId)?.lines.push(line));
  exceptions.forEach(each => plans.get(each.contractId)?.exceptions.push(each));
  return [...plans.values()];
};

export const loadPlan = async (tx, contractId, lineIds) =>
  (await loadPlans(tx, [contractId], lineIds))[0];

/** The keys of the line-days that have a task. One withdrawn by the plan does not count. */
export const daysWithTasks = async (tx, contractIds, from, to) =>
  new Set(
    await tx.column(sql`
      select service_line_id || ' ' || scheduled_for from tasks
      where contract_id = any(${contractIds}) and contract_day between ${from} and ${to}
        and service_line_id is not null and cancel_cause is distinct from 'plan'`),
  );

/** Where the plan and the record both speak of a line-day, the plan is newer. */
const withoutTasks = function* (ahead, skips, taken) {
  const recorded = new Map(
    skips.map(skip => [lineDayKey(skip.serviceLineId, skip.day), skip]),
  );
  for (const { line, day, skipped, exception } of ahead) {
    const key = lineDayKey(line.id, day);
    recorded.delete(key);
    if (taken.has(key)) continue;
    const { id: serviceLineId, serviceType } = line;
    const label = exception?.label ?? null;
    yield { serviceLineId, serviceType, day, skipped, label };
  }
  for (const [key, skip] of recorded) if (!taken.has(key)) yield skip;
};

/**
 * Iterates over a contract's line-days in a range that have NO task: those still to be generated
 * and those `skipped` by an exception, as `{serviceLineId, serviceType, day, skipped,
 * label}`, where `label` is the exception's. With the contract's tasks, less those whose
 * `cancel_cause` is `plan`, they make up its whole plan, each line-day once.
 * A draft shows what activating it today would bring.
 */
export const plannedLineDays = async (tx, contractId, from, to) => {
  const [plan, taken, skips] = await Promise.all([
    loadPlan(tx, contractId),
    daysWithTasks(tx, [contractId], from, to),
    tx.rows(sql`
      select service_line_id, service_type, day, true as skipped, label from skipped_days
      where contract_id = ${contractId} and day between ${from} and ${to}`),
  ]);
  const firstDay =
    plan &&
    { active: earlierDay(plan.nextDay, tx.today), draft: tx.today }[
      plan.status
    ];
  const ahead = firstDay ? eachLineDay(plan, laterDay(from, firstDay), to) : [];
  return withoutTasks(ahead, skips, taken);
};

/**
 * Every line that a contract has had, as it read at the end of `day`, oldest first.
 * `removedAt` is set on those since removed. domain/scheduleWords.js words them.
 */
export const linesAsOf = async (tx, contractId, day) => {
  const { end } = rangeBounds(day, day, tx.org.timeZone);
  const [lines, laterEdits] = await Promise.all([
    tx.rows(sql`
      select ${LINE_COLUMNS}, r.removed_at from service_lines r
      where r.contract_id = ${contractId} order by r.created_at, r.id`),
    tx.column(sql`
      select details -> 'before' from contract_history
      where contract_id = ${contractId} and kind in ('line_changed', 'line_removed') and at >= ${end}
      order by position desc`),
  ]);
  const earlier = new Map(laterEdits.map(line => [line.id, line]));
  return lines.map(line => ({ ...line, ...earlier.get(line.id) }));
};
