import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextStatus, STAGES } from '../../../rules/index.js';
import { HOUR } from '../../common/time.js';
import { succeeding } from '../support/client.js';
import { actAs, onDuty } from '../support/courier.js';
import { environmentFor, programFor } from '../support/program.js';
import { ids, lastingDatabase, lookUp, readLog, serverFor, statuses, times } from '../support/setup.js';
import { createTestClock } from '../support/testServer.js';
import { eventually } from '../support/waiting.js';

/** Each costs a start of the real program. */
const KILLS = Number(process.env.CRASH_KILLS ?? 6);

/** Delivers orders until the server dies, noting every event that the server acknowledges. */
async function deliverUntilKilled(server, courier, venueId, acknowledge) {
  const { call } = courier;
  for (;;) {
    const [unfinished] = await succeeding(call('GET', '/orders?scope=assigned'));
    let order = unfinished ?? (await server.createOrder({ venueId }));
    while (order.status !== 'delivered') {
      const status = nextStatus(order.status);
      order = await succeeding(status === 'accepted' ? courier.take(order) : courier.step(order, status));
      acknowledge(order);
    }
  }
}

test(`no acknowledged take or step is lost in ${KILLS} kills under writes`, async (t) => {
  const env = environmentFor(await lastingDatabase());
  let server = await programFor(t, env);
  const couriers = await times(6, () => onDuty(server));
  const venue = await server.createVenue();
  const acknowledged = new Map();

  for (let kill = 0; kill < KILLS; kill++) {
    let remaining = 10 + ((kill * 7) % 23);
    const acknowledge = (order) => {
      acknowledged.set(order.id, order);
      if (--remaining === 0) server.child.kill('SIGKILL');
    };
    await Promise.all(
      couriers.map(({ token }) => {
        const courier = actAs({}, { call: server.callWith(token) });
        return assert.rejects(deliverUntilKilled(server, courier, venue.id, acknowledge), {
          code: /^E[A-Z]+$/,
        });
      }),
    );
    await server.ended;
    server = await programFor(t, env);
  }

  assert.ok(acknowledged.size > 2 * KILLS);
  for (const order of acknowledged.values()) {
    const stored = await lookUp(server, order);
    assert.deepEqual(ids(stored.events).slice(0, order.events.length), ids(order.events));
    assert.deepEqual([stored.courierId, stored.deadlineAt], [order.courierId, order.deadlineAt]);
    assert.deepEqual(statuses(stored.events), STAGES.slice(0, STAGES.indexOf(stored.status) + 1));
  }
});

test('each alarm is logged once, though every process is killed while they are being logged', async (t) => {
  const settings = await lastingDatabase();
  const clock = createTestClock();
  clock.advance(-2 * HOUR);
  const earlier = await serverFor(t, { settings, clock });
  const venueId = (await earlier.createVenue()).id;
  const offers = await times(20, () => earlier.createOrder({ venueId }));
  const held = await times(20, async () =>
    (await onDuty(earlier)).bringTo(await earlier.createOrder({ venueId }), 'accepted'),
  );
  const { id: lastId } = (await readLog(earlier)).at(-1);
  await earlier.close();

  const start = () => times(settings.databaseUrl ? 2 : 1, () => programFor(t, environmentFor(settings)));
  const killed = await start();
  await eventually(async () => assert.notDeepEqual(await readLog(killed[0], lastId), []));
  await Promise.all(killed.map((program) => program.stop('SIGKILL')));

  const [server] = await start();
  await eventually(async () => {
    const log = await readLog(server, lastId);
    const typesOf = ({ id }) => log.filter(({ orderId }) => orderId === id).map(({ type }) => type);
    for (const order of offers) assert.deepEqual(typesOf(order).sort(), ['overdue', 'untaken']);
    for (const order of held) assert.deepEqual(typesOf(order).sort(), ['no_news', 'overdue']);
  });
});
