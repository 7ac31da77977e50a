import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGatherer } from '../../db/gather.js';

/** Gives `waits(size)`: whether a batch of that size is followed by a wait, on a thread that is `utilization` busy. */
function onThread(t, utilization) {
  t.mock.method(performance, 'now', () => 0);
  t.mock.method(performance, 'eventLoopUtilization', () => ({ utilization }));
  const gather = createGatherer();
  return async (size) => {
    const gathering = gather(1, { size, endedAt: 0 });
    const first = await Promise.race([gathering, Promise.resolve().then(() => 'waiting')]);
    await gathering;
    return first === 'waiting';
  };
}

test('on a busy thread, a trickle of writes is gathered, and a lone writer or a flood is not', async (t) => {
  const waits = onThread(t, 0.7);
  for (let batch = 0; batch < 20; batch++) assert.equal(await waits(4), true);
  assert.deepEqual([await waits(1), await waits(32)], [false, false]);
});

test('a few clients on an otherwise idle thread soon stop being held up', async (t) => {
  const waits = onThread(t, 0.2);
  const waited = [];
  for (let batch = 0; batch < 20; batch++) waited.push(await waits(4));
  assert.equal(waited[0], true);
  assert.deepEqual(waited.slice(10), Array(10).fill(false));
});
