import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { createReadStream, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { SetupError } from '../common/index.js';
import { VERSION } from '../common/version.js';
import { decodeGraph } from './graphFile.js';
import { checkMapSize, OUT_OF_MEMORY, tooLarge, unreadable } from './readMap.js';

const source = (name) => fileURLToPath(new URL(`${name}.js`, import.meta.url));
/** The code that decides what a stored graph holds. A change to any of it builds the graph again. */
const FORMAT = ['cycling', 'readStreets', 'buildGraph', 'connected', 'graph', 'graphFile'].map(source);
const REFUSED = 2;

/** Names the graph that this code builds from this map. */
export async function fingerprintOf(mapFile) {
  const hash = createHash('sha256').update(VERSION);
  try {
    checkMapSize(mapFile);
    for await (const chunk of createReadStream(mapFile)) hash.update(chunk);
  } catch (error) {
    throw unreadable(mapFile, error);
  }
  for (const file of FORMAT) hash.update(readFileSync(file));
  return hash.digest('hex');
}

/** Gives the graph, or null if the builder has saved it as `file`. */
async function build(mapFile, fingerprint, file = '') {
  const args = [source('builder'), mapFile, fingerprint, file];
  const options = { encoding: 'buffer', maxBuffer: Infinity };
  try {
    const { stdout } = await promisify(execFile)(process.execPath, args, options);
    return decodeGraph(stdout, fingerprint);
  } catch (error) {
    if (error.code === REFUSED) throw new SetupError(String(error.stdout));
    // The system kills a process that takes too much, and Node aborts one that fills its heap.
    const starved = ['SIGKILL', 'SIGABRT'].includes(error.signal) || OUT_OF_MEMORY.test(error.stderr);
    throw starved ? tooLarge(mapFile) : error;
  }
}

/** The graph of `mapFile`, from the copy in `folder` if that is still right. With no folder, none is kept. */
export async function loadGraph({ mapFile, fingerprint, folder }, warn) {
  if (!folder) return build(mapFile, fingerprint);
  const file = join(folder, 'streets.graph');
  const readKept = async () => decodeGraph(await readFile(file).catch(() => null), fingerprint);

  const kept = await readKept();
  if (kept) return kept;
  const unsaved = await build(mapFile, fingerprint, file);
  if (unsaved) warn(`Can't write ${file}, so the street graph will be built again at the next start`);
  // Another server may be writing the file just now.
  return unsaved ?? (await readKept()) ?? build(mapFile, fingerprint);
}
