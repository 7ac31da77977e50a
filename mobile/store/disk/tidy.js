import { isOver } from '@courier-delivery/rules';
import { accountThunk } from '../runtime/accountThunk.js';
import { noticeShown } from '../state/notices.js';
import { selectStoredFirst, selectGoodsInHand, selectUnseenCancellations } from '../state/orderSelectors.js';
import { selectEntries } from '../state/outbox.js';
import { keepOnly, removeOrder, storedOrderIds } from '../storage/orderCopies.js';

const isWorthKeeping = (state, { id, status }) =>
  !isOver(status) ||
  selectEntries(state, id).length > 0 ||
  [...selectUnseenCancellations(state), ...selectGoodsInHand(state)].some((order) => order.id === id);

async function tidyOrder({ records, settled, courierId }, state, orderId) {
  const order = state.orders.byId[orderId];
  const keep = order?.courierId === courierId && isWorthKeeping(state, order);
  // Taken together with `state`, since more entries may settle while this waits for the disk.
  const leftovers = [...settled.values()].filter((entry) => entry.orderId === orderId);

  // An entry leaves the disk only after what it led to is there. Until then a restart simply repeats it.
  await (keep ? keepOnly(records, order, selectStoredFirst(state, orderId)) : removeOrder(records, orderId));
  for (const entry of leftovers) {
    const refusal = state.notices.refusedReports[entry.id];
    if (refusal) await records.put('refusedReport', entry.id, refusal);
    await records.remove('entry', entry.id);
    settled.delete(entry.id);
  }

  if (keep || selectEntries(state, orderId).length > 0) return;
  await records.remove('check', orderId);
  await records.remove('correction', orderId);
}

/** Brings the disk in line with the store: newest orders in; settled entries and finished orders out. */
export const tidyRecords = () =>
  accountThunk(({ account, getState, inDiskQueue, services }) =>
    inDiskQueue(async () => {
      const { records, settled } = account;
      const orderIds = new Set([
        ...storedOrderIds(records),
        ...[...settled.values()].map((entry) => entry.orderId),
        ...records.idsOf('check'),
        ...records.idsOf('correction'),
      ]);
      for (const orderId of orderIds) {
        await tidyOrder(account, getState(), orderId).catch(services.crashReports.record);
      }
    }),
  );

/** Resolves to whether `writing` succeeded, and tells the courier if it did not. */
export const isSaved = (writing, { dispatch, services }) =>
  writing.then(
    () => true,
    (error) => {
      services.crashReports.record(error);
      dispatch(noticeShown({ kind: 'notSaved' }));
      return false;
    },
  );
