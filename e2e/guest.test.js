import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { after, test } from 'node:test';
import { guestPoint } from '../rules/index.js';
import { launchChromium } from '../scripts/support/chromium.js';
import { offset } from '../server/common/geo.js';
import { DAY } from '../server/common/time.js';
import { onDuty } from '../server/test/support/courier.js';
import { cancel } from '../server/test/support/setup.js';
import { stoppedScene } from '../server/test/support/stoppedScene.js';

const browser = await launchChromium();
after(() => browser.close());

/** Opens the guest's page in a browser whose clock is stopped too. An uncaught error fails the test. */
async function openPage(t, { url }, order, locale = 'en-GB') {
  const page = await browser.newPage({ locale, timezoneId: 'UTC', viewport: { width: 320, height: 568 } });
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error.message));
  t.after(async () => {
    await page.close();
    assert.deepEqual(crashes, []);
  });
  await page.clock.setFixedTime(0);
  // As a messenger would link it at the end of a sentence.
  await page.goto(`${url}/t/${order.trackingToken}.`);
  return {
    page,
    sees: (text) => page.locator('main').getByText(text).first().waitFor(),
    textOf: async (id) => (await page.locator(`#${id}`).innerText()).replace(/\s/g, ' '),
    isShown: (id) => page.locator(`#${id}`).isVisible(),
  };
}

test('the page shows a range, holds it steady, narrows it to a time, and drops it at the door', async (t) => {
  const { server, courier, taken, tap, spot, track } = await stoppedScene(t);
  const order = await taken(1786);
  await courier.bringTo(order, 'picked_up');
  const { page, sees, textOf, isShown } = await openPage(t, server, order);
  async function moveTo(place) {
    await courier.call('POST', '/me/position', place);
    await page.locator(`#eta[datetime="${(await track(order)).etaAt}"]`).waitFor();
  }
  assert.match(await textOf('eta'), /^0?8:07 ?– ?0?8:15$/);
  assert.equal(await textOf('minutes'), 'in 7–15 min');

  for (const north of [130, -130, 100]) {
    await moveTo(spot(north));
    assert.equal(await textOf('minutes'), 'in 7–15 min');
  }
  await moveTo(offset(guestPoint(order), -357, 0));
  assert.match(await textOf('eta'), /^0?8:02$/);

  await tap(3, order, 'at_guest');
  await sees('Your courier has arrived');
  assert.deepEqual([await isShown('arrival'), await isShown('call')], [false, false]);
});

test('in Spanish, the page says each hold-up and offers the dispatch phone', async (t) => {
  const settings = { dispatchPhone: '+34 (91) 123-4567', guestRefreshMs: 100 };
  const { server, courier, taken, tap, after: wait } = await stoppedScene(t, { settings });
  const [other, order] = [await taken(300), await taken(900)];
  const { page, sees, isShown } = await openPage(t, server, order, 'es-ES');
  await sees('El repartidor tiene 1 entrega antes de la tuya.');
  assert.equal(
    await page.getByRole('link', { name: /Llamar a la central/ }).getAttribute('href'),
    'tel:+34911234567',
  );

  await cancel(server, other);
  await tap(2, order, 'at_venue');
  await courier.report(order, { reason: 'venue_delay' });
  await sees('Esperando al local');
  await tap(5, order, 'picked_up');
  wait(15);
  await sees(/Sin noticias de tu repartidor.*8:07/);
  assert.equal(await isShown('arrival'), false);

  await tap(0, order, 'at_guest');
  await courier.report(order, { reason: 'guest_unreachable' });
  await sees('Tu repartidor no te localiza');
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), 320);
});

test('the page has a time from publishing, and follows a slow order to a door that is left and gone back to', async (t) => {
  const {
    server,
    venue,
    courier,
    tap,
    spot,
    after: wait,
  } = await stoppedScene(t, { settings: { guestRefreshMs: 100 } });
  const order = await server.createOrder({
    venueId: venue.id,
    guestLat: spot(900).lat,
    guestLon: spot(900).lon,
    readyAt: '2027-03-01T08:15:00Z',
    promisedAt: '2027-03-01T08:40:00Z',
  });
  const { page, sees, textOf, isShown } = await openPage(t, server, order);
  async function reads(title, { withTime }) {
    await sees(title);
    assert.equal(await isShown('arrival'), withTime);
  }
  await reads('Your order is being prepared', { withTime: true });
  wait(60);
  await reads('No courier yet', { withTime: false });
  await courier.bringTo(order, 'picked_up');
  await reads(/Running late. It was promised by 0?8:40/, { withTime: true });
  await page.getByRole('status').filter({ hasText: 'Running late' }).waitFor();

  await tap(5, order, 'at_guest', spot(900));
  await courier.report(order, { reason: 'guest_unreachable' });
  await reads('They are at your door', { withTime: false });
  wait(16);
  await reads('No news from your courier', { withTime: false });
  await courier.call('POST', `/orders/${order.id}/door`, { door: 'left' });
  await reads('They have moved on', { withTime: false });
  await courier.call('POST', `/orders/${order.id}/door`, { door: 'returning' });
  await reads('Your courier is coming back', { withTime: true });

  await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { guestLat: spot(1500).lat });
  await reads('On the way to you', { withTime: true });
  assert.match(await textOf('stages'), /^Order received 0?8:00 .* At your address Delivered$/);
  assert.match(await page.locator('[aria-current]').innerText(), /^On the way/);
  // The browser's clock stands still, so only the server's events can say that a day has passed.
  wait(24 * 60);
  await sees(/No news from your courier since yesterday 0?9:21/);
});

test('an open page carries on through a reissue, and comes back if a cancelled order is reissued', async (t) => {
  const { server, courier, taken } = await stoppedScene(t);
  const order = await taken();
  await courier.bringTo(order, 'picked_up');
  const { page, sees } = await openPage(t, server, order);
  await page.evaluate(() => {
    globalThis.seen = [];
    new MutationObserver(() => globalThis.seen.push(document.body.dataset.status)).observe(document.body, {
      attributes: true,
    });
  });
  const reissue = ({ id }) => server.dispatch('POST', `/dispatch/orders/${id}/reissue`, {});

  const second = await reissue(order);
  await sees('Finding a new courier');
  assert.deepEqual(
    [...new Set(await page.evaluate(() => globalThis.seen))].filter((status) => status !== 'picked_up'),
    ['available'],
  );

  await cancel(server, second);
  await sees('Order cancelled');
  const third = await reissue(second);
  await sees('Finding a new courier');
  await (await onDuty(server)).bringTo(third, 'delivered');
  await page.locator('body[data-status=delivered]').waitFor();
});

test('the page notices a stream that has died silently, says so, and catches up', async (t) => {
  const { server, courier, taken } = await stoppedScene(t, { settings: { guestRefreshMs: 100 } });
  const links = [];
  const relay = createServer((near) => {
    const far = connect(new URL(server.url).port, '127.0.0.1');
    links.push([near, far]);
    for (const end of [near, far]) end.on('error', () => {});
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  t.after(() => {
    relay.close();
    links.flat().forEach((end) => end.destroy());
  });
  const order = await taken();
  const { page, sees, isShown } = await openPage(
    t,
    { url: `http://127.0.0.1:${relay.address().port}` },
    order,
  );
  await courier.bringTo(order, 'at_venue');
  await sees('Your order is being collected');

  links.forEach(([near, far]) => far.unpipe(near));
  await courier.bringTo(order, 'picked_up');
  await sees('Reconnecting');
  await page.locator('body[data-status=picked_up]').waitFor();
  assert.equal(await isShown('warning'), false);
});

test('a dropped stream costs one call to reopen, and a link that expires while open says so', async (t) => {
  const { server, taken } = await stoppedScene(t, { settings: { guestRefreshMs: 100 } });
  const order = await taken();
  const { page, sees } = await openPage(t, server, order);
  await cancel(server, order);
  await sees('Order cancelled');
  const calls = [];
  page.on('request', (request) => calls.push(request.resourceType()));

  const reopened = page.waitForResponse(/\/events$/);
  server.app.server.closeAllConnections();
  await reopened;
  assert.deepEqual(calls, ['eventsource']);

  server.clock.advance(DAY);
  await page.locator('body[data-status=expired]').waitFor();
});

test('a stream that never opens is given up after 10 seconds, and opened afresh', async (t) => {
  const { server, courier, taken } = await stoppedScene(t);
  const order = await taken();
  const { page, sees, isShown } = await openPage(t, server, order);
  await page.route(/\/events$/, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(/\/events$/), page.reload()]);
  await courier.bringTo(order, 'at_venue');

  await page.clock.fastForward(10_000);
  assert.equal(await isShown('warning'), true);
  await sees('Your order is being collected');
});
