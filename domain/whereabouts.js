import { distanceM } from './geometry.js';
import { MINUTE_MS } from './time.js';

// Someone last placed longer ago could be anywhere by now.
const USEFUL_POSITION_MS = 30 * MINUTE_MS;

/** A vehicle goes stale by time alone. One never seen is not stale. */
export const isVehicleStale = ({ stale, lastSeen }, now, { vehicleStaleMin }) =>
  lastSeen !== null &&
  (stale || now - Date.parse(lastSeen) > vehicleStaleMin * MINUTE_MS);

/** Of the workers on shift with a recent position, the nearest: `{worker, metres}`. */
export const nearestWorker = (workers, point, now) =>
  workers
    .filter(
      ({ onShift, positionAt }) =>
        onShift &&
        positionAt !== null &&
        now - Date.parse(positionAt) <= USEFUL_POSITION_MS,
    )
    .map(worker => ({ worker, metres: distanceM(worker, point) }))
    .sort((a, b) => a.metres - b.metres)[0];
