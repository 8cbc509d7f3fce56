import { sql } from 'kysely';
import { LONGEST_STRETCH_HOURS } from '../../domain/workforce.js';

// Each statement takes the ids of some tasks, or none for all of them.
const among = (column, ids) =>
  ids ? sql`${sql.ref(column)} = any(${ids})` : sql`true`;

export const LONGEST_STRETCH = sql.raw(
  `interval '${LONGEST_STRETCH_HOURS} hours'`,
);

export const lengthMs = (from, to) =>
  sql`round(date_part('epoch', ${to} - ${from}) * 1000)`;

// Moves are read in the order in which they were made, not that of their arrival.
const moves = ids => sql`(
  select task_id, position, user_id, to_status, at, lead(at) over made as next_at, lead(to_status) over made as next_status
  from task_events where kind = 'move' and applied and ${among('task_id', ids)}
  window made as (partition by task_id order by at, position))`;

// A Start with no later move, on a task that is no longer in progress, was
// overruled by a move that synced after it, and lasted until that one arrived.
const OVERRULED_AT = sql`(
  select greatest(e.at, case when user_id is distinct from e.user_id then received_at end)
  from task_events where task_id = e.task_id and kind = 'move' and applied order by position desc limit 1)`;

export const storeStretches = ids => sql`
  insert into work_stretches as s
    (task_id, position, user_id, team_id, zone_id, contract_id, service_type, started_at, ended_at, outcome)
  select e.task_id, e.position, e.user_id, team_at(e.user_id, e.at), t.zone_id, t.contract_id, t.service_type, e.at,
    least(e.at + ${LONGEST_STRETCH}, coalesce(e.next_at, case when t.status <> 'in_progress' then ${OVERRULED_AT} end)),
    coalesce(e.next_status, nullif(t.status, 'in_progress'))
  from ${moves(ids)} e join tasks t on t.id = e.task_id
  where e.to_status = 'in_progress' and e.user_id is not null and ${among('t.id', ids)}
  ${
    ids
      ? sql`on conflict (org_id, task_id, position) do update
          set (ended_at, outcome, zone_id, contract_id, service_type) =
            (excluded.ended_at, excluded.outcome, excluded.zone_id, excluded.contract_id, excluded.service_type)
          where s is distinct from excluded`
      : sql`order by e.at`
  }`;

/** Done is final, so a task is credited once. */
export const storeCredits = ids => sql`
  insert into task_credits
    (task_id, user_id, team_id, zone_id, contract_id, service_type, at, on_time, on_site, work_ms, by_crew)
  select t.id, t.completed_by, t.completed_team_id, t.zone_id, t.contract_id, t.service_type, t.completed_at,
    t.completed_at <= t.due_at, nullif(t.site_check, 'unverified') = 'on_site',
    (select coalesce(sum(${lengthMs(sql`e.at`, sql`e.next_at`)}), 0) from (
      select to_status, at, lead(at) over (order by at, position) as next_at from task_events
      where task_id = t.id and kind = 'move' and applied and at <= t.completed_at) e
      where e.to_status = 'in_progress'),
    coalesce((
      select assignee_team_id is not null from task_events
      where task_id = t.id and kind = 'assign'
        and (assignee_user_id = t.completed_by or assignee_team_id = t.completed_team_id)
      order by position desc limit 1), false)
  from tasks t where t.completed_by is not null and ${among('t.id', ids)}
  order by t.completed_at`;

export const storeCharges = ids => sql`
  insert into task_charges (task_id, user_id, team_id, zone_id, contract_id, service_type, due_at, blocked)
  select t.id, held.assignee_user_id,
    coalesce(held.assignee_team_id, team_at(held.assignee_user_id, greatest(t.due_at, held.at))),
    t.zone_id, t.contract_id, t.service_type, t.due_at,
    coalesce((
      select to_status = 'blocked' from task_events
      where task_id = t.id and kind = 'move' and applied and at <= t.due_at
      order by position desc limit 1), false)
  from tasks t, lateral (
    select assignee_user_id, assignee_team_id, at from task_events where task_id = t.id and kind = 'assign'
    order by case when at <= t.due_at then position else -position end desc limit 1) held
  where t.status <> 'done' and t.due_at < coalesce(t.cancelled_at, app_now()) and ${among('t.id', ids)}
  order by t.due_at`;
