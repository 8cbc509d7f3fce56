import { addDays, eachDay, weekdayOf } from '../../domain/time';

// A month is a `YYYY-MM` string.
export const addMonths = (month, count) => {
  const [year, number] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + count)).toISOString().slice(0, 7);
};

export const monthRange = month => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** A month as weeks that start on Sunday, with null outside it. */
export const weeksOf = month => {
  const { from, to } = monthRange(month);
  const cells = [
    ...Array(weekdayOf(from)).fill(null),
    ...eachDay(from, to),
    ...Array(6 - weekdayOf(to)).fill(null),
  ];
  return Array.from({ length: cells.length / 7 }, (_, week) =>
    cells.slice(week * 7, week * 7 + 7),
  );
};

export const RANGE_PRESETS = {
  today: today => ({ from: today, to: today }),
  last7: today => ({ from: addDays(today, -6), to: today }),
  last30: today => ({ from: addDays(today, -29), to: today }),
  thisMonth: today => ({ from: `${today.slice(0, 7)}-01`, to: today }),
  lastMonth: today => monthRange(addMonths(today.slice(0, 7), -1)),
};
