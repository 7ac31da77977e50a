import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { deviceSlice } from './device/slice.js';
import { keepDeadlineWarnings } from './live/deadlineWarnings.js';
import { noticesSlice } from './notices/slice.js';
import { offersSlice } from './offers/slice.js';
import { ordersSlice } from './orders/slice.js';
import { outboxSlice } from './outbox/slice.js';
import { createServerClock } from './serverClock.js';
import { accountClosed, accountOpened, sessionSlice } from './session/slice.js';
import { createShelf } from './storage/shelf.js';

const combined = combineSlices(
  deviceSlice,
  sessionSlice,
  ordersSlice,
  offersSlice,
  outboxSlice,
  noticesSlice,
);

/** Only what belongs to the phone outlives a courier's session. */
function reducer(state, action) {
  const changesHands = accountOpened.match(action) || accountClosed.match(action);
  return combined(changesHands ? { device: state.device } : state, action);
}

/** `services` is everything that touches the outside world; see services/index.js. */
export function createStore(services) {
  const deviceShelf = createShelf(services.storage, 'device');
  const clock = createServerClock(services.clock, (offset) =>
    deviceShelf.put('clock', 'offset', offset).catch(services.crashReports.record),
  );
  // What thunks share but no screen draws: the signed-in account, the newest location fix and the like.
  const runtime = { services, clock, deviceShelf, account: null, fix: null, answeredAt: -Infinity };

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: runtime }, immutableCheck: false, serializableCheck: false }),
  });
  keepDeadlineWarnings(store, runtime);
  return { ...store, serverNow: clock.now };
}
