import { sql } from 'kysely';
import { LONGEST_SHIFT_HOURS } from '../../domain/schemas/shifts.js';
import { addDays, eachDay, instantAt } from '../../domain/time.js';
import { SERVICE_TYPES } from '../../domain/vocabulary.js';
import { SHIFT_END } from '../shifts/shifts.js';
import { lengthMs, LONGEST_STRETCH } from './facts.js';
import { joinTeamAt, memberships, ofTasks } from './scope.js';

export const CREDITED = [
  'completed',
  'on_time',
  'on_site',
  'off_site',
  'work_ms',
];
export const CLOCKED = ['active_ms', 'shift_ms', 'shift_active_ms'];
export const DAY_SUMS = [...CREDITED, ...CLOCKED, 'crew'];

export const LONGEST_SHIFT = sql.raw(`interval '${LONGEST_SHIFT_HOURS} hours'`);

// Naming every type lets the index that starts with it serve a range of days.
const ANY_SERVICE = sql`c.service_type in (${sql.join(SERVICE_TYPES.map(sql.lit))})`;

const crewMoments = by => sql`(
  select ${by}, n, array_agg(at order by at) as moments from crew_credits group by ${by}, n)`;

// Two searches in a day's sorted moments, where a join would pair every task with every teammate.
const doneOnShift = alias =>
  sql.raw(`(
  width_bucket(least(d.b, m.until) - interval '1 us', ${alias}.moments) -
  width_bucket(greatest(d.a, m.since) - interval '1 us', ${alias}.moments))`);

/** A select list with each of `names`: its value in `given`, or else zero. */
export const sumColumns = (names, given) =>
  sql.join(names.map(name => sql`${given[name] ?? sql`0`} as ${sql.id(name)}`));

/**
 * The one definition of a day's work: rows of `user_id`, `team_id`, `day` and the
 * `sums` asked for, several to a worker's day. They are stored in `work_days`, and
 * read directly when a filter on tasks rules that table out. Time is clocked from
 * `since`, and active time only `until`. `users` is an SQL array of ids, or absent.
 */
export const dailyWork = (
  scope,
  { timeZone, sums = DAY_SUMS, users, since, until },
) => {
  const midnights = eachDay(scope.from, addDays(scope.to, 1)).map(day =>
    instantAt(day, '00:00', timeZone).toISOString(),
  );
  const start = sql`${since ?? midnights[0]}::timestamptz`;
  const end = sql`${midnights.at(-1)}::timestamptz`;
  const stop = sql`${until ?? 'infinity'}::timestamptz`;
  const bounds = sql`${`{${midnights}}`}::timestamptz[]`;
  const dayNumber = moment => sql`width_bucket(${moment}, ${bounds})`;
  const chosen = column =>
    users ? sql`${sql.ref(column)} = any(${users})` : sql`true`;

  /** Cuts rows with `a` and `b`, their start and end, at each midnight. */
  const byDay = rows => sql`
    select user_id, team_id, n, greatest(a, (${bounds})[n]) as a, least(b, (${bounds})[n + 1]) as b
    from (
      select *, generate_series(${dayNumber(sql`a`)}, ${dayNumber(sql`b - interval '1 ms'`)}) as n
      from (${rows}) whole where a < b) spread`;

  // Overlaps merge because a stretch starts counting where the earlier ones end.
  const stretches = sql`
    select user_id, team_id, least(ended_at, ${end}, ${stop}) as b, greatest(started_at, ${start}, max(ended_at) over (
      partition by user_id order by started_at, team_id rows between unbounded preceding and 1 preceding)) as a
    from work_stretches s
    where ended_at > ${start} and ended_at < ${end} + ${LONGEST_STRETCH} and ${chosen('user_id')} and ${ofTasks('s', scope)}`;

  const credited = sql`c.at >= ${start} and c.at < ${end} and ${ofTasks('c', scope)}`;

  // For crew tasks alone, only the shifts of the teams that did some matter.
  const needed =
    users || sums.includes('shift_ms')
      ? chosen('s.user_id')
      : sql`s.user_id in (
    select user_id from team_memberships where team_id = any(array(
      select distinct team_id from crew_credits)))`;

  const shifts = sql`
    select s.user_id, m.team_id, greatest(s.started_at, ${start}) as a, least(${SHIFT_END}, ${end}) as b
    from shifts s ${joinTeamAt(sql`s.user_id`, sql`s.started_at`, chosen('user_id'))}
    where s.started_at > ${start} - ${LONGEST_SHIFT} and s.started_at < ${end} and ${needed}`;

  const crewCredits = sql`
    select team_id, user_id, at, ${dayNumber(sql`c.at`)} as n from task_credits c
    where c.by_crew and ${credited} and ${users ? sql`c.team_id = any(array(select team_id from team_memberships where ${chosen('user_id')}))` : ANY_SERVICE}`;

  // Each part gives a select list of `user_id`, `team_id`, `n` and the sums it makes.
  const parts = [
    {
      gives: { active_ms: lengthMs(sql`a`, sql`b`) },
      select: list => sql`select user_id, team_id, n, ${list} from active`,
    },
    {
      gives: { shift_ms: lengthMs(sql`a`, sql`b`) },
      select: list => sql`select user_id, team_id, n, ${list} from on_shift`,
    },
    {
      gives: {
        shift_active_ms: lengthMs(
          sql`greatest(d.a, w.a)`,
          sql`least(d.b, w.b)`,
        ),
      },
      select: list => sql`
        select d.user_id, d.team_id, d.n, ${list}
        from on_shift d join active w on w.user_id = d.user_id and w.n = d.n and w.a < d.b and w.b > d.a`,
    },
    {
      gives: {
        completed: sql`1`,
        on_time: sql`c.on_time::int`,
        on_site: sql`(c.on_site is true)::int`,
        off_site: sql`(c.on_site is false)::int`,
        work_ms: sql`c.work_ms`,
      },
      select: list => sql`
        select c.user_id, c.team_id, ${dayNumber(sql`c.at`)} as n, ${list}
        from task_credits c where ${credited} and ${users ? chosen('c.user_id') : ANY_SERVICE}`,
    },
    {
      gives: { crew: sql`crew` },
      select: list => sql`
        select user_id, team_id, n, ${list} from (
          select d.user_id, m.team_id, d.n, ${doneOnShift('team')} - coalesce(${doneOnShift('own')}, 0) as crew
          from on_shift d join ${memberships(chosen('user_id'))} m on m.user_id = d.user_id
          join ${crewMoments(sql`team_id`)} team on team.team_id = m.team_id and team.n = d.n
          left join ${crewMoments(sql`team_id, user_id`)} own
            on own.team_id = m.team_id and own.n = d.n and own.user_id = d.user_id
          where greatest(d.a, m.since) < least(d.b, m.until) offset 0) counted
        where crew > 0`,
    },
  ]
    .filter(({ gives }) => sums.some(name => gives[name]))
    .map(({ gives, select }) => select(sumColumns(sums, gives)));

  return sql`(
    with crew_credits as materialized (${crewCredits}),
      active as materialized (${byDay(stretches)}), on_shift as materialized (${byDay(shifts)})
    select *, ${scope.from}::date + (n - 1) as day from (${sql.join(parts, sql` union all `)}) parts)`;
};
