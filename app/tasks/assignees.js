import { crew, crewTeams } from '../../services/api/crew';
import teams from '../../services/api/teams';
import users from '../../services/api/users';

/** Teams, those of `zoneId` first, and then workers. `show` is `teams`, `people` or `onShift`. */
const useList = ({ q, show, zoneId }) => {
  const teamList = crewTeams.useAll({ q }, { skip: show === 'people' });
  const onShift = show === 'onShift' || undefined;
  const people = crew.useList({ q, onShift }, { skip: show === 'teams' });
  const offered = teamList.items
    .filter(team => !onShift || team.onShiftCount > 0)
    .map(team => ({
      ...team,
      kind: 'team',
      inZone: team.zoneIds.includes(zoneId),
    }))
    .sort((a, b) => b.inZone - a.inZone);
  const isLoading = teamList.isLoading || people.isLoading;
  return {
    ...people,
    isLoading,
    error: teamList.error ?? people.error,
    refetch: () => Promise.all([teamList.refetch(), people.refetch()]),
    items: isLoading
      ? []
      : [
          ...offered,
          ...people.items.map(worker => ({ ...worker, kind: 'user' })),
        ],
  };
};

const useOne = id => {
  const user = users.useList({ ids: id });
  const team = teams.useList({ ids: id });
  return { record: user.items[0] ?? team.items[0] };
};

/** People and teams as one resource, for pickers. */
export const assignees = { useList, useOne };

/** A picked person or team, or nobody, as the fields of a task. */
export const toAssigneeFields = assignee => ({
  assigneeUserId: assignee?.kind === 'user' ? assignee.id : null,
  assigneeTeamId: assignee?.kind === 'team' ? assignee.id : null,
});
