import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrangeRows, isBehind, sweepRows } from '../../utils/steadyRows.js';

const orders = (ids) => [...ids].map((id) => ({ id }));
const arrange = (rows, ids, frozen, movedOut = []) => arrangeRows(rows, orders(ids), { frozen, movedOut });
/** Gone rows are in capitals. */
const picture = (rows) => rows.map(({ order, gone }) => (gone ? order.id.toUpperCase() : order.id)).join('');
const start = arrange([], 'abc', false);

test('while frozen, nothing joins, leaves or changes place', () => {
  assert.equal(picture(arrange(start, 'xcya', true)), 'aBc');
});

test('at rest, new rows join, and a gone one greys in place and leaves at the second sweep', () => {
  const rows = arrange(start, 'acd', false);
  assert.deepEqual([rows, sweepRows(rows), sweepRows(sweepRows(rows))].map(picture), ['aBcd', 'aBcd', 'acd']);
});

test('a row that the courier dismissed goes at once', () => {
  assert.equal(picture(arrange(start, 'ac', true, ['b'])), 'ac');
});

test('arranging again changes nothing, so the list settles in one pass', () => {
  const latest = orders('xay');
  const rows = arrangeRows(start, latest, { frozen: false, movedOut: [] });
  assert.equal(arrangeRows(rows, latest, { frozen: false, movedOut: [] }), rows);
});

test('frozen rows are behind once an order has come, gone or changed place', () => {
  const behind = (ids) => isBehind(arrange(start, ids, true), orders(ids));
  assert.deepEqual(['abc', 'acb', 'ab', 'abcd', 'abd'].filter(behind), ['acb', 'ab', 'abcd', 'abd']);
});
