import { toCourier } from '../couriers/couriers.js';
import { openPresenceOf, toPresenceSession } from '../couriers/presencePeriods.js';
import { findRow, updateRow } from '../db/rows.js';

export function describeMe({ clock, settings, streets, learned, demoArea }, courier) {
  const now = clock.now();
  const presence = openPresenceOf(courier, now);
  const { timeZone, currency, offerRadiusKm, dispatchPhone = null } = settings;
  return {
    courier: toCourier(courier),
    presence: presence && toPresenceSession(presence, now),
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

export const readMe = async (service, courierId) =>
  describeMe(service, await findRow(service.db, 'couriers', courierId));

export async function updateMe(service, { courierId, tokenHash }, { pushToken }) {
  const store = ({ db }) => updateRow(db, 'couriers', courierId, { pushToken, pushTokenOwner: tokenHash });
  if (pushToken !== undefined) await service.transactFor(courierId, store);
  return readMe(service, courierId);
}
