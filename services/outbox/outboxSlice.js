import { createSelector, createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../session/sessionSlice';

/*
 * An entry is one action: `{id, order, kind, taskId?, title?, body, state}`.
 * - `kind`: move, note, photo, stop, shiftStart, shiftEnd or position.
 * - `body`: what the server gets, besides `id` and `sentAt`.
 * - `state`: waiting, then sent, conflict, notApplied or refused (with its `error`).
 * An answered entry stays a while, with `answeredAt` and the task `version` it made;
 * one that came too late has the status that the task was `closedAs`.
 *
 * A draft is what a task's composer holds: `{note, photoIds, picking}`.
 */
const initialState = { loaded: false, entries: {}, drafts: {} };

export const PARTS = ['entries', 'drafts'];

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded: (state, { payload }) => ({ ...payload, loaded: true }),
    /** Takes `{entries?, drafts?}`, each from an id to its value, or to null. */
    outboxChanged: (state, { payload }) => {
      for (const part of PARTS) {
        for (const [id, value] of Object.entries(payload[part] ?? {})) {
          if (value) state[part][id] = value;
          else delete state[part][id];
        }
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { outboxLoaded, outboxChanged } = outboxSlice.actions;

export const selectOutbox = state => state.outbox;

export const isWaiting = entry => entry.state === 'waiting';

/** An entry as it was before the server answered it. */
export const waitingAgain = ({
  answeredAt,
  closedAs,
  error,
  seen,
  version,
  ...entry
}) => ({ ...entry, state: 'waiting' });

/** Refused, or in a conflict that the worker has not yet seen. */
export const needsAttention = ({ state, seen }) =>
  state === 'refused' || (['conflict', 'notApplied'].includes(state) && !seen);

/** Every entry, in the order made. */
export const selectEntries = createSelector(
  state => selectOutbox(state).entries,
  entries => Object.values(entries).sort((a, b) => a.order - b.order),
);

/** What the user did, which leaves out the positions of a shift. */
export const selectActions = createSelector(selectEntries, entries =>
  entries.filter(entry => entry.kind !== 'position'),
);

export const selectEntriesByTask = createSelector(selectActions, entries => {
  const byTask = {};
  for (const entry of entries) {
    if (entry.taskId) (byTask[entry.taskId] ??= []).push(entry);
  }
  return byTask;
});
