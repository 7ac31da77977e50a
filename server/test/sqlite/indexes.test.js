import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { selectWhere } from '../../db/rows.js';
import { serverFor } from '../support/setup.js';

test("a courier's orders are paged by an index, and those in hand are found without their history", async (t) => {
  const { service } = await serverFor(t);

  async function planFor(match) {
    const query = selectWhere(service.db, 'orders', match).orderBy('createdAt').orderBy('id');
    const steps = await query.explain(undefined, sql`query plan`);
    return steps.map(({ detail }) => detail).join();
  }

  assert.match(await planFor({ courierId: 'a' }), /^SEARCH orders USING INDEX \w+ \(courierId=\?\)$/);
  assert.match(await planFor({ courierId: 'a', endedAt: null }), /\(courierId=\? AND endedAt=\?\)$/);
});
