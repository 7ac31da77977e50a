import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../common/limits.js';
import { CENTRE } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { connect } from '../support/listeners.js';
import { assertRefused, assign, cancel, lookUp, outcome, scene, serverFor, times } from '../support/setup.js';

const PHONE = '+358 40 123 4567';
const guestKeys = (order) => Object.keys(order).filter((key) => key.startsWith('guest'));

test('an offer says only where the guest is, in every reply but its opening', async (t) => {
  const server = await serverFor(t);
  const courier = await onDuty(server);
  await times(3, async () => courier.take(await server.createOrder()));
  const socket = await connect(server, courier);
  const order = await server.createOrder({ guestPhone: PHONE });
  const report = (await courier.report(order)).body;

  const copies = [
    (await socket.next('offered')).order,
    (await courier.get('/orders?scope=available'))[0],
    (await courier.take(order)).body.order,
    (await courier.step(order, 'at_venue')).body.order,
    report.order,
    (await courier.call('PATCH', `/reports/${report.id}`, { comment: 'x' })).body.order,
    (await courier.call('DELETE', `/reports/${report.id}`)).body.order,
  ];

  copies.forEach((copy) => assert.deepEqual(guestKeys(copy), ['guestAddress', 'guestLat', 'guestLon']));
  const opened = await courier.get(`/orders/${order.id}`);
  assert.deepEqual(
    [opened.guestLabel, opened.guestNote, 'guestPhone' in opened],
    ['Maria', 'Ring twice', false],
  );
  await assign(server, order, courier);
  assert.equal((await socket.next('assigned')).order.guestPhone, PHONE);
});

test('a courier learns the names on 30 different offers in 10 minutes, and on any that they take', async (t) => {
  const { server, courier, order } = await scene(t);
  const offers = await times(LIMITS.openedOffers + 5, () => server.createOrder({ venueId: order.venueId }));
  const isNamed = async (offer, by = courier) => 'guestLabel' in (await by.get(`/orders/${offer.id}`));

  const named = await Promise.all(offers.map((offer) => isNamed(offer)));

  assert.equal(named.filter(Boolean).length, LIMITS.openedOffers);
  assert.deepEqual(await Promise.all(offers.map((offer) => isNamed(offer))), named);
  assert.equal(await isNamed(order, await onDuty(server)), true);
  assert.equal((await courier.take(offers[named.indexOf(false)])).body.guestNote, 'Ring twice');
  assert.equal(await isNamed(order), false);
  server.clock.advance(LIMITS.openedOffersMs);
  assert.equal(await isNamed(order), true);
});

test("one courier's list calls are limited, which holds up neither their own orders nor anyone else", async (t) => {
  const { server, courier } = await scene(t, null, { settings: { listCallsPerMinute: 5 } });
  const list = (by, scope) => by.call('GET', `/orders?scope=${scope}&lat=${CENTRE.lat}&lon=${CENTRE.lon}`);
  for (let calls = 0; calls < 5; calls++) assert.equal(outcome(await list(courier, 'available')), 'ok');

  assertRefused(await list(courier, 'available'), 429, 'rate_limited');
  assert.equal(outcome(await list(courier, 'assigned')), 'ok');
  assert.equal(outcome(await list(await onDuty(server), 'available')), 'ok');
});

test("only the holder's steps are stored", async (t) => {
  const { server, courier, order } = await scene(t);
  for (const [change, code] of [
    [() => order, 'wrong_step'],
    [() => assign(server, order, courier), 'wrong_step'],
    [() => cancel(server, order), 'cancelled'],
  ]) {
    const before = await change();
    assertRefused(await courier.step(order, 'picked_up'), 409, code);
    assert.deepEqual(await lookUp(server, order), before);
  }
  assert.deepEqual(await server.service.db.selectFrom('statusEvents').selectAll().execute(), []);
});
