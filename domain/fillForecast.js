import { DAY_MS, HOUR_MS } from './time.js';

// A container fills more slowly as its waste settles. So its rate of filling is
// fitted as a straight line against its fill, from running sums that fade with age.
// A state is `{fillPct, at, emptiedAt, trend}`, and times are milliseconds.

const MEMORY_MS = 28 * DAY_MS;
const LONGEST_GAP_MS = 2 * DAY_MS;
const HORIZON_MS = 14 * DAY_MS;
const LEAST_STEPS = 5;
const LEAST_HOURS = 12;
const LEAST_EMPTYING_PCT = 10;
// Holds the line level until the container has been seen at different fills.
const LEVELLING = 2000;
const NO_TREND = [0, 0, 0, 0, 0, 0];

export const NO_READING = {
  fillPct: null,
  at: null,
  emptiedAt: null,
  trend: null,
};

/** Sensors waver by tens of points, so a fall counts only when it halves the fill. */
const isEmptying = (before, after) =>
  before - after >= LEAST_EMPTYING_PCT && after <= before / 2;

const faded = (trend, elapsedMs) => {
  const kept = Math.exp(-elapsedMs / MEMORY_MS);
  return trend.map((sum, index) => (index === 0 ? sum : sum * kept));
};

const withStep = (trend, before, after, hours) => {
  const [steps, time, fills, squares, gains, products] = trend;
  const fill = (before + after) / 2;
  const gain = after - before;
  return [
    steps + 1,
    time + hours,
    fills + hours * fill,
    squares + hours * fill * fill,
    gains + gain,
    products + gain * fill,
  ];
};

/** The state after a reading that is newer than the last. */
export const afterReading = (state, { fillPct, at }) => {
  if (state.at === null) return { ...state, fillPct, at };
  const elapsedMs = at - state.at;
  const emptied = isEmptying(state.fillPct, fillPct);
  const trend = faded(state.trend ?? NO_TREND, elapsedMs);
  // A crew's own record of this emptying is more exact than the reading after it.
  const recorded = state.emptiedAt > state.at;
  return {
    fillPct,
    at,
    emptiedAt: emptied && !recorded ? at : state.emptiedAt,
    trend:
      emptied || elapsedMs > LONGEST_GAP_MS
        ? trend
        : withStep(trend, state.fillPct, fillPct, elapsedMs / HOUR_MS),
  };
};

/** Points an hour at the present fill, and how that changes with each point gained. */
const rateOf = ({ fillPct, trend }) => {
  const [steps, time, fills, squares, gains, products] = trend ?? NO_TREND;
  if (steps < LEAST_STEPS || time < LEAST_HOURS) return null;
  const meanFill = fills / time;
  const fitted =
    (products - meanFill * gains) / (squares - meanFill * fills + LEVELLING);
  // Never quite level, since the curves below divide by it.
  const slope = Math.min(fitted, -1e-9);
  return {
    rate: Math.max(0, gains / time + slope * (fillPct - meanFill)),
    slope,
  };
};

/** The likely fill at a later time if nobody empties it, or null with too little history. */
export const likelyFill = (state, at) => {
  const fit = rateOf(state);
  if (!fit) return null;
  const hours = (at - state.at) / HOUR_MS;
  return Math.min(
    100,
    state.fillPct + (fit.rate * Math.expm1(fit.slope * hours)) / fit.slope,
  );
};

/** When it is likely to reach the threshold; null if it has, or will not within 14 days. */
export const likelyFullAt = (state, thresholdPct) => {
  const fit = rateOf(state);
  if (!fit || state.fillPct >= thresholdPct) return null;
  const room = thresholdPct - state.fillPct;
  if (fit.rate + fit.slope * room <= 0) return null;
  const waitMs =
    (Math.log1p((fit.slope * room) / fit.rate) / fit.slope) * HOUR_MS;
  return waitMs <= HORIZON_MS ? Math.round(state.at + waitMs) : null;
};
