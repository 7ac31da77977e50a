import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../../server/common/geo.js';
import { takeFix } from '../../store/device/position.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { confirmStep } from '../../store/outbox/taps.js';
import { undoTap } from '../../store/outbox/undo.js';
import { stopPresence } from '../../store/session/presence.js';
import { restoreSession } from '../../store/session/signIn.js';
import { signOut } from '../../store/session/signOut.js';
import { selectUndoable } from '../../store/state/orderSelectors.js';
import { profileChanged } from '../../store/state/session.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { courierHolding } from '../support/sharedServer.js';
import { storedKeys } from '../support/standInPhone.js';

const undoable = (world) => selectUndoable(world.state());
const undo = (world, [{ undoId }] = undoable(world)) => world.run(undoTap(undoId));
const onServer = async (world, order = world.order) => (await world.onServer(order)).status;

/** A courier who has just tapped `step`, with a fix so many metres from the venue. */
async function justTapped(holding, step, { meters = 0, accuracy = 10, ageMs = 0, before } = {}) {
  const world = await courierHolding(holding);
  await before?.(world);
  await world.run(takeFix({ ...offset(world.order.venue, meters, 0), accuracy }));
  world.passTime(ageMs);
  await world.run(confirmStep(world.order.id, step));
  return world;
}

test('Delivered shows at once, waits five seconds across a restart, and keeps the time of its tap', async () => {
  const world = await justTapped('at_guest', 'delivered');
  const [{ at }] = undoable(world);
  assert.equal(world.shown(world.order).status, 'delivered');
  await world.restart();
  await world.run(replayOutbox({ afresh: true }));
  assert.deepEqual([await onServer(world), undoable(world).length], ['at_guest', 1]);

  world.passTime(5000);
  await world.run(replayOutbox());
  assert.equal((await world.onServer(world.order)).endedAt, at);
});

test("an undone Delivered brings the guest's address back, and never goes out", async () => {
  const world = await justTapped('at_guest', 'delivered');
  assert.equal(await undo(world), true);
  await world.restart();
  world.passTime(5000);
  await world.run(replayOutbox());
  const { status, guestAddress } = world.shown(world.order);
  assert.deepEqual(
    [status, guestAddress, await onServer(world)],
    ['at_guest', 'Garden Street 7', 'at_guest'],
  );
  assert.deepEqual(storedKeys(world.phone, 'entry'), []);
});

test('Undo fails once the step is due, even if it has not gone out', async () => {
  const world = await justTapped('at_guest', 'delivered');
  world.passTime(5000);
  assert.equal(await undo(world), false);
  assert.deepEqual(
    [world.shown(world.order).status, world.state().notices.passing.kind],
    ['delivered', 'tooLateToUndo'],
  );
});

for (const [name, fix, waits] of [
  ['a good fix 300 m away', { meters: 300 }, true],
  ['a good fix 200 m away', { meters: 200 }, false],
  ['a fix that is good to only 150 m', { meters: 1000, accuracy: 150 }, false],
  ['a fix that is 16 seconds old', { meters: 1000, ageMs: 16_000 }, false],
  [
    'a courier whom the demo has placed',
    {
      meters: 50_000,
      before: (world) =>
        world.run(
          profileChanged({ service: { demoArea: { south: 60.1, west: 24.9, north: 60.3, east: 25 } } }),
        ),
    },
    false,
  ],
]) {
  test(`a step with ${name} ${waits ? 'waits' : 'goes at once'}`, async () => {
    const world = await justTapped('accepted', 'at_venue', fix);
    assert.equal(await onServer(world), waits ? 'accepted' : 'at_venue');
    assert.deepEqual(
      undoable(world).map(({ farMeters }) => farMeters),
      waits ? [300] : [],
    );
  });
}

for (const [name, act] of Object.entries({
  "the order's next step": (world) => world.run(confirmStep(world.order.id, 'delivered')),
  'turning presence off': (world) =>
    world.run(confirmStep(world.order.id, 'delivered')).then(() => world.run(stopPresence())),
  'signing out': (world) => world.run(signOut(() => true)),
})) {
  test(`${name} makes a waiting step due at once`, async () => {
    const world = await justTapped('picked_up', 'at_guest');
    assert.equal(await onServer(world), 'picked_up');
    await act(world);
    assert.equal(await onServer(world), name.includes('presence') ? 'delivered' : 'at_guest');
  });
}

test('one arrival serves every order held for that venue, and one Undo takes it all back', async () => {
  const others = [];
  async function before(world) {
    others.push(await world.hold('accepted', { venueId: world.order.venueId }), await world.hold('accepted'));
    await world.run(refreshAll());
  }
  const world = await justTapped('accepted', 'at_venue', { meters: 900, before });
  const orders = [world.order, ...others];
  const shown = () => orders.map((order) => world.shown(order).status);
  assert.deepEqual(shown(), ['at_venue', 'at_venue', 'accepted']);
  await undo(world);
  assert.deepEqual(shown(), ['accepted', 'accepted', 'accepted']);

  await world.confirm(world.order, 'at_venue');
  assert.deepEqual(await Promise.all(orders.map((order) => onServer(world, order))), shown());
});

for (const winner of ['undo', 'second copy']) {
  test(`with a second copy of the app, a step is either undone or sent: the ${winner} is first`, async () => {
    const world = await justTapped('at_guest', 'delivered');
    const second = world.phone.start();
    await second.dispatch(restoreSession());
    const steps = undoable(world);
    if (winner !== 'undo') await second.dispatch(replayOutbox({ atOnce: true }));
    assert.equal(await undo(world, steps), winner === 'undo');
    await second.dispatch(replayOutbox({ atOnce: true }));
    assert.equal(await onServer(world), winner === 'undo' ? 'at_guest' : 'delivered');
  });
}

test('a full disk fails an Undo in words, and does not keep the step back', async () => {
  const world = await justTapped('at_guest', 'delivered');
  world.phone.storageFull = true;
  assert.deepEqual([await undo(world), world.state().notices.passing.kind], [false, 'notSaved']);
  world.passTime(5000);
  await world.run(replayOutbox());
  assert.equal(await onServer(world), 'delivered');
});

for (const [name, skewMs] of Object.entries({ ahead: 3_600_000, behind: -3_600_000 })) {
  test(`on a full disk, a clock that is ${name} sends no step while it could still be undone`, async () => {
    const world = await justTapped('at_guest', 'delivered');
    world.phone.storageFull = true;
    world.phone.wallSkewMs += skewMs;
    await world.restart();
    await world.run(replayOutbox());
    assert.equal(await onServer(world), 'at_guest');

    world.passTime(5000);
    await world.run(replayOutbox());
    assert.equal(await onServer(world), 'delivered');
  });
}
