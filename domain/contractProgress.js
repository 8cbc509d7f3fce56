import { percentOf } from './percent.js';
import { addDays, daysBetween } from './time.js';

const AT_RISK_POINTS = 20;
export const RECENT_DAYS = 7;
const MAX_POINTS = 60;

const elapsedPct = ({ startDate, endDate }, today) => {
  const passed = daysBetween(startDate, today) + 1;
  const term = daysBetween(startDate, endDate) + 1;
  return Math.min(100, Math.max(0, percentOf(passed, term)));
};

/** Completion is null while nothing is planned, which screens show as "—". */
export const progressOf = (contract, { done, planned }, today) => {
  const completion = percentOf(done, planned);
  const elapsed = elapsedPct(contract, today);
  return {
    completionPct: completion,
    elapsedPct: elapsed,
    atRisk:
      contract.status === 'active' &&
      completion !== null &&
      elapsed - completion >= AT_RISK_POINTS,
  };
};

/**
 * Running totals of `{day, planned, done}` rows, oldest first, on evenly spaced days
 * from the start through today. Work before the start counts in the first point.
 */
export const progressOverTime = (rows, startDate, today) => {
  const span = Math.max(0, daysBetween(startDate, today));
  const step = Math.max(1, Math.ceil(span / (MAX_POINTS - 1)));
  const count = Math.ceil(span / step) + 1;
  const total = { planned: 0, done: 0 };
  let next = 0;
  return Array.from({ length: count }, (_, index) => {
    const day = addDays(today, -Math.min(span, (count - 1 - index) * step));
    for (; next < rows.length && rows[next].day <= day; next += 1) {
      total.planned += rows[next].planned;
      total.done += rows[next].done;
    }
    return { day, ...total };
  });
};
