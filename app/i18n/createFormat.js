import moment from 'moment-timezone';
import { dayOf, daysBetween, instantAt, weekdayOf } from '../../domain/time';

export const NO_VALUE = '—';
const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

const orDash =
  format =>
  (value, ...rest) =>
    value == null ? NO_VALUE : format(value, ...rest);

const groupThousands = digits => digits.replace(/\B(?=(\d{3})+$)/g, ',');

const number = (value, decimals = 0) => {
  const [whole, fraction] = String(
    Number(Number(value).toFixed(decimals)),
  ).split('.');
  return groupThousands(whole) + (fraction ? `.${fraction}` : '');
};

/** Every value a screen shows, in one language and time zone, with Western digits. */
const createFormat = (t, timeZone, directionMark = '') => {
  const toDay = value =>
    DAY_PATTERN.test(value) ? value : dayOf(value, timeZone);
  const today = (now = Date.now()) => dayOf(now, timeZone);
  const dateParts = (value, months = 'monthShort') => {
    const [year, month, day] = toDay(value).split('-').map(Number);
    return { year, day, month: t(`common.${months}.${month}`) };
  };

  const date = value => t('common.format.date', dateParts(value));
  const shortDate = value => t('common.format.shortDate', dateParts(value));
  const time = instant => moment.tz(instant, timeZone).format('HH:mm');

  const day = (value, now) => {
    const near = NEAR_DAYS[daysBetween(today(now), toDay(value))];
    if (near) return t(`common.${near}`);
    const thisYear = toDay(value).slice(0, 4) === today(now).slice(0, 4);
    return thisYear ? shortDate(value) : date(value);
  };

  const relative = (instant, now = Date.now()) => {
    const ms = new Date(instant) - new Date(now);
    const minutes = Math.floor(Math.abs(ms) / 60_000);
    if (minutes < 1) return t('common.justNow');
    const phrase = (unit, count) =>
      t(`common.${ms < 0 ? 'ago' : 'ahead'}.${unit}`, { count });
    if (minutes < 60) return phrase('minutes', minutes);
    if (minutes < 1440) return phrase('hours', Math.floor(minutes / 60));
    return phrase('days', Math.floor(minutes / 1440));
  };

  const duration = seconds => {
    const total = Math.round(seconds / 60);
    const parts = {
      hours: number(Math.floor(total / 60)),
      minutes: total % 60,
    };
    if (total < 60) return t('common.format.minutes', parts);
    return t(
      `common.format.${parts.minutes ? 'hoursMinutes' : 'hours'}`,
      parts,
    );
  };

  const distance = metres =>
    Math.round(metres) < 1000
      ? t('common.format.metres', { value: number(metres) })
      : t('common.format.kilometres', { value: number(metres / 1000, 1) });

  // Works on the digits, since a 64-bit amount does not survive division.
  const money = halalas => {
    const digits = String(halalas).padStart(3, '0');
    const fraction = digits.endsWith('00') ? '' : `.${digits.slice(-2)}`;
    const value = groupThousands(digits.slice(0, -2)) + fraction;
    return t('common.format.money', { value });
  };

  const range = (from, to) => {
    if (from === to) return date(from);
    const sameYear = from.slice(0, 4) === to.slice(0, 4);
    return `${sameYear ? shortDate(from) : date(from)} – ${date(to)}`;
  };

  return {
    timeZone,
    today,
    range,
    dayOf: toDay,
    instantAt: (onDay, at) => instantAt(onDay, at, timeZone).toISOString(),
    date: orDash(date),
    shortDate: orDash(shortDate),
    day: orDash(day),
    time: orDash(time),
    dateTime: orDash((instant, now) =>
      t('common.format.dateTime', {
        day: day(instant, now),
        time: time(instant),
      }),
    ),
    month: month =>
      t('common.format.month', dateParts(`${month.slice(0, 7)}-01`, 'month')),
    /** Takes a day, or a weekday's number. `length` is short or long. */
    weekday: (value, length = 'short') => {
      const index = typeof value === 'number' ? value : weekdayOf(value);
      return t(`common.weekday.${length}.${index}`);
    },
    relative: orDash(relative),
    duration: orDash(duration),
    distance: orDash(distance),
    number: orDash(number),
    money: orDash(money),
    percent: orDash(value => `${number(value)}%`),
    list: items => items.join(t('common.format.listSeparator')),
    /** Short facts on one line, without the absent ones. A Latin code among them turns nothing round. */
    line: (...parts) =>
      parts
        .filter(Boolean)
        .map(part => directionMark + part)
        .join(`${directionMark} · `),
  };
};

export default createFormat;
