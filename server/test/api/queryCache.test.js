import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { findWhere, updateRow } from '../../db/rows.js';
import { serverFor } from '../support/setup.js';

test('expressions and plain values can take turns in one column', async (t) => {
  const server = await serverFor(t);
  const { db } = server.service;
  const { id } = await server.createVenue({ name: 'Deli' });
  const rename = async (name) => (await updateRow(db, 'venues', id, { name })).name;

  assert.equal(await rename(sql`upper(name)`), 'DELI');
  assert.equal(await rename('Bakery'), 'Bakery');
  assert.equal(await rename((eb) => eb.fn('lower', ['name'])), 'bakery');
  assert.equal(await rename('Florist'), 'Florist');

  for (const name of [sql`'Florist'`, 'Florist', sql`'Flor' || 'ist'`]) {
    assert.equal((await findWhere(db, 'venues', { name })).id, id);
  }
});
