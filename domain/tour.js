import { distanceM } from './geometry.js';
import { estimateRoute } from './routeEstimate.js';
import { proveTour } from './tourProof.js';
import { nearestNeighbourTour, searchTour } from './tourSearch.js';

const MIN_STOPS = 2;
export const MAX_STOPS = 25;
// Counted in work, not time, so one input has one result. About 0.15 s.
const MAX_TREES = 60_000;

export const isRoutable = count => count >= MIN_STOPS && count <= MAX_STOPS;

const legsBetween = points => points.map(a => points.map(b => distanceM(a, b)));

/** Stops at one spot are served together, so the search sees the spot once. */
const gatherBySpot = (depot, stops) => {
  const keyOf = ({ lat, lng }) => `${lat} ${lng}`;
  const spots = new Map([[keyOf(depot), { ...depot, stops: [] }]]);
  for (const stop of stops) {
    const key = keyOf(stop);
    if (!spots.has(key))
      spots.set(key, { lat: stop.lat, lng: stop.lng, stops: [] });
    spots.get(key).stops.push(stop);
  }
  return [...spots.values()];
};

/**
 * The stops in the order of the shortest closed tour from the depot, the closer end
 * first. `approximate` says that the search ran out of work before it had a proof.
 */
export const shortestTour = (depot, stops, maxTrees = MAX_TREES) => {
  const spots = gatherBySpot(depot, stops);
  const metres = legsBetween(spots);
  const { tour, proven } =
    spots.length < 4
      ? { tour: [...spots.keys()], proven: true }
      : proveTour(metres, searchTour(metres), maxTrees);
  const away = tour.slice(1);
  if (metres[0][away[0]] > metres[0][away[away.length - 1]]) away.reverse();
  return {
    stops: [0, ...away].flatMap(spot => spots[spot].stops),
    approximate: !proven,
  };
};

/** The app's stand-in for `shortestTour` while the server is out of reach. */
export const quickTour = (depot, stops) => ({
  stops: nearestNeighbourTour(legsBetween([depot, ...stops]))
    .slice(1)
    .map(point => stops[point - 1]),
  approximate: true,
});

/** A tour of containers as the API gives it. */
export const describeTour = (depot, { stops, approximate }) => ({
  stops: stops.map(({ id, code, lat, lng }, index) => ({
    containerId: id,
    order: index + 1,
    code,
    lat,
    lng,
  })),
  ...estimateRoute(depot, stops),
  approximate,
});

/** Containers at or above a fill, the fullest first. At 0, those with no reading too. */
export const fullestFirst = (containers, minFillPct) =>
  containers
    .filter(({ fillPct }) => (fillPct ?? 0) >= minFillPct)
    .sort(
      (a, b) =>
        (b.fillPct ?? -1) - (a.fillPct ?? -1) || (a.code < b.code ? -1 : 1),
    );
