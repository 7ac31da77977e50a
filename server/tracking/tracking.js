import { isActive, isTakeable } from '../../rules/index.js';
import { DAY, notFound, toIso } from '../common/index.js';
import { findRow, findWhere } from '../db/rows.js';
import { readEvents } from '../orders/queries.js';
import { advancesOf } from '../orders/views.js';
import { readProgress } from './progress.js';
import { situationOf } from './situations.js';
import { forecastUntaken } from './untaken.js';

/** The order that a guest's token opens, until a day after it ends. A reissue moves the token to the successor. */
export async function findTrackedOrder({ db, clock }, token) {
  const order = await findWhere(db, 'orders', { trackingToken: token });
  if (!order || clock.now() >= (order.endedAt ?? Infinity) + DAY) throw notFound('tracking link');
  return order;
}

/** Whether a courier had taken the order before it was reissued, and it isn't assigned to them again. */
async function needsNewCourier(db, order) {
  let earlier = order;
  while (earlier.replaces) {
    earlier = await findRow(db, 'orders', earlier.replaces);
    if (earlier.acceptedAt !== null) return earlier.courierId !== order.courierId;
  }
  return false;
}

/** What is known of the order's way to its guest. Null if the order has changed since it was read. */
async function readOutlook(service, order) {
  if (isActive(order.status)) return readProgress(service, order);
  if (!isTakeable(order.status)) return {};
  return {
    ...(await forecastUntaken(service, order)),
    isUntaken: true,
    needsNewCourier: await needsNewCourier(service.db, order),
  };
}

/** Of the arrivals, the guest is shown only the latest at their own door. */
async function readHistory(db, order) {
  const steps = advancesOf(order, await readEvents(db, [order]))
    .map(({ status, at }) => ({ status, at: status === 'at_guest' ? order.triedAt : at }))
    .filter(({ at }) => at !== null);
  return order.status === 'cancelled' ? [...steps, { status: 'cancelled', at: order.endedAt }] : steps;
}

/** Whether the first arrival at the right door is after the promise. Until then the estimate or the clock decides. */
function isLate({ status, promisedAt, firstTriedAt, endedAt }, { etaAt, now }) {
  if (status === 'cancelled' || promisedAt === null) return false;
  return (firstTriedAt ?? endedAt ?? etaAt ?? now) > promisedAt;
}

/** What a guest may know: no address, note, pay, report's comment or courier position. */
function toTracking(order, { outlook, history, now }) {
  const { status } = order;
  const { etaAt = null, etaFrom = null, etaTo = null } = outlook;
  const isReady = order.readyAt === null || order.readyAt <= now;
  return {
    code: order.code,
    status,
    version: order.version,
    venueName: order.venueName,
    etaAt: toIso(etaAt),
    etaFrom: toIso(etaFrom),
    etaTo: toIso(etaTo),
    promisedAt: toIso(order.promisedAt),
    late: isLate(order, { etaAt, now }),
    stopsBefore: outlook.stopsBefore ?? 0,
    situation: situationOf({ ...outlook, status, isReady }),
    courierLeft: outlook.hasLeftDoor ?? false,
    updatedAt: toIso(outlook.heardAt ?? order.statusChangedAt),
    history: history.map((step) => ({ status: step.status, at: toIso(step.at) })),
  };
}

/** The `order` that a token opens, and the `tracking` that its guest is given. */
export async function readTracked(service, token) {
  const order = await findTrackedOrder(service, token);
  const outlook = await readOutlook(service, order);
  if (!outlook) return readTracked(service, token);
  const history = await readHistory(service.db, order);
  return { order, tracking: toTracking(order, { outlook, history, now: service.clock.now() }) };
}

export async function readTracking(service, token) {
  const { tracking } = await readTracked(service, token);
  return tracking;
}
