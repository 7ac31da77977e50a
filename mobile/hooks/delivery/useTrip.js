import { isActive, isTakeable, pickupStop, remainingStops } from '@courier-delivery/rules';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { selectOnDuty } from '../../store/state/orderSelectors';
import { findVisit, useVisits } from './usePlan';
import { useRoute } from './useRoute';

/** A cancelled order's one stop is the venue that its goods go back to. */
const stopsLeft = (order) =>
  isActive(order.status) || isTakeable(order.status) ? remainingStops(order) : [pickupStop(order)];

function visitsToShow(order, planned, plannedVisit) {
  const stops = stopsLeft(order);
  if (isTakeable(order.status)) return stops.map((stop, index) => ({ ...stop, number: index + 1 }));
  if (!isActive(order.status)) return stops;
  // A door that the courier has left is no part of the trip, and has no number.
  return plannedVisit ? planned : [...planned, stops[0]];
}

/**
 * What a map shows for an order: the `courier`, the order's next `stop` and its `plannedVisit`, if any, the ride
 * `toStop`, and the `visits` to pin. The ride `onward` to the guest is given if no other stop comes between.
 */
export function useTrip(order) {
  const courier = useSelector(selectPosition);
  const start = useSelector(({ device }) => device.routeStart);
  const mapCredit = useSelector(({ session }) => session.service?.mapCredit);
  const planned = useVisits();
  const [stop, following] = stopsLeft(order);
  const plannedVisit = findVisit(planned, stop);
  const visits = visitsToShow(order, planned, plannedVisit);
  const toStop = useRoute(courier, stop.point, start);
  const onward = useRoute(stop.point, visits.length === 2 ? following?.point : undefined);
  return { courier, stop, plannedVisit, visits, toStop, onward, mapCredit };
}

/** Why there may be no position: offDuty, denied, or else searching. */
export function useLocationState() {
  return useSelector((state) => {
    if (!selectOnDuty(state)) return 'offDuty';
    return state.device.locationDenied ? 'denied' : 'searching';
  });
}
