import { isOver } from '@courier-delivery/rules';
import { createSelector, createSlice } from '@reduxjs/toolkit';

/** Each order has a draft of its own for a new report, and so has each report for an edit. */
export const draftKey = ({ orderId, reportId }) => reportId ?? orderId;

/** What has been typed in a report's form and not saved: `{orderId, code, reportId, reason, comment}`, by key. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: draft }) {
      state[draftKey(draft)] = draft;
    },
    draftEnded(state, { payload: draft }) {
      delete state[draftKey(draft)];
    },
  },
});

export const { draftChanged, draftEnded } = draftsSlice.actions;

export const selectDraft = (state, subject) => state.drafts[draftKey(subject)];

const isListed = (order) => Boolean(order) && !isOver(order.status);

/** The drafts that no form will show again. The courier is told of each, so that no text goes unnoticed. */
export const selectStrandedDrafts = createSelector(
  [(state) => state.drafts, (state) => state.orders.byId, (state) => state.device.shownOrderId],
  (drafts, orders, shownOrderId) =>
    Object.values(drafts).filter(({ orderId }) => orderId !== shownOrderId && !isListed(orders[orderId])),
);
