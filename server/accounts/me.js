import { lockCourier, toCourier } from '../couriers/couriers.js';
import { isDutyPhone } from '../couriers/dutyPhone.js';
import { findLastPresence, toPresenceSession } from '../couriers/presencePeriods.js';
import { findRow, updateRow } from '../db/rows.js';

export async function describeMe({ db, clock, settings, streets, learned, demoArea }, courier, phoneId) {
  const now = clock.now();
  const presence = await findLastPresence(db, courier, now);
  const { timeZone, currency, offerRadiusKm, dispatchPhone = null } = settings;
  return {
    courier: toCourier(courier),
    presence: presence?.endedAt === null ? toPresenceSession(presence, now) : null,
    presenceEndedBy: presence?.endedBy ?? null,
    isDutyPhone: isDutyPhone(courier, { phoneId }),
    service: {
      timeZone,
      currency,
      offerRadiusKm,
      dispatchPhone,
      pace: learned.paceOf(courier.id),
      mapCredit: streets.credit,
      demoArea,
    },
  };
}

export const readMe = async (service, courierId, phoneId) =>
  describeMe(service, await findRow(service.db, 'couriers', courierId), phoneId);

/** Each session keeps its own token, and the courier's is the duty phone's. */
const setPushToken = (service, session, pushToken) =>
  service.transactFor(session.courierId, async (tx) => {
    const courier = await lockCourier(tx, session.courierId);
    await tx.db
      .updateTable('sessions')
      .set({ pushToken })
      .where('tokenHash', '=', session.tokenHash)
      .execute();
    if (isDutyPhone(courier, session)) await updateRow(tx.db, 'couriers', courier.id, { pushToken });
  });

export async function updateMe(service, session, { pushToken }) {
  if (pushToken !== undefined) await setPushToken(service, session, pushToken);
  return readMe(service, session.courierId, session.phoneId);
}
