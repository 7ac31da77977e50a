import { isActive, isHeldUp, isTakeable } from '../../rules/index.js';
import { DAY, notFound, toIso } from '../common/index.js';
import { findWhere } from '../db/rows.js';
import { readEvents } from '../orders/queries.js';
import { deadlineOf, toCourierOrder } from '../orders/views.js';
import { readProgress } from './progress.js';

export const SITUATIONS = ['waiting_for_venue', 'guest_unreachable', 'finding_new_courier', 'no_news'];

/** The order that a guest's token opens, until a day after it ends. A reissue moves the token to the successor. */
export async function findTrackedOrder({ db, clock }, token) {
  const order = await findWhere(db, 'orders', { trackingToken: token });
  if (!order || clock.now() >= (order.endedAt ?? Infinity) + DAY) throw notFound('tracking link');
  return order;
}

function situationOf({ status, replaces, readyAt }, { view, isSilent }, now) {
  if (isTakeable(status) && replaces) return 'finding_new_courier';
  if (status === 'at_venue' && (readyAt > now || isHeldUp(view))) return 'waiting_for_venue';
  if (isHeldUp(view)) return 'guest_unreachable';
  return isSilent ? 'no_news' : null;
}

/** What a guest may know: no address, note, pay, report's comment or courier position. */
export async function describeTracking(service, order) {
  const progress = isActive(order.status)
    ? await readProgress(service, order)
    : { view: toCourierOrder(order, { events: await readEvents(service.db, [order]) }) };
  const { etaAt = null, etaFrom = null, etaTo = null, stopsBefore = 0, courierLeft = false } = progress;
  const cancellation =
    order.status === 'cancelled' ? [{ status: 'cancelled', at: toIso(order.endedAt) }] : [];
  return {
    code: order.code,
    status: order.status,
    version: order.version,
    venueName: order.venueName,
    etaAt: toIso(etaAt),
    etaFrom: toIso(etaFrom),
    etaTo: toIso(etaTo),
    late: etaAt !== null && etaAt > deadlineOf(order),
    stopsBefore,
    situation: situationOf(order, progress, service.clock.now()),
    courierLeft,
    updatedAt: toIso(progress.updatedAt ?? order.statusChangedAt),
    history: [...progress.view.events, ...cancellation].map(({ status, at }) => ({ status, at })),
  };
}

export const readTracking = async (service, token) =>
  describeTracking(service, await findTrackedOrder(service, token));
