import { FIGURES } from './workforce.js';

const LONGEST_DAILY_TREND = 45;
const WEEK = 7;

/**
 * A trend's bars: one a day, or one a week when the days would be too thin. Weeks
 * are counted back from the last day, so only the first bar can be short.
 */
export const trendBars = trend => {
  const span = trend.length > LONGEST_DAILY_TREND ? WEEK : 1;
  const bars = [];
  for (let end = trend.length; end > 0; end -= span) {
    const days = trend.slice(Math.max(0, end - span), end);
    const total = field => days.reduce((sum, day) => sum + day[field], 0);
    bars.unshift({
      day: days[0].day,
      onTime: total('tasksOnTime'),
      late: total('tasksCompleted') - total('tasksOnTime'),
      missed: total('missed'),
    });
  }
  return { weekly: span === WEEK, bars };
};

/**
 * How a figure moved since the period before: in points for a percentage, else as a
 * percentage of what it was, which a rise `fromZero` cannot have. Null when there is nothing to compare with.
 */
export const changeOf = (figure, totals, previous) => {
  const [now, before] = [totals[figure], previous[figure]];
  if (now === null || before === null) return null;
  // A newcomer's first period is no rise.
  if (FIGURES.every(each => !previous[each])) return null;
  if (figure.endsWith('Pct')) return { amount: now - before, unit: 'points' };
  if (before === 0) return now === 0 ? null : { amount: now, unit: 'fromZero' };
  const size = Math.round((Math.abs(now - before) / before) * 100);
  return { amount: Math.sign(now - before) * size, unit: 'percent' };
};
