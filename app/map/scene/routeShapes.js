import { boundsOverlap, isWithin } from '../../../domain/viewport';
import { depotFace, stopFace } from '../faces/places';
import { boundsOfPoints, LAYER, tourPoints } from '../shapes';

const MAX_LINES = 24;
// How far a stop's number sits from the container that it belongs to.
const BESIDE = 15;

const tours = new WeakMap();

/** A saved route's `depot`, the `points` of its line, and their `bounds`. */
export const tourOf = route => {
  if (!tours.has(route)) {
    const depot = { lat: route.depotLat, lng: route.depotLng };
    const points = tourPoints(route.stops, depot);
    tours.set(route, { depot, points, bounds: boundsOfPoints(points) });
  }
  return tours.get(route);
};

/** The newest of the routes that pass through the view. */
export const routesIn = (routes, bounds) =>
  routes
    .filter(route => boundsOverlap(tourOf(route).bounds, bounds))
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
    .slice(0, MAX_LINES);

export const routeLine = ({ tones }, route, chosen) => ({
  id: `route:${route.id}`,
  points: tourOf(route).points,
  color: tones.accent.fill,
  opacity: chosen ? 1 : 0.4,
  width: chosen ? 4 : 2,
});

/** A route's depot and numbered stops. Unless it is `chosen`, they sit beside their containers. */
export const routeMarkers = ({ theme, t }, route, bounds, chosen) => {
  const { depot } = tourOf(route);
  const stops = route.stops
    .filter(stop => isWithin(bounds, stop))
    .map(({ containerId, order, code, lat, lng }) => ({
      id: `${chosen ? 'stop' : 'number'}:${route.id}:${order}`,
      lat,
      lng,
      face: stopFace(theme, order, false, chosen ? 0 : BESIDE),
      layer: LAYER.stop,
      label: chosen ? t('map.marker.stop', { order, code }) : undefined,
      target: { kind: 'container', id: containerId },
    }));
  if (!isWithin(bounds, depot)) return stops;
  const start = {
    id: `depot:${route.id}`,
    ...depot,
    face: depotFace(theme),
    layer: LAYER.place,
    label: t('map.marker.depot', { name: route.name }),
    target: { kind: 'route', id: route.id },
  };
  return [start, ...stops];
};
