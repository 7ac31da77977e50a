import { FIGURE_FIELDS, isOver } from '@courier-delivery/rules';
import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { profileChanged } from './session.js';

/** Longer than any request can be in flight. */
const REMEMBER_GONE_MS = 60_000;

const GONE_REASONS = {
  cancelled: 'cancelled',
  reassigned: 'reassigned',
  not_found: 'unavailable',
  moved: 'unavailable',
};
/** Why an order went, from the server's word for it: a withdrawal, a refusal, or the status it now has. */
export const goneReasonOf = (cause) => GONE_REASONS[cause] ?? 'taken';

/** Whether a copy is newer than all that the phone knows of that order, its going included. */
export const isNews = ({ byId, gone }, order) =>
  order.version > Math.max(byId[order.id]?.version ?? -1, gone[order.id]?.version ?? -1);

export const returnKey = (orderId) => `${orderId}-returned`;

const pick = (order, fields) =>
  Object.fromEntries(fields.filter((field) => field in order).map((field) => [field, order[field]]));

/** A newer copy, with the distances that a step's reply doesn't repeat. They would give a finished order's guest away. */
export const withKnownFigures = (order, known = {}) =>
  isOver(order.status) ? order : { ...pick(known, FIGURE_FIELDS), ...order };

/** What has not changed keeps its identity, so that nothing redraws for it. */
function receive(state, order) {
  const known = original(state).byId[order.id];
  if (known?.version === order.version) {
    // It may add distances, an opened offer's name and note, or what an earlier release's stored copy lacks.
    state.byId[order.id] = copyWithStructuralSharing(known, { ...known, ...order });
  } else if (isNews(state, order)) {
    state.byId[order.id] = copyWithStructuralSharing(known, withKnownFigures(order, known));
    delete state.gone[order.id];
  }
}

function dropOffers(state, ids) {
  for (const id of ids) {
    // An offer that is being taken also leaves the list; the take settles what became of it.
    if (state.byId[id]?.status === 'available' && !state.taking[id]) delete state.byId[id];
  }
}

function forgetLongGone(state, now) {
  for (const [orderId, { at }] of Object.entries(state.gone)) {
    if (now - at > REMEMBER_GONE_MS) delete state.gone[orderId];
  }
}

/** What the server last said, offers and held orders alike. The outbox is applied on top in overlay.js. */
export const ordersSlice = createSlice({
  name: 'orders',
  initialState: { byId: {}, gone: {}, taking: {}, checks: {}, dismissed: {}, syncStatus: 'loading' },
  reducers: {
    orderReceived: (state, { payload }) => receive(state, payload),
    orderRewound(state, { payload: order }) {
      state.byId[order.id] = order;
    },
    /** `knownBefore` spares the offers that the socket brought while the list was on its way. */
    offersListed(state, { payload: { offers, knownBefore } }) {
      const unlisted = knownBefore.filter((id) => !offers.some((offer) => offer.id === id));
      dropOffers(state, unlisted);
      offers.forEach((offer) => receive(state, offer));
    },
    /** Copies up to `version` are void. An offer that `isOutOfReach` may come back unchanged. */
    orderWent(state, { payload: { orderId, version, reason, isOutOfReach, at } }) {
      if (state.byId[orderId]?.version > version) return;
      const status = state.byId[orderId]?.status ?? 'available';
      const mayReturn = isOutOfReach && status === 'available';
      delete state.byId[orderId];
      if (mayReturn) {
        state.gone[orderId] ??= { version: -1, reason, at };
      } else {
        const voidUpTo = Math.max(version, state.gone[orderId]?.version ?? -1);
        state.gone[orderId] = { version: voidUpTo, reason, at };
      }
      forgetLongGone(state, at);
    },
    takingChanged(state, { payload: { orderId, phase } }) {
      if (phase) state.taking[orderId] = phase;
      else delete state.taking[orderId];
    },
    checkChanged(state, { payload: { orderId, check } }) {
      state.checks[orderId] = check;
    },
    /** `key` is a cancelled order's id for its notice, and its `returnKey` for the goods. */
    cancellationDismissed(state, { payload: key }) {
      state.dismissed[key] = true;
    },
    syncStatusChanged(state, { payload }) {
      state.syncStatus = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(profileChanged, (state, { payload }) => {
      if (payload.presence === null) dropOffers(state, Object.keys(state.byId));
    }),
});

export const {
  orderReceived,
  orderRewound,
  offersListed,
  orderWent,
  takingChanged,
  checkChanged,
  cancellationDismissed,
  syncStatusChanged,
} = ordersSlice.actions;
