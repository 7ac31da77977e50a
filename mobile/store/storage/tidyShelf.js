import { isOver } from '@courier-delivery/rules';
import { accountThunk } from '../accountThunk.js';
import { selectEntries } from '../outbox/slice.js';
import { keepOnly, removeOrder, storedOrderIds } from './orderCopies.js';

function isWorthKeeping(state, order) {
  const unseenCancellation = order.status === 'cancelled' && !state.orders.dismissed[order.id];
  return !isOver(order.status) || unseenCancellation || selectEntries(state, order.id).length > 0;
}

async function tidyOrder({ shelf, settled, courierId }, state, orderId) {
  const order = state.orders.byId[orderId];
  const keep = order?.courierId === courierId && isWorthKeeping(state, order);
  // Taken together with `state`, since more entries may settle while this waits for the disk.
  const leftovers = [...settled.values()].filter((entry) => entry.orderId === orderId);

  // An entry leaves the disk only after what it led to is there. Until then a restart simply repeats it.
  await (keep ? keepOnly(shelf, order, selectEntries(state, orderId)) : removeOrder(shelf, orderId));
  for (const entry of leftovers) {
    const refusal = state.notices.refusedReports[entry.id];
    if (refusal) await shelf.put('refusedReport', entry.id, refusal);
    await shelf.remove('entry', entry.id);
    settled.delete(entry.id);
  }

  if (keep || selectEntries(state, orderId).length > 0) return;
  await shelf.remove('check', orderId);
  await shelf.remove('dismissed', orderId);
}

/** Brings the disk in line with the store: newest orders in; settled entries and finished orders out. */
export const tidyShelf = () =>
  accountThunk(({ account, getState, inTurn, services }) =>
    inTurn(async () => {
      const { shelf, settled } = account;
      const orderIds = new Set([
        ...storedOrderIds(shelf),
        ...[...settled.values()].map((entry) => entry.orderId),
        ...shelf.idsOf('check'),
        ...shelf.idsOf('dismissed'),
      ]);
      for (const orderId of orderIds) {
        await tidyOrder(account, getState(), orderId).catch(services.crashReports.record);
      }
    }),
  );
