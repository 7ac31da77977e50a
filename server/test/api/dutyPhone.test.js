import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../common/geo.js';
import { HOUR, MINUTE } from '../../common/time.js';
import { CENTRE, succeeding } from '../support/client.js';
import { ids } from '../support/setup.js';
import { after, twoPhones } from '../support/twoPhones.js';

const HOME = offset(CENTRE, 9000, 0);
const report = (phone, position) => succeeding(phone.call('POST', '/me/position', position));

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
  test(`a phone takes over by ${how}`, async (t) => {
    const story = await twoPhones(t, 'accepted');
    story.clock.advance(MINUTE);
    await succeeding(tap(story));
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

test('a phone signed in since the duty phone fell silent takes over by a position, after 5 minutes', async (t) => {
  const story = await twoPhones(t, 'accepted');
  story.clock.advance(4 * MINUTE);
  const replacement = await story.signIn();
  await report(replacement, HOME);
  assert.equal(await whereDispatchSees(story), 'work');

  story.clock.advance(MINUTE);
  await report(replacement, HOME);
  await report(story.courier, CENTRE);
  assert.equal(await whereDispatchSees(story), 'home');
});

test("once the duty phone's session has expired, presence goes on, and any position takes over", async (t) => {
  const story = await twoPhones(t, 'accepted', { sessionDays: 1 / 24 });
  story.clock.advance(59 * MINUTE);
  const later = await story.signIn();
  await report(story.courier, CENTRE);
  story.clock.advance(MINUTE);
  await report(later, HOME);
  assert.deepEqual([await whereDispatchSees(story), await story.duty()], ['home', ['on', 60]]);
});
