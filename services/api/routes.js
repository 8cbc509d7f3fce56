import { describeTour, quickTour } from '../../domain/tour';
import { send } from '../http/send';
import { selectConnection } from '../live/connectionSlice';
import { defineResource } from './defineResource';

const OFFLINE_TIMEOUT_MS = 2000;

const routes = defineResource({ type: 'route', path: '/routes' });

const isRefusal = ({ status }) => status >= 400 && status < 500;

/**
 * Thunk: the server's tour of these container records, from `{zoneId, vehicleId,
 * depotLat, depotLng}`. If the server fails, nearest neighbour's, marked `local`.
 */
export const optimizeRoute =
  (plan, containers) => async (dispatch, getState) => {
    const { online } = selectConnection(getState());
    try {
      return await dispatch(
        send({
          url: '/routes/optimize',
          method: 'POST',
          body: { ...plan, containerIds: containers.map(({ id }) => id) },
          timeout: online ? undefined : OFFLINE_TIMEOUT_MS,
        }),
      );
    } catch (error) {
      if (isRefusal(error)) throw error;
      const depot = { lat: plan.depotLat, lng: plan.depotLng };
      return {
        ...describeTour(depot, quickTour(depot, containers)),
        local: true,
      };
    }
  };

export default routes;
