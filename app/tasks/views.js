import { isOpen } from '../../domain/taskMoves';

/** The tabs of the Tasks screen, in the order in which they need a supervisor. */
export const VIEWS = [
  'open',
  'overdue',
  'new',
  'blocked',
  'in_progress',
  'assigned',
  'done',
  'cancelled',
];

export const countOf = (view, counts) =>
  counts?.byStatus[view] ?? counts?.[view];

export const filtersOf = view =>
  view === 'overdue' ? { overdue: true } : { status: view };

/** Work still to do is listed soonest first, and anything with history latest first. */
export const sortFor = ({ status, due, overdue }) =>
  overdue || due === 'overdue' || status?.split(',').every(isOpen)
    ? 'dueAt'
    : '-dueAt';
