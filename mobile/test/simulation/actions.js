import { isActive, nextStatus, nextStepOf, REPORT_REASONS } from '@courier-delivery/rules';
import * as fc from 'fast-check';
import { CENTRE } from '../../../server/test/support/client.js';
import { takeFix } from '../../store/device/position.js';
import { loadRecords } from '../../store/disk/load.js';
import { reportPosition } from '../../store/live/position.js';
import { dismissCancellation } from '../../store/orders/dismiss.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import {
  chooseNextStop,
  confirmStep,
  createReport,
  deleteReport,
  editReport,
} from '../../store/outbox/taps.js';
import { undoTap } from '../../store/outbox/undo.js';
import { replayInBackground, restoreSession } from '../../store/session/signIn.js';
import { signOut } from '../../store/session/signOut.js';
import { sendSignOuts } from '../../store/session/unsentSignOuts.js';
import { selectUndoable, selectUnseenCancellations } from '../../store/state/orderSelectors.js';
import { selectSignedIn } from '../../store/state/session.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { FAULTS } from '../support/faultyNetwork.js';
import { endSessionsByDispatch, leaveOffline } from './hours.js';

const FAR_AWAY = { lat: CENTRE.lat + 0.02, lon: CENTRE.lon };
const HOUR = 3_600_000;
const pick = (list, number) => list[number % list.length];
const reportText = (number) => ({ reason: pick(REPORT_REASONS, number), comment: `text ${number}` });

/** An action on an order that the screen shows as active. */
const onOrder = (act) => (world, number) => {
  const order = world.shown(pick(world.orders, number));
  return order && isActive(order.status) && act(world, order, number);
};
const onReport = (action) =>
  onOrder((world, order, number) => {
    const report = pick(order.reports, number);
    return report && world.run(action(order.id, report.id, reportText(number)));
  });

/** An action of dispatch's on an order that the server has as active. */
const byDispatch = (act) => async (world, number) => {
  const order = await world.onServer(pick(world.orders, number));
  if (isActive(order.status)) await act(world, order, number);
};

/** Each is `[weight, act(world, number)]`. The number chooses the order, the text and the like. */
export const ACTIONS = {
  tapStep: [
    16,
    onOrder(async (world, order, number) => {
      if (order.status === 'at_venue' && order.reports.length === 0) await world.completeCheck(order);
      const tap = confirmStep(order.id, nextStepOf(order));
      if (number % 4 === 0) world.app.dispatch(tap);
      await world.run(tap);
    }),
  ],
  // A fix far from every stop makes the next steps wait, until it has aged.
  strayOrReturn: [
    3,
    (world, number) =>
      world.run(takeFix({ ...(number % 3 ? FAR_AWAY : CENTRE), accuracy: number % 3 ? 10 : 500 })),
  ],
  undo: [
    7,
    async (world) => {
      const steps = selectUndoable(world.state());
      if (steps.length === 0) return;
      const [{ undoId }] = steps;
      world.witness.undoAsked.set(undoId, 'unanswered');
      const undone = await world.run(undoTap(undoId));
      if (undone !== undefined) world.witness.undoAsked.set(undoId, 'answered');
      if (undone) world.witness.undone.add(undoId);
    },
  ],
  doFirst: [2, onOrder((world, order) => world.run(chooseNextStop(order.id)))],
  reportPosition: [2, (world) => world.run(reportPosition())],
  wait: [4, (world, number) => world.passTime((number % 8) * 1000)],
  leaveFront: [2, (world) => world.run(replayOutbox({ atOnce: true }))],
  createReport: [4, onOrder((world, order, number) => world.run(createReport(order.id, reportText(number))))],
  editReport: [5, onReport(editReport)],
  deleteReport: [2, onReport(deleteReport)],
  replay: [6, (world, number) => world.run(replayOutbox({ afresh: number % 2 === 0 }))],
  retrySignOuts: [1, (world) => world.run(sendSignOuts())],
  refetch: [3, (world) => world.run(refreshAll())],
  comeToFront: [1, (world) => world.run(loadRecords())],
  releaseLateTraffic: [3, (world) => world.network.release()],
  kill: [2, (world) => world.app.kill()],
  killBetweenWrites: [3, (world, number) => (world.phone.writesUntilKill = number % 6)],
  toggleFullStorage: [
    2,
    (world, number) => {
      world.phone.storageFull = number % 3 === 0;
      world.witness.diskWasFull ||= world.phone.storageFull;
    },
  ],
  jumpClock: [1, (world, number) => (world.phone.wallSkewMs += ((number % 9) - 4) * HOUR)],
  endSessions: [1, endSessionsByDispatch],
  leaveOffline: [1, leaveOffline],
  // The session that set the story up is the courier's spare phone.
  useSpare: [
    1,
    (world, number) => world.call('POST', number % 2 ? '/auth/logout' : '/me/position', FAR_AWAY),
  ],
  signIn: [6, (world) => selectSignedIn(world.state()) || world.signIn()],
  changeCourier: [
    1,
    async (world, number) => {
      await world.run(signOut(() => true));
      if (selectSignedIn(world.state())) return;
      await world.signIn(number % 2 === 0 ? world.otherCourier : world.courier);
      await world.run(replayOutbox());
    },
  ],
  cancel: [1, byDispatch((world, order) => world.cancel(order))],
  reissue: [1, byDispatch((world, order) => world.dispatch('POST', order, '/reissue', {}))],
  correct: [
    2,
    byDispatch((world, order, number) =>
      world.dispatch('PATCH', order, '', {
        guestAddress: `Garden Street ${order.version}00`,
        ...(number % 2 && { guestNote: `Note ${order.version}` }),
      }),
    ),
  ],
  confirmForCourier: [
    1,
    byDispatch(async (world, order) => {
      const { status } = await world.dispatch('POST', order, '/status', { status: nextStatus(order.status) });
      if (status === 'delivered') world.witness.deliveredByDispatch.add(order.id);
    }),
  ],
  dismissCancellation: [
    1,
    (world) => {
      const [order] = selectUnseenCancellations(world.state());
      return order && world.run(dismissCancellation(order.id));
    },
  ],
  secondInstance: [
    1,
    async (world) => {
      const other = world.phone.start();
      world.witness.watch(other, { onScreen: false });
      other.dispatch(replayInBackground());
      await world.network.settle();
      other.kill();
    },
  ],
  // Unlike that one, this copy stays, with whatever it read when it opened.
  useSecondTab: [
    4,
    async (world, number) => {
      if (!world.secondTab?.alive || number % 5 === 0) {
        world.secondTab?.kill();
        world.secondTab = world.phone.start();
        world.witness.watch(world.secondTab, { onScreen: false });
        world.secondTab.dispatch(restoreSession());
      } else {
        world.secondTab.dispatch(
          number % 5 === 1 ? refreshAll() : replayOutbox({ atOnce: number % 5 === 2 }),
        );
      }
      await world.network.settle();
    },
  ],
};

const anyAction = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), fc.nat(99)),
  })),
);

const anyDay = fc.array(anyAction, { minLength: 1, maxLength: 110, size: 'max' });
/** Half of the days end with a sign-out made offline. */
const anyEnding = fc.array(fc.tuple(fc.constant('leaveOffline'), fc.nat(99)), { maxLength: 1 });

/** What the courier and the world do, and the fates that requests meet in turn. Half of those go well. */
export const anyStory = fc.record({
  actions: fc.tuple(anyDay, anyEnding).map((parts) => parts.flat()),
  fates: fc.array(fc.oneof(fc.constant('fine'), fc.constantFrom(...FAULTS)), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  }),
});
