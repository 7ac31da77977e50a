import { randomUUID } from 'node:crypto';
import { judgeStep, pickupGate } from '../../rules/index.js';
import { conflict, invalid, notFound } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { toIso } from '../common/time.js';
import { moveCourier } from '../couriers/couriers.js';
import { findRow, lockRow, orNotFound } from '../db/rows.js';
import { recordEvent, reviseOrder } from './changes.js';
import { readEvents, readReports } from './queries.js';
import { advancesOf, isHeldBy, isRefusal, itemsOf, toCourierOrder } from './views.js';
import { viewIfVisible } from './visibility.js';

function judge(order, step, reports) {
  const outcome = judgeStep(order.status, step.status);
  if (outcome !== 'advance' || step.status !== 'picked_up') return outcome;
  // A report counts even if it has been deleted: the courier may have picked up while it stood.
  const gate = pickupGate({ items: itemsOf(order), check: step.pickupCheck, hasReport: reports.length > 0 });
  return gate.open ? outcome : 'pickup_incomplete';
}

/** Keeps a tap's time between the step before it and now. */
function plausibleTime(at, order, events, now) {
  const previous = advancesOf(order, events).at(-1)?.at ?? order.createdAt;
  return Math.max(previous, Math.min(at, now));
}

function applyOutcome(tx, order, { id, outcome, status, at, byDispatch }) {
  if (outcome === 'reached') return order;
  if (isRefusal(outcome)) {
    const step = { id, status, at: toIso(at), refusal: outcome };
    return reviseOrder(tx, order, {}, { type: 'refused_step', at, step });
  }
  const changes = status === 'delivered' ? { status, endedAt: at } : { status };
  return reviseOrder(tx, order, changes, { type: 'status', at, ...(byDispatch && { byDispatch: true }) });
}

/** Stores the holder's judged step, adds it to the order's `events`, and returns the order that it leaves. */
export async function storeStep(tx, order, events, step) {
  const tappedAt = step.at ?? tx.now;
  const at = plausibleTime(tappedAt, order, events, tx.now);
  const id = step.id ?? randomUUID();
  const timed = { ...step, id, courierId: order.courierId, at, tappedAt, clamped: Number(at !== tappedAt) };
  const revised = await applyOutcome(tx, order, timed);
  events.push(await recordEvent(tx, revised, timed));
  return revised;
}

async function holdersStep(tx, order, rows, step) {
  const first = rows.events.find(({ id }) => id === step.id);
  if (first && first.courierId !== order.courierId) throw conflict('duplicate');
  if (first) return { outcome: first.outcome, order: toCourierOrder(order, rows) };

  const outcome = judge(order, step, rows.reports);
  if (outcome !== 'advance' && rows.events.length >= LIMITS.stepsPerOrder) {
    throw invalid('id', `this order already has ${LIMITS.stepsPerOrder} steps on record`);
  }
  // An id that another order has used fails the insert, which answers `duplicate`.
  const revised = await storeStep(tx, order, rows.events, { ...step, outcome });
  return { outcome, order: toCourierOrder(revised, rows) };
}

/** Only the holder's steps are stored. */
async function refuseStranger(tx, courierId, order, step) {
  const first = step.id && (await findRow(tx.db, 'statusEvents', step.id));
  if (first && (first.orderId !== order?.id || first.courierId !== courierId)) throw conflict('duplicate');
  const view = await viewIfVisible(
    tx,
    await findRow(tx.db, 'couriers', courierId),
    orNotFound(order, 'order'),
  );
  if (!view) throw notFound('order');
  return { outcome: judgeStep(order.status, step.status), order: view };
}

/** Applies a step once, however often it is sent. */
export async function confirmStep(service, courierId, orderId, step) {
  const { outcome, order } = await service.transactFor(courierId, async (tx) => {
    // One round trip. The database runs them in this order, so the reads are made under the lock.
    const [, locked, events, reports] = await Promise.all([
      step.position && moveCourier(tx, courierId, { ...step.position, at: step.at }),
      lockRow(tx.db, 'orders', orderId),
      readEvents(tx.db, [{ id: orderId }]),
      readReports(tx.db, [{ id: orderId }], courierId),
    ]);
    return locked && isHeldBy(locked, courierId)
      ? holdersStep(tx, locked, { events, reports }, step)
      : refuseStranger(tx, courierId, locked, step);
  });
  // Thrown only after the commit, because a refused step is stored too.
  if (isRefusal(outcome)) throw conflict(outcome, { order });
  return order;
}
