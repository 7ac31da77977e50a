// A program of its own: `node builder.js MAP_FILE` writes the map's graph to standard output. Building takes far
// more memory than the graph does, and this way the server gets all of it back, and outlives running out of it.
import { Serializer } from 'node:v8';
import { SetupError } from '../common/errors.js';
import { buildGraph } from './buildGraph.js';
import { readMap } from './readMap.js';

const file = process.argv[2];
try {
  const graph = buildGraph(readMap(file));
  if (!graph) throw new SetupError(`The map ${file} has no streets to cycle on.`);
  const writer = new Serializer();
  writer.writeHeader();
  writer.writeValue(graph);
  process.stdout.write(writer.releaseBuffer());
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  process.stdout.write(error.message);
  process.exitCode = 2;
}
