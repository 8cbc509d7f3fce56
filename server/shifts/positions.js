import { sql } from 'kysely';
import { actionTime } from '../../domain/lateActions.js';
import { DAY_MS } from '../../domain/time.js';
import { givenRows } from '../db/fragments.js';
import { STAFF } from '../http/roles.js';
import { lastShiftEnd, SHIFT_RUNNING } from './shifts.js';

const RETENTION_MS = 7 * DAY_MS;
const TYPES = { id: 'uuid', at: 'timestamptz', lat: 'float8', lng: 'float8' };

const duringShift = (userId, at) => sql`${at} <= ${lastShiftEnd(userId, at)}`;

/** A lateral subquery: where the user `u` last was during the running shift `s`. */
export const LAST_POSITION = sql`(
  select lat, lng, at from worker_positions
  where user_id = u.id and u.share_location and at >= s.started_at order by at desc limit 1)`;

export const workerPositions = {
  type: 'worker_position',
  readers: STAFF,
  load: (tx, ids) =>
    tx.rows(sql`
      select u.id, p.* from users u
      join shifts s on s.user_id = u.id and ${SHIFT_RUNNING}, lateral ${LAST_POSITION} p
      where u.id = any(${ids})`),
};

/** Keeps the positions that were taken during a shift, and gives their number. */
export const storePositions = async (tx, { positions, sentAt, ...single }) => {
  const { user, now } = tx;
  if (!user.shareLocation) return 0;
  const timed = (positions ?? [single]).map(position => ({
    ...position,
    at: actionTime({ at: position.at, sentAt }, now),
  }));
  const accepted = await tx.run(sql`
    insert into worker_positions (user_id, id, at, lat, lng)
    select ${user.id}, id, at, lat, lng from ${givenRows(timed, TYPES)}
    where at > ${new Date(now - RETENTION_MS)} and ${duringShift(user.id, sql`given.at`)}
    on conflict do nothing`);
  if (accepted > 0) tx.changed(workerPositions.type, user.id);
  return accepted;
};

/** Drops the positions from `since` on that a shortened shift no longer covers. */
export const forgetPositions = (tx, userId, since) =>
  tx.run(sql`
    delete from worker_positions p where user_id = ${userId} and at >= ${since}
      and (${duringShift(userId, sql`p.at`)}) is not true`);

export const prunePositions = tx =>
  tx.run(sql`
    delete from worker_positions
    where user_id = any(array(select id from users)) and at < ${new Date(tx.now - RETENTION_MS)}`);
