import { createSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../registry';

/** Whether location is being shared: `off`, `on`, or `denied` by the phone. */
const slice = createSlice({
  name: 'tracking',
  initialState: 'off',
  reducers: { trackingChanged: (state, { payload }) => payload },
}).injectInto(rootReducer);

export const { trackingChanged } = slice.actions;

export const selectTracking = state => state.tracking ?? 'off';
