import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../common/time.js';
import { readRecentOffers } from '../../learning/recentOffers.js';
import { send, succeeding } from '../support/client.js';
import { cancel, iso, lastingDatabase, serverFor, times } from '../support/setup.js';
import { stoppedScene } from '../support/stoppedScene.js';

async function town(t, settings) {
  const scene = await stoppedScene(t, { settings });
  const { server, venue, spot, taken, deliver, after } = scene;

  function publish(fields) {
    const { lat, lon } = spot(-1000);
    return server.createOrder({ venueId: venue.id, guestLat: lat, guestLon: lon, ...fields });
  }

  /** The guest's `[from, at, to]`, in whole minutes from now. */
  async function windowOf(order, { url } = server) {
    const told = await succeeding(send(url, 'GET', `/track/${order.trackingToken}`));
    const minutesTo = (time) => time && Math.round((Date.parse(time) - server.clock.now()) / MINUTE);
    return [told.etaFrom, told.etaAt, told.etaTo].map(minutesTo);
  }

  /** Each is at the counter in 2 minutes, leaves in 2 more and is at the door in 4 more. */
  async function deliverQuickly(count) {
    for (let done = 0; done < count; done += 1) await deliver(await taken(), [2, 2, 4, 1]);
    after(2);
  }

  const inMinutes = (minutes) => iso(server.clock.now() + minutes * MINUTE);
  return { ...scene, publish, windowOf, deliverQuickly, inMinutes };
}

test('a new fleet promises the end of a default window, which waits for the kitchen and holds still', async (t) => {
  const { server, publish, windowOf, track, after, inMinutes } = await town(t);
  const ready = await publish();
  const cooking = await publish({ readyAt: inMinutes(40) });
  // The defaults are 7 minutes for a courier to come, 3 at the counter and 5.6 for this ride.
  assert.deepEqual(await windowOf(ready), [8, 16, 27]);
  assert.deepEqual(await windowOf(cooking), [46, 49, 57]);
  assert.equal((await track(ready)).etaTo, ready.promisedAt);
  await cancel(server, ready);
  after(30.5);
  assert.equal((await track(cooking)).etaTo, cooking.promisedAt);
});

test('an open offer is given later times, and then none, however distant its promise', async (t) => {
  const { publish, windowOf, track, after, inMinutes } = await town(t);
  const [order] = await times(2, () => publish({ promisedAt: inMinutes(120) }));
  after(9);
  // At first it was 16 minutes, but these two have shown that couriers are scarce.
  assert.deepEqual(await windowOf(order), [8, 20, 27]);
  after(1);
  assert.deepEqual(await windowOf(order), [null, null, null]);
  assert.equal((await track(order)).situation, 'no_courier_yet');
});

test('quick collections shorten the promise, after a restart too, and offers left waiting lengthen it', async (t) => {
  const settings = await lastingDatabase();
  const { server, venue, publish, windowOf, deliverQuickly, after } = await town(t, settings);
  await deliverQuickly(20);
  const first = await publish();
  const learned = await windowOf(first);
  assert.equal(learned[1], 8);
  await times(10, () => publish());
  await server.close();

  const restarted = await serverFor(t, { settings, clock: server.clock });
  assert.deepEqual(await windowOf(first, restarted), learned);
  after(25);
  const { guestLat, guestLon } = first;
  const [, minutes] = await windowOf(
    await restarted.createOrder({ venueId: venue.id, guestLat, guestLon }),
    restarted,
  );
  assert.ok(minutes > 30, `${minutes} minutes`);
});

test('an arrival tapped far from the counter teaches nothing of collecting', async (t) => {
  const { publish, windowOf, taken, tap, spot, after } = await town(t);
  for (const order of await times(3, () => taken())) await tap(0.1, order, 'at_venue', spot(2000));
  after(30);
  assert.deepEqual(await windowOf(await publish()), [8, 16, 27]);
});

test("with no offer lead, orders that stand for hours before they are ready don't delay others", async (t) => {
  const { publish, windowOf, after, inMinutes } = await town(t, { offerLeadMinutes: 1440 });
  await times(10, () => publish({ readyAt: inMinutes(300) }));
  after(40);
  assert.deepEqual(await windowOf(await publish()), [8, 16, 27]);
});

test('a flood of new offers and a long history are both sampled, and neither hides the last hour', async (t) => {
  const { server, publish, after } = await town(t);
  const { db } = server.service;
  await publish();
  const original = await db.selectFrom('orders').selectAll().executeTakeFirst();
  after(25);
  const now = server.clock.now();
  for (const offerAt of [now, now - DAY]) {
    const copy = (index) => ({
      ...original,
      id: `${offerAt}-${index}`,
      trackingToken: `${offerAt}-${index}`,
      offerAt,
    });
    await db
      .insertInto('orders')
      .values(await times(400, copy))
      .execute();
  }
  const offers = await readRecentOffers(server.service, {}, now);
  const countAged = (ms) => offers.filter(({ ageMs }) => ageMs === ms).length;
  assert.deepEqual([0, 25 * MINUTE, DAY].map(countAged), [40, 1, 300]);
});

test(
  'a process learns from offers that another served',
  { skip: !process.env.TEST_DATABASE_URL },
  async (t) => {
    const settings = await lastingDatabase();
    const { server, publish, windowOf, deliverQuickly } = await town(t, settings);
    const other = await serverFor(t, { settings, clock: server.clock });
    await deliverQuickly(12);
    const order = await publish();
    const window = await windowOf(order, other);
    assert.equal(window[1], 8);
    assert.deepEqual(window, await windowOf(order));
  },
);
