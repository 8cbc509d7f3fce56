import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  endpointName,
  isUnfiltered,
  selectCachedRecord,
} from '../cache/entries';
import { writeRecord } from '../cache/writeRecord';
import { isBlank } from '../http/exchange';
import { selectConnection } from '../live/connectionSlice';
import { api, derivedFrom } from './base';
import { loadPages } from './loadPages';

const PAGE_SIZE = 50;
const NO_ITEMS = Object.freeze([]);

export const withoutBlanks = filters =>
  Object.fromEntries(
    Object.entries(filters ?? {}).filter(([, value]) => !isBlank(value)),
  );

const injectEndpoints = (type, path, scope) => {
  const derived = derivedFrom(type);
  const names = ['list', 'all', 'one'].map(kind => endpointName(kind, type));
  const [list, all, one] = names;
  api.injectEndpoints({
    overrideExisting: true,
    endpoints: build => ({
      [list]: build.query({
        queryFn: ({ filters, after }, { getState }, options, baseQuery) => {
          const shown = api.endpoints[list].select({ filters })(
            getState(),
          ).data;
          const size = filters.limit ?? PAGE_SIZE;
          if (after && after === shown?.nextCursor) {
            return loadPages(baseQuery, path, filters, size, shown);
          }
          // A refresh keeps the list as long as it was, so it does not jump.
          const pages = Math.ceil((shown?.items.length || 1) / size);
          return loadPages(baseQuery, path, filters, pages * size);
        },
        serializeQueryArgs: ({ queryArgs }) => ({ filters: queryArgs.filters }),
        providesTags: derived,
        structuralSharing: false,
      }),
      [all]: build.query({
        queryFn: ({ filters }, context, options, baseQuery) =>
          loadPages(baseQuery, path, { ...scope, ...filters }, Infinity),
        providesTags: (data, error, arg) => (isUnfiltered(arg) ? [] : derived),
        forceRefetch: ({ state, endpointState }) =>
          endpointState?.status === 'rejected' ||
          !(
            endpointState?.startedTimeStamp > selectConnection(state).staleUntil
          ),
        structuralSharing: false,
      }),
      [one]: build.query({
        query: id => `${path}/${encodeURIComponent(id)}`,
        providesTags: (data, error, id) => [{ type, id }],
        structuralSharing: false,
      }),
    }),
  });
  return names.map(name => api.endpoints[name]);
};

const useQueryState = (endpoint, arg, options) => {
  const query = endpoint.useQuery(arg, options);
  const { currentData: data, isFetching, isUninitialized } = query;
  const refetch = useCallback(
    async () => (isUninitialized ? undefined : query.refetch()),
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [isUninitialized, query.refetch],
  );
  const isLoading = isFetching && data === undefined;
  const error = isLoading ? undefined : query.error;
  return { data, isLoading, isFetching, error, refetch };
};

const nothingMore = () => {};

/**
 * The hooks and thunks of one REST resource, cached and kept live by the feed.
 * `scope` holds filters that `useAll` always sends, without making it a filtered list.
 */
export const defineResource = ({ type, path, scope }) => {
  const [list, all, one] = injectEndpoints(type, path, scope);
  const urlOf = id => `${path}/${encodeURIComponent(id)}`;

  /** An endless list, a page at a time. */
  const useList = (given, options) => {
    const dispatch = useDispatch();
    const filters = withoutBlanks(given);
    const { data, ...state } = useQueryState(list, { filters }, options);
    const filtersKey = JSON.stringify(filters);
    const after = data?.nextCursor;

    // The wish for more is kept while a refresh is under way.
    const [wantedFor, setWantedFor] = useState(null);
    const loadMore = useCallback(() => setWantedFor(filtersKey), [filtersKey]);
    useEffect(() => {
      if (wantedFor === null || state.isFetching) return;
      setWantedFor(null);
      if (wantedFor !== filtersKey || !after) return;
      dispatch(
        list.initiate(
          { filters: JSON.parse(filtersKey), after },
          { subscribe: false, forceRefetch: true },
        ),
      );
    }, [after, dispatch, filtersKey, state.isFetching, wantedFor]);

    const items = data?.items ?? NO_ITEMS;
    return {
      ...state,
      items,
      nextCursor: after,
      hasMore: Boolean(after),
      loadMore,
    };
  };

  /** Every matching record. Unfiltered, it loads once and new records join its end. */
  const useAll = (given, options) => {
    const arg = { filters: withoutBlanks(given) };
    const { data, ...state } = useQueryState(all, arg, {
      refetchOnMountOrArgChange: !isUnfiltered(arg),
      ...options,
    });
    const items = data?.items ?? NO_ITEMS;
    return { ...state, items, hasMore: false, loadMore: nothingMore };
  };

  /** One record, taken from a cached list until it has loaded. No id, no request. */
  const useOne = (id, options) => {
    const skip = !id || Boolean(options?.skip);
    const { data, ...state } = useQueryState(one, id, { ...options, skip });
    const listed = useSelector(root =>
      skip || data !== undefined
        ? undefined
        : selectCachedRecord(root, type, id),
    );
    const gone = [403, 404].includes(state.error?.status);
    const record = gone ? undefined : (data ?? listed);
    return { ...state, record, isLoading: state.isLoading && !record };
  };

  return {
    type,
    path,
    endpoints: { list, all, one },
    useList,
    useAll,
    useOne,
    create: body => writeRecord(type, { url: path, method: 'POST', body }),
    update: (id, body) =>
      writeRecord(type, { url: urlOf(id), method: 'PATCH', body }),
    remove: id => writeRecord(type, { url: urlOf(id), method: 'DELETE' }, id),
  };
};
