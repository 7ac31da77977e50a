import { isAtZero } from '../../rules/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { dutyPhoneChanges, isDutyPhone } from '../couriers/dutyPhone.js';
import { nextStopChanges } from '../couriers/nextStop.js';
import { isOnDuty, outranksStored, positionColumns } from '../couriers/position.js';
import { findRow, updateRow } from '../db/rows.js';

/** A position competes only with those of the same phone: another phone may be somewhere else. */
function positionChanges(tx, courier, session, position) {
  if (!position || isAtZero(position)) return {};
  const columns = positionColumns(tx, position);
  return !isDutyPhone(courier, session) || outranksStored(columns, courier, tx.now) ? columns : {};
}

/** The courier's row with them placed where the calling phone is. Nothing is stored. */
export const placedByPhone = (tx, courier, session, position) => ({
  ...courier,
  ...positionChanges(tx, courier, session, position),
});

/**
 * Stores what a call tells of the locked courier, if they are on duty and it is their duty phone's. Gives
 * their row as it then is.
 *
 * `news` is `{isTap?, at?, position?, nextOrderId?}`. Turning presence on, a take and a step are taps.
 */
export async function storeNews(tx, courier, session, news) {
  const { isTap = false, nextOrderId } = news;
  const at = Math.min(news.at ?? tx.now, tx.now);
  const position = news.position && { ...news.position, at: news.position.at ?? at };

  // A late tap still says which phone had the duty then.
  const onDuty = await isOnDuty(tx, courier);
  if (!onDuty && !isTap) return courier;
  const duty = await dutyPhoneChanges(tx, courier, session, { isTap, at });
  if (!duty) return courier;
  if (!onDuty) return updateRow(tx.db, 'couriers', courier.id, duty);

  const moved = positionChanges(tx, courier, session, position);
  const headed = await nextStopChanges(tx, { ...courier, ...duty }, { nextOrderId, at });
  tx.emit({ type: 'courierMoved', courierId: courier.id });
  return updateRow(tx.db, 'couriers', courier.id, { ...duty, ...moved, ...headed, heardAt: tx.now });
}

export function reportPosition(service, session, news) {
  async function store(tx) {
    const locked = await lockCourier(tx, session.courierId);
    const courier = await storeNews(tx, locked, session, news);
    return placedByPhone(tx, courier, session, news.position);
  }
  // The next position soon replaces one that a power cut has lost.
  return service.transactFor(session.courierId, store, { synced: false });
}

/** The courier's row for a list or one order, which is read from where the calling phone is. */
export const locateCaller = (service, session, position) =>
  position
    ? reportPosition(service, session, { position })
    : findRow(service.db, 'couriers', session.courierId);
