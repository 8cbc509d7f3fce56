import { sql } from 'kysely';
import { rangeBounds } from '../../domain/time.js';
import { lastShiftEnd } from '../shifts/shifts.js';
import { during, joinTeamAt, memberships, ofTasks, ofWho } from './scope.js';

const TYPICAL_SAMPLE = 1000;
const REASONS_SHOWN = 8;
const REASON_LENGTH = sql.lit(120);

const MEDIAN_S = sql`round((percentile_cont(0.5) within group (order by work_ms))::numeric / 1000)`;

/** Time is compared by medians, which one task left running overnight cannot move. */
export const readServiceSplit = (tx, scope) => {
  const { timeZone } = tx.org;
  const { end } = rangeBounds(scope.from, scope.to, timeZone);
  return tx.rows(
    sql`
    select own.*, (
      select ${MEDIAN_S} from (
        select work_ms from task_credits where service_type = own.service_type and at < ${end}
        order by at desc limit ${sql.lit(TYPICAL_SAMPLE)}) latest) as typical_s
    from (
      select service_type, count(*) as tasks_completed, ${MEDIAN_S} as median_s
      from task_credits c where ${during('c.at', scope, timeZone)} and ${ofWho('c', scope)} and ${ofTasks('c', scope)}
      group by service_type) own
    order by tasks_completed desc, service_type`,
    { replan: true },
  );
};

/** The blocks reported in a scope, by the worker who reported each and their team then. */
export const blocksReported = (tx, scope) => sql`(
  select * from (
    select e.task_id, e.user_id, m.team_id, left(e.note, ${REASON_LENGTH}) as reason
    from task_events e ${joinTeamAt(sql`e.user_id`, sql`e.at`)}
    where e.kind = 'move' and e.to_status = 'blocked' and e.applied and ${during('e.at', scope, tx.org.timeZone)}
  ) reported where ${ofWho('reported', scope)})`;

export const readBlockReasons = (tx, scope) =>
  tx.rows(
    sql`
    select reason, count(distinct task_id) as tasks
    from ${blocksReported(tx, scope)} b join tasks t on t.id = b.task_id
    where reason is not null and ${ofTasks('t', scope)}
    group by reason order by tasks desc, reason limit ${sql.lit(REASONS_SHOWN)}`,
    { replan: true },
  );

/** The credits, `c`, of the team tasks that others did while `userId` was on shift. */
export const crewCredits = (tx, scope) => sql`(
  select c.* from ${memberships(sql`user_id = ${scope.userId}`)} m
  join task_credits c on c.team_id = m.team_id and c.at >= m.since and c.at < m.until
  where c.by_crew and c.user_id <> m.user_id and ${during('c.at', scope, tx.org.timeZone)}
    and ${ofWho('m', scope)} and c.at < ${lastShiftEnd(scope.userId, sql`c.at`)})`;
