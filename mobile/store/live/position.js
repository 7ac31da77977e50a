import { isActive, metersBetween } from '@courier-delivery/rules';
import { recentFix, takeFix } from '../device/position.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { deviceChanged, selectMayLocate, selectPosition } from '../state/device.js';
import { selectNeedsRefill } from '../state/offerSelectors.js';
import { selectDelivering, selectOnDuty } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { refreshOffers } from '../sync/refresh.js';
import { every, runWhile, stopAll } from './jobs.js';

const REPORT_MS = 15_000;
const REFETCH_AFTER_METERS = 100;
const REFILL_MS = 2000;

const isDelivering = (state) => state.device.inFront && selectDelivering(state);
// On the screens of an order in hand no offer shows, so the list can wait until the courier leaves them.
const isChoosing = (state) =>
  state.device.inFront &&
  selectPresenceOn(state) &&
  !isActive(state.orders.byId[state.device.shownOrderId]?.status);

export const reportPosition = () =>
  accountThunk(async ({ call, dispatch }) => {
    const fix = dispatch(recentFix());
    if (!fix) return;
    const data = { lat: fix.lat, lon: fix.lon, accuracy: fix.accuracy, at: new Date(fix.at).toISOString() };
    await call({ method: 'post', url: '/me/position', data });
  });

function watchLocation(store, location) {
  // Android's offer to switch location on pauses the app, and so restarts the watch. Once is enough.
  let mayAsk = true;
  return runWhile(
    store,
    // A change of permission restarts the watch.
    (state) =>
      state.device.inFront && selectOnDuty(state) && selectMayLocate(state) && state.device.locationAccess,
    () => {
      // After a while with no fix, the courier may be anywhere.
      if (!store.dispatch(recentFix())) store.dispatch(deviceChanged({ position: null }));
      const stop = location.watch({ onFix: (fix) => store.dispatch(takeFix(fix)), mayAsk });
      mayAsk = false;
      return stop;
    },
  );
}

function refetchOffersOnMoving(store) {
  let fetchedAt;
  return runWhile(store, selectPosition, (position) => {
    if (fetchedAt && metersBetween(fetchedAt, position) < REFETCH_AFTER_METERS) return;
    fetchedAt = position;
    store.dispatch(refreshOffers());
  });
}

/** The position in front. For the rest of the duty, see outOfSight.js. */
export function followPosition(store, { location }) {
  const { dispatch } = store;
  return stopAll([
    watchLocation(store, location),
    runWhile(store, isDelivering, () => every(REPORT_MS, () => dispatch(reportPosition()))),
    runWhile(store, isChoosing, () => refetchOffersOnMoving(store)),
    runWhile(
      store,
      (state) => isChoosing(state) && !state.device.offline && selectNeedsRefill(state),
      () => every(REFILL_MS, () => dispatch(refreshOffers())),
    ),
  ]);
}
