import { hasActiveOrder } from '../couriers/ordersInHand.js';
import { updateRow } from '../db/rows.js';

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

/**
 * For a Delivered that an earlier session left in the outbox. By sending it, perhaps a day later, `session` has
 * taken the duty over. A sign-out that was waiting for that order must still count, so it is handed back to
 * presence/leaveDuty.js. The courier is locked.
 */
export async function resumeFormerSignOut({ db }, session) {
  const { courierId, createdAt } = session;
  const signedOutAt = await readFormerSignOut(db, courierId);
  if (signedOutAt === null || signedOutAt > createdAt || (await hasActiveOrder(db, courierId))) return;
  await updateRow(db, 'couriers', courierId, { dutySignedOutAt: signedOutAt });
}
