import { sql } from 'kysely';
import { LONGEST_SHIFT_HOURS } from '../../domain/schemas/shifts.js';
import { addDays, eachDay, instantAt } from '../../domain/time.js';
import { SERVICE_TYPES } from '../../domain/vocabulary.js';
import { SHIFT_END } from '../shifts/shifts.js';
import { lengthMs, LONGEST_STRETCH } from './facts.js';
import { joinTeamAt, memberships, ofTasks } from './scope.js';

export const COUNTS = ['completed', 'on_time', 'on_site', 'off_site', 'crew'];
export const CLOCKED = ['active_ms', 'shift_ms', 'shift_active_ms'];
export const DAY_SUMS = [...COUNTS, 'work_ms', ...CLOCKED];

export const LONGEST_SHIFT = sql.raw(`interval '${LONGEST_SHIFT_HOURS} hours'`);

// Naming every type lets the index that starts with it serve a range of days.
export const ANY_SERVICE = sql`c.service_type in (${sql.join(SERVICE_TYPES.map(sql.lit))})`;

/** A select list with each of `names`: its value in `given`, or else zero. */
export const sumColumns = (names, given) =>
  sql.join(names.map(name => sql`${given[name] ?? sql`0`} as ${sql.id(name)}`));

/**
 * The one definition of a day's work: rows of `user_id`, `team_id`, `day` and
 * DAY_SUMS, several to a worker's day. They are stored in `work_days`, and read
 * directly when a filter on tasks rules that table out. Only time from `since`
 * until `until` is clocked. `users` is an SQL array of ids, or absent for everyone.
 */
export const dailyWork = (scope, { timeZone, users, since, until }) => {
  const midnights = eachDay(scope.from, addDays(scope.to, 1)).map(day =>
    instantAt(day, '00:00', timeZone),
  );
  const start = sql`${since ?? midnights[0]}::timestamptz`;
  const end = sql`${midnights.at(-1)}::timestamptz`;
  const stop = sql`${until ?? 'infinity'}::timestamptz`;
  const bounds = sql`${midnights}::timestamptz[]`;
  const dayNumber = moment => sql`width_bucket(${moment}, ${bounds})`;
  const chosen = column =>
    users ? sql`${sql.ref(column)} = any(${users})` : sql`true`;
  const part = given => sumColumns(DAY_SUMS, given);

  /** Cuts rows with `a` and `b`, their start and end, at each midnight. */
  const byDay = (columns, rows) => sql`
    select ${columns}, n, greatest(a, (${bounds})[n]) as a, least(b, (${bounds})[n + 1]) as b
    from (
      select *, generate_series(${dayNumber(sql`a`)}, ${dayNumber(sql`b - interval '1 ms'`)}) as n
      from (${rows}) whole where a < b) spread`;

  // Overlaps merge because a stretch starts counting where the earlier ones end.
  const stretches = sql`
    select user_id, team_id, least(ended_at, ${end}, ${stop}) as b, greatest(started_at, ${start}, max(ended_at) over (
      partition by user_id order by started_at, team_id rows between unbounded preceding and 1 preceding)) as a
    from work_stretches s
    where ended_at > ${start} and ended_at < ${end} + ${LONGEST_STRETCH} and ${chosen('user_id')} and ${ofTasks('s', scope)}`;

  const shifts = sql`
    select s.user_id, m.team_id, greatest(s.started_at, ${start}) as a, least(${SHIFT_END}, ${end}) as b
    from shifts s ${joinTeamAt(sql`s.user_id`, sql`s.started_at`, chosen('user_id'))}
    where s.started_at > ${start} - ${LONGEST_SHIFT} and s.started_at < ${end} and ${chosen('s.user_id')}`;

  const credited = sql`c.at >= ${start} and c.at < ${end} and ${ofTasks('c', scope)}`;

  const counted = sql`
    union all
    select c.user_id, c.team_id, ${dayNumber(sql`c.at`)}, ${part({
      completed: sql`1`,
      on_time: sql`c.on_time::int`,
      on_site: sql`(c.on_site is true)::int`,
      off_site: sql`(c.on_site is false)::int`,
      work_ms: sql`c.work_ms`,
    })}
    from task_credits c where ${credited} and ${users ? chosen('c.user_id') : ANY_SERVICE}
    union all
    select d.user_id, m.team_id, d.n, ${part({ crew: sql`count(*)::int` })}
    from on_shift d join ${memberships(chosen('user_id'))} m on m.user_id = d.user_id
    join task_credits c on c.team_id = m.team_id and ${dayNumber(sql`c.at`)} = d.n
      and c.at >= greatest(d.a, m.since) and c.at < least(d.b, m.until)
    where c.by_crew and c.user_id <> d.user_id and ${credited}
    group by 1, 2, 3`;

  return sql`(
    with active as materialized (${byDay(sql`user_id, team_id`, stretches)}),
      on_shift as materialized (${byDay(sql`user_id, team_id`, shifts)})
    select user_id, team_id, ${scope.from}::date + (n - 1) as day, ${sql.join(DAY_SUMS.map(name => sql.id(name)))}
    from (
      select user_id, team_id, n, ${part({ active_ms: lengthMs(sql`a`, sql`b`) })} from active
      union all
      select user_id, team_id, n, ${part({ shift_ms: lengthMs(sql`a`, sql`least(b, ${stop})`) })}
      from on_shift where a < ${stop}
      union all
      select d.user_id, d.team_id, d.n,
        ${part({ shift_active_ms: lengthMs(sql`greatest(d.a, w.a)`, sql`least(d.b, w.b)`) })}
      from on_shift d join active w on w.user_id = d.user_id and w.n = d.n and w.a < d.b and w.b > d.a
      ${since ? sql`` : counted}
    ) parts)`;
};
