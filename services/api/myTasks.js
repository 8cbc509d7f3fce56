import { addListener } from '@reduxjs/toolkit';
import { defineResource } from './defineResource';

// The cache reads a type up to its colon, so the feed keeps this list as it does
// any whole list of tasks: patching, removing and adding, with no reload.
const { endpoints, useAll } = defineResource({
  type: 'task:mine',
  path: '/my-tasks',
});

const EVERYTHING = { filters: {} };
const selectEntry = endpoints.all.select(EVERYTHING);

export const useMyTasks = () => useAll();

export const selectMyTasks = state => selectEntry(state).data?.items;

/** Thunk: loads the list, and keeps it loaded until the result is unsubscribed. */
export const holdMyTasks = () => endpoints.all.initiate(EVERYTHING);

/** Thunk: calls `effect({items, askedAt}, listenerApi)` at each load. Gives a stop function. */
export const onMyTasksLoaded = effect =>
  addListener({
    matcher: endpoints.all.matchFulfilled,
    effect: (action, listener) => {
      const { data, startedTimeStamp } = selectEntry(listener.getState());
      return (
        data &&
        effect({ items: data.items, askedAt: startedTimeStamp }, listener)
      );
    },
  });
