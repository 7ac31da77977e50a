import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guestPoint, STAGES } from '../rules/index.js';
import { eventually } from '../server/test/support/waiting.js';
import { north } from './support/fleet.js';
import { doorAt, openRoad } from './support/road.js';

const bottomOf = ({ y, height }) => y + height;

async function reportNoAnswer(phone) {
  await phone.button('Report problem').click();
  await phone.page.getByRole('radio', { name: 'Guest unreachable' }).click();
  await phone.tap('save-report');
  await phone.back();
  await phone.sees('Waiting under 1 min');
}

test('a third order leads back to the first counter, and the big button alone finishes the trip offline', async (t) => {
  const road = await openRoad(t);
  const { phone } = road;
  const luna = await road.venueAt(100, 'Luna');
  const far = await road.take(luna, 1100);
  const near = await road.take(luna, 600);
  const third = await road.take(await road.venueAt(300, 'Pantry'), 760);

  await road.stepButton(new RegExp(`(${far.code}|${near.code}) · Luna`)).waitFor();
  assert.match(await phone.byId('just-taken').innerText(), /is yours\s+Time left\s+1[89]:\d\d/);
  assert.ok(
    bottomOf(await phone.byId('stop-5').boundingBox()) < (await phone.byId('step-button').boundingBox()).y,
  );
  await road.guestAgrees(near, 0);
  await road.guestAgrees(third, 1);
  await road.guestAgrees(far, 2);
  await road.leadsTo(luna.address, luna);

  await phone.context.setOffline(true);
  await road.collect(far, near);
  await road.stepButton(`${third.code} · Pantry`).waitFor();
  await road.collect(third);
  // The first two doors are only 160 m apart.
  for (const order of [near, third, far]) {
    if (order !== near) await road.press(`Next order: ${order.code}`);
    await road.arriveAt(order);
    await road.press('Delivered');
  }
  await phone.sees('Find the next order');

  await phone.context.setOffline(false);
  for (const order of [near, third, far]) {
    const stages = async () => (await road.onServer(order)).events.map(({ status }) => status);
    await eventually(async () => assert.deepEqual(await stages(), STAGES));
  }
});

test('an order out of sequence keeps its button, a slip on it can be undone, and "Do this first" reaches the guests', async (t) => {
  const road = await openRoad(t, { waits: { undoMs: 60_000 } });
  const { phone } = road;
  const first = await road.take(await road.venueAt(100, 'Luna'), 600);
  const second = await road.take(await road.venueAt(300, 'Pantry'), 1100);
  await phone.moveTo(first.venue);
  await phone.showsOrder(first);

  await phone.tap('stop-2');
  await road.press(`${second.code} · Pantry`);
  await phone.sees(`${second.code} · At venue`);
  await phone.sees('200 m from the venue');
  const barEndsAt = bottomOf(await phone.byId('undo-bar').boundingBox());
  for (const part of [phone.byId('countdown'), phone.page.getByRole('img', { name: /^Order code/ })]) {
    assert.ok((await part.boundingBox()).y >= barEndsAt);
  }
  await phone.tap('undo');
  await phone.tap('next-stop');
  await phone.showsOrder(first);
  assert.equal((await road.onServer(second)).status, 'accepted');

  await road.collect(first);
  await road.collect(second);
  await phone.showsOrder(first);
  await phone.tap('stop-2');
  await phone.showsOrder(second);
  await road.guestAgrees(second, 1);
  await phone.tap('do-first');
  await road.guestAgrees(second, 0);
  await phone.page.reload();
  await phone.open(first);
  await road.guestAgrees(first, 1);
  await phone.button('Open in maps').click();
  await road.guestAgrees(first, 0);
});

test('an order taken at a counter, or near a door, leaves that stop next', async (t) => {
  const road = await openRoad(t);
  const { phone } = road;
  const first = await road.take(await road.venueAt(100, 'Luna'), 500);
  await phone.moveTo(first.venue);
  await road.press('Arrived at venue');
  await road.take(await road.venueAt(900, 'Pantry'), 1300);
  await road.press(`${first.code} · Luna`);
  await road.checkBag(first);

  await phone.moveTo(north(450));
  await road.take(await road.venueAt(420, 'Kiosk'), 1500);
  await road.stepButton(`${first.code} · ${first.guestAddress}`).waitFor();
  await road.guestAgrees(first, 0);
});

test('a corrected address changes the next stop, and another door is lent the button until the tap tells its guest', async (t) => {
  const road = await openRoad(t);
  const { phone } = road;
  const luna = await road.venueAt(0, 'Luna');
  const other = await road.take(luna, 900);
  const mistaken = await road.take(luna, 1500);
  await road.collect(other, mistaken);
  await phone.showsOrder(other);

  const corrected = await road.correct(mistaken, doorAt(-400));
  await road.stepButton(`${corrected.code} · ${corrected.guestAddress}`).waitFor();
  await road.guestAgrees(corrected, 0);
  await road.guestAgrees(other, 1);

  await phone.button('Report problem').click();
  await phone.byId('comment').fill('The bridge is closed');
  await phone.moveTo(guestPoint(other));
  assert.equal(await phone.byId('comment').inputValue(), 'The bridge is closed');
  await phone.byId('comment').clear();
  await phone.back();
  await phone.showsOrder(other);
  assert.equal((await road.trackingOf(other)).stopsBefore, 1);
  await road.press('Arrived at guest');
  await eventually(async () => assert.equal((await road.trackingOf(other)).stopsBefore, 0));
});

test('a ready bag is checked first and does not wait for one that is ready in 40 minutes', async (t) => {
  const road = await openRoad(t);
  const { phone, server } = road;
  const luna = await road.venueAt(100, 'Luna');
  const slow = await road.take(luna, -500, { readyAt: new Date(server.clock.now() + 40 * 60_000) });
  const ready = await road.take(luna, 700);
  await phone.open(slow);
  await road.collect(ready);
  await road.stepButton(`${ready.code} · ${ready.guestAddress}`).waitFor();
  assert.match(await phone.byId('stop-2').innerText(), /Luna[^]*min wait/);
  await road.guestAgrees(ready, 0);
  await road.guestAgrees(slow, 1);

  await phone.tap('stop-2');
  await road.press('Check the order');
  await phone.sees('This bag is not ready yet');
  await phone.tap('next-stop');
  await phone.showsOrder(ready);
});

test('a door 300 m from its pin stays next, and two orders for it share one arrival and are tried in turn', async (t) => {
  const road = await openRoad(t);
  const { phone } = road;
  const luna = await road.venueAt(100, 'Luna');
  const first = await road.take(luna, 900);
  const twin = await road.take(luna, 900);
  await road.collect(first, twin);
  const neighbour = await road.take(await road.venueAt(200, 'Pantry'), 1200);
  await road.collect(neighbour);
  await road.stepButton(first.guestAddress).waitFor();

  await phone.moveTo(north(600));
  await road.press('Arrived at guest');
  for (const order of [first, twin]) {
    await eventually(async () => assert.equal((await road.onServer(order)).status, 'at_guest'));
  }
  await phone.moveTo(north(580));
  await road.guestAgrees(neighbour, 1);
  await reportNoAnswer(phone);
  await phone.button(new RegExp(`^Go on to (${first.code}|${twin.code})$`)).click();
  for (const label of ['Delivered', 'Next order', 'Delivered', `Next order: ${neighbour.code}`]) {
    await road.press(label);
  }
  await road.guestAgrees(neighbour, 0);
});

test('an unanswered door is left and gone back to, and a wrong one leads to the right one', async (t) => {
  const road = await openRoad(t);
  const { phone } = road;
  const luna = await road.venueAt(100, 'Luna');
  const absent = await road.take(luna, 600);
  const other = await road.take(luna, 1200);
  await road.collect(absent, other);
  await road.arriveAt(absent);
  await reportNoAnswer(phone);
  await road.guestAgrees(other, 1);

  await phone.tap('next-stop');
  await phone.byId('left-door').getByText(absent.guestAddress).waitFor();
  await road.guestAgrees(other, 0);
  await road.arriveAt(other);
  await road.press('Delivered');
  await road.press(`Go back with ${absent.code}`);
  await road.situationIs(absent, 'coming_back');
  await road.guestAgrees(absent, 0);

  await phone.sees('Going back to the door');
  await road.arriveAt(absent);
  await reportNoAnswer(phone);
  const corrected = await road.correct(absent, doorAt(2000));
  await road.leadsTo(corrected.guestAddress, guestPoint(corrected));
  await phone.loses('Waiting under 1 min');
  await phone.sees('Going to the new address');
  await road.guestAgrees(corrected, 0);
});
