import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { eventually } from '../server/test/support/waiting.js';
import { onDuty, orderAt } from './support/fleet.js';
import { cardOf, choosing, listShows, publishAtDistances } from './support/offerList.js';

const assign = (server, order, { id }) =>
  server.dispatch('POST', `/dispatch/orders/${order.id}/assign`, { courierId: id });
const cancel = (server, order) => server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});

test('a scrolled list keeps its place, dimmed, through a network drop, a failed refresh and an assignment', async (t) => {
  const { server, phone, courier } = await choosing(t);
  const orders = await publishAtDistances(server, 8);
  const wanted = cardOf(phone, orders[5]);
  await wanted.scrollIntoViewIfNeeded();
  await wanted.click({ trial: true });
  const place = await wanted.boundingBox();
  const isLive = (live) => eventually(async () => assert.equal(await wanted.isEnabled(), live));

  await phone.context.setOffline(true);
  await phone.sees('These offers may be gone');
  await isLive(false);
  const headers = { 'x-server-time': String(Date.now()) };
  await phone.page.route(/scope=available/, (route) => route.fulfill({ status: 503, headers, json: {} }));
  await phone.context.setOffline(false);
  await phone.sees('The server has a problem');
  assert.equal(await wanted.isEnabled(), false);
  await phone.page.unrouteAll();
  await isLive(true);

  await assign(server, orders[4], courier);
  await cardOf(phone, orders[4]).getByText('Now yours').waitFor();
  assert.deepEqual(await wanted.boundingBox(), place);
});

test('a network drop leaves the sort sheet open, and a double tap on the eye sets one offer aside', async (t) => {
  const { server, phone } = await choosing(t);
  const [first, ...others] = await publishAtDistances(server, 3);
  await phone.tap('sort-and-filter');
  const done = await phone.button('Done').elementHandle();
  await phone.context.setOffline(true);
  await phone.sees('You are offline');
  await phone.context.setOffline(false);
  await done.click();

  const eye = phone.byId(`set-aside-${first.id}`);
  await eye.click({ trial: true });
  await eye.evaluate(async (button) => {
    const { x, y } = button.getBoundingClientRect();
    for (let count = 0; count < 2; count += 1) {
      document.elementFromPoint(x + 24, y + 24).click();
      await new Promise((resolve) => setTimeout(resolve, 200));
    }
  });
  await listShows(phone, others);
});

/** Runs in the page. Notes each of the cards on show that stops taking taps from now on. */
function watchRests(cards) {
  window.rested = new Set();
  const observer = new MutationObserver((changes) => {
    for (const { target } of changes) window.rested.add(target.dataset.testid);
  });
  for (const card of cards) observer.observe(card, { attributeFilter: ['aria-disabled'] });
}

test('only a card that has moved rests, and a second tap where a low card was takes nothing', async (t) => {
  const { server, phone, courier, onServer } = await choosing(t, { waits: { secondTapMs: 60_000 } });
  const orders = await publishAtDistances(server, 5);
  await listShows(phone, orders);
  const cards = phone.byId(/^order-/);
  await eventually(async () => assert.equal(await cards.and(phone.page.locator(':enabled')).count(), 5));
  await cards.evaluateAll(watchRests);

  await server.createOrder({ courierId: courier.id });
  await phone.button('Dismiss').click();
  await cardOf(phone, orders[3]).evaluate((card) => (card.style.paddingBottom = '40px'));
  const rested = () => phone.page.evaluate(() => [...window.rested]);
  await eventually(async () => assert.deepEqual(await rested(), [`order-${orders[4].id}`]));

  const tapLow = (x) => phone.page.touchscreen.tap(x, 740);
  await tapLow(100);
  await phone.showsOrder(orders[3]);
  await phone.byId('step-button').click({ trial: true });
  await tapLow(110);
  await sleep(300);
  assert.equal((await onServer(orders[3])).status, 'available');
  await tapLow(250);
  await phone.sees('Arrived at venue');
});

/** Runs in the page. Notes what lies at each of `points` in every frame, and what each touch met. */
function watchPoints(points) {
  const cardAt = ({ x, y }) =>
    [...document.querySelectorAll('[data-testid^=order-]')].find((card) => {
      const { top, bottom, left, right } = card.getBoundingClientRect();
      return y >= top && y <= bottom && x >= left && x <= right;
    })?.dataset.testid;
  const frames = [];
  (function look() {
    frames.push({ at: performance.now(), cards: points.map(cardAt) });
    requestAnimationFrame(look);
  })();
  function noteTouch({ timeStamp }) {
    const before = frames.findLast(({ at }) => at <= timeStamp - 500);
    window.lastTouch = { aimedAt: before.cards, met: points.map(cardAt) };
  }
  addEventListener('touchstart', noteTouch, true);
}

const POINTS = [300, 420, 540, 660].map((y) => ({ x: 150, y }));
const ROUND = fc.record({
  event: fc.nat(6),
  number: fc.nat(99),
  point: fc.nat(POINTS.length - 1),
  delayMs: fc.nat(900),
  pressMs: fc.nat(250),
});
const LEAST_ROUNDS = 10;
const MOST_ROUNDS = 45;

/** Touches a point. Resolves to the cards that were there half a second before, and at the touch. */
async function touchPoint({ page }, session, { point, pressMs }) {
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [POINTS[point]] });
  await sleep(pressMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await sleep(150);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const { aimedAt, met } = await page.evaluate(() => window.lastTouch);
  return { aimedAt: aimedAt[point], met: met[point] };
}

/**
 * Taps the list just after random `events`. A list that takes no taps would never open a wrong order, nor would
 * one that never moves, so it goes on until several taps have opened an order and several have met a moved card.
 */
async function tapAmid(phone, events, codes) {
  const seed = Number(process.env.SEED ?? 13);
  const session = await phone.context.newCDPSession(phone.page);
  const heading = phone.page.getByRole('heading', { name: /^Order \w{4}$/ });
  const count = { taps: 0, opened: 0, onMovedCard: 0 };
  const isEnough = () => count.taps >= LEAST_ROUNDS && count.opened >= 5 && count.onMovedCard >= 2;
  await phone.page.evaluate(watchPoints, POINTS);

  for (const round of fc.sample(ROUND, { seed, numRuns: MOST_ROUNDS, unbiased: true })) {
    // The list holds still for a while after each touch, and the moves that matter come once it lets go.
    await sleep(850);
    await events[round.event](round.number);
    await sleep(round.delayMs);
    const { aimedAt, met } = await touchPoint(phone, session, round);

    count.taps += 1;
    if (met && met !== aimedAt) count.onMovedCard += 1;
    if (await heading.isVisible()) {
      count.opened += 1;
      assert.equal(await heading.innerText(), codes.get(aimedAt), `tap ${count.taps}`);
      await phone.back();
    }
    if (isEnough()) break;
  }
  assert.ok(isEnough(), `too few taps put the list to the test: ${JSON.stringify(count)}`);
}

for (const tab of ['available', 'assigned']) {
  test(`no tap opens an ${tab} order that was not under the finger half a second before`, async (t) => {
    const { server, phone, courier } = await choosing(t);
    const rival = await onDuty(server);
    const isOwn = tab === 'assigned';
    const listed = [];
    const codes = new Map();

    async function publish(number) {
      // Pay decides an offer's place in its list, and the ready time an assignment's.
      const overrides = isOwn
        ? { courierId: courier.id, readyAt: new Date(server.clock.now() - number * 60_000) }
        : { payout: (4 + number / 10).toFixed(2) };
      const order = await orderAt(server, 500, 1500, overrides);
      listed.push(order);
      codes.set(`order-${order.id}`, order.code);
    }
    const onAnOrder = (act) => (number) => {
      if (listed.length <= 2) return publish(number);
      const [order] = listed.splice(number % listed.length, 1);
      return act(order);
    };
    async function loseToRival(order) {
      if (isOwn) await assign(server, order, rival.courier);
      await rival.take(order);
      await cancel(server, order);
    }
    async function dropLink() {
      await phone.context.setOffline(true);
      await sleep(200);
      await phone.context.setOffline(false);
    }
    const cancelOne = onAnOrder((order) => cancel(server, order));
    const assignOne = onAnOrder((order) => assign(server, order, isOwn ? rival.courier : courier));

    for (const number of [10, 20, 30, 40]) await publish(number);
    await phone.tap(`tab-${tab}`);
    await tapAmid(
      phone,
      [publish, publish, publish, cancelOne, onAnOrder(loseToRival), assignOne, dropLink],
      codes,
    );
  });
}
