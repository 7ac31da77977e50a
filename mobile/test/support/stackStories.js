// Stories of a courier with a stack of orders, played with the app's real store against the real server.
import assert from 'node:assert/strict';
import { isAtOrderLimit, visitsOf } from '@courier-delivery/rules';
import * as fc from 'fast-check';
import { DAY, MINUTE } from '../../../server/common/time.js';
import { updateRow } from '../../../server/db/rows.js';
import { startTestServer } from '../../../server/test/support/testServer.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { chooseNextStop, createReport, editReport } from '../../store/outbox/taps.js';
import { placeAt, ridingCourier } from './ridingCourier.js';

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

function guestAt({ guestAddress, at }) {
  const { lat, lon } = placeAt(at);
  return { guestAddress, guestLat: lat, guestLon: lon };
}

/** A server of its own with a stopped clock, so that the same story can be played twice with the same times. */
export async function openStory() {
  let now = Date.parse('2027-03-01T08:00:00Z');
  const server = await startTestServer({
    clock: { now: () => now, advance: (ms) => (now += ms) },
    settings: { listCallsPerMinute: 1e9, housekeepingMs: DAY },
  });
  const venues = await Promise.all(COUNTERS.map((at) => server.createVenue(placeAt(at))));
  const courier = await ridingCourier(server);
  const story = {
    server,
    venues,
    courier,
    orders: [],
    isOnline: true,
    /** Called before each move of the courier's. */
    beforeMove() {},
    inMinutes: (minutes) => new Date(now + minutes * MINUTE).toISOString(),
    async toldOf({ id }) {
      const { trackingToken } = story.orders.find((order) => order.id === id);
      return (await server.app.inject(`/track/${trackingToken}`)).json();
    },
    async setLink(isOnline) {
      story.isOnline = isOnline;
      courier.world.setNetwork(isOnline ? 'fine' : 'lostRequest');
      if (isOnline) await courier.world.run(replayOutbox());
    },
  };
  return story;
}

/** It is assigned, since an order that is far from ready isn't offered yet. */
export async function takeNew(story, { counter, door, readyIn }) {
  const { server, venues, courier, orders } = story;
  const published = await server.createOrder({
    ...guestAt(door),
    venueId: venues[counter].id,
    readyAt: story.inMinutes(readyIn),
    courierId: courier.world.courier.id,
  });
  // Ids break a plan's ties, so they mustn't be left to chance.
  const order = await updateRow(server.service.db, 'orders', published.id, { id: `order-${orders.length}` });
  orders.push(order);
  await courier.take(order);
  assert.equal(courier.world.shown(order).status, 'accepted');
}

async function correct({ world }, order, fields) {
  const { status } = await world.onServer(order);
  if (status !== 'cancelled') await world.dispatch('PATCH', order, '', fields);
}

async function choose({ courier, beforeMove }, order) {
  await beforeMove();
  await courier.world.run(chooseNextStop(order.id));
}

async function move({ courier, beforeMove }) {
  await beforeMove();
  await courier.followTheApp(700);
}

/** What the courier may do next, with or without a link. `order` is one of those in hand. */
export const COURIER_ACTS = {
  async work(story, { moves }) {
    for (let count = 0; count < moves && story.courier.next(); count += 1) await move(story);
  },
  async nobodyAnswers(story) {
    const { courier, venues } = story;
    while (courier.next() && courier.next().door !== 'here') await move(story);
    const order = courier.next();
    if (!order) return;
    const text = { reason: 'guest_unreachable', comment: '' };
    const [report] = order.reports;
    await courier.world.run(report ? editReport(order.id, report.id, text) : createReport(order.id, text));
    await courier.wait(MINUTE);
    const [, following] = visitsOf(courier.plan());
    if (following) await choose(story, following.orders[0]);
    else await courier.rideTowards(venues[0], 300);
  },
  async goBack(story) {
    const left = story.courier.plan().stops.find((stop) => stop.left);
    if (left) await choose(story, left.order);
  },
  choose: (story, { order }) => choose(story, order),
  restart: ({ courier }) => courier.world.restart(),
};

export const DISPATCH_ACTS = {
  async take(story, details) {
    if (story.isOnline && !isAtOrderLimit(story.courier.held().length)) await takeNew(story, details);
  },
  correctAddress: ({ courier }, { order, door }) => correct(courier, order, guestAt(door)),
  correctReadyTime: ({ courier, inMinutes }, { order, readyIn }) =>
    correct(courier, order, { readyAt: inMinutes(readyIn) }),
  cancel: ({ courier }, { order }) => courier.world.cancel(order),
};

/** Plays one happening. Resolves to false if no order is left to play it on. */
export async function play(story, acts, { kind, which, ...details }) {
  const held = story.courier.held().toSorted((a, b) => a.id.localeCompare(b.id));
  if (held.length === 0) return false;
  await story.courier.wait(5000);
  await acts[kind](story, { ...details, order: held[which % held.length] });
  await story.courier.wait(1000);
  return true;
}

const details = {
  counter: fc.nat(COUNTERS.length - 1),
  door: fc.constantFrom(...DOORS),
  readyIn: fc.constantFrom(0, 0, 4, 12, 40),
};

export const anyFirstOrders = fc.array(fc.record(details), { minLength: 1, maxLength: 3 });

export function anyHappenings(acts, maxLength) {
  const kind = fc.oneof(
    fc.constantFrom('work', 'work', 'goBack'),
    fc.constantFrom('nobodyAnswers', ...Object.keys(acts)),
  );
  const happening = fc.record({ ...details, kind, moves: fc.integer({ min: 1, max: 3 }), which: fc.nat(2) });
  return fc.array(happening, { maxLength, size: 'max' });
}
