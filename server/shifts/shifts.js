import { randomUUID } from 'node:crypto';
import { monthSpan } from '../common/calendar.js';
import { HOUR, invalid, LIMITS, toIso } from '../common/index.js';
import { findRow, orNotFound, selectWhere } from '../db/rows.js';

const toShift = (shift) => ({ ...shift, startAt: toIso(shift.startAt), endAt: toIso(shift.endAt) });

export async function createShift({ db }, fields) {
  const length = fields.endAt - fields.startAt;
  if (length <= 0) throw invalid('endAt', 'must be after startAt');
  if (length > LIMITS.shiftMs) {
    throw invalid('endAt', `must be within ${LIMITS.shiftMs / HOUR} hours of startAt`);
  }
  orNotFound(await findRow(db, 'couriers', fields.courierId), 'courier');
  const shift = { id: randomUUID(), ...fields };
  await db.insertInto('shifts').values(shift).execute();
  return toShift(shift);
}

export async function deleteShift({ db }, id) {
  const shift = await db.deleteFrom('shifts').where('id', '=', id).returningAll().executeTakeFirst();
  return toShift(orNotFound(shift, 'shift'));
}

/** With no `courierId`, everybody's. */
export async function shiftsBetween({ db }, courierId, { start, end }) {
  const shifts = await selectWhere(db, 'shifts', { courierId })
    // The longest shift bounds how far back the index must be read.
    .where('startAt', '>', start - LIMITS.shiftMs)
    .where('startAt', '<', end)
    .where('endAt', '>', start)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return shifts.map(toShift);
}

export const listShifts = (service, courierId, month) =>
  shiftsBetween(service, courierId, monthSpan(month, service.settings.timeZone));
