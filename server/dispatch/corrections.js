import { isDeepStrictEqual } from 'node:util';
import { afterCorrection, isOver, isTakeable, judgeStep } from '../../rules/index.js';
import { invalid, toMinorUnits } from '../common/index.js';
import { differences } from '../db/rows.js';
import { lockOrder, openIfDue, reviseOrder } from '../orders/changes.js';
import { readEvents } from '../orders/queries.js';
import { storeStep } from '../orders/steps.js';
import { viewOrderAsDispatch } from '../orders/views.js';
import { publishedHashOf } from './digests.js';
import { reviewHolder } from './holder.js';
import { retimeOffer } from './offerTimes.js';
import { checkTimes, checkTrip, refusal, refusalAsOver } from './refusals.js';

/** A use case that locks an order, and shows dispatch the one that `change(tx, order, input)` returns. */
const onOrder = (change) => async (service, orderId, input) => {
  const view = await service.transact(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const changed = await change(tx, order, input);
    return viewOrderAsDispatch(tx.db, changed);
  });
  await reviewHolder(service, view);
  return view;
};

/** A patch may carry a copy of the order's read-only fields, but not a wish to change them. */
function checkCarried(view, { fields, carried }) {
  // `offerAt` follows `readyAt`, so the repeat of such a patch carries an old one.
  const checked = Object.keys(carried).filter((key) => key !== 'offerAt' || !('readyAt' in fields));
  const field = checked.find((key) => !isDeepStrictEqual(carried[key], view[key]));
  if (field) throw invalid(field, "can't be patched. See assign, cancel, reissue and settle");
}

function checkChanges(tx, order, changes) {
  if (changes.payout < order.payout && !isTakeable(order.status)) {
    throw invalid('payout', 'can only rise once the order is taken');
  }
  if ('guestLat' in changes || 'guestLon' in changes) checkTrip(tx.settings, { ...order, ...changes });
  checkTimes(changes, tx.now);
}

export const correctOrder = onOrder(async (tx, order, patch) => {
  if (isOver(order.status)) throw await refusalAsOver(tx, order, 'corrected');
  const { version = order.version, ...wanted } = patch.fields;
  if (wanted.payout) wanted.payout = toMinorUnits(wanted.payout, order.currency, 'payout');
  const changes = differences(order, wanted);

  if (version === order.version) checkCarried(await viewOrderAsDispatch(tx.db, order), patch);
  else if (changes) throw await refusal(tx, order, 'stale');
  if (!changes) return order;
  checkChanges(tx, order, changes);

  const timing = 'readyAt' in changes ? retimeOffer(tx, order, changes.readyAt) : {};
  const reopened = afterCorrection(order, { ...order, ...changes }, tx.now);
  const columns = { ...changes, ...timing, ...reopened, publishedHash: publishedHashOf(order) };
  const event = { type: 'changed', fields: Object.keys(changes), door: reopened?.door };
  const corrected = await reviseOrder(tx, order, columns, event);
  return openIfDue(tx, corrected);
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
