import Supercluster from 'supercluster';
import { MAX_ZOOM } from '../../domain/viewport';

// Up close nearly every point stands alone, which makes those zooms the dear ones to build.
// The far ones start a zoom deeper than they are shown, since a first pass packs groups tightly.
// Their groups stand wider apart, which leaves room for trucks and the names of zones.
const NEAR = { minZoom: 14, maxZoom: MAX_ZOOM + 1, radius: 68 };
const FAR = { minZoom: 0, maxZoom: NEAR.minZoom, radius: 100 };

const WORLD = { west: -180, south: -90, east: 180, north: 90 };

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
 * so it outlives any change of a fill, a status or a filter. The far zooms and the near
 * ones are each built when first asked for, or by `complete`.
 */
export default class PointIndex {
  constructor(points) {
    this.lats = new Float64Array(points.map(point => point.lat));
    this.lngs = new Float64Array(points.map(point => point.lng));
    this.tiers = new Map();
  }

  tier(zooms) {
    if (!this.tiers.has(zooms)) {
      const clusters = new Supercluster({
        ...zooms,
        extent: 256,
        reduce: (whole, part) => {
          whole.tree = [whole.tree, part.tree];
        },
      }).load(
        Array.from(this.lats, (lat, tree) => ({
          properties: { tree },
          geometry: { coordinates: [this.lngs[tree], lat] },
        })),
      );
      this.tiers.set(zooms, { clusters, groups: new Map() });
    }
    return this.tiers.get(zooms);
  }

  complete() {
    this.tier(NEAR);
    // From afar, listing the members of what is in view visits every point.
    for (let level = FAR.minZoom; level < NEAR.minZoom; level += 1)
      this.groupsIn(WORLD, level);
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
    const zooms = level < NEAR.minZoom ? FAR : NEAR;
    const { clusters, groups } = this.tier(zooms);
    const found = clusters.getClusters([west, south, east, north], level);
    return found.map(({ id, properties: { tree } }) => {
      const key = id === undefined ? tree : `${zooms.minZoom}-${id}`;
      if (!groups.has(key)) groups.set(key, { key, members: flatten(tree) });
      return groups.get(key);
    });
  }
}
