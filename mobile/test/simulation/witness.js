import { hasReached, isOver } from '@courier-delivery/rules';
import { selectOrder } from '../../store/state/orderSelectors.js';
import { selectSignedIn } from '../../store/state/session.js';

/** Watches every state that the app passes through, across restarts, and notes what it showed. */
export function createWitness({ courier, orders }) {
  const witness = { taps: new Map(), lastStatus: new Map(), faults: [], watch };

  function checkOrder(state, { id }) {
    const [before, now] = [witness.lastStatus.get(id), selectOrder(state, id)?.status];
    // A finished order may leave the phone. A cancellation is news that full storage may have to fetch again.
    const allowed =
      !before ||
      before === 'cancelled' ||
      now === 'cancelled' ||
      (now ? hasReached(now, before) : isOver(before));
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
      for (const entry of entries) witness.taps.set(entry.id, entry);
      if (onScreen) orders.forEach((order) => checkOrder(state, order));
    }
    app.subscribe(look);
    look();
  }

  return witness;
}
