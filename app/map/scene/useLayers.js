import { useEffect, useMemo, useRef } from 'react';
import PointIndex from '../../../services/map/PointIndex';
import { useFormat } from '../../components';
import { useTheme } from '../../config/theme';
import { clusteredLayer } from './clusteredLayer';
import {
  agoAt,
  containerLook,
  facilityLook,
  taskLook,
  vehicleLook,
  workerLook,
} from './looks';
import useQuickT from './useQuickT';

const NO_IDS = new Set();
// The first markers are drawn before the other zooms are indexed.
const AFTER_DRAWING_MS = 300;

const useLayer = (look, all, { passes }, selection) => {
  const records = useMemo(() => all.filter(({ lat }) => lat !== null), [all]);
  // The index is built again only when something has moved, come or gone.
  const built = useRef(null);
  const index = useMemo(() => {
    if (!built.current?.holds(records)) built.current = new PointIndex(records);
    return built.current;
  }, [records]);

  useEffect(() => {
    const timer = setTimeout(() => index.complete(), AFTER_DRAWING_MS);
    return () => clearTimeout(timer);
  }, [index]);

  // What is selected is drawn by itself, over any group.
  const apartId = selection?.kind === look.kind ? selection.id : null;
  return useMemo(() => {
    const passing = passes[look.kind];
    const shows = record => record.id !== apartId && passing(record);
    return clusteredLayer({ ...look, index, records, shows });
  }, [look, index, records, passes, apartId]);
};

/** The five clustered layers, each made anew only when its own records or rules change. */
const useLayers = (city, filters, switches, selection) => {
  const { records, conditionOf, isStale, now } = city;
  const t = useQuickT();
  const theme = useTheme();
  const format = useFormat();

  const tasked = useMemo(
    () =>
      switches.task
        ? new Set(records.task.map(task => task.containerId))
        : NO_IDS,
    [records.task, switches.task],
  );
  // A container that is shown carries its tasks as a tag.
  const pinned = useMemo(
    () =>
      switches.container
        ? records.task.filter(task => !task.containerId)
        : records.task,
    [records.task, switches.container],
  );

  const containers = useMemo(
    () => containerLook({ theme, t, conditionOf, tasked }),
    [theme, t, conditionOf, tasked],
  );
  const vehicles = useMemo(
    () => vehicleLook({ theme, t, isStale, agoOf: agoAt(format, now) }),
    [theme, t, format, now, isStale],
  );
  const [workers, facilities, tasks] = useMemo(
    () => [workerLook, facilityLook, taskLook].map(look => look({ theme, t })),
    [theme, t],
  );

  return {
    container: useLayer(containers, records.container, filters, selection),
    vehicle: useLayer(vehicles, records.vehicle, filters, selection),
    worker: useLayer(workers, records.worker, filters, selection),
    facility: useLayer(facilities, records.facility, filters, selection),
    task: useLayer(tasks, pinned, filters, selection),
  };
};

export default useLayers;
