import { selectActiveOrders } from './orderSelectors.js';
import { selectPresenceOn, selectSignedIn } from './session.js';

export const selectDelivering = (state) => selectActiveOrders(state).length > 0;

/** The only time at which the courier's position is used. */
export const selectOnDuty = (state) =>
  selectSignedIn(state) && (selectPresenceOn(state) || selectDelivering(state));
