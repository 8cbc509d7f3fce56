import { RANGE_PRESETS, weeksOf } from '../components/months';
import createFormat from './createFormat';
import i18next from './index';

const [en, ar] = ['en', 'ar'].map(locale =>
  createFormat(i18next.getFixedT(locale), 'Asia/Riyadh'),
);
const NOW = Date.parse('2027-02-28T22:30:00Z');

test('days and times are the organisation’s, not UTC’s', () => {
  expect(en.today(NOW)).toBe('2027-03-01');
  expect(en.date('2027-02-28T22:30:00Z')).toBe('1 Mar 2027');
  expect(en.dateTime('2027-02-28T20:59:00Z', NOW)).toBe('Yesterday, 23:59');
  expect(en.day('2026-12-31', NOW)).toBe('31 Dec 2026');
  expect(en.instantAt('2027-03-01', '00:30')).toBe('2027-02-28T21:30:00.000Z');
});

test('a plain day is the same day in every time zone', () => {
  const west = createFormat(i18next.getFixedT('en'), 'America/Los_Angeles');
  expect(west.date('2027-03-01')).toBe('1 Mar 2027');
  expect(west.weekday('2027-03-01', 'long')).toBe('Monday');
});

test('Arabic has Western digits and its own plurals', () => {
  expect(ar.date('2027-02-08')).toBe('8 فبراير 2027');
  expect(
    [0, 1, 2, 3, 11].map(minutes => ar.relative(NOW - minutes * 60_000, NOW)),
  ).toEqual([
    'الآن',
    'قبل دقيقة',
    'قبل دقيقتين',
    'قبل 3 دقائق',
    'قبل 11 دقيقة',
  ]);
});

test('amounts keep every halala', () => {
  expect(
    [0, 5, 150_000, '9223372036854775807'].map(value => en.money(value)),
  ).toEqual([
    'SAR 0',
    'SAR 0.05',
    'SAR 1,500',
    'SAR 92,233,720,368,547,758.07',
  ]);
});

test('rounding carries into the next unit', () => {
  expect([0, 3590, 5400].map(value => en.duration(value))).toEqual([
    '0 min',
    '1 h',
    '1 h 30 min',
  ]);
  expect([999.4, 999.6, 12_340].map(value => en.distance(value))).toEqual([
    '999 m',
    '1 km',
    '12.3 km',
  ]);
  expect(en.number(-1234567.891, 2)).toBe('-1,234,567.89');
});

test('an absent value is a dash, and zero is not', () => {
  expect([en.percent(null), en.duration(undefined), en.percent(0)]).toEqual([
    '—',
    '—',
    '0%',
  ]);
});

test('a line of facts skips the absent, and in Arabic reads from the right', () => {
  expect(en.line('RUH 4410', null, false, '3 km')).toBe('RUH 4410 · 3 km');
  const marked = createFormat(i18next.getFixedT('ar'), 'UTC', '\u200F');
  expect(marked.line('RUH 4410', '3 كم')).toBe(
    '\u200FRUH 4410\u200F · \u200F3 كم',
  );
});

test('ranges include both ends and cross a year', () => {
  expect(RANGE_PRESETS.last7('2027-01-03')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
  expect(RANGE_PRESETS.lastMonth('2028-03-31')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
  expect(weeksOf('2027-01').map(week => week[0])).toEqual([
    null,
    '2027-01-03',
    '2027-01-10',
    '2027-01-17',
    '2027-01-24',
    '2027-01-31',
  ]);
});
