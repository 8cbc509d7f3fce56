import { boundsOf, polygonContains } from '../../domain/geometry.js';
import { isWithin } from '../../domain/viewport.js';
import { smallestFirst } from '../../domain/zoneShapes.js';

/** Gives a function from a point to the ids of the zones that hold it, the smallest first. */
export const zoneFinder = zones => {
  const boxed = zones
    .toSorted(smallestFirst)
    .map(zone => ({ zone, box: boundsOf(zone.polygon.coordinates[0]) }));
  return point =>
    boxed
      .filter(
        ({ zone, box }) =>
          isWithin(box, point) && polygonContains(zone.polygon, point),
      )
      .map(({ zone }) => zone.id);
};
