import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { reload } from '../cache/refetch';
import { changesReceived } from '../live/changes';
import { onAction } from '../live/onAction';
import { api } from './base';
import { loadPages } from './loadPages';

const { taskEvents } = api.injectEndpoints({
  endpoints: build => ({
    taskEvents: build.query({
      queryFn: async (taskId, context, options, baseQuery) => {
        const url = `/tasks/${encodeURIComponent(taskId)}/events`;
        const { data, error } = await loadPages(baseQuery, url, {}, Infinity);
        return error ? { error } : { data: data.items };
      },
    }),
  }),
}).endpoints;

/** A task's events in the order stored, reloaded when the feed names that task. */
export const useTaskEvents = taskId => {
  const dispatch = useDispatch();
  useEffect(
    () =>
      dispatch(
        onAction([changesReceived], ({ payload }) => {
          if (payload.some(({ id }) => id === taskId))
            dispatch(reload(taskEvents.name, taskId));
        }),
      ),
    [dispatch, taskId],
  );
  const { currentData, error, refetch } = taskEvents.useQuery(taskId);
  return { data: currentData, error, refetch };
};
