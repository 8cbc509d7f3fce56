import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { actionTime } from '../../domain/lateActions.js';
import { FORGOTTEN_SHIFT_HOURS } from '../../domain/fieldLimits.js';
import { LONGEST_SHIFT_HOURS } from '../../domain/schemas/shifts.js';
import { HOUR_MS } from '../../domain/time.js';
import { insertRow, updateRow } from '../db/fragments.js';
import { forgetPositions } from './positions.js';
import {
  closeForgottenShifts,
  lockShiftsOf,
  shifts,
  shiftsChanged,
} from './shifts.js';

const hoursAfter = (instant, hours) =>
  new Date(new Date(instant).getTime() + hours * HOUR_MS);

const lastBegunBy = (tx, at) =>
  tx.row(sql`
    select * from shifts where user_id = ${tx.user.id} and started_at <= ${at}
    order by started_at desc, ended_at desc limit 1`);

const firstActionBetween = (tx, kind, after, until) =>
  tx.row(sql`
    select id, at from shift_actions
    where user_id = ${tx.user.id} and kind = ${kind} and at > ${after} and at <= ${until}
    order by at limit 1`);

/** Stores a Start or End, and gives its time and whether it is a `repeat`. */
const recordAction = async (tx, kind, input) => {
  const id = input.id ?? randomUUID();
  const userId = tx.user.id;
  const [, , stored, at] = await Promise.all([
    lockShiftsOf(tx, userId),
    closeForgottenShifts(tx, userId),
    tx.run(
      sql`${insertRow('shift_actions', { userId, kind, id, at: actionTime(input, tx.now) })} on conflict do nothing`,
    ),
    tx.value(
      sql`select at from shift_actions where user_id = ${userId} and kind = ${kind} and id = ${id}`,
    ),
  ]);
  return { id, at, repeat: stored === 0 };
};

/** How a shift that began at `at` ends, given what has already arrived from later on. */
const endingOf = async (tx, at) => {
  const nextStart = await tx.value(
    sql`select min(started_at) from shifts where user_id = ${tx.user.id} and started_at > ${at}`,
  );
  const earliest = (...times) =>
    new Date(Math.min(...times.filter(Boolean).map(time => new Date(time))));
  const latestEnd = earliest(hoursAfter(at, LONGEST_SHIFT_HOURS), nextStart);
  const end = await firstActionBetween(tx, 'end', at, latestEnd);
  if (end) return { endedAt: end.at, autoClosed: false };
  const closing = earliest(hoursAfter(at, FORGOTTEN_SHIFT_HOURS), nextStart);
  return nextStart || closing <= tx.now
    ? { endedAt: closing, autoClosed: true }
    : { endedAt: null, autoClosed: false };
};

const openShift = async (tx, { id, at }) => {
  const ending = await endingOf(tx, at);
  const after = await tx.row(
    sql`${insertRow('shifts', { id, userId: tx.user.id, startedAt: at, ...ending })} returning *`,
  );
  await shiftsChanged(tx, [{ before: null, after }]);
  return after;
};

const covers = (shift, at) => shift && (!shift.endedAt || at < shift.endedAt);

// A correction may have moved a shift away from the time of its Start.
const shiftOfRepeat = (tx, { id, at }) =>
  tx.row(sql`
    select id from shifts where user_id = ${tx.user.id}
    order by id = ${id} desc, started_at <= ${at} desc, started_at desc limit 1`);

/** A Start during a shift gives that shift. */
export const startShift = async (tx, input) => {
  const action = await recordAction(tx, 'start', input);
  const known = await (action.repeat
    ? shiftOfRepeat(tx, action)
    : lastBegunBy(tx, action.at));
  const created = !action.repeat && !covers(known, action.at);
  const { id } = created ? await openShift(tx, action) : known;
  return { created, shift: await shifts.read(tx, id) };
};

const acceptsEnd = (shift, at) =>
  !shift.corrected &&
  (covers(shift, at) ||
    (shift.autoClosed &&
      new Date(at) <= hoursAfter(shift.startedAt, LONGEST_SHIFT_HOURS)));

const closeShift = async (tx, before, at) => {
  const after = await tx.row(
    sql`${updateRow('shifts', before.id, { endedAt: at, autoClosed: false })} returning *`,
  );
  await shiftsChanged(tx, [{ before, after }]);
  // A Start that overtook this End looked redundant when it arrived.
  const start = await firstActionBetween(
    tx,
    'start',
    at,
    before.endedAt ?? tx.now,
  );
  if (start && !covers(await lastBegunBy(tx, start.at), start.at))
    await openShift(tx, { id: randomUUID(), at: start.at });
  await forgetPositions(tx, before.userId, before.startedAt);
};

/** An End with no shift before it waits for its Start, and has no shift to give. */
export const endShift = async (tx, input) => {
  const { at, repeat } = await recordAction(tx, 'end', input);
  const last = await lastBegunBy(tx, at);
  if (!last) {
    const nothing = {
      id: null,
      startedAt: null,
      receivedAt: null,
      corrections: [],
    };
    return {
      shift: { ...nothing, userId: tx.user.id, endedAt: at, autoClosed: false },
    };
  }
  const created = !repeat && acceptsEnd(last, at);
  if (created) await closeShift(tx, last, at);
  return { created, shift: await shifts.read(tx, last.id) };
};
