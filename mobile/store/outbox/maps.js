import { hasArrived, planTrip } from '@courier-delivery/rules';
import { openInMaps } from '../device/links.js';
import { selectTrip } from '../state/trip.js';
import { chooseNextStop } from './taps.js';

/** Asking the way to the stop of an order in hand makes it the next, unless the courier is at a door or counter. */
export const openStopInMaps = (stop) => (dispatch, getState, runtime) => {
  const { stops } = planTrip({ ...selectTrip(getState()), now: runtime.clock.now() });
  const isAtStop = stops.some(({ order, isReached }) => isReached && hasArrived(order));
  if (!isAtStop) dispatch(chooseNextStop(stop.order.id));
  return dispatch(openInMaps(stop.point));
};
