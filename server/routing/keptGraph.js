import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Deserializer } from 'node:v8';
import { SetupError } from '../common/errors.js';
import { VERSION } from '../common/version.js';
import { OUT_OF_MEMORY, readMapBytes, tooLarge } from './readMap.js';

const source = (name) => fileURLToPath(new URL(`${name}.js`, import.meta.url));
/** The code that decides what a graph holds. A change to any of it builds the graph again. */
const FORMAT = ['cycling', 'layWays', 'buildGraph', 'connected', 'graph', 'builder'].map(source);
const SEAL_BYTES = 32;
const REFUSED = 2;

function fingerprintOf(mapFile) {
  const hash = createHash('sha256').update(`${VERSION} ${process.versions.v8}`).update(readMapBytes(mapFile));
  for (const file of FORMAT) hash.update(readFileSync(file));
  return hash.digest();
}

/** Matches only the whole, undamaged graph of this map in this format. */
const sealOf = (fingerprint, bytes) => createHash('sha256').update(fingerprint).update(bytes).digest();

async function build(mapFile) {
  const options = { encoding: 'buffer', maxBuffer: Infinity };
  try {
    return (await promisify(execFile)(process.execPath, [source('builder'), mapFile], options)).stdout;
  } catch (error) {
    if (error.code === REFUSED) throw new SetupError(String(error.stdout));
    // The system kills a process that takes too much, and Node aborts one that fills its heap.
    const starved = ['SIGKILL', 'SIGABRT'].includes(error.signal) || OUT_OF_MEMORY.test(error.stderr);
    throw starved ? tooLarge(mapFile) : error;
  }
}

/** Several servers may share a folder, so the file appears whole or not at all. */
async function keep(folder, file, parts, warn) {
  const draft = `${file}.${randomUUID()}`;
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(draft, parts, { mode: 0o600 });
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true }).catch(() => {});
    warn(`The street graph will be built again at the next start: ${error.message}`);
  }
}

/** The graph of `mapFile`, from the copy in `folder` if that is still right. With no folder, none is kept. */
export async function loadGraph({ mapFile, folder }, warn) {
  const fingerprint = fingerprintOf(mapFile);
  const file = folder && join(folder, 'streets.graph');
  const kept = file && (await readFile(file).catch(() => null));
  let bytes = kept?.subarray(SEAL_BYTES);
  if (!kept || !sealOf(fingerprint, bytes).equals(kept.subarray(0, SEAL_BYTES))) {
    bytes = await build(mapFile);
    if (file) await keep(folder, file, [sealOf(fingerprint, bytes), bytes], warn);
  }
  // Unlike `deserialize`, this copies every array out of the bytes, so that they can be freed.
  const reader = new Deserializer(bytes);
  reader.readHeader();
  return reader.readValue();
}
