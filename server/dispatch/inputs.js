import { z } from 'zod';
import { STATUSES, VENUE_TYPES } from '../../rules/index.js';
import { credentials, newPassword } from '../accounts/passwords.js';
import { LIMITS } from '../common/index.js';
import * as field from '../http/index.js';
import { DispatchOrder, Venue } from '../http/index.js';

const { address, amount, clearable, id, instant, lat, lon, name, oneOf, only, optional, phone } = field;

// `whenBlank` says what a blank means in a field that a record can do without: `optional` or `clearable`.
const venueFields = (whenBlank) => ({
  type: oneOf(VENUE_TYPES),
  name,
  address,
  lat,
  lon,
  phone: whenBlank(phone),
});

export const newVenue = z.object(venueFields(optional));
export const venuePatch = field.patchOf(venueFields(clearable), Venue);

const item = z.object({
  name,
  quantity: z.int().min(1).max(LIMITS.itemQuantity),
  weightKg: z.number().min(0).max(LIMITS.itemKilograms),
  fragile: optional(z.boolean()),
});

const correctable = (whenBlank) => ({
  guestLabel: name,
  guestAddress: address,
  guestLat: lat,
  guestLon: lon,
  guestNote: whenBlank(field.storable.trim().max(LIMITS.noteLength)),
  guestPhone: whenBlank(phone),
  readyAt: whenBlank(instant),
  promisedAt: whenBlank(instant),
  payout: amount,
});

const orderFields = (whenBlank) => ({
  venueId: id,
  ...correctable(whenBlank),
  items: z.array(item).min(1).max(LIMITS.itemLines),
  courierId: optional(id),
});

const externalId = optional(z.union([name, z.int().transform(String)], 'must be text or a whole number'));

export const newOrder = z.object({ ...orderFields(optional), externalId });
export const overrides = only(orderFields(clearable)).partial();
export const patch = field.patchParts(
  { ...correctable(clearable), version: optional(z.int()) },
  DispatchOrder,
);
export const assignee = z.object({ courierId: id });
export const settlement = z.object({ amount });
export const step = z.object({ status: oneOf(STATUSES), at: optional(instant) });

export const courierFields = {
  login: credentials.login,
  password: newPassword,
  displayName: name,
  zoneId: name,
  active: z.boolean(),
};
export const newShift = z.object({ courierId: id, startAt: instant, endAt: instant, zoneId: name });

const after = (schema) => optional(schema).meta({ description: 'The last id of the page before' });
const limit = field.numeric(z.int().min(1).max(LIMITS.pageSize)).transform((given) => given ?? 100);
const eventId = z.string().regex(/^\d{1,16}$/, "must be an event's id");

export const page = only({ limit, after: after(id) });
export const eventPage = only({ limit, after: after(eventId.transform(Number)) });
const orderFilters = {
  status: optional(oneOf(STATUSES)),
  courierId: optional(id),
  externalId,
  code: optional(name.toUpperCase()),
};
export const orderPage = only({ ...page.shape, ...orderFilters });
