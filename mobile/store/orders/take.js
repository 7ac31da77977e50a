import { isActive } from '@courier-delivery/rules';
import { backoffMs } from '../../utils/backoff.js';
import { recentCoordinates } from '../device/position.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { noticeShown, ownershipNoted } from '../state/notices.js';
import { takingChanged } from '../state/orders.js';
import { refreshProfile } from '../sync/profile.js';
import { loseOrder, receiveOrder } from '../sync/receive.js';
import { lookUpOrder, refreshOwnOrders } from '../sync/refresh.js';

const REPEAT_FOR_MS = 30_000;
const ATTEMPT_TIMEOUT_MS = 5000;

const explainRefusal = (orderId, { code, order }) =>
  accountThunk(async ({ dispatch, getState }) => {
    if (order) await dispatch(receiveOrder(order));
    if (code === 'order_limit') {
      dispatch(noticeShown({ kind: 'orderLimit' }));
      await dispatch(refreshOwnOrders());
    } else if (code === 'presence_off') {
      dispatch(noticeShown({ kind: 'presenceOff' }));
      await dispatch(refreshProfile());
    } else if (!['already_taken', 'cancelled', 'not_found'].includes(code)) {
      dispatch(noticeShown({ kind: 'notTaken' }));
    } else if (!order) {
      await dispatch(loseOrder(orderId, getState().orders.byId[orderId]?.version ?? -1, code));
    }
  });

/** Never queued and never stored: an order must not be taken long after the tap, or by a restart. */
export const takeOrder = (orderId) =>
  accountThunk(async ({ call, clock, dispatch, getState, services }) => {
    if (getState().orders.taking[orderId]) return;
    const setPhase = (phase) => dispatch(takingChanged({ orderId, phase }));
    const isMine = () => isActive(getState().orders.byId[orderId]?.status);
    // The server's clock, unlike the monotonic one, also runs while the phone sleeps.
    const repeatUntil = clock.now() + REPEAT_FOR_MS;
    const { code } = getState().orders.byId[orderId] ?? {};
    setPhase('sending');

    for (let attempt = 0; !isMine(); attempt += 1) {
      if (clock.now() < repeatUntil) {
        const [url, data] = [`/orders/${orderId}/take`, dispatch(recentCoordinates())];
        const reply = await call({ method: 'post', url, data, timeout: ATTEMPT_TIMEOUT_MS });
        if (reply.kind === 'ok' || reply.kind === 'refused') {
          await dispatch(reply.kind === 'ok' ? receiveOrder(reply.data) : explainRefusal(orderId, reply));
          break;
        }
      } else if (await dispatch(lookUpOrder(orderId))) {
        if (getState().orders.byId[orderId] && !isMine()) dispatch(noticeShown({ kind: 'notTaken' }));
        break;
      }
      setPhase('checking');
      await services.clock.sleep(backoffMs(attempt));
    }

    setPhase(null);
    const gone = getState().orders.gone[orderId];
    if (isMine()) services.feedback.confirm();
    // The courier may have left the order's screen by now.
    else if (gone) dispatch(ownershipNoted({ orderId, code, kind: gone.reason }));
  });
