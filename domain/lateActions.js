import { isOpen } from './taskMoves.js';
import { MINUTE_MS } from './time.js';

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
const CHANGING_KINDS = ['move', 'assign', 'edit'];

/**
 * When a queued action really happened. A phone whose `sentAt` is far from `now`
 * has a wrong clock, so `at` is shifted by as much; it is then held between
 * `earliest` and now.
 */
export const actionTime = ({ at, sentAt }, now, earliest = 0) => {
  if (!at) return now;
  const drift = sentAt ? now - new Date(sentAt) : 0;
  const corrected =
    new Date(at).getTime() + (Math.abs(drift) > CLOCK_TOLERANCE_MS ? drift : 0);
  return new Date(
    Math.min(Math.max(corrected, new Date(earliest).getTime()), now.getTime()),
  );
};

/** The event that left a task at a version, given its events in the order stored. */
export const eventAtVersion = (events, version) =>
  events.filter(event => event.applied && event.version <= version).at(-1);

/**
 * What a sender who last saw `version` believes: the status then, plus their own
 * later moves. `conflict` says that someone else has changed the task since.
 */
export const viewOfSender = (events, userId, version) => {
  const later = events.filter(
    event => event.version > version && CHANGING_KINDS.includes(event.kind),
  );
  const latest =
    later.filter(event => event.userId === userId).at(-1) ??
    eventAtVersion(events, version);
  return {
    status: latest?.toStatus ?? 'new',
    conflict: later.some(event => event.applied && event.userId !== userId),
  };
};

/** Whether someone else closed the task after the `version` that the sender saw. */
export const isTooLate = (events, userId, version) => {
  const closing = events.find(
    event => event.applied && !isOpen(event.toStatus),
  );
  return closing?.version > version && closing.userId !== userId;
};
