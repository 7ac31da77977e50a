import { NO_COURSE, planTrip } from '@courier-delivery/rules';
import { createSelector, createSlice, isAnyOf, lruMemoize } from '@reduxjs/toolkit';
import { selectPosition } from './device.js';
import { selectActiveOrders } from './orderSelectors.js';
import { entriesEnded, entriesQueued, selectAllEntries } from './outbox.js';
import { profileChanged, selectIsDutyPhone } from './session.js';

function changeCourse(state, course) {
  if (course.nextOrderId !== state.course?.nextOrderId) {
    state.isReported = false;
    state.hasChanged = true;
    state.isNews = true;
  }
  state.course = course;
}

/** Where the courier is going next. rules/course.js says what a course holds and when it changes. */
export const tripSlice = createSlice({
  name: 'trip',
  initialState: {
    // Null until it has been restored or worked out.
    course: null,
    // Whether the server is known to have this next stop.
    isReported: false,
    // Whether the next stop has changed since the app started.
    hasChanged: false,
    // Whether the server has answered nothing since the change. A later report has to outdate what it was told.
    isNews: false,
    // Another stop at which the courier is. See rules/nearbyStop.js.
    nearby: null,
  },
  reducers: {
    courseRestored(state, { payload: course }) {
      state.course ??= course;
    },
    courseChanged: (state, { payload: course }) => changeCourse(state, course),
    nearbyChanged(state, { payload: nearby }) {
      state.nearby = nearby;
    },
    /** The server has answered a request that named this next stop, or an unknown one. */
    nextStopReported(state, { payload: nextOrderId }) {
      state.isReported = nextOrderId === state.course?.nextOrderId;
      state.isNews = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(profileChanged, (state, { payload }) => {
        // The server ignores the next stop of a phone that isn't on duty, so it needs telling again afterwards.
        if (payload.isDutyPhone === false) state.isReported = false;
      })
      .addMatcher(isAnyOf(entriesQueued, entriesEnded), (state, { meta: { course } }) => {
        if (course) changeCourse(state, course);
      }),
});

export const { courseRestored, courseChanged, nearbyChanged, nextStopReported } = tripSlice.actions;

export const selectCourse = (state) => state.trip.course ?? NO_COURSE;

/** The order whose stop is next, or null. */
export const selectNextOrderId = (state) => selectCourse(state).nextOrderId;

export const selectPace = (state) => state.session.service?.pace;

/** The order whose stop the screens show as next. The server is never told of one that is only lent the button. */
const selectShownNextId = (state) =>
  state.trip.nearby?.isLent ? state.trip.nearby.orderId : selectNextOrderId(state);

const selectSetOut = (state) => selectCourse(state).setOut;

/** All that `planTrip` needs, except for the time. */
export const selectTrip = createSelector(
  [
    selectActiveOrders,
    selectShownNextId,
    selectSetOut,
    selectPosition,
    (state) => state.device.positionAt,
    selectPace,
  ],
  (orders, nextOrderId, setOut, position, at, pace) => ({
    orders,
    nextOrderId,
    setOut,
    from: position && { ...position, at },
    pace,
  }),
);

/** The trip's remaining stops with their times. Several screens ask at once. */
export const planOf = lruMemoize((trip, now) => planTrip({ ...trip, now }));

/** Whether the next stop is the result of a step that hasn't been sent, and so must not go out before it. */
export function selectAwaitsStep(state) {
  const { nextOrderId, isChosen } = selectCourse(state);
  const steps = selectAllEntries(state).filter((entry) => entry.movesNextStop);
  return isChosen ? steps.some((step) => step.nextOrderId === nextOrderId) : steps.length > 0;
}

/** Whether the server should be told of the next stop now. */
export const selectOwesReport = (state) =>
  !state.trip.isReported &&
  selectIsDutyPhone(state) &&
  selectActiveOrders(state).length > 0 &&
  !selectAwaitsStep(state);
