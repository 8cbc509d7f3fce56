import { sql } from 'kysely';
import { rearmBelow } from '../../domain/fillAlerts.js';
import { likelyFullAt } from '../../domain/fillForecast.js';
import { resolveAlerts } from '../alerts/raise.js';
import { givenRows } from '../db/fragments.js';
import { raiseFullAlerts } from './fullAlerts.js';
import { FILL_STATE } from './readings.js';
import { toMs } from './timelines.js';

/** Brings statuses, alerts and forecasts in line with a new threshold, without waiting for readings. */
export const applyNewThreshold = async (tx, previous) => {
  const thresholdPct = tx.org.fullThresholdPct;
  if (thresholdPct === previous.fullThresholdPct) return;
  const sensed = await tx.rows(sql`
    select id, code, full_at, ${FILL_STATE} from containers
    where fill_pct is not null order by id for no key update`);
  const affected = sensed.flatMap(row => {
    const fullAt = likelyFullAt(row, thresholdPct);
    const [wasFull, isFull] = [previous.fullThresholdPct, thresholdPct].map(
      limit => row.fillPct >= limit,
    );
    return wasFull !== isFull || fullAt !== toMs(row.fullAt)
      ? { id: row.id, fullAt }
      : [];
  });
  await tx.run(
    sql`
    update containers c set full_at = to_timestamp(given.full_at / 1000)
    from ${givenRows(affected, { id: 'uuid', fullAt: 'float8' })} where c.id = given.id`,
    { replan: true },
  );
  for (const { id } of affected) tx.changed('container', id);
  await resolveAlerts(
    tx,
    ['container_full'],
    sensed
      .filter(row => row.fillPct < rearmBelow(thresholdPct))
      .map(row => row.id),
  );
  await raiseFullAlerts(
    tx,
    sensed.filter(row => row.fillPct >= thresholdPct),
  );
};
