import { sql } from 'kysely';
import { eachDay, rangeBounds } from '../../domain/time.js';
import { addUp, toSeconds } from '../../domain/workforce.js';
import { SHIFT_END, SHIFT_RUNNING, shifts } from '../shifts/shifts.js';
import { crewCredits } from './breakdowns.js';
import { LONGEST_SHIFT } from './dailyWork.js';
import { LONGEST_STRETCH } from './facts.js';
import { during, joinTeamAt, ofWho } from './scope.js';
import { readSums } from './sums.js';
import { groupBy } from './table.js';

const shiftsOf = (scope, condition) => sql`(
  select * from (
    select s.id, s.user_id, m.team_id, s.started_at, s.corrected,
      s.auto_closed or (s.ended_at is null and not ${SHIFT_RUNNING}) as auto_closed
    from shifts s ${joinTeamAt(sql`s.user_id`, sql`s.started_at`)} where ${condition}
  ) taken where ${ofWho('taken', scope)})`;

/** A worker is present on the day their shift starts; hours fall on the day they pass. */
export const readAttendance = async (tx, scope) => {
  const { timeZone } = tx.org;
  const [sums, begun] = await Promise.all([
    readSums(tx, scope, 'day'),
    tx.rows(sql`
      select (started_at at time zone ${timeZone})::date as day, count(distinct user_id) as present,
        count(*) filter (where auto_closed) as auto_closed, count(*) filter (where corrected) as corrected
      from ${shiftsOf(scope, during('s.started_at', scope, timeZone))} s group by 1`),
  ]);
  const [sumsByDay, begunByDay] = [sums, begun].map(rows =>
    groupBy(rows, 'day'),
  );
  const items = eachDay(scope.from, scope.to).map(day => {
    const { completed, shiftMs } = addUp(sumsByDay.get(day) ?? []);
    return {
      day,
      present: 0,
      autoClosed: 0,
      corrected: 0,
      ...begunByDay.get(day)?.[0],
      shiftS: toSeconds(shiftMs),
      tasksCompleted: completed,
    };
  });
  return { items };
};

/** A lane for each worker, with the shifts and the stretches of work that touch a day. */
export const readTimeline = async (tx, { day, ...who }) => {
  const { start, end } = rangeBounds(day, day, tx.org.timeZone);
  const touching = sql`s.started_at > ${start}::timestamptz - ${LONGEST_SHIFT} and s.started_at < ${end}
    and least(${SHIFT_END}, app_now()) >= ${start}`;
  const [taken, stretches, crewTasks] = await Promise.all([
    shifts.where(
      tx,
      sql`r.id = any(array(select id from ${shiftsOf(who, touching)} s))`,
      sql`order by r.started_at`,
    ),
    tx.rows(sql`
      select s.user_id, s.task_id, t.title, s.service_type, s.started_at, least(s.ended_at, app_now()) as ended_at, s.outcome,
        coalesce(s.outcome = 'done' and t.completed_at > t.due_at, false) as late,
        s.ended_at = s.started_at + ${LONGEST_STRETCH} and s.ended_at <= app_now() as capped
      from work_stretches s join tasks t on t.id = s.task_id
      where s.ended_at >= ${start} and s.ended_at < ${end}::timestamptz + ${LONGEST_STRETCH}
        and s.started_at < ${end} and app_now() >= ${start} and ${ofWho('s', who)}
      order by s.started_at, s.task_id`),
    who.userId
      ? tx.value(
          sql`select count(*) from ${crewCredits(tx, { ...who, from: day, to: day })} c`,
        )
      : null,
  ]);
  const [shiftsBy, stretchesBy] = [taken, stretches].map(rows =>
    groupBy(rows, 'userId'),
  );
  const people = await tx.rows(sql`
    select id, name from users where id = any(${[...shiftsBy.keys(), ...stretchesBy.keys()]}) order by name, id`);
  const lanes = people.map(person => ({
    ...person,
    shifts: shiftsBy.get(person.id) ?? [],
    stretches: stretchesBy.get(person.id) ?? [],
  }));
  return { lanes, crewTasks };
};
