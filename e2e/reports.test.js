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

const hasComment = (phone, comment) =>
  eventually(async () => assert.equal(await phone.byId('comment').inputValue(), comment));

const commentsOf = ({ reports }) => reports.map(({ comment }) => comment).sort();

test('an edit is resumed only when asked for, and one that Delivered overtakes can go as a new report', async (t) => {
  const { workingCourier, onServer } = await openScene(t);
  const { phone, order, courier } = await workingCourier({ holding: ['at_guest'] });
  await courier.report(order, { comment: 'Wet bag' });
  await phone.open(order);
  await phone.button('Report problem').click();
  await phone.button('Edit').click();
  await phone.page.getByRole('radio', { name: 'Missing item' }).click();
  await phone.back();
  await phone.button('Discard').click();
  await phone.button('Report problem').click();
  await phone.sees('Save report');
  await hasComment(phone, '');

  await phone.button('Edit').click();
  await phone.byId('comment').fill('Wet bag, and torn');
  await phone.page.reload();
  await phone.open(order);
  await phone.button('Report problem').click();
  await phone.sees('You have unsaved changes. Tap Edit to go on.');
  await hasComment(phone, '');
  await phone.button('Edit').click();
  await hasComment(phone, 'Wet bag, and torn');

  await courier.step(order, 'delivered');
  await phone.sees('This report can no longer be changed');
  await phone.tap('save-report');
  await eventually(async () =>
    assert.deepEqual(commentsOf(await onServer(order)), ['Wet bag', 'Wet bag, and torn']),
  );
});

test('each order keeps its own draft, and one whose order has ended is shown until it is dismissed', async (t) => {
  const { workingCourier } = await openScene(t);
  const { phone, orders, courier } = await workingCourier({ holding: ['at_guest', 'accepted'] });
  const [first, second] = orders;
  await phone.open(first);
  await write(phone, 'No bell');
  await phone.page.reload();
  await phone.open(second);
  await write(phone, 'A long queue');
  await phone.page.reload();
  await phone.open(first);
  await phone.button('Report problem').click();
  await hasComment(phone, 'No bell');

  await courier.step(first, 'delivered');
  await phone.page.reload();
  await phone.sees('A report that you began was not saved');
  await phone.sees('No bell');
  await phone.button('Dismiss').click();
  await phone.loses('No bell');
  await phone.open(second);
  await phone.button('Report problem').click();
  await hasComment(phone, 'A long queue');
});
