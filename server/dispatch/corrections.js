import { isDeepStrictEqual } from 'node:util';
import { isOver, isTakeable, judgeStep } from '../../rules/index.js';
import { invalid, toMinorUnits } from '../common/index.js';
import { differences } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { readEvents } from '../orders/queries.js';
import { storeStep } from '../orders/steps.js';
import { GUEST_FIELDS, NO_GUEST, viewOrderAsDispatch } from '../orders/views.js';
import { publishedHashOf } from './publish.js';
import { checkReadyAt, checkTrip, refusal, refusalAsOver } from './refusals.js';

/** A use case that locks an order, and shows dispatch the one that `change(tx, order, input)` returns. */
const onOrder = (change) => (service, orderId, input) =>
  service.transact(async (tx) =>
    viewOrderAsDispatch(tx.db, await change(tx, await lockOrder(tx, orderId), input)),
  );

/** A patch may carry a copy of read-only fields, even from another version, but not a wish to change them. */
function checkCarried(view, { version = view.version, ...carried }) {
  const field = Object.keys(carried).find((key) => !isDeepStrictEqual(carried[key], view[key]));
  if (field && version === view.version)
    throw invalid(field, "can't be patched. See assign, cancel, reissue and settle");
}

export const correctOrder = onOrder(async (tx, order, { fields, carried }) => {
  if (isOver(order.status)) throw await refusalAsOver(tx, order, 'corrected');
  checkCarried(await viewOrderAsDispatch(tx.db, order), carried);
  const payout = fields.payout ? toMinorUnits(fields.payout, order.currency, 'payout') : order.payout;
  if (payout < order.payout && !isTakeable(order.status)) {
    throw invalid('payout', 'can only rise once the order is taken');
  }
  const changes = differences(order, { ...fields, payout });
  if (!changes) return order;
  if ('guestLat' in changes || 'guestLon' in changes) checkTrip(tx.settings, { ...order, ...changes });
  checkReadyAt(tx, changes);
  const event = { type: 'changed', fields: Object.keys(changes) };
  return reviseOrder(tx, order, { ...changes, publishedHash: publishedHashOf(order) }, event);
});

/** Cancels an order at any point before it is delivered. A repeat changes nothing. */
export const cancelOrder = onOrder(async (tx, order) => {
  if (order.replacedBy || order.status === 'delivered') throw await refusalAsOver(tx, order, 'cancelled');
  return isOver(order.status) ? order : reviseOrder(tx, order, { status: 'cancelled', endedAt: tx.now });
});

/** Confirms the holder's next step for them. A stage already reached changes nothing. */
export const confirmForHolder = onOrder(async (tx, order, { status, at }) => {
  const outcome = judgeStep(order.status, status);
  if (outcome === 'reached') return order;
  if (outcome !== 'advance') throw await refusal(tx, order, outcome);
  return storeStep(tx, order, await readEvents(tx.db, [order]), { status, at, outcome, byDispatch: 1 });
});

export const settleOrder = onOrder(async (tx, order, { amount }) => {
  if (order.status !== 'cancelled' || order.acceptedAt === null) {
    throw await refusal(tx, order, 'wrong_step', 'Only a cancelled order that was taken can be settled');
  }
  const settledPay = toMinorUnits(amount, order.currency, 'amount');
  if (settledPay === order.settledPay) return order;
  const changes = { settledPay, settledAt: order.settledAt ?? tx.now };
  return reviseOrder(tx, order, changes, { type: 'changed', fields: ['settledPay'] });
});

/** Four of these columns can't be null. */
const ERASED = { ...NO_GUEST, guestLabel: '', guestAddress: '', guestLat: 0, guestLon: 0 };

async function erase(tx, order) {
  if (!isOver(order.status)) throw await refusal(tx, order, 'wrong_step', "The order isn't over yet");
  if (order.replaces) await erase(tx, await lockOrder(tx, order.replaces));
  if (order.guestErasedAt !== null) return order;
  // Steps at the door were made where the guest lives.
  const steps = tx.db.updateTable('statusEvents').where('orderId', '=', order.id);
  await steps.where('status', 'in', ['at_guest', 'delivered']).set({ lat: null, lon: null }).execute();
  const changes = { ...ERASED, guestErasedAt: tx.now, publishedHash: publishedHashOf(order) };
  return reviseOrder(tx, order, changes, { type: 'changed', fields: GUEST_FIELDS });
}

/** Erases the guest from an order that is over, and from those that it replaced. */
export const eraseGuest = onOrder(erase);
