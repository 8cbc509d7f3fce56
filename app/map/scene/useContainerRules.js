import { useMemo, useRef } from 'react';
import { conditionAt, isFullSoonAt } from '../../../domain/fillBands';

const agree = (containers, a, b) =>
  containers.every(
    container =>
      a.conditionOf(container) === b.conditionOf(container) &&
      a.isSoon(container) === b.isSoon(container),
  );

/**
 * `{conditionOf, isSoon}` as of `now`. New rules have every container counted and drawn
 * again, so a tick of the clock that changes none of them keeps the old ones.
 */
const useContainerRules = (containers, now, sensorOfflineMin) => {
  const latest = useMemo(
    () => ({
      conditionOf: conditionAt(now, { sensorOfflineMin }),
      isSoon: isFullSoonAt(now),
    }),
    [now, sensorOfflineMin],
  );
  const held = useRef(null);
  return useMemo(() => {
    const before = held.current;
    const keeps =
      before?.containers === containers &&
      agree(containers, before.rules, latest);
    if (!keeps) held.current = { containers, rules: latest };
    return held.current.rules;
  }, [containers, latest]);
};

export default useContainerRules;
