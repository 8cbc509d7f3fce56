import { boundsOf, polygonContains } from '../../domain/geometry.js';

/** Gives a function from a point to the ids of the zones that hold it, the smallest first. */
export const zoneFinder = zones => {
  const extent = ({ west, south, east, north }) =>
    (east - west) * (north - south);
  const boxed = zones
    .map(zone => ({ ...zone, ...boundsOf(zone.polygon.coordinates[0]) }))
    .sort((a, b) => extent(a) - extent(b));
  return point =>
    boxed
      .filter(
        zone =>
          point.lng >= zone.west &&
          point.lng <= zone.east &&
          point.lat >= zone.south &&
          point.lat <= zone.north &&
          polygonContains(zone.polygon, point),
      )
      .map(zone => zone.id);
};
