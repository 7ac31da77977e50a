import { randomUUID } from 'node:crypto';
import { afterDoorTap, isAtStop, isAtZero, judgeDoorTap, judgeStep, pickupGate } from '../../rules/index.js';
import { clampTime, conflict, invalid, LIMITS, notFound, toIso } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { forgetPositionOffDuty } from '../couriers/position.js';
import { differences, findRow, lockRow } from '../db/rows.js';
import { reviseOrder } from './changes.js';
import { storeNews } from './phoneNews.js';
import { readEvents, readReports } from './queries.js';
import { advancesOf, isHeldBy, isRefusal, itemsOf, toCourierOrder } from './views.js';
import { viewIfVisible } from './visibility.js';

// A step with a `door` is a door's tap.

function judge(order, step, reports) {
  if (step.door) return judgeDoorTap(order.status);
  const outcome = judgeStep(order.status, step.status);
  if (outcome !== 'advance' || step.status !== 'picked_up') return outcome;
  // A report counts even if it has been deleted: the courier may have picked up while it stood.
  const gate = pickupGate({ items: itemsOf(order), check: step.pickupCheck, hasReport: reports.length > 0 });
  return gate.open ? outcome : 'pickup_incomplete';
}

function applyDoorTap(tx, order, tap) {
  const changes = order.status === 'at_guest' && afterDoorTap(order, tap);
  if (!changes || !differences(order, changes)) return order;
  return reviseOrder(tx, order, changes, { type: 'door', at: tap.at, door: changes.door });
}

function applyOutcome(tx, order, { id, courierId, outcome, status, at, byDispatch, door, pin }) {
  if (door) return applyDoorTap(tx, order, { door, at, pin });
  if (outcome === 'reached') return order;
  if (isRefusal(outcome)) {
    const step = { id, status, at: toIso(at), refusal: outcome };
    return reviseOrder(tx, order, {}, { type: 'refused_step', at, step });
  }
  const changes = {
    status,
    ...(status === 'accepted' && { courierId, acceptedAt: tx.now }),
    ...(status === 'at_guest' && afterDoorTap(order, { door: 'here', at, pin })),
    ...(status === 'delivered' && { endedAt: at }),
  };
  const logged = { type: 'status', at, ...(byDispatch && { byDispatch: true }) };
  if (changes.door === 'returning') logged.door = changes.door;
  return reviseOrder(tx, order, changes, logged);
}

/** A door's tap keeps an old time, since the newest wins by it. */
function earliestTimeOf(step, order, events) {
  if (step.door) return 0;
  const previousAt = advancesOf(order, events).at(-1)?.at ?? order.createdAt;
  return Math.max(previousAt, order.triedAt ?? 0);
}

/** Applies a judged step, stores it, adds it to the order's `events`, and returns the order that it leaves. */
export async function storeStep(tx, order, events, { position, pickupCheck, pin, ...step }) {
  const tappedAt = step.at ?? tx.now;
  const at = clampTime(tappedAt, earliestTimeOf(step, order, events), tx.now);
  const place = position && !isAtZero(position) && order.guestErasedAt === null ? tx.locate(position) : null;
  const event = {
    courierId: order.courierId,
    byDispatch: 0,
    ...step,
    id: step.id ?? randomUUID(),
    orderId: order.id,
    at,
    tappedAt,
    receivedAt: tx.now,
    clamped: Number(at !== tappedAt),
    lat: place?.lat,
    lon: place?.lon,
    pickupCheckJson: step.status === 'picked_up' && pickupCheck ? JSON.stringify(pickupCheck) : null,
  };
  const revised = await applyOutcome(tx, order, { ...event, pin });
  event.orderVersion = revised.version;
  await tx.db.insertInto('statusEvents').values(event).execute();
  events.push(event);
  return revised;
}

/** With neither an id nor a time, only the door's state can show that a tap is a repeat. */
function isBareRepeat(order, { id, at, door, pin }, now) {
  if (!door || door !== order.door || id || at) return false;
  return afterDoorTap(order, { door, pin, at: now })?.door === door;
}

async function holdersStep(tx, { courier, session }, order, { nextOrderId, ...step }) {
  const rows = {
    events: await readEvents(tx.db, [order]),
    reports: await readReports(tx.db, [order], courier.id),
  };
  const first = rows.events.find(({ id }) => id === step.id);
  if (first && first.courierId !== order.courierId) throw conflict('duplicate');
  if (first) return { outcome: first.outcome, order: toCourierOrder(order, rows) };

  if (isBareRepeat(order, step, tx.now)) return { outcome: 'reached', order: toCourierOrder(order, rows) };

  const outcome = judge(order, step, rows.reports);
  if (outcome !== 'advance' && rows.events.length >= LIMITS.stepsPerOrder) {
    throw invalid('id', `this order already has ${LIMITS.stepsPerOrder} steps on record`);
  }
  // An id that another order has used fails the insert, which answers `duplicate`.
  const revised = await storeStep(tx, order, rows.events, { ...step, outcome });
  // A late step may have been tapped at the door of a guest who has been erased since.
  const position = order.guestErasedAt === null ? step.position : undefined;
  // An arrival that names no next stop ends an earlier report. The plan then starts where the courier stands.
  const isArrival = step.door ? step.door === 'here' : outcome === 'advance' && isAtStop(step.status);
  const next = isArrival ? (nextOrderId ?? null) : nextOrderId;
  await storeNews(tx, courier, session, { isTap: true, at: step.at, position, nextOrderId: next });
  if (revised.endedAt !== null) await forgetPositionOffDuty(tx, courier);
  return { outcome, order: toCourierOrder(revised, rows) };
}

/** Only the holder's steps are stored. */
async function refuseStranger(tx, courier, order, step) {
  const first = step.id && (await findRow(tx.db, 'statusEvents', step.id));
  if (first && (first.orderId !== order?.id || first.courierId !== courier.id)) throw conflict('duplicate');
  const view = order && (await viewIfVisible(tx, courier, order));
  if (!view) throw notFound('order');
  return { outcome: order.status === 'cancelled' ? 'cancelled' : 'wrong_step', order: view };
}

/** Applies a step once, however often it is sent. */
export async function confirmStep(service, session, orderId, step) {
  const { outcome, order } = await service.transactFor(session.courierId, async (tx) => {
    const courier = await lockCourier(tx, session.courierId);
    const locked = await lockRow(tx.db, 'orders', orderId);
    return locked && isHeldBy(locked, courier.id)
      ? holdersStep(tx, { courier, session }, locked, step)
      : refuseStranger(tx, courier, locked, step);
  });
  // Thrown only after the commit, because a refused step is stored too.
  if (isRefusal(outcome)) throw conflict(outcome, { order });
  return order;
}
