import texts from '../../domain/messages/photos';
import { MINUTE_MS } from '../../domain/time';
import { onForeground } from '../device/appState';
import {
  isLocationRefused,
  requestLocationPermission,
} from '../device/location';
import { trackShift } from '../device/shiftTracking';
import { enqueue } from '../outbox/enqueue';
import { selectSession } from '../session/sessionSlice';
import { ownShift, selectShiftStart } from './currentShift';
import { trackingChanged } from './trackingSlice';

const SAMPLE_MS = 15_000;

const mayShare = state =>
  Boolean(selectSession(state).user?.shareLocation) &&
  selectShiftStart(state, Date.now()) !== null;

/** Queues a position now and then. The first goes at once, to put the worker on the map. */
const recordPositions = store => {
  let lastAt = null;
  return body => {
    const prompt = lastAt === null;
    const tooSoon = !prompt && Math.abs(Date.now() - lastAt) < SAMPLE_MS;
    if (tooSoon || !mayShare(store.getState())) return;
    lastAt = Date.now();
    const actions = [{ kind: 'position', prompt, body }];
    // With storage full, the next position may fare better.
    store.dispatch(enqueue(() => ({ actions }))).catch(() => {});
  };
};

/** Shares a worker's location exactly while their shift runs and their switch is on. */
export const followShift = store => {
  const shift = store.dispatch(ownShift.initiate());
  let stopped = false;
  let wanted = false;
  let stopTracking = null;
  let queue = Promise.resolve();

  const apply = async () => {
    if (!wanted) {
      await stopTracking?.();
      stopTracking = null;
      return 'off';
    }
    if (stopTracking) return 'on';
    if ((await requestLocationPermission()) !== 'granted') return 'denied';
    const { shiftService } = texts[selectSession(store.getState()).locale];
    stopTracking = await trackShift(shiftService, recordPositions(store));
    return 'on';
  };

  const applyInTurn = () =>
    (queue = queue
      .then(apply)
      .catch(() => 'off')
      .then(status => store.dispatch(trackingChanged(status))));

  const check = () => {
    if (wanted === (!stopped && mayShare(store.getState()))) return;
    wanted = !wanted;
    applyInTurn();
  };

  // Location may have been allowed in the phone's settings meanwhile.
  const tryAgain = async () => {
    if (wanted && !stopTracking && !(await isLocationRefused())) applyInTurn();
  };

  const timer = setInterval(check, MINUTE_MS);
  const stops = [store.subscribe(check), onForeground(tryAgain)];
  return () => {
    stopped = true;
    clearInterval(timer);
    stops.forEach(stop => stop());
    shift.unsubscribe();
    check();
    return queue;
  };
};
