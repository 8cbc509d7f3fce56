import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { storeReadings } from '../server/telemetry/readings.js';
import { between } from './random.js';

const HISTORY_MS = 7 * DAY_MS;
const READING_GAP_MS = 6 * HOUR_MS;

/** A container fills at its own rate, and is emptied at its own level or by a crew. */
export const fillAt = ({ pctPerDay, emptiedAtPct, phase, collectedAt }, ms) => {
  const gained = since => ((ms - since) / DAY_MS) * pctPerDay;
  const own = (phase * emptiedAtPct + gained(0)) % emptiedAtPct;
  return Math.round(
    collectedAt && collectedAt <= ms ? Math.min(own, gained(collectedAt)) : own,
  );
};

const noteCollections = async (tx, containers) => {
  const rows = await tx.rows(
    sql`select id, last_emptied_at from containers where last_emptied_at is not null`,
  );
  const times = new Map(rows.map(row => [row.id, row.lastEmptiedAt]));
  for (const container of containers)
    container.collectedAt = Date.parse(times.get(container.id));
};

export const isSilent = container => container.phase < 0.006;

/** A week of readings; a few sensors fell silent yesterday. */
export const addFillHistory = ({ transact }, containers) =>
  transact(async tx => {
    await noteCollections(tx, containers);
    const readings = containers
      .filter(container => container.sensorId)
      .flatMap(container => {
        const last =
          tx.now - (isSilent(container) ? DAY_MS : between(1, 40) * MINUTE_MS);
        return Array.from(
          { length: HISTORY_MS / READING_GAP_MS },
          (_, step) => {
            const ms = last - step * READING_GAP_MS;
            return {
              sensorId: container.sensorId,
              fillPct: fillAt(container, ms),
              at: new Date(ms).toISOString(),
            };
          },
        );
      });
    await storeReadings(tx, readings);
    await tx.run(sql`delete from alerts where resolved_at is not null`);
  });
