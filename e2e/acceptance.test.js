import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { openScene } from './support/scene.js';

const RED = 'rgb(185, 28, 28)';
const colourOf = (locator) => locator.evaluate((element) => getComputedStyle(element).color);

async function signedIn(t, options) {
  const scene = await openScene(t);
  const courier = await scene.server.createCourier();
  const phone = await scene.newPhone(options);
  await phone.signIn(courier);
  const { call } = await scene.server.signIn(courier);
  return { ...scene, phone, presence: async () => (await call('GET', '/me')).body.presence };
}

test('1. Sign-in failure', async (t) => {
  const { server, newPhone } = await openScene(t);
  const phone = await newPhone();
  await phone.submitSignIn({ ...(await server.createCourier()), password: 'wrong password' });
  await phone.sees('Login or password incorrect');
  assert.equal(await phone.byId('sign-in').isVisible(), true);
});

test('2. Orders hidden while unavailable', async (t) => {
  const { server, phone } = await signedIn(t);
  const order = await server.createOrder();
  await phone.tap('tab-available');
  await phone.sees('Turn on presence to see orders');
  assert.equal(await phone.byId(`order-${order.id}`).count(), 0);
});

test('3. Turning presence on', async (t) => {
  const { server, phone, presence } = await signedIn(t);
  const order = await server.createOrder();
  await phone.turnPresenceOn();
  assert.equal((await presence()).endedAt, null);
  await phone.byId(`order-${order.id}`).waitFor();
});

test('4. Location denied', async (t) => {
  const { phone, presence } = await signedIn(t, { permissions: [] });
  await phone.tap('tab-settings');
  await phone.tap('presence-switch');
  await phone.sees('Location needed');
  assert.equal(await phone.byId('presence-switch').isChecked(), false);
  assert.equal(await presence(), null);
});

test('5. Taking an order', async (t) => {
  const { server, workingCourier, onServer } = await openScene(t);
  const { phone } = await workingCourier();
  const order = await server.createOrder();
  await phone.open(order, 'available');
  const firstReading = phone.page.waitForFunction(
    () => document.querySelector('[data-testid=countdown]')?.textContent,
  );
  await phone.tap('step-button');
  assert.equal(await (await firstReading).jsonValue(), '19:00');
  assert.equal((await onServer(order)).status, 'accepted');
});

test('6. Race for an order', async (t) => {
  const { server, workingCourier, onServer } = await openScene(t);
  const rivals = [await workingCourier(), await workingCourier()];
  const order = await server.createOrder();

  // Both requests are held until both have tapped, so that neither hears of the other first.
  const held = [];
  for (const { phone } of rivals) {
    await phone.open(order, 'available');
    await phone.page.route('**/take', (route) => held.push(route));
  }
  await Promise.all(rivals.map(({ phone }) => phone.tap('step-button')));
  await eventually(() => assert.ok(held.length >= 2));
  await Promise.all(held.map((route) => route.continue()));

  await eventually(async () => assert.equal((await onServer(order)).status, 'accepted'));
  const { courierId } = await onServer(order);
  const [winner, loser] = rivals[0].courier.id === courierId ? rivals : rivals.toReversed();
  await winner.phone.sees('Arrived at venue');
  await loser.phone.sees('Order already taken');
  await loser.phone.byId('tab-available').waitFor();
  assert.equal(await winner.phone.byText('Order already taken').count(), 0);
});

test('7. Pickup gating', async (t) => {
  const { phone, order } = await (await openScene(t)).workingCourier({ holding: ['at_venue'] });
  await phone.open(order);
  await phone.tap('step-button');
  await phone.tap(`check-item-${order.items[0].id}`);
  await phone.sees('1 of 2');
  await phone.sees('Tick 1 more item and confirm the package');
  await phone.page.waitForTimeout(1000);
  assert.equal(await phone.button('Picked up').isDisabled(), true);

  await phone.tap(`check-item-${order.items[1].id}`);
  await phone.sees('Confirm that the package is intact');
  assert.equal(await phone.button('Picked up').isDisabled(), true);
  await phone.tap('package-intact');
  await eventually(async () => assert.equal(await phone.button('Picked up').isEnabled(), true));
});

test('8. Offline step confirmation', async (t) => {
  const { workingCourier, onServer } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['picked_up'] });
  await phone.open(order);
  await phone.context.setOffline(true);
  await phone.confirm(order, 'at_guest');
  await phone.byId('event-at_guest').getByText('Saved on this phone').waitFor();
  const [queued] = await phone.storedEntries();
  assert.deepEqual([queued.status, queued.pendingSync], ['at_guest', true]);

  await phone.context.setOffline(false);
  await phone.byId('event-at_guest').getByText('Sent: the guest sees it').waitFor();
  const { id, pendingSync } = (await onServer(order)).events.at(-1);
  assert.deepEqual([id, pendingSync], [queued.id, false]);
  await eventually(async () => assert.deepEqual(await phone.storedEntries(), []));
});

test('9. Overdue timer', async (t) => {
  const { server, workingCourier, onServer } = await openScene(t);
  const { phone, order } = await workingCourier({
    holding: ['accepted'],
    prepare: (page) => page.clock.install(),
  });
  await phone.open(order);
  const deadline = Date.parse((await onServer(order)).deadlineAt);

  // The server's clock and the phone's stand still at each moment that is read.
  async function readAt(moment) {
    server.clock.now = () => moment;
    await phone.page.clock.pauseAt(moment - 400);
    await phone.page.clock.runFor(400);
    return phone.byId('countdown');
  }
  await (await readAt(deadline - 59_500)).getByText('01:00', { exact: true }).waitFor();
  const countdown = await readAt(deadline + 60_500);
  await countdown.getByText('−01:00', { exact: true }).waitFor();
  assert.equal(await colourOf(countdown), RED);
  await phone.sees('Late');
});

test('10. Presence blocked by active order', async (t) => {
  const { phone, call } = await (await openScene(t)).workingCourier({ holding: ['accepted'] });
  await phone.tap('tab-settings');
  await phone.tap('presence-switch');
  await phone.sees('Finish active deliveries first');
  assert.equal(await phone.byId('presence-switch').isChecked(), true);
  assert.notEqual((await call('GET', '/me')).body.presence, null);
});

test('11. Report lifecycle', async (t) => {
  const { workingCourier, onServer } = await openScene(t);
  const { phone, order } = await workingCourier({ holding: ['picked_up'] });
  const dispatchReads = (comments) =>
    eventually(async () =>
      assert.deepEqual(
        (await onServer(order)).reports.map(({ comment }) => comment),
        comments,
      ),
    );
  async function save(comment) {
    await phone.byId('comment').fill(comment);
    await phone.tap('save-report');
    await phone.byId('report').getByText(comment).waitFor();
    await dispatchReads([comment]);
  }

  await phone.open(order);
  await phone.button('Report problem').click();
  await phone.page.getByRole('radio', { name: 'Guest unreachable' }).click();
  await save('Nobody answers');
  await phone.button('Edit').click();
  await save('The bell is broken');
  await phone.button('Delete').click();
  await phone.tap('dialog-confirm');
  await phone.byId('report').waitFor({ state: 'detached' });
  await dispatchReads([]);
});

test('12. Schedule empty state', async (t) => {
  const { phone } = await signedIn(t);
  await phone.tap('tab-schedule');
  await phone.sees('No shifts scheduled');
  assert.equal(await phone.byId('shift-mark').count(), 0);
});
