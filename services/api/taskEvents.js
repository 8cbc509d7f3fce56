import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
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

// A load that is under way may have been answered before the change.
const reload = taskId => async dispatch => {
  await dispatch(api.util.getRunningQueryThunk(taskEvents.name, taskId));
  dispatch(
    taskEvents.initiate(taskId, { subscribe: false, forceRefetch: true }),
  );
};

/** A task's events in the order stored, reloaded when the feed names that task. */
export const useTaskEvents = taskId => {
  const dispatch = useDispatch();
  useEffect(
    () =>
      dispatch(
        onAction([changesReceived], ({ payload }) => {
          if (payload.some(({ id }) => id === taskId)) dispatch(reload(taskId));
        }),
      ),
    [dispatch, taskId],
  );
  const { currentData, error, refetch } = taskEvents.useQuery(taskId);
  return { data: currentData, error, refetch };
};
