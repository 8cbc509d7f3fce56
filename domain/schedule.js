import { addDays, eachDay, instantAt, weekdayOf } from './time.js';

export const earlierDay = (a, b) => (a < b ? a : b);
export const laterDay = (a, b) => (a > b ? a : b);

const dayOfMonthOf = day => Number(day.slice(8));
const endsMonth = day => dayOfMonthOf(addDays(day, 1)) === 1;

/** What the rules ask about a day, worked out once for any number of lines. */
const factsOf = day => ({
  weekday: weekdayOf(day),
  date: dayOfMonthOf(day),
  last: endsMonth(day),
});

const matches = ({ frequency, weekdays, dayOfMonth }, facts) => {
  if (frequency === 'monthly')
    return dayOfMonth === facts.date || (facts.last && dayOfMonth > facts.date);
  if (frequency === 'daily' && weekdays.length === 0) return true;
  return weekdays.includes(facts.weekday);
};

/** A skip outranks a changed window; of two alike, the later in the list wins. */
const exceptionOn = (exceptions, day) => {
  const covering = exceptions.filter(
    ({ from, to }) => from <= day && day <= to,
  );
  return (
    covering.filter(({ action }) => action === 'skip').pop() ??
    covering.pop() ??
    null
  );
};

export const isOvernight = ({ windowStart, windowEnd }) =>
  windowEnd < windowStart;

/** When the window that opens on `day` closes. */
export const windowClose = ({ day, ...window }, timeZone) =>
  instantAt(
    isOvernight(window) ? addDays(day, 1) : day,
    window.windowEnd,
    timeZone,
  );

/**
 * The days on which a plan's active lines fall, within its term and the range, in
 * order of day. A plan is `{startDate, endDate, lines, exceptions}`; each result is
 * `{line, day, skipped, exception, windowStart, windowEnd}`. A year of a large plan
 * has millions, so they come one at a time.
 */
export const eachLineDay = function* (plan, from, to) {
  const lines = plan.lines.filter(line => line.active);
  const days = eachDay(
    laterDay(from, plan.startDate),
    earlierDay(to, plan.endDate),
  );
  for (const day of days) {
    const facts = factsOf(day);
    const exception = exceptionOn(plan.exceptions, day);
    const skipped = exception?.action === 'skip';
    for (const line of lines) {
      if (!matches(line, facts)) continue;
      const { windowStart, windowEnd } =
        exception && !skipped ? exception : line;
      yield { line, day, skipped, exception, windowStart, windowEnd };
    }
  }
};

export const lineDays = (plan, from, to) => [...eachLineDay(plan, from, to)];

const LOOK_AHEAD_DAYS = 366;

/** A plan's first `count` line-days from a day on, looking a year ahead at most. */
export const nextLineDays = (plan, from, count) => {
  const first = laterDay(from, plan.startDate);
  const last = addDays(first, LOOK_AHEAD_DAYS);
  const found = [];
  for (const lineDay of eachLineDay(plan, first, last))
    if (found.push(lineDay) === count) break;
  return found;
};

/** The next day on which a plan has work that no exception skips, or null. */
export const nextWorkingDay = (plan, from) => {
  let [next] = nextLineDays(plan, from, 1);
  while (next?.skipped)
    [next] = nextLineDays(plan, addDays(next.exception.to, 1), 1);
  return next?.day ?? null;
};
