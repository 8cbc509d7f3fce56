// Held and Karp's bound. A 1-tree is a spanning tree of every point but 0, plus two
// legs from 0. Each tour is one, so the lightest 1-tree is no longer than any tour.

// A leg's rule is added to its weight while the tree is chosen.
export const FREE = 0;
export const REQUIRED = -1e9;
export const BANNED = Infinity;

/**
 * Gives a function that finds the lightest 1-tree under `rules` (size × size), each
 * leg weighing its length plus the `tolls` of its ends. `neighboursIn` reads
 * its legs. The next call overwrites the tree.
 */
export const oneTreeFinder = metres => {
  const size = metres.length;
  const lengths = Float64Array.from(metres.flat());
  const partner = new Int32Array(size + 1);
  const degree = new Int32Array(size);
  const cheapest = new Float64Array(size);
  const outside = new Int32Array(size);
  const tree = { bound: 0, partner, degree };

  const join = (a, b, tolls) => {
    degree[a] += 1;
    degree[b] += 1;
    tree.bound += lengths[a * size + b] + tolls[a] + tolls[b];
  };

  // Prim's method, from point 1.
  const span = (rules, tolls) => {
    let left = size - 2;
    for (let slot = 0; slot < left; slot += 1) outside[slot] = slot + 2;
    cheapest.fill(Infinity);
    for (let newest = 1; left > 0;) {
      const row = newest * size;
      let least = Infinity;
      let chosen = -1;
      for (let slot = 0; slot < left; slot += 1) {
        const point = outside[slot];
        const leg = row + point;
        const weight = lengths[leg] + rules[leg] + tolls[newest] + tolls[point];
        if (weight < cheapest[point]) {
          cheapest[point] = weight;
          partner[point] = newest;
        }
        if (cheapest[point] < least) {
          least = cheapest[point];
          chosen = slot;
        }
      }
      if (chosen < 0) return false;
      newest = outside[chosen];
      left -= 1;
      outside[chosen] = outside[left];
      join(newest, partner[newest], tolls);
    }
    return true;
  };

  const closestToStart = (rules, tolls, except) => {
    let least = Infinity;
    let chosen = -1;
    for (let point = 1; point < size; point += 1) {
      const weight = lengths[point] + rules[point] + tolls[point];
      if (point !== except && weight < least) {
        least = weight;
        chosen = point;
      }
    }
    return chosen;
  };

  return (rules, tolls) => {
    degree.fill(0);
    tree.bound = 0;
    partner[0] = closestToStart(rules, tolls, 0);
    partner[size] = closestToStart(rules, tolls, partner[0]);
    if (partner[size] < 0 || !span(rules, tolls)) {
      tree.bound = Infinity;
      return tree;
    }
    join(0, partner[0], tolls);
    join(0, partner[size], tolls);
    // A tour pays each toll exactly twice.
    for (let point = 0; point < size; point += 1)
      tree.bound -= 2 * tolls[point];
    return tree;
  };
};

/** Each point's neighbours in a 1-tree. */
export const neighboursIn = ({ partner, degree }) => {
  const size = degree.length;
  const neighbours = Array.from(degree, () => []);
  partner.forEach((other, leg) => {
    // Point 1 is the root, so it has no leg of its own.
    if (leg === 1) return;
    neighbours[leg % size].push(other);
    neighbours[other].push(leg % size);
  });
  return neighbours;
};
