import { distanceM } from './geometry.js';

const ROAD_FACTOR = 1.3;
const SPEED_M_PER_S = 25_000 / 3600;
const STOP_S = 120;

/** The estimated road distance to each stop from the one before, and back to the depot. */
export const legDistancesM = (depot, stops) =>
  [...stops, depot].map(
    (point, index) => ROAD_FACTOR * distanceM(stops[index - 1] ?? depot, point),
  );

/** The estimated road distance and time of a closed tour from a depot through stops. */
export const estimateRoute = (depot, stops) => {
  const roadM = legDistancesM(depot, stops).reduce((sum, leg) => sum + leg);
  return {
    distanceM: Math.round(roadM),
    durationS: Math.round(roadM / SPEED_M_PER_S + stops.length * STOP_S),
  };
};
