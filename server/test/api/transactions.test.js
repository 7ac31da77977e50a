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
