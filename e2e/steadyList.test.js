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
  addEventListener(
    'touchstart',
    ({ timeStamp }) => (window.seenBefore = frames.findLast(({ at }) => at <= timeStamp - 500)?.cards),
    true,
  );
}

test('no tap opens an order that was not under the finger half a second before', async (t) => {
  const { server, phone, courier } = await choosing(t);
  const rival = await onDuty(server);
  const offers = await publishAtDistances(server, 4);
  const codes = new Map(offers.map(({ id, code }) => [`order-${id}`, code]));
  const points = [300, 420, 540, 660].map((y) => ({ x: 150, y }));
  await phone.page.evaluate(watchPoints, points);
  const touch = await phone.context.newCDPSession(phone.page);

  async function publish(number) {
    const order = await orderAt(server, 100 + number * 6, 1500);
    offers.push(order);
    codes.set(`order-${order.id}`, order.code);
  }
  const onAnOffer = (act) => (number) =>
    offers.length > 2 && act(offers.splice(number % offers.length, 1)[0]);
  const EVENTS = [
    publish,
    publish,
    publish,
    onAnOffer((order) => cancel(server, order)),
    onAnOffer((order) => rival.take(order).then(() => cancel(server, order))),
    onAnOffer((order) => assign(server, order, courier)),
    () =>
      phone.context
        .setOffline(true)
        .then(() => sleep(200))
        .then(() => phone.context.setOffline(false)),
  ];

  const rounds = fc.sample(fc.tuple(fc.nat(6), fc.nat(99), fc.nat(3), fc.nat(900), fc.nat(250)), {
    seed: Number(process.env.SEED ?? 13),
    numRuns: 24,
    unbiased: true,
  });
  const heading = phone.page.getByRole('heading', { name: /^Order \w{4}$/ });
  let opened = 0;
  for (const [round, [event, number, point, delayMs, pressMs]] of rounds.entries()) {
    if (round === rounds.length / 2) {
      for (const offer of offers.splice(2)) await assign(server, offer, courier);
      await phone.tap('tab-assigned');
      EVENTS.fill(async (meters) => publish(meters).then(() => assign(server, offers.pop(), courier)), 0, 3);
    }
    // The list holds still for a while after each touch, and the moves that matter come once it lets go.
    await sleep(850);
    await EVENTS[event](number);
    await sleep(delayMs);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [points[point]] });
    await sleep(pressMs);
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await sleep(150);
    if (!(await heading.isVisible())) continue;
    opened += 1;
    const seenBefore = await phone.page.evaluate(() => window.seenBefore);
    assert.equal(await heading.innerText(), codes.get(seenBefore[point]), `round ${round}`);
    await phone.back();
  }
  assert.ok(opened > 0, 'some taps opened an order');
});
