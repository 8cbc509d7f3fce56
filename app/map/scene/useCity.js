import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { isVehicleStale } from '../../../domain/whereabouts';
import containers from '../../../services/api/containers';
import { crew } from '../../../services/api/crew';
import facilities from '../../../services/api/facilities';
import routes from '../../../services/api/routes';
import vehicles from '../../../services/api/vehicles';
import zones from '../../../services/api/zones';
import openTasks from '../../../services/map/openTasks';
import { useSession } from '../../../services/session';
import { useNow } from '../../components';
import useContainerRules from './useContainerRules';

const TICK_MS = 15_000;

/** Gives a hook that adds `lat` and `lng` to each record, null where it has no place. */
const placedBy = placeOf => {
  const placed = new WeakMap();
  const withPlace = record => {
    if (!placed.has(record))
      placed.set(record, { ...record, ...placeOf(record) });
    return placed.get(record);
  };
  const usePlaced = records => useMemo(() => records.map(withPlace), [records]);
  return usePlaced;
};

const usePlacedVehicles = placedBy(({ lastLat, lastLng }) => ({
  lat: lastLat,
  lng: lastLng,
}));
const usePlacedTasks = placedBy(({ site }) => ({
  lat: site?.lat ?? null,
  lng: site?.lng ?? null,
}));

/** Everything that the map can show, live, with the rules that depend on the time. */
const useCity = () => {
  const { settings } = useSession();
  const now = useNow(TICK_MS);
  const container = containers.useAll();
  // The two that cost the server most wait for a first load of the containers.
  const waiting = container.isLoading;
  const focused = useIsFocused();
  const lists = {
    zone: zones.useAll(),
    container,
    vehicle: vehicles.useAll(),
    facility: facilities.useAll(),
    route: routes.useAll(),
    task: openTasks.useAll(undefined, { skip: waiting }),
    // This one is asked for again as work moves on, so only while the map is in front.
    worker: crew.useAll({ onShift: true }, { skip: waiting || !focused }),
  };

  const { sensorOfflineMin = 0, vehicleStaleMin = 0 } = settings ?? {};
  const rules = useContainerRules(lists.container.items, now, sensorOfflineMin);
  const isStale = useMemo(
    () => vehicle => isVehicleStale(vehicle, now, { vehicleStaleMin }),
    [now, vehicleStaleMin],
  );

  const failed = Object.values(lists).filter(
    ({ error, items }) => error && items.length === 0,
  );
  return {
    now,
    settings,
    ...rules,
    isStale,
    lists,
    /** Whether a kind has loaded, so that its count means something. */
    knows: kind =>
      !waiting && !lists[kind].isLoading && !failed.includes(lists[kind]),
    error: failed[0]?.error,
    retry: () => failed.forEach(list => list.refetch()),
    records: {
      zone: lists.zone.items,
      container: lists.container.items,
      facility: lists.facility.items,
      route: lists.route.items,
      worker: lists.worker.items,
      vehicle: usePlacedVehicles(lists.vehicle.items),
      task: usePlacedTasks(lists.task.items),
    },
  };
};

export default useCity;
