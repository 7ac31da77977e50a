import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../common/geo.js';
import { CHANNEL } from '../../db/postgresListener.js';
import { CENTRE } from '../support/client.js';
import { actAs, onDuty } from '../support/courier.js';
import { connect, watch } from '../support/listeners.js';
import { runSql } from '../support/postgresCluster.js';
import { environmentFor, programFor } from '../support/program.js';
import { cancel, lastingDatabase, scene, serverFor, times } from '../support/setup.js';

async function twoProcesses(t) {
  const env = environmentFor(await lastingDatabase());
  return times(2, () => programFor(t, env));
}

const through = (server, courier) =>
  actAs(courier, { token: courier.token, call: server.callWith(courier.token) });

test('servers that start together on an empty database migrate it once', async (t) => {
  const settings = await lastingDatabase();
  const servers = await times(4, () => serverFor(t, { settings }));
  const venue = await servers[0].createVenue();
  for (const server of servers) assert.deepEqual(await server.dispatch('GET', '/dispatch/venues'), [venue]);
});

test('offers, stages, positions and sign-outs cross between processes', async (t) => {
  const [first, second] = await twoProcesses(t);
  const courier = await onDuty(first);
  const socket = await connect(second, courier);
  const order = await first.createOrder();
  assert.equal((await socket.next('offered')).orderId, order.id);

  const guest = await watch(second, order);
  await courier.bringTo(order, 'picked_up');
  await guest.next(({ status }) => status === 'picked_up');
  await courier.call('POST', '/me/position', offset(CENTRE, 9000, 0));
  await guest.next(({ late }) => late);

  await cancel(first, order);
  assert.equal((await socket.next('cancelled')).orderId, order.id);
  await courier.call('POST', '/auth/logout');
  assert.equal(await socket.closed, 4401);
});

test('races across processes still give one winner, and hold the limit of 3', async (t) => {
  const servers = await twoProcesses(t);
  const [greedy, ...racers] = await times(21, () => onDuty(servers[0]));
  const [prize, ...others] = await times(11, () => servers[1].createOrder());
  const wins = async (takes) => (await Promise.all(takes)).filter(({ status }) => status === 200).length;

  assert.equal(await wins(racers.map((courier, at) => through(servers[at % 2], courier).take(prize))), 1);
  assert.equal(await wins(others.map((order, at) => through(servers[at % 2], greedy).take(order))), 3);
});

test('when the listening connection drops, clients resync and what they missed is made good', async (t) => {
  const settings = await lastingDatabase();
  const { server, courier, order } = await scene(t, 'accepted', { settings });
  const leaver = await onDuty(server);
  const [socket, leaving] = [await connect(server, courier), await connect(server, leaver)];
  const guest = await watch(server, order);
  await guest.next();

  await runSql(
    settings.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where application_name = '${CHANNEL}' and datname = current_database()`,
  );
  await courier.step(order, 'at_venue');
  await leaver.call('POST', '/auth/logout');

  await socket.next('resync');
  await guest.next(({ status }) => status === 'at_venue');
  assert.equal(await leaving.closed, 4401);
  await cancel(server, order);
  assert.equal((await socket.next('cancelled')).orderId, order.id);
});
