import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eachDay } from './time.js';
import {
  addUp,
  arrangeRows,
  periodBefore,
  workerFigures,
} from './workforce.js';
import { changeOf, trendBars } from './workforceTrend.js';

const row = (name, sums) => ({
  name,
  ...workerFigures({ ...addUp([]), ...sums }),
});

test('a rate from few tasks follows the others in both directions', () => {
  const rows = [
    row('idle'),
    row('lucky', { completed: 4, onTime: 4 }),
    row('slow', { completed: 5, onTime: 2 }),
    row('steady', { completed: 20, onTime: 18 }),
    row('unlucky', { completed: 1 }),
  ];
  const ranked = sort =>
    arrangeRows(rows, { sort })
      .map(each => each.name)
      .join(' ');
  assert.equal(ranked('-onTimePct'), 'steady slow lucky unlucky idle');
  assert.equal(ranked('onTimePct'), 'slow steady unlucky lucky idle');
  assert.equal(ranked('-name'), 'unlucky steady slow lucky idle');
});

test('riding with the crew is no share of activity, while standing by is 0%', () => {
  assert.equal(row('', { shiftMs: 1000, crew: 3 }).activeSharePct, null);
  assert.equal(row('', { shiftMs: 1000 }).activeSharePct, 0);
});

test('a period is compared with as many days before it', () => {
  assert.deepEqual(periodBefore({ from: '2028-03-01', to: '2028-03-03' }), {
    from: '2028-02-27',
    to: '2028-02-29',
  });
  const now = row('', { completed: 10, onTime: 9, missed: 2 });
  const before = row('', { completed: 8, onTime: 8 });
  assert.deepEqual(
    ['tasksCompleted', 'onTimePct', 'missed', 'onSitePct'].map(figure =>
      changeOf(figure, now, before),
    ),
    [
      { amount: 25, unit: 'percent' },
      { amount: -10, unit: 'points' },
      { amount: 2, unit: 'fromZero' },
      null,
    ],
  );
  assert.equal(changeOf('missed', now, row('', {})), null);
  assert.equal(changeOf('blocked', now, before), null);
  assert.equal(changeOf('missed', { missed: 5 }, { missed: 8 }).amount, -38);
});

test('a long trend is drawn by week, ending on a whole one', () => {
  const { weekly, bars } = trendBars(
    eachDay('2027-01-01', '2027-03-01').map(day => ({
      day,
      tasksCompleted: 3,
      tasksOnTime: 2,
      missed: 1,
    })),
  );
  assert.deepEqual(
    [weekly, bars[0], bars.at(-1)],
    [
      true,
      { day: '2027-01-01', onTime: 8, late: 4, missed: 4 },
      { day: '2027-02-23', onTime: 14, late: 7, missed: 7 },
    ],
  );
});
