import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { LIMITS, offset } from '../../common/index.js';
import { CENTRE, send } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { connect } from '../support/listeners.js';
import { assign, cancel, correct, ids, outcome, scene, serverFor, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

const FAR_AWAY = offset(CENTRE, 35_000, 0);
const AVAILABLE = '/orders?scope=available';

/** Makes the map wait until `release()`, in the calls that match. `count` is how many have waited. */
function holdMap(t, { service: { streets } }, matches) {
  const gate = new EventEmitter();
  const released = once(gate, 'released');
  const held = { count: 0, release: () => gate.emit('released') };
  const { measure } = streets;
  t.mock.method(streets, 'measure', async (pairs, options = {}) => {
    if (matches(options, pairs)) {
      held.count += 1;
      await released;
    }
    return measure(pairs, options);
  });
  return held;
}

/** Publishing measures one ride urgently too. An offer has at least two. */
const isForOffer = (options, pairs) => options?.urgent && pairs.length > 1;
const holdOffers = (t, server) => holdMap(t, server, isForOffer);
const holdListsOf = (t, server, couriers) =>
  holdMap(t, server, ({ caller }) => couriers.some(({ id }) => caller === `list ${id}`));

async function listening(server, position) {
  const courier = await onDuty(server, position);
  return { ...courier, ...(await connect(server, courier)) };
}

async function courierFarAway(server) {
  const courier = await listening(server, FAR_AWAY);
  const venue = await server.createVenue(FAR_AWAY);
  const order = await server.createOrder({ venueId: venue.id, courierId: courier.id });
  await courier.take(order);
  await courier.next('changed');
  return { ...courier, order };
}

test('a flood of offers holds up no cancellation, and becomes a resync for those near it', async (t) => {
  const server = await serverFor(t, { settings: { floodResyncMs: 20 } });
  const near = await listening(server, CENTRE);
  const far = await courierFarAway(server);
  const { id: venueId } = await server.createVenue();
  const offers = holdOffers(t, server);
  const flood = await times(LIMITS.offersWaiting + 20, () => server.createOrder({ venueId }));

  await cancel(server, far.order);
  assert.equal((await far.next('cancelled')).orderId, far.order.id);
  assert.deepEqual(await near.next('resync'), { type: 'resync', scope: 'available' });
  await eventually(() => assert.equal(offers.count, LIMITS.offersComposing));

  offers.release();
  assert.deepEqual(ids(await near.get(AVAILABLE)).sort(), ids(flood).sort());
  await near.next('offered');
  assert.ok(offers.count <= LIMITS.offersComposing + LIMITS.offersWaiting);
  assert.ok(!far.received.some(({ type }) => type === 'resync'));
});

test("own news about an offer that is waiting goes at once, and in that order's sequence", async (t) => {
  const server = await serverFor(t);
  const [first, second] = await times(2, () => listening(server, CENTRE));
  const offers = holdOffers(t, server);
  await times(LIMITS.offersComposing, () => server.createOrder());
  await eventually(() => assert.equal(offers.count, LIMITS.offersComposing));

  const order = await server.createOrder();
  await assign(server, order, first);
  await assign(server, order, second);
  await second.next('assigned');
  await cancel(server, order);
  await second.next('cancelled');

  const heard = second.received.slice(1).map(({ type, version }) => `${type} ${version}`);
  assert.deepEqual(heard, ['withdrawn 2', 'assigned 3', 'cancelled 4']);
  offers.release();
});

test('a message that fails disturbs only those whom it was for', async (t) => {
  const server = await serverFor(t, { settings: { floodResyncMs: 20 } });
  const near = await listening(server, CENTRE);
  const far = await courierFarAway(server);
  const { streets } = server.service;
  const { measure } = streets;
  const fail = () => Promise.reject(new Error('Out of order'));

  const { mock } = t.mock.method(streets, 'measure', (pairs, options) =>
    isForOffer(options, pairs) ? fail() : measure(pairs, options),
  );
  await server.createOrder();
  await near.next('resync');

  mock.mockImplementation(fail);
  await correct(server, far.order, { guestNote: 'Side door' });
  assert.equal(await far.closed, 1013);

  mock.restore();
  const order = await server.createOrder();
  assert.equal((await near.next('offered')).orderId, order.id);
});

test("one courier's flood of lists is refused, and holds up nobody else's", async (t) => {
  const { server, courier, order } = await scene(t);
  const other = await onDuty(server);
  const lists = holdListsOf(t, server, [courier]);
  const replies = [];
  const flood = times(20, async () => {
    replies.push(await send(server.url, 'GET', AVAILABLE, { token: courier.token }));
  });

  await eventually(() => assert.deepEqual([replies.length, lists.count], [20 - LIMITS.listsPerCourier, 1]));
  for (const { status, body, headers } of replies.splice(0)) {
    assert.deepEqual([status, body.code, headers['retry-after']], [429, 'rate_limited', '2']);
  }
  assert.deepEqual(ids(await other.get(AVAILABLE)), [order.id]);

  lists.release();
  await flood;
  assert.deepEqual(replies.map(outcome), Array(LIMITS.listsPerCourier).fill('ok'));
  assert.deepEqual(ids(await courier.get(AVAILABLE)), [order.id]);
});

test("a crowd's lists are made a few at a time, and own orders don't wait for them", async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const offer = await server.createOrder();
  const crowd = await times(LIMITS.listsComposing + 5, () => onDuty(server));
  const lists = holdListsOf(t, server, crowd);
  const listing = Promise.all(crowd.map((member) => member.get(AVAILABLE)));

  await eventually(() => assert.equal(lists.count, LIMITS.listsComposing));
  assert.deepEqual(ids(await courier.get('/orders?scope=assigned')), [order.id]);
  assert.equal(lists.count, LIMITS.listsComposing);

  lists.release();
  for (const list of await listing) assert.deepEqual(ids(list), [offer.id]);
});

test('lists that fail, or whose caller has hung up, stop counting', async (t) => {
  const { server, courier } = await scene(t);
  const listAll = async () =>
    (await times(LIMITS.listsPerCourier, () => courier.call('GET', AVAILABLE))).map(outcome);
  const lists = holdListsOf(t, server, [courier]);
  const call = get(server.url + AVAILABLE, { headers: { authorization: `Bearer ${courier.token}` } });
  await eventually(() => assert.equal(lists.count, 1));
  await once(call.destroy(), 'error');
  lists.release();

  const { mock } = t.mock.method(server.service.streets, 'measure', () =>
    Promise.reject(new Error('Broken')),
  );
  await eventually(async () => assert.deepEqual(new Set(await listAll()), new Set(['internal'])));
  mock.restore();
  assert.deepEqual(new Set(await listAll()), new Set(['ok']));
});
