// A tour is a list of point numbers that closes on itself; `metres[a][b]` is a leg.
const MIN_GAIN_M = 1e-6;
const LONGEST_MOVED_RUN = 3;
const KICKS = 12;

export const tourLength = (metres, tour) =>
  tour.reduce(
    (sum, point, index) => sum + metres[point][tour[(index + 1) % tour.length]],
    0,
  );

/** From point 0, always on to the closest point not yet visited. */
export const nearestNeighbourTour = metres => {
  const tour = [0];
  const left = new Set(metres.keys());
  left.delete(0);
  while (left.size > 0) {
    const legs = metres[tour[tour.length - 1]];
    const next = [...left].reduce((a, b) => (legs[b] < legs[a] ? b : a));
    left.delete(next);
    tour.push(next);
  }
  return tour;
};

/** 2-opt: reverses each stretch that is shorter the other way round. */
const uncross = (metres, tour) => {
  const size = tour.length;
  let improved = false;
  for (let from = 1; from < size - 1; from += 1) {
    for (let to = from + 1; to < size; to += 1) {
      const before = metres[tour[from - 1]];
      const after = metres[tour[(to + 1) % size]];
      const gain =
        before[tour[from]] +
        after[tour[to]] -
        before[tour[to]] -
        after[tour[from]];
      if (gain < MIN_GAIN_M) continue;
      tour.splice(from, 0, ...tour.splice(from, to - from + 1).reverse());
      improved = true;
    }
  }
  return improved;
};

/** Or-opt: moves the run from `from` to `to` into a leg where it costs less. */
const moveRun = (metres, tour, from, to) => {
  const size = tour.length;
  const first = metres[tour[from]];
  const last = metres[tour[to]];
  const before = tour[from - 1];
  const after = tour[(to + 1) % size];
  const saved = first[before] + last[after] - metres[before][after];
  for (let leg = 0; leg < size; leg += 1) {
    if (leg >= from - 1 && leg <= to) continue;
    const a = tour[leg];
    const b = tour[(leg + 1) % size];
    const forwards = first[a] + last[b];
    const backwards = last[a] + first[b];
    if (saved + metres[a][b] - Math.min(forwards, backwards) < MIN_GAIN_M)
      continue;
    const run = tour.splice(from, to - from + 1);
    if (backwards < forwards) run.reverse();
    tour.splice(tour.indexOf(a) + 1, 0, ...run);
    return true;
  }
  return false;
};

const descend = (metres, tour) => {
  let improved = true;
  while (improved) {
    improved = uncross(metres, tour);
    for (let from = 1; from < tour.length; from += 1) {
      const end = Math.min(from + LONGEST_MOVED_RUN, tour.length);
      for (let to = from; to < end; to += 1)
        improved = moveRun(metres, tour, from, to) || improved;
    }
  }
  return tour;
};

/** Swaps two stretches. The cuts follow from `turn`, so one input has one result. */
const kick = (tour, turn) => {
  const [a, b, c] = [0.618, 0.414, 0.732]
    .map(stride => 1 + Math.floor(((turn * stride) % 1) * tour.length))
    .sort((x, y) => x - y);
  return tour
    .slice(0, a)
    .concat(tour.slice(b, c), tour.slice(a, b), tour.slice(c));
};

/** A short tour from point 0, by local search. Nothing says it is the shortest. */
export const searchTour = metres => {
  let best = descend(metres, nearestNeighbourTour(metres));
  for (let turn = 1; turn <= KICKS; turn += 1) {
    const tried = descend(metres, kick(best, turn));
    if (tourLength(metres, tried) < tourLength(metres, best)) best = tried;
  }
  return best;
};
