import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pickupGate } from '../index.js';

const items = [{ id: 'milk' }, { id: 'eggs' }];
const gate = (checkedItemIds, packageIntact, hasReport) =>
  pickupGate({ items, check: { checkedItemIds, packageIntact }, hasReport });

test('the gate opens with every item ticked and the package intact', () => {
  assert.equal(gate(['milk', 'eggs'], true).open, true);
  assert.equal(gate(['milk', 'eggs'], false).open, false);
  assert.equal(pickupGate({ items }).open, false);
});

test('a repeated or unknown id ticks nothing more', () => {
  assert.equal(gate(['milk', 'milk', 'jam'], true).unticked, 1);
});

test('a report opens the gate without completing the check', () => {
  assert.deepEqual(gate([], false, true), { unticked: 2, intact: false, complete: false, open: true });
});
