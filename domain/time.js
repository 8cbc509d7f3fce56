import moment from 'moment-timezone';

// A day is a `YYYY-MM-DD` string and a time of day `HH:mm`, as on the wire.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const utcDay = ms => new Date(ms).toISOString().slice(0, 10);

// PostgreSQL reads these as abbreviations, with no summer time, so its days would differ.
const AMBIGUOUS_ZONES = ['CET', 'EET', 'MET', 'WET'];

export const isTimeZone = name =>
  moment.tz.zone(name)?.name === name && !AMBIGUOUS_ZONES.includes(name);

export const timeZoneNames = () =>
  moment.tz.names().filter(name => !AMBIGUOUS_ZONES.includes(name));

const onLocalClock = (instant, timeZone) => {
  const ms = new Date(instant).getTime();
  return ms - moment.tz.zone(timeZone).utcOffset(ms) * MINUTE_MS;
};

/** The calendar day on which an instant falls in a time zone. */
export const dayOf = (instant, timeZone) =>
  utcDay(onLocalClock(instant, timeZone));

/** An instant as `YYYY-MM-DD HH:mm` in a time zone, which spreadsheets read as a time. */
export const clockTime = (instant, timeZone) =>
  new Date(onLocalClock(instant, timeZone))
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');

/** The instant at which a zone's clocks show `time` on `day`. */
export const instantAt = (day, time, timeZone) => {
  const shown = Date.parse(`${day}T${time}Z`);
  return new Date(shown + moment.tz.zone(timeZone).parse(shown) * MINUTE_MS);
};

export const addDays = (day, count) => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every day of a range, both ends included. */
export const eachDay = (from, to) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) =>
    addDays(from, index),
  );

/** Sunday is 0. */
export const weekdayOf = day => new Date(day).getUTCDay();

/** The instants that bound a range of days: `start` is in it, `end` is not. */
export const rangeBounds = (from, to, timeZone) => ({
  start: instantAt(from, '00:00', timeZone),
  end: instantAt(addDays(to, 1), '00:00', timeZone),
});
