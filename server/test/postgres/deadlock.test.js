import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lockRow } from '../../db/rows.js';
import { serverFor } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

test('a transaction that loses a deadlock is run again', async (t) => {
  const server = await serverFor(t);
  const ids = [(await server.createVenue()).id, (await server.createVenue()).id];
  let firstLocks = 0;
  const lockBoth = ([first, second]) =>
    server.service.transact(async ({ db }) => {
      await lockRow(db, 'venues', first);
      firstLocks += 1;
      await eventually(() => assert.ok(firstLocks >= 2));
      return (await lockRow(db, 'venues', second)).id;
    });

  assert.deepEqual(await Promise.all([lockBoth(ids.toReversed()), lockBoth(ids)]), ids);
  assert.equal(firstLocks, 3);
});
