import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServerClock } from '../../store/runtime/serverClock.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { courierHolding, server } from '../support/sharedServer.js';

const HOUR = 3_600_000;

function phoneClock(wall) {
  const phone = { wall, monotonic: 0 };
  return {
    phone,
    clock: createServerClock({ wall: () => phone.wall, monotonic: () => phone.monotonic }, () => {}),
  };
}

test('a reply corrects the clock only as far as its round trip proves', () => {
  const { clock } = phoneClock(10 * HOUR);
  clock.observe(8 * HOUR, 100);
  assert.equal(clock.now(), 8 * HOUR + 100);
  clock.observe(8 * HOUR - 5000, 9000);
  assert.equal(clock.now(), 8 * HOUR + 100);
});

test('a clock set back while running is noticed, and a sleep is not mistaken for a change', () => {
  const { phone, clock } = phoneClock(10 * HOUR);
  Object.assign(phone, { wall: 9 * HOUR + 500, monotonic: 500 });
  assert.equal(clock.now(), 10 * HOUR + 500);
  phone.wall += HOUR;
  assert.equal(clock.now(), 11 * HOUR + 500);
});

for (const hours of [2, -2]) {
  test(`a phone ${hours} hours out keeps the server's time through an offline restart`, async () => {
    const world = await courierHolding();
    world.app.kill();
    world.phone.wallSkewMs = hours * HOUR;
    await world.restart();
    await world.run(refreshAll());
    world.setNetwork('lostRequest');
    await world.restart();
    assert.equal(Math.round((world.app.serverNow() - server.clock.now()) / 60_000) + 0, 0);
  });
}
