import { MAX_OFFERS_LISTED, metersBetween } from '@courier-delivery/rules';
import { recentFix, takeFix } from '../device/position.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { deviceChanged, selectPosition } from '../state/device.js';
import { selectKnownOffers } from '../state/offerSelectors.js';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { refreshOffers } from '../sync/refresh.js';
import { every, runWhile, stopAll } from './jobs.js';

const REPORT_MS = 15_000;
const REFETCH_AFTER_METERS = 100;
const REFILL_MS = 2000;

const isDelivering = (state) => state.device.inFront && selectActiveOrders(state).length > 0;
const isChoosing = (state) => state.device.inFront && selectPresenceOn(state);

const reportPosition = () =>
  accountThunk(async ({ call, dispatch }) => {
    const fix = dispatch(recentFix());
    if (fix)
      await call({
        method: 'post',
        url: '/me/position',
        data: { ...fix, at: new Date(fix.at).toISOString() },
      });
  });

function watchLocation(store, location) {
  // After a while out of sight, the courier may be anywhere.
  if (!store.dispatch(recentFix())) store.dispatch(deviceChanged({ position: null }));
  return location.watch({
    onFix: (point) => store.dispatch(takeFix(point)),
    onPermission: (granted) => store.dispatch(deviceChanged({ locationDenied: !granted })),
  });
}

function refetchOffersOnMoving(store) {
  let fetchedAt;
  return runWhile(store, selectPosition, (position) => {
    if (fetchedAt && metersBetween(fetchedAt, position) < REFETCH_AFTER_METERS) return;
    fetchedAt = position;
    store.dispatch(refreshOffers());
  });
}

/** Offers beyond the listed ones can move up, and a flood of new ones is cut back to the nearest. */
function needsRefill(state) {
  const known = selectKnownOffers(state).length;
  return (state.offers.cutShort && known < MAX_OFFERS_LISTED) || known > 2 * MAX_OFFERS_LISTED;
}

/** Location is used only while the app is in front, and only while the courier is working. */
export function followPosition(store, { location }) {
  const { dispatch } = store;
  return stopAll([
    runWhile(
      store,
      // A change of permission restarts the watch.
      (state) => (isDelivering(state) || isChoosing(state)) && { denied: state.device.locationDenied },
      () => watchLocation(store, location),
    ),
    runWhile(store, isDelivering, () => every(REPORT_MS, () => dispatch(reportPosition()))),
    runWhile(store, isChoosing, () => refetchOffersOnMoving(store)),
    runWhile(
      store,
      (state) => isChoosing(state) && !state.device.offline && needsRefill(state),
      () => every(REFILL_MS, () => dispatch(refreshOffers())),
    ),
  ]);
}
