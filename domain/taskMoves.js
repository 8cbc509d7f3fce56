import { characterCount } from './text.js';

const MOVES = {
  new: ['assigned'],
  assigned: ['in_progress', 'blocked', 'cancelled'],
  in_progress: ['done', 'blocked'],
  blocked: ['in_progress', 'cancelled'],
  done: [],
  cancelled: [],
};

const MIN_REASON_LENGTH = 5;
export const ON_SITE_M = 100;

export const isOpen = status => status !== 'done' && status !== 'cancelled';

export const isOverdue = ({ status, dueAt }, now) =>
  isOpen(status) && new Date(now) > new Date(dueAt);

export const canMove = (from, to) => MOVES[from].includes(to);

export const isReasonLongEnough = reason =>
  characterCount(reason ?? '') >= MIN_REASON_LENGTH;

/** Where a Done was made, given its distance from the site if that is known. */
export const siteCheckOf = distanceM => {
  if (distanceM == null) return 'unverified';
  return distanceM > ON_SITE_M ? 'off_site' : 'on_site';
};
