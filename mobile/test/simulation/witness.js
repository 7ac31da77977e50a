import { hasReached, isOver } from '@courier-delivery/rules';
import { selectOrder } from '../../store/state/orderSelectors.js';
import { selectSignedIn } from '../../store/state/session.js';

/** Watches every state that the app passes through, across restarts, and notes what it showed. */
export function createWitness({ courier, orders }) {
  const witness = {
    taps: new Map(),
    lastStatus: new Map(),
    undoAsked: new Map(),
    undone: new Set(),
    deliveredByDispatch: new Set(),
    // When the courier's phone was first signed out, by them or by dispatch.
    signedOutAt: Infinity,
    faults: [],
    watch,
  };

  const ownSteps = (orderId) =>
    [...witness.taps.values()].filter((tap) => tap.orderId === orderId && tap.status);

  function checkOrder(state, { id }) {
    // Another copy of the app may have heard of dispatch's Delivered, and taken the order off the disk.
    const unseen = witness.deliveredByDispatch.has(id) ? 'delivered' : undefined;
    const before = witness.lastStatus.get(id);
    const now = selectOrder(state, id)?.status ?? unseen;
    const standing = ownSteps(id).filter(({ undoId }) => !witness.undoAsked.has(undoId));
    // An Undo takes a stage back. So may a restart, if dispatch's own step met a full disk.
    const mayYield =
      witness.diskWasFull ||
      ownSteps(id).some(({ status, undoId }) => status === before && witness.undoAsked.has(undoId));
    const floor = mayYield ? standing.map(({ status }) => status) : [before];
    // A finished order may leave the phone. A cancellation is news that full storage may have to fetch again.
    const allowed =
      !before ||
      before === 'cancelled' ||
      now === 'cancelled' ||
      (now ? floor.every((status) => hasReached(now, status)) : isOver(before));
    if (!allowed) witness.faults.push(`the screen went back from ${before} to ${now}`);
    if (now && before !== 'cancelled') witness.lastStatus.set(id, now);
  }

  function watch(app, { onScreen = true } = {}) {
    function look() {
      const state = app.getState();
      if (!app.alive || !selectSignedIn(state)) return;
      const entries = Object.values(state.outbox.byOrder).flat();
      if (state.session.courier.id !== courier.id) {
        const leaks =
          entries.length + Object.keys({ ...state.orders.byId, ...state.notices.refusedReports }).length;
        if (leaks > 0) witness.faults.push("another courier saw the owner's data");
        return;
      }
      for (const entry of entries) if (!witness.taps.has(entry.id)) witness.taps.set(entry.id, entry);
      if (onScreen) orders.forEach((order) => checkOrder(state, order));
    }
    app.subscribe(look);
    look();
  }

  return witness;
}
