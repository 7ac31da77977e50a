import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../common/geo.js';
import { HOUR, MINUTE } from '../../common/time.js';
import { CENTRE, succeeding } from '../support/client.js';
import { connect } from '../support/listeners.js';
import { ids } from '../support/setup.js';
import { after, twoPhones } from '../support/twoPhones.js';

const HOME = offset(CENTRE, 9000, 0);
const report = (phone, position) => succeeding(phone.call('POST', '/me/position', position));

const haveDuty = (...phones) =>
  Promise.all(phones.map(async (phone) => (await phone.get('/me')).isDutyPhone));

async function whereDispatchSees({ server }) {
  const [{ position }] = await server.dispatch('GET', '/dispatch/couriers');
  return position.lat === HOME.lat ? 'home' : 'work';
}

test("a spare phone moves neither the courier nor the guest's time, and lists what is near itself", async (t) => {
  const story = await twoPhones(t, 'picked_up');
  const { server, clock, other, order } = story;
  const nearWork = await server.createOrder();
  const guestTime = async () => (await server.app.inject(`/track/${order.trackingToken}`)).json().etaAt;
  clock.advance(10 * MINUTE);
  const before = await guestTime();

  await report(other, HOME);
  assert.deepEqual(await other.get(`/orders?scope=available&lat=${HOME.lat}&lon=${HOME.lon}`), []);
  assert.deepEqual([await whereDispatchSees(story), await guestTime()], ['work', before]);
  assert.deepEqual(ids(await story.courier.get('/orders?scope=available')), [nearWork.id]);
});

test('a spare phone opens an offer that is near itself', async (t) => {
  const story = await twoPhones(t);
  const { server, other } = story;
  const venue = await server.createVenue(HOME);
  const offer = await server.createOrder({ venueId: venue.id });
  const opened = await other.get(`/orders/${offer.id}?lat=${HOME.lat}&lon=${HOME.lon}`);
  assert.deepEqual([opened.toVenueMeters, await whereDispatchSees(story)], [0, 'work']);
});

test('signing out on a spare phone leaves the shift alone, however late that arrives', async (t) => {
  const { clock, other, signIn, duty } = await twoPhones(t);
  const third = await signIn();
  clock.advance(HOUR);
  await succeeding(other.call('POST', '/auth/logout'));
  assert.deepEqual(await duty(), ['on', 60]);

  clock.advance(20 * HOUR);
  await succeeding(third.call('POST', '/auth/logout', after(30)));
  assert.deepEqual(await duty(), ['off', 960]);
});

const TAPS = {
  'turning presence on': ({ other }) => other.call('POST', '/presence/start'),
  'taking an order': async ({ server, other }) => other.take(await server.createOrder()),
  'tapping a step': ({ other, order }) => other.step(order, 'at_venue'),
};
for (const [how, tap] of Object.entries(TAPS)) {
  test(`a phone takes over by ${how}, and the other is told`, async (t) => {
    const story = await twoPhones(t, 'accepted');
    const socket = await connect(story.server, story.courier);
    story.clock.advance(MINUTE);
    await succeeding(tap(story));
    await socket.next('resync');
    assert.deepEqual(await haveDuty(story.courier, story.other), [false, true]);
    await report(story.other, HOME);
    await report(story.courier, CENTRE);
    assert.equal(await whereDispatchSees(story), 'home');
  });
}

test('neither an older tap that arrives late nor a repeated one takes the duty back', async (t) => {
  const story = await twoPhones(t, 'accepted');
  const { clock, courier, other, order } = story;
  await succeeding(courier.step(order, 'at_venue', { id: 'arrival' }));
  clock.advance(10 * MINUTE);
  await other.call('POST', '/presence/start', HOME);
  clock.advance(MINUTE);

  await succeeding(courier.step(order, 'picked_up', { ...CENTRE, ...after(5) }));
  await succeeding(courier.step(order, 'at_venue', { ...CENTRE, id: 'arrival' }));
  await succeeding(courier.take(order, CENTRE));
  await report(courier, CENTRE);
  assert.equal(await whereDispatchSees(story), 'home');
});

test('a phone that waits for offers in silence keeps the duty, its offers and its shift', async (t) => {
  const story = await twoPhones(t);
  const socket = await connect(story.server, story.courier);
  story.clock.advance(HOUR);
  const spare = await story.signIn();
  await report(spare, HOME);
  assert.deepEqual(await haveDuty(story.courier, spare), [true, false]);

  const offer = await story.server.createOrder();
  assert.equal((await socket.next('offered')).order.id, offer.id);
  await succeeding(spare.call('POST', '/auth/logout'));
  assert.deepEqual(await story.duty(), ['on', 60]);
});

test("a spare left open at home doesn't take over at a sign-out, or move the guest's time", async (t) => {
  const { server, other, order, signOut } = await twoPhones(t, 'picked_up');
  const guestTime = async () => (await server.app.inject(`/track/${order.trackingToken}`)).json().etaAt;
  const before = await guestTime();
  await signOut();
  await report(other, HOME);
  assert.deepEqual([await haveDuty(other), await guestTime()], [[false], before]);
});

test("once the duty phone's session has expired, presence goes on, and a sign-in takes the duty", async (t) => {
  const story = await twoPhones(t, 'accepted', { sessionDays: 1 / 24 });
  story.clock.advance(59 * MINUTE);
  const before = await story.signIn();
  story.clock.advance(MINUTE);
  await report(before, HOME);
  assert.equal(await whereDispatchSees(story), 'work');

  const later = await story.signIn();
  assert.deepEqual(
    [await haveDuty(before, later), await story.duty()],
    [
      [false, true],
      ['on', 60],
    ],
  );
});

test('a sign-in takes the duty with presence off, unless an order is in hand', async (t) => {
  const { clock, courier, order, signIn } = await twoPhones(t, 'at_guest');
  clock.advance(17 * HOUR);
  assert.deepEqual(await haveDuty(courier, await signIn()), [true, false]);
  await succeeding(courier.step(order, 'delivered'));
  assert.deepEqual(await haveDuty(courier, await signIn()), [false, true]);
});

test('a phone that signs in again keeps the duty', async (t) => {
  const { signIn, duty } = await twoPhones(t);
  await succeeding((await signIn('own')).call('POST', '/presence/start'));
  const again = await signIn('own');
  assert.deepEqual(await haveDuty(again, await signIn('spare')), [true, false]);
  await succeeding(again.call('POST', '/auth/logout'));
  assert.deepEqual(await duty(), ['off', 0]);
});

test("the old phone's next stop is forgotten when the duty moves", async (t) => {
  const { server, courier, other, order } = await twoPhones(t, 'accepted');
  const nextStop = () =>
    server.service.db.selectFrom('couriers').select(['nextOrderId', 'nextOrderAt']).execute();
  await report(courier, { nextOrderId: order.id });
  assert.equal((await nextStop())[0].nextOrderId, order.id);
  await succeeding(other.call('POST', '/presence/start'));
  assert.deepEqual(await nextStop(), [{ nextOrderId: null, nextOrderAt: null }]);
});

test("the push token is the duty phone's", async (t) => {
  const { server, courier, other, signOut } = await twoPhones(t);
  const pushToken = async () => (await server.dispatch('GET', '/dispatch/couriers'))[0].pushToken;
  await courier.call('PATCH', '/me', { pushToken: 'own' });
  await other.call('PATCH', '/me', { pushToken: 'spare' });
  assert.equal(await pushToken(), 'own');
  await other.call('POST', '/presence/start');
  assert.equal(await pushToken(), 'spare');
  await signOut();
  assert.equal(await pushToken(), 'spare');
  await other.call('POST', '/auth/logout');
  assert.equal(await pushToken(), null);
});
