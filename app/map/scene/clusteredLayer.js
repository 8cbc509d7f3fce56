const UNREAD = 0;
const HIDDEN = 1;
const FIRST_TRAIT = 2;
const MAX_TRAITS = 4;

/**
 * One kind of record on the map. `index` is a `PointIndex` of all `records`, and `shows`
 * picks those to draw. `one(record, close)` and `many(total, counts)` give a marker's
 * `{face, label}`, where `counts` tallies a group by `traitOf(record)`, a number from
 * 0 to 3. Each is asked once, so panning costs only what comes into view.
 */
export const clusteredLayer = ({
  kind,
  layer,
  index,
  records,
  shows,
  traitOf = () => 0,
  one,
  many,
}) => {
  const drawn = [new Map(), new Map()];

  // From afar each zoom counts every record again, and bytes are far quicker to visit.
  const codes = new Uint8Array(records.length);
  const codeAt = at => {
    if (codes[at] === UNREAD) {
      const record = records[at];
      codes[at] = shows(record) ? FIRST_TRAIT + traitOf(record) : HIDDEN;
    }
    return codes[at];
  };
  const isShown = at => codeAt(at) !== HIDDEN;

  const markerOf = (record, close) => ({
    id: `${kind}:${record.id}`,
    lat: record.lat,
    lng: record.lng,
    layer,
    target: { kind, id: record.id },
    ...one(record, close),
  });

  const draw = ({ key, members }, close) => {
    const { lats, lngs } = index;
    const counts = new Array(MAX_TRAITS).fill(0);
    let total = 0;
    let lat = 0;
    let lng = 0;
    for (let member = 0; member < members.length; member += 1) {
      const at = members[member];
      const code = codeAt(at);
      if (code === HIDDEN) continue;
      counts[code - FIRST_TRAIT] += 1;
      total += 1;
      lat += lats[at];
      lng += lngs[at];
    }
    if (total === 1) return markerOf(records[members.find(isShown)], close);
    return {
      id: `${kind}-group:${key}`,
      lat: lat / total,
      lng: lng / total,
      layer,
      group: {
        kind,
        listMembers: () => members.filter(isShown).map(at => records[at]),
      },
      ...many(total, counts),
    };
  };

  /** At most `limit` markers for all that is in view: groups grow until they fit. */
  const markersIn = (bounds, { level, limit, close = false }) => {
    const groups = index
      .groupsIn(bounds, level)
      .filter(({ members }) => members.some(isShown));
    if (groups.length > limit && level > 0)
      return markersIn(bounds, { level: level - 1, limit, close });
    const kept = drawn[Number(close)];
    return groups.slice(0, limit).map(group => {
      if (!kept.has(group.key)) kept.set(group.key, draw(group, close));
      return kept.get(group.key);
    });
  };

  return { size: records.length, markersIn, markerOf };
};
