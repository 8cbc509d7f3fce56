import { sql } from 'kysely';
import { polygonContains } from '../../domain/geometry.js';
import { invalidField, Problem } from '../http/Problem.js';
import { isWorker } from '../http/roles.js';
import { heldBy } from '../tasks/access.js';
import { IS_OPEN } from '../tasks/filters.js';

/** Refuses a new or moved point outside its zone, until the user has confirmed it. */
export const checkInsideZone = async (tx, values, current) => {
  const moved = ['lat', 'lng', 'zoneId'].some(
    field => values[field] !== current?.[field],
  );
  if (!moved || values.allowOutsideZone) return;
  const zone = await tx.row(
    sql`select name, polygon from zones where id = ${values.zoneId}`,
  );
  if (!zone) throw invalidField('zoneId', 'unknown_record');
  if (polygonContains(zone.polygon, values)) return;
  const params = { zone: zone.name };
  throw new Problem(422, 'outside_zone', {
    params,
    fields: { lat: { key: 'outside_zone', params } },
  });
};

/** A worker sees a place only where a task of theirs refers to it. */
export const neededByWorker =
  column =>
  ({ user }) => {
    const among = which =>
      sql`r.id in (select r.${sql.ref(column)} from tasks r where ${heldBy(user)} and ${which})`;
    // Each half is read at most once, and the history only when the open tasks do not answer.
    return isWorker(user) && sql`${among(IS_OPEN)} or ${among(sql`true`)}`;
  };
