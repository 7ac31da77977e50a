import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { north } from './support/fleet.js';
import { doorAt } from './support/road.js';
import { openScene } from './support/scene.js';

const BORDER = 3;

const pinsOn = (phone) =>
  phone.page
    .getByRole('img', { name: 'Map' })
    .locator('.leaflet-marker-icon > div')
    .evaluateAll((pins) =>
      pins.map((pin) => ({ label: pin.textContent, ...pin.getBoundingClientRect().toJSON() })),
    );

function assertApart(pins) {
  for (const [index, a] of pins.entries()) {
    for (const b of pins.slice(0, index)) {
      const gap = Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom);
      assert.ok(gap >= -BORDER, `Pin "${a.label}" covers pin "${b.label}"`);
    }
  }
}

test('crowded pins stay readable, and Route recentres and follows the courier', async (t) => {
  const { workingCourier } = await openScene(t);
  const { phone, hold } = await workingCourier();
  const near = await hold('picked_up', doorAt(-300));
  await hold('picked_up', doorAt(1500));
  await hold('picked_up', doorAt(1540));
  await phone.open(near);
  await eventually(async () => {
    const pins = await pinsOn(phone);
    assert.deepEqual(
      pins.map(({ label }) => label),
      ['1', '', '2', '3'],
    );
    assertApart(pins);
  });

  await phone.button('Route').click();
  await phone.sees(/^Arrive at/);
  const distanceBetweenPins = async () => {
    const [first, courier] = await pinsOn(phone);
    return Math.round(first.top - courier.top);
  };
  await eventually(async () => assert.ok((await distanceBetweenPins()) > 200));
  const fitted = await distanceBetweenPins();
  await phone.page.mouse.move(200, 300);
  await phone.page.mouse.wheel(0, 300);
  await eventually(async () => assert.ok((await distanceBetweenPins()) < fitted / 2));
  await phone.tap('recentre');
  await eventually(async () => assert.equal(await distanceBetweenPins(), fitted));

  await phone.moveTo(north(-220));
  await phone.sees(/^1[01]\d m$/);
  await phone.sees('North Road -300');
});

test("a return's Route off duty shows the venue, and promises no position", async (t) => {
  const { workingCourier, server } = await openScene(t);
  const { phone, order, call } = await workingCourier({ holding: ['picked_up'] });
  await phone.tap('tab-assigned');
  await phone.byId(`order-${order.id}`).waitFor();
  await server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
  await call('POST', '/presence/stop', {});
  await phone.button('Route').click();
  await phone.sees('Off duty, your position isn’t used.');
  await phone.sees(order.venue.address);
  await eventually(async () => assert.equal((await pinsOn(phone)).length, 1));
  assert.equal(await phone.byText('Finding your position').count(), 0);
});
