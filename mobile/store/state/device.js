import { metersBetween } from '@courier-delivery/rules';
import { createSlice } from '@reduxjs/toolkit';

export const REROUTE_AFTER_METERS = 75;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    inFront: false,
    // Judged by our own requests, never by the phone's opinion of its network.
    offline: false,
    socketUp: false,
    position: null,
    // The position in steps that are worth a new route, so that all screens ask for the same one.
    routeStart: null,
    locationDenied: false,
    language: 'system',
    notifications: true,
  },
  reducers: {
    deviceChanged(state, { payload }) {
      const { position, routeStart } = Object.assign(state, payload);
      if (position && (!routeStart || metersBetween(routeStart, position) >= REROUTE_AFTER_METERS)) {
        state.routeStart = position;
      }
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const selectOffline = (state) => state.device.offline;
export const selectPosition = (state) => state.device.position;
