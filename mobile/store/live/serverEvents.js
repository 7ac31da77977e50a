import { deviceChanged } from '../device/slice.js';
import { noticeShown } from '../notices/slice.js';
import { loseOrder, receiveOrder } from '../orders/receive.js';
import { refreshAll } from '../refreshAll.js';
import { selectSignedIn } from '../session/slice.js';
import { catchUp } from './deviceEvents.js';
import { runWhile, stopAll } from './jobs.js';

const WITHDRAWALS = { taken: 'taken', assigned: 'taken', reassigned: 'reassigned', cancelled: 'cancelled' };

const applyEvent = (event) => (dispatch, getState) => {
  if (event.type === 'resync') {
    dispatch(refreshAll());
  } else if (event.type === 'withdrawn') {
    const order = getState().orders.byId[event.orderId];
    const reason = WITHDRAWALS[event.reason] ?? 'unavailable';
    if (order?.status === 'assigned') dispatch(noticeShown({ kind: reason, code: order.code }));
    dispatch(loseOrder(event.orderId, event.version, reason));
  } else if (event.order) {
    dispatch(receiveOrder(event.order));
  }
};

const connect = (store) => (dispatch, getState, runtime) => {
  const socket = runtime.services.connectSocket({
    token: runtime.account.token,
    // Fetching after "ready" leaves no gap in which an event could be missed.
    onReady() {
      dispatch(deviceChanged({ socketUp: true }));
      dispatch(catchUp());
    },
    onEvent: (event) => dispatch(applyEvent(event)),
    // The fetch tells a lost network from an ended session.
    onDown({ sessionEnded }) {
      if (!getState().device.socketUp && !sessionEnded) return;
      dispatch(deviceChanged({ socketUp: false }));
      dispatch(refreshAll());
    },
  });
  return stopAll([
    runWhile(store, ({ device }) => device.inFront && !device.offline, socket.hurry),
    socket.close,
    () => dispatch(deviceChanged({ socketUp: false })),
  ]);
};

export const followServerEvents = (store) =>
  runWhile(store, selectSignedIn, () => store.dispatch(connect(store)));
