const REARM_MARGIN_PCT = 10;

/** A full alert ends below this fill, so a sensor that wavers at the threshold raises only one. */
export const rearmBelow = thresholdPct =>
  Math.max(1, thresholdPct - REARM_MARGIN_PCT);

/**
 * What fills, in time order, do to a container's full alert. `endsOpen` says that
 * the alert that was open is over; `raised` lists the new ones as `{fillPct, resolved}`.
 */
export const fullAlertsFor = (fills, { thresholdPct, isOpen }) => {
  const earlier = { resolved: !isOpen };
  const raised = [];
  for (const fillPct of fills) {
    const latest = raised.at(-1) ?? earlier;
    if (fillPct < rearmBelow(thresholdPct)) latest.resolved = true;
    else if (fillPct >= thresholdPct && latest.resolved)
      raised.push({ fillPct, resolved: false });
  }
  return { endsOpen: isOpen && earlier.resolved, raised };
};
