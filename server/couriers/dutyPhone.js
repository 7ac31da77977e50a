import { MINUTE } from '../common/index.js';
import { findWhere, selectWhere, updateRow } from '../db/rows.js';
import { isInFuture } from './position.js';

// A courier may be signed in on several phones. The duty phone is the session that they work with: only its
// positions count for guests and dispatch, and only its sign-out ends presence.

const SILENCE_MS = 5 * MINUTE;

export const isDutyPhone = (courier, session) => courier.dutyTokenHash === session.tokenHash;

/** The duty phone at the time `at`, as `{tokenHash, heardAt, replacedAt}`. Its `tokenHash` is null if unknown. */
export async function findDutyPhoneAt(db, courier, at) {
  const former = await selectWhere(db, 'formerDutyPhones', { courierId: courier.id })
    .where('replacedAt', '>', at)
    .orderBy('replacedAt')
    .limit(1)
    .executeTakeFirst();
  return former ?? { tokenHash: courier.dutyTokenHash, heardAt: courier.dutyHeardAt, replacedAt: null };
}

/**
 * Sessions on one phone share its outbox, so taps that one sent from after its sign-out at `at` were another's.
 * Makes the duty phone unknown for that time, and gives the locked courier's row as it then is.
 */
export async function disownLaterTaps({ db }, courier, tokenHash, at) {
  await db
    .updateTable('formerDutyPhones')
    .set({ tokenHash: null })
    .where('courierId', '=', courier.id)
    .where('tokenHash', '=', tokenHash)
    .where('heardAt', '>', at)
    .execute();
  const claimedLater = courier.dutyTokenHash === tokenHash && courier.dutyClaimedAt > at;
  return claimedLater ? updateRow(db, 'couriers', courier.id, { dutyTokenHash: null }) : courier;
}

/** Whether the duty phone is gone, or was already silent when `session` signed in and has been for a while. */
async function isReplacedBy({ db, now }, courier, session) {
  const duty = await findWhere(db, 'sessions', { tokenHash: courier.dutyTokenHash, endedAt: null });
  if (!duty || duty.expiresAt <= now) return true;
  return session.createdAt > courier.dutyHeardAt && now - courier.dutyHeardAt >= SILENCE_MS;
}

async function takeOver({ db, now }, courier, session, at) {
  const addFormer = (phone) =>
    db
      .insertInto('formerDutyPhones')
      .values({ courierId: courier.id, ...phone })
      .execute();
  if (courier.dutyHeardAt !== null) {
    await addFormer({ tokenHash: courier.dutyTokenHash, heardAt: courier.dutyHeardAt, replacedAt: at });
  }
  // A tap from before this sign-in was left in the outbox by some earlier session, which had the duty meanwhile.
  if (at < session.createdAt) await addFormer({ tokenHash: null, heardAt: at, replacedAt: now });
  return { dutyTokenHash: session.tokenHash, dutyClaimedAt: at, dutyHeardAt: at, dutySignedOutAt: null };
}

/**
 * The locked courier's columns to change when `session` sends a tap or a position of the time `at`. Null if
 * another phone keeps the duty.
 */
export async function dutyPhoneChanges(tx, courier, session, { isTap, at }) {
  const isNewerThan = (storedAt) => at >= storedAt || isInFuture(storedAt, tx.now);
  const claimsDuty = isTap && isNewerThan(courier.dutyClaimedAt);
  if (isDutyPhone(courier, session)) {
    return {
      dutyClaimedAt: claimsDuty ? at : courier.dutyClaimedAt,
      dutyHeardAt: isNewerThan(courier.dutyHeardAt) ? at : courier.dutyHeardAt,
    };
  }
  if (claimsDuty) return takeOver(tx, courier, session, at);
  if (!isTap && (await isReplacedBy(tx, courier, session))) return takeOver(tx, courier, session, tx.now);
  return null;
}
