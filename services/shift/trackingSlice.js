import { createSlice } from '@reduxjs/toolkit';

/** Whether location is being shared: `off`, `on`, or `denied` by the phone. */
export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: 'off',
  reducers: { trackingChanged: (state, { payload }) => payload },
});

export const { trackingChanged } = trackingSlice.actions;

export const selectTracking = state => state.tracking;
