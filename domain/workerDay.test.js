import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrangeDay } from './workerDay.js';

const NOON = '2027-03-01T09:00:00.000Z';
const task = (id, fields) => ({
  id,
  status: 'assigned',
  priority: 'normal',
  zoneId: 'north',
  zoneName: 'North',
  routeOrder: null,
  scheduledFor: null,
  dueAt: NOON,
  completedAt: null,
  updatedAt: NOON,
  ...fields,
});
const arrange = (...tasks) => arrangeDay(tasks, '2027-03-01', 'Asia/Riyadh');
const ids = tasks => tasks.map(({ id }) => id);

test('urgent tasks lead, then each route in turn, then priority and due time', () => {
  const order = [
    task('urgent', { priority: 'urgent' }),
    task('north 2', { routeOrder: 2, priority: 'low' }),
    task('north 10', { routeOrder: 10, priority: 'high' }),
    task('south 1', { routeOrder: 1, zoneId: 'south', zoneName: 'South' }),
    task('high', { priority: 'high' }),
    task('overdue', { dueAt: '2027-02-20T09:00:00.000Z' }),
    task('normal'),
  ];
  assert.deepEqual(ids(arrange(...order.toReversed()).open), ids(order));
});

test("today ends at the organisation's midnight, and a night round belongs to its service day", () => {
  const { open, upcoming } = arrange(
    task('23:59', { dueAt: '2027-03-01T20:59:00.000Z' }),
    task('00:00', { dueAt: '2027-03-01T21:00:00.000Z' }),
    task('night', {
      dueAt: '2027-03-02T01:00:00.000Z',
      scheduledFor: '2027-03-01',
    }),
  );
  assert.deepEqual([ids(open), ids(upcoming)], [['23:59', 'night'], ['00:00']]);
});

test('progress counts what was done today and leaves out what was cancelled', () => {
  const day = arrange(
    task('yesterday', { status: 'done', completedAt: '2027-02-28T20:59:00Z' }),
    task('01:30', { status: 'done', completedAt: '2027-02-28T22:30:00Z' }),
    task('cancelled', { status: 'cancelled' }),
    task('next week', { status: 'cancelled', dueAt: '2027-03-08T09:00:00Z' }),
    task('open'),
  );
  assert.deepEqual(ids(day.finished), ['cancelled', '01:30']);
  assert.deepEqual([day.done, day.total], [1, 2]);
});

test('the next task is the one under way, or else the first that is not blocked', () => {
  const waiting = [task('a', { status: 'blocked' }), task('b')];
  assert.equal(arrange(...waiting).next.id, 'b');
  const underWay = task('c', { status: 'in_progress' });
  assert.equal(arrange(...waiting, underWay).next.id, 'c');
});
