import { sql } from 'kysely';
import { LONGEST_SHIFT_HOURS } from '../../domain/schemas/shifts.js';
import { addDays, dayOf, HOUR_MS } from '../../domain/time.js';
import { DAY_SUMS, dailyWork } from './dailyWork.js';
import {
  LONGEST_STRETCH,
  storeCharges,
  storeCredits,
  storeStretches,
} from './facts.js';
import { memberships } from './scope.js';

const REBUILD_STEP_DAYS = 31;
const lockKey = id => sql`hashtextextended('workforce ' || ${id}, 0)`;
const ORGANISATION = lockKey(sql`app_org()`);

const storeDays = (range, options) => sql`
  insert into work_days (user_id, team_id, day, ${sql.raw(DAY_SUMS.join(', '))})
  select user_id, team_id, day, ${sql.raw(DAY_SUMS.map(name => `sum(${name})`).join(', '))}
  from ${dailyWork(range, options)} work group by day, user_id, team_id order by day`;

/** Sums anew the days of each `{userId, since, until}`. */
const refreshDays = async (tx, touched) => {
  if (touched.length === 0) return;
  const userIds = [...new Set(touched.map(each => each.userId))].sort();
  // Writers of one worker's days take turns, so the last sums the work of all. The
  // time zone is read under the lock that a change of it waits for.
  const [, , timeZone] = await Promise.all([
    tx.run(sql`select pg_advisory_xact_lock_shared(${ORGANISATION})`),
    tx.run(
      sql`select pg_advisory_xact_lock(${lockKey(sql`id`)}) from unnest(${userIds}::uuid[]) id`,
    ),
    tx.value(sql`select time_zone from organisations`),
  ]);
  const days = touched
    .flatMap(({ since, until }) => [since, until])
    .map(moment => dayOf(moment, timeZone))
    .sort();
  const range = { from: days[0], to: days.at(-1) };
  const users = sql`${userIds}::uuid[]`;
  await Promise.all([
    tx.run(
      sql`delete from work_days where user_id = any(${users}) and day between ${range.from} and ${range.to}`,
    ),
    tx.run(storeDays(range, { timeZone, users })),
  ]);
};

const updateStretches = (tx, ids) =>
  tx.rows(sql`
    ${storeStretches(ids)} returning user_id, started_at as since, started_at + ${LONGEST_STRETCH} as until`);

// Teammates off shift are included, since their Start may be on its way.
const addCredits = (tx, ids) =>
  tx.rows(sql`
    with c as (${storeCredits(ids)} returning user_id, team_id, at, by_crew)
    select user_id, at as since, at as until from c
    union all
    select m.user_id, c.at, c.at from c
    join ${memberships(sql`user_id = any(array(select user_id from team_memberships where team_id in (select team_id from c where by_crew)))`)} m
      on c.by_crew and m.team_id = c.team_id and m.since <= c.at and c.at < m.until`);

const updateCharges = async (tx, ids) => {
  await Promise.all([
    tx.run(sql`delete from task_charges where task_id = any(${ids})`),
    tx.run(storeCharges(ids)),
  ]);
  return [];
};

const wasBegun = task => ['in_progress', 'blocked'].includes(task.status);

export const followTasks = async (tx, changes) => {
  const forTasks = (update, test) => {
    const ids = changes
      .filter(({ before, after }) => before && [before, after].some(test))
      .map(({ after }) => after.id);
    return ids.length > 0 ? update(tx, ids) : [];
  };
  const touched = await Promise.all([
    forTasks(updateStretches, wasBegun),
    forTasks(addCredits, task => task.status === 'done'),
    forTasks(updateCharges, task => new Date(task.dueAt) < tx.now),
  ]);
  await refreshDays(tx, touched.flat());
};

export const followShifts = (tx, changes) =>
  refreshDays(
    tx,
    changes
      .flatMap(({ before, after }) => (before ? [before, after] : [after]))
      .map(({ userId, startedAt }) => ({
        userId,
        since: startedAt,
        until: Date.parse(startedAt) + LONGEST_SHIFT_HOURS * HOUR_MS,
      })),
  );

const rebuildDays = async tx => {
  const { timeZone } = tx.org;
  const [, , days] = await Promise.all([
    tx.run(sql`select pg_advisory_xact_lock(${ORGANISATION})`),
    tx.run(sql`delete from work_days`),
    tx.row(sql`
      select min(at)::date - 2 as first, max(at)::date + 2 as last from (
        select started_at as at from shifts union all select ended_at from work_stretches
        union all select at from task_credits) moments`),
  ]);
  for (
    let from = days.first;
    from && from <= days.last;
    from = addDays(from, REBUILD_STEP_DAYS)
  ) {
    const to = addDays(from, REBUILD_STEP_DAYS - 1);
    await tx.run(storeDays({ from, to }, { timeZone }), { replan: true });
  }
};

export const followSettings = async (tx, previous) => {
  if (previous.timeZone !== tx.org.timeZone) await rebuildDays(tx);
};

/** Derives everything again, after history was inserted directly. */
export const rebuildFigures = async tx => {
  for (const table of ['work_stretches', 'task_credits', 'task_charges'])
    await tx.run(sql`delete from ${sql.table(table)}`);
  for (const store of [storeStretches, storeCredits, storeCharges])
    await tx.run(store(), { replan: true });
  await rebuildDays(tx);
};
