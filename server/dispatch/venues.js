import { randomUUID } from 'node:crypto';
import { readPage } from '../db/rows.js';

const toVenue = ({ createdAt, ...venue }) => venue;

export async function createVenue({ db, clock }, fields) {
  const venue = { id: randomUUID(), ...fields, phone: fields.phone ?? null, createdAt: clock.now() };
  await db.insertInto('venues').values(venue).execute();
  return toVenue(venue);
}

export const listVenues = async ({ db }, page) => (await readPage(db, 'venues', page)).map(toVenue);
