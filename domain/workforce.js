import { percentOf } from './percent.js';
import { foldForSearch } from './text.js';
import { addDays, daysBetween } from './time.js';

export const CREW_STATES = ['working', 'blocked', 'idle', 'off'];

/** One stretch of work adds at most this much to active hours. */
export const LONGEST_STRETCH_HOURS = 12;

/** A rate from fewer tasks than this is marked, and does not lead a ranking. */
export const MIN_SAMPLE = 5;

/** The table's figures, in the order of its columns. */
export const FIGURES = [
  'tasksCompleted',
  'onTimePct',
  'missed',
  'avgCompletionS',
  'activeS',
  'shiftS',
  'activeSharePct',
  'crewTasks',
  'blocked',
  'onSitePct',
];

/** What adds up across workers and days; every figure is made from these. */
export const NO_SUMS = Object.freeze({
  completed: 0,
  onTime: 0,
  onSite: 0,
  offSite: 0,
  crew: 0,
  workMs: 0,
  activeMs: 0,
  shiftMs: 0,
  shiftActiveMs: 0,
  missed: 0,
  blocked: 0,
});
const SUM_NAMES = Object.keys(NO_SUMS);

export const addUp = rows => {
  const sums = { ...NO_SUMS };
  for (const row of rows) for (const name of SUM_NAMES) sums[name] += row[name];
  return sums;
};

export const toSeconds = ms => Math.round(ms / 1000);

/** The figures of a team or the organisation, to which crew tasks would count twice. */
export const groupFigures = sums => ({
  tasksCompleted: sums.completed,
  tasksOnTime: sums.onTime,
  tasksOnSite: sums.onSite,
  tasksOffSite: sums.offSite,
  onTimePct: percentOf(sums.onTime, sums.completed),
  avgCompletionS: sums.completed
    ? toSeconds(sums.workMs / sums.completed)
    : null,
  activeS: toSeconds(sums.activeMs),
  missed: sums.missed,
  blocked: sums.blocked,
  crewTasks: null,
  shiftS: toSeconds(sums.shiftMs),
  activeSharePct: percentOf(sums.shiftActiveMs, sums.shiftMs),
  onSitePct: percentOf(sums.onSite, sums.onSite + sums.offSite),
});

export const workerFigures = sums => {
  const figures = groupFigures(sums);
  figures.crewTasks = sums.crew;
  // Someone else held the crew's phone, so 0% would call a working person idle.
  if (sums.crew > 0 && sums.activeMs === 0) figures.activeSharePct = null;
  return figures;
};

const SAMPLES = {
  onTimePct: row => row.tasksCompleted,
  avgCompletionS: row => row.tasksCompleted,
  onSitePct: row => row.tasksOnSite + row.tasksOffSite,
};

export const hasFewTasks = (row, figure) =>
  row[figure] !== null && SAMPLES[figure]?.(row) < MIN_SAMPLE;

const standingOf = (row, figure) => {
  if (row[figure] === null) return 2;
  return hasFewTasks(row, figure) ? 1 : 0;
};

/**
 * Searches and ranks rows that are in order of name. `sort` is a figure or `name`,
 * with a leading `-` for descending. Either way, rates from few tasks follow the
 * others and "—" comes last.
 */
export const arrangeRows = (rows, { q = '', sort = 'name' }) => {
  const words = foldForSearch(q).split(/\s+/).filter(Boolean);
  const found = rows.filter(row =>
    words.every(word =>
      foldForSearch(`${row.name} ${row.teamName ?? ''}`).includes(word),
    ),
  );
  const direction = sort.startsWith('-') ? -1 : 1;
  const figure = sort.replace('-', '');
  if (figure === 'name') return direction < 0 ? found.reverse() : found;
  return found
    .map((row, index) => ({ row, index, standing: standingOf(row, figure) }))
    .sort(
      (a, b) =>
        a.standing - b.standing ||
        direction * (a.row[figure] - b.row[figure]) ||
        a.index - b.index,
    )
    .map(({ row }) => row);
};

/** As many days again, ending the day before the range. */
export const periodBefore = ({ from, to }) => ({
  from: addDays(from, -daysBetween(from, to) - 1),
  to: addDays(from, -1),
});
