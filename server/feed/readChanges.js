import { sql } from 'kysely';
import { DAY_MS } from '../../domain/time.js';
import { Problem } from '../http/Problem.js';
import { isWorker } from '../http/roles.js';

const CHANGES_PER_REPLY = 500;
const RETENTION_MS = DAY_MS;
const SCOPE_CHANGED = 'scope';

/** Expires a user's cursors, because what they may see is no longer the same. */
export const expireCursors = (tx, userId) =>
  tx.changed(SCOPE_CHANGED, userId, { audience: [userId], forStaff: false });

const changesAfter = (tx, since) => {
  const mine = sql`audience && ${[tx.user.id, tx.user.teamId, tx.org.id].filter(Boolean)}::uuid[]`;
  const audible = isWorker(tx.user)
    ? sql`audience is not null and ${mine}`
    : sql`(for_staff or ${mine})`;
  // One statement, so that the counter and the rows come from one snapshot.
  return tx.rows(sql`
    select counter.seq as head, counter.pruned_seq, heard.*
    from change_counters counter left join (
      select seq, type, id from changes where seq > ${since} and ${audible}
      order by seq limit ${sql.lit(CHANGES_PER_REPLY)}
    ) heard on true order by heard.seq`);
};

export const presentCursor = async tx => ({
  cursor: String(await tx.value(sql`select seq from change_counters`)),
  more: false,
  changes: [],
});

/** The latest state of each record that changed after `since`, as this user may see it. */
export const readChanges = async (tx, since, services) => {
  const { resources } = services;
  const rows = await changesAfter(tx, since);
  const [{ head, prunedSeq }] = rows;
  if (
    since < prunedSeq ||
    since > head ||
    rows.some(row => row.type === SCOPE_CHANGED)
  ) {
    throw new Problem(410, 'cursor_expired');
  }
  const idsByType = new Map();
  for (const { type, id } of rows) {
    const resource = resources.get(type);
    if (!(resource?.hearers ?? resource?.readers)?.includes(tx.user.role))
      continue;
    idsByType.set(type, (idsByType.get(type) ?? new Set()).add(id));
  }
  const groups = await Promise.all(
    [...idsByType].map(async ([type, ids]) => {
      const records = await resources.get(type).load(tx, [...ids], services);
      const byId = new Map(records.map(record => [record.id, record]));
      return [...ids].map(id => ({ type, id, record: byId.get(id) ?? null }));
    }),
  );
  const more = rows.length === CHANGES_PER_REPLY;
  return {
    cursor: String(more ? rows.at(-1).seq : head),
    more,
    changes: groups.flat(),
  };
};

export const pruneChanges = async tx => {
  const through = await tx.value(sql`
    select coalesce(
      (select seq - 1 from changes where at >= ${new Date(tx.now - RETENTION_MS)} order by seq limit 1),
      (select seq from change_counters))`);
  await tx.run(sql`delete from changes where seq <= ${through}`);
  await tx.run(
    sql`update change_counters set pruned_seq = ${through} where pruned_seq < ${through}`,
  );
};
