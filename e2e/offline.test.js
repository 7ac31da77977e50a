import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAGES, STEPS } from '../rules/index.js';
import { eventually } from '../server/test/support/waiting.js';
import { interceptSocket, isApi } from './support/faults.js';
import { movesOn } from './support/phone.js';
import { openScene } from './support/scene.js';

/** A courier whose API can be cut off while the browser goes on believing that it is online. */
async function inBasement(t, ...holding) {
  const scene = await openScene(t);
  const link = {};
  const worker = await scene.workingCourier({ holding, prepare: (page) => interceptSocket(page, link) });
  const { phone } = worker;
  await phone.open(worker.order);
  return {
    ...scene,
    ...worker,
    async cutOff(answer = (route) => route.abort()) {
      link.dead = true;
      await phone.context.route(isApi, answer);
    },
    async heal() {
      link.dead = false;
      await phone.context.unrouteAll();
    },
    serverReaches: (order, stages) =>
      eventually(async () =>
        assert.deepEqual(
          (await scene.onServer(order)).events.map(({ status }) => status),
          stages,
        ),
      ),
  };
}

test('three orders are delivered offline across a reload, and replay needs no event', async (t) => {
  const { phone, orders, cutOff, heal, serverReaches, guestOf } = await inBasement(
    t,
    'accepted',
    'accepted',
    'accepted',
  );
  await cutOff();
  await phone.confirm(orders[0], ...STEPS);
  await phone.page.reload();
  await phone.sees('Offline. 4 steps wait to be sent.');
  for (const order of orders.slice(1)) {
    await phone.open(order);
    await phone.sees('Ring twice');
    await phone.confirm(order, ...STEPS);
  }
  await phone.sees('Offline. 12 steps wait to be sent.');
  await phone.sees(/offline/i);

  await phone.tap('tab-earnings');
  await heal();
  await phone.sees('3 deliveries');
  for (const order of orders) await serverReaches(order, STAGES);
  await (await guestOf(orders[2])).seesStage('delivered');
  await phone.loses(/offline/i);
});

test('an order cancelled while offline shows as cancelled, and its steps reach dispatch', async (t) => {
  const { server, phone, order, cutOff, heal, onServer } = await inBasement(t, 'picked_up');
  await cutOff();
  await phone.confirm(order, 'at_guest');
  await server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
  await heal();
  await phone.sees('Order cancelled by dispatch');
  await phone.sees('Return the goods to the venue.');
  assert.equal(await phone.byId('step-button').count(), 0);
  await eventually(async () => assert.equal((await onServer(order)).refusedEvents[0].status, 'at_guest'));
});

test('a session that expires with steps queued leads to sign-in, and the steps follow it', async (t) => {
  const { server, phone, order, courier, cutOff, heal, serverReaches } = await inBasement(t, 'picked_up');
  await cutOff();
  await phone.confirm(order, 'at_guest', 'delivered');
  server.clock.advance(400 * 24 * 3_600_000);
  await heal();
  await phone.sees(/Your session has expired/);
  assert.equal((await phone.storedEntries()).length, 2);
  await phone.signIn(courier);
  await serverReaches(order, STAGES);
});

test('a Wi-Fi portal that answers 200 with HTML acknowledges nothing and empties nothing', async (t) => {
  const { phone, order, cutOff, heal, serverReaches } = await inBasement(t, 'picked_up');
  await cutOff((route) => route.fulfill({ contentType: 'text/html', body: '<h1>Accept our terms</h1>' }));
  await phone.confirm(order, 'at_guest');
  await phone.page.reload();
  await phone.sees('Offline. 1 step waits to be sent.');
  await phone.open(order);
  await phone.sees('Saved on this phone');
  await heal();
  await serverReaches(order, STAGES.slice(0, 4));
});

test('two tabs replaying one outbox send each step once', async (t) => {
  const { server, phone, order, cutOff, heal, serverReaches } = await inBasement(t, 'picked_up');
  await cutOff();
  await phone.confirm(order, 'at_guest');
  const second = movesOn(await phone.context.newPage());
  await second.page.goto(server.url);
  await second.open(order);
  await second.confirm(order, 'delivered');
  await heal();
  await serverReaches(order, STAGES);
  await eventually(async () => assert.deepEqual(await phone.storedEntries(), []));
});

test('in real time and with no socket, a step is retried, a position is reported and the poll finds news', async (t) => {
  const { server, workingCourier, onServer } = await openScene(t);
  const prepare = (page) => interceptSocket(page, { dead: true });
  const { phone, order } = await workingCourier({ holding: ['accepted'], realWaits: true, prepare });
  const timeout = 60_000;
  await phone.open(order);
  await phone.moveTo(order.venue);
  const isFromVenue = (request) =>
    request.url().endsWith('/me/position') && request.postDataJSON().lat === order.venue.lat;
  const positionReport = phone.page.waitForRequest(isFromVenue, { timeout });

  await phone.context.route('**/status', (route) => route.abort(), { times: 4 });
  await phone.confirm(order, 'at_venue');
  await phone.page.waitForResponse('**/status', { timeout });
  assert.equal((await onServer(order)).status, 'at_venue');
  await positionReport;

  await server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
  await phone.byText('Order cancelled by dispatch').first().waitFor({ timeout });
});
