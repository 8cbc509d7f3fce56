import { api, derivedFrom } from '../api/base';
import { cacheOutdated } from '../live/connectionSlice';
import { isWholeList, selectEntries } from './entries';

const MAX_HIDDEN_ENTRIES = 200;
const MAX_HIDDEN_ROWS = 5000;

/** The cache's entries as `[key, entry]`: those on a screen, or else the rest. */
const findEntries = shown => (dispatch, getState) => {
  const { getSubscriptionCount } = dispatch(api.util.getMiddlewareState());
  return Object.entries(selectEntries(getState())).filter(
    ([key]) => getSubscriptionCount(key) > 0 === shown,
  );
};

/** Thunk: loads a query again, after any load under way, which may predate a change. */
export const reload = (endpointName, args) => async dispatch => {
  await dispatch(api.util.getRunningQueryThunk(endpointName, args));
  dispatch(
    api.endpoints[endpointName].initiate(args, {
      subscribe: false,
      forceRefetch: true,
    }),
  );
};

const refetchShown = matches => dispatch =>
  dispatch(findEntries(true))
    .filter(([, entry]) => matches(entry))
    .forEach(([, { endpointName, originalArgs }]) =>
      dispatch(reload(endpointName, originalArgs)),
    );

const evict = ([queryCacheKey]) =>
  api.internalActions.removeQueryResult({ queryCacheKey, evict: true });

/** Refetches the shown lists and figures that depend on these record types. */
export const refetchDerived = (...types) =>
  api.util.invalidateTags(derivedFrom(...types));

/** Reloads what is shown now, and the rest when it is next shown. */
export const reloadAll = () => dispatch => {
  dispatch(cacheOutdated(Date.now()));
  dispatch(refetchShown(() => true));
};

export const retryFailed = () =>
  refetchShown(
    ({ status, error }) =>
      status === 'rejected' && (error.status === 0 || error.status >= 500),
  );

/** Forgets all that no screen shows, since the user may no longer see it. */
export const dropHidden = () => dispatch =>
  dispatch(findEntries(false)).map(evict).forEach(dispatch);

const loadedAt = ([, entry]) => entry.fulfilledTimeStamp ?? 0;

/** Bounds the cache by forgetting what was loaded longest ago. Whole lists stay. */
export const dropOldest = () => dispatch => {
  const newestFirst = dispatch(findEntries(false))
    .filter(([, entry]) => entry.status !== 'pending' && !isWholeList(entry))
    .sort((a, b) => loadedAt(b) - loadedAt(a));
  let room = MAX_HIDDEN_ROWS;
  newestFirst.forEach((found, index) => {
    const rows = found[1].data?.items?.length ?? 0;
    if (index < MAX_HIDDEN_ENTRIES && rows <= room) room -= rows;
    else dispatch(evict(found));
  });
};
