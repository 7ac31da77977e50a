import { isActive, isTakeable, pickupStop, remainingStops } from '@courier-delivery/rules';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { selectOnDuty } from '../../store/state/orderSelectors';
import { assessOnce, useTripForOffers } from '../offers/useAssessment';
import { findVisit, useVisits } from './usePlan';
import { useStreetRoute } from './useStreetRoute';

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

/** The trip as it would be with an offer in it, or null unless it would join other orders. */
function useVisitsWithOffer(order) {
  const trip = useDeferredValue(useTripForOffers());
  const visits = isTakeable(order.status) ? assessOnce(order, trip).verdict?.visits : null;
  if (!visits?.some(({ orders }) => orders.some(({ id }) => id !== order.id))) return null;
  return visits.map((visit) => ({ ...visit, isOffered: visit.orders.some(({ id }) => id === order.id) }));
}

/**
 * What a map shows for an order: the `courier`, the order's next `stop` and its `plannedVisit`, if any, the ride
 * `toStop`, and the `visits` to pin. The ride `onward` to the guest is given if no other stop comes between.
 * If the order is an offer that `joinsTrip`, the visits are the whole trip's, and each says if it `isOffered`.
 */
export function useTrip(order) {
  const courier = useSelector(selectPosition);
  const start = useSelector(({ device }) => device.routeStart);
  const mapCredit = useSelector(({ session }) => session.service?.mapCredit);
  const planned = useVisits();
  const [stop, following] = stopsLeft(order);
  const plannedVisit = findVisit(planned, stop);
  const withOffer = useVisitsWithOffer(order);
  const visits = withOffer ?? visitsToShow(order, planned, plannedVisit);
  const toStop = useStreetRoute(courier, stop.point, start);
  const onward = useStreetRoute(stop.point, visits.length === 2 ? following?.point : undefined);
  return { courier, stop, plannedVisit, visits, joinsTrip: withOffer !== null, toStop, onward, mapCredit };
}

/** Why there may be no position: offDuty, denied, or else searching. */
export function useLocationState() {
  return useSelector((state) => {
    if (!selectOnDuty(state)) return 'offDuty';
    return state.device.locationDenied ? 'denied' : 'searching';
  });
}
