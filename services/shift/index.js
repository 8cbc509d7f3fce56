import { useSelector } from 'react-redux';
import { enqueue } from '../outbox/enqueue';
import { selectShiftStart } from './currentShift';
import { selectTracking } from './trackingSlice';

// A second tap finds the shift already as it wants it, and queues nothing.
const setShift = (on, kind) =>
  enqueue(state => ({
    actions:
      Boolean(selectShiftStart(state, Date.now())) === on ? [] : [{ kind }],
  }));

export const startShift = () => setShift(true, 'shiftStart');

export const endShift = () => setShift(false, 'shiftEnd');

/** `startedAt` of the shift that runs at `now`, or null, and the state of `tracking`. */
export const useShift = now => ({
  startedAt: useSelector(state => selectShiftStart(state, now)),
  tracking: useSelector(selectTracking),
});
