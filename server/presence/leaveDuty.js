import { hashToken } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { isDutyPhone } from '../couriers/dutyPhone.js';
import { presenceBetween } from '../couriers/presencePeriods.js';
import { findWhere, updateRow } from '../db/rows.js';
import { closePresence, describeLastPresence } from './presence.js';

/** A person chose these ends, and no sign-out changes them. */
const CHOSEN_ENDS = ['courier', 'dispatch'];

/**
 * Ends the locked courier's presence session that was open at the time `at`, if `isSignedOut(presence)` says
 * that its last duty phone was signed out then. A sign-out made offline may find that session closed.
 */
export async function leaveDuty(tx, courier, at, isSignedOut) {
  const sessions = await presenceBetween(tx.db, courier, { start: at, end: at, now: tx.now });
  const presence = sessions.find(({ endedAt }) => endedAt === null || endedAt > at);
  if (!presence?.dutyPhoneId || CHOSEN_ENDS.includes(presence.endedBy) || !isSignedOut(presence)) return;
  const hasWorkedSince = presence.dutyClaimedAt > at && presence.dutyClaimedAt <= tx.now;
  if (hasWorkedSince) return;

  if (presence.id === courier.presenceId) await closePresence(tx, courier, 'sign_out');
  else tx.emit({ type: 'presenceChanged', courierId: courier.id });
  // The sign-out is the session's last tap, so none that claims an earlier time can shorten it further.
  const end = { endedAt: at, endedBy: 'sign_out', dutyClaimedAt: at };
  await updateRow(tx.db, 'presenceSessions', presence.id, end);
}

/** Gives the test of whether a sign-out that `session` passes on was that of a presence session's duty phone. */
async function judgePassedOn({ db, now }, courier, session, { at, token }) {
  if (!token) {
    const isStillHeard = (presence) => presence.endedAt === null && courier.heardAt > at;
    return (presence) => isDutyPhone(presence, session) || !isStillHeard(presence);
  }
  const tokenHash = hashToken(token);
  const signedOut = await findWhere(db, 'sessions', { tokenHash, courierId: courier.id });
  if (signedOut?.expiresAt > now) return (presence) => isDutyPhone(presence, signedOut);
  // An expired session is forgotten. It was on the caller's phone, or else named none.
  return (presence) => isDutyPhone(presence, session) || presence.dutyPhoneId === tokenHash;
}

/** Ends presence as an earlier session's sign-out would have, had it been sent. `session` itself stays open. */
export const passOnSignOut = (service, session, { signedOutAt, signedOutToken }) =>
  service.transactFor(session.courierId, async (tx) => {
    const at = Math.min(signedOutAt, tx.now);
    const courier = await lockCourier(tx, session.courierId);
    const isSignedOut = await judgePassedOn(tx, courier, session, { at, token: signedOutToken });
    await leaveDuty(tx, courier, at, isSignedOut);
    return describeLastPresence(tx, courier.id);
  });
