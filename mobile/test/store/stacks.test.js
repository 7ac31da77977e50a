// The app's real store against the real server: both must tell the same story of a stack of orders.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { doorsBefore, handoverOf, isAtOrderLimit, isComingBack, visitsOf } from '@courier-delivery/rules';
import * as fc from 'fast-check';
import { DAY, MINUTE } from '../../../server/common/time.js';
import { startTestServer } from '../../../server/test/support/testServer.js';
import { chooseNextStop } from '../../store/device/course.js';
import { createReport } from '../../store/outbox/taps.js';
import { placeAt, ridingCourier } from '../support/ridingCourier.js';

const SEED = Number(process.env.SEED ?? 1);
const STACKS = Number(process.env.STACKS ?? 20);

// Metres north and east. Two counters are 200 m apart, two doors 160 m, and one door has two pins.
const COUNTERS = [
  [300, 0],
  [500, 0],
  [-400, 600],
];
const DOORS = [
  { guestAddress: 'Elm Road 1', at: [1200, 100] },
  { guestAddress: 'Elm Road 1', at: [1215, 100] },
  { guestAddress: 'Elm Road 9', at: [1200, 260] },
  { guestAddress: 'Mill Lane 2', at: [700, 40] },
  { guestAddress: 'Quay 3', at: [-700, -200] },
  { guestAddress: 'Hill Street 4', at: [100, 1100] },
];

let now = Date.parse('2027-03-01T08:00:00Z');
const server = await startTestServer({
  clock: { now: () => now, advance: (ms) => (now += ms) },
  settings: { listCallsPerMinute: 1e9, housekeepingMs: DAY },
});
after(() => server.close());
const venues = await Promise.all(COUNTERS.map((at) => server.createVenue(placeAt(at))));
const tokens = new Map();
const situationsMet = new Set();

const inMinutes = (minutes) => new Date(now + minutes * MINUTE).toISOString();
const toldOf = async ({ id }) => (await server.app.inject(`/track/${tokens.get(id)}`)).json();

function guestAt({ guestAddress, at }) {
  const { lat, lon } = placeAt(at);
  return { guestAddress, guestLat: lat, guestLon: lon };
}

/** It is assigned, since an order that is far from ready isn't offered yet. */
async function takeNew(courier, { counter = 0, door, readyIn = 0 }) {
  const order = await server.createOrder({
    ...guestAt(door),
    venueId: venues[counter].id,
    readyAt: inMinutes(readyIn),
    courierId: courier.world.courier.id,
  });
  tokens.set(order.id, order.trackingToken);
  await courier.take(order);
  assert.equal(courier.world.shown(order).status, 'accepted');
  return order;
}

async function assertGuestsAgree(courier) {
  await courier.catchUp();
  const plan = courier.plan();
  for (const order of courier.held()) {
    const told = await toldOf(order);
    situationsMet.add(told.situation);
    const arrival = courier.course().arrivals[order.id];
    assert.deepEqual(
      [told.status, told.stopsBefore, told.courierLeft, told.situation === 'coming_back'],
      [order.status, doorsBefore(plan, order.id), arrival?.door === 'left', isComingBack(arrival)],
    );
    if (order.status === 'at_guest' && !isComingBack(arrival)) continue;
    const apartMs = Date.parse(told.etaAt) - Math.max(now, handoverOf(plan, order.id).arriveAt);
    assert.ok(Math.abs(apartMs) <= MINUTE, `The guest's time is ${apartMs} ms from the phone's`);
  }
}

/** What may happen next. `order` is one of those in hand, and `story.isOnline` says whether the phone has a link. */
const HAPPENINGS = {
  async work({ courier }, { moves }) {
    for (let move = 0; move < moves && courier.course().nextOrderId; move += 1) {
      await courier.followTheApp(450);
    }
  },
  async take({ courier, isOnline }, details) {
    if (isOnline && !isAtOrderLimit(courier.held().length)) await takeNew(courier, details);
  },
  async nobodyAnswers({ courier }) {
    const [door, following] = visitsOf(courier.plan());
    if (door?.orders[0].status !== 'at_guest') return;
    await courier.world.run(createReport(door.orders[0].id, { reason: 'guest_unreachable', comment: '' }));
    if (following) await courier.world.run(chooseNextStop(following.orders[0].id));
    else await courier.rideTowards(venues[0], 300);
  },
  choose: ({ courier }, { order }) => courier.world.run(chooseNextStop(order.id)),
  correctAddress: ({ courier }, { order, door }) => correct(courier, order, guestAt(door)),
  correctReadyTime: ({ courier }, { order, readyIn }) =>
    correct(courier, order, { readyAt: inMinutes(readyIn) }),
  cancel: ({ courier }, { order }) => courier.world.cancel(order),
  restart: ({ courier }) => courier.world.restart(),
  switchLink: (story) => setLink(story, !story.isOnline),
};

async function correct({ world }, order, fields) {
  const { status } = await world.onServer(order);
  if (status !== 'cancelled') await world.dispatch('PATCH', order, '', fields);
}

function setLink(story, isOnline) {
  story.isOnline = isOnline;
  story.courier.world.setNetwork(isOnline ? 'fine' : 'lostRequest');
}

const details = {
  counter: fc.nat(COUNTERS.length - 1),
  door: fc.constantFrom(...DOORS),
  readyIn: fc.constantFrom(0, 0, 4, 12, 40),
};
const happening = fc.record({
  ...details,
  kind: fc.oneof(fc.constant('work'), fc.constantFrom('nobodyAnswers', ...Object.keys(HAPPENINGS))),
  moves: fc.integer({ min: 1, max: 3 }),
  which: fc.nat(2),
});

async function playStory(firstOrders, happenings) {
  const courier = await ridingCourier(server);
  const story = { courier, isOnline: true };
  for (const order of firstOrders) {
    await takeNew(courier, order);
    await assertGuestsAgree(courier);
  }

  for (const { kind, which, ...rest } of happenings) {
    const held = courier.held();
    if (held.length === 0) break;
    await courier.wait(5000);
    await HAPPENINGS[kind](story, { ...rest, order: held[which % held.length] });
    await courier.wait(1000);
    if (story.isOnline) await assertGuestsAgree(courier);
  }

  setLink(story, true);
  await assertGuestsAgree(courier);
  for (let moves = 0; courier.held().length > 0; moves += 1) {
    assert.ok(moves < 80, 'The big button never finishes the trip');
    // Only the courier can choose to go back to a door that they left.
    if (!courier.course().nextOrderId) await courier.world.run(chooseNextStop(courier.held()[0].id));
    await courier.followTheApp(700);
    await assertGuestsAgree(courier);
  }
  assert.deepEqual(await courier.world.courier.get('/orders?scope=assigned'), []);
  assert.deepEqual(courier.world.phone.reportedErrors, []);
}

test("the big button finishes any stack at the right stops, and each guest is told the phone's plan", async () => {
  const firstOrders = fc.array(fc.record(details), { minLength: 1, maxLength: 3 });
  const happenings = fc.array(happening, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(firstOrders, happenings, playStory), {
    seed: SEED,
    numRuns: STACKS,
    unbiased: true,
    // Shrinking replays whole trips, and takes minutes.
    endOnFailure: true,
  });
  for (const situation of ['courier_left', 'coming_back', 'other_pickup', 'to_be_collected']) {
    assert.ok(situationsMet.has(situation), `No story came to ${situation}`);
  }
});

test('100 m from another door at the latest, both guests know of a courier who never touches the phone', async () => {
  const doors = DOORS.slice(1);
  const pairs = doors.flatMap((door, index) => doors.slice(index + 1).map((other) => [door, other]));
  for (const pair of pairs) {
    const courier = await ridingCourier(server);
    for (const door of pair) await takeNew(courier, { door });
    while (courier.held().some(({ status }) => status !== 'picked_up')) await courier.followTheApp(700);

    const [planned, other] = visitsOf(courier.plan());
    let metersLeft = Infinity;
    while (metersLeft > 100.5)
      metersLeft = await courier.rideTowards(other.point, Math.min(60, metersLeft - 100));
    const told = [await toldOf(other.orders[0]), await toldOf(planned.orders[0])];
    assert.deepEqual(
      told.map(({ stopsBefore }) => stopsBefore),
      [0, 1],
      `${other.address} before ${planned.address}`,
    );
  }
});
