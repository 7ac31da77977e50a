import { createSlice } from '@reduxjs/toolkit';
import { WAITS } from '../../constants/waits.js';

/** A tap's next stop comes and goes with its entries, so that neither is ever seen without the other. */
const withCourse = (entries, course) => ({ payload: entries, meta: { course } });

/**
 * The changes that the server has not yet acknowledged, in tap order for each order. A step with a `dueAt` can
 * still be undone, together with the others of its `undoId`, and is not sent until it has been released.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { byOrder: {}, stalled: false },
  reducers: {
    entriesQueued: {
      prepare: withCourse,
      reducer(state, { payload: queued }) {
        for (const entry of queued) {
          state.byOrder[entry.orderId] ??= [];
          const entries = state.byOrder[entry.orderId];
          if (!entries.some(({ id }) => id === entry.id)) entries.push(entry);
          entries.sort((a, b) => a.seq - b.seq);
        }
      },
    },
    entriesReleased(state, { payload: undoId }) {
      for (const entry of selectAllEntries({ outbox: state })) {
        if (entry.undoId === undoId) delete entry.dueAt;
      }
    },
    entriesEnded: {
      prepare: withCourse,
      reducer(state, { payload: ended }) {
        for (const { id, orderId } of ended) {
          state.byOrder[orderId] = state.byOrder[orderId]?.filter((entry) => entry.id !== id);
          if (!state.byOrder[orderId]?.length) delete state.byOrder[orderId];
        }
        if (Object.keys(state.byOrder).length === 0) state.stalled = false;
      },
    },
    sendingStalled(state) {
      state.stalled = true;
    },
  },
});

export const { entriesQueued, entriesReleased, entriesEnded, sendingStalled } = outboxSlice.actions;

const NO_ENTRIES = [];
/** A door's tap counts as a step. Every other entry changes a report. */
export const isStep = (entry) => entry.kind === 'step' || entry.kind === 'door';

export const selectEntries = (state, orderId) => state.outbox.byOrder[orderId] ?? NO_ENTRIES;
export const selectAllEntries = (state) => Object.values(state.outbox.byOrder).flat();
export const selectWaitingCount = (state) => selectAllEntries(state).length;
export const selectWithheldSteps = (state) => selectAllEntries(state).filter((entry) => entry.dueAt);

export function selectUnsent(state) {
  const steps = selectAllEntries(state).filter(isStep).length;
  return { steps, reportChanges: selectWaitingCount(state) - steps };
}

/** A wait that seems to have grown means that the clock was wrong at the tap, and then it is over too. */
export const isDue = ({ dueAt }, now) => dueAt <= now || dueAt > now + 2 * WAITS.undoMs;
