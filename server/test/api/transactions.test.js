import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { readWhere } from '../../db/rows.js';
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

test('a statement that fails undoes those before it, and harms no later transaction', async (t) => {
  const server = await serverFor(t);
  const { id } = await server.createVenue({ name: 'First' });
  const renameAndMove = (name, address) =>
    server.service.transact(async ({ db }) => {
      await db.updateTable('venues').set({ name }).where('id', '=', id).execute();
      await db.updateTable('venues').set({ address }).where('id', '=', id).execute();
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

test('rows are matched by a value, a list or null', async (t) => {
  const server = await serverFor(t);
  const venues = [
    await server.createVenue({ name: 'A' }),
    await server.createVenue({ name: 'B', phone: '040 123' }),
  ];
  const [a, b] = venues.map(({ id }) => id);
  const cases = [
    [{ id: [a] }, 'A'],
    [{ id: [b] }, 'B'],
    [{ id: [b, a] }, 'A,B'],
    [{ id: [...'12345678', a] }, 'A'],
    [{ id: [...'123456789', b] }, 'B'],
    [{ id: [a, ...'12345678'] }, 'A'],
    [{ phone: '040 123' }, 'B'],
    [{ phone: null }, 'A'],
    [{ phone: undefined }, 'A,B'],
    [{ phone: 'null' }, ''],
  ];
  for (const [match, expected] of cases) {
    const read = async ({ db }) =>
      (await readWhere(db, 'venues', match, 'name')).map(({ name }) => name).join();
    assert.deepEqual([await read(server.service), await server.service.transact(read)], [expected, expected]);
  }
});

test('a read never sees the writes of a transaction that is still open', async (t) => {
  const { service } = await serverFor(t);
  const progress = new EventEmitter();
  const reading = once(progress, 'written').then(() => readWhere(service.db, 'venues', {}));
  const failing = service.transact(async (tx) => {
    await createVenue(tx, { type: 'shop', name: 'Unfinished', address: 'Quay 1', ...CENTRE });
    progress.emit('written');
    await sleep(20);
    throw new Error('Undone');
  });
  await assert.rejects(failing, /Undone/);
  assert.deepEqual(await reading, []);
});

test('from inside a transaction, a read outside it or a second transaction throws', async (t) => {
  const { service } = await serverFor(t);
  const read = ({ db }) => readWhere(db, 'venues', {});
  const mistakes = [
    () => read(service),
    () => service.db.selectFrom('venues').selectAll().execute(),
    () => service.transact(read),
    () => service.transactFor('ana', read),
  ];

  for (const mistake of mistakes) {
    const mistaken = service.transactFor('ana', (tx) => read(tx).then(mistake));
    await assert.rejects(mistaken, /inside a transaction/i);
  }
  assert.deepEqual(await service.transactFor('ana', read), []);
});
