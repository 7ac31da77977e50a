// A program of its own: `node builder.js MAP_FILE FINGERPRINT GRAPH_FILE`. Building takes far more memory than
// the graph does, and this way the server gets all of it back, and outlives running out of it. A graph that can't
// be saved, as with an empty GRAPH_FILE, goes to standard output.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { SetupError } from '../common/index.js';
import { buildGraph } from './buildGraph.js';
import { encodeGraph } from './graphFile.js';
import { readMap } from './readMap.js';

const [mapFile, fingerprint, graphFile] = process.argv.slice(2);

async function build() {
  const graph = buildGraph(readMap(mapFile));
  if (!graph) throw new SetupError(`The map ${mapFile} has no streets to cycle on.`);
  const bytes = encodeGraph(graph, fingerprint);
  // A file that is half written, or being written, fails its seal and is built again.
  try {
    await mkdir(dirname(graphFile), { recursive: true, mode: 0o700 });
    await writeFile(graphFile, bytes, { mode: 0o600 });
  } catch {
    process.stdout.write(bytes);
  }
}

await build().catch((error) => {
  if (!(error instanceof SetupError)) throw error;
  process.stdout.write(error.message);
  process.exitCode = 2;
});
