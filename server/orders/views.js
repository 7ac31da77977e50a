import { isOver, pickupGate } from '../../rules/index.js';
import { MINUTE, toDecimal, toIso } from '../common/index.js';
import { readEvents, readReports } from './queries.js';

export const venuePoint = (order) => ({ lat: order.venueLat, lon: order.venueLon });

/** As much of a view as measuring the rides to an order's stops needs. */
export const outlineOf = (order) => ({
  id: order.id,
  status: order.status,
  venue: venuePoint(order),
  guestLat: order.guestLat,
  guestLon: order.guestLon,
});

export const deadlineOf = ({ acceptedAt, allowanceMinutes }) =>
  acceptedAt === null ? null : acceptedAt + allowanceMinutes * MINUTE;

export const itemsOf = (order) =>
  JSON.parse(order.itemsJson).map(({ id, name, quantity, grams, fragile }) => ({
    id,
    orderId: order.id,
    name,
    quantity,
    weightKg: grams / 1000,
    fragile,
  }));

/** Whether the courier has taken the order. One who is only assigned to it hasn't. */
export const isHeldBy = (order, courierId) => order.courierId === courierId && order.acceptedAt !== null;

/** What ties an order to the platform's own, and to those before and after a reissue. */
export const lineageOf = ({ externalId, formerExternalId, replaces, replacedBy }) => ({
  externalId: externalId ?? formerExternalId,
  ...(replaces && { replaces }),
  ...(replacedBy && { replacedBy }),
});

export const isRefusal = (outcome) => outcome !== 'advance' && outcome !== 'reached';

const pick = (row, columns) => Object.fromEntries(columns.map((column) => [column, row[column]]));

export const toReport = (report) => ({
  ...pick(report, ['id', 'orderId', 'courierId', 'reason', 'comment']),
  createdAt: toIso(report.madeAt),
  updatedAt: toIso(report.updatedAt),
});

/** Leaves out rows made after the order was read, so that a view always matches its version. */
const belongingTo = (order, rows) =>
  rows.filter((row) => row.orderId === order.id && row.orderVersion <= order.version);

/** The events that moved the order on, from accepted. */
export const advancesOf = (order, events) =>
  belongingTo(order, events).filter((event) => event.outcome === 'advance');

const GUEST_PLACE = ['guestAddress', 'guestLat', 'guestLon'];
export const GUEST_FIELDS = [...GUEST_PLACE, 'guestLabel', 'guestNote', 'guestPhone'];
export const guestDetails = (order) => pick(order, GUEST_FIELDS);
export const NO_GUEST = Object.fromEntries(GUEST_FIELDS.map((field) => [field, null]));

/** An offer says only where the guest is, and an order that is over says nothing of them. */
function guestForCourier(order) {
  if (isOver(order.status)) return {};
  return pick(order, order.status === 'available' ? GUEST_PLACE : GUEST_FIELDS);
}

/** Where the courier tapped their arrival at the stop at which they are. Its entrance may be some way from the pin. */
function arrivalPlaceOf(order, events) {
  const isAtDoor = order.status === 'at_guest' && order.door === 'here';
  if (!isAtDoor && order.status !== 'at_venue') return null;
  const arrival = belongingTo(order, events).findLast((event) =>
    isAtDoor
      ? event.at === order.triedAt && (event.door === 'here' || event.outcome === 'advance')
      : event.outcome === 'advance',
  );
  return arrival?.lat == null ? null : { lat: arrival.lat, lon: arrival.lon };
}

const NO_DOOR = { door: null, doorAt: null, triedAt: null };

function doorFieldsOf({ status, door, doorAt, triedAt }) {
  return status === 'at_guest' ? { door, doorAt: toIso(doorAt), triedAt: toIso(triedAt) } : NO_DOOR;
}

const toOrder = (order, { events, reports }, toEvent) => ({
  id: order.id,
  code: order.code,
  version: order.version,
  status: order.status,
  courierId: order.courierId,
  replaces: order.replaces,
  replacedBy: order.replacedBy,
  venueId: order.venueId,
  venue: {
    id: order.venueId,
    type: order.venueType,
    name: order.venueName,
    address: order.venueAddress,
    phone: order.venuePhone,
    ...venuePoint(order),
  },
  items: itemsOf(order),
  payout: toDecimal(order.payout, order.currency),
  settledPay: order.settledPay === null ? null : toDecimal(order.settledPay, order.currency),
  currency: order.currency,
  allowanceMinutes: order.allowanceMinutes,
  createdAt: toIso(order.createdAt),
  readyAt: toIso(order.readyAt),
  offerAt: toIso(order.offerAt),
  promisedAt: toIso(order.promisedAt),
  acceptedAt: toIso(order.acceptedAt),
  deadlineAt: toIso(deadlineOf(order)),
  endedAt: toIso(order.endedAt),
  ...doorFieldsOf(order),
  firstTriedAt: toIso(order.firstTriedAt),
  arrivalPlace: arrivalPlaceOf(order, events),
  events: advancesOf(order, events).map(toEvent),
  refusedEvents: belongingTo(order, events)
    .filter((event) => isRefusal(event.outcome) && !event.door && event.courierId === order.courierId)
    .map(toEvent),
  reports: belongingTo(order, reports)
    .filter((report) => report.deletedAt === null)
    .map(toReport),
});

const toStep = ({ id, status, at }) => ({ id, status, at: toIso(at) });

/** An order as a courier sees it, from its rows. With none it is an offer, the same for everyone. */
export const toCourierOrder = (order, { events = [], reports = [] } = {}) =>
  Object.assign(toOrder(order, { events, reports }, toStep), guestForCourier(order));

export async function viewOrdersAsCourier(db, orders, courierId) {
  const held = orders.filter((order) => order.courierId === courierId);
  const rows = { events: await readEvents(db, held), reports: await readReports(db, orders, courierId) };
  return orders.map((order) => toCourierOrder(order, rows));
}

export async function viewOrderAsCourier(db, order, courierId) {
  const [view] = await viewOrdersAsCourier(db, [order], courierId);
  return view;
}

const toStatusEvent = (event) => ({
  ...toStep(event),
  ...pick(event, ['orderId', 'courierId', 'lat', 'lon']),
  receivedAt: toIso(event.receivedAt),
  pendingSync: false,
  byDispatch: Boolean(event.byDispatch),
  ...(isRefusal(event.outcome) && { refusal: event.outcome }),
});

/** The check that came with the pickup, or else with the last pickup that was refused. */
function pickupCheckOf(order, events) {
  const checked = belongingTo(order, events).filter(
    (event) => event.pickupCheckJson && isHeldBy(order, event.courierId) && event.outcome !== 'reached',
  );
  const event = advancesOf(order, checked)[0] ?? checked.at(-1);
  if (!event) return null;
  const check = JSON.parse(event.pickupCheckJson);
  const { complete } = pickupGate({ items: itemsOf(order), check });
  return { orderId: order.id, ...check, completedAt: complete ? toIso(event.at) : null };
}

export async function viewOrdersAsDispatch(db, orders) {
  const rows = { events: await readEvents(db, orders), reports: await readReports(db, orders) };
  return orders.map((order) => ({
    ...toOrder(order, rows, toStatusEvent),
    ...(order.guestErasedAt === null ? guestDetails(order) : NO_GUEST),
    ...lineageOf(order),
    trackingToken: order.formerTrackingToken ?? order.trackingToken,
    pickupCheck: pickupCheckOf(order, rows.events),
  }));
}

export async function viewOrderAsDispatch(db, order) {
  const [view] = await viewOrdersAsDispatch(db, [order]);
  return view;
}
