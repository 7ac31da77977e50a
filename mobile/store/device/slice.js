import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    inFront: false,
    // Judged by our own requests, never by the phone's opinion of its network.
    offline: false,
    socketUp: false,
    position: null,
    locationDenied: false,
    language: 'system',
    notifications: true,
  },
  reducers: {
    deviceChanged: (state, { payload }) => void Object.assign(state, payload),
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const selectOffline = (state) => state.device.offline;
export const selectPosition = (state) => state.device.position;
