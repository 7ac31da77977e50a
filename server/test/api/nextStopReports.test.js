import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { findRow } from '../../db/rows.js';
import { CENTRE, succeeding } from '../support/client.js';
import { assertInvalid } from '../support/setup.js';
import { after, twoPhones } from '../support/twoPhones.js';

const report = (phone, body) => succeeding(phone.call('POST', '/me/position', body));

async function reported({ server, courier }) {
  const { nextOrderId } = await findRow(server.service.db, 'couriers', courier.id);
  return nextOrderId;
}

test('a take, a step and a position each report the next stop, and the newest stands', async (t) => {
  const story = await twoPhones(t, 'accepted');
  const { server, clock, courier, order: first } = story;
  const second = await server.createOrder();
  assert.equal(await reported(story), null);

  await succeeding(courier.take(second, { nextOrderId: second.id }));
  assert.equal(await reported(story), second.id);
  clock.advance(10 * MINUTE);
  await succeeding(courier.step(first, 'at_venue', { nextOrderId: first.id, ...after(2) }));
  assert.equal(await reported(story), first.id);
  await report(courier, { nextOrderId: second.id, ...after(5) });
  assert.equal(await reported(story), second.id);

  await succeeding(courier.step(first, 'picked_up', { nextOrderId: first.id, ...after(4) }));
  await report(courier, CENTRE);
  assert.equal(await reported(story), second.id);
});

test("an order that the courier doesn't hold is ignored, and so is a spare phone", async (t) => {
  const story = await twoPhones(t, 'accepted');
  const { server, courier, other, order } = story;
  const assigned = await server.createOrder({ courierId: courier.id });
  await report(courier, { nextOrderId: order.id });

  for (const nextOrderId of [assigned.id, 'unknown']) await report(courier, { nextOrderId });
  await report(other, { nextOrderId: null });
  assert.equal(await reported(story), order.id);
  assertInvalid(await courier.call('POST', '/me/position', {}), 'lat');
});

test('an arrival that names no next stop ends the report before it', async (t) => {
  const story = await twoPhones(t, 'accepted');
  const { server, courier, order: first } = story;
  const second = await courier.bringTo(await server.createOrder(), 'accepted');
  await report(courier, { nextOrderId: first.id });
  await succeeding(courier.step(second, 'at_venue'));
  assert.equal(await reported(story), null);
});
