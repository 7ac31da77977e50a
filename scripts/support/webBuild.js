import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from './run.js';

const WEB = join(ROOT, 'web');
const STAMP = join(WEB, '.built-from');
const SETTINGS = ['API_URL', 'JOIN_URL', 'FORGOT_PASSWORD_URL', 'PRIVACY_URL'];
const NOT_SOURCES = ['node_modules', 'test', 'android', 'ios', '.expo'];

function sourcesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCES.includes(name));
  return names.sort().flatMap((name) => sourcesIn(join(path, name)));
}

function fingerprint() {
  const hash = createHash('sha256').update(JSON.stringify(SETTINGS.map((name) => process.env[name])));
  const sources = ['mobile', 'rules', 'package-lock.json'].flatMap((name) => sourcesIn(join(ROOT, name)));
  for (const file of sources) hash.update(readFileSync(file));
  return hash.digest('hex');
}

export async function buildWebIfStale(options) {
  const wanted = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;
  console.log('Building the web app.');
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB], options);
  writeFileSync(STAMP, wanted);
}
