import { createSlice, nanoid } from '@reduxjs/toolkit';

const withId = (notice) => ({ payload: { id: nanoid(), ...notice } });

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {
    // The latest passing message: `{id, kind, code?}`.
    passing: null,
    // By order, the last word on whose it is: `{id, orderId, code, kind}`.
    ownership: {},
    // These stay until the courier dismisses them. A correction is `{id, orderId, code, fields}`.
    corrections: {},
    unreadableEntries: false,
    refusedReports: {},
    // The report that is being typed: `{orderId, reportId, reason, comment}`.
    draft: null,
  },
  reducers: {
    noticeShown: { prepare: withId, reducer: (state, { payload }) => void (state.passing = payload) },
    noticeEnded: (state, { payload: id }) => void (state.passing?.id === id && (state.passing = null)),
    ownershipNoted: {
      prepare: withId,
      reducer(state, { payload }) {
        state.ownership[payload.orderId] = { ...state.ownership[payload.orderId], ...payload };
      },
    },
    ownershipSeen: (state, { payload: orderId }) => void delete state.ownership[orderId],
    orderCorrected: (state, { payload }) => void (state.corrections[payload.orderId] = payload),
    correctionDismissed: (state, { payload: orderId }) => void delete state.corrections[orderId],
    unreadableEntriesNoted: (state, { payload }) => void (state.unreadableEntries = payload),
    reportRefused: (state, { payload }) => void (state.refusedReports[payload.id] = payload),
    refusedReportDismissed: (state, { payload: id }) => void delete state.refusedReports[id],
    draftChanged: (state, { payload }) => void (state.draft = payload),
  },
});

export const {
  noticeShown,
  noticeEnded,
  ownershipNoted,
  ownershipSeen,
  orderCorrected,
  correctionDismissed,
  unreadableEntriesNoted,
  reportRefused,
  refusedReportDismissed,
  draftChanged,
} = noticesSlice.actions;
