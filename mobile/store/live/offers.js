import { isActive, metersBetween } from '@courier-delivery/rules';
import { selectPosition } from '../state/device.js';
import { selectNeedsRefill } from '../state/offerSelectors.js';
import { selectActiveOrders, selectAssignedOrders } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { refreshOffers, refreshOwnOrders } from '../sync/refresh.js';
import { every, runWhile, stopAll } from './jobs.js';

const REFETCH_AFTER_METERS = 100;
const REFILL_MS = 2000;

/** On the screens of an order in hand no offer shows, so the list can wait until the courier leaves them. */
function isChoosing(state) {
  const shownOrder = state.orders.byId[state.device.shownOrderId];
  return state.device.inFront && selectPresenceOn(state) && !isActive(shownOrder?.status);
}

const needsRefill = (state) => isChoosing(state) && !state.device.offline && selectNeedsRefill(state);

function isWorthRefetching(fetchedFrom, position) {
  if (!fetchedFrom) return true;
  const hasBecomePrecise = fetchedFrom.coarse && !position.coarse;
  return hasBecomePrecise || metersBetween(fetchedFrom, position) >= REFETCH_AFTER_METERS;
}

/** An offer is judged with the rides to the stops in hand, so both are measured from the same place. */
const measureAgain = () => (dispatch, getState) => {
  dispatch(refreshOffers());
  const ownOrders = [...selectActiveOrders(getState()), ...selectAssignedOrders(getState())];
  if (ownOrders.length > 0) dispatch(refreshOwnOrders());
};

function refetchOnMoving(store) {
  let fetchedFrom = null;
  return runWhile(store, selectPosition, (position) => {
    if (!isWorthRefetching(fetchedFrom, position)) return;
    fetchedFrom = position;
    store.dispatch(measureAgain());
  });
}

/** Keeps the Available list full, and the figures of both lists true to where the courier is. */
export function keepOffersCurrent(store) {
  return stopAll([
    runWhile(store, isChoosing, () => refetchOnMoving(store)),
    runWhile(store, needsRefill, () => every(REFILL_MS, () => store.dispatch(refreshOffers()))),
  ]);
}
