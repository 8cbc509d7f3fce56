import { sql } from 'kysely';
import { addDays, instantAt } from '../../domain/time.js';
import { IS_OVERDUE } from '../tasks/filters.js';
import {
  CLOCKED,
  CREDITED,
  DAY_SUMS,
  dailyWork,
  sumColumns,
} from './dailyWork.js';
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
        and not exists (select from task_charges c where c.task_id = r.id and ${fellDue('c')})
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
  Object.fromEntries(
    names.map(name => [name, sql.raw(`${sign}sum(${name})::float8`)]),
  );

/** The stored days, less what running shifts and stretches have yet to last. */
const storedDays = ({ now, today, org: { timeZone } }, scope, sums) => {
  const stored = [
    sql`(select * from work_days where day between ${scope.from} and ${scope.to})`,
    summed(sums),
  ];
  // Nothing that is running now can last beyond tomorrow.
  const ahead = {
    from: [scope.from, today].sort()[1],
    to: [scope.to, addDays(today, 1)].sort()[0],
  };
  if (ahead.to < ahead.from) return [stored];
  const clocked = sums.filter(name => CLOCKED.includes(name));
  const stillToCome = dailyWork(ahead, {
    timeZone,
    sums: clocked,
    users: usersOf(scope),
    since: new Date(Math.max(now, instantAt(ahead.from, '00:00', timeZone))),
  });
  return [stored, [stillToCome, summed(clocked, '-')]];
};

/** The tables that add up to the scope's sums, each with the sums it gives. */
const sourcesOf = (tx, scope, { withCrew }) => {
  const { timeZone } = tx.org;
  const missed = [
    sql`(select *, (due_at at time zone ${timeZone})::date as day from ${missedTasks(tx, scope)} m)`,
    {
      missed: sql`count(*) filter (where not blocked)`,
      blocked: sql`count(*) filter (where blocked)`,
    },
  ];
  if (!narrowsTasks(scope)) return [...storedDays(tx, scope, DAY_SUMS), missed];
  const sums = [...CREDITED, 'active_ms', ...(withCrew ? ['crew'] : [])];
  const users = usersOf(scope);
  return [
    [dailyWork(scope, { timeZone, sums, users, until: tx.now }), summed(sums)],
    ...storedDays(tx, scope, ['shift_ms']),
    missed,
  ];
};

const HOLDER = ['user_id', 'team_id'];
const GROUPINGS = {
  total: [[]],
  holder: [HOLDER],
  day: [['day']],
  holderAndDay: [HOLDER, ['day']],
};

/**
 * The sums that `addUp` takes, in a row for each group; a key that does not apply
 * is null. They come from one statement, so a task finished meanwhile is in all
 * the sources or in none.
 */
export const readSums = (tx, scope, grouping) => {
  const sets = GROUPINGS[grouping];
  const keys = sets.flat();
  const withCrew = Boolean(scope.userId) || keys.includes('user_id');
  const select = sums =>
    sql.join([...keys.map(key => sql.id(key)), sumColumns(SUMS, sums)]);
  const groups = lists =>
    sql.raw(
      `grouping sets (${lists.map(list => `(${list})`)}) having count(*) > 0`,
    );
  const parts = sourcesOf(tx, scope, { withCrew }).map(
    ([table, sums]) =>
      sql`select ${select(sums)} from ${table} w where ${ofWho('w', scope)} group by ${groups(sets)}`,
  );
  return tx.rows(
    sql`select ${select(summed(SUMS))} from (${sql.join(parts, sql` union all `)}) parts group by ${groups([keys])}`,
    narrowsTasks(scope) ? { replan: true } : { onePlan: true },
  );
};
