import { isTakeable } from '../../rules/index.js';
import { MINUTE } from '../common/index.js';

/** An order is offered a set time before it is ready, or now if that moment has passed. */
export function timeOffer(settings, readyAt, now) {
  const earliest = (readyAt ?? now) - Math.round(settings.offerLeadMinutes * MINUTE);
  return { offerAt: Math.max(earliest, now), heldBack: Number(earliest > now) };
}

/** The columns that change with a corrected `readyAt`. An offer that stays open keeps its opening time. */
export function retimeOffer({ settings, now }, order, readyAt) {
  const timing = timeOffer(settings, readyAt, now);
  const staysOpen = order.offerAt <= now && !timing.heldBack;
  if (staysOpen || !isTakeable(order.status)) return {};
  // One that is due at once is still marked as held back, until its opening is logged.
  return { offerAt: timing.offerAt, heldBack: 1 };
}
