import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CENTRE } from '../server/test/support/client.js';
import { eventually } from '../server/test/support/waiting.js';
import { fingerOn, interceptSocket } from './support/faults.js';
import { north, onDuty, orderAt } from './support/fleet.js';
import { cardOf, choosing, listShows, publishAtDistances } from './support/offerList.js';

const MINUTE = 60_000;
const RED = 'rgb(185, 28, 28)';
const AMBER = 'rgb(180, 83, 9)';
const GREEN = 'rgb(4, 120, 87)';

const correct = (server, order, fields) => server.dispatch('PATCH', `/dispatch/orders/${order.id}`, fields);
const colourOn = (card, words) => card.getByText(words).evaluate((text) => getComputedStyle(text).color);

test('a new order appears by itself, with what a courier needs to choose', async (t) => {
  const { server, phone } = await choosing(t);
  await phone.sees('No orders right now');
  const items = [{ name: 'Wine', quantity: 12, weightKg: 1.2, fragile: true }];
  const order = await orderAt(server, 500, 1500, {
    items,
    payout: '8.40',
    venue: { type: 'dark_store', name: 'Swift' },
  });
  const text = await cardOf(phone, order).innerText();
  // 700 m and 1,400 m of streets at 15 km/h take 8.4 minutes, and the stops 5, of an allowance of 31.
  for (const part of [
    'Swift',
    'Dark store',
    '€8.40',
    '+13 min · €39/h',
    '17 min to spare',
    '700 m away · Estimated',
    '1.4 km north',
    '31 min allowed',
    '12 items',
    'Fragile',
    'Heavy, 14.4 kg',
  ]) {
    assert.ok(text.includes(part), `${part} in ${text}`);
  }

  // The door would be reached in 11.4 minutes.
  await correct(server, order, { promisedAt: new Date(server.clock.now() + 2 * MINUTE) });
  assert.equal(await colourOn(cardOf(phone, order), /^(9|10) min late for guest$/), AMBER);
});

test('with an order in hand, cards say what they do to it, and a warning blocks nothing', async (t) => {
  const { server, phone, order: inHand } = await choosing(t, { holding: ['accepted'] });
  const promisedAt = new Date(server.clock.now() + 120 * MINUTE);
  await correct(server, inHand, { promisedAt });
  const items = [{ name: 'Water', quantity: 1, weightKg: 18, fragile: false }];
  const alongside = await server.createOrder({
    venueId: inHand.venueId,
    guestAddress: 'Garden Street 9',
    items,
    promisedAt,
  });
  const farAway = await orderAt(server, 3000, 4500, { promisedAt });
  assert.match(await cardOf(phone, alongside).innerText(), /\+3 min · €130\/h[^]*Heavy, 21 kg in all/);
  assert.equal(await colourOn(cardOf(phone, alongside), 'All on time'), GREEN);
  assert.equal(await colourOn(cardOf(phone, farAway), /^\d+ min over timer$/), AMBER);

  await phone.tapCard(farAway);
  const pins = phone.page.locator('.leaflet-marker-icon', { hasText: /\d/ });
  await eventually(async () => assert.deepEqual(await pins.allTextContents(), ['1', '2', '+3', '+4']));
  assert.equal(await phone.byId('rate').count(), 0);
  await phone.tap('show-rate');
  const sum = await phone.byId('rate').innerText();
  const [added, without, ...stops] = sum
    .match(/(?<=^−?)\d+(?= min$)/gm)
    .map(Number)
    .reverse();
  assert.equal(stops.length, 4);
  assert.equal(stops.reduce((total, minutes) => total + minutes) - without, added);
  assert.ok(sum.includes(`€6.50 for ${added} min is €${Math.round((6.5 * 60) / added)}/h`), sum);
  await phone.confirm(farAway, 'accepted');
});

test('sorting, filtering and setting aside work, and are remembered', async (t) => {
  const { server, phone } = await choosing(t);
  const near = await orderAt(server, 200, 1200, { payout: '4.00' });
  const rich = await orderAt(server, 900, 4000, { payout: '9.00', venue: { type: 'restaurant' } });
  const quick = await orderAt(server, 400, 500, { payout: '5.00' });
  async function choose(role, name) {
    await phone.tap('sort-and-filter');
    await phone.page.getByRole(role, { name, exact: true }).click();
    await phone.button('Done').click();
  }

  await listShows(phone, [quick, near, rich]);
  await choose('radio', 'Nearest');
  await listShows(phone, [near, quick, rich]);
  await choose('radio', 'Best pay per km');
  await listShows(phone, [quick, near, rich]);
  await choose('radio', 'Best pay');
  await listShows(phone, [rich, quick, near]);
  await phone.tap(`set-aside-${quick.id}`);
  await choose('checkbox', 'Restaurant');
  await phone.page.reload();
  await listShows(phone, [near]);

  await choose('checkbox', 'Shop');
  await phone.sees('Your filters hide every order');
  await phone.button('Clear filters').click();
  await phone.tap('show-set-aside');
  await listShows(phone, [quick]);
  await phone.tap(`set-aside-${quick.id}`);
  await phone.button('Back to available orders').click();
  await listShows(phone, [rich, quick, near]);
});

test('a tap during a burst of offers opens the order that was under the finger', async (t) => {
  const { server, phone } = await choosing(t);
  const [above, wanted] = await publishAtDistances(server, 2);
  await listShows(phone, [above, wanted]);

  await cardOf(phone, wanted).click({ trial: true });
  const finger = await fingerOn(phone, cardOf(phone, wanted));
  await Promise.all([10, 20, 30].map((meters) => orderAt(server, meters, 1000)));
  await (await onDuty(server)).take(above);
  await phone.sees('3 new');
  await cardOf(phone, above).getByText('Just taken').waitFor();
  await listShows(phone, [above, wanted]);
  await finger.lift();
  await phone.page.getByRole('heading', { name: `Order ${wanted.code}` }).waitFor();
});

test('a scrolled list holds still, and whoever is looking at an order when it goes returns to their place', async (t) => {
  const { server, phone } = await choosing(t);
  const orders = await publishAtDistances(server, 8);
  const wanted = cardOf(phone, orders[5]);
  await wanted.scrollIntoViewIfNeeded();
  await wanted.click({ trial: true });
  const place = await wanted.boundingBox();

  const nearest = await orderAt(server, 10, 1000);
  await phone.sees('1 new');
  await wanted.click();
  await phone.sees('Take order');
  await (await onDuty(server)).take(orders[5]);
  await phone.sees('Order already taken');
  await wanted.getByText('Just taken').waitFor();
  assert.deepEqual(await wanted.boundingBox(), place);

  await phone.tap('new-offers');
  await cardOf(phone, nearest).waitFor();
  assert.equal(await wanted.count(), 0);
});

test('a silently dead socket is noticed, and what it missed arrives', async (t) => {
  const link = {};
  const { server, phone } = await choosing(t, { prepare: (page) => interceptSocket(page, link) });
  await listShows(phone, await publishAtDistances(server, 1));
  await phone.page.waitForTimeout(500);
  link.dead = true;
  const missed = await server.createOrder();
  await cardOf(phone, missed).waitFor();
  await eventually(() => assert.ok(link.opened >= 2));
});

test('a dropped reply to Take order is checked, and the order is kept', async (t) => {
  const link = {};
  const { server, phone, onServer } = await choosing(t, { prepare: (page) => interceptSocket(page, link) });
  const order = await server.createOrder();
  await phone.open(order, 'available');
  link.dead = true;
  await phone.page.route('**/take', (route) => route.fetch().then(() => route.abort()));
  await phone.tap('step-button');
  await phone.sees('Checking if it is yours…');
  const { deadlineAt } = await onServer(order);
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.sees('Arrived at venue');
  assert.equal((await onServer(order)).deadlineAt, deadlineAt);
});

test('at the limit and offline, the disabled button says why', async (t) => {
  const { server, phone, orders } = await choosing(t, { holding: ['accepted', 'accepted', 'accepted'] });
  const offer = await server.createOrder();
  await phone.sees('Finish an order first');
  await phone.tapCard(offer);
  await phone.sees('You hold 3 orders. Finish one first.');
  assert.equal(await phone.byId('step-button').isDisabled(), true);

  await server.dispatch('POST', `/dispatch/orders/${orders[0].id}/cancel`, {});
  await eventually(async () => assert.equal(await phone.byId('step-button').isEnabled(), true));
  await phone.context.setOffline(true);
  await phone.sees('Taking an order needs the network');
});

test('no position, a failing server and no network never read "No orders right now"', async (t) => {
  const silenceLocation = (page) =>
    page.addInitScript(() => sessionStorage.found || (navigator.geolocation.getCurrentPosition = () => {}));
  const { phone } = await choosing(t, { prepare: silenceLocation });
  async function saysInstead(text) {
    await phone.sees(text);
    assert.equal(await phone.byText('No orders right now').count(), 0);
  }
  await saysInstead('Finding your position');

  const headers = { 'x-server-time': String(Date.now()) };
  await phone.page.route(/scope=available/, (route) =>
    route.fulfill({ status: 503, headers, json: { code: 'unavailable' } }),
  );
  await phone.page.evaluate(() => (sessionStorage.found = true));
  await phone.page.reload();
  await saysInstead('The server has a problem');
  await phone.page.unrouteAll();
  await phone.sees('No orders right now');

  await phone.context.setOffline(true);
  await saysInstead('No connection');
});

test('an assigned order arrives live, and is confirmed with Take order from an hour before it is ready', async (t) => {
  const { server, phone, courier, onServer } = await choosing(t);
  await phone.sees('No orders right now');
  const readyAt = new Date(server.clock.now() + 23 * 60 * MINUTE);
  const order = await server.createOrder({ courierId: courier.id, readyAt });
  await phone.sees('New order assigned to you');
  await phone.tap('tab-assigned');
  assert.match(await cardOf(phone, order).innerText(), /Ready in 23 h[^]*Confirm from .*\d:\d\d/);
  await phone.tapCard(order);
  await phone.loses('New order assigned to you');
  assert.match(await phone.byId('step-button').innerText(), /Take order\s+From .*\d:\d\d/);
  assert.equal(await phone.byId('step-button').isDisabled(), true);

  await correct(server, order, { readyAt: new Date(server.clock.now() + 59 * MINUTE) });
  await phone.sees(/min over timer$/);
  await phone.confirm(order, 'accepted');
  assert.equal((await onServer(order)).status, 'accepted');
});

test("on streets, a card's figures are the route's from its first frame, and Order detail's too", async (t) => {
  const { server, phone, call } = await choosing(t, {}, { streets: true });
  await phone.sees('No orders right now');
  const firstFrame = phone.page.waitForFunction(
    () => document.querySelector('[data-testid^=order-]')?.innerText,
  );
  const order = await orderAt(server, 400, 1100, { readyAt: new Date(server.clock.now() + 9 * 60_000) });
  const card = await (await firstFrame).jsonValue();
  const { lat, lon } = order.venue;
  const { meters } = (await call('GET', `/route?from=${CENTRE.lat},${CENTRE.lon}&to=${lat},${lon}`)).body;
  assert.match(card, new RegExp(`${Math.round(meters / 10) * 10} m away\\s+Ready in 9 min`));
  assert.doesNotMatch(card, /Estimated/);

  await phone.tapCard(order);
  await phone.sees('Maria');
  for (const figure of [/€\d+\/h/, /\d+ min (to spare|over timer)|Timer is tight/])
    await phone.sees(new RegExp(card.match(figure)[0]));
});

test('the default sort counts waiting, and puts last an offer that makes orders late, naming each', async (t) => {
  const { server, phone, hold } = await choosing(t);
  const first = await hold('accepted');
  const { venueId } = first;
  const second = await hold('accepted', { venueId, guestAddress: 'Garden Street 9' });
  const harmful = await server.createOrder({ venueId, payout: '30.00', guestAddress: 'Garden Street 11' });
  const ready = await orderAt(server, 1500, 2000, { payout: '5.00' });
  await phone.sees('Best pay for the time');
  await listShows(phone, [harmful, ready]);

  // By now both orders in hand will be late, and a third bag at their counter makes them later.
  server.clock.advance(70 * MINUTE);
  await phone.page.reload();
  await phone.tap('tab-available');
  await listShows(phone, [ready, harmful]);
  const card = await cardOf(phone, harmful).innerText();
  for (const { code } of [first, second])
    assert.match(card, new RegExp(`Makes .*${code} 1 h \\d+ min.* late`));
  assert.match(card, /Waiting 1 h 10 min/);
  assert.equal(await colourOn(cardOf(phone, harmful), /^Makes/), RED);
});

test('an order that is held back appears by itself when it opens, and its wait lowers its rate', async (t) => {
  const { server, phone } = await choosing(t);
  const ready = await orderAt(server, 500, 1500);
  await listShows(phone, [ready]);
  const readyAt = new Date(server.clock.now() + 10 * MINUTE + 1000);
  const cooking = await orderAt(server, 400, 1500, { readyAt });
  assert.ok(cooking.offerAt > cooking.createdAt);
  await listShows(phone, [ready, cooking]);
  assert.match(await cardOf(phone, cooking).innerText(), /\+21 min[^]*Ready in 10 min/);
});

test('a pay cut on the open offer is announced, and a tap just after it takes nothing', async (t) => {
  const { server, phone, onServer } = await choosing(t);
  const order = await server.createOrder({ payout: '9.00' });
  await phone.open(order, 'available');
  await phone.byId('step-button').click({ trial: true });
  const tapAtTheCut = phone.page.waitForFunction(() => {
    if (!document.body.innerText.includes('Pay cut from €9.00 to €3.00')) return false;
    document.querySelector('[data-testid=step-button]').click();
    return true;
  });
  await correct(server, order, { payout: '3.00' });
  await tapAtTheCut;

  await phone.byId('step-button').click({ trial: true });
  assert.equal((await onServer(order)).status, 'available');
  await phone.sees('Pay cut from €9.00 to €3.00');
  await phone.confirm(order, 'accepted');
  await phone.loses('Pay cut from €9.00 to €3.00');
});

test("an assigned order's figures follow the courier, and with presence off promise no position", async (t) => {
  const { server, phone, courier, call } = await choosing(t, {}, { streets: true });
  await call('POST', '/presence/stop', {});
  await phone.sees('Turn on presence to see orders');
  const order = await orderAt(server, 1000, 1500, { courierId: courier.id });
  await phone.open(order);
  await phone.sees('Turn on presence to see times');
  assert.equal(await phone.byText(/Finding your position|\/h|to the venue/).count(), 0);

  await phone.turnPresenceOn();
  await phone.sees(/^1\.\d km to the venue/);
  const rate = phone.byText(/€\d+\/h$/);
  const perHour = async () => Number((await rate.innerText()).match(/€(\d+)/)[1]);
  const fromAfar = await perHour();
  await phone.moveTo(north(960));
  await phone.sees(/^\d+ m to the venue/);
  assert.ok((await perHour()) > fromAfar);
});

test('a scrolled list that a ride has put out of order holds still, and offers the pill', async (t) => {
  const { server, phone } = await choosing(t);
  const orders = [];
  for (let meters = 0; meters <= 2500; meters += 500)
    orders.push(await orderAt(server, meters, meters + 500));
  await cardOf(phone, orders[5]).scrollIntoViewIfNeeded();
  await cardOf(phone, orders[4]).click({ trial: true });
  const place = await cardOf(phone, orders[4]).boundingBox();

  await phone.moveTo(north(2500));
  await phone.sees('Update list');
  await cardOf(phone, orders[4]).getByText('700 m away').waitFor();
  assert.deepEqual(await cardOf(phone, orders[4]).boundingBox(), place);
  await phone.tap('new-offers');
  await listShows(phone, orders.reverse());
});

test('a filter reaches past a hundred nearer offers, and neither it nor presence makes an offer "gone"', async (t) => {
  const { server, phone } = await choosing(t);
  const shop = await orderAt(server, 100, 900, { payout: '20.00' });
  for (let count = 0; count < 100; count += 1) await server.createOrder({ venueId: shop.venueId });
  const darkStore = await orderAt(server, 1000, 1500, { venue: { type: 'dark_store' } });
  await phone.page.reload();
  await phone.tap(`set-aside-${shop.id}`);
  await phone.tap('sort-and-filter');
  await phone.page.getByRole('checkbox', { name: 'Shop' }).click();
  await phone.button('Done').click();
  await listShows(phone, [darkStore]);

  await phone.tap('show-set-aside');
  await phone.tap(`set-aside-${shop.id}`);
  await phone.sees('Nothing is set aside');
  await phone.button('Back to available orders').click();
  await phone.tapCard(darkStore);
  await phone.tap('tab-settings');
  await phone.tap('presence-switch');
  await phone.sees('Turn on to see and take orders');
  await phone.tap('tab-orders');
  await phone.sees('Your presence is off. Turn it on to take orders.');
  assert.equal(await phone.byText(/no longer available/i).count(), 0);
});
