const EMPTYING_DROP_PCT = 20;

/** A container's `{fillPct, at, emptiedAt, trend}` after a newer reading. Times are milliseconds. */
export const afterReading = (state, { fillPct, at }) => ({
  fillPct,
  at,
  emptiedAt:
    state.fillPct - fillPct >= EMPTYING_DROP_PCT ? at : state.emptiedAt,
  trend: null,
});
