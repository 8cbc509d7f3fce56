import { boundsOf, polygonContains } from '../../domain/geometry.js';
import { isWithin } from '../../domain/viewport.js';

/** Gives a function from a point to the ids of the zones that hold it, the smallest first. */
export const zoneFinder = zones => {
  const extent = ({ west, south, east, north }) =>
    (east - west) * (north - south);
  const boxed = zones
    .map(zone => ({ zone, box: boundsOf(zone.polygon.coordinates[0]) }))
    .sort((a, b) => extent(a.box) - extent(b.box));
  return point =>
    boxed

      .filter(
        ({ zone, box }) =>
          isWithin(box, point) && polygonContains(zone.polygon, point),
      )
      .map(({ zone }) => zone.id);
};
