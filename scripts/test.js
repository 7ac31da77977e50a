import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import {
  buildSqliteIfMissing,
  installChromiumIfMissing,
  installPackagesIfMissing,
} from './support/install.js';
import { ROOT, run, runExpo, runNode } from './support/run.js';
import { runStages } from './support/stages.js';
import { buildWebIfStale } from './support/webBuild.js';

const LOGIC_FOLDERS = ['rules/test', 'mobile/test/store', 'mobile/test/simulation', 'mobile/test/config'];
const HAS_SPARE_CORES = availableParallelism() > 2;

function runTestsIn(folders, filesAtOnce, options) {
  const files = folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder))
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => join(folder, name)),
  );
  const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${filesAtOnce}`];
  return run(process.execPath, [...flags, ...files], options);
}

async function lint(options) {
  await runNode('node_modules/eslint/bin/eslint.js', ['--max-warnings=0', '.'], options);
  await runNode('node_modules/prettier/bin/prettier.cjs', ['--check', '.'], options);
}

function exportBundles(options) {
  const platforms = ['--platform=android', '--platform=ios'];
  const output = `--output-dir=${join(ROOT, '.cache/bundles')}`;
  return runExpo(['export', ...platforms, '--no-bytecode', '--no-minify', output], options);
}

const SET_UP = {
  packages: { run: installPackagesIfMissing },
  sqlite: { needs: ['packages'], run: buildSqliteIfMissing },
  web: { needs: ['packages'], run: buildWebIfStale },
  chromium: { needs: ['packages'], run: installChromiumIfMissing },
};

// The browser's tests often wait, so the other tests run beside them, in turn. Lint has no time limit, and
// fills the gaps.
const CHECKS = {
  lint: { needs: ['packages'], lowPriority: true, run: lint },
  bundles: { needs: ['packages'], run: exportBundles },
  browser: { needs: ['sqlite', 'web', 'chromium'], run: (options) => runTestsIn(['e2e'], 2, options) },
  logic: { needs: ['sqlite'], run: (options) => runTestsIn(LOGIC_FOLDERS, 2, options) },
  server: {
    needs: ['sqlite', 'web'],
    after: ['logic'],
    run: (options) => runNode('server/test/run.js', [], options),
  },
  native: {
    needs: ['sqlite'],
    after: [HAS_SPARE_CORES ? 'bundles' : 'server'],
    run: (options) => runNode('mobile/test/native/run.js', ['--maxWorkers=2'], options),
  },
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const unknown = wanted.find((name) => !CHECKS[name]);
if (unknown) {
  console.error(`There is no stage "${unknown}". The stages are: ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(2);
}

console.log(`Running ${wanted.join(', ')}. Each stage's output is shown when it ends.`);
const passed = await runStages({ ...SET_UP, ...CHECKS }, wanted);
process.exitCode = passed ? 0 : 1;
