import { configureStore } from '@reduxjs/toolkit';
import { api } from './api/base';
import { createJournal } from './cache/journal';
import { keepCacheCurrent } from './cache/keepCacheCurrent';
import { listeners, rootReducer } from './registry';

export const createStore = () => {
  // What thunks share but must stay out of the state: secrets and work under way.
  const runtime = {
    tokens: null,
    refreshing: null,
    cursorTaken: null,
    savedCache: null,
    outbox: null,
    journal: createJournal(),
  };
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: runtime },
        // Both walk the whole state on each action, and a city is large.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        listeners.middleware,
        keepCacheCurrent(runtime.journal),
        api.middleware,
      ),
  });
};
