import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { onDuty } from '../support/courier.js';
import { connect, watch } from '../support/listeners.js';
import { environmentFor, programFor } from '../support/program.js';
import { lastingDatabase } from '../support/setup.js';

test('SIGTERM closes sockets and streams, finishes the request in progress, and exits cleanly', async (t) => {
  const env = environmentFor(await lastingDatabase());
  const server = await programFor(t, env);
  const courier = await onDuty(server);
  const order = await server.createOrder();
  await courier.take(order);
  const [socket, guest] = [await connect(server, courier), await watch(server, order)];
  const headers = {
    authorization: `Bearer ${courier.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slowStep = request(`${server.url}/orders/${order.id}/status`, { method: 'POST', headers });
  await once(slowStep, 'continue');

  const ended = server.stop('SIGTERM');
  assert.equal(await socket.closed, 1001);
  await guest.closed;
  const [reply] = await once(slowStep.end(JSON.stringify({ status: 'at_venue' })), 'response');

  assert.deepEqual([reply.resume().statusCode, reply.headers.connection], [200, 'close']);
  assert.equal((await ended).code, 0);
  const { body } = await (await programFor(t, env)).callWith(courier.token)('GET', `/orders/${order.id}`);
  assert.equal(body.status, 'at_venue');
});
