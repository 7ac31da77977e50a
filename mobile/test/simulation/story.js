import assert from 'node:assert/strict';
import { hasReached, isActive, STAGES } from '@courier-delivery/rules';
import { sql } from 'kysely';
import { findRow } from '../../../server/db/rows.js';
import { readActiveOrders } from '../../../server/orders/queries.js';
import { CENTRE } from '../../../server/test/support/client.js';
import { WAITS } from '../../constants/waits.js';
import { takeFix } from '../../store/device/position.js';
import { loadRecords } from '../../store/disk/load.js';
import { reportPosition } from '../../store/live/position.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { startPresence } from '../../store/session/presence.js';
import { signOut } from '../../store/session/signOut.js';
import { sendSignOuts } from '../../store/session/unsentSignOuts.js';
import { isStep, selectWaitingCount } from '../../store/state/outbox.js';
import { selectSignedIn } from '../../store/state/session.js';
import { selectNextOrderId } from '../../store/state/trip.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { createDeliveryWorld } from '../support/deliveryWorld.js';
import { storedKeys } from '../support/standInPhone.js';
import { ACTIONS } from './actions.js';
import { checkHours, watchSignOuts } from './hours.js';
import { createWitness } from './witness.js';

async function heal(world) {
  Object.assign(world.phone, { storageFull: false, writesUntilKill: Infinity });
  world.setNetwork('fine');
  world.passTime(WAITS.undoMs);
  await world.network.release();
  await world.run(refreshAll());
  if (world.state().session.courier?.id !== world.courier.id) await world.run(signOut(() => true));
  await world.run(sendSignOuts());
  // A second tab may have signed this one's session out.
  await world.run(refreshAll());
  if (!selectSignedIn(world.state())) await world.signIn();
  await world.run(loadRecords());
  await world.run(replayOutbox({ afresh: true, atOnce: true }));
  // Whatever a second tab still holds must do no harm either.
  world.secondTab?.dispatch(replayOutbox({ afresh: true, atOnce: true }));
  await world.network.release();
  world.secondTab?.kill();
  await world.run(sendSignOuts());
  await world.run(refreshAll());
}

function checkSteps(stored, records, taps, { clockJumped, undone, undoAsked }) {
  const isStored = (tap) => records.some(({ id }) => id === tap.id);
  const tapped = taps.filter(isStep);
  assert.deepEqual(
    tapped.filter((tap) => undone.has(tap.undoId) && isStored(tap)),
    [],
    'an undone step never reaches the server',
  );
  // An Undo that a kill cut short may have gone either way, and the screen then showed which.
  const steps = tapped.filter((tap) =>
    undone.has(tap.undoId) ? false : undoAsked.get(tap.undoId) !== 'unanswered' || isStored(tap),
  );
  assert.deepEqual(
    records.map(({ id }) => id),
    steps.map(({ id }) => id),
    'every other step is stored once, in tap order',
  );
  if (stored.refusedEvents.length > 0)
    assert.equal(stored.status, 'cancelled', 'only a cancellation refuses a step');
  if (clockJumped || stored.events.some(({ byDispatch }) => byDispatch)) return;
  for (const step of steps) {
    const { at } = records.find(({ id }) => id === step.id);
    assert.ok(Math.abs(at - Date.parse(step.at)) < 1000, 'a step keeps the time of its tap');
  }
}

/** The server must end as the screen showed. Only dispatch's own Delivered can close reports unseen. */
function checkReports(stored, taps, refusedReports) {
  const closedUnseen = stored.status === 'delivered' && stored.events.at(-1).byDispatch;
  const expected = new Map();
  for (const { id, kind, reportId, reason, comment } of taps.filter((tap) => tap.reportId)) {
    if (closedUnseen && refusedReports[id])
      assert.equal(refusedReports[id].comment, comment, 'a refused report keeps its text');
    else if (kind === 'deleteReport') expected.delete(reportId);
    else expected.set(reportId, { reason, comment });
  }
  const found = new Map(stored.reports.map(({ id, reason, comment }) => [id, { reason, comment }]));
  assert.deepEqual(found, expected, 'the reports are as the courier left them');
}

/** Replies leave out a step to a stage that was already reached, so this reads the table. */
const stepsOnRecord = ({ service }, { id }) =>
  service.db
    .selectFrom('statusEvents')
    .selectAll()
    .where('orderId', '=', id)
    .where('status', '!=', 'accepted')
    .where('byDispatch', '=', 0)
    .orderBy(sql`rowid`)
    .execute();

async function checkOrder(server, world, order, facts) {
  const stored = await world.onServer(order);
  const taps = [...world.witness.taps.values()].filter(({ orderId }) => orderId === order.id);
  const { refusedReports, corrections } = world.state().notices;
  checkSteps(stored, await stepsOnRecord(server, order), taps, facts);
  checkReports(stored, taps, refusedReports);

  assert.equal(world.witness.lastStatus.get(order.id), stored.status, 'phone and server agree');
  if (isActive(stored.status)) {
    const { status, door, guestAddress, guestNote } = world.shown(order);
    assert.deepEqual(
      [status, door, guestAddress, guestNote],
      [stored.status, stored.door, stored.guestAddress, stored.guestNote],
    );
    assert.equal(order.id in corrections, guestAddress !== order.guestAddress, 'a correction is told');
  }
  const guest = (await server.app.inject(`/track/${order.trackingToken}`)).json();
  assert.equal(guest.status, stored.replacedBy ? 'available' : stored.status, 'guest and server agree');
  if (stored.status === 'cancelled') return;
  // The guest isn't shown an arrival at a door whose address was then corrected.
  const wasWrongDoor = stored.guestAddress !== order.guestAddress && stored.firstTriedAt === null;
  const passed = STAGES.filter((stage) => hasReached(stored.status, stage));
  assert.deepEqual(
    guest.history.map(({ status }) => status).filter((status) => STAGES.includes(status)),
    passed.filter((stage) => !wasWrongDoor || stage !== 'at_guest'),
  );
}

/** The next stop is one of the orders in hand, and the server has it once the duty phone has reported. */
async function checkNextStop(world) {
  await world.run(startPresence());
  await world.run(takeFix(CENTRE));
  await world.run(reportPosition());
  const { db } = world.server.service;
  const inHand = await readActiveOrders(db, world.courier.id);
  const courier = await findRow(db, 'couriers', world.courier.id);
  const onServer = inHand.length > 0 ? courier.nextOrderId : null;
  assert.equal(selectNextOrderId(world.state()), onServer, 'phone and server agree on the next stop');
}

/** Plays one story on the real store and server, heals every fault, and checks that nothing was lost. */
export async function playStory(server, otherCourier, { actions, fates }) {
  let witness;
  const world = await createDeliveryWorld(server, ['accepted', 'accepted', 'accepted'], {
    sharedVenue: true,
    onStart: (app) => witness?.watch(app),
  });
  witness = createWitness(world);
  witness.watch(world.app);
  Object.assign(world, { witness, otherCourier, server });
  // This makes it the duty phone.
  await world.run(startPresence());
  const { presence } = world.state().session;
  watchSignOuts(world);

  const { network, phone } = world;
  let requestCount = 0;
  network.fateOf = () => fates[requestCount++ % fates.length];

  for (const [name, number] of actions) {
    const [, act] = ACTIONS[name];
    await act(world, number);
    // Starting up writes too, so a kill may strike again there.
    do {
      if (phone.writesUntilKill < 0) phone.writesUntilKill = Infinity;
      if (!world.app.alive) await world.restart();
    } while (!world.app.alive);
  }
  await heal(world);

  assert.deepEqual(witness.faults, []);
  assert.equal(selectWaitingCount(world.state()), 0, 'the outbox drains');
  const facts = { ...witness, clockJumped: actions.some(([name]) => name === 'jumpClock') };
  for (const order of world.orders) await checkOrder(server, world, order, facts);

  const ownSignOuts = phone.signOuts.filter(({ courierId }) => courierId === world.courier.id);
  assert.deepEqual(ownSignOuts, [], 'every sign-out is sent');
  const hasLeft = !facts.clockJumped && (await checkHours(world, presence));
  await checkNextStop(world);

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
  return { taps: witness.taps.size, undos: witness.undone.size, hasLeft };
}
