import { sql } from 'kysely';
import * as z from 'zod';
import { FORGOTTEN_SHIFT_HOURS } from '../../domain/fieldLimits.js';
import { isoInstant, lookUp } from '../db/fragments.js';
import { EVERYONE, isWorker, STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { defineResource } from '../records/defineResource.js';
import { idFilter } from '../records/references.js';

export const FORGOTTEN_AFTER = sql.raw(
  `interval '${FORGOTTEN_SHIFT_HOURS} hours'`,
);

// These hold for the shift aliased `s`, whether or not the job has closed it yet.
export const SHIFT_RUNNING = sql`(s.ended_at is null and s.started_at > app_now() - ${FORGOTTEN_AFTER})`;
export const SHIFT_END = sql`coalesce(s.ended_at, s.started_at + ${FORGOTTEN_AFTER})`;

/** The end of the last shift that a user had started by a moment. */
export const lastShiftEnd = (userId, moment) => sql`(
  select ${SHIFT_END} from shifts s where s.user_id = ${userId} and s.started_at <= ${moment}
  order by s.started_at desc, s.ended_at desc limit 1)`;

const FORGOTTEN = sql`(r.ended_at is null and r.started_at <= app_now() - ${FORGOTTEN_AFTER})`;

const CORRECTIONS = sql.raw(`case when r.corrected then (
  select json_agg(json_build_object(
    'userId', c.user_id, 'userName', ${lookUp('users', 'name', 'c.user_id')},
    'at', ${isoInstant('c.at')}, 'reason', c.reason,
    'wasStartedAt', ${isoInstant('c.was_started_at')}, 'wasEndedAt', ${isoInstant('c.was_ended_at')}
  ) order by c.position) from shift_corrections c where c.shift_id = r.id) else '[]' end`);

export const shifts = defineResource({
  type: 'shift',
  path: '/shifts',
  table: 'shifts',
  readers: EVERYONE,
  writers: STAFF,
  record: z.object({
    id: out.id,
    userId: out.id,
    startedAt: out.instant,
    endedAt: out.instant.nullable(),
    receivedAt: out.instant
      .nullable()
      .describe('When its Start reached the server'),
    autoClosed: out.flag,
    corrections: z.array(
      z.object({
        userId: out.id,
        userName: out.text,
        at: out.instant,
        reason: out.text,
        wasStartedAt: out.instant.nullable(),
        wasEndedAt: out.instant.nullable(),
      }),
    ),
  }),
  columns: () => sql`
    r.id, r.user_id, r.started_at,
    (select received_at from shift_actions where user_id = r.user_id and kind = 'start' and id = r.id),
    case when ${FORGOTTEN} then r.started_at + ${FORGOTTEN_AFTER} else r.ended_at end as ended_at,
    r.auto_closed or ${FORGOTTEN} as auto_closed, ${CORRECTIONS} as corrections`,
  visible: ({ user }) => isWorker(user) && sql`r.user_id = ${user.id}`,
  filters: { userId: idFilter('userId') },
  order: { by: ['startedAt', 'id'], descending: true },
});

/** Puts changes `{before, after}` of stored shifts on the feed, and announces them. */
export const shiftsChanged = async (tx, changes) => {
  if (changes.length === 0) return;
  for (const { after } of changes)
    tx.changed('shift', after.id, { audience: [after.userId] });
  await tx.announce('shiftsChanged', changes);
};

/** Makes changes to one worker's shifts take turns. Gives 0 for an unknown worker. */
export const lockShiftsOf = (tx, userId) =>
  tx.run(sql`select from users where id = ${userId} for no key update`);

export const closeForgottenShifts = async (tx, userId) => {
  const closed = await tx.rows(sql`
    update shifts r set ended_at = started_at + ${FORGOTTEN_AFTER}, auto_closed = true
    where ${FORGOTTEN} and ${userId ? sql`user_id = ${userId}` : sql`true`} returning *`);
  await shiftsChanged(
    tx,
    closed.map(after => ({ before: { ...after, endedAt: null }, after })),
  );
};
