import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startTestServer } from '../../../server/test/support/testServer.js';
import { playStory } from './story.js';

const here = (file) => join(import.meta.dirname, file);
const runNode = (args, env) =>
  spawnSync(process.execPath, args, { encoding: 'utf8', env: { ...process.env, ...env } });

test('no story loses, repeats or reorders a tap', () => {
  const { stdout, stderr } = runNode([here('run.js'), '200']);
  assert.match(stdout, /^200 stories held/, stderr);
});

const regressions = JSON.parse(readFileSync(here('regressions.json')));

// Each story is named after the safeguard that it needs. Without it, the story must fail in its own way.
for (const [safeguard, story] of Object.entries(regressions)) {
  test(story.name, async (t) => {
    const server = await startTestServer();
    t.after(server.close);
    await playStory(server, await server.createCourier(), story);

    const sabotagedReplay = ['--import', import.meta.resolve('./sabotage.js'), here('replay.js'), safeguard];
    const { stdout, stderr } = runNode(sabotagedReplay, { SABOTAGE: safeguard });
    assert.match(stdout, new RegExp(`^The story failed: .*${story.failsWith}`, 's'), stdout + stderr);
  });
}
