import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const LOGS = join(ROOT, '.cache/test-logs');

const secondsSince = (start) => Math.round((performance.now() - start) / 1000);

/** Stages overlap, so each writes to a file of its own, which is printed when it ends. */
async function runStage(name, stage) {
  const path = join(LOGS, `${name}.log`);
  const log = openSync(path, 'w');
  const start = performance.now();
  let failure = null;
  try {
    await stage.run({ log, lowPriority: stage.lowPriority });
  } catch (error) {
    failure = error;
  }
  closeSync(log);

  const outcome = { result: failure ? 'FAILED' : 'passed', seconds: secondsSince(start) };
  const output = readFileSync(path, 'utf8') + (failure?.message ?? '');
  if (output) console.log(`\n=== ${name}: ${outcome.result} in ${outcome.seconds} s ===\n${output}`);
  return outcome;
}

/**
 * Runs the `wanted` stages and those that they need, each as soon as it can. A stage waits for those that it
 * `needs`, and for those that it comes `after` if they are wanted too. Resolves to whether all passed.
 */
export async function runStages(stages, wanted) {
  mkdirSync(LOGS, { recursive: true });
  const started = new Map();
  const outcomes = {};

  async function runWhenReady(name) {
    const { needs = [], after = [] } = stages[name];
    const earlier = [...needs, ...after.filter((other) => wanted.includes(other))];
    await Promise.all(earlier.map(start));
    const canRun = needs.every((other) => outcomes[other].result === 'passed');
    outcomes[name] = canRun ? await runStage(name, stages[name]) : { result: 'not run', seconds: 0 };
  }

  function start(name) {
    if (!started.has(name)) started.set(name, runWhenReady(name));
    return started.get(name);
  }

  await Promise.all(wanted.map(start));
  console.table(outcomes);
  console.log(`${secondsSince(0)} s in all`);
  return Object.values(outcomes).every(({ result }) => result === 'passed');
}
