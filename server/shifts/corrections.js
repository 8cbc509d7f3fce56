import { sql } from 'kysely';
import { shiftCorrectionInput } from '../../domain/schemas/shifts.js';
import { insertRow, updateRow } from '../db/fragments.js';
import { invalidField, parse } from '../http/Problem.js';
import { forgetPositions } from './positions.js';
import { lockShiftsOf, SHIFT_END, shifts, shiftsChanged } from './shifts.js';

const checkTimes = async (tx, { id = null, userId, startedAt, endedAt }) => {
  if (new Date(endedAt) > tx.now)
    throw invalidField('endedAt', 'shift_in_future');
  const clash = await tx.row(sql`
    select s.started_at > ${startedAt} as at_end from shifts s
    where s.user_id = ${userId} and s.id is distinct from ${id}
      and s.started_at < ${endedAt} and ${SHIFT_END} > ${startedAt} limit 1`);
  if (clash)
    throw invalidField(clash.atEnd ? 'endedAt' : 'startedAt', 'shift_overlaps');
};

const recordCorrection = async (tx, { before, after }, was, reason) => {
  await tx.run(sql`
    insert into shift_corrections (shift_id, position, user_id, reason, was_started_at, was_ended_at)
    values (${after.id}, ${(was?.corrections.length ?? 0) + 1}, ${tx.user.id}, ${reason},
      ${was?.startedAt ?? null}, ${was?.endedAt ?? null})`);
  await shiftsChanged(tx, [{ before, after }]);
  return shifts.read(tx, after.id);
};

/** Adds a shift that its worker forgot to start. */
export const addShift = async (tx, { reason, ...values }) => {
  if (!(await lockShiftsOf(tx, values.userId)))
    throw invalidField('userId', 'unknown_record');
  await checkTimes(tx, values);
  const after = await tx.row(
    sql`${insertRow('shifts', { ...values, corrected: true })} returning *`,
  );
  return recordCorrection(tx, { before: null, after }, null, reason);
};

/** Sets a shift's times. No End that arrives later changes them. */
export const correctShift = async (tx, id, patch) => {
  const { userId } = await shifts.read(tx, id);
  const [, before, was] = await Promise.all([
    lockShiftsOf(tx, userId),
    tx.row(sql`select * from shifts where id = ${id} for no key update`),
    shifts.read(tx, id),
  ]);
  const { reason, ...times } = parse(shiftCorrectionInput, {
    ...was,
    ...patch,
  });
  await checkTimes(tx, { id, userId, ...times });
  const after = await tx.row(
    sql`${updateRow('shifts', id, { ...times, autoClosed: false, corrected: true })} returning *`,
  );
  await forgetPositions(tx, userId, before.startedAt);
  return recordCorrection(tx, { before, after }, was, reason);
};
