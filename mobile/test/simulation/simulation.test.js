import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';

const STORIES = '300';
const RUN = join(import.meta.dirname, 'run.js');

test('no story loses, repeats or reorders a tap', () => {
  const { stdout, stderr } = spawnSync(process.execPath, [RUN, STORIES], { encoding: 'utf8' });
  assert.match(stdout, /^300 stories held/, stderr);
});

for (const [seed, name] of [
  ['912', 'two sign-in replies that arrive together open one session'],
  ['8979', 'a late reply cannot bring back a stage that a second tab has finished'],
]) {
  test(name, () => {
    const { stdout, stderr } = spawnSync(process.execPath, [RUN, '1', seed], { encoding: 'utf8' });
    assert.match(stdout, /^1 stories held/, stderr);
  });
}

for (const [sabotage, name] of [
  ['idCheck', "the server's id check"],
  ['writeBeforeAdvance', 'writing before advancing'],
]) {
  test(`the simulation fails without ${name}`, () => {
    const { stderr } = spawnSync(
      process.execPath,
      ['--import', import.meta.resolve('./sabotage.js'), RUN, STORIES],
      {
        encoding: 'utf8',
        env: { ...process.env, SABOTAGE: sabotage },
      },
    );
    assert.match(stderr, /Property failed[^]*AssertionError/);
  });
}
