import { z } from 'zod';
import { STATUSES, VENUE_TYPES } from '../../rules/index.js';
import { LIMITS } from '../common/limits.js';
import {
  address,
  amount,
  id,
  instant,
  lat,
  lon,
  name,
  numeric,
  oneOf,
  only,
  optional,
  phone,
  storable,
} from '../http/fields.js';

export const newVenue = z.object({
  type: oneOf(VENUE_TYPES),
  name,
  address,
  lat,
  lon,
  phone: optional(phone),
});

const item = z.object({
  name,
  quantity: z.int().min(1).max(LIMITS.itemQuantity),
  weightKg: z.number().min(0).max(LIMITS.itemKilograms),
  fragile: optional(z.boolean()),
});

export const newOrder = z.object({
  venueId: id,
  guestLabel: name,
  guestAddress: address,
  guestLat: lat,
  guestLon: lon,
  guestNote: optional(storable.trim().max(LIMITS.noteLength)),
  guestPhone: optional(phone),
  readyAt: optional(instant),
  payout: amount,
  items: z.array(item).min(1).max(LIMITS.itemLines),
  courierId: optional(id),
  externalId: optional(z.union([name, z.int().transform(String)], 'must be text or a whole number')),
});

export const page = only({
  limit: numeric(z.int().min(1).max(LIMITS.pageSize)).transform((limit) => limit ?? 100),
  after: optional(id).meta({ description: 'The id of the last entry of the page before' }),
});

export const orderPage = page.extend({
  status: z
    .union(
      [z.literal('').transform(() => undefined), oneOf(STATUSES)],
      `must be one of ${STATUSES.join(', ')}`,
    )
    .optional(),
});
