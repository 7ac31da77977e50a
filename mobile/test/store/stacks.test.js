// The phone and the server must tell the same story of a stack of orders, whatever the network does.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doorsBefore, handoverOf } from '@courier-delivery/rules';
import * as fc from 'fast-check';
import { MINUTE } from '../../../server/common/time.js';
import {
  anyFirstOrders,
  anyHappenings,
  COURIER_ACTS,
  DISPATCH_ACTS,
  openStory,
  play,
  takeNew,
} from '../support/stackStories.js';

const RUNS = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.STACKS ?? 16),
  unbiased: true,
  // Shrinking replays whole trips, and takes minutes.
  endOnFailure: true,
};

const ACTS = { ...COURIER_ACTS, ...DISPATCH_ACTS, switchLink: (story) => story.setLink(!story.isOnline) };

function assertMet(situationsMet, wanted) {
  for (const situation of wanted) assert.ok(situationsMet.has(situation), `No story came to ${situation}`);
}

async function assertGuestsAgree({ courier, server, toldOf }, situationsMet) {
  await courier.catchUp();
  const plan = courier.reportedPlan();
  for (const order of courier.held()) {
    const told = await toldOf(order);
    const door = handoverOf(plan, order.id);
    situationsMet.add(told.situation);
    assert.deepEqual(
      [told.status, told.stopsBefore, told.courierLeft, told.situation === 'coming_back'],
      [order.status, doorsBefore(plan, order.id), Boolean(door.left), order.door === 'returning'],
    );
    if (order.status === 'at_guest' && order.door !== 'returning') continue;
    const apartMs = Date.parse(told.etaAt) - Math.max(server.clock.now(), door.arriveAt);
    assert.ok(Math.abs(apartMs) <= MINUTE, `The guest's time is ${apartMs} ms from the phone's`);
  }
}

async function finishTrip(story, afterMove) {
  const { courier } = story;
  for (let moves = 0; courier.held().length > 0; moves += 1) {
    assert.ok(moves < 80, 'The big button never finishes the trip');
    // Only the courier can choose to go back to a door that they left.
    if (!courier.next()) await COURIER_ACTS.goBack(story);
    await COURIER_ACTS.work(story, { moves: 1 });
    await afterMove?.();
  }
}

async function withStory(firstOrders, playOn) {
  const story = await openStory();
  try {
    for (const order of firstOrders) await takeNew(story, order);
    const result = await playOn(story);
    assert.deepEqual(await story.courier.world.courier.get('/orders?scope=assigned'), []);
    assert.deepEqual(story.courier.world.phone.reportedErrors, []);
    return result;
  } finally {
    await story.server.close();
  }
}

test("the big button finishes any stack at the right stops, and each guest is told the phone's plan", async () => {
  const situationsMet = new Set();
  const playStory = (firstOrders, happenings) =>
    withStory(firstOrders, async (story) => {
      const compare = () => assertGuestsAgree(story, situationsMet);
      await compare();
      for (const happening of happenings) {
        if (!(await play(story, ACTS, happening))) break;
        if (story.isOnline) await compare();
      }
      await story.setLink(true);
      await compare();
      await finishTrip(story, compare);
    });
  await fc.assert(fc.asyncProperty(anyFirstOrders, anyHappenings(ACTS, 40), playStory), RUNS);
  assertMet(situationsMet, ['courier_left', 'coming_back', 'other_pickup', 'to_be_collected']);
});

/** What the guests are told each time that the phone has caught up. `links` says, move by move, if it has one. */
function toldWith(links, firstOrders, happenings) {
  return withStory(firstOrders, async (story) => {
    const told = [];
    let moves = 0;
    story.beforeMove = () => story.setLink(links[moves++ % links.length]);
    async function catchUp() {
      await story.setLink(true);
      await story.courier.catchUp();
      for (const order of story.orders) {
        const { status, history, situation, stopsBefore } = await story.toldOf(order);
        told.push({ id: order.id, status, history, situation, stopsBefore });
      }
    }
    for (const happening of happenings) {
      if (!(await play(story, COURIER_ACTS, happening))) break;
      if (happening.which === 0) await catchUp();
    }
    await catchUp();
    await finishTrip(story);
    await catchUp();
    return told;
  });
}

test('with the network cut between any two taps, each guest ends up told what they would have been online', async () => {
  const situationsMet = new Set();
  const anyLinks = fc.array(fc.constantFrom(false, false, true), {
    minLength: 1,
    maxLength: 12,
    size: 'max',
  });
  async function playTwice(firstOrders, happenings, links) {
    const online = await toldWith([true], firstOrders, happenings);
    assert.deepEqual(await toldWith(links, firstOrders, happenings), online);
    for (const { situation } of online) situationsMet.add(situation);
  }
  await fc.assert(
    fc.asyncProperty(anyFirstOrders, anyHappenings(COURIER_ACTS, 25), anyLinks, playTwice),
    RUNS,
  );
  assertMet(situationsMet, ['courier_left', 'coming_back']);
});
