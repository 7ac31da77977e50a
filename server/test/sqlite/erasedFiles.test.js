import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { onDuty } from '../support/courier.js';
import { cancel, correct, serverFor, temporaryFolder, times } from '../support/setup.js';

test("erased guests are in none of the running database's files", async (t) => {
  const dataDir = temporaryFolder();
  const server = await serverFor(t, { settings: { dataDir } });
  const courier = await onDuty(server);
  const { id: venueId } = await server.createVenue();
  const filesWith = (text) =>
    readdirSync(dataDir).filter((file) => readFileSync(join(dataDir, file)).includes(text));

  // Rows of many lengths, which grow, make pages split and overflow.
  const orders = await times(150, async (index) => {
    const order = await server.createOrder({ venueId, guestLabel: `Forgotten ${index}` });
    await correct(server, order, { guestNote: 'Forgotten '.repeat(index % 100) });
    await courier.report(order, { comment: 'Forgotten '.repeat(index % 50) });
    return cancel(server, order);
  });
  await server.createOrder({ venueId, guestLabel: 'Remembered' });
  assert.notDeepEqual(filesWith('Forgotten'), []);

  await Promise.all(orders.map(({ id }) => server.dispatch('DELETE', `/dispatch/orders/${id}/guest`)));

  assert.deepEqual(filesWith('Forgotten'), []);
  assert.notDeepEqual(filesWith('Remembered'), []);
});
