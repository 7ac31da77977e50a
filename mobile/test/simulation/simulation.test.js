import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const here = (file) => join(import.meta.dirname, file);
const runNode = (args, env) =>
  spawnSync(process.execPath, args, { encoding: 'utf8', env: { ...process.env, ...env } });

test('no story loses, repeats or reorders a tap', () => {
  const { stdout, stderr } = runNode([here('run.js'), '200']);
  assert.match(stdout, /^200 stories held/, stderr);
});

// Each story is named after the safeguard that it needs. Without it, the story must fail in its own way.
for (const [safeguard, { name, failsWith }] of Object.entries(
  JSON.parse(readFileSync(here('regressions.json'))),
)) {
  test(name, () => {
    const replay = [here('replay.js'), safeguard];
    const { stdout, stderr } = runNode(replay);
    assert.match(stdout, /^The story held/, stderr);
    const sabotaged = runNode(['--import', import.meta.resolve('./sabotage.js'), ...replay], {
      SABOTAGE: safeguard,
    });
    assert.match(
      sabotaged.stdout,
      new RegExp(`^The story failed: .*${failsWith}`, 's'),
      sabotaged.stdout + sabotaged.stderr,
    );
  });
}
