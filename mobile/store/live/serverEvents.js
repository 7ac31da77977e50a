import pLimit from 'p-limit';
import { deviceChanged } from '../state/device.js';
import { selectSignedIn } from '../state/session.js';
import { loseOrder, receiveOrder } from '../sync/receive.js';
import { refreshAll, refreshOffers } from '../sync/refresh.js';
import { catchUp } from './catchUp.js';
import { runWhile, stopAll } from './jobs.js';

/** Returns the function that takes in one socket's events. */
function createEventHandler(dispatch) {
  const queue = pLimit(1);

  /** A flood asks again and again. On a slow link, one fetch after the one under way answers them all. */
  function refetchOffers() {
    if (queue.pendingCount === 0) queue(() => dispatch(refreshOffers()));
  }

  return (event) => {
    if (event.type === 'resync' && event.scope === 'available') {
      refetchOffers();
    } else if (event.type === 'resync') {
      dispatch(refreshAll());
    } else if (event.type === 'withdrawn') {
      dispatch(loseOrder(event.orderId, event.version, event.reason));
    } else if (event.order) {
      dispatch(receiveOrder(event.order));
    }
  };
}

const connect = (store) => (dispatch, getState, runtime) => {
  const socket = runtime.services.connectSocket({
    token: runtime.account.token,
    clock: runtime.services.clock,
    onTime: runtime.clock.observe,
    // Fetching after "ready" leaves no gap in which an event could be missed.
    onReady() {
      dispatch(deviceChanged({ socketUp: true }));
      dispatch(catchUp());
    },
    onEvent: createEventHandler(dispatch),
    // The fetch tells a lost network from an ended session.
    onDown({ sessionEnded }) {
      if (!getState().device.socketUp && !sessionEnded) return;
      dispatch(deviceChanged({ socketUp: false }));
      dispatch(refreshAll());
    },
  });
  return stopAll([
    runWhile(store, ({ device }) => device.inFront && !device.offline, socket.hurry),
    runWhile(store, ({ device }) => device.wakeUps, socket.hurry),
    socket.close,
    () => dispatch(deviceChanged({ socketUp: false })),
  ]);
};

export const followServerEvents = (store) =>
  runWhile(store, selectSignedIn, () => store.dispatch(connect(store)));
