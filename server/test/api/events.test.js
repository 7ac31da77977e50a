import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../common/time.js';
import { lockOrder, reviseOrder } from '../../orders/changes.js';
import { onDuty } from '../support/courier.js';
import {
  assign,
  cancel,
  correct,
  ids,
  iso,
  lookUp,
  readLog,
  scene,
  serverFor,
  settle,
  times,
} from '../support/setup.js';

test("the log has one event for each version of an order, and none of the guest's details", async (t) => {
  const server = await serverFor(t);
  const courier = await onDuty(server);
  const order = await server.createOrder({ externalId: 'shop-1', guestPhone: '+358 40 123 4567' });
  await assign(server, order, courier);
  await courier.bringTo(order, 'at_venue');
  const report = (await courier.report(order)).body;
  await courier.call('DELETE', `/reports/${report.id}`);
  await correct(server, order, { guestAddress: 'Harbour Road 9' });
  await cancel(server, order);
  await courier.step(order, 'picked_up');
  await settle(server, order, 3);

  const log = await readLog(server);
  assert.deepEqual(
    log.map(({ version, type, status }) => `${version} ${type} ${status}`),
    [
      '1 status available',
      '2 status assigned',
      '3 status accepted',
      '4 status at_venue',
      '5 report at_venue',
      '6 report at_venue',
      '7 changed at_venue',
      '8 status cancelled',
      '9 refused_step cancelled',
      '10 changed cancelled',
    ],
  );
  assert.equal((await lookUp(server, order)).version, 10);
  log.forEach((event) => assert.deepEqual([event.orderId, event.externalId], [order.id, 'shop-1']));
  assert.deepEqual(
    [log[4].report.comment, log[4].report.deletedAt, log[5].report.deletedAt],
    ['Wet bag', null, log[5].at],
  );
  assert.deepEqual([log[6].fields, log[8].step.status], [['guestAddress'], 'picked_up']);
  assert.doesNotMatch(
    JSON.stringify(log),
    new RegExp(`Maria|Garden|Harbour|Ring|123 4567|${order.trackingToken}`),
  );
});

test("a step's event has the time of its tap, and repeats add nothing", async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const step = { id: randomUUID(), at: iso(server.clock.now() + MINUTE) };
  server.clock.advance(5 * MINUTE);
  await times(3, () => courier.step(order, 'at_venue', step));
  await courier.step(order, 'at_venue');
  await courier.take(order);
  await correct(server, order, { payout: order.payout });

  assert.deepEqual(
    (await readLog(server)).slice(2).map(({ at }) => at),
    [step.at],
  );
});

test('a change that fails leaves no event', async (t) => {
  const { server, order } = await scene(t);
  const failing = server.service.transact(async (tx) => {
    await reviseOrder(tx, await lockOrder(tx, order.id), { status: 'cancelled' });
    await tx.db.updateTable('orders').set({ code: null }).execute();
  });

  await assert.rejects(failing, /null/i);
  assert.deepEqual([(await readLog(server)).length, (await lookUp(server, order)).status], [1, 'available']);
});

test('the cursor visits every event once, even when the clock is set back', async (t) => {
  const server = await serverFor(t);
  // Assigned, so that the day's jump brings no `untaken` event.
  const { id: courierId } = await server.createCourier();
  const orders = [];
  for (const shift of [0, DAY, -2 * DAY, 0, 0]) {
    server.clock.advance(shift);
    orders.push(await server.createOrder({ courierId }));
  }
  const seen = [];
  for (let page = 0; page < 4; page++) {
    seen.push(...(await server.dispatch('GET', `/dispatch/events?limit=2&after=${seen.at(-1)?.id ?? ''}`)));
  }

  assert.deepEqual(
    seen.map(({ orderId }) => orderId),
    ids(orders),
  );
  await assert.rejects(server.dispatch('GET', `/dispatch/events?after=${orders[0].id}`), /400.*after: /);
});

test('a cursor from before a restore still finds the events made after it', async (t) => {
  const { server } = await scene(t, 'delivered');
  const log = await readLog(server);
  await server.service.db.deleteFrom('orderLog').where('id', '>', Number(log[0].id)).execute();
  server.clock.advance(MINUTE);
  const order = await server.createOrder();

  assert.deepEqual(
    (await readLog(server, log.at(-1).id)).map(({ orderId }) => orderId),
    [order.id],
  );
});
