import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/**
 * Runs a program, and rejects if it fails. Its output is in view, or goes to the file descriptor `log`. With
 * `lowPriority` it takes only the time that other programs leave.
 */
export async function run(program, args, { cwd = ROOT, env, log = 'inherit', lowPriority = false } = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', log, log] });
  await once(child, 'spawn');
  if (lowPriority) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`Failed: ${[program, ...args].join(' ')}`);
}

export const runNode = (script, args, options) =>
  run(process.execPath, [join(ROOT, script), ...args], options);

export const runExpo = (args, options) =>
  runNode('node_modules/expo/bin/cli', args, {
    ...options,
    cwd: join(ROOT, 'mobile'),
    // mobile/.env holds a fleet's settings for its phones, which the demo and the tests must not take.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  });

/** The npm that started this script, which on Windows cannot be spawned by name. */
export const runNpm = (args, options) => run(process.execPath, [process.env.npm_execpath, ...args], options);
