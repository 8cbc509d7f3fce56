import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time.js';
import { storeReadings } from '../server/telemetry/readings.js';
import { between } from './random.js';

const HISTORY_MS = 7 * DAY_MS;
const READING_GAP_MS = 6 * HOUR_MS;

/** A container fills at its own rate, and is emptied at its own level. */
export const fillAt = ({ pctPerDay, emptiedAtPct, phase }, ms) =>
  Math.round((phase * emptiedAtPct + (ms / DAY_MS) * pctPerDay) % emptiedAtPct);

export const isSilent = container => container.phase < 0.006;

/** A week of readings; a few sensors fell silent yesterday. */
export const addFillHistory = ({ transact }, containers) =>
  transact(async tx => {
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
