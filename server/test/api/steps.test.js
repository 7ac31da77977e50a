import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { STAGES, STATUSES } from '../../../rules/index.js';
import { MINUTE } from '../../common/time.js';
import { CENTRE, succeeding } from '../support/client.js';
import { fullCheck, onDuty } from '../support/courier.js';
import {
  assertRefused,
  cancel,
  ids,
  iso,
  lookUp,
  outcome,
  scene,
  serverFor,
  statuses,
  times,
} from '../support/setup.js';

const A = 'advances';
const R = 'reached';
const W = 'wrong_step';
const C = 'cancelled';
// Columns: available, assigned, accepted, at_venue, picked_up, at_guest, delivered, cancelled.
const OUTCOMES = {
  available: [W, W, W, W, W, W, W, W],
  assigned: [W, W, W, W, W, W, W, W],
  accepted: [W, W, R, A, W, W, W, W],
  at_venue: [W, W, R, R, A, W, W, W],
  picked_up: [W, W, R, R, R, A, W, W],
  at_guest: [W, W, R, R, R, R, A, W],
  delivered: [W, W, R, R, R, R, R, W],
  cancelled: [C, C, C, C, C, C, C, C],
};

async function orderIn(server, courier, status) {
  const order = await server.createOrder(status === 'available' ? {} : { courierId: courier.id });
  if (status === 'cancelled') await cancel(server, await courier.bringTo(order, 'accepted'));
  else if (STAGES.includes(status)) await courier.bringTo(order, status);
  return order;
}

test('every pair of status and step', async (t) => {
  const server = await serverFor(t);
  for (const [status, row] of Object.entries(OUTCOMES)) {
    await times(row.length, async (column) => {
      const [step, expected] = [STATUSES[column], row[column]];
      const courier = await onDuty(server);
      const reply = await courier.step(await orderIn(server, courier, status), step);
      assert.deepEqual(
        [outcome(reply), (reply.body.order ?? reply.body).status],
        [[A, R].includes(expected) ? 'ok' : expected, expected === A ? step : status],
        `${step} on an order that is ${status}`,
      );
    });
  }
});

test('a step sent many times at once is applied once', async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const id = randomUUID();
  const replies = await times(10, () => courier.step(order, 'at_venue', { id }));

  replies.forEach((reply) => assert.deepEqual(reply, replies[0]));
  assert.deepEqual(ids((await lookUp(server, order)).events).slice(1), [id]);
});

test('a step to a stage already reached changes nothing', async (t) => {
  const { courier, order } = await scene(t);
  const before = await courier.bringTo(order, 'picked_up');
  assert.deepEqual((await courier.step(order, 'at_venue')).body, before);
});

test("a repeat gets its first outcome, with the order's present state", async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const [early, sound] = [{ id: randomUUID() }, { id: randomUUID() }];
  await courier.step(order, 'picked_up', early);
  await courier.step(order, 'at_venue', sound);

  const refusedAgain = await courier.step(order, 'picked_up', early);
  assertRefused(refusedAgain, 409, 'wrong_step');
  assert.equal(refusedAgain.body.order.status, 'at_venue');

  await cancel(server, order);
  const acceptedAgain = await courier.step(order, 'at_venue', sound);
  assert.deepEqual([acceptedAgain.status, acceptedAgain.body.status], [200, 'cancelled']);
});

test("a step's id can't be used for another order or courier, even at the same moment", async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const rival = await onDuty(server);
  const theirs = await rival.bringTo(await server.createOrder(), 'accepted');
  const id = randomUUID();

  const replies = await Promise.all([
    courier.step(order, 'at_venue', { id }),
    rival.step(theirs, 'at_venue', { id }),
  ]);

  assert.deepEqual(replies.map(outcome).sort(), ['duplicate', 'ok']);
  const stored = [await lookUp(server, order), await lookUp(server, theirs)];
  assert.deepEqual(statuses(stored).sort(), ['accepted', 'at_venue']);
  const second = await courier.bringTo(await server.createOrder(), 'accepted');
  assertRefused(await courier.step(second, 'at_venue', { id }), 409, 'duplicate');
});

test('a step keeps its own time and its time of receipt, and an impossible time is clamped', async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const tapped = iso(server.clock.now() + 2 * MINUTE);
  server.clock.advance(10 * MINUTE);

  await courier.step(order, 'at_venue', { at: tapped, ...CENTRE });
  await courier.step(order, 'picked_up', { at: '1970-01-01T00:00:00Z' });
  await courier.step(order, 'at_guest', { at: '2999-01-01T00:00:00+02:00', lat: null, lon: null });

  const [, atVenue, pickedUp, atGuest] = (await lookUp(server, order)).events;
  assert.deepEqual([atVenue.at, atVenue.lat, atVenue.lon], [tapped, CENTRE.lat, CENTRE.lon]);
  assert.ok(Date.parse(atVenue.receivedAt) - Date.parse(tapped) >= 8 * MINUTE);
  assert.equal(pickedUp.at, tapped);
  assert.deepEqual([atGuest.at, atGuest.lat], [atGuest.receivedAt, null]);
});

test('pickup needs every item ticked and the package intact', async (t) => {
  const { server, courier, order } = await scene(t, 'at_venue');
  const complete = fullCheck(order);
  const [first] = complete.checkedItemIds;
  const incomplete = [
    undefined,
    { ...complete, packageIntact: false },
    { ...complete, checkedItemIds: [first, first] },
  ];
  for (const pickupCheck of incomplete) {
    assertRefused(await courier.step(order, 'picked_up', { pickupCheck }), 409, 'pickup_incomplete');
  }

  const { events } = (await courier.step(order, 'picked_up')).body;
  const { pickupCheck } = await lookUp(server, order);
  assert.deepEqual(pickupCheck, { orderId: order.id, ...complete, completedAt: events.at(-1).at });
});

test("the holder's own report opens the gate, even once deleted, and another courier's does not", async (t) => {
  const { server, courier, order } = await scene(t);
  await succeeding((await onDuty(server)).report(order));
  await courier.bringTo(order, 'at_venue');
  const pickUp = () => courier.step(order, 'picked_up', { pickupCheck: undefined });
  assertRefused(await pickUp(), 409, 'pickup_incomplete');

  await courier.call('DELETE', `/reports/${(await courier.report(order)).body.id}`);
  assert.equal(outcome(await pickUp()), 'ok');
});

test('a cancellation stands against an earlier tap, and the refused steps are kept for dispatch', async (t) => {
  const { server, courier, order } = await scene(t, 'picked_up');
  const at = iso(server.clock.now());
  server.clock.advance(MINUTE);
  const { version } = await cancel(server, order);

  const last = { id: randomUUID(), at };
  await courier.step(order, 'at_guest', { at });
  await courier.step(order, 'delivered', last);
  const reply = await courier.step(order, 'delivered', last);

  assertRefused(reply, 409, 'cancelled');
  assert.equal(reply.body.order.version, version + 2);
  assert.deepEqual(statuses(reply.body.order.refusedEvents), ['at_guest', 'delivered']);
  const { status, refusedEvents } = await lookUp(server, order);
  assert.deepEqual([status, refusedEvents[1].at, refusedEvents[1].refusal], ['cancelled', at, 'cancelled']);
});

test('a delivery racing with a cancellation has one winner', async (t) => {
  const server = await serverFor(t);
  await times(10, async () => {
    const courier = await onDuty(server);
    const order = await courier.bringTo(await server.createOrder(), 'at_guest');
    const [delivery, cancellation] = await Promise.allSettled([
      succeeding(courier.step(order, 'delivered')),
      cancel(server, order),
    ]);
    assert.notEqual(delivery.status, cancellation.status);
    assert.equal((await lookUp(server, order)).status, (delivery.value ?? cancellation.value).status);
  });
});

test("once an order is over, its courier no longer gets the guest's details", async (t) => {
  const { server, courier, order } = await scene(t, 'delivered');
  const cancelled = await cancel(server, await courier.bringTo(await server.createOrder(), 'at_venue'));
  for (const { id } of [order, cancelled]) {
    assert.doesNotMatch(Object.keys(await courier.get(`/orders/${id}`)).join(), /guest|tracking/);
  }
});
