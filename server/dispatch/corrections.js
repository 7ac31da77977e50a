import { isDeepStrictEqual } from 'node:util';
import { isOver, isTakeable, judgeStep } from '../../rules/index.js';
import { invalid } from '../common/errors.js';
import { toMinorUnits } from '../common/money.js';
import { differences } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { readEvents } from '../orders/queries.js';
import { storeStep } from '../orders/steps.js';
import { viewOrderAsDispatch } from '../orders/views.js';
import { publishedHashOf } from './publish.js';
import { checkTrip, refusal, refusalAsOver } from './refusals.js';

/** A use case that locks an order, and shows dispatch the one that `change(tx, order, input)` returns. */
const onOrder = (change) => (service, orderId, input) =>
  service.transact(async (tx) =>
    viewOrderAsDispatch(tx.db, await change(tx, await lockOrder(tx, orderId), input)),
  );

const OTHER_CALLS = { status: 'status or cancel', courierId: 'assign', venueId: 'reissue', items: 'reissue' };

/** A patch may carry a copy of these, even from an earlier version, but not a wish to change them. */
function refuseOtherCalls(view, { version = view.version, ...carried }) {
  for (const [field, call] of Object.entries(OTHER_CALLS)) {
    if (
      version === view.version &&
      carried[field] !== undefined &&
      !isDeepStrictEqual(carried[field], view[field])
    ) {
      throw invalid(field, `can't be patched. Use the order's ${call} call`);
    }
  }
}

export const correctOrder = onOrder(
  async (tx, order, { version, status, courierId, venueId, items, ...fields }) => {
    if (isOver(order.status)) throw await refusalAsOver(tx, order, 'corrected');
    refuseOtherCalls(await viewOrderAsDispatch(tx.db, order), { version, status, courierId, venueId, items });
    if (fields.payout) fields.payout = toMinorUnits(fields.payout, order.currency, 'payout');
    if (fields.payout < order.payout && !isTakeable(order.status)) {
      throw invalid('payout', 'can only rise once the order is taken');
    }
    const changes = differences(order, fields);
    if (!changes) return order;
    if ('guestLat' in changes || 'guestLon' in changes) checkTrip(tx.settings, { ...order, ...changes });
    const event = { type: 'changed', fields: Object.keys(changes) };
    return reviseOrder(tx, order, { ...changes, publishedHash: publishedHashOf(order) }, event);
  },
);

/** Confirms the holder's next step for them. A stage already reached changes nothing. */
export const confirmForHolder = onOrder(async (tx, order, { status, at }) => {
  const outcome = judgeStep(order.status, status);
  if (outcome === 'reached') return order;
  if (outcome !== 'advance') throw await refusal(tx, order, outcome);
  return storeStep(tx, order, await readEvents(tx.db, [order]), { status, at, outcome, byDispatch: 1 });
});

export const settleOrder = onOrder(async (tx, order, { amount }) => {
  if (order.status !== 'cancelled' || order.acceptedAt === null) {
    throw await refusal(
      tx,
      order,
      'wrong_step',
      'Only an order that was taken and then cancelled can be settled',
    );
  }
  const changes = differences(order, { settledPay: toMinorUnits(amount, order.currency, 'amount') });
  return changes ? reviseOrder(tx, order, changes, { type: 'changed', fields: ['settledPay'] }) : order;
});

/** Four of these columns can't be null. */
const NO_GUEST = {
  guestLabel: '',
  guestAddress: '',
  guestLat: 0,
  guestLon: 0,
  guestNote: null,
  guestPhone: null,
};

async function erase(tx, order) {
  if (!isOver(order.status)) throw await refusal(tx, order, 'wrong_step', "The order isn't over yet");
  if (order.replaces) await erase(tx, await lockOrder(tx, order.replaces));
  if (order.guestErasedAt !== null) return order;
  // Steps at the door were made where the guest lives.
  await tx.write(
    tx.db
      .updateTable('statusEvents')
      .set({ lat: null, lon: null })
      .where('orderId', '=', order.id)
      .where('status', 'in', ['at_guest', 'delivered']),
  );
  const changes = { ...NO_GUEST, guestErasedAt: tx.now, publishedHash: publishedHashOf(order) };
  return reviseOrder(tx, order, changes, { type: 'changed', fields: Object.keys(NO_GUEST) });
}

/** Erases the guest from an order that is over, and from those that it replaced. */
export const eraseGuest = onOrder(erase);
