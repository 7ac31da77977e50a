import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** Runs a program in view, and ends this process if it fails. */
export function run(program, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status === 0) return;
  console.error(`Failed: ${[program, ...args].join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

export const runNode = (script, args = [], options = {}) =>
  run(process.execPath, [join(ROOT, script), ...args], options);

export const runExpo = (args) =>
  runNode('node_modules/expo/bin/cli', args, {
    cwd: join(ROOT, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** The npm that started this script, which on Windows cannot be spawned by name. */
export const runNpm = (args) => run(process.execPath, [process.env.npm_execpath, ...args]);
