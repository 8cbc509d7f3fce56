import { sql } from 'kysely';
import * as z from 'zod';
import { id } from '../../domain/schemas/fields.js';
import { CREW_STATES } from '../../domain/workforce.js';
import { allOf, isoInstant, matchesSearch } from '../db/fragments.js';
import { keysetPage, pageQuery } from '../http/paging.js';
import { STAFF } from '../http/roles.js';
import { out, pageOf, queryFlag, queryIds } from '../http/wire.js';
import { IS_OPEN } from '../tasks/filters.js';
import { LAST_POSITION } from './positions.js';
import { FORGOTTEN_AFTER, SHIFT_RUNNING } from './shifts.js';

const listQuery = {
  ...pageQuery,
  ids: queryIds.optional(),
  q: z.string().trim().max(200).optional(),
};

// Counted in one pass over the open tasks, since a holder's own index has all their history.
const joinLoad = (column, holder) => sql`
  left join (
    select ${sql.ref(column)} as holder, count(*) as open_tasks from tasks r where ${IS_OPEN} group by 1
  ) load on load.holder = ${sql.ref(holder)}`;

// Tasks under way or blocked lately, each with who made it so. A block stops
// describing its worker once they have finished something else.
const AT_HAND = sql`
  select t.id, t.title, t.status, t.blocked_reason, t.assignee_user_id, t.assignee_team_id, e.user_id, e.at
  from tasks t, lateral (
    select user_id, at from task_events
    where task_id = t.id and kind = 'move' and applied order by position desc limit 1) e
  where t.status in ('in_progress', 'blocked') and t.updated_at > app_now() - ${FORGOTTEN_AFTER}
    and e.at > app_now() - ${FORGOTTEN_AFTER}
    and (t.status = 'in_progress'
      or not exists (select from tasks where completed_by = e.user_id and completed_at > e.at))`;

// Each worker's one task: their own, or on shift their team's, since one person
// holds a crew's phone. Work that a shift's end interrupted is not at hand.
const CURRENT_TASKS = sql`
  select distinct on (u.id) u.id as user_id, t.status, json_build_object(
    'id', t.id, 'title', t.title, 'blockedReason', t.blocked_reason, 'since', ${sql.raw(isoInstant('t.at'))}) as task
  from (${AT_HAND}) t, lateral (
    select id from users where id = t.assignee_user_id
    union all select id from users where team_id = t.assignee_team_id) u
  left join lateral (
    select s.ended_at, ${SHIFT_RUNNING} as running from shifts s
    where s.user_id = u.id order by s.started_at desc limit 1) last_shift on true
  where last_shift.running or (t.user_id = u.id and (last_shift.ended_at >= t.at) is not true)
  order by u.id, t.status = 'blocked', t.user_id is distinct from u.id, t.at desc`;

const listCrew = async (tx, query) => {
  const page = keysetPage(query, { by: ['name', 'id'] });
  const chosen = allOf([
    sql`r.role = 'worker' and r.active`,
    query.ids && sql`r.id = any(${query.ids})`,
    query.q && matchesSearch('r.search', query.q),
    query.teamId && sql`r.team_id = ${query.teamId}`,
    query.onShift !== undefined &&
      sql`exists (select from shifts s where s.user_id = r.id and ${SHIFT_RUNNING}) = ${query.onShift}`,
    page.after,
  ]);
  const rows = await tx.rows(sql`
    with current_tasks as materialized (${CURRENT_TASKS})
    select u.id, u.name, u.team_id, teams.name as team_name,
      s.id is not null as on_shift, s.started_at as shift_started_at,
      case when c.status = 'in_progress' then 'working' when c.status = 'blocked' then 'blocked'
        when s.id is not null then 'idle' else 'off' end as state,
      c.task, coalesce(load.open_tasks, 0) as open_tasks, p.lat, p.lng, p.at as position_at
    from (select * from users r where ${chosen} ${page.orderAndLimit}) u
    left join teams on teams.id = u.team_id
    left join shifts s on s.user_id = u.id and ${SHIFT_RUNNING}
    left join lateral ${LAST_POSITION} p on true
    left join current_tasks c on c.user_id = u.id ${joinLoad('assignee_user_id', 'u.id')}
    order by u.name, u.id`);
  return page.finish(rows);
};

const listCrewTeams = async (tx, query) => {
  const page = keysetPage(query, { by: ['name', 'id'] });
  const members = sql`from users u where u.team_id = r.id and u.active`;
  const rows = await tx.rows(sql`
    select r.id, r.name, array(select zone_id from team_zones where team_id = r.id order by zone_id) as zone_ids,
      (select count(*) ${members}) as member_count,
      (select count(*) ${members} and exists (select from shifts s where s.user_id = u.id and ${SHIFT_RUNNING})) as on_shift_count,
      coalesce(load.open_tasks, 0) as open_tasks
    from teams r ${joinLoad('assignee_team_id', 'r.id')}
    where ${allOf([
      query.ids && sql`r.id = any(${query.ids})`,
      query.q && matchesSearch('r.search', query.q),
      page.after,
    ])} ${page.orderAndLimit}`);
  return page.finish(rows);
};

const member = z.object({
  id: out.id,
  name: out.text,
  teamId: out.id.nullable(),
  teamName: out.text.nullable(),
  onShift: out.flag,
  shiftStartedAt: out.instant.nullable(),
  state: z.enum(CREW_STATES),
  task: z
    .object({
      id: out.id,
      title: out.text,
      blockedReason: out.text.nullable(),
      since: out.instant,
    })
    .nullable(),
  openTasks: out.number.describe('Assigned to the worker by name'),
  lat: out.number.nullable(),
  lng: out.number.nullable(),
  positionAt: out.instant.nullable(),
});

const team = z.object({
  id: out.id,
  name: out.text,
  zoneIds: z.array(out.id),
  memberCount: out.number,
  onShiftCount: out.number,
  openTasks: out.number.describe('Assigned to the team as a whole'),
});

export const crewRoutes = [
  {
    method: 'GET',
    url: '/crew',
    summary: 'List active workers with what each is doing now',
    roles: STAFF,
    query: z.object({
      ...listQuery,
      teamId: id.optional(),
      onShift: queryFlag.optional(),
    }),
    response: pageOf(member),
    handler: ({ tx, query }) => listCrew(tx, query),
  },
  {
    method: 'GET',
    url: '/crew/teams',
    summary: 'List teams with their attendance and open load',
    roles: STAFF,
    query: z.object(listQuery),
    response: pageOf(team),
    handler: ({ tx, query }) => listCrewTeams(tx, query),
  },
];
