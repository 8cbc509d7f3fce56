import { isOpen } from './taskMoves.js';
import { dayOf } from './time.js';
import { PRIORITIES } from './vocabulary.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);
const byDue = (a, b) =>
  compareText(a.dueAt, b.dueAt) || compareText(a.id, b.id);
const isUrgent = task => Number(task.priority === 'urgent');
const isRouted = task => Number(task.routeOrder != null);

// Each zone has its own route, and one is finished before the next begins.
const byRoute = (a, b) =>
  isRouted(b) - isRouted(a) ||
  (isRouted(a) &&
    (compareText(a.zoneName, b.zoneName) ||
      compareText(a.zoneId, b.zoneId) ||
      a.routeOrder - b.routeOrder));

const inWorkingOrder = (a, b) =>
  isUrgent(b) - isUrgent(a) ||
  byRoute(a, b) ||
  PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) ||
  byDue(a, b);

const closedAt = task => task.completedAt ?? task.updatedAt;

/**
 * A worker's tasks as their day: `open` in working order, `finished` today with
 * the latest first, and `upcoming`. `next` is the task to get on with, and `done`
 * of `total` the day's progress, which leaves out what was cancelled.
 */
export const arrangeDay = (tasks, today, timeZone) => {
  const hasCome = task =>
    (task.scheduledFor && task.scheduledFor <= today) ||
    dayOf(task.dueAt, timeZone) <= today;
  const open = [];
  const upcoming = [];
  const finished = [];
  for (const task of tasks) {
    if (isOpen(task.status)) (hasCome(task) ? open : upcoming).push(task);
    else if (
      dayOf(closedAt(task), timeZone) >= today &&
      (task.status === 'done' || hasCome(task))
    )
      finished.push(task);
  }
  open.sort(inWorkingOrder);
  upcoming.sort(byDue);
  finished.sort((a, b) => compareText(closedAt(b), closedAt(a)));
  const done = finished.filter(task => task.status === 'done').length;
  const next =
    open.find(task => task.status === 'in_progress') ??
    open.find(task => task.status === 'assigned');
  return { open, finished, upcoming, next, done, total: done + open.length };
};
