import { createSlice, nanoid } from '@reduxjs/toolkit';
import { orderWent, takingChanged } from './orders.js';
import { profileChanged } from './session.js';

const TAKE_REFUSALS = ['orderLimit', 'presenceOff', 'notTaken', 'tooEarly'];

/** A reissue follows its cancellation at once. */
const REMEMBER_TERMS_MS = 60_000;

const withId = (notice) => ({ payload: { id: nanoid(), ...notice } });

/** What the courier has been told. noticeSelectors.js says which of it is still true. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: {
    // The latest passing message: `{id, kind, code?}`.
    passing: null,
    // By order, the last word on whose it is: `{id, orderId, code, kind}`.
    ownership: {},
    // By order that is still to be taken, how dispatch has made it worse: `{payBefore, isDoorMoved}`.
    setbacks: {},
    // By code, the pay and pin of an order that has just been cancelled, to compare with its reissue.
    formerTerms: {},
    // By order, what dispatch has changed: `{id, orderId, code, fields}`.
    corrections: {},
    unreadableEntries: false,
    refusedReports: {},
    // How long the phone went without a position on duty, or null.
    locationGapMinutes: null,
    // The keys of the notices on show, the newest first.
    shownKeys: [],
  },
  reducers: {
    noticeShown: {
      prepare: withId,
      reducer(state, { payload: notice }) {
        state.passing = notice;
      },
    },
    noticeEnded(state, { payload: id }) {
      if (state.passing?.id === id) state.passing = null;
    },
    ownershipNoted: {
      prepare: withId,
      reducer(state, { payload: notice }) {
        state.ownership[notice.orderId] = { ...state.ownership[notice.orderId], ...notice };
      },
    },
    ownershipSeen(state, { payload: orderId }) {
      delete state.ownership[orderId];
    },
    setbackNoted(state, { payload: { orderId, payBefore, isDoorMoved } }) {
      const earlier = state.setbacks[orderId];
      state.setbacks[orderId] = {
        payBefore: Math.max(payBefore, earlier?.payBefore ?? 0),
        isDoorMoved: isDoorMoved || Boolean(earlier?.isDoorMoved),
      };
    },
    termsEnded(state, { payload: { code, ...terms } }) {
      for (const [otherCode, { at }] of Object.entries(state.formerTerms)) {
        if (terms.at - at > REMEMBER_TERMS_MS) delete state.formerTerms[otherCode];
      }
      state.formerTerms[code] = terms;
    },
    noticesShown(state, { payload: keys }) {
      state.shownKeys = keys;
    },
    orderCorrected(state, { payload: correction }) {
      state.corrections[correction.orderId] = correction;
    },
    correctionDismissed(state, { payload: orderId }) {
      delete state.corrections[orderId];
    },
    unreadableEntriesNoted(state, { payload }) {
      state.unreadableEntries = payload;
    },
    reportRefused(state, { payload: report }) {
      state.refusedReports[report.id] = report;
    },
    refusedReportDismissed(state, { payload: id }) {
      delete state.refusedReports[id];
    },
    locationGapNoted(state, { payload: minutes }) {
      state.locationGapMinutes = minutes;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(orderWent, (state, { payload: { orderId } }) => {
        delete state.setbacks[orderId];
      })
      .addCase(takingChanged, (state, { payload: { phase } }) => {
        if (phase === 'sending' && TAKE_REFUSALS.includes(state.passing?.kind)) state.passing = null;
      })
      .addCase(profileChanged, (state, { payload: { presence } }) => {
        if (!presence) return;
        if (state.passing?.kind === 'presenceOff') state.passing = null;
        for (const { orderId, kind } of Object.values(state.ownership)) {
          if (kind === 'presenceOff') delete state.ownership[orderId];
        }
      }),
});

export const {
  noticeShown,
  noticeEnded,
  ownershipNoted,
  ownershipSeen,
  setbackNoted,
  termsEnded,
  noticesShown,
  orderCorrected,
  correctionDismissed,
  unreadableEntriesNoted,
  reportRefused,
  refusedReportDismissed,
  locationGapNoted,
} = noticesSlice.actions;
