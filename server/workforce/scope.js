import { sql } from 'kysely';
import { rangeBounds } from '../../domain/time.js';
import { allOf, columnRef } from '../db/fragments.js';

// A scope is a range of days, `from` and `to`, narrowed by any of these.
const WHO = ['userId', 'teamId'];
const WHICH_TASKS = ['zoneId', 'contractId', 'serviceType'];

const equalTo = fields => (alias, scope) =>
  allOf(
    fields.map(
      field =>
        scope[field] &&
        sql`${sql.id(alias)}.${columnRef(field)} = ${scope[field]}`,
    ),
  );

export const ofWho = equalTo(WHO);
export const ofTasks = equalTo(WHICH_TASKS);

export const narrowsTasks = scope => WHICH_TASKS.some(field => scope[field]);

export const during = (column, { from, to }, timeZone) => {
  const { start, end } = rangeBounds(from, to, timeZone);
  return sql`${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end}`;
};

/** Each user's teams over time. For many rows it is far cheaper than `team_at`. */
export const memberships = (condition = sql`true`) => sql`(
  select user_id, team_id, since,
    lead(since, 1, 'infinity') over (partition by user_id order by since) as until
  from team_memberships where ${condition})`;

/** Joins, as `m`, the membership that a user had at a moment. */
export const joinTeamAt = (user, moment, condition) => sql`
  left join ${memberships(condition)} m on m.user_id = ${user} and m.since <= ${moment} and ${moment} < m.until`;
