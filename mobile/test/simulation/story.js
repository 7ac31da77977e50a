import assert from 'node:assert/strict';
import { hasReached, isActive, STAGES } from '@courier-delivery/rules';
import { loadRecords } from '../../store/disk/load.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { signOut } from '../../store/session/signOut.js';
import { selectWaitingCount } from '../../store/state/outbox.js';
import { selectSignedIn } from '../../store/state/session.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { createDeliveryWorld } from '../support/deliveryWorld.js';
import { storedKeys } from '../support/standInPhone.js';
import { ACTIONS } from './actions.js';
import { createWitness } from './witness.js';

async function heal(world) {
  Object.assign(world.phone, { storageFull: false, writesUntilKill: Infinity });
  world.setNetwork('fine');
  await world.network.release();
  await world.run(refreshAll());
  if (world.state().session.courier?.id !== world.courier.id) await world.run(signOut(() => true));
  if (!selectSignedIn(world.state())) await world.signIn();
  await world.run(loadRecords());
  await world.run(replayOutbox({ afresh: true }));
  await world.network.release();
  await world.run(refreshAll());
}

function checkSteps(stored, taps, { clockJumped }) {
  const steps = taps.filter(({ kind }) => kind === 'step');
  const events = stored.events.filter(({ status }) => status !== 'accepted' && status !== 'cancelled');
  const records = [...events, ...stored.refusedEvents];
  assert.deepEqual(
    records.map(({ id }) => id),
    steps.map(({ id }) => id),
    'every step is stored once, in tap order',
  );
  if (stored.refusedEvents.length > 0)
    assert.equal(stored.status, 'cancelled', 'only a cancellation refuses a step');
  if (clockJumped) return;
  events.forEach((event, index) => {
    assert.ok(
      Math.abs(Date.parse(event.at) - Date.parse(steps[index].at)) < 1000,
      'a step keeps the time of its tap',
    );
  });
}

function checkReports(stored, taps, refusedReports) {
  const expected = new Map();
  for (const { id, kind, reportId, reason, comment } of taps.filter((tap) => tap.kind !== 'step')) {
    if (refusedReports[id])
      assert.equal(refusedReports[id].comment, comment, 'a refused report keeps its text');
    else if (kind === 'deleteReport') expected.delete(reportId);
    else expected.set(reportId, { reason, comment });
  }
  const found = new Map(stored.reports.map(({ id, reason, comment }) => [id, { reason, comment }]));
  assert.deepEqual(found, expected, 'the reports are as the courier left them');
}

async function checkOrder(server, world, order, facts) {
  const stored = await world.onServer(order);
  const taps = [...world.witness.taps.values()].filter(({ orderId }) => orderId === order.id);
  checkSteps(stored, taps, facts);
  checkReports(stored, taps, world.state().notices.refusedReports);

  assert.equal(world.witness.lastStatus.get(order.id), stored.status, 'phone and server agree');
  if (isActive(stored.status)) assert.equal(world.shown(order).status, stored.status);
  const guest = (await server.app.inject(`/track/${order.trackingToken}`)).json();
  assert.equal(guest.status, stored.status, 'guest and server agree');
  if (stored.status === 'cancelled') return;
  const passed = STAGES.filter((stage) => hasReached(stored.status, stage));
  assert.deepEqual(
    guest.history.map(({ status }) => status).filter((status) => STAGES.includes(status)),
    passed,
  );
}

/** Plays one story on the real store and server, heals every fault, and checks that nothing was lost. */
export async function playStory(server, otherCourier, { actions, fates }) {
  let witness;
  const world = await createDeliveryWorld(server, ['accepted', 'accepted', 'accepted'], {
    onStart: (app) => witness?.watch(app),
  });
  witness = createWitness(world);
  witness.watch(world.app);
  Object.assign(world, { witness, otherCourier });

  const { network, phone } = world;
  let requestCount = 0;
  network.fateOf = () => fates[requestCount++ % fates.length];

  for (const [name, number] of actions) {
    await ACTIONS[name][1](world, number);
    if (phone.writesUntilKill < 0) phone.writesUntilKill = Infinity;
    if (!world.app.alive) await world.restart();
  }
  await heal(world);

  assert.deepEqual(witness.faults, []);
  assert.equal(selectWaitingCount(world.state()), 0, 'the outbox drains');
  const facts = { clockJumped: actions.some(([name]) => name === 'jumpClock') };
  for (const order of world.orders) await checkOrder(server, world, order, facts);

  const { refusedReports } = world.state().notices;
  await world.restart();
  await world.run(replayOutbox());
  assert.deepEqual(witness.faults, []);
  assert.deepEqual(
    Object.keys(world.state().notices.refusedReports).sort(),
    Object.keys(refusedReports).sort(),
  );
  assert.deepEqual(storedKeys(phone, 'entry'), [], 'settled entries are pruned');
  world.app.kill();
  return witness.taps.size;
}
