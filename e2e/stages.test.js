import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guestPoint, STAGES } from '../rules/index.js';
import { eventually } from '../server/test/support/waiting.js';
import { skewClock } from './support/faults.js';
import { openScene } from './support/scene.js';

const HOUR = 3_600_000;
const TAG = '<img src=x onerror="document.title=1">';

test("a guest's page follows the courier through every stage, and a venue's name stays text", async (t) => {
  const { server, workingCourier, guestOf } = await openScene(t, { streets: true });
  const { phone } = await workingCourier({ waits: { undoMs: 300 } });
  const order = await server.createOrder({ venueId: (await server.createVenue({ name: TAG })).id });
  const guest = await guestOf(order);
  await guest.seesStage('available');
  await guest.page.getByText(TAG).first().waitFor();

  await phone.open(order, 'available');
  await phone.sees(TAG);
  for (const stage of STAGES) {
    await phone.confirm(order, stage);
    await guest.seesStage(stage);
  }
  await phone.sees('€6.50');
  await phone.sees(/^1[78] min to spare$/);
  assert.equal(await phone.byText('Garden Street 7').count(), 0);
  assert.equal(await phone.byText(/time left|pick up/i).count(), 0);
  await phone.tap('lead-on');
  await phone.sees('No orders right now');
});

test('every status shows its own button', async (t) => {
  const { server, workingCourier } = await openScene(t);
  const { phone, orders, courier, hold } = await workingCourier({
    holding: ['accepted', 'at_venue', 'picked_up'],
  });
  async function buttonFor(order, tab) {
    await phone.open(order, tab);
    const [label] = (await phone.byId('step-button').innerText()).split('\n');
    return label;
  }
  assert.equal(await buttonFor(await server.createOrder(), 'available'), 'Take order');
  assert.equal(await buttonFor(await server.createOrder({ courierId: courier.id })), 'Take order');
  assert.equal(await buttonFor(orders[0]), 'Arrived at venue');
  assert.equal(await buttonFor(orders[1]), 'Check the order');
  assert.equal(await buttonFor(orders[2]), 'Arrived at guest');

  await server.dispatch('POST', `/dispatch/orders/${orders[2].id}/cancel`, {});
  await phone.sees('Return the goods to the venue.');
  assert.equal(await phone.byId('step-button').count(), 0);
  const atDoor = await hold('at_guest');
  await phone.page.reload();
  assert.equal(await buttonFor(atDoor), 'Delivered');
});

test('a triple tap advances one step', async (t) => {
  const { workingCourier, onServer } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['picked_up'], realWaits: true });
  await phone.open(order);
  await phone.byId('step-button').click({ trial: true });
  await phone.byId('step-button').evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    for (let count = 0; count < 3; count += 1) {
      document.elementFromPoint(x + width / 2, y + height / 2).click();
      await new Promise((resolve) => setTimeout(resolve, 120));
    }
  });
  await phone.byId('event-at_guest').getByText('Sent: the guest sees it').waitFor();
  assert.equal(await phone.byId('event-delivered').count(), 0);
  assert.equal((await onServer(order)).status, 'at_guest');
});

for (const hours of [2, -2]) {
  test(`with the phone's clock ${hours} hours out, the countdown and step times are right`, async (t) => {
    const { workingCourier } = await openScene(t);
    const { phone, order } = await workingCourier({
      holding: ['accepted'],
      prepare: (page) => skewClock(page, hours * HOUR),
    });
    await phone.open(order);
    assert.match(await phone.byId('countdown').innerText(), /^(19:00|18:\d\d)$/);
    await phone.context.setOffline(true);
    await phone.confirm(order, 'at_venue');
    const [{ at }] = await phone.storedEntries();
    assert.equal(Math.abs(Math.round((Date.parse(at) - Date.now()) / HOUR)), 0);
  });
}

test('held orders are listed in the suggested sequence, and the next stop is one tap from any', async (t) => {
  const { workingCourier } = await openScene(t);
  const { phone, order: later, hold } = await workingCourier({ holding: ['accepted'] });
  await phone.moveTo(guestPoint(later));
  const atDoor = await hold('at_guest');
  await phone.page.reload();
  await phone.tap('tab-assigned');
  await phone.byId(`order-${atDoor.id}`).getByText('At guest').waitFor();
  const [first, second] = await phone.byId(/^order-/).allInnerTexts();
  assert.match(first, /\d\d:\d\d[^]*hand over[^]*Garden Street 7/i);
  assert.match(second, /\d\d:\d\d[^]*pick up[^]*Market Street 12/i);

  await phone.open(later);
  await phone.tap('next-stop');
  await phone.showsOrder(atDoor);
  await phone.confirm(atDoor, 'delivered');
  await phone.button(`Next order: ${later.code}`).click();
  await phone.sees('Arrived at venue');
});

test('a cancellation shows on whichever screen is open, until it is dismissed', async (t) => {
  const { server, workingCourier } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['accepted'] });
  await phone.open(order);
  await phone.tap('tab-earnings');
  await server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
  await phone.sees('Order cancelled by dispatch');
  await phone.page.reload();
  await phone.button('Dismiss').click();
  await phone.loses('Order cancelled by dispatch');
});

test('a check of 100 lines can be ticked to the end, and its ticks survive a reload', async (t) => {
  const { phone, hold } = await (await openScene(t)).workingCourier();
  const items = Array.from({ length: 100 }, (_, index) => ({
    name: `Item ${index}`,
    quantity: 1,
    weightKg: 0.1,
    fragile: false,
  }));
  const order = await hold('at_venue', { items });
  async function openCheck() {
    await phone.page.reload();
    await phone.open(order);
    await phone.tap('step-button');
  }
  await openCheck();
  for (const item of order.items) await phone.tap(`check-item-${item.id}`);
  await openCheck();
  await phone.sees('100 of 100');
});

test('a comment is counted in characters, and typed text is not lost without a question', async (t) => {
  const { workingCourier, onServer } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['accepted'] });
  await phone.open(order);
  await phone.button('Report problem').click();
  await phone.byId('comment').fill('🚲'.repeat(501));
  await phone.sees('Shorten the comment to 500 characters');
  await phone.byId('comment').fill('🚲'.repeat(500));
  await phone.sees('500 / 500');
  await phone.back();
  await phone.button('Keep writing').click();
  await phone.tap('save-report');
  await phone.sees('Choose a reason');
  await phone.page.getByRole('radio', { name: 'Other' }).click();
  await phone.tap('save-report');
  await eventually(async () => assert.equal((await onServer(order)).reports[0].comment, '🚲'.repeat(500)));
});

test('with no street map, the route is labelled as an estimate and still hands off exact coordinates', async (t) => {
  const { phone, order } = await (await openScene(t)).workingCourier({ holding: ['picked_up'] });
  await phone.open(order);
  await phone.button('Route').click();
  await phone.sees('Estimated from the straight line');
  await phone.page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  await phone.button('Open in maps').click();
  assert.ok(
    (await phone.page.evaluate(() => window.opened)).includes(
      `mlat=${order.guestLat}&mlon=${order.guestLon}`,
    ),
  );
});
