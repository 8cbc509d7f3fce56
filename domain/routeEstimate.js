import { distanceM } from './geometry.js';

const ROAD_FACTOR = 1.3;
const SPEED_M_PER_S = 25_000 / 3600;
const STOP_S = 120;

/** The estimated road distance and time of a closed tour from a depot through stops. */
export const estimateRoute = (depot, stops) => {
  const path = [depot, ...stops, depot];
  const roadM =
    ROAD_FACTOR *
    path
      .slice(1)
      .reduce((sum, point, index) => sum + distanceM(path[index], point), 0);
  return {
    distanceM: Math.round(roadM),
    durationS: Math.round(roadM / SPEED_M_PER_S + stops.length * STOP_S),
  };
};
