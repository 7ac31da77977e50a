import { randomUUID } from 'node:crypto';
import { judgeStep, pickupGate } from '../../rules/index.js';
import { conflict, invalid, notFound } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { lockCourier } from '../couriers/couriers.js';
import { findRow } from '../db/rows.js';
import { lockOrder, recordEvent, reviseOrder } from './changes.js';
import { readEvents, readReports } from './queries.js';
import { advancesOf, isRefusal, itemsOf, toCourierOrder } from './views.js';
import { canSee, viewIfVisible } from './visibility.js';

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
  return Math.max(previous, Math.min(at ?? now, now));
}

function applyOutcome(tx, order, { outcome, status, at }) {
  if (outcome === 'reached') return order;
  if (isRefusal(outcome)) return reviseOrder(tx, order);
  return reviseOrder(tx, order, status === 'delivered' ? { status, endedAt: at } : { status });
}

async function repeatStep(tx, courier, orderId, first) {
  if (first.orderId !== orderId || first.courierId !== courier.id) throw conflict('duplicate');
  const order = await findRow(tx.db, 'orders', orderId);
  return { outcome: first.outcome, order: await viewIfVisible(tx, courier, order) };
}

async function newStep(tx, courier, orderId, step) {
  const order = await lockOrder(tx, orderId);
  if (!canSee(tx, courier, order)) throw notFound('order');
  const events = await readEvents(tx.db, [order]);
  const reports = await readReports(tx.db, [order], courier.id);

  const outcome = judge(order, step, reports);
  if (outcome !== 'advance' && events.length >= LIMITS.stepsPerOrder) {
    throw invalid('id', `this order already has ${LIMITS.stepsPerOrder} steps on record`);
  }
  const at = plausibleTime(step.at, order, events, tx.now);
  const judged = { ...step, id: step.id ?? randomUUID(), courierId: courier.id, outcome, at };
  const revised = await applyOutcome(tx, order, judged);
  events.push(await recordEvent(tx, revised, judged));
  return { outcome, order: toCourierOrder(revised, { events, reports }) };
}

/** Applies a step once, however often it is sent. */
export async function confirmStep(service, courierId, orderId, step) {
  const { outcome, order } = await service.transact(async (tx) => {
    const courier = await lockCourier(tx, courierId, step.position && { ...step.position, at: step.at });
    const first = step.id && (await findRow(tx.db, 'statusEvents', step.id));
    return first ? repeatStep(tx, courier, orderId, first) : newStep(tx, courier, orderId, step);
  });
  // Thrown only after the commit, because a refused step is stored too.
  if (isRefusal(outcome)) throw conflict(outcome, { order });
  return order;
}
