import { z } from 'zod';
import { STATUSES, VENUE_TYPES } from '../../rules/index.js';
import { LIMITS } from '../common/limits.js';
import { address, amount, id, lat, lon, name, numeric, oneOf, storable } from '../http/fields.js';

export const newVenue = z.object({ type: oneOf(VENUE_TYPES), name, address, lat, lon });

const item = z.object({
  name,
  quantity: z.int().min(1).max(LIMITS.itemQuantity),
  weightKg: z.number().min(0).max(LIMITS.itemKilograms),
  fragile: z.boolean().default(false),
});

export const newOrder = z.object({
  venueId: id,
  guestLabel: name,
  guestAddress: address,
  guestLat: lat,
  guestLon: lon,
  guestNote: storable.trim().max(LIMITS.noteLength).nullish(),
  payout: amount,
  items: z.array(item).min(1).max(LIMITS.itemLines),
  courierId: id.nullish(),
  externalId: z.union([name, z.int().transform(String)], 'must be text or a whole number').nullish(),
});

export const page = z.object({
  limit: numeric(z.int().min(1).max(LIMITS.pageSize)).transform((limit) => limit ?? 100),
  after: id.optional().meta({ description: 'The id of the last entry of the page before' }),
});

export const orderPage = page.extend({
  status: z
    .union(
      [z.literal('').transform(() => undefined), oneOf(STATUSES)],
      `must be one of ${STATUSES.join(', ')}`,
    )
    .optional(),
});
