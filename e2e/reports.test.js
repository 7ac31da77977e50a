import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { onDuty } from './support/fleet.js';
import { openScene } from './support/scene.js';

async function write(phone, comment) {
  await phone.button('Report problem').click();
  await phone.page.getByRole('radio', { name: 'Other' }).click();
  await phone.byId('comment').fill(comment);
}

test('a report on an offer that has just gone is confirmed, and a double tap saves it once with no complaint', async (t) => {
  const { server, workingCourier, onServer } = await openScene(t);
  const { phone } = await workingCourier();
  const offer = await server.createOrder();
  await phone.open(offer, 'available');
  await write(phone, 'The pin is in the river');
  await (await onDuty(server)).take(offer);
  await phone.sees('Order already taken');
  await phone.byId('save-report').evaluate(async (button) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 150));
    button.click();
  });
  await phone.sees('Your report is saved, and goes to dispatch');
  await eventually(async () => assert.equal((await onServer(offer)).reports.length, 1));
  assert.equal(await phone.byText('Choose a reason').count(), 0);
});

test("a typed comment is back after the session's end, and a waiting report is not called a step", async (t) => {
  const { server, workingCourier } = await openScene(t);
  const { phone, order, courier } = await workingCourier({ holding: ['accepted'] });
  await phone.open(order);
  await write(phone, 'The shutter is dow');
  await server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`);
  await phone.signIn(courier);
  await phone.open(order);
  await phone.button('Report problem').click();
  await eventually(async () => assert.equal(await phone.byId('comment').inputValue(), 'The shutter is dow'));

  await phone.context.setOffline(true);
  await phone.tap('save-report');
  await phone.sees('Offline. 1 report change waits to be sent.');
  await phone.back();
  await phone.button('Report problem').click();
  assert.equal(await phone.byId('comment').inputValue(), '');
});
