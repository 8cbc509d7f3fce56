import { holdMyTasks } from '../api/myTasks';
import { onForeground } from '../device/appState';
import { resendLost } from './resendLost';

/** Keeps a worker's day on the phone whichever screen is open. Gives a stop function. */
export const keepDay = ({ dispatch }) => {
  const day = dispatch(holdMyTasks());
  const stops = [
    dispatch(resendLost()),
    // The feed does not tell of a new route, which reorders the day.
    onForeground(() => day.refetch()),
    day.unsubscribe,
  ];
  return () => stops.forEach(stop => stop());
};
