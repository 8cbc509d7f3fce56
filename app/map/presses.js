import { distanceM } from '../../domain/geometry';
import {
  cameraFor,
  clampZoom,
  gapToLine,
  MAX_ZOOM,
} from '../../domain/viewport';
import { tourOf } from './scene/routeShapes';
import { boundsOfPoints, roundPoint } from './shapes';

const LINE_REACH = 12;
// No zoom parts containers that stand this close, so their group opens as a list.
const SAME_SPOT_M = 8;

/** What a tap on the Map tab does, as a `MapFrame`'s handlers. `onGroup` lists a group that no zoom parts. */
export const pressHandlers = ({
  view,
  padding,
  chosen,
  markers,
  routes,
  onGroup,
}) => {
  const openGroup = ({ kind, listMembers }) => {
    const group = { kind, members: listMembers() };
    const bounds = boundsOfPoints(group.members);
    const { west, south, east, north } = bounds;
    const spread = distanceM(
      { lat: south, lng: west },
      { lat: north, lng: east },
    );
    if (spread < SAME_SPOT_M || view.camera.zoom >= MAX_ZOOM)
      return onGroup(group);
    const { zoom } = view.camera;
    const camera = cameraFor(bounds, view.size, padding, zoom + 3);
    chosen.clear();
    view.moveTo({
      ...camera,
      zoom: clampZoom(Math.max(camera.zoom, zoom + 1)),
    });
  };

  const onMarkerPress = id => {
    const marker = markers.find(each => each.id === id);
    if (marker?.group) openGroup(marker.group);
    else if (['zone', 'route'].includes(marker?.target?.kind))
      chosen.show(marker.target);
    else if (marker?.target) chosen.select(marker.target, marker);
  };

  const onPress = point => {
    if (chosen.selection) return chosen.clear();
    const near = routes.find(
      route =>
        gapToLine(point, tourOf(route).points, view.camera.zoom) <= LINE_REACH,
    );
    if (near) chosen.show({ kind: 'route', id: near.id });
    else chosen.select({ kind: 'point', ...roundPoint(point) }, point);
  };

  return { onPress, onMarkerPress };
};
