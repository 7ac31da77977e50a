import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVenue } from '../../dispatch/venues.js';
import { CENTRE } from '../support/client.js';
import { serverFor } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

test('of transactions that run together, one that fails loses its writes and events, and no other does', async (t) => {
  const server = await serverFor(t);
  const heard = [];
  server.service.committed.on('written', ({ name }) => heard.push(name));
  const names = Array.from(
    { length: 150 },
    (_, index) => `${index % 3 === 0 ? 'failing' : 'sound'} ${index}`,
  );

  const results = await Promise.allSettled(
    names.map((name) =>
      server.service.transact(async (tx) => {
        await createVenue(tx, { type: 'shop', name, address: 'Market Street 1', ...CENTRE });
        tx.emit({ type: 'written', name });
        if (name.startsWith('failing')) throw new Error(name);
        return name;
      }),
    ),
  );

  const sound = names.filter((name) => name.startsWith('sound')).sort();
  const stored = await server.dispatch('GET', '/dispatch/venues?limit=500');
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.message),
    names,
  );
  assert.deepEqual(stored.map(({ name }) => name).sort(), sound);
  await eventually(() => assert.deepEqual(heard.sort(), sound));
});

test('a statement that fails, even on its first use, undoes those sent with it and harms no later one', async (t) => {
  const server = await serverFor(t);
  const { id } = await server.createVenue({ name: 'First' });
  const renameAndMove = (name, address) =>
    server.service.transact(async ({ db, write }) => {
      await write(db.updateTable('venues').set({ name }).where('id', '=', id));
      await write(db.updateTable('venues').set({ address }).where('id', '=', id));
      return db.selectFrom('venues').select(['name', 'address', 'phone']).executeTakeFirst();
    });

  await assert.rejects(renameAndMove('Second', null), /null/i);
  assert.equal((await server.dispatch('GET', '/dispatch/venues'))[0].name, 'First');
  assert.deepEqual(await renameAndMove('Third', 'Quay 1'), { name: 'Third', address: 'Quay 1', phone: null });
});

test('a query with a very long list is answered each time', async (t) => {
  const server = await serverFor(t);
  const { id, lat } = await server.createVenue();
  const among = [id, ...Array.from({ length: 500 }, String)];
  const find = (db) => db.selectFrom('venues').select(['id', 'lat']).where('id', 'in', among).execute();

  const found = await server.service.transact(async ({ db }) => [
    await find(db),
    ...(await Promise.all([find(db), find(db)])),
  ]);
  assert.deepEqual(found, Array(3).fill([{ id, lat }]));
});
