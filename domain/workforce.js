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

const NOTHING = {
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
};

/** What adds up across workers and days; every figure is made from these sums. */
export const addUp = rows =>
  rows.reduce(
    (a, b) => ({
      completed: a.completed + b.completed,
      onTime: a.onTime + b.onTime,
      onSite: a.onSite + b.onSite,
      offSite: a.offSite + b.offSite,
      crew: a.crew + b.crew,
      workMs: a.workMs + b.workMs,
      activeMs: a.activeMs + b.activeMs,
      shiftMs: a.shiftMs + b.shiftMs,
      shiftActiveMs: a.shiftActiveMs + b.shiftActiveMs,
      missed: a.missed + b.missed,
      blocked: a.blocked + b.blocked,
    }),
    NOTHING,
  );

export const toSeconds = ms => Math.round(ms / 1000);

/**
 * The figures of a team or the organisation, to which crew tasks would count twice.
 * When `narrowed` to some of the tasks, their share of whole shifts means nothing.
 */
export const groupFigures = (sums, narrowed) => ({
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
  activeSharePct: narrowed ? null : percentOf(sums.shiftActiveMs, sums.shiftMs),
  onSitePct: percentOf(sums.onSite, sums.onSite + sums.offSite),
});

export const workerFigures = (sums, narrowed) => {
  const figures = groupFigures(sums, narrowed);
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
