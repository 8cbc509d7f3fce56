import { refetchDerived } from '../cache/refetch';
import { whileSignedIn } from '../registry';
import { changesReceived, changesSaved } from './changes';
import { onAction } from './onAction';
import { throttle } from './throttle';

/**
 * Refetches what is derived from `views` when records of the `sources` change:
 * at once after this device's own write, and else at most once an interval.
 */
export const refetchAfter = (sources, views, intervalMs) =>
  whileSignedIn(({ dispatch }) => {
    const refetch = () => dispatch(refetchDerived(...views));
    const refetchSoon = throttle(refetch, intervalMs);
    const stopListening = dispatch(
      onAction([changesReceived, changesSaved], action => {
        if (!action.payload.some(({ type }) => sources.includes(type))) return;
        if (changesSaved.match(action)) refetch();
        else refetchSoon();
      }),
    );
    return () => {
      stopListening();
      refetchSoon.cancel();
    };
  });
