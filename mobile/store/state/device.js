import { metersBetween } from '@courier-delivery/rules';
import { createSlice } from '@reduxjs/toolkit';

const REROUTE_AFTER_METERS = 75;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    inFront: false,
    // Judged by our own requests, never by the phone's opinion of its network.
    offline: false,
    socketUp: false,
    position: null,
    // When a fix last confirmed the position, to within a few seconds.
    positionAt: null,
    // The position in steps that are worth a new route, so that all screens ask for the same one.
    routeStart: null,
    locationDenied: false,
    // Null until read. Then granted, askable or refused, or for location approximate.
    locationAccess: null,
    notificationAccess: null,
    // Location out of sight: stopped, running, failed or unsupported.
    dutyTask: 'stopped',
    // Counts the moments at which the app has woken out of sight, for jobs whose timers are paused there.
    wakeUps: 0,
    tappedOrderId: null,
    // The order that the top screen is about.
    shownOrderId: null,
    unsentSignOuts: false,
    language: 'system',
    notifications: true,
  },
  reducers: {
    deviceChanged(state, { payload }) {
      Object.assign(state, payload);
      const { position, routeStart } = state;
      if (position && (!routeStart || metersBetween(routeStart, position) >= REROUTE_AFTER_METERS)) {
        state.routeStart = position;
      }
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const selectOffline = (state) => state.device.offline;
export const selectPosition = (state) => state.device.position;
export const isAllowed = (access) => access === 'granted' || access === 'approximate';
export const selectMayLocate = (state) => isAllowed(state.device.locationAccess);
