import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateRideMeters, guestPoint, rideSeconds, STAGES, STATUSES } from '../../../rules/index.js';
import { offset } from '../../common/geo.js';
import { LIMITS } from '../../common/limits.js';
import { DAY, HOUR, MINUTE } from '../../common/time.js';
import { newToken } from '../../common/tokens.js';
import { SITUATIONS } from '../../tracking/situations.js';
import { WORDS } from '../../tracking/words.js';
import { CENTRE, send } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { watch } from '../support/listeners.js';
import { cancel, lookUp, scene, serverFor, statuses, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

const track = (server, { trackingToken }) => send(server.url, 'GET', `/track/${trackingToken}`);
const inStatus =
  (wanted) =>
  ({ status }) =>
    status === wanted;
const minutesAway = (server, { etaAt }) => (Date.parse(etaAt) - server.clock.now()) / MINUTE;

test('a guest is told the present state at once, then each stage, and nothing private', async (t) => {
  const { server, courier, order } = await scene(t);
  const guest = await watch(server, order);
  const { code, createdAt, promisedAt } = order;
  const { etaFrom, etaAt, etaTo, ...first } = await guest.next();
  assert.ok(createdAt < etaFrom && etaFrom < etaAt && etaAt < etaTo);
  assert.deepEqual(first, {
    code,
    status: 'available',
    version: 1,
    venueName: 'Corner Grocer',
    placedAt: createdAt,
    promisedAt,
    late: false,
    stopsBefore: 0,
    situation: null,
    courierLeft: false,
    updatedAt: createdAt,
    history: [],
  });

  for (const stage of STAGES) {
    const { events } = await courier.bringTo(order, stage);
    const { history, etaAt } = await guest.next(inStatus(stage));
    assert.deepEqual(
      history,
      events.map(({ status, at }) => ({ status, at })),
    );
    assert.equal(etaAt === null, stage === 'delivered');
  }
  assert.deepEqual(await (await watch(server, order)).next(), (await track(server, order)).body);
});

test('the estimate comes from the trip that remains, not from the deadline', async (t) => {
  const { server, order } = await scene(t, 'accepted');
  const { body } = await track(server, order);
  const riding = rideSeconds(
    estimateRideMeters(CENTRE, order.venue) + estimateRideMeters(order.venue, guestPoint(order)),
  );
  const { acceptedAt } = await lookUp(server, order);
  const elapsed = (server.clock.now() - Date.parse(acceptedAt)) / MINUTE;

  // Three minutes at the counter. The hand-over comes after the arrival.
  assert.ok(Math.abs(minutesAway(server, body) - (riding / 60 + 3)) <= elapsed + 0.01);
  assert.equal(body.late, false);
});

test('the estimate is pushed when the courier moves, and says when it is late', async (t) => {
  const { server, courier, order } = await scene(t, 'picked_up', { settings: { guestRefreshMs: HOUR } });
  const guest = await watch(server, order);
  await guest.next();

  await courier.call('POST', '/me/position', offset(CENTRE, 8000, 0));
  assert.ok(minutesAway(server, await guest.next(({ late }) => late)) > 40);
  await courier.call('POST', '/me/position', guestPoint(order));
  assert.ok(minutesAway(server, await guest.next(({ late }) => !late)) <= 2);
});

test("the estimate is pushed when another of the courier's orders shifts it", async (t) => {
  const { server, courier, order } = await scene(t, 'accepted', { settings: { guestRefreshMs: HOUR } });
  const guest = await watch(server, order);
  const alone = Date.parse((await guest.next()).etaAt);
  const isDelayed = ({ etaAt }) => Date.parse(etaAt) - alone >= MINUTE;

  const other = await courier.bringTo(await server.createOrder({ venueId: order.venueId }), 'accepted');
  assert.equal((await guest.next(isDelayed)).status, 'accepted');
  await cancel(server, other);
  assert.equal((await guest.next((tracking) => !isDelayed(tracking))).status, 'accepted');
});

test('with nothing happening, the estimate is refreshed and never falls into the past', async (t) => {
  const { server, order } = await scene(t, 'picked_up', { settings: { guestRefreshMs: 20 } });
  const guest = await watch(server, order);
  await guest.next();
  server.clock.advance(HOUR);
  assert.ok(minutesAway(server, await guest.next(({ late }) => late)) > 0);
});

test('a cancellation reaches the guest, and the link stops working a day after the end', async (t) => {
  const { server, order } = await scene(t, 'at_venue', { settings: { guestRefreshMs: 20 } });
  const guest = await watch(server, order);
  await cancel(server, order);
  const { history, etaAt } = await guest.next(inStatus('cancelled'));
  assert.deepEqual([statuses(history), etaAt], [['accepted', 'at_venue', 'cancelled'], null]);

  server.clock.advance(DAY - MINUTE);
  assert.equal((await track(server, order)).status, 200);
  server.clock.advance(MINUTE);
  await guest.closed;
  for (const path of ['/track/TOKEN', '/track/TOKEN/events', '/t/TOKEN']) {
    assert.equal((await server.app.inject(path.replace('TOKEN', order.trackingToken))).statusCode, 404);
  }
});

test("the guest's page is small, self-contained, and keeps a venue's name as text", async (t) => {
  const server = await serverFor(t);
  const name = "</script><img src=x onerror=alert(1)> $' <!--";
  const { trackingToken } = await server.createOrder({ venueId: (await server.createVenue({ name })).id });
  const { body, headers, rawPayload } = await server.app.inject(`/t/${trackingToken}`);

  assert.ok(rawPayload.length < 20_000);
  assert.doesNotMatch(body, /<img|https?:|Garden Street/);
  assert.equal(JSON.parse(/json">(.*?)<\/script>/.exec(body)[1]).tracking.venueName, name);
  assert.equal(headers['referrer-policy'], 'no-referrer');
  assert.match(headers['content-security-policy'], /^default-src 'none'/);
});

test('a link is letters and digits, and opens with punctuation after it', async (t) => {
  const { server, order } = await scene(t);
  for (const token of Array.from({ length: 200 }, newToken)) assert.match(token, /^[a-z\d]{33}$/i);
  for (const [ending, status] of Object.entries({ '.': 200, ').': 200, '%22,': 200, x: 404, '.x': 404 })) {
    assert.equal((await server.app.inject(`/t/${order.trackingToken}${ending}`)).statusCode, status, ending);
  }
});

test("the guest's page is in the language that the browser likes best", async (t) => {
  const { server, order } = await scene(t);
  const wanted = {
    'es-MX,es;q=0.9,en;q=0.8': 'es',
    'ca, en;q=0.5, ES;q=0.7': 'es',
    'en-GB,es': 'en',
    'es;q=0': 'en',
    'fi,constructor,*': 'en',
    '': 'en',
  };
  for (const [header, language] of Object.entries(wanted)) {
    const { body } = await server.app.inject({
      url: `/t/${order.trackingToken}`,
      headers: { 'accept-language': header },
    });
    assert.equal(/<html lang="(\w+)"/.exec(body)[1], language, header);
  }
  const shapeOf = (words) =>
    JSON.stringify(words, (key, value) => (typeof value === 'string' ? value.includes('{}') : value));
  assert.equal(shapeOf(WORDS.es), shapeOf(WORDS.en));
  const states = [...STATUSES, ...SITUATIONS, 'no_news_since_leaving', 'expired'];
  assert.deepEqual(Object.keys(WORDS.en.states).sort(), states.sort());
});

test('a stream with nothing new repeats itself, so that a guest can tell that it is alive', async (t) => {
  const { server, order } = await scene(t, 'picked_up', { settings: { guestRefreshMs: 20 } });
  const guest = await watch(server, order);
  assert.deepEqual(await guest.next(), await guest.next());
});

test("a listening guest follows a reissue, and sees only the successor's stages", async (t) => {
  const { server, order } = await scene(t, 'picked_up', { settings: { guestRefreshMs: HOUR } });
  const guest = await watch(server, order);
  await guest.next();
  const successor = await server.dispatch('POST', `/dispatch/orders/${order.id}/reissue`, {});
  const { situation, history, placedAt, etaAt } = await guest.next(inStatus('available'));
  assert.deepEqual([situation, history, placedAt], ['finding_new_courier', [], order.createdAt]);
  assert.ok(minutesAway(server, { etaAt }) > 0);

  await (await onDuty(server)).bringTo(successor, 'accepted');
  assert.equal((await guest.next(inStatus('accepted'))).situation, null);
  assert.ok(!guest.received.some(inStatus('cancelled')));
});

test('an order takes only so many listeners, and one that leaves frees a place', async (t) => {
  const { server, order } = await scene(t);
  const guests = await times(LIMITS.guestsPerOrder, () => watch(server, order));
  assert.equal((await watch(server, order)).reply.statusCode, 429);
  guests[0].reply.destroy();
  await eventually(async () => assert.equal((await watch(server, order)).reply.statusCode, 200));
});
