import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import pg from 'pg';
import { offset } from '../../common/geo.js';
import { LIMITS } from '../../common/limits.js';
import { CHANNEL } from '../../db/postgresEvents.js';
import { CENTRE } from '../support/client.js';
import { onDuty, through } from '../support/courier.js';
import { connect, watch } from '../support/listeners.js';
import { runSql } from '../support/postgresCluster.js';
import { environmentFor, programFor } from '../support/program.js';
import { receiverFor, withoutRepeats } from '../support/receiver.js';
import { cancel, ids, lastingDatabase, outcome, readLog, scene, serverFor, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

async function twoProcesses(t) {
  const env = environmentFor(await lastingDatabase());
  return times(2, () => programFor(t, env));
}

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

test('a step sent to two processes at once is applied once', async (t) => {
  const settings = await lastingDatabase();
  const servers = await times(2, () => serverFor(t, { settings }));
  await times(10, async () => {
    const courier = await onDuty(servers[0]);
    const order = await courier.bringTo(await servers[0].createOrder(), 'accepted');
    const step = { id: randomUUID(), ...CENTRE };
    const [one, other] = await times(2, (at) => through(servers[at], courier).step(order, 'at_venue', step));
    assert.deepEqual([one.status, one], [200, other]);
  });
});

const WRITES = Number(process.env.LOG_WRITES ?? 1200);
const WRITES_PER_ORDER = 6;

test(`a reader that follows the cursor during ${WRITES} writes on two processes sees each event once`, async (t) => {
  const servers = await twoProcesses(t);
  const couriers = await times(12, () => onDuty(servers[0]));
  let ordersLeft = Math.ceil(WRITES / WRITES_PER_ORDER);
  const expected = [];
  let writing = true;
  const writes = times(couriers.length, async (at) => {
    const [server, other] = at % 2 ? servers : servers.toReversed();
    const venueId = (await server.createVenue()).id;
    while (ordersLeft-- > 0) {
      const { id, version } = await through(other, couriers[at]).bringTo(
        await server.createOrder({ venueId }),
        'delivered',
      );
      expected.push(...Array.from({ length: version }, (_, index) => `${id} ${index + 1}`));
    }
  }).finally(() => (writing = false));

  const seen = [];
  for (let turn = 0, last = false; !last; turn++) {
    last = !writing;
    seen.push(...(await readLog(servers[turn % 2], seen.at(-1)?.id)));
  }
  await writes;

  assert.ok(expected.length >= WRITES);
  const byOrder = (a, b) => a.split(' ')[0].localeCompare(b.split(' ')[0]);
  assert.deepEqual(
    seen.map(({ orderId, version }) => `${orderId} ${version}`).sort(byOrder),
    expected.sort(byOrder),
  );
});

test("one process sends webhooks at a time, and a dead one's turn passes", async (t) => {
  const receiver = await receiverFor(t);
  const env = { ...environmentFor(await lastingDatabase()), ...receiver.env };
  const sender = await programFor(t, env);
  await sender.createOrder();
  await receiver.next();
  const standby = await programFor(t, env);
  const courier = await onDuty(standby);
  const order = await courier.bringTo(await standby.createOrder(), 'at_venue');
  await receiver.next(({ status }) => status === 'at_venue');
  assert.deepEqual(ids(receiver.received), ids(await readLog(standby)));

  await sender.stop('SIGKILL');
  await courier.bringTo(order, 'delivered');

  await receiver.next(({ status }) => status === 'delivered');
  assert.deepEqual(withoutRepeats(receiver.received), await readLog(standby));
});

test("one courier's blocked calls leave the pool to everyone else", async (t) => {
  const settings = await lastingDatabase();
  const { server, courier, order } = await scene(t, 'accepted', { settings });
  const other = await onDuty(server);
  const socket = await connect(server, other);
  const blocker = new pg.Client(settings.databaseUrl);
  await blocker.connect();
  t.after(() => blocker.end());
  await blocker.query('begin');
  await blocker.query('select from couriers where id = $1 for update', [courier.id]);

  const calls = [
    () => courier.step(order, 'at_venue', CENTRE),
    () => courier.take(order),
    () => courier.report(order),
    () => courier.call('POST', '/me/position', CENTRE),
    () => courier.call('POST', '/presence/start'),
  ];
  const list = () => courier.call('GET', `/orders?scope=available&lat=${CENTRE.lat}&lon=${CENTRE.lon}`);
  const blockedLists = times(LIMITS.listsPerCourier, list);
  const blocked = times(15 * calls.length, (index) => calls[index % calls.length]());
  await eventually(async () =>
    assert.ok(
      (await blocker.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
        .rowCount,
    ),
  );

  const offer = await server.createOrder();
  assert.equal((await socket.next('offered')).orderId, offer.id);
  assert.equal((await other.bringTo(offer, 'delivered')).status, 'delivered');
  await blocker.query('commit');
  const replies = [...(await blocked), ...(await blockedLists)];
  assert.deepEqual(new Set(replies.map(outcome)), new Set(['ok']));
});
