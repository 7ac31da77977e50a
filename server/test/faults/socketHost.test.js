import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test as nodeTest } from 'node:test';
import WebSocket from 'ws';
import { onDuty } from '../support/courier.js';
import { connect, socketUrl } from '../support/listeners.js';
import { environmentFor, programFor } from '../support/program.js';
import { lastingDatabase, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

/** These tests find the sockets' process through Linux's /proc. */
const test = (name, run) => nodeTest(name, { skip: process.platform !== 'linux' }, run);
const hostOf = ({ child: { pid } }) => Number(readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8'));

async function withSocket(t) {
  const server = await programFor(t, environmentFor(await lastingDatabase()));
  const courier = await onDuty(server);
  const socket = await connect(server, courier);
  return { server, courier, socket, host: hostOf(server) };
}

test("if the sockets' process dies, the server carries on and the next socket starts another", async (t) => {
  const { server, courier, socket, host } = await withSocket(t);
  process.kill(host, 'SIGKILL');
  assert.equal(await socket.closed, 1006);
  await server.createOrder();

  const again = await connect(server, courier);
  const order = await server.createOrder();
  assert.equal((await again.next('offered')).orderId, order.id);
  const { code, stderr } = await server.stop();
  assert.equal(code, 0);
  assert.match(stderr, /holds the sockets stopped/);
});

test('a killed server leaves no socket open and no process behind', async (t) => {
  const { server, socket } = await withSocket(t);
  // This waits for the output to close, which both processes hold.
  await server.stop('SIGKILL');
  assert.equal(await socket.closed, 1001);
});

test("a server that stops while the sockets' process is starting still exits", async (t) => {
  const server = await programFor(t, environmentFor(await lastingDatabase()));
  const socket = new WebSocket(socketUrl(server.url)).on('error', () => {});
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await eventually(() => assert.ok(hostOf(server)));
  assert.equal((await server.stop()).code, 0);
  assert.ok([1001, 1006].includes(await closed));
});

test('a signal to both processes, as from Ctrl-C, closes sockets in the ordinary way', async (t) => {
  const { server, socket, host } = await withSocket(t);
  process.kill(host, 'SIGINT');
  assert.equal((await server.stop('SIGINT')).code, 0);
  assert.equal(await socket.closed, 1001);
});

test('sockets that open together while the server is busy all have their greeting heard', async (t) => {
  const server = await programFor(t, environmentFor(await lastingDatabase()));
  const couriers = await times(6, () => onDuty(server));
  const { id: venueId } = await server.createVenue();
  const busy = times(100, () => server.createOrder({ venueId }));
  const sockets = await Promise.all(couriers.map((courier) => times(8, () => connect(server, courier))));
  await busy;
  assert.deepEqual(new Set(sockets.flat().map(({ received }) => received[0].type)), new Set(['ready']));
});
