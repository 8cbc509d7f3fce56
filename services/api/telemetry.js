import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectCachedRecord } from '../cache/entries';
import { api } from './base';
import { defineResource } from './defineResource';

const NO_ITEMS = Object.freeze([]);

/** Unknown devices and other messages that the server did not store. */
export const discards = defineResource({ type: 'discard', path: '/discards' });

const { endpoints } = api.injectEndpoints({
  endpoints: build => {
    const history = query => build.query({ query, structuralSharing: false });
    return {
      containerReadings: history(id => `/containers/${id}/readings?days=7`),
      vehicleTrail: history(id => `/vehicles/${id}/trail`),
    };
  },
});

/** A device's history, loaded again when its own record reports something newer. */
const useHistory = (endpoint, id, type, heardField) => {
  const { currentData, isFetching, error, refetch } = endpoint.useQuery(id, {
    skip: !id,
  });
  const heardAt = useSelector(
    state => id && selectCachedRecord(state, type, id)?.[heardField],
  );
  const loaded = useRef({ id, heardAt });
  useEffect(() => {
    if (loaded.current.id !== id) loaded.current = { id, heardAt };
    if (isFetching || loaded.current.heardAt === heardAt) return;
    loaded.current = { id, heardAt };
    refetch();
  }, [heardAt, id, isFetching, refetch]);

  const isLoading = isFetching && !currentData;
  return {
    items: currentData?.items ?? NO_ITEMS,
    isLoading,
    error: isLoading ? undefined : error,
    refetch,
  };
};

/** The last 7 days as `{at, fillPct}`, oldest first. */
export const useContainerReadings = id =>
  useHistory(endpoints.containerReadings, id, 'container', 'fillAt');

/** Today's trail as `{at, lat, lng, heading}`, oldest first. */
export const useVehicleTrail = id =>
  useHistory(endpoints.vehicleTrail, id, 'vehicle', 'lastSeen');
