import Supercluster from 'supercluster';
import { MAX_ZOOM } from '../../domain/viewport';

const RADIUS = 68;

// Joining two clusters only pairs their member lists, so building stays linear.
const flatten = (tree, members = []) => {
  const pending = [tree];
  while (pending.length > 0) {
    const next = pending.pop();
    if (typeof next === 'number') members.push(next);
    else pending.push(next[0], next[1]);
  }
  return members;
};

/**
 * Groups points that lie close together, at every zoom. It knows only where they are,
 * so it outlives any change of a fill, a status or a filter.
 */
export default class PointIndex {
  constructor(points) {
    this.lats = Float64Array.from(points, point => point.lat);
    this.lngs = Float64Array.from(points, point => point.lng);
    this.groups = new Map();
    this.clusters = new Supercluster({
      radius: RADIUS,
      extent: 256,
      maxZoom: MAX_ZOOM + 1,
      reduce: (whole, part) => {
        whole.tree = [whole.tree, part.tree];
      },
    }).load(
      points.map(({ lat, lng }, tree) => ({
        properties: { tree },
        geometry: { coordinates: [lng, lat] },
      })),
    );
  }

  /** Whether these are the same places in the same order. */
  holds(points) {
    return (
      points.length === this.lats.length &&
      points.every(
        ({ lat, lng }, at) => lat === this.lats[at] && lng === this.lngs[at],
      )
    );
  }

  /** `{key, members}` for each group in view; members are places in the list of points. */
  groupsIn({ west, south, east, north }, level) {
    const found = this.clusters.getClusters([west, south, east, north], level);
    return found.map(({ id, properties: { tree } }) => {
      const key = id ?? tree;
      if (!this.groups.has(key))
        this.groups.set(key, { key, members: flatten(tree) });
      return this.groups.get(key);
    });
  }
}
