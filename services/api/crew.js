import { describeEndpoint, selectEntries } from '../cache/entries';
import { changesReceived } from '../live/changes';
import { onAction } from '../live/onAction';
import { refetchAfter } from '../live/refetchAfter';
import { whileSignedIn } from '../registry';
import { api } from './base';
import { defineResource } from './defineResource';

const SOURCES = ['task', 'shift', 'user', 'team'];
const REFETCH_INTERVAL_MS = 2000;

// The feed carries the records that these lists are made from, not the lists' own
// rows. A `limit` marks even a whole list as one to refetch.
const defineView = definition => {
  const resource = defineResource(definition);
  const useAll = (filters, options) =>
    resource.useAll({ limit: 1000, ...filters }, options);
  const useOne = (id, options) => {
    const skip = !id || Boolean(options?.skip);
    const { items, ...state } = useAll({ ids: id }, { ...options, skip });
    return { ...state, record: items[0] };
  };
  return { ...definition, useList: resource.useList, useAll, useOne };
};

/** Active workers, with what each is doing and where. */
export const crew = defineView({ type: 'crew', path: '/crew' });

/** Teams, with their attendance and open load. */
export const crewTeams = defineView({ type: 'crew_team', path: '/crew/teams' });

const moveWorkers = positions => (dispatch, getState) => {
  const move = ({ items }) => {
    for (const member of items.filter(({ id }) => positions.has(id))) {
      const {
        lat = null,
        lng = null,
        at = null,
      } = positions.get(member.id) ?? {};
      Object.assign(member, { lat, lng, positionAt: at });
    }
  };
  for (const entry of Object.values(selectEntries(getState()))) {
    const { endpointName, originalArgs, data } = entry;
    if (data && describeEndpoint(endpointName).type === crew.type)
      dispatch(api.util.updateQueryData(endpointName, originalArgs, move));
  }
};

refetchAfter(SOURCES, [crew.type, crewTeams.type], REFETCH_INTERVAL_MS);

whileSignedIn(({ dispatch }) =>
  dispatch(
    onAction([changesReceived], ({ payload }) => {
      const positions = payload
        .filter(({ type }) => type === 'worker_position')
        .map(({ id, record }) => [id, record]);
      if (positions.length > 0) dispatch(moveWorkers(new Map(positions)));
    }),
  ),
);
