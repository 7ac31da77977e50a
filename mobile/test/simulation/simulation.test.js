import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { server } from '../support/sharedServer.js';
import { playStory } from './story.js';

const STORIES = '300';
const RUN = join(import.meta.dirname, 'run.js');

test('no story loses, repeats or reorders a tap', () => {
  const { stdout, stderr } = spawnSync(process.execPath, [RUN, STORIES], { encoding: 'utf8' });
  assert.match(stdout, /^300 stories held/, stderr);
});

const REGRESSIONS = JSON.parse(readFileSync(new URL('regressions.json', import.meta.url)));
for (const [name, story] of Object.entries(REGRESSIONS)) {
  test(name, async () => {
    await assert.doesNotReject(playStory(server, await server.createCourier(), story));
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
