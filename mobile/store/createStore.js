import { combineSlices, configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { keepCourse } from './live/course.js';
import { keepDeadlineWarnings } from './live/deadlineWarnings.js';
import { runWhile } from './live/jobs.js';
import { createServerClock } from './runtime/serverClock.js';
import { deviceSlice } from './state/device.js';
import { draftsSlice } from './state/drafts.js';
import { noticesSlice } from './state/notices.js';
import { offersSlice } from './state/offers.js';
import { ordersSlice } from './state/orders.js';
import { outboxSlice } from './state/outbox.js';
import { accountClosed, accountOpened, sessionSlice } from './state/session.js';
import { tripSlice } from './state/trip.js';
import { openRecords } from './storage/records.js';
import { reads } from './sync/reads.js';

const combined = combineSlices(
  deviceSlice,
  sessionSlice,
  ordersSlice,
  offersSlice,
  outboxSlice,
  noticesSlice,
  draftsSlice,
  tripSlice,
  reads,
);

/** Only what belongs to the phone outlives a courier's session. */
function reducer(state, action) {
  const changesHands = accountOpened.match(action) || accountClosed.match(action);
  return combined(changesHands ? { device: { ...state.device, shownOrderId: null } } : state, action);
}

const storeOn = (runtime) =>
  configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: runtime }, immutableCheck: false, serializableCheck: false }).concat(
        reads.middleware,
      ),
  });

function forgetReadsAfterEachSession(store) {
  const selectCourierId = ({ session }) => session.courier?.id;
  const forgetReads = () => store.dispatch(reads.util.resetApiState());
  // The job has nothing to start. Its stop does the work.
  runWhile(store, selectCourierId, () => forgetReads);
}

/** `services` is everything that touches the outside world; see services/index.js. */
export function createStore(services) {
  const deviceRecords = openRecords(services.storage, 'device');
  const clock = createServerClock(services.clock, (offset) =>
    deviceRecords.put('clock', 'offset', offset).catch(services.crashReports.record),
  );
  // What thunks share but no screen draws: the signed-in account, the newest location fix and the like.
  const runtime = {
    services,
    clock,
    deviceRecords,
    // Resolves once what the phone stored has been opened.
    restored: null,
    account: null,
    // Resolves once the last session's end is complete.
    closing: null,
    fix: null,
    wildFix: null,
    nextStopChangedAt: null,
    // The system's question for each permission: its answer while it is open, and whether it was refused.
    permissionQuestions: {
      location: { open: null, refused: false },
      notifications: { open: null, refused: false },
    },
    answeredAt: -Infinity,
    // By token, each sign-out that the server hasn't had yet.
    signOuts: new Map(),
    keychainQueue: pLimit(1),
    createHiddenStore: () => storeOn({ ...runtime, account: null }),
  };

  const store = storeOn(runtime);
  forgetReadsAfterEachSession(store);
  keepCourse(store, runtime);
  keepDeadlineWarnings(store, runtime);
  return { ...store, serverNow: clock.now };
}
