import { PRIORITIES } from './vocabulary.js';

const urgency = task => PRIORITIES.indexOf(task.priority);

/**
 * Shares tasks among the teams of their zones: by priority, then due time, each goes to
 * the team with the fewest open tasks, and ties go by name. A team is `{name, zoneIds,
 * load}`. Gives a Map from task to team; a task whose zone has no team is left out.
 */
export const shareAmongTeams = (tasks, teams) => {
  const teamsByZone = new Map();
  for (const team of [...teams].sort((a, b) => a.name.localeCompare(b.name))) {
    const tally = { team, load: team.load };
    for (const zoneId of team.zoneIds)
      teamsByZone.set(zoneId, [...(teamsByZone.get(zoneId) ?? []), tally]);
  }
  const shares = new Map();
  const queue = tasks
    .filter(task => teamsByZone.has(task.zoneId))
    .map(task => ({ task, rank: urgency(task), due: Date.parse(task.dueAt) }))
    .sort((a, b) => b.rank - a.rank || a.due - b.due);
  for (const { task } of queue) {
    const lightest = teamsByZone
      .get(task.zoneId)
      .reduce((best, tally) => (tally.load < best.load ? tally : best));
    lightest.load += 1;
    shares.set(task, lightest.team);
  }
  return shares;
};
