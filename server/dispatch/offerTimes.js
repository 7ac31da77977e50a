import { isTakeable } from '../../rules/index.js';
import { MINUTE } from '../common/index.js';
import { isStranded } from '../orders/stranded.js';

/** An order is offered a set time before it is ready, or now if that moment has passed. */
export function timeOffer(settings, readyAt, now) {
  const earliest = (readyAt ?? now) - Math.round(settings.offerLeadMinutes * MINUTE);
  return { offerAt: Math.max(earliest, now), heldBack: Number(earliest > now) };
}

/** An offer that stays open keeps its opening time. */
function newOpening({ settings, now }, order, readyAt) {
  const timing = timeOffer(settings, readyAt, now);
  const staysOpen = order.offerAt <= now && !timing.heldBack;
  // One that is due at once is still marked as held back, until its opening is logged.
  return staysOpen ? {} : { offerAt: timing.offerAt, heldBack: 1 };
}

/** The columns that change with a corrected `readyAt`. */
export function retimeOffer(tx, order, readyAt) {
  if (!isTakeable(order.status)) return {};
  const opening = newOpening(tx, order, readyAt);
  const staysStranded = isStranded({ ...order, ...opening, readyAt }, tx.now);
  return staysStranded ? opening : { ...opening, untakenLogged: 0 };
}
