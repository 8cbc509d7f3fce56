import { sql } from 'kysely';
import { raiseAlerts, resolveAlerts } from '../alerts/raise.js';
import { containers, isSilent } from '../places/containers.js';
import { isStale, vehicles } from '../places/vehicles.js';

/** The watch on one kind of device; `label` is the column that names it in an alert. */
const watchSilence = ({ resource, kind, label, setting, isQuiet }) => {
  const table = sql.table(resource.table);

  const check = async tx => {
    // A locked device is reporting right now. Ours keeps one from doing so before its alert exists.
    const quiet = await tx.rows(sql`
      select r.id, ${sql.ref(label)} from ${table} r
      where ${isQuiet(tx)}
        and not exists (select from alerts where ref_id = r.id and kind = ${kind} and resolved_at is null)
      for no key update skip locked`);
    for (const { id } of quiet) resource.changed(tx, id);
    await raiseAlerts(
      tx,
      quiet.map(({ id, ...params }) => ({ kind, refId: id, params })),
    );
  };

  const applyNewLimit = async (tx, previous) => {
    if (previous[setting] === tx.org[setting]) return;
    const backInTime = await tx.column(sql`
      select r.id from ${table} r where ${isQuiet({ org: previous, now: tx.now })} and not ${isQuiet(tx)}`);
    for (const id of backInTime) resource.changed(tx, id);
    await resolveAlerts(tx, [kind], backInTime);
    await check(tx);
  };

  return { check, applyNewLimit };
};

export const silentSensors = watchSilence({
  resource: containers,
  kind: 'sensor_offline',
  label: 'code',
  setting: 'sensorOfflineMin',
  isQuiet: isSilent,
});

export const staleVehicles = watchSilence({
  resource: vehicles,
  kind: 'vehicle_stale',
  label: 'plate',
  setting: 'vehicleStaleMin',
  isQuiet: isStale,
});
