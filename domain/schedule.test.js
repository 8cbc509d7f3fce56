import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import rrule from 'rrule';
import { nextTerm, termEnd } from './contractTerm.js';
import { halalasOf, riyalsText } from './money.js';
import { lineDays, nextWorkingDay, windowClose } from './schedule.js';
import { describeDays } from './scheduleWords.js';
import { addDays, MINUTE_MS } from './time.js';

const { RRule } = rrule;
const SEEDED = { seed: 20270228, numRuns: 400 };
const RRULE_WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'].map(
  name => RRule[name],
);
// Among them, a change at midnight and one of half an hour.
const TIME_ZONES = [
  'Asia/Riyadh',
  'Africa/Cairo',
  'Europe/London',
  'America/New_York',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

const week = [0, 1, 2, 3, 4, 5, 6];
const anyDay = fc
  .oneof(
    fc.constant('2023-06-01'),
    fc.constant('2027-06-01'),
    fc.constant('2099-06-01'),
  )
  .chain(first => fc.nat(400).map(offset => addDays(first, offset)));
const anyTime = fc
  .nat(47)
  .map(half => new Date(half * 30 * MINUTE_MS).toISOString().slice(11, 16));
const anyRule = fc.oneof(
  fc.record({ frequency: fc.constant('daily'), weekdays: fc.subarray(week) }),
  fc.record({
    frequency: fc.constant('weekly'),
    weekdays: fc.subarray(week, { minLength: 1 }),
  }),
  fc.record({
    frequency: fc.constant('monthly'),
    dayOfMonth: fc.oneof(
      fc.integer({ min: 1, max: 31 }),
      fc.integer({ min: 28, max: 31 }),
    ),
  }),
);

const rruleOptions = ({ frequency, weekdays, dayOfMonth }) =>
  frequency === 'monthly'
    ? { freq: RRule.MONTHLY, bymonthday: [dayOfMonth, -1], bysetpos: 1 }
    : {
        freq: frequency === 'daily' ? RRule.DAILY : RRule.WEEKLY,
        byweekday:
          weekdays.length > 0
            ? weekdays.map(weekday => RRULE_WEEKDAYS[weekday])
            : null,
      };

const rruleDays = (rule, from, to) =>
  new RRule({
    ...rruleOptions(rule),
    dtstart: new Date(from),
    until: new Date(to),
  })
    .all()
    .map(date => date.toISOString().slice(0, 10));

const planOf = (line, startDate, endDate, exceptions = []) => ({
  startDate,
  endDate,
  exceptions,
  lines: [{ active: true, ...line }],
});

test('a line falls on the days that rrule gives, over leap years and the year 2100', () => {
  fc.assert(
    fc.property(anyRule, anyDay, fc.nat(800), (rule, start, length) => {
      const end = addDays(start, length);
      const ours = lineDays(
        planOf(rule, start, end),
        addDays(start, -40),
        addDays(end, 40),
      );
      assert.deepEqual(
        ours.map(({ day }) => day),
        rruleDays(rule, start, end),
      );
    }),
    SEEDED,
  );
});

test("windows close at their time on the zone's clocks, through daylight saving", () => {
  fc.assert(
    fc.property(
      anyRule,
      fc.constantFrom(...TIME_ZONES),
      anyTime,
      anyTime,
      (rule, timeZone, windowStart, windowEnd) => {
        fc.pre(windowStart !== windowEnd);
        // Intl has its own time zone data, apart from that of the code under test.
        const clock = new Intl.DateTimeFormat('sv', {
          timeZone,
          dateStyle: 'short',
          timeStyle: 'short',
        });
        const year = ['2024-01-01', '2024-12-31'];
        const ours = lineDays(
          planOf({ ...rule, windowStart, windowEnd }, ...year),
          ...year,
        );
        rruleDays(rule, ...year).forEach((day, index) => {
          const wanted = `${windowEnd < windowStart ? addDays(day, 1) : day} ${windowEnd}`;
          const close = windowClose(ours[index], timeZone);
          if (clock.format(close) === wanted) return;
          // The clocks jumped over that time, so the window closes just after the jump.
          assert.ok(clock.format(close) > wanted);
          for (const minutes of [30, 60])
            assert.notEqual(clock.format(close - minutes * MINUTE_MS), wanted);
          assert.ok(clock.format(close - 60 * MINUTE_MS) < wanted);
        });
      },
    ),
    { ...SEEDED, numRuns: 150 },
  );
});

test('a skip outranks a changed window, and the next working day lies beyond it', () => {
  const line = {
    frequency: 'daily',
    weekdays: [],
    windowStart: '06:00',
    windowEnd: '14:00',
  };
  const plan = planOf(line, '2027-01-01', '2027-12-31', [
    { action: 'skip', from: '2027-03-08', to: '2027-03-11' },
    {
      action: 'window',
      from: '2027-02-08',
      to: '2027-03-08',
      windowStart: '21:00',
      windowEnd: '03:00',
    },
  ]);
  assert.deepEqual(
    lineDays(plan, '2027-03-07', '2027-03-08').map(
      ({ skipped, windowEnd }) => skipped || windowEnd,
    ),
    ['03:00', true],
  );
  assert.equal(nextWorkingDay(plan, '2027-03-08'), '2027-03-12');
  assert.equal(nextWorkingDay(plan, '2028-01-01'), null);
});

test('weekdays read as runs, also across the end of the week', () => {
  const names = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
  const t = (key, { first, last } = {}) =>
    ({
      'schedule.weekdayRun': `${first}–${last}`,
      'schedule.weekdaySeparator': '/',
      'schedule.everyDay': 'all',
    })[key] ?? names[key.slice(-1)];
  assert.deepEqual(
    [[0, 1, 2, 3, 4], [0, 1, 2, 3, 4, 6], [5, 6], [1, 3, 4, 5], week, []].map(
      weekdays => describeDays({ frequency: 'daily', weekdays }, t),
    ),
    ['Sun–Thu', 'Sat–Thu', 'Fri/Sat', 'Mon/Wed–Fri', 'all', 'all'],
  );
});

test('a renewal lasts as many months as the term before it, or else as many days', () => {
  assert.equal(termEnd('2028-02-29', 12), '2029-02-28');
  assert.deepEqual(
    nextTerm({ startDate: '2027-01-01', endDate: '2027-12-31' }),
    { startDate: '2028-01-01', endDate: '2028-12-31' },
  );
  assert.deepEqual(
    nextTerm({ startDate: '2027-01-01', endDate: '2027-01-10' }),
    { startDate: '2027-01-11', endDate: '2027-01-20' },
  );
});

test('riyals are typed and shown without losing a halala', () => {
  assert.deepEqual(
    ['1,250,000.50', '١٬٢٥٠٫٠٧', '19.99', '1,5', 'ten'].map(halalasOf),
    [125000050, 125007, 1999, NaN, NaN],
  );
  fc.assert(
    fc.property(
      fc.maxSafeNat(),
      halalas => halalasOf(riyalsText(halalas)) === halalas,
    ),
    SEEDED,
  );
});

test('the next working day is found in a plan of 5,000 lines', () => {
  const line = {
    active: true,
    frequency: 'daily',
    weekdays: [],
    windowStart: '06:00',
    windowEnd: '14:00',
  };
  const plan = {
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    lines: Array(5000).fill(line),
    exceptions: [],
  };
  assert.equal(nextWorkingDay(plan, '2027-03-01'), '2027-03-01');
});
