import { z } from 'zod';
import { DOOR_STATES, REPORT_REASONS, STATUSES, VENUE_TYPES } from '../../rules/index.js';
import { CONFLICT_CODES } from '../common/index.js';

// The shapes of replies. They make the OpenAPI description, and the tests hold every reply to them.

export const record = (id, shape) => z.strictObject(shape).meta({ id });
const string = z.string();
const number = z.number();
const integer = z.int();
const boolean = z.boolean();
export const time = z.iso.datetime();
export const decimal = string.regex(/^\d+(\.\d+)?$/);
const status = z.enum(STATUSES);
const door = z.enum(DOOR_STATES);
const point = { lat: number, lon: number };

export const Done = record('Done', { ok: z.literal(true) });

export const Courier = record('Courier', {
  id: string,
  login: string,
  displayName: string,
  zoneId: string,
  active: boolean,
  pushToken: string.nullable(),
});

export const PresenceSession = record('PresenceSession', {
  id: string,
  courierId: string,
  startedAt: time,
  endedAt: time.nullable(),
  minutes: integer,
});

export const Venue = record('Venue', {
  id: string,
  type: z.enum(VENUE_TYPES),
  name: string,
  address: string,
  phone: string.nullish(),
  ...point,
});

export const ProblemReport = record('ProblemReport', {
  id: string,
  orderId: string,
  courierId: string,
  reason: z.enum(REPORT_REASONS),
  comment: string,
  createdAt: time,
  updatedAt: time,
});

const OrderItem = record('OrderItem', {
  id: string,
  orderId: string,
  name: string,
  quantity: integer,
  weightKg: number,
  fragile: boolean,
});

const Step = record('Step', { id: string, status, at: time });

export const Order = record('Order', {
  id: string,
  code: string,
  version: integer,
  status,
  courierId: string.nullable(),
  replaces: string.nullable(),
  replacedBy: string.nullable(),
  venueId: string,
  venue: Venue,
  items: z.array(OrderItem),
  guestLabel: string.optional(),
  guestAddress: string.optional(),
  guestLat: number.optional(),
  guestLon: number.optional(),
  guestNote: string.nullish(),
  guestPhone: string.nullish(),
  payout: decimal,
  settledPay: decimal.nullable(),
  currency: string,
  allowanceMinutes: integer,
  createdAt: time,
  readyAt: time.nullable(),
  offerAt: time,
  promisedAt: time.nullable(),
  acceptedAt: time.nullable(),
  deadlineAt: time.nullable(),
  endedAt: time.nullable(),
  door: door.nullable(),
  doorAt: time.nullable(),
  triedAt: time.nullable(),
  firstTriedAt: time.nullable(),
  arrivalPlace: z.strictObject(point).nullable(),
  events: z.array(Step),
  refusedEvents: z.array(Step),
  reports: z.array(ProblemReport),
  // Not versioned: see rules/distances.js.
  toVenueMeters: integer.nullish(),
  toGuestMeters: integer.optional(),
  estimated: boolean.optional(),
  legs: z.looseObject({}).optional(),
  venueWaitSeconds: number.optional(),
});

const StatusEvent = record('StatusEvent', {
  ...Step.shape,
  orderId: string,
  courierId: string,
  receivedAt: time,
  lat: number.nullable(),
  lon: number.nullable(),
  pendingSync: z.literal(false),
  byDispatch: boolean,
  refusal: z.enum(CONFLICT_CODES).optional(),
});

export const DispatchOrder = record('DispatchOrder', {
  ...Order.shape,
  // Null once the guest has been erased.
  guestLabel: string.nullable(),
  guestAddress: string.nullable(),
  guestLat: number.nullable(),
  guestLon: number.nullable(),
  externalId: string.nullable(),
  trackingToken: string,
  events: z.array(StatusEvent),
  refusedEvents: z.array(StatusEvent),
  pickupCheck: z
    .strictObject({
      orderId: string,
      checkedItemIds: z.array(string),
      packageIntact: boolean,
      completedAt: time.nullable(),
    })
    .nullable(),
});

export const Event = record('Event', {
  id: string,
  type: z.enum([
    'status',
    'offered',
    'untaken',
    'no_news',
    'overdue',
    'door',
    'changed',
    'refused_step',
    'report',
  ]),
  at: time,
  orderId: string,
  externalId: string.nullable(),
  version: integer,
  status,
  courierId: string.nullable(),
  replaces: string.optional(),
  replacedBy: string.optional(),
  byDispatch: z.literal(true).optional(),
  door: door.optional(),
  fields: z.array(string).optional(),
  step: Step.extend({ refusal: z.enum(CONFLICT_CODES) }).optional(),
  report: ProblemReport.extend({ deletedAt: time.nullable() }).optional(),
});

export const Refusal = record('Refusal', {
  code: string,
  message: string,
  field: string.optional(),
  retryAfter: integer.optional(),
  reason: z.literal('inactive').optional(),
  endedBecause: z.literal('password_changed').optional(),
  order: z.union([Order, DispatchOrder]).optional(),
});
