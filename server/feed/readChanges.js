import { sql } from 'kysely';
import { DAY_MS } from '../../domain/time.js';
import { givenRows } from '../db/fragments.js';
import { Problem } from '../http/Problem.js';
import { isWorker } from '../http/roles.js';

const CHANGES_PER_REPLY = 500;
const RETENTION_MS = DAY_MS;
const SCOPE_CHANGED = 'scope';
const NOBODY = '00000000-0000-0000-0000-000000000000';
const TEAM_TASK = sql`type = 'task' and user_id <> all(audience)`;

/** Expires a user's cursors, because what they may see is no longer the same. */
export const expireCursors = (tx, userId) =>
  tx.changed(SCOPE_CHANGED, userId, { audience: [userId], forStaff: false });

/** For each poll, the counter and the changes it may hear, as JSON text of `[type, id, isShared]`. */
const changesAfter = async (tx, polls) => {
  const asked = polls.map(({ since, caller: { user } }) => ({
    since,
    staff: !isWorker(user),
    userId: user.id,
    mine: [user.id, user.teamId, tx.org.id].filter(Boolean),
  }));
  const scan = (audible, isShared) => sql`(
    select seq, type, id, ${isShared} as is_shared from changes where seq > given.since and ${audible}
    order by seq limit ${sql.lit(CHANGES_PER_REPLY)})`;
  // One statement, so that the counter and the rows come from one snapshot.
  return tx.rows(sql`
    select counter.seq as head, counter.pruned_seq, last_seq, all_shared, coalesce(heard, '[]') as heard
    from change_counters counter,
      ${givenRows(asked, { since: 'bigint', staff: 'boolean', userId: 'uuid', mine: 'uuid[]' })},
      lateral (
        select max(seq) as last_seq, bool_and(is_shared) as all_shared,
          json_agg(json_build_array(type, id, is_shared) order by seq)::text as heard from (
          ${scan(sql`given.staff and (for_staff or audience && mine)`, sql`for_staff`)} union all
          ${scan(sql`not given.staff and audience is not null and audience && mine`, TEAM_TASK)}
        ) audible
      ) found
    order by ordinal`);
};

export const presentCursor = async tx => ({
  cursor: String(await tx.value(sql`select seq from change_counters`)),
  more: false,
  changes: [],
});

const expired = () => new Problem(410, 'cursor_expired');

/** Callers with one view see a record alike: staff by role, and a crew what only its team holds. */
const viewOf = ({ user, locale }, isShared) => {
  const group = isWorker(user) ? user.teamId : user.role;
  return `${isShared ? group : user.id} ${locale}`;
};

/** Gathers the records that polls want, so that each is loaded once for all who see it alike. */
const gatherRecords = services => {
  const loads = new Map();
  return {
    want: (caller, [type, id, isShared]) => {
      const key = `${type} ${viewOf(caller, isShared)}`;
      if (!loads.has(key)) {
        const reader = isShared
          ? caller.as({ ...caller.user, id: NOBODY }, caller.locale)
          : caller;
        loads.set(key, { caller: reader, type, changes: new Map() });
      }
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
 * `since`, as that caller may see it; or a Problem, if the cursor has expired. Polls
 * that hear the same get one and the same answer.
 */
export const readChanges = async (tx, polls, services) => {
  const records = gatherRecords(services);
  const found = await changesAfter(tx, polls);
  const answerOf = ({ caller }, { head, lastSeq, heard }) => {
    const rows = JSON.parse(heard);
    if (rows.some(([type]) => type === SCOPE_CHANGED)) return expired();
    // A record heard of twice is seen as its last change was addressed.
    const latest = new Map();
    for (const row of rows) {
      const resource = services.resources.get(row[0]);
      if ((resource?.hearers ?? resource?.readers)?.includes(caller.user.role))
        latest.set(row[0] + row[1], row);
    }
    const more = rows.length === CHANGES_PER_REPLY;
    return {
      cursor: String(more ? lastSeq : head),
      more,
      changes: [...latest.values()].map(row => records.want(caller, row)),
    };
  };
  const alike = new Map();
  const answers = polls.map((poll, index) => {
    const { head, prunedSeq, lastSeq, allShared, heard } = found[index];
    if (poll.since < prunedSeq || poll.since > head) return expired();
    const key = `${viewOf(poll.caller, allShared)} ${lastSeq} ${heard}`;
    if (!alike.has(key)) alike.set(key, answerOf(poll, found[index]));
    return alike.get(key);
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
