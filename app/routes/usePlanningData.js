import containers from '../../services/api/containers';
import vehicles from '../../services/api/vehicles';
import zones from '../../services/api/zones';

/** The whole lists that a route is planned from, as one query for `Loaded`. They stay cached. */
const usePlanningData = () => {
  const lists = {
    zones: zones.useAll(),
    vehicles: vehicles.useAll(),
    containers: containers.useAll(),
  };
  const missing = Object.values(lists).filter(
    ({ items, isLoading, error }) => items.length === 0 && (isLoading || error),
  );
  return {
    data: missing.length === 0 && {
      zones: lists.zones.items,
      vehicles: lists.vehicles.items,
      containers: lists.containers.items,
    },
    error: missing.find(list => list.error)?.error,
    refetch: () => Promise.all(missing.map(list => list.refetch())),
  };
};

export default usePlanningData;
