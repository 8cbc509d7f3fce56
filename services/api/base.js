import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { send } from '../http/send';

export const cacheRestored = createAction('cache/restored');

const baseQuery = async (request, { dispatch, extra, signal, type }) => {
  // A list loaded before the feed has its cursor could miss a change for good.
  if (type === 'query') await extra.cursorTaken;
  const options = typeof request === 'string' ? { url: request } : request;
  try {
    return { data: await dispatch(send({ signal, ...options })) };
  } catch (error) {
    return { error };
  }
};

/**
 * Features add to this with `api.injectEndpoints`; a `query` gives a path or the
 * argument of `send`. What is cached shows at once and is refreshed behind it.
 */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    cacheRestored.match(action)
      ? { queries: action.payload, mutations: {}, provided: { keys: {} } }
      : undefined,
});

/** `providesTags` for a query that is refetched when records of these types change. */
export const derivedFrom = (...types) => {
  api.enhanceEndpoints({ addTagTypes: types });
  return types.map(type => ({ type, id: 'DERIVED' }));
};
