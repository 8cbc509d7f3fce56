import {
  BANNED,
  FREE,
  neighboursIn,
  oneTreeFinder,
  REQUIRED,
} from './tourBound.js';
import { tourLength } from './tourSearch.js';

// Tours closer in length than this count as equal.
const TOLERANCE_M = 0.01;
const FIRST_ASCENT = { steps: 400, stride: 1.5, patience: 12 };
const LATER_ASCENT = { steps: 40, stride: 1.5, patience: 6 };
const MOMENTUM = 0.6;

const walk = neighbours => {
  const tour = [0, neighbours[0][0]];
  while (tour.length < neighbours.length) {
    const [previous, present] = tour.slice(-2);
    tour.push(neighbours[present].find(point => point !== previous));
  }
  return tour;
};

/** A copy of `rules` with one more. A point with two required legs has no others. */
const withRule = (rules, size, ends, rule) => {
  const next = rules.slice();
  const set = (a, b, value) => {
    next[a * size + b] = value;
    next[b * size + a] = value;
  };
  set(...ends, rule);
  for (const point of ends) {
    const legs = next.subarray(point * size, (point + 1) * size);
    if (legs.indexOf(REQUIRED) === legs.lastIndexOf(REQUIRED)) continue;
    legs.forEach((each, other) => each === FREE && set(point, other, BANNED));
  }
  return next;
};

/**
 * Branch and bound, from a known `tour` of at least four points. Gives the shortest
 * tour, or after `maxTrees` bounds the best so far with `proven` false.
 */
export const proveTour = (metres, tour, maxTrees) => {
  const size = metres.length;
  const lightestTree = oneTreeFinder(metres);
  let best = { tour, length: tourLength(metres, tour) };
  let treesLeft = maxTrees;

  /**
   * Raises the bound by tolling the points that have too many legs. Gives the best
   * tolls, or null once no shorter tour can obey the rules.
   */
  const ascend = (rules, startTolls, { steps, stride, patience }) => {
    const tolls = startTolls.slice();
    const bestTolls = startTolls.slice();
    const heading = new Float64Array(size);
    let highest = -Infinity;
    let stalled = 0;
    for (let step = 0; step < steps; step += 1) {
      treesLeft -= 1;
      const tree = lightestTree(rules, tolls);
      const { bound, degree } = tree;
      if (bound > best.length - TOLERANCE_M) return null;
      let misfit = 0;
      let norm = 0;
      for (let point = 0; point < size; point += 1) {
        misfit += Math.abs(degree[point] - 2);
        heading[point] = degree[point] - 2 + MOMENTUM * heading[point];
        norm += heading[point] * heading[point];
      }
      if (misfit === 0) {
        best = { tour: walk(neighboursIn(tree)), length: bound };
        return null;
      }
      stalled += 1;
      if (bound > highest) {
        highest = bound;
        bestTolls.set(tolls);
        stalled = 0;
      } else if (stalled % patience === 0) stride /= 2;
      const pace = (stride * (best.length - bound)) / Math.max(norm, 1);
      for (let point = 0; point < size; point += 1)
        tolls[point] += pace * heading[point];
    }
    return bestTolls;
  };

  /** The longest undecided leg at a point that has more than two. */
  const disputedLeg = (rules, tolls) =>
    neighboursIn(lightestTree(rules, tolls))
      .flatMap((others, point) =>
        others.length > 2 ? others.map(other => [point, other]) : [],
      )
      .filter(([a, b]) => rules[a * size + b] === FREE)
      .reduce((x, y) => (metres[y[0]][y[1]] > metres[x[0]][x[1]] ? y : x));

  const settle = (rules, startTolls, ascent) => {
    if (treesLeft <= 0) return false;
    const tolls = ascend(rules, startTolls, ascent);
    if (!tolls) return true;
    const leg = disputedLeg(rules, tolls);
    return [BANNED, REQUIRED].every(rule =>
      settle(withRule(rules, size, leg, rule), tolls, LATER_ASCENT),
    );
  };

  const proven = settle(
    new Float64Array(size * size).fill(FREE),
    new Float64Array(size),
    FIRST_ASCENT,
  );
  return { tour: best.tour, proven };
};
