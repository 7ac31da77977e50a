import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runNpm } from './run.js';

/** npm rewrites its record in node_modules at the end of every install. */
export function installIfMissing() {
  const record = join(ROOT, 'node_modules/.package-lock.json');
  const lockChangedAt = statSync(join(ROOT, 'package-lock.json')).mtimeMs;
  if (existsSync(record) && statSync(record).mtimeMs >= lockChangedAt - 5000) return;
  console.log('Installing packages. This takes a few minutes, once.');
  runNpm(['ci', '--include=dev', '--foreground-scripts']);
}
