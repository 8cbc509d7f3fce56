import { combineSlices, createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from './api/base';
import { connectionSlice } from './live/connectionSlice';
import { sessionSlice } from './session/sessionSlice';

/** A feature adds its state with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(api, connectionSlice, sessionSlice);

/** A feature reacts to actions with `listeners.startListening({...})`. */
export const listeners = createListenerMiddleware();

const services = [];
const watchers = new Set();

/** Runs `start(store)` at each sign-in, and the function it returns at sign-out. */
export const whileSignedIn = start => {
  services.push(start);
  watchers.forEach(watcher => watcher(start));
};

/** Starts those services, including any whose module loads later. */
export const startRegistered = store => {
  const stops = [];
  const launch = start => stops.push(start(store));
  watchers.add(launch);
  services.forEach(launch);
  return () => {
    watchers.delete(launch);
    return Promise.all(stops.map(stop => stop()));
  };
};
