import { isActive, nextStatus, REPORT_REASONS } from '@courier-delivery/rules';
import * as fc from 'fast-check';
import { loadRecords } from '../../store/disk/load.js';
import { dismissCancellation } from '../../store/orders/dismiss.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { confirmStep, createReport, deleteReport, editReport } from '../../store/outbox/taps.js';
import { replayInBackground } from '../../store/session/signIn.js';
import { signOut } from '../../store/session/signOut.js';
import { selectUnseenCancellations } from '../../store/state/orderSelectors.js';
import { selectSignedIn } from '../../store/state/session.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { FAULTS } from '../support/faultyNetwork.js';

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

/** Each is `[weight, act(world, number)]`. The number chooses the order, the text and the like. */
export const ACTIONS = {
  tapStep: [
    16,
    onOrder(async (world, order, number) => {
      if (order.status === 'at_venue' && order.reports.length === 0) await world.completeCheck(order);
      const tap = confirmStep(order.id, nextStatus(order.status));
      if (number % 4 === 0) world.app.dispatch(tap);
      await world.run(tap);
    }),
  ],
  createReport: [4, onOrder((world, order, number) => world.run(createReport(order.id, reportText(number))))],
  editReport: [5, onReport(editReport)],
  deleteReport: [2, onReport(deleteReport)],
  replay: [6, (world, number) => world.run(replayOutbox({ afresh: number % 2 === 0 }))],
  refetch: [3, (world) => world.run(refreshAll())],
  comeToFront: [1, (world) => world.run(loadRecords())],
  releaseLateTraffic: [3, (world) => world.network.release()],
  kill: [2, (world) => world.app.kill()],
  killBetweenWrites: [3, (world, number) => (world.phone.writesUntilKill = number % 6)],
  toggleFullStorage: [2, (world, number) => (world.phone.storageFull = number % 3 === 0)],
  jumpClock: [1, (world, number) => (world.phone.wallSkewMs += ((number % 9) - 4) * HOUR)],
  expireSession: [1, (world) => world.endSessions()],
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
  cancel: [
    1,
    async (world, number) => {
      const order = pick(world.orders, number);
      if (isActive((await world.onServer(order)).status)) await world.cancel(order);
    },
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
};

const anyAction = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), fc.nat(99)),
  })),
);

/** What the courier and the world do, and the fates that requests meet in turn. Half of those go well. */
export const anyStory = fc.record({
  actions: fc.array(anyAction, { minLength: 1, maxLength: 110, size: 'max' }),
  fates: fc.array(fc.oneof(fc.constant('fine'), fc.constantFrom(...FAULTS)), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  }),
});
