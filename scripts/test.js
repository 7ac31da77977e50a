import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { installIfMissing } from './support/install.js';
import { ROOT, run, runExpo, runNode } from './support/run.js';
import { buildWebIfStale } from './support/webBuild.js';

function runTestsIn(folders, flags = []) {
  const files = folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder))
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => join(folder, name)),
  );
  run(process.execPath, ['--test', '--test-reporter=spec', ...flags, ...files]);
}

const STAGES = {
  lint() {
    runNode('node_modules/eslint/bin/eslint.js', ['--max-warnings=0', '.']);
    runNode('node_modules/prettier/bin/prettier.cjs', ['--check', '.']);
  },
  logic: () =>
    runTestsIn(['rules/test', 'mobile/test/store', 'mobile/test/simulation', 'mobile/test/config']),
  server: () => runNode('server/test/run.js'),
  // These tests and the browser's mostly wait, so more run at once than the cores suggest.
  native: () => runNode('mobile/test/native/run.js', ['--maxWorkers=2']),
  bundles: () =>
    runExpo([
      'export',
      '--platform=android',
      '--platform=ios',
      '--no-bytecode',
      '--no-minify',
      `--output-dir=${join(ROOT, '.cache/bundles')}`,
    ]),
  async browser() {
    // It imports Playwright, which may only just have been installed.
    (await import('./support/chromium.js')).installChromiumIfMissing();
    runTestsIn(['e2e'], ['--test-concurrency=3']);
  },
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const unknown = wanted.find((name) => !STAGES[name]);
if (unknown) {
  console.error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(', ')}.`);
  process.exit(2);
}

installIfMissing();
buildWebIfStale();
for (const name of wanted) {
  console.log(`\n=== ${name} ===`);
  await STAGES[name]();
}
