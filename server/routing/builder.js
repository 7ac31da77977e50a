// A program of its own: `node builder.js MAP_FILE FINGERPRINT [GRAPH_FILE]`. Building takes far more memory than
// the graph does, and this way the server gets all of it back, and outlives running out of it. A graph that can't
// be saved goes to standard output.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { SetupError } from '../common/errors.js';
import { buildGraph } from './buildGraph.js';
import { encodeGraph } from './graphFile.js';
import { readMap } from './readMap.js';

const [mapFile, fingerprint, graphFile] = process.argv.slice(2);

/** Several servers may share a folder, so the file appears whole or not at all. */
function save(bytes) {
  const draft = `${graphFile}.${randomUUID()}`;
  try {
    mkdirSync(dirname(graphFile), { recursive: true, mode: 0o700 });
    writeFileSync(draft, bytes, { mode: 0o600 });
    renameSync(draft, graphFile);
    return true;
  } catch {
    if (existsSync(draft)) rmSync(draft);
    return false;
  }
}

try {
  const graph = buildGraph(readMap(mapFile));
  if (!graph) throw new SetupError(`The map ${mapFile} has no streets to cycle on.`);
  const bytes = encodeGraph(graph, fingerprint);
  if (!graphFile || !save(bytes)) process.stdout.write(bytes);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  process.stdout.write(error.message);
  process.exitCode = 2;
}
