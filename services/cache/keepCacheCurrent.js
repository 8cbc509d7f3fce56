import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api/base';
import { changesReceived, changesSaved } from '../live/changes';
import { describeEndpoint, selectEntries } from './entries';
import { applyChanges, reconcile } from './merge';

const carriesChanges = isAnyOf(changesReceived, changesSaved);

const groupByType = changes => {
  const groups = new Map();
  for (const { type, id, record } of changes) {
    if (!groups.has(type)) groups.set(type, new Map());
    groups.get(type).set(id, record);
  }
  return groups;
};

const patchEntries = ({ dispatch, getState }, groups) => {
  for (const queryCacheKey of Object.keys(selectEntries(getState()))) {
    const entry = selectEntries(getState())[queryCacheKey];
    if (entry?.data === undefined) continue;
    const { type } = describeEndpoint(entry.endpointName);
    if (!groups.has(type)) continue;
    const value = applyChanges(entry, groups.get(type));
    if (value === entry.data) continue;
    const patches = [{ op: 'replace', path: [], value }];
    dispatch(
      api.internalActions.queryResultPatched({ queryCacheKey, patches }),
    );
    // Asking again for a record that is gone tells its screen why.
    if (value === null) {
      dispatch(api.util.invalidateTags([{ type, id: entry.originalArgs }]));
    }
  }
};

/** Middleware that lays changes over cached records, and over those still loading. */
export const keepCacheCurrent = journal => store => next => action => {
  if (carriesChanges(action)) {
    const groups = groupByType(action.payload);
    groups.forEach((records, type) => journal.note(type, records));
    patchEntries(store, groups);
    return next(action);
  }

  // RTK Query drops an outdated entry that no screen shows. Offline it is all
  // there is, so it stays, and is refreshed when it is next shown.
  if (api.internalActions.removeQueryResult.match(action)) {
    return action.payload.evict ? next(action) : action;
  }

  const { arg, requestId, requestStatus } = action.meta ?? {};
  const type = arg?.queryCacheKey && describeEndpoint(arg.endpointName).type;
  if (!type) return next(action);
  if (requestStatus === 'pending') {
    journal.open(requestId, type);
    return next(action);
  }
  const missed = journal.close(requestId);
  const entry = selectEntries(store.getState())[arg.queryCacheKey];
  if (requestStatus !== 'fulfilled' || !entry) return next(action);
  const data = reconcile(entry, action.payload);
  return next({ ...action, payload: applyChanges({ ...entry, data }, missed) });
};
