import assert from 'node:assert/strict';
import { test } from 'node:test';
import { north } from './support/fleet.js';
import { openScene } from './support/scene.js';

test('each notice says what dispatch did, and goes when it stops being true', async (t) => {
  const { server, workingCourier } = await openScene(t);
  const { phone, courier, order } = await workingCourier({ holding: ['picked_up'] });
  await phone.open(order);
  const { lat, lon } = north(2000);
  await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { guestLat: lat, guestLon: lon });
  await phone.sees("The guest's pin has moved");

  const reissue = `/dispatch/orders/${order.id}/reissue`;
  const successor = await server.dispatch('POST', reissue, { courierId: courier.id });
  await phone.sees('Confirm it again to go on.');
  await phone.sees(`Dispatch changed order ${order.code}`);
  assert.equal(await phone.page.getByRole('alert').count(), 1);
  await phone.open(successor);
  await phone.confirm(successor, 'accepted');
  assert.equal(await phone.byText(/cancelled|Confirm it again|Return the goods/).count(), 0);

  await phone.confirm(successor, 'at_venue', 'picked_up');
  await server.dispatch('POST', `/dispatch/orders/${successor.id}/cancel`, {});
  await phone.sees('Return the goods to the venue.');
  await phone.byId(`return-${successor.id}`).getByRole('button').last().click();
  await phone.loses('Return the goods to the venue.');
  await phone.back();
  await phone.sees('No orders right now');
});
