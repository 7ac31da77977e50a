import { lockCourier } from '../couriers/couriers.js';
import { forgetPositionOffDuty } from '../couriers/position.js';

/**
 * Dispatch may have ended the last order that kept its holder on duty. This locks the courier, so it follows the
 * change's own transaction.
 */
export async function reviewHolder(service, { courierId, acceptedAt }) {
  if (acceptedAt === null) return;
  await service.transactFor(courierId, async (tx) =>
    forgetPositionOffDuty(tx, await lockCourier(tx, courierId)),
  );
}
