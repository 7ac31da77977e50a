import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAGES } from '../../../rules/index.js';
import { succeeding } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { connect, watch } from '../support/listeners.js';
import {
  assertRefused,
  cancel,
  correct,
  ids,
  lookUp,
  readLog,
  reissue,
  scene,
  serverFor,
  statuses,
  times,
} from '../support/setup.js';

test('after a flat tyre a second courier delivers, and the guest never sees a cancellation', async (t) => {
  const server = await serverFor(t);
  const [stranded, second] = await times(2, () => onDuty(server));
  const order = await server.createOrder({ externalId: 'shop-1' });
  await stranded.bringTo(order, 'picked_up');
  const socket = await connect(server, stranded);
  const guest = await watch(server, order);

  const successor = await reissue(server, order);

  const old = await lookUp(server, order);
  const shared = ({ code, trackingToken, externalId, guestAddress, payout }) => [
    code,
    trackingToken,
    externalId,
    guestAddress,
    payout,
  ];
  [old, successor].forEach((each) => assert.deepEqual(shared(each), shared(order)));
  assert.deepEqual(
    [old.status, old.replacedBy, successor.status, successor.replaces],
    ['cancelled', successor.id, 'available', order.id],
  );
  assert.ok(successor.version > old.version);
  assert.deepEqual(
    (await readLog(server))
      .slice(-2)
      .map(({ orderId, externalId, replacedBy }) => [orderId, externalId, replacedBy]),
    [
      [order.id, 'shop-1', successor.id],
      [successor.id, 'shop-1', undefined],
    ],
  );
  assert.equal((await socket.next('cancelled')).orderId, order.id);

  assertRefused(await stranded.step(order, 'at_guest'), 409, 'cancelled');
  assert.deepEqual(statuses((await lookUp(server, order)).refusedEvents), ['at_guest']);
  await second.bringTo(successor, 'delivered');
  const last = await guest.next(({ status }) => status === 'delivered');
  assert.deepEqual(statuses(last.history), STAGES);
  assert.doesNotMatch(JSON.stringify(guest.received), /cancelled/);
});

test('repeats give one successor, and its externalId gives the newest order', async (t) => {
  const server = await serverFor(t);
  const fields = { externalId: 'shop-1', venueId: (await server.createVenue()).id };
  const order = await server.createOrder(fields);
  const successors = await times(6, () => reissue(server, order, { payout: 9 }));
  successors.forEach((each) => assert.deepEqual(each, successors[0]));
  const newest = await reissue(server, successors[0]);

  assert.equal((await reissue(server, order, { payout: '9.00' })).id, successors[0].id);
  assert.deepEqual(await server.createOrder(fields), newest);
  assert.deepEqual(await server.dispatch('GET', '/dispatch/orders?externalId=shop-1'), [newest]);
  await assert.rejects(cancel(server, order), /409.*"replaced"/);
});

test('only a true repeat succeeds, whatever has become of the successor', async (t) => {
  const { server, courier, order } = await scene(t);
  const overrides = { payout: '9.00' };
  const successor = await reissue(server, order, overrides);
  await courier.take(successor);
  const corrected = await correct(server, successor, { payout: '10.00', guestNote: 'Side door' });

  assert.deepEqual(await reissue(server, order, overrides), corrected);
  for (const other of [
    {},
    { payout: '10.00' },
    { ...overrides, courierId: courier.id },
    { ...overrides, readyAt: order.createdAt },
    { ...overrides, promisedAt: order.createdAt },
  ]) {
    await assert.rejects(reissue(server, order, other), new RegExp(`409.*"replaced".*${successor.id}`));
  }
  assert.deepEqual(await lookUp(server, successor), corrected);
});

test('of different reissues at the same moment, one succeeds', async (t) => {
  const { server, order } = await scene(t);
  const results = await Promise.allSettled([7, 8, 9].map((payout) => reissue(server, order, { payout })));
  assert.deepEqual(statuses(results).sort(), ['fulfilled', 'rejected', 'rejected']);
});

test('a reissue takes overrides, and one that is refused changes nothing', async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const before = await lookUp(server, order);
  await assert.rejects(reissue(server, order, { externalId: 'new' }), /400.*externalId: /);
  await assert.rejects(reissue(server, order, { guestLat: 0 }), /400.*guestLat: /);
  await assert.rejects(reissue(server, order, { courierId: 'nobody' }), /404.*courier/);
  assert.deepEqual(await lookUp(server, order), before);

  const venue = await server.createVenue({ name: 'By the roadside' });
  const items = [{ name: 'Bag', quantity: 1, weightKg: 1, fragile: true }];
  const successor = await reissue(server, order, {
    courierId: courier.id,
    venueId: venue.id,
    items,
    guestNote: null,
  });
  assert.deepEqual([successor.venue, successor.allowanceMinutes, successor.guestNote], [venue, 22, null]);
  assert.deepEqual(ids(await courier.get('/orders?scope=assigned')), [successor.id]);
});

test('an order that is already cancelled can be reissued, and is not cancelled twice', async (t) => {
  const { server, order } = await scene(t, 'accepted');
  const { endedAt } = await cancel(server, order);
  const successor = await reissue(server, order);

  const event = (await readLog(server)).at(-2);
  assert.deepEqual([event.type, event.replacedBy], ['changed', successor.id]);
  assert.equal((await lookUp(server, order)).endedAt, endedAt);
});

test('a delivery racing with a reissue has one winner', async (t) => {
  const { server, order: delivered } = await scene(t, 'delivered');
  await assert.rejects(reissue(server, delivered), /409.*wrong_step/);
  await times(8, async () => {
    const courier = await onDuty(server);
    const order = await courier.bringTo(await server.createOrder(), 'at_guest');
    const [delivery, reissued] = await Promise.allSettled([
      succeeding(courier.step(order, 'delivered')),
      reissue(server, order),
    ]);
    assert.notEqual(delivery.status, reissued.status);
  });
});
