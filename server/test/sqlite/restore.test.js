// Holds the server to "After a restore" in docs/dispatch.md.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp } from '../../db/backup.js';
import { databaseFile } from '../../db/dataFolder.js';
import { receiverFor } from '../support/receiver.js';
import { cancel, correct, ids, readLog, serverFor, temporaryFolder } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

test('after a restore, versions and events come again, and the highest event id is still the truth', async (t) => {
  const receiver = await receiverFor(t, { down: true });
  const dataDir = temporaryFolder();
  const backupDir = temporaryFolder();
  const original = await serverFor(t, { settings: { dataDir, ...receiver.settings } });
  const order = await original.createOrder();
  await correct(original, order, { payout: 7 });
  backUp({ dataDir }, databaseFile(backupDir));
  await correct(original, order, { payout: 8 });
  const newest = await correct(original, order, { payout: 9 });
  const lostFields = { externalId: 'lost', venueId: order.venueId, guestLat: order.guestLat };
  const lost = await original.createOrder(lostFields);
  await receiver.listen();
  const lastHeard = await receiver.next(({ orderId }) => orderId === lost.id);
  await original.close();
  const heard = [...receiver.received];

  const restored = await serverFor(t, { settings: { dataDir: backupDir, ...receiver.settings } });
  const cancelled = await cancel(restored, order);

  assert.ok(cancelled.version < newest.version);
  const [cancellation] = await readLog(restored, lastHeard.id);
  assert.equal(cancellation.status, 'cancelled');
  await eventually(() => {
    assert.deepEqual(ids(receiver.received.slice(heard.length)), ids([heard[0], heard[1], cancellation]));
  });
  assert.notEqual((await restored.createOrder(lostFields)).trackingToken, lost.trackingToken);
});
