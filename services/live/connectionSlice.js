import { createAction, createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../session/sessionSlice';

/** The user asked to try the server again. */
export const retryRequested = createAction('connection/retryRequested');

const initialState = { online: true, lastSyncedAt: null, staleUntil: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    wentOnline: state => ({ ...state, online: true }),
    wentOffline: state => ({ ...state, online: false }),
    synced: (state, { payload }) => ({ ...state, lastSyncedAt: payload }),
    // Whatever was asked for up to this time must be loaded again.
    cacheOutdated: (state, { payload }) => ({ ...state, staleUntil: payload }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { wentOnline, wentOffline, synced, cacheOutdated } =
  connectionSlice.actions;

export const selectConnection = state => state.connection;
