import texts from '../../domain/messages/photos';
import { MINUTE_MS } from '../../domain/time';
import { isInBackground, onForeground } from '../device/appState';
import {
  isLocationRefused,
  requestLocationPermission,
} from '../device/location';
import { runShiftService, stopShiftService } from '../device/shiftService';
import { trackShift } from '../device/shiftTracking';
import { oneAtATime } from '../oneAtATime';
import { enqueue } from '../outbox/enqueue';
import { selectSession } from '../session/sessionSlice';
import { ownShift, selectShiftStart } from './currentShift';
import { trackingChanged } from './trackingSlice';

const SAMPLE_MS = 15_000;

const selectWanted = state => {
  if (selectShiftStart(state, Date.now()) === null) return 'off';
  return selectSession(state).user.shareLocation ? 'sharing' : 'listening';
};

/** Queues a position now and then. The first goes at once, to put the worker on the map. */
const recordPositions = store => {
  let lastAt = null;
  return body => {
    const prompt = lastAt === null;
    const tooSoon = !prompt && Math.abs(Date.now() - lastAt) < SAMPLE_MS;
    if (tooSoon || selectWanted(store.getState()) !== 'sharing') return;
    lastAt = Date.now();
    const actions = [{ kind: 'position', prompt, body }];
    // With storage full, the next position may fare better.
    store.dispatch(enqueue(() => ({ actions }))).catch(() => {});
  };
};

/**
 * Keeps the app listening while a worker's shift runs, and shares their location
 * while their switch is on as well. Gives a stop function.
 */
export const followShift = store => {
  const shift = store.dispatch(ownShift.initiate());
  const inTurn = oneAtATime();
  let stopped = false;
  let wanted = 'off';
  let asked = false;
  let stopTracking = null;

  const askForLocation = async () => {
    if (asked && (await isLocationRefused())) return 'denied';
    // A phone neither prompts nor starts a watch for an app in the background.
    if (isInBackground()) return 'off';
    asked = true;
    return (await requestLocationPermission()) === 'granted' ? 'on' : 'denied';
  };

  const apply = async () => {
    if (wanted === 'sharing' && stopTracking) return 'on';
    stopTracking?.();
    stopTracking = null;
    if (wanted === 'off') {
      await stopShiftService();
      return 'off';
    }
    const { shiftService } = texts[selectSession(store.getState()).locale];
    const status = wanted === 'sharing' ? await askForLocation() : 'off';
    const shares = status === 'on';
    const body = shiftService[shares ? 'sharing' : 'listening'];
    await runShiftService({ ...shiftService, body }, shares);
    if (shares) stopTracking = await trackShift(recordPositions(store));
    return status;
  };

  const applyInTurn = () =>
    inTurn(apply)
      .catch(() => 'off')
      .then(status => store.dispatch(trackingChanged(status)));

  const check = () => {
    const next = stopped ? 'off' : selectWanted(store.getState());
    if (next === wanted) return;
    wanted = next;
    asked = false;
    applyInTurn();
  };

  const timer = setInterval(check, MINUTE_MS);
  const stops = [
    store.subscribe(check),
    // What the background did not allow may start now, and settings may have changed.
    onForeground(applyInTurn),
  ];
  return () => {
    stopped = true;
    clearInterval(timer);
    stops.forEach(stop => stop());
    shift.unsubscribe();
    check();
    return inTurn();
  };
};
