import { sql } from 'kysely';

/** The tasks that are a worker's own or their team's. */
export const heldBy = user =>
  user.teamId
    ? sql`(assignee_user_id = ${user.id} or assignee_team_id = ${user.teamId})`
    : sql`assignee_user_id = ${user.id}`;

export const assigneeOf = task => task.assigneeUserId ?? task.assigneeTeamId;

/** Puts a task on the feed of the staff and of whoever holds it. */
export const taskChanged = (tx, task) =>
  tx.changed('task', task.id, { audience: [assigneeOf(task)] });
