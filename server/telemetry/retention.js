import { sql } from 'kysely';
import { DAY_MS } from '../../domain/time.js';
import { discards } from './discards.js';

export const READING_RETENTION_DAYS = 90;
const POSITION_RETENTION_DAYS = 30;
const DISCARD_RETENTION_DAYS = 7;
const MAX_DISCARDS = 5000;
const DEVICES_PER_STEP = 500;

const daysAgo = (tx, days) => new Date(tx.now - days * DAY_MS);

// Going by device uses the primary key, so a history needs no second index.
const pruneHistory = async (transact, { devices, history, column, days }) => {
  const ids = await transact(tx =>
    tx.column(sql`select id from ${sql.table(devices)}`),
  );
  for (let start = 0; start < ids.length; start += DEVICES_PER_STEP) {
    await transact(tx =>
      tx.run(sql`
        delete from ${sql.table(history)}
        where ${sql.ref(column)} = any(${ids.slice(start, start + DEVICES_PER_STEP)}) and at < ${daysAgo(tx, days)}`),
    );
  }
};

const pruneDiscards = async tx => {
  const ids = await tx.column(sql`
    delete from discards
    where last_at < ${daysAgo(tx, DISCARD_RETENTION_DAYS)}
      or id in (select id from discards order by last_at desc offset ${MAX_DISCARDS})
    returning id`);
  for (const id of ids) discards.changed(tx, id);
};

export const pruneTelemetry = async transact => {
  await pruneHistory(transact, {
    devices: 'containers',
    history: 'sensor_readings',
    column: 'container_id',
    days: READING_RETENTION_DAYS,
  });
  await pruneHistory(transact, {
    devices: 'vehicles',
    history: 'vehicle_positions',
    column: 'vehicle_id',
    days: POSITION_RETENTION_DAYS,
  });
  await transact(pruneDiscards);
};
