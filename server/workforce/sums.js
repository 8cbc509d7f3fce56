import { sql } from 'kysely';
import { addDays, rangeBounds } from '../../domain/time.js';
import { IS_OVERDUE } from '../tasks/filters.js';
import { CLOCKED, DAY_SUMS, dailyWork, sumColumns } from './dailyWork.js';
import { during, joinTeamAt, narrowsTasks, ofTasks, ofWho } from './scope.js';

const SUMS = [...DAY_SUMS, 'missed', 'blocked'];

/** Tasks that fell due in the scope and are not done, with who answers for each. */
export const missedTasks = (tx, scope) => {
  const fellDue = alias =>
    sql`${during(`${alias}.due_at`, scope, tx.org.timeZone)} and ${ofTasks(alias, scope)}`;
  return sql`(
    select * from (
      select task_id, user_id, team_id, due_at, blocked from task_charges c where ${fellDue('c')}
      union all
      select r.id, r.assignee_user_id, coalesce(r.assignee_team_id, m.team_id), r.due_at, r.status = 'blocked'
      from tasks r ${joinTeamAt(sql`r.assignee_user_id`, sql`greatest(r.due_at, r.created_at)`)}
      where ${IS_OVERDUE} and r.status <> 'new' and ${fellDue('r')}
        and not exists (select from task_charges where task_id = r.id)
    ) charged where ${ofWho('charged', scope)})`;
};

const usersOf = ({ userId, teamId }) => {
  if (userId) return sql`array[${userId}::uuid]`;
  return (
    teamId &&
    sql`array(select user_id from team_memberships where team_id = ${teamId})`
  );
};

const summed = (names, sign = '') =>
  Object.fromEntries(names.map(name => [name, sql.raw(`${sign}sum(${name})`)]));

/** The tables that add up to the scope's sums, each with the sums it gives. */
const sourcesOf = (tx, scope) => {
  const { now, today, org } = tx;
  const options = { timeZone: org.timeZone, users: usersOf(scope) };
  const missed = [
    sql`(select *, (due_at at time zone ${org.timeZone})::date as day from ${missedTasks(tx, scope)} m)`,
    {
      missed: sql`count(*) filter (where not blocked)`,
      blocked: sql`count(*) filter (where blocked)`,
    },
  ];
  if (narrowsTasks(scope)) {
    const work = dailyWork(scope, { ...options, until: now });
    return [[work, summed(DAY_SUMS)], missed];
  }
  const stored = [
    sql`(select * from work_days where day between ${scope.from} and ${scope.to})`,
    summed(DAY_SUMS),
  ];
  // Nothing that is running now can last beyond tomorrow.
  const ahead = {
    from: [scope.from, today].sort()[1],
    to: [scope.to, addDays(today, 1)].sort()[0],
  };
  if (ahead.to < ahead.from) return [stored, missed];
  const { start } = rangeBounds(ahead.from, ahead.to, org.timeZone);
  const since = new Date(Math.max(now, start));
  const stillToCome = dailyWork(ahead, { ...options, since });
  return [stored, [stillToCome, summed(CLOCKED, '-')], missed];
};

const GROUPINGS = {
  total: { keys: 'true as total', sets: '()' },
  holder: { keys: 'user_id, team_id', sets: '(user_id, team_id)' },
  holderAndDay: {
    keys: 'user_id, team_id, day',
    sets: '(user_id, team_id), (day)',
  },
  day: { keys: 'day', sets: '(day)' },
};

/**
 * Partial sums, to be added up with `addUp`. They come from one statement, so that
 * a task finished meanwhile is in all the parts or in none.
 */
export const readSums = (tx, scope, grouping) => {
  const { keys, sets } = GROUPINGS[grouping];
  const parts = sourcesOf(tx, scope).map(
    ([table, sums]) => sql`
      select ${sql.raw(keys)}, ${sumColumns(SUMS, sums)} from ${table} w where ${ofWho('w', scope)}
      group by grouping sets (${sql.raw(sets)}) having count(*) > 0`,
  );
  return tx.rows(sql.join(parts, sql` union all `), {
    replan: narrowsTasks(scope),
  });
};
