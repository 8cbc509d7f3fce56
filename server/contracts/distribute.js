import { sql } from 'kysely';
import * as z from 'zod';
import { shareAmongTeams } from '../../domain/distribution.js';
import { Problem } from '../http/Problem.js';
import { STAFF } from '../http/roles.js';
import { out } from '../http/wire.js';
import { zones } from '../places/zones.js';
import { assignTasks, lockOpenTasks } from '../tasks/changeTasks.js';
import { IS_OPEN } from '../tasks/filters.js';

const teamsOf = (tx, zoneIds) =>
  tx.rows(sql`
    with loads as materialized (
      select r.assignee_team_id as id, count(*) as load from tasks r where ${IS_OPEN} group by 1
    )
    select id, name, zone_ids, coalesce(load, 0) as load
    from (select team_id as id, array_agg(zone_id) as zone_ids from team_zones where zone_id = any(${zoneIds}) group by 1) serving
      join teams using (id) left join loads using (id)
    order by id`);

/** Gives a team to each draft task that has none, where its zone has one. */
export const distributeDrafts = async (tx, drafts) => {
  const unassigned = drafts.filter(draft => !draft.assigneeTeamId);
  if (unassigned.length === 0) return drafts;
  const teams = await teamsOf(tx, [
    ...new Set(unassigned.map(draft => draft.zoneId)),
  ]);
  const teamsById = new Map(teams.map(team => [team.id, team]));
  for (const { assigneeTeamId } of drafts) {
    if (teamsById.has(assigneeTeamId)) teamsById.get(assigneeTeamId).load += 1;
  }
  const shares = shareAmongTeams(unassigned, teams);
  return drafts.map(draft =>
    shares.has(draft)
      ? { ...draft, assigneeTeamId: shares.get(draft).id }
      : draft,
  );
};

export const distributeRoute = {
  method: 'POST',
  url: '/zones/:id/distribute',
  summary: "Share a zone's unassigned tasks among its teams by their load",
  roles: STAFF,
  response: z.object({
    assigned: out.number,
    teams: z.array(
      z.object({ id: out.id, name: out.text, assigned: out.number }),
    ),
  }),
  handler: async ({ tx, params }) => {
    const zone = await zones.lock(tx, params.id);
    if (zone.teamIds.length === 0)
      throw new Problem(409, 'zone_has_no_team', {
        params: { zone: zone.name },
      });
    const [tasks, teams] = await Promise.all([
      lockOpenTasks(tx, sql`r.zone_id = ${zone.id} and r.status = 'new'`),
      teamsOf(tx, [zone.id]),
    ]);
    const assigned = await assignTasks(
      tx,
      [...shareAmongTeams(tasks, teams)].map(([task, team]) => ({
        task,
        assigneeTeamId: team.id,
      })),
    );
    return {
      assigned: assigned.length,
      teams: teams
        .toSorted((a, b) => a.name.localeCompare(b.name))
        .map(({ id, name }) => ({
          id,
          name,
          assigned: assigned.filter(task => task.assigneeTeamId === id).length,
        })),
    };
  },
};
