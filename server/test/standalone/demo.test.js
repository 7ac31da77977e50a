import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guestPoint, judgeOffer, metersBetween, placeInside, VENUE_TYPES } from '../../../rules/index.js';
import { readSettings } from '../../assembly/settings.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../common/time.js';
import { startDemo } from '../../demo/demo.js';
import { placeOn, timeOn } from '../../demo/page/leg.js';
import { DEMO_COURIERS, DEMO_PASSWORD } from '../../demo/seed.js';
import { FEWEST_OFFERS, MOST_OFFERS } from '../../demo/stream.js';
import { CENTRE, createClient, send, succeeding } from '../support/client.js';
import { actAs } from '../support/courier.js';
import { programFor } from '../support/program.js';
import { WEBHOOK_SECRET } from '../support/receiver.js';
import { iso, lookUp, serverFor, statuses, temporaryFolder } from '../support/setup.js';
import { writeMapFile } from '../support/smallMap.js';
import { createTestClock, DISPATCH_KEY } from '../support/testServer.js';
import { eventually, freePort } from '../support/waiting.js';

const SYDNEY = { lat: -33.87, lon: 151.21 };

async function demoFor(t, env, options) {
  const printed = [];
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'silent', DATA_DIR: temporaryFolder(), ...env });
  const demo = await startDemo({ settings, print: (line) => printed.push(line), ...options });
  let closing;
  const close = () => (closing ??= demo.close());
  t.after(close);
  const client = createClient(demo.url, /Dispatch key: (\S+)/.exec(printed[0])?.[1]);
  return {
    ...client,
    url: demo.url,
    settings: demo.service.settings,
    clock: demo.service.clock,
    printed,
    close,
  };
}

async function arriveFromSydney(demo) {
  const credentials = { login: DEMO_COURIERS[0].login, password: DEMO_PASSWORD };
  const courier = actAs(credentials, await demo.signIn(credentials));
  await courier.call('POST', '/presence/start', SYDNEY);
  return courier;
}

const listOffers = (courier) => courier.get('/orders?scope=available');

const expectOrders = (demo, status, count) =>
  eventually(async () =>
    assert.equal((await demo.dispatch('GET', `/dispatch/orders?status=${status}`)).length, count),
  );

/** Checks that a courier at `from` has offers with time to spare, and that no guest is promised a strange time. */
async function checkOffersAreSound(demo, courier, from) {
  const now = demo.clock.now();
  const offers = await courier.get(`/orders?scope=available&lat=${from.lat}&lon=${from.lon}`);
  assert.ok(offers.some((offer) => judgeOffer({ offer, held: [], from, now }).kind === 'spare'));
  for (const { promisedAt } of offers) {
    const minutes = (Date.parse(promisedAt) - now) / MINUTE;
    assert.ok(minutes > 10 && minutes < 55, `An offer is promised in ${minutes} minutes`);
  }
}

const routeFor = (courier, { venue, guestLat, guestLon }) =>
  courier.get(`/route?from=${venue.lat},${venue.lon}&to=${guestLat},${guestLon}`);

test('a visitor from anywhere sees nearby offers of every kind, on streets, and can deliver one', async (t) => {
  const demo = await demoFor(t);
  const courier = await arriveFromSydney(demo);
  const offers = await listOffers(courier);
  const from = placeInside((await courier.get('/me')).service.demoArea, SYDNEY);
  const verdicts = offers.map((offer) => judgeOffer({ offer, held: [], from, now: Date.now() }));

  assert.ok(offers.length >= FEWEST_OFFERS);
  assert.deepEqual(new Set(offers.map(({ venue }) => venue.type)), new Set(VENUE_TYPES));
  assert.ok(new Set(verdicts.map(({ kind }) => kind)).size > 1);
  assert.ok(new Set(verdicts.map(({ payPerHour }) => Math.round(payPerHour))).size > 1);
  assert.ok(offers.some(({ readyAt }) => Date.parse(readyAt) > Date.now()));
  const published = await demo.dispatch('GET', '/dispatch/orders');
  assert.ok(published.some(({ offerAt, createdAt }) => offerAt > createdAt));
  for (const offer of offers) {
    assert.deepEqual(
      [offer.estimated, offer.toGuestMeters],
      [false, (await routeFor(courier, offer)).meters],
    );
    assert.equal(offer.readyAt !== null, offer.venue.type === 'restaurant');
    assert.match(offer.venue.phone, /^\+44 20 7946 0\d{3}$/);
    assert.match((await lookUp(demo, offer)).guestPhone, /^\+44 7700 900\d{3}$/);
  }
  assert.equal((await courier.bringTo(offers[0], 'delivered')).status, 'delivered');
  const link = `${demo.url}/t/${(await lookUp(demo, offers[0])).trackingToken}`;
  assert.deepEqual(demo.printed.slice(1), [`  ${offers[0].code}  ${link}  ${offers[0].venue.name}`]);
});

test('the stream of orders is bounded, replaces stale offers, and keeps one assigned to an idle courier', async (t) => {
  const clock = createTestClock();
  const demo = await demoFor(t, {}, { clock, tickMs: 5 });
  const courier = await arriveFromSydney(demo);

  await expectOrders(demo, 'available', MOST_OFFERS);
  clock.advance(HOUR);
  await expectOrders(demo, 'cancelled', MOST_OFFERS);
  await expectOrders(demo, 'available', MOST_OFFERS);
  assert.deepEqual(statuses(await courier.get('/orders?scope=assigned')), ['assigned']);

  clock.advance(DAY / 2);
  await eventually(async () => {
    const [{ promisedAt }] = await courier.get('/orders?scope=assigned');
    assert.ok(Date.parse(promisedAt) > clock.now() + 15 * MINUTE);
  });
});

test('with no courier on duty, guests still have a time and an order being prepared an hour on', async (t) => {
  const clock = createTestClock();
  const demo = await demoFor(t, {}, { clock, tickMs: 5 });
  const track = (order) => succeeding(send(demo.url, 'GET', `/track/${order.trackingToken}`));
  clock.advance(HOUR);
  await eventually(async () => {
    const offers = await demo.dispatch('GET', '/dispatch/orders?status=available');
    const pages = await Promise.all(offers.map(track));
    assert.ok(pages.every(({ etaAt }) => etaAt !== null));
    assert.ok(pages.some(({ situation }) => situation === 'being_prepared'));
  });
});

test('the demo keeps its key, sessions, orders and shifts across a restart, apart from real data', async (t) => {
  const DATA_DIR = temporaryFolder();
  const env = { DATA_DIR, DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/real` };
  const first = await demoFor(t, env);
  const courier = await arriveFromSydney(first);
  const held = await courier.bringTo((await listOffers(courier))[0], 'at_venue');
  const shiftsPath = `/shifts?month=${iso(Date.now() + 10 * DAY).slice(0, 7)}`;
  const shifts = await courier.get(shiftsPath);
  const venues = await first.dispatch('GET', '/dispatch/venues');
  await first.close();

  const second = await demoFor(t, env);
  const call = second.callWith(courier.token);
  const { body: kept } = await call('GET', `/orders/${held.id}`);
  assert.deepEqual(kept, { ...kept, ...held });
  assert.ok(shifts.length > 0);
  assert.deepEqual((await call('GET', shiftsPath)).body, shifts);
  assert.deepEqual(await second.dispatch('GET', '/dispatch/venues'), venues);
  assert.equal(second.printed[0].replaceAll(second.url, first.url), first.printed[0]);

  const real = await programFor(t, { DATA_DIR });
  assert.deepEqual(await real.dispatch('GET', '/dispatch/couriers'), []);
});

test('a ride follows the route in its time, and a restart sets back neither clock nor phone', async (t) => {
  const clock = createTestClock();
  const env = { DATA_DIR: temporaryFolder() };
  const first = await demoFor(t, env, { clock });
  const courier = await arriveFromSydney(first);
  const start = placeOn((await courier.get('/demo/rider')).leg, clock.now());
  const door = (await listOffers(courier)).map(guestPoint).find((each) => metersBetween(start, each) > 700);
  const route = await courier.get(`/route?from=${start.lat},${start.lon}&to=${door.lat},${door.lon}`);

  const { leg } = await succeeding(courier.call('POST', '/demo/ride', door));
  const endsAt = leg.startedAt + leg.realMs;
  assert.deepEqual(placeOn(leg, leg.startedAt), start);
  assert.deepEqual(placeOn(leg, endsAt), door);
  assert.equal(leg.line.length, route.line.length);
  assert.ok(Math.abs(timeOn(leg, endsAt) - leg.startedAt - route.seconds * SECOND) <= 1);
  assert.equal((await courier.call('POST', '/demo/ride', door)).body.code, 'riding');
  assert.match((await courier.call('POST', '/demo/ride', SYDNEY)).body.message, /outside the demo's town/);

  clock.set(endsAt);
  const before = first.clock.now();
  assert.ok(before >= timeOn(leg, endsAt));
  await first.close();
  assert.ok((await demoFor(t, env, { clock })).clock.now() >= before);
});

test('offers and promises are sound after an idle hour, and after a night switched off', async (t) => {
  const clock = createTestClock();
  const env = { DATA_DIR: temporaryFolder() };
  const first = await demoFor(t, env, { clock, tickMs: 5 });
  const courier = await arriveFromSydney(first);
  await courier.bringTo((await listOffers(courier))[0], 'accepted');
  await expectOrders(first, 'available', MOST_OFFERS);
  clock.advance(HOUR);
  await expectOrders(first, 'cancelled', MOST_OFFERS);
  await expectOrders(first, 'available', MOST_OFFERS);
  await checkOffersAreSound(first, courier, CENTRE);
  await first.close();

  clock.advance(DAY);
  const second = await demoFor(t, env, { clock });
  await checkOffersAreSound(second, await arriveFromSydney(second), CENTRE);
});

test("the page's buttons skip a wait and make trouble, only for a signed-in courier's own order", async (t) => {
  const clock = createTestClock();
  const demo = await demoFor(t, {}, { clock });
  const courier = await arriveFromSydney(demo);
  const press = (name, { id }) => courier.call('POST', `/demo/orders/${id}/${name}`);
  const offers = await listOffers(courier);
  const held = offers.find(({ readyAt }) => readyAt !== null);
  const others = offers.filter((offer) => offer !== held);
  await courier.bringTo(held, 'at_venue');

  // More than one courier can hold at once.
  for (const offer of others.slice(0, 4)) {
    await succeeding(press('rival', offer));
    assert.equal((await courier.take(offer)).body.code, 'already_taken');
  }
  assert.equal((await press('cancel', others[3])).status, 404);
  assert.equal((await send(demo.url, 'POST', `/demo/orders/${held.id}/cancel`)).status, 401);

  const { leg } = await succeeding(press('wait', held));
  assert.ok(Math.abs(timeOn(leg, leg.startedAt + leg.realMs) - Date.parse(held.readyAt)) < SECOND);

  await succeeding(press('move', held));
  const moved = await lookUp(demo, held);
  assert.notEqual(moved.guestAddress, held.guestAddress);
  assert.ok(metersBetween(guestPoint(moved), guestPoint(held)) > 250);

  await succeeding(press('cancel', held));
  assert.deepEqual(statuses((await courier.get('/demo/scene')).orders), ['cancelled']);
});

test("only the demo has the page, and only its own origin may frame a guest's", async (t) => {
  const policyOf = async (url) => (await fetch(url)).headers.get('content-security-policy');
  const demo = await demoFor(t);
  assert.ok(demo.printed[0].includes(`Open ${demo.url}/demo\n`));
  assert.match(await (await fetch(`${demo.url}/demo`)).text(), new RegExp(DEMO_PASSWORD));
  assert.match(await policyOf(`${demo.url}/t/unknown`), /frame-ancestors 'self'/);
  assert.doesNotMatch(await (await fetch(`${demo.url}/openapi.json`)).text(), /"\/demo/);

  const real = await serverFor(t);
  assert.match(await policyOf(`${real.url}/t/unknown`), /frame-ancestors 'none'/);
  for (const path of ['/demo', '/demo/phone', '/demo/rider', '/demo/page/standIns.js']) {
    assert.equal((await fetch(real.url + path)).status, 404, path);
  }
});

test("the demo never prints a real server's key, and posts nothing to its webhook", async (t) => {
  const WEBHOOK_URL = `http://127.0.0.1:${await freePort()}/events`;
  const demo = await demoFor(t, { DISPATCH_KEY, WEBHOOK_URL, WEBHOOK_SECRET });
  assert.ok(!demo.printed.join().includes(DISPATCH_KEY));
  assert.equal((await demo.callWith(DISPATCH_KEY)('GET', '/dispatch/venues')).status, 200);
  assert.equal(demo.settings.webhookUrl, undefined);
});

test('with --map, venues and addresses come from the extract', async (t) => {
  const demo = await programFor(t, { DATA_DIR: temporaryFolder() }, ['demo', '--map', writeMapFile()]);
  const courier = await arriveFromSydney(demo);
  const offers = await listOffers(courier);
  const offer = offers.find(({ venue }) => venue.type === 'restaurant');

  assert.deepEqual([offer.venue.name, offer.venue.address], ['Kahvila Äänekäs', 'Testikatu 1']);
  assert.match(offer.guestAddress, /^Testikatu [23]$/);
  assert.equal((await routeFor(courier, offer)).estimated, false);
});
