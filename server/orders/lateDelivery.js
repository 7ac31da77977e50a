import { isDutyPhone } from '../couriers/dutyPhone.js';
import { hasActiveOrder } from '../couriers/ordersInHand.js';
import { findRow, findWhere, updateRow } from '../db/rows.js';

/** When the session of the duty phone before this one was ended. Null if it wasn't. */
async function readFormerSignOut(db, courierId) {
  const former = await db
    .selectFrom('formerDutyPhones as phone')
    .leftJoin('sessions', 'sessions.tokenHash', 'phone.tokenHash')
    .select('sessions.endedAt')
    .where('phone.courierId', '=', courierId)
    .where('phone.tokenHash', 'is not', null)
    .orderBy('phone.replacedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return former?.endedAt ?? null;
}

/** By sending an old tap, `session` has taken the duty over, unless the duty phone had made a newer one. */
async function readDutySignOut(db, session) {
  const courier = await findRow(db, 'couriers', session.courierId);
  if (isDutyPhone(courier, session)) return readFormerSignOut(db, courier.id);
  const dutySession = await findWhere(db, 'sessions', { tokenHash: courier.dutyTokenHash });
  return courier.dutySignedOutAt ?? dutySession?.endedAt ?? null;
}

/**
 * For a Delivered that an earlier session left in the outbox, and that `session` sends, perhaps a day later.
 * A sign-out that waited for that order must still count, so it is handed back to presence/leaveDuty.js.
 * The courier is locked.
 */
export async function resumeFormerSignOut({ db }, session) {
  const { courierId, createdAt } = session;
  const signedOutAt = await readDutySignOut(db, session);
  if (signedOutAt === null || signedOutAt > createdAt || (await hasActiveOrder(db, courierId))) return;
  await updateRow(db, 'couriers', courierId, { dutySignedOutAt: signedOutAt });
}
