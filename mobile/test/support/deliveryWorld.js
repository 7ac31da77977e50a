import { onDuty } from '../../../e2e/support/fleet.js';
import { toggleItem, togglePackageIntact } from '../../store/orders/pickupCheck.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { confirmStep } from '../../store/outbox/taps.js';
import { restoreSession, signIn } from '../../store/session/signIn.js';
import { selectCheck, selectOrder } from '../../store/state/orderSelectors.js';
import { selectWithheldSteps } from '../../store/state/outbox.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { createFaultyNetwork } from './faultyNetwork.js';
import { createStandInPhone } from './standInPhone.js';

/** A courier who holds one order for each status in `holding`, signed in on a stand-in phone. With `sharedVenue`, the first two share one. */
export async function createDeliveryWorld(server, holding, { onStart, services, sharedVenue } = {}) {
  const worker = await onDuty(server);
  const orders = [];
  for (const status of holding) {
    const venueId = sharedVenue && orders.length === 1 ? orders[0].venueId : undefined;
    orders.push(await worker.hold(status, { venueId }));
  }
  const network = Object.assign(createFaultyNetwork(server.app), { serverNow: server.clock.now });
  const phone = Object.assign(createStandInPhone(network), { wallSkewMs: server.clock.now() - Date.now() });

  const world = {
    ...worker,
    orders,
    order: orders[0],
    network,
    phone,
    app: null,
    state: () => world.app.getState(),
    shown: (order) => selectOrder(world.state(), order.id),
    onServer: (order) => server.dispatch('GET', `/dispatch/orders/${order.id}`),
    cancel: (order) => server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {}),
    dispatch: (method, order, call, body) =>
      server.dispatch(method, `/dispatch/orders/${order.id}${call}`, body),
    /** Moves the server's clock and the phone's together. */
    passTime(ms) {
      server.clock.advance(ms);
      phone.elapsedMs += ms;
    },
    endSessions: () => server.dispatch('DELETE', `/dispatch/couriers/${worker.courier.id}/sessions`),
    setNetwork: (fate) => (network.fateOf = () => fate),

    /** Dispatches and lets things settle. Resolves to the action's result, if it has one by then. */
    async run(action) {
      let result;
      Promise.resolve(world.app.dispatch(action)).then((value) => (result = value));
      await network.settle();
      return result;
    },
    async restart() {
      world.app?.kill();
      world.app = phone.start(services);
      onStart?.(world.app);
      await world.run(restoreSession());
    },
    async signIn({ login, password } = worker.courier) {
      await world.run(signIn({ login, password }));
      await world.run(refreshAll());
    },
    async completeCheck(order) {
      const check = selectCheck(world.state(), order.id);
      for (const { id } of order.items) {
        if (!check.checkedItemIds.includes(id)) await world.run(toggleItem(order.id, id));
      }
      if (!check.packageIntact) await world.run(togglePackageIntact(order.id));
    },
    /** Confirms each step, and waits for no Undo. */
    async confirm(order, ...steps) {
      for (const step of steps) {
        if (step === 'picked_up') await world.completeCheck(order);
        await world.run(confirmStep(order.id, step));
      }
      if (selectWithheldSteps(world.state()).length > 0) await world.run(replayOutbox({ atOnce: true }));
    },
  };

  await world.restart();
  await world.signIn();
  return world;
}
