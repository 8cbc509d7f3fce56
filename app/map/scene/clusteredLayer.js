const centreOf = points => {
  let [lat, lng] = [0, 0];
  for (const point of points) {
    lat += point.lat;
    lng += point.lng;
  }
  return { lat: lat / points.length, lng: lng / points.length };
};

/**
 * One kind of record on the map. `index` is a `PointIndex` of all `records`, and `shows`
 * picks those to draw. `one(record, close)` and `many(records)` give a marker's
 * `{face, label}`; each is asked once, so panning costs only what comes into view.
 */
export const clusteredLayer = ({
  kind,
  layer,
  index,
  records,
  shows,
  one,
  many,
}) => {
  const drawn = [new Map(), new Map()];

  const markerOf = (record, close) => ({
    id: `${kind}:${record.id}`,
    lat: record.lat,
    lng: record.lng,
    layer,
    target: { kind, id: record.id },
    ...one(record, close),
  });

  const draw = (group, close) => {
    const members = group.members.map(at => records[at]).filter(shows);
    if (members.length === 1) return markerOf(members[0], close);
    return {
      id: `${kind}-group:${group.key}`,
      ...centreOf(members),
      layer,
      group: { kind, members },
      ...many(members),
    };
  };

  /** At most `limit` markers for all that is in view: groups grow until they fit. */
  const markersIn = (bounds, { level, limit, close = false }) => {
    const groups = index
      .groupsIn(bounds, level)
      .filter(({ members }) => members.some(at => shows(records[at])));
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
