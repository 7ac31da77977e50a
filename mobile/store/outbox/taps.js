import {
  canChangeReports,
  hasReached,
  isCoarse,
  metersBetween,
  nextStatus,
  remainingStops,
} from '@courier-delivery/rules';
import { recentCoordinates, recentFix } from '../device/position.js';
import { isSaved } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import {
  selectActiveOrders,
  selectCheck,
  selectCompanions,
  selectGate,
  selectOrder,
} from '../state/orderSelectors.js';
import { entriesQueued, selectEntries, UNDO_MS } from '../state/outbox.js';
import { storeOrder } from '../storage/orderCopies.js';
import { replayOutbox } from './replay.js';
import { releaseSteps } from './undo.js';

const FAR_METERS = 250;
const FRESH_FIX_MS = 15_000;

/** The tap's time, kept in its place among the order's other changes even if the clock has jumped. */
function timeOf(change, now, state) {
  const order = state.orders.byId[change.orderId];
  const entries = selectEntries(state, change.orderId);
  // A step that is redone stands in for one tapped before those that are held behind it.
  const heldBehind = entries.filter(({ status }) => change.status && hasReached(status, change.status));
  if (heldBehind.length > 0) return Math.min(now, ...heldBehind.map(({ at }) => Date.parse(at)));
  const earlier = [...entries, ...(order?.reports ?? [])];
  return Math.max(now, ...earlier.map(({ at, updatedAt }) => Date.parse(at ?? updatedAt)));
}

async function writeEntry({ records, courierId }, state, entry) {
  const order = state.orders.byId[entry.orderId];
  // After a restart the entry can be shown only on top of its order.
  if (order?.courierId === courierId) await storeOrder(records, order, selectCompanions(state, order.id));
  await records.put('entry', entry.id, entry);
}

/**
 * Queues the changes that `describe(state, newId)` lists. They are on disk before the screen advances.
 * Resolves to whether any was queued.
 */
const queue = (describe) =>
  accountThunk(async (scope) => {
    const { account, clock, dispatch, getState, inTurn, services } = scope;
    const now = clock.now();
    const changes = () => describe(getState(), services.newId);
    const written = [];

    async function write() {
      // An order's next step makes the one before it due.
      const stepped = changes().flatMap(({ kind, orderId }) => (kind === 'step' ? orderId : []));
      await releaseSteps(scope, ({ orderId }) => stepped.includes(orderId));
      for (const change of changes()) {
        const at = new Date(timeOf(change, now, getState())).toISOString();
        const entry = { ...change, id: services.newId(), seq: account.nextSeq(), at, pendingSync: true };
        await writeEntry(account, getState(), entry);
        written.push(entry);
      }
    }

    await inTurn(async () => {
      await isSaved(write(), scope);
      dispatch(entriesQueued(written));
      // In the same tick, so that the request leaves before the screen is redrawn.
      if (written.length > 0) dispatch(replayOutbox());
    });
    return written.length > 0;
  });

/** How far a fix puts the courier from the order's stop, if that is far and the fix can be trusted. */
function strayMeters(order, fix, now) {
  if (!fix || fix.placed || now - fix.at >= FRESH_FIX_MS || isCoarse(fix.accuracy ?? Infinity))
    return undefined;
  const meters = metersBetween(fix, remainingStops(order)[0].point);
  return meters > FAR_METERS ? Math.round(meters) : undefined;
}

/** One arrival serves every order that is held for the venue. */
function stepsFor(state, order, status) {
  if (status === 'at_venue') {
    const sharing = selectActiveOrders(state).filter(
      (other) => other.status === 'accepted' && other.venue.id === order.venue.id && other.id !== order.id,
    );
    return [order, ...sharing].map(({ id }) => ({ orderId: id }));
  }
  if (status !== 'picked_up') return [{ orderId: order.id }];
  const { open, complete } = selectGate(state, order.id);
  return open
    ? [{ orderId: order.id, pickupCheck: selectCheck(state, order.id), reliesOnReport: !complete }]
    : [];
}

/** `status` is the step that the button showed, so a second tap on that button does nothing. */
export const confirmStep =
  (orderId, status) =>
  async (dispatch, _getState, { clock, services }) => {
    const [now, fix, coordinates] = [clock.now(), dispatch(recentFix()), dispatch(recentCoordinates())];
    const queued = await dispatch(
      queue((state) => {
        const order = selectOrder(state, orderId);
        if (nextStatus(order?.status) !== status) return [];
        // A step that is redone was made at the stop, wherever the courier is now.
        const farMeters = order.missesStep ? undefined : strayMeters(order, fix, now);
        const mayBeSlip = farMeters || status === 'delivered';
        const steps = stepsFor(state, order, status);
        const wait = mayBeSlip && {
          undoId: services.newId(),
          dueAt: now + UNDO_MS,
          farMeters,
          stepCount: steps.length,
        };
        const shared = { kind: 'step', status, ...coordinates, ...wait };
        return steps.map((step) => ({ ...shared, ...step }));
      }),
    );
    if (queued) services.feedback.confirm();
    return queued;
  };

export const createReport = (orderId, { reason, comment }) =>
  queue((_state, newId) => [{ kind: 'createReport', orderId, reportId: newId(), reason, comment }]);

const changeReport = (change) =>
  queue((state) => (canChangeReports(selectOrder(state, change.orderId)?.status) ? [change] : []));

export const editReport = (orderId, reportId, { reason, comment }) =>
  changeReport({ kind: 'editReport', orderId, reportId, reason, comment });

export const deleteReport = (orderId, reportId) => changeReport({ kind: 'deleteReport', orderId, reportId });
