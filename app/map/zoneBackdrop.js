import { boundsOf } from '../../domain/geometry';
import { isWithin, project, visibleBounds } from '../../domain/viewport';
import { innerPoint } from '../../domain/zoneShapes';
import { zoneNameFace } from './faces/places';
import { LAYER } from './shapes';

const MAX_NAMES = 24;
const NARROWEST_NAMED = 44;

const layouts = new WeakMap();

/** A zone's `bounds`, and the `middle` where its name goes. */
export const layoutOf = ({ polygon }) => {
  if (!layouts.has(polygon)) {
    layouts.set(polygon, {
      bounds: boundsOf(polygon.coordinates[0]),
      middle: innerPoint(polygon),
    });
  }
  return layouts.get(polygon);
};

const widthOnScreen = (zone, zoom) => {
  const { west, east } = layoutOf(zone).bounds;
  const at = lng => project({ lat: 0, lng }, zoom).x;
  return at(east) - at(west);
};

/** The names of the zones that are large enough to carry one, largest first. */
export const zoneNames = (theme, zones, { camera, size }, margin = 0) => {
  if (!camera) return [];
  const bounds = visibleBounds(camera, size, margin);
  return zones
    .filter(zone => isWithin(bounds, layoutOf(zone).middle))
    .map(zone => ({ zone, width: widthOnScreen(zone, camera.zoom) }))
    .filter(({ width }) => width >= NARROWEST_NAMED)
    .sort((a, b) => b.width - a.width)
    .slice(0, MAX_NAMES)
    .map(({ zone }) => ({
      id: `zone:${zone.id}`,
      ...layoutOf(zone).middle,
      face: zoneNameFace(theme, zone.name),
      layer: LAYER.name,
      zone,
    }));
};
