import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeOffer, placeInside, VENUE_TYPES } from '../../../rules/index.js';
import { readSettings } from '../../assembly/settings.js';
import { DAY, HOUR } from '../../common/time.js';
import { startDemo } from '../../demo/demo.js';
import { DEMO_COURIERS, DEMO_PASSWORD } from '../../demo/seed.js';
import { FEWEST_OFFERS, MOST_OFFERS } from '../../demo/stream.js';
import { createClient, send, succeeding } from '../support/client.js';
import { actAs } from '../support/courier.js';
import { programFor } from '../support/program.js';
import { WEBHOOK_SECRET } from '../support/receiver.js';
import { iso, lookUp, statuses, temporaryFolder } from '../support/setup.js';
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
  return { ...client, url: demo.url, settings: demo.service.settings, printed, close };
}

async function arriveFromSydney(demo) {
  const credentials = { login: DEMO_COURIERS[0].login, password: DEMO_PASSWORD };
  const courier = actAs(credentials, await demo.signIn(credentials));
  await courier.call('POST', '/presence/start', SYDNEY);
  return courier;
}

const routeFor = (courier, { venue, guestLat, guestLon }) =>
  courier.get(`/route?from=${venue.lat},${venue.lon}&to=${guestLat},${guestLon}`);

test('a visitor from anywhere sees nearby offers of every kind, on streets, and can deliver one', async (t) => {
  const demo = await demoFor(t);
  const courier = await arriveFromSydney(demo);
  const offers = await courier.get('/orders?scope=available');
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
    const link = `${demo.url}/t/${(await lookUp(demo, offer)).trackingToken}`;
    assert.ok(demo.printed.some((line) => line.includes(link)));
  }
  assert.equal((await courier.bringTo(offers[0], 'delivered')).status, 'delivered');
});

test('the stream of orders is bounded, replaces stale offers, and assigns one to an idle courier', async (t) => {
  const clock = createTestClock();
  const demo = await demoFor(t, {}, { clock, tickMs: 5 });
  const courier = await arriveFromSydney(demo);
  const count = async (status) => (await demo.dispatch('GET', `/dispatch/orders?status=${status}`)).length;

  await eventually(async () => assert.equal(await count('available'), MOST_OFFERS));
  clock.advance(HOUR);
  await eventually(async () => assert.equal(await count('cancelled'), MOST_OFFERS));
  await eventually(async () => assert.equal(await count('available'), MOST_OFFERS));
  assert.deepEqual(statuses(await courier.get('/orders?scope=assigned')), ['assigned']);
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
  const held = await courier.bringTo((await courier.get('/orders?scope=available'))[0], 'at_venue');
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
  assert.equal(second.printed[0].replace(second.url, first.url), first.printed[0]);

  const real = await programFor(t, { DATA_DIR });
  assert.deepEqual(await real.dispatch('GET', '/dispatch/couriers'), []);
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
  const offers = await courier.get('/orders?scope=available');
  const offer = offers.find(({ venue }) => venue.type === 'restaurant');

  assert.deepEqual([offer.venue.name, offer.venue.address], ['Kahvila Äänekäs', 'Testikatu 1']);
  assert.match(offer.guestAddress, /^Testikatu [23]$/);
  assert.equal((await routeFor(courier, offer)).estimated, false);
});
