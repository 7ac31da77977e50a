import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateRideMeters, guestPoint, rideSeconds } from '../../../rules/index.js';
import { DAY, MINUTE, SECOND } from '../../common/time.js';
import { send } from '../support/client.js';
import { cancel, iso, lastingDatabase, serverFor } from '../support/setup.js';
import { stoppedScene } from '../support/stoppedScene.js';
import { eventually } from '../support/waiting.js';

async function fleet(t, options) {
  const scene = await stoppedScene(t, options);
  const { server, after } = scene;
  async function learn() {
    after(60);
    await server.service.learned.catchUp();
  }
  /** What was learned from each order, as minutes of `[wait, ride, hand-over]`. */
  async function timesOf(...orders) {
    await learn();
    const rows = await server.service.db.selectFrom('deliveryTimes').selectAll().execute();
    return orders.map(({ id }) => {
      const { waitMs, rideMs, handoverMs } = rows.find((row) => row.orderId === id);
      return [waitMs, rideMs, handoverMs].map((ms) => (ms === null ? null : ms / MINUTE));
    });
  }
  return { ...scene, learn, timesOf };
}

const paceAt = async (server, { token }) =>
  (await send(server.url, 'GET', '/me', { token })).body.service.pace;

test("deliveries teach the courier's pace, the offer's wait and the guest's time within the hour", async (t) => {
  const { server, courier, venue, after, taken, tap, deliver, track } = await fleet(t, {
    settings: { housekeepingMs: 20 },
  });
  assert.deepEqual(await paceAt(server, courier), {});
  for (let count = 0; count < 20; count += 1) await deliver(await taken());
  after(31);
  const order = await taken();
  const meters = estimateRideMeters(venue, guestPoint(order));

  // The defaults say 3 minutes and 5.6, and 20 deliveries of 9 and 20 take them most of the way.
  const pace = await eventually(async () => {
    assert.equal((await courier.get(`/orders/${order.id}`)).venueWaitSeconds, 515);
    return paceAt(server, courier);
  });
  assert.equal(Math.round(rideSeconds(meters, pace) / 60), 18);
  await tap(0, order, 'at_venue');
  await tap(0, order, 'picked_up');
  assert.equal(
    Date.parse((await track(order)).etaAt) - server.clock.now(),
    Math.round(rideSeconds(meters, pace) * SECOND),
  );
});

test('a stack teaches one wait, and rides from the step before, whichever order that was for', async (t) => {
  const { server, taken, tap, timesOf } = await fleet(t);
  const [a, b, c] = [await taken(-1000), await taken(-3000), await taken(-3010)];
  await tap(5, a, 'at_venue');
  await tap(1, b, 'at_venue');
  await tap(0, c, 'at_venue');
  await tap(6, b, 'picked_up');
  await tap(1, a, 'picked_up');
  await tap(1, c, 'picked_up');
  for (const [order, ride] of [
    [a, 5],
    [b, 11],
    [c, 1],
  ]) {
    await tap(ride, order, 'at_guest');
    await tap(2, order, 'delivered');
  }
  assert.deepEqual(await timesOf(a, b, c), [
    [null, 5, 2],
    [7, 11, 2],
    [null, null, 2],
  ]);
  const rides = await server.service.db
    .selectFrom('deliveryTimes')
    .select('rideMeters')
    .orderBy('endedAt')
    .execute();
  assert.deepEqual(
    rides.map(({ rideMeters }) => rideMeters),
    [1400, 2800, null],
  );
});

test('a wait counts from readyAt if that is later, and not from a visit that was cancelled', async (t) => {
  const { server, taken, tap, after, deliver, timesOf } = await fleet(t);
  const abandoned = await taken();
  await tap(1, abandoned, 'at_venue');
  const first = await taken();
  await cancel(server, abandoned);
  after(40);
  await deliver(first);
  const cooked = await taken(-1000, { readyAt: iso(server.clock.now() + 8 * MINUTE) });
  await deliver(cooked);
  assert.deepEqual(await timesOf(first, cooked), [
    [9, 20, 4],
    [2, 20, 4],
  ]);
});

test('steps tapped together, clamped, or confirmed by dispatch teach nothing', async (t) => {
  const { server, taken, tap, after, deliver, timesOf } = await fleet(t);
  const [atDoor, clamped, confirmed] = [await taken(), await taken(), await taken()];
  await deliver(atDoor, [1, 29, 0.1, 4]);

  await tap(1, clamped, 'at_venue');
  await tap(9, clamped, 'picked_up', { at: iso(server.clock.now() + DAY) });
  await tap(20, clamped, 'at_guest');
  await tap(4, clamped, 'delivered', { at: iso(server.clock.now() + 4 * MINUTE + 50) });

  await tap(1, confirmed, 'at_venue');
  await tap(9, confirmed, 'picked_up');
  after(20);
  await server.dispatch('POST', `/dispatch/orders/${confirmed.id}/status`, { status: 'at_guest' });
  await tap(4, confirmed, 'delivered');
  assert.deepEqual(await timesOf(atDoor, clamped, confirmed), [
    [null, null, null],
    [null, null, 4],
    [9, null, null],
  ]);
});

test('a time that starts or ends with a step tapped far from its stop is left out', async (t) => {
  const { taken, tap, spot, timesOf } = await fleet(t);
  /** The venue is at 0 and the door at -1000. */
  async function tappedAt(arrival, pickup, door, handover) {
    const order = await taken();
    await tap(1, order, 'at_venue', spot(arrival));
    await tap(9, order, 'picked_up', spot(pickup));
    await tap(20, order, 'at_guest', spot(door));
    await tap(4, order, 'delivered', spot(handover));
    return order;
  }
  const nearEnough = await tappedAt(200, -200, -800, -1200);
  const arrivedOnTheWay = await tappedAt(600, 0, -1000, -1000);
  const pickedUpOnTheWay = await tappedAt(0, -400, -1000, -1000);
  const finishedAtHome = await tappedAt(0, 0, -3000, -3000);
  assert.deepEqual(await timesOf(nearEnough, arrivedOnTheWay, pickedUpOnTheWay, finishedAtHome), [
    [9, 20, 4],
    [null, 20, 4],
    [null, null, 4],
    [9, null, null],
  ]);
});

test('a ride to or from an erased guest is left out', async (t) => {
  const { server, taken, deliver, timesOf } = await fleet(t);
  const order = await taken();
  await deliver(order);
  await server.dispatch('DELETE', `/dispatch/orders/${order.id}/guest`);
  assert.deepEqual(await timesOf(order), [[9, null, 4]]);
});

test('with a map, a ride is as long as its streets', async (t) => {
  const { server, courier, taken, deliver, learn } = await fleet(t, { streets: true });
  const order = await taken(-500);
  const [from, to] = [order.venue, guestPoint(order)].map(({ lat, lon }) => `${lat},${lon}`);
  const route = await courier.get(`/route?from=${from}&to=${to}`);
  await deliver(order);
  await learn();
  const { rideMeters } = await server.service.db.selectFrom('deliveryTimes').selectAll().executeTakeFirst();
  assert.equal(route.estimated, false);
  assert.ok(Math.abs(rideSeconds(rideMeters) - route.seconds) < 1);
});

test('a start learns from stored steps, and five weeks later they are forgotten', async (t) => {
  const settings = { ...(await lastingDatabase()), sessionDays: 60 };
  const { server, courier, taken, deliver } = await fleet(t, { settings });
  await deliver(await taken());
  await server.close();

  const restarted = await serverFor(t, { settings, clock: server.clock });
  const { kmSeconds, waitSeconds, handoverSeconds } = await paceAt(restarted, courier);
  assert.deepEqual([Math.round(kmSeconds), waitSeconds, handoverSeconds], [306, 199, 128]);
  server.clock.advance(36 * DAY);
  await eventually(async () => assert.deepEqual(await paceAt(restarted, courier), {}));
});

test('a failure to learn keeps the figures, and guests are still served', async (t) => {
  const { server, courier, taken, deliver, learn, after, track } = await fleet(t);
  await deliver(await taken());
  await learn();
  const pace = await paceAt(server, courier);
  const order = await taken();
  await server.service.db.schema.dropTable('deliveryTimes').execute();
  after(90);
  assert.equal((await track(order)).status, 'accepted');
  assert.deepEqual(await paceAt(server, courier), pace);
});

test('processes on one database agree', { skip: !process.env.TEST_DATABASE_URL }, async (t) => {
  const settings = await lastingDatabase();
  const { server, courier, taken, deliver } = await fleet(t, { settings });
  await deliver(await taken());
  const pace = await paceAt(await serverFor(t, { settings, clock: server.clock }), courier);
  assert.ok(pace.kmSeconds > 240);
  await eventually(async () => assert.deepEqual(await paceAt(server, courier), pace));
});
