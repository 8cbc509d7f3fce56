// Bounds the work for a tracker that reports every second.
const MAX_CANDIDATES = 6000;

/** The stretch between two kept points, with the point of it that lies furthest off. */
const stretch = (points, from, to) => {
  const [start, end] = [points[from], points[to]];
  const [east, north] = [end.lng - start.lng, end.lat - start.lat];
  const span = east * east + north * north || 1;
  const found = { from, to, furthest: from, error: -1 };
  for (let index = from + 1; index < to; index += 1) {
    const [x, y] = [
      points[index].lng - start.lng,
      points[index].lat - start.lat,
    ];
    const along = Math.min(1, Math.max(0, (x * east + y * north) / span));
    const error = (x - along * east) ** 2 + (y - along * north) ** 2;
    if (error > found.error) Object.assign(found, { furthest: index, error });
  }
  return found;
};

/** At most `limit` points of a trail: its ends, then the sharpest turns (Douglas–Peucker). */
export const thinTrail = (trail, limit) => {
  if (trail.length <= limit) return trail;
  const step = Math.ceil(trail.length / MAX_CANDIDATES);
  const points = trail.filter(
    (_, index) => index % step === 0 || index === trail.length - 1,
  );
  const stretches = [stretch(points, 0, points.length - 1)];
  while (stretches.length < limit - 1) {
    const worst = stretches.reduce((a, b) => (b.error > a.error ? b : a));
    if (worst.error <= 0) break;
    stretches.splice(
      stretches.indexOf(worst),
      1,
      stretch(points, worst.from, worst.furthest),
      stretch(points, worst.furthest, worst.to),
    );
  }
  return [points[0], ...stretches.map(({ to }) => points[to])];
};
