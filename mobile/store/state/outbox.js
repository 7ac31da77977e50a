import { createSlice } from '@reduxjs/toolkit';

/** The changes that the server has not yet acknowledged, in tap order for each order. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { byOrder: {}, stalled: false },
  reducers: {
    entryQueued(state, { payload: entry }) {
      const entries = (state.byOrder[entry.orderId] ??= []);
      if (entries.some(({ id }) => id === entry.id)) return;
      entries.push(entry);
      entries.sort((a, b) => a.seq - b.seq);
    },
    entrySettled(state, { payload: { id, orderId } }) {
      state.byOrder[orderId] = state.byOrder[orderId].filter((entry) => entry.id !== id);
      if (state.byOrder[orderId].length === 0) delete state.byOrder[orderId];
      if (Object.keys(state.byOrder).length === 0) state.stalled = false;
    },
    sendingStalled: (state) => void (state.stalled = true),
  },
});

export const { entryQueued, entrySettled, sendingStalled } = outboxSlice.actions;

const NO_ENTRIES = [];
export const selectEntries = (state, orderId) => state.outbox.byOrder[orderId] ?? NO_ENTRIES;
export const selectWaitingCount = (state) => Object.values(state.outbox.byOrder).flat().length;
