import { refetchDerived } from '../cache/refetch';
import { changesReceived } from './changes';
import { onAction } from './onAction';
import { throttle } from './throttle';

const INTERVAL_MS = 1000;
// Sensors and trackers never fall silent.
const BUSY_INTERVAL_MS = { container: 3000, vehicle: 3000 };

/** Refetches the lists and figures that depend on what the feed reports. */
export const refetchOnChange = () => dispatch => {
  const refetchers = new Map();
  const refetch = type => {
    if (!refetchers.has(type)) {
      refetchers.set(
        type,
        throttle(
          () => dispatch(refetchDerived(type)),
          BUSY_INTERVAL_MS[type] ?? INTERVAL_MS,
        ),
      );
    }
    refetchers.get(type)();
  };
  const stopListening = dispatch(
    onAction([changesReceived], ({ payload }) =>
      new Set(payload.map(change => change.type)).forEach(refetch),
    ),
  );
  return () => {
    stopListening();
    refetchers.forEach(refetcher => refetcher.cancel());
  };
};
