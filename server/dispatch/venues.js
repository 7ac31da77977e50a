import { randomUUID } from 'node:crypto';
import { differences, lockRow, orNotFound, readPage, readWhere, updateRow } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { checkTrip } from './refusals.js';

const toVenue = ({ createdAt, ...venue }) => venue;

/** An order carries a copy of its venue, so that it is read with no joins and keeps the venue as it was. */
export const venueColumns = (venue) => ({
  venueType: venue.type,
  venueName: venue.name,
  venueAddress: venue.address,
  venuePhone: venue.phone,
  venueLat: venue.lat,
  venueLon: venue.lon,
});

/** Publishing takes this lock too, so no order is left with a copy from before a change. */
export const lockVenue = async ({ db }, id) => orNotFound(await lockRow(db, 'venues', id), 'venue');

export async function createVenue({ db, clock }, fields) {
  const venue = { id: randomUUID(), ...fields, phone: fields.phone ?? null, createdAt: clock.now() };
  await db.insertInto('venues').values(venue).execute();
  return toVenue(venue);
}

async function passOn(tx, venue, order) {
  const changes = differences(order, venueColumns(venue));
  if (!changes || order.endedAt !== null) return;
  if ('venueLat' in changes || 'venueLon' in changes) checkTrip(tx.settings, { ...order, ...changes }, 'lat');
  await reviseOrder(tx, order, changes, { type: 'changed', fields: ['venue'] });
}

/** Changes a venue, and the copies in its unfinished orders. */
export const updateVenue = (service, id, fields) =>
  service.transact(async (tx) => {
    const before = await lockVenue(tx, id);
    if (!differences(before, fields)) return toVenue(before);
    const venue = await updateRow(tx.db, 'venues', id, fields);
    for (const order of await readWhere(tx.db, 'orders', { venueId: id, endedAt: null })) {
      await passOn(tx, venue, await lockOrder(tx, order.id));
    }
    return toVenue(venue);
  });

export const listVenues = async ({ db }, page) => (await readPage(db, 'venues', page)).map(toVenue);
