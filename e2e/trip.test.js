import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guestPoint, metersBetween, STAGES } from '../rules/index.js';
import { isApi } from './support/faults.js';
import { north } from './support/fleet.js';
import { doorAt, lastLink, noteLinks } from './support/road.js';
import { openScene } from './support/scene.js';

test('a stray arrival and a stray Delivered are undone, and the guest hears of neither', async (t) => {
  const { workingCourier, onServer } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['picked_up'] });
  await phone.moveTo(order.venue);
  await phone.open(order);
  await phone.tap('step-button');
  await phone.sees('600 m from the guest');
  const undo = await phone.byId('undo').boundingBox();
  const step = await phone.byId('step-button').boundingBox();
  assert.ok(step.y - undo.y > 400, 'Undo is well away from the step button');
  await phone.sees(`${order.code} · At guest`);
  await phone.tap('undo');
  await phone.sees('Arrived at guest');
  assert.equal((await onServer(order)).status, 'picked_up');

  await phone.moveTo(guestPoint(order));
  await phone.confirm(order, 'at_guest', 'delivered');
  await phone.byId('outcome').getByText('Saved on this phone').waitFor();
  await phone.tap('tab-earnings');
  await phone.tap('undo');
  await phone.sees('Garden Street 7');
  assert.deepEqual([(await onServer(order)).status, await phone.storedEntries()], ['at_guest', []]);

  await phone.confirm(order, 'delivered');
  await phone.byId('outcome').getByText('Sent: the guest sees it').waitFor();
});

test('a tap just as the Undo bar goes ticks no row of the check', async (t) => {
  const { workingCourier } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['accepted'], waits: { undoMs: 8000 } });
  await phone.moveTo(guestPoint(order));
  await phone.open(order);
  await phone.tap('step-button');
  await phone.button('Check the order').click();
  const row = phone.byId(`check-item-${order.items[0].id}`);

  // Inside the page, since a busy machine could miss the moment from outside.
  const tapAsBarGoes = (element) => {
    if (document.querySelector('[data-testid=undo-bar]') || element.ariaDisabled !== 'true') return false;
    // A click with no finger down would count as a screen reader's.
    element.dispatchEvent(new PointerEvent('pointerdown', { bubbles: true }));
    element.click();
    return true;
  };
  await phone.page.waitForFunction(tapAsBarGoes, await row.elementHandle());
  await row.click();
  await phone.sees('1 of 2');
});

test('at a door where nobody answers, the courier can call, and go on to the next stop', async (t) => {
  const { workingCourier } = await openScene(t, { settings: { dispatchPhone: '+1 (202) 555-0100' } });
  const { phone, hold } = await workingCourier({ prepare: noteLinks });
  const order = await hold('at_guest', { guestPhone: '+44 (0)20 7946 0018' });
  const other = await hold('accepted');
  await phone.open(order);
  assert.equal(await phone.button('Call venue').count(), 0);
  await phone.button('Report problem').click();
  await phone.page.getByRole('radio', { name: 'Guest unreachable' }).click();
  await phone.tap('save-report');
  await phone.back();
  await phone.sees('Waiting under 1 min');
  for (const [whom, link] of [
    ['guest', 'tel:+442079460018'],
    ['dispatch', 'tel:+12025550100'],
  ]) {
    await phone.page.route('tel:*', (route) => route.abort());
    const dialled = phone.page.waitForEvent('request', (request) => request.url().startsWith('tel:'));
    await phone.button(`Call ${whom}`).first().click();
    assert.equal((await dialled).url(), link);
  }
  await phone.button(`Go on to ${other.code}`).click();
  await phone.sees('Arrived at venue');
});

test('after a flat tyre the goods go back, a second courier delivers, and the guest never sees "cancelled"', async (t) => {
  const { server, workingCourier, guestOf } = await openScene(t, { streets: true });
  const { phone, order } = await workingCourier({ holding: ['picked_up'], prepare: noteLinks });
  const { phone: second } = await workingCourier({ waits: { undoMs: 300 } });
  const guest = await guestOf(order);
  await guest.seesStage('picked_up');
  await guest.page.evaluate(() => {
    window.statuses = [];
    new MutationObserver(() => window.statuses.push(document.body.dataset.status)).observe(document.body, {
      attributes: true,
    });
  });

  const successor = await server.dispatch('POST', `/dispatch/orders/${order.id}/reissue`, {});
  await guest.page.getByText('Finding a new courier').first().waitFor();
  await phone.button('Dismiss').click();
  await phone.page.reload();
  await phone.byId(`return-${order.id}`).getByText('Market Street 12').waitFor();
  await phone.button('Route').click();
  await phone.button('Open in maps').click();
  assert.ok((await lastLink(phone)).includes(`mlat=${order.venue.lat}`));
  await phone.back();
  await phone.button('Goods returned').click();
  await phone.sees('No orders right now');

  await second.open(successor, 'available');
  await second.confirm(successor, ...STAGES);
  await guest.seesStage('delivered');
  assert.ok(!(await guest.page.evaluate(() => window.statuses)).includes('cancelled'));

  await server.dispatch('POST', `/dispatch/orders/${order.id}/settle`, { amount: '3.20' });
  await phone.tap('tab-earnings');
  await phone.sees('Includes €3.20 for cancelled orders');
});

test('an address corrected while the courier is offline is shown, told, and led to', async (t) => {
  const { server, workingCourier } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['picked_up'], prepare: noteLinks });
  await phone.open(order);
  await phone.context.setOffline(true);
  await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, {
    ...doorAt(700),
    guestAddress: 'Mill Lane 3',
  });
  await phone.context.setOffline(false);
  await phone.sees('Mill Lane 3');
  await phone.button('Open in maps').click();
  assert.ok((await lastLink(phone)).includes(`mlat=${north(700).lat}`));
  await phone.page.reload();
  await phone.sees(`Dispatch changed order ${order.code}`);
  await phone.sees('Address: Mill Lane 3');
  await phone.button('Dismiss').click();
  await phone.loses(`Dispatch changed order ${order.code}`);
});

test('a cancellation during the check says what to do with the bag, and an assignment is what is next', async (t) => {
  const { server, workingCourier } = await openScene(t);
  const { phone, order, courier } = await workingCourier({ holding: ['at_venue'] });
  const assigned = await server.createOrder({ courierId: courier.id });
  await phone.open(order);
  await phone.tap('step-button');
  await server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
  await phone.sees('Leave the bag with the venue.');
  await phone.sees(/Next: confirm an assignment/i);
  await phone.button(`Next order: ${assigned.code}`).click();
  await phone.sees('Take order');
});

test("the route map keeps the courier's zoom and its streets with no network, down to the door", async (t) => {
  const { workingCourier } = await openScene(t, { streets: true });
  const { phone, order, call } = await workingCourier({ holding: ['picked_up'] });
  const door = guestPoint(order);
  await phone.moveTo(order.venue);
  await phone.open(order);
  await phone.button('Route').click();
  await phone.sees(/^\d+ m$/);
  await phone.byText('Estimated from the straight line').waitFor({ state: 'detached' });
  const pin = phone.page.locator('.leaflet-marker-icon').filter({ hasText: '1' }).last();
  await phone.page.mouse.move(200, 300);
  await phone.page.mouse.wheel(0, 200);
  await phone.page.waitForTimeout(700);
  const placeOnMap = () => pin.evaluate(({ style }) => style.transform);
  const place = await placeOnMap();

  const { line } = (
    await call('GET', `/route?from=${order.venue.lat},${order.venue.lon}&to=${door.lat},${door.lon}`)
  ).body;
  await phone.context.route(isApi, (route) => route.abort());
  await phone.moveTo(line.findLast((point) => metersBetween(point, door) > 40));
  await phone.sees(/^(\d\d|1[0-4]\d) m$/);
  await phone.moveTo(door);
  await phone.sees(/^0 m/);
  assert.deepEqual(
    [await placeOnMap(), await phone.byText('Estimated from the straight line').count()],
    [place, 0],
  );
});

test('with location denied, the route says so and links to the settings', async (t) => {
  const { phone, order } = await (
    await openScene(t)
  ).workingCourier({ holding: ['accepted'], permissions: [] });
  await phone.open(order);
  await phone.button('Route').click();
  await phone.sees('Location needed');
  assert.equal(await phone.page.getByRole('link', { name: 'Open system settings' }).count(), 1);
});
