import { findWhere, selectWhere, updateRow } from '../db/rows.js';
import { isInFuture, isOnDuty } from './position.js';
import { MAX_PRESENCE_MS } from './presencePeriods.js';

// A courier may be signed in on several phones. The duty phone is the one that they work with: only its
// positions count for guests and dispatch, and only its sign-out ends presence. Only their own acts move it.

export const isDutyPhone = (courier, session) => courier.dutyPhoneId === session.phoneId;

/** The duty phone's newest session that has neither ended nor expired. */
export const findDutySession = ({ db, now }, courier) =>
  selectWhere(db, 'sessions', { courierId: courier.id, phoneId: courier.dutyPhoneId, endedAt: null })
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();

async function handOver(tx, { courierId, phoneId, tokenHash }) {
  // The push token may have been set since this call's session was read.
  const stored = await findWhere(tx.db, 'sessions', { tokenHash });
  tx.emit({ type: 'dutyMoved', courierId });
  return { dutyPhoneId: phoneId, pushToken: stored?.pushToken ?? null, nextOrderId: null, nextOrderAt: null };
}

/** A sign-in takes the duty unless another phone is using it. Gives the locked courier's row as it then is. */
export async function takeDutyIfFree(tx, courier, session) {
  if (isDutyPhone(courier, session)) return courier;
  const isInUse = (await isOnDuty(tx, courier)) && (await findDutySession(tx, courier));
  return isInUse ? courier : updateRow(tx.db, 'couriers', courier.id, await handOver(tx, session));
}

/** A tap made offline may belong to a presence session that has been closed since. */
const noteInClosedPresence = ({ db }, { courierId, phoneId }, at) =>
  db
    .updateTable('presenceSessions')
    .set({ dutyPhoneId: phoneId, dutyClaimedAt: at })
    .where('courierId', '=', courierId)
    .where('startedAt', '>', at - MAX_PRESENCE_MS)
    .where('dutyClaimedAt', '<=', at)
    .where('endedAt', '>', at)
    .execute();

/**
 * The locked courier's columns to change when `session` sends a tap or a position of the time `at`. Null if
 * another phone keeps the duty.
 */
export async function dutyPhoneChanges(tx, courier, session, { isTap, at }) {
  const isInCurrentPresence = courier.presenceId !== null && at >= courier.presenceStartedAt;
  if (isTap && !isInCurrentPresence) await noteInClosedPresence(tx, session, at);

  const claimsDuty = isTap && (at >= courier.dutyClaimedAt || isInFuture(courier.dutyClaimedAt, tx.now));
  if (isDutyPhone(courier, session)) return { dutyClaimedAt: claimsDuty ? at : courier.dutyClaimedAt };
  return claimsDuty ? { ...(await handOver(tx, session)), dutyClaimedAt: at } : null;
}
