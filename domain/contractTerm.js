import moment from 'moment-timezone';
import { addDays, daysBetween } from './time.js';

/** The last day of a term of whole months. */
export const termEnd = (startDate, months) => {
  const start = moment.utc(startDate);
  const next = start.clone().add(months, 'months');
  const day = next.toISOString().slice(0, 10);
  // A month too short to hold the starting day runs to its own end.
  return next.date() < start.date() ? day : addDays(day, -1);
};

/** The term that follows one: as many whole months, or else as many days. */
export const nextTerm = ({ startDate, endDate }) => {
  const nextStart = addDays(endDate, 1);
  const months = moment.utc(nextStart).diff(moment.utc(startDate), 'months');
  return {
    startDate: nextStart,
    endDate:
      termEnd(startDate, months) === endDate
        ? termEnd(nextStart, months)
        : addDays(nextStart, daysBetween(startDate, endDate)),
  };
};
