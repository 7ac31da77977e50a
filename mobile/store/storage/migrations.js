import { NO_COURSE } from '@courier-delivery/rules';

export const FORMAT = 3;
export const READABLE_FORMATS = [1, 2, 3];

/** By kind, what format 3 changes in a record's value. Format 2 only added fields and kinds of record. */
const TO_FORMAT_3 = {
  draft: (draft) => ({ ...draft, code: null }),
  entry: (entry) => (entry.dueAt ? { stepCount: 1, ...entry, courseBefore: NO_COURSE } : entry),
  order: (order) => ({ ...order, offerAt: order.createdAt, replaces: null }),
};

/** A record's value as today's format has it. */
export function upgradedValue(kind, value, format) {
  const upgrade = format < 3 && TO_FORMAT_3[kind];
  return upgrade ? upgrade(value) : value;
}

/** A record's id as today's format has it. Format 2 kept one draft for all orders. */
export function upgradedId({ kind, id, value }) {
  if (kind !== 'draft') return id;
  return value.reportId ?? value.orderId;
}
