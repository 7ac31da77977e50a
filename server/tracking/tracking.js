import { isActive, isTakeable } from '../../rules/index.js';
import { DAY, notFound, toIso } from '../common/index.js';
import { findRow, findWhere } from '../db/rows.js';
import { readEvents } from '../orders/queries.js';
import { isStranded } from '../orders/stranded.js';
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

/** The orders that reissues have replaced with this one, newest first. */
async function readForerunners(db, { replaces }) {
  if (!replaces) return [];
  const earlier = await findRow(db, 'orders', replaces);
  return [earlier, ...(await readForerunners(db, earlier))];
}

/** Whether a courier had taken the order before it was reissued, and it isn't assigned to them again. */
function needsNewCourier(order, forerunners) {
  const taken = forerunners.find(({ acceptedAt }) => acceptedAt !== null);
  return Boolean(taken) && taken.courierId !== order.courierId;
}

/** What is known of the order's way to its guest. Null if the order has changed since it was read. */
async function readOutlook(service, order, forerunners) {
  if (isActive(order.status)) return readProgress(service, order);
  if (!isTakeable(order.status)) return {};
  const now = service.clock.now();
  if (isStranded(order, now)) return { isStranded: true };
  return {
    ...(await forecastUntaken(service, order, now)),
    isUntaken: true,
    isReady: (order.readyAt ?? 0) <= now,
    needsNewCourier: needsNewCourier(order, forerunners),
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
function isLate({ status, promisedAt, firstTriedAt, endedAt }, { expectedAt, now }) {
  if (status === 'cancelled' || promisedAt === null) return false;
  return (firstTriedAt ?? endedAt ?? expectedAt ?? now) > promisedAt;
}

/** What a guest may know: no address, note, pay, report's comment or courier position. */
function toTracking(order, { outlook, history, placedAt, now }) {
  const { status } = order;
  const { etaAt = null, etaFrom = null, etaTo = null } = outlook;
  return {
    code: order.code,
    status,
    version: order.version,
    venueName: order.venueName,
    etaAt: toIso(etaAt),
    etaFrom: toIso(etaFrom),
    etaTo: toIso(etaTo),
    placedAt: toIso(placedAt),
    promisedAt: toIso(order.promisedAt),
    late: isLate(order, { ...outlook, now }),
    stopsBefore: outlook.stopsBefore ?? 0,
    situation: situationOf({ ...outlook, status }),
    courierLeft: outlook.hasLeftDoor ?? false,
    updatedAt: toIso(outlook.heardAt ?? order.statusChangedAt),
    history: history.map((step) => ({ status: step.status, at: toIso(step.at) })),
  };
}

/** The `order` that a token opens, and the `tracking` that its guest is given. */
export async function readTracked(service, token) {
  const order = await findTrackedOrder(service, token);
  const forerunners = await readForerunners(service.db, order);
  const outlook = await readOutlook(service, order, forerunners);
  if (!outlook) return readTracked(service, token);
  const history = await readHistory(service.db, order);
  const placedAt = (forerunners.at(-1) ?? order).createdAt;
  return { order, tracking: toTracking(order, { outlook, history, placedAt, now: service.clock.now() }) };
}

export async function readTracking(service, token) {
  const { tracking } = await readTracked(service, token);
  return tracking;
}
