import { refetchDerived } from '../cache/refetch';
import { send } from '../http/send';
import { changesSaved } from '../live/changes';
import { api, derivedFrom } from './base';
import { defineResource, withoutBlanks } from './defineResource';

const tasks = defineResource({ type: 'task', path: '/tasks' });

/** The people and teams that hold open tasks. */
export const taskHolders = defineResource({
  type: 'task_holder',
  path: '/tasks/holders',
});

const { useTaskCountsQuery } = api.injectEndpoints({
  endpoints: build => ({
    taskCounts: build.query({
      query: params => ({ url: '/tasks/counts', params }),
      providesTags: derivedFrom('task'),
    }),
  }),
});

/** `{total, open, overdue, byStatus}` for a list's filters, or undefined until known. */
export const useTaskCounts = ({ sort, limit, ...filters }) =>
  useTaskCountsQuery(withoutBlanks(filters)).currentData;

const changeMany = url => body => async dispatch => {
  const { results } = await dispatch(send({ url, method: 'POST', body }));
  dispatch(
    changesSaved(
      results.map(({ id, task }) => ({ type: 'task', id, record: task })),
    ),
  );
  dispatch(refetchDerived('task'));
  return results;
};

/** Thunks that take `{ids, …}` and give `[{id, outcome, task}]`. */
export const assignTasks = changeMany('/tasks/assign');
export const cancelTasks = changeMany('/tasks/cancel');

/** Thunk: moves every open task of `fromId` to another, and gives their number. */
export const handOverTasks = body => async dispatch => {
  const { moved } = await dispatch(
    send({ url: '/tasks/handover', method: 'POST', body }),
  );
  dispatch(refetchDerived('task'));
  return moved;
};

export default tasks;
