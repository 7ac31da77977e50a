import { createSlice, nanoid } from '@reduxjs/toolkit';

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {
    // The latest passing message: `{id, kind, code?}`.
    passing: null,
    // These two stay until the courier dismisses them.
    unreadableEntries: false,
    refusedReports: {},
  },
  reducers: {
    noticeShown: {
      prepare: (notice) => ({ payload: { ...notice, id: nanoid() } }),
      reducer: (state, { payload }) => void (state.passing = payload),
    },
    noticeEnded: (state, { payload: id }) => void (state.passing?.id === id && (state.passing = null)),
    unreadableEntriesNoted: (state, { payload }) => void (state.unreadableEntries = payload),
    reportRefused: (state, { payload }) => void (state.refusedReports[payload.id] = payload),
    refusedReportDismissed: (state, { payload: id }) => void delete state.refusedReports[id],
  },
});

export const { noticeShown, noticeEnded, unreadableEntriesNoted, reportRefused, refusedReportDismissed } =
  noticesSlice.actions;
