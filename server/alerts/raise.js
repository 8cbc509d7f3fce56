import { sql } from 'kysely';
import { givenRows } from '../db/fragments.js';
import { ALL_STAFF, condense, notify } from '../notifications/notify.js';

const REF_TYPES = {
  container_full: 'container',
  sensor_offline: 'container',
  vehicle_stale: 'vehicle',
  task_overdue: 'task',
  task_blocked: 'task',
};

/**
 * Raises each `{kind, refId, params}` unless its cause already has an open alert,
 * tells the staff once for each kind, and gives those that were raised. One with
 * `resolved` is stored as over: its cause began and ended within one batch.
 */
export const raiseAlerts = async (tx, causes) => {
  if (causes.length === 0) return [];
  const rows = causes.map(cause => ({
    ...cause,
    refType: REF_TYPES[cause.kind],
  }));
  const raised = await tx.rows(sql`
    insert into alerts (kind, ref_type, ref_id, params, resolved_at)
    select kind, ref_type, ref_id, params, case when resolved then app_now() end
    from ${givenRows(rows, { kind: 'text', refType: 'text', refId: 'uuid', params: 'jsonb', resolved: 'boolean' })}
    on conflict do nothing
    returning id, kind, ref_type, ref_id, params, resolved_at`);
  for (const { id } of raised) tx.changed('alert', id);
  const notes = raised
    .filter(alert => !alert.resolvedAt)
    .map(({ id, kind, refType, refId, params }) => ({
      to: ALL_STAFF,
      kind,
      message: kind,
      params,
      data: { alertId: id, [`${refType}Id`]: refId },
    }));
  await notify(tx, condense(notes));
  return raised;
};

export const resolveAlerts = async (tx, kinds, refIds) => {
  if (refIds.length === 0) return;
  const resolved = await tx.column(sql`
    update alerts set resolved_at = app_now()
    where ref_id = any(${refIds}) and kind = any(${kinds}) and resolved_at is null returning id`);
  for (const id of resolved) tx.changed('alert', id);
};
