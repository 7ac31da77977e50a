import { stopsOf } from '@courier-delivery/rules';
import { createSelector } from '@reduxjs/toolkit';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { selectSignedIn } from '../state/session.js';
import { refreshAll } from '../sync/refresh.js';
import { runWhile } from './jobs.js';

const selectStopsInHand = createSelector([selectActiveOrders], (orders) =>
  orders.flatMap(stopsOf).map(({ order, point }) => `${order.id} ${point.lat} ${point.lon}`),
);

/** The server measures each order's rides to the stops in hand, so a new or moved stop needs them all again. */
export function refreshOnNewStops(store) {
  let known;
  const selectStops = (state) => selectSignedIn(state) && selectStopsInHand(state);
  return runWhile(store, selectStops, (stops) => {
    if (known && stops.some((stop) => !known.includes(stop))) store.dispatch(refreshAll());
    known = stops;
  });
}
