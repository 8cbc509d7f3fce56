import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { api } from './api/base';
import { createJournal } from './cache/journal';
import { keepCacheCurrent } from './cache/keepCacheCurrent';
import { connectionSlice } from './live/connectionSlice';
import { oneAtATime } from './oneAtATime';
import { outboxSlice } from './outbox/outboxSlice';
import { sessionSlice } from './session/sessionSlice';
import { trackingSlice } from './shift/trackingSlice';

export const createStore = () => {
  // What thunks share but must stay out of the state: secrets and work under way.
  const runtime = {
    tokens: null,
    refreshing: null,
    signInTurn: oneAtATime(),
    preferencesTurn: oneAtATime(),
    cookieLeft: false,
    cursorTaken: null,
    savedCache: null,
    outbox: null,
    journal: createJournal(),
  };
  return configureStore({
    reducer: combineSlices(
      api,
      connectionSlice,
      outboxSlice,
      sessionSlice,
      trackingSlice,
    ),
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: runtime },
        // Both walk the whole state on each action, and a city is large.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createListenerMiddleware().middleware,
        keepCacheCurrent(runtime.journal),
        api.middleware,
      ),
  });
};
