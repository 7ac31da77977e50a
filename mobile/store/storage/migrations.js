import { isPickedUp, NO_COURSE } from '@courier-delivery/rules';

export const FORMAT = 4;
export const READABLE_FORMATS = [1, 2, 3, 4];

/** By kind, what format 3 changes in a record's value. Format 2 only added fields and kinds of record. */
const TO_FORMAT_3 = {
  draft: (draft) => ({ ...draft, code: null }),
  entry: (entry) => (entry.dueAt ? { stepCount: 1, ...entry, courseBefore: NO_COURSE } : entry),
  order: (order) => ({ ...order, offerAt: order.createdAt, replaces: null }),
};

function courseInFormat4({ nextOrderId, isChosen, setOut, seen }) {
  const next = seen?.[nextOrderId];
  if (!next) return NO_COURSE;
  const stop = isPickedUp(next) ? { kind: 'handover', ...next.door } : { kind: 'pickup', ...next.counter };
  const nextStop = { ...stop, hasArrived: false };
  return { ...NO_COURSE, nextOrderId, nextStop, isChosen, setOut, basis: 'format 3' };
}

/** disk/formerDoors.js turns these into taps. */
const doorsAway = ({ arrivals }) =>
  Object.entries(arrivals)
    .filter(([, { door }]) => door && door !== 'here')
    .map(([orderId, { door }]) => ({ orderId, door: door === 'left' ? 'left' : 'returning' }));

function orderInFormat4(order) {
  const firstTriedAt = order.events.find(({ status }) => status === 'at_guest')?.at ?? null;
  const triedAt = order.status === 'at_guest' ? firstTriedAt : null;
  const door = triedAt && 'here';
  return { ...order, promisedAt: null, door, doorAt: triedAt, triedAt, firstTriedAt, arrivalPlace: null };
}

const TO_FORMAT_4 = {
  course: (course) => ({ ...courseInFormat4(course), formerDoors: doorsAway(course) }),
  entry: (entry) => (entry.dueAt ? { ...entry, courseBefore: courseInFormat4(entry.courseBefore) } : entry),
  order: orderInFormat4,
};

/** A record's value as today's format has it. */
export function upgradedValue(kind, value, format) {
  let upgraded = value;
  if (format < 3) upgraded = TO_FORMAT_3[kind]?.(upgraded) ?? upgraded;
  if (format < 4) upgraded = TO_FORMAT_4[kind]?.(upgraded) ?? upgraded;
  return upgraded;
}

/** A record's id as today's format has it. Format 2 kept one draft for all orders. */
export function upgradedId({ kind, id, value }) {
  if (kind !== 'draft') return id;
  return value.reportId ?? value.orderId;
}
