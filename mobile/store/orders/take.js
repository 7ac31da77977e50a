import { isActive, isTakeable } from '@courier-delivery/rules';
import { WAITS } from '../../constants/waits.js';
import { backoffMs } from '../../utils/backoff.js';
import { nextOrderIdAfterTake } from '../device/course.js';
import { recentCoordinates } from '../device/position.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { noticeShown, ownershipNoted } from '../state/notices.js';
import { takingChanged } from '../state/orders.js';
import { nextStopReported, selectAwaitsStep } from '../state/trip.js';
import { refreshProfile } from '../sync/profile.js';
import { loseOrder, receiveOrder } from '../sync/receive.js';
import { lookUpOrder, refreshOwnOrders } from '../sync/refresh.js';
import { termsOf } from '../sync/setbacks.js';

const ATTEMPT_TIMEOUT_MS = 5000;
/** After these refusals, the order's new state tells the courier why. */
const SELF_EXPLAINING = ['already_taken', 'cancelled', 'not_found'];

const sayNotTaken = (orderId) => (dispatch, getState) =>
  dispatch(noticeShown({ kind: 'notTaken', code: getState().orders.byId[orderId]?.code }));

const explainRefusal = (orderId, { code, order }) =>
  accountThunk(async ({ dispatch, getState }) => {
    if (order) await dispatch(receiveOrder(order));
    if (code === 'order_limit') {
      dispatch(noticeShown({ kind: 'orderLimit' }));
      await dispatch(refreshOwnOrders());
    } else if (code === 'presence_off') {
      dispatch(noticeShown({ kind: 'presenceOff' }));
      await dispatch(refreshProfile());
    } else if (code === 'pay_cut' || code === 'door_moved') {
      // Only the order's own screen has the banner for a setback.
      if (getState().device.shownOrderId !== orderId) dispatch(sayNotTaken(orderId));
    } else if (code === 'too_early') {
      dispatch(noticeShown({ kind: 'tooEarly', code: order?.code }));
    } else if (!SELF_EXPLAINING.includes(code)) {
      dispatch(sayNotTaken(orderId));
    } else if (!order) {
      await dispatch(loseOrder(orderId, getState().orders.byId[orderId]?.version ?? -1, code));
    }
  });

const isHeld = (state, orderId) => isActive(state.orders.byId[orderId]?.status);

/** `terms` are the pay and pin that the courier saw. Resolves to whether the server said yes or no. */
const askForOrder = (orderId, terms) =>
  accountThunk(async ({ call, dispatch, getState }) => {
    const nextOrderId = selectAwaitsStep(getState()) ? undefined : dispatch(nextOrderIdAfterTake(orderId));
    const reply = await call({
      method: 'post',
      url: `/orders/${orderId}/take`,
      data: { ...dispatch(recentCoordinates()), nextOrderId, ...terms },
      timeout: ATTEMPT_TIMEOUT_MS,
    });
    if (reply.kind === 'refused') {
      await dispatch(explainRefusal(orderId, reply));
      return true;
    }
    if (reply.kind !== 'ok') return false;
    await dispatch(receiveOrder(reply.data));
    if (nextOrderId !== undefined) dispatch(nextStopReported(nextOrderId));
    return true;
  });

/** Only reads what became of a take. Resolves to whether the server answered. */
const checkOutcome = (orderId) =>
  accountThunk(async ({ dispatch, getState }) => {
    if (!(await dispatch(lookUpOrder(orderId)))) return false;
    const isStillOpen = isTakeable(getState().orders.byId[orderId]?.status);
    if (isStillOpen) dispatch(sayNotTaken(orderId));
    return true;
  });

/** Never queued and never stored: an order must not be taken long after the tap, or by a restart. */
export const takeOrder = (orderId) =>
  accountThunk(async ({ clock, dispatch, getState, services }) => {
    if (getState().orders.taking[orderId]) return;
    const setPhase = (phase) => dispatch(takingChanged({ orderId, phase }));
    // The server's clock, unlike the monotonic one, also runs while the phone sleeps.
    const repeatUntil = clock.now() + WAITS.takeRepeatMs;
    const seen = getState().orders.byId[orderId] ?? {};
    const terms = termsOf(seen);
    setPhase('sending');

    for (let attempt = 0; !isHeld(getState(), orderId); attempt += 1) {
      const mayAsk = clock.now() < repeatUntil;
      const isSettled = await dispatch(mayAsk ? askForOrder(orderId, terms) : checkOutcome(orderId));
      if (isSettled) break;
      setPhase('checking');
      await services.clock.sleep(backoffMs(attempt));
    }

    setPhase(null);
    const gone = getState().orders.gone[orderId];
    if (isHeld(getState(), orderId)) services.feedback.confirm();
    // The courier may have left the order's screen by now.
    else if (gone) dispatch(ownershipNoted({ orderId, code: seen.code, kind: gone.reason }));
  });
