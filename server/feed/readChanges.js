import { sql } from 'kysely';
import { DAY_MS } from '../../domain/time.js';
import { givenRows } from '../db/fragments.js';
import { Problem } from '../http/Problem.js';
import { isWorker } from '../http/roles.js';

const CHANGES_PER_REPLY = 500;
const RETENTION_MS = DAY_MS;
const SCOPE_CHANGED = 'scope';

/** Expires a user's cursors, because what they may see is no longer the same. */
export const expireCursors = (tx, userId) =>
  tx.changed(SCOPE_CHANGED, userId, { audience: [userId], forStaff: false });

/** For each poll, the counter and the changes it may hear, as `[type, id, forStaff]`. */
const changesAfter = async (tx, polls) => {
  const asked = polls.map(({ since, caller: { user } }) => ({
    since,
    staff: !isWorker(user),
    mine: [user.id, user.teamId, tx.org.id].filter(Boolean),
  }));
  const scan = audible => sql`(
    select seq, type, id, for_staff from changes where seq > given.since and ${audible}
    order by seq limit ${sql.lit(CHANGES_PER_REPLY)})`;
  // One statement, so that the counter and the rows come from one snapshot.
  return tx.rows(sql`
    select counter.seq as head, counter.pruned_seq, heard.last_seq, coalesce(heard.rows, '[]') as rows
    from change_counters counter,
      ${givenRows(asked, { since: 'bigint', staff: 'boolean', mine: 'uuid[]' })},
      lateral (
        select max(seq) as last_seq, json_agg(json_build_array(type, id, for_staff) order by seq) as rows from (
          ${scan(sql`given.staff and (for_staff or audience && mine)`)} union all
          ${scan(sql`not given.staff and audience is not null and audience && mine`)}
        ) audible
      ) heard
    order by ordinal`);
};

export const presentCursor = async tx => ({
  cursor: String(await tx.value(sql`select seq from change_counters`)),
  more: false,
  changes: [],
});

/** Gathers the records that polls want, so that each is loaded once for all who see it alike. */
const gatherRecords = services => {
  const loads = new Map();
  return {
    want: (caller, [type, id, forStaff]) => {
      const { user, locale } = caller;
      const viewer = forStaff && !isWorker(user) ? user.role : user.id;
      const key = `${type} ${viewer} ${locale}`;
      if (!loads.has(key)) loads.set(key, { caller, type, changes: new Map() });
      const { changes } = loads.get(key);
      if (!changes.has(id)) changes.set(id, { type, id, record: null });
      return changes.get(id);
    },
    load: () =>
      Promise.all(
        [...loads.values()].map(async ({ caller, type, changes }) => {
          const records = await services.resources
            .get(type)
            .load(caller, [...changes.keys()], services);
          for (const record of records) changes.get(record.id).record = record;
        }),
      ),
  };
};

/**
 * For each poll `{caller, since}`, the latest state of each record that changed after
 * `since`, as that caller may see it; or a Problem, if the cursor has expired.
 */
export const readChanges = async (tx, polls, services) => {
  const records = gatherRecords(services);
  const found = await changesAfter(tx, polls);
  const answers = polls.map(({ caller, since }, index) => {
    const { head, prunedSeq, lastSeq, rows } = found[index];
    if (
      since < prunedSeq ||
      since > head ||
      rows.some(([type]) => type === SCOPE_CHANGED)
    ) {
      return new Problem(410, 'cursor_expired');
    }
    const changes = new Set();
    for (const row of rows) {
      const resource = services.resources.get(row[0]);
      if ((resource?.hearers ?? resource?.readers)?.includes(caller.user.role))
        changes.add(records.want(caller, row));
    }
    const more = rows.length === CHANGES_PER_REPLY;
    return {
      cursor: String(more ? lastSeq : head),
      more,
      changes: [...changes],
    };
  });
  await records.load();
  return answers;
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
