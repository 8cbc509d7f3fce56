import { sql } from 'kysely';
import { fullAlertsFor } from '../../domain/fillAlerts.js';
import { afterReading, likelyFullAt } from '../../domain/fillForecast.js';
import { MINUTE_MS } from '../../domain/time.js';
import { resolveAlerts } from '../alerts/raise.js';
import { givenRows } from '../db/fragments.js';
import { raiseFullAlerts } from './fullAlerts.js';
import { timelinesOf, toMs } from './timelines.js';

/** A container's columns as the state that the forecast works on. */
export const FILL_STATE = sql`
  fill_pct as "fillPct", fill_trend as trend, round(date_part('epoch', fill_at) * 1000) as at,
  round(date_part('epoch', last_emptied_at) * 1000) as "emptiedAt"`;

/** Locks in the order of ids, so that overlapping batches cannot deadlock. */
const lockContainers = async (tx, sensorIds) => {
  // Row-level security would not use the index for a join on lower() itself.
  // Node reads one JSON value in half the time of as many rows.
  const rows = await tx.value(sql`
    with given as materialized (select sent, lower(sent) as sensor_key from unnest(${sensorIds}::text[]) sent)
    select array_to_json(array(
      select locked from (
        select sent, id, code, ${FILL_STATE}
        from given join containers c using (sensor_key)
        order by c.id for no key update of c) locked))`);
  // One sensor may have been spelt in two cases.
  const bySensor = new Map();
  let container;
  for (const row of rows) {
    if (row.id !== container?.id) container = row;
    bySensor.set(row.sent, container);
  }
  return bySensor;
};

const openAlertsOf = async (tx, ids) => {
  const open = await tx.rows(
    sql`select ref_id, kind from alerts where ref_id = any(${ids}) and resolved_at is null`,
  );
  const ofKind = kind =>
    new Set(
      open.filter(alert => alert.kind === kind).map(alert => alert.refId),
    );
  return { full: ofKind('container_full'), offline: ofKind('sensor_offline') };
};

const storeHistory = (tx, timelines) => {
  const rows = [];
  for (const [{ id }, timeline] of timelines)
    for (const { ms, fillPct } of timeline) rows.push({ id, ms, fillPct });
  return tx.run(sql`
    insert into sensor_readings (container_id, at, fill_pct)
    select id, to_timestamp(ms / 1000), fill_pct
    from ${givenRows(rows, { id: 'uuid', ms: 'float8', fillPct: 'int' })}
    on conflict do nothing`);
};

const storeStates = (tx, moves) => {
  const rows = moves.map(({ container, state }) => ({
    id: container.id,
    fillPct: state.fillPct,
    at: state.at,
    emptiedAt: state.emptiedAt,
    // Short numbers are quicker to write and read as text.
    trend: state.trend?.map(sum => Math.round(sum * 1e5) / 1e5),
    fullAt: likelyFullAt(state, tx.org.fullThresholdPct),
  }));
  return tx.run(sql`
    update containers c
    set fill_pct = given.fill_pct, fill_at = to_timestamp(given.at / 1000), fill_trend = given.trend,
      last_emptied_at = to_timestamp(given.emptied_at / 1000), full_at = to_timestamp(given.full_at / 1000)
    from ${givenRows(rows, { id: 'uuid', fillPct: 'int', at: 'float8', emptiedAt: 'float8', trend: 'json', fullAt: 'float8' })}
    where c.id = given.id`);
};

/** For each container with a reading newer than its fill: those readings, and its state after them. */
const movesOf = timelines => {
  const moves = [];
  timelines.forEach((timeline, container) => {
    const first = timeline.findIndex(
      ({ ms }) => container.at === null || ms > container.at,
    );
    if (first < 0) return;
    let state = container;
    const fills = timeline.slice(first).map(({ fillPct, ms }) => {
      state = afterReading(state, { fillPct, at: ms });
      return fillPct;
    });
    moves.push({ container, state, fills });
  });
  return moves;
};

const updateAlerts = async (tx, moves, open) => {
  const silentSince = tx.now - tx.org.sensorOfflineMin * MINUTE_MS;
  const [heard, emptied, fillings] = [[], [], []];
  for (const { container, state, fills } of moves) {
    const { id, code } = container;
    if (open.offline.has(id) && state.at > silentSince) heard.push(id);
    const { endsOpen, raised } = fullAlertsFor(fills, {
      thresholdPct: tx.org.fullThresholdPct,
      isOpen: open.full.has(id),
    });
    if (endsOpen) emptied.push(id);
    for (const alert of raised) fillings.push({ id, code, ...alert });
  }
  await Promise.all([
    resolveAlerts(tx, ['sensor_offline'], heard),
    resolveAlerts(tx, ['container_full'], emptied),
  ]);
  await raiseFullAlerts(tx, fillings);
};

/**
 * Stores readings `{deviceId, fillPct, ms}`, applies them in time order, and gives
 * the sensor IDs that are known, as something with `has`.
 */
export const applyReadings = async (tx, readings) => {
  const containers = await lockContainers(tx, [
    ...new Set(readings.map(reading => reading.deviceId)),
  ]);
  const timelines = timelinesOf(readings, ({ deviceId }) =>
    containers.get(deviceId),
  );
  const moves = movesOf(timelines);
  const ids = moves.map(move => move.container.id);
  const [open] = await Promise.all([
    openAlertsOf(tx, ids),
    storeHistory(tx, timelines),
    storeStates(tx, moves),
  ]);
  await updateAlerts(tx, moves, open);
  for (const id of ids) tx.changed('container', id);
  return containers;
};

/** For seeders: any number of valid `{sensorId, fillPct, at}`, treated as one batch. */
export const storeReadings = (tx, readings) =>
  applyReadings(
    tx,
    readings.map(({ sensorId, fillPct, at }) => ({
      deviceId: sensorId,
      fillPct,
      ms: toMs(at),
    })),
  );
