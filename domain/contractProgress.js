import { daysBetween } from './time.js';

const AT_RISK_POINTS = 20;
export const RECENT_DAYS = 7;

/** Null while nothing is planned, which screens show as "—". */
export const completionPct = (done, planned) =>
  planned > 0 ? Math.round((100 * done) / planned) : null;

const elapsedPct = ({ startDate, endDate }, today) => {
  const passed = daysBetween(startDate, today) + 1;
  const term = daysBetween(startDate, endDate) + 1;
  return Math.min(100, Math.max(0, Math.round((100 * passed) / term)));
};

export const progressOf = (contract, { done, planned }, today) => {
  const completion = completionPct(done, planned);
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
