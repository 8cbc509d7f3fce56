import { isPoint, boundsOfPoints } from './shapes';
import { tourOf } from './scene/routeShapes';
import { layoutOf } from './zoneBackdrop';

/** The kinds of record on the map, in the order of its lists. */
export const KINDS = [
  'container',
  'vehicle',
  'task',
  'worker',
  'facility',
  'route',
  'zone',
];

export const KIND_ICON = {
  container: 'trash-outline',
  vehicle: 'bus-outline',
  task: 'clipboard-outline',
  worker: 'person-outline',
  facility: 'business-outline',
  route: 'git-branch-outline',
  zone: 'shapes-outline',
};

/** The ground that a record covers, or null when it has no place. */
export const boundsOfRecord = (kind, record) => {
  if (kind === 'zone') return layoutOf(record).bounds;
  if (kind === 'route') return tourOf(record).bounds;
  return isPoint(record) ? boundsOfPoints([record]) : null;
};
