import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { totalmem } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readMap } from '../../routing/readMap.js';
import { openStreets } from '../../routing/streets.js';
import { generateCity } from '../support/generatedCity.js';
import { blockCompressedAs, encodeOsmPbf } from '../support/osmPbf.js';
import { launch } from '../support/program.js';
import { temporaryFolder } from '../support/setup.js';
import { CORNERS, SMALL_MAP, street, writeMapFile } from '../support/smallMap.js';
import { DISPATCH_KEY } from '../support/testServer.js';

async function metersAcross(settings) {
  const streets = await openStreets(settings);
  const { meters } = await streets.findRoute(CORNERS[1], CORNERS[3]);
  await streets.close();
  return meters;
}

test('the built graph is kept, and built again when the map changes or the copy is damaged', async () => {
  const settings = { mapFile: writeMapFile(), dataDir: temporaryFolder() };
  const kept = join(settings.dataDir, 'streets.graph');
  assert.equal(await metersAcross(settings), 800);
  const { mtimeMs } = statSync(kept);
  assert.equal(await metersAcross(settings), 800);
  assert.equal(statSync(kept).mtimeMs, mtimeMs);

  writeFileSync(settings.mapFile, encodeOsmPbf({ ...SMALL_MAP, ways: [street([1, 3])] }));
  assert.equal(await metersAcross(settings), 566);

  const whole = readFileSync(kept);
  for (const damaged of [Buffer.alloc(0), Buffer.from(whole).fill(7, 60, 70)]) {
    writeFileSync(kept, damaged);
    assert.equal(await metersAcross(settings), 566);
    assert.deepEqual(readFileSync(kept), whole);
  }
  assert.deepEqual(readdirSync(settings.dataDir), ['streets.graph']);
});

test('routes work when the graph cannot be kept', async () => {
  const mapFile = writeMapFile();
  assert.equal(await metersAcross({ mapFile, dataDir: join(mapFile, 'not-a-folder') }), 800);
});

test('nodes may come after their ways, and in any order', async () => {
  const { nodes, ways } = SMALL_MAP;
  const headerBytes = encodeOsmPbf({ nodes: [], ways: [] }).length;
  const content = Buffer.concat([
    encodeOsmPbf({ nodes: [], ways }),
    encodeOsmPbf({ nodes: nodes.toReversed(), ways: [] }).subarray(headerBytes),
  ]);
  assert.equal(await metersAcross({ mapFile: writeMapFile(content) }), 800);
});

test('a map that is cut short, damaged, empty, of another kind or without streets is refused', async () => {
  const whole = encodeOsmPbf(SMALL_MAP);
  const damaged = Buffer.from(whole).fill(0, whole.length - 60, whole.length - 50);
  const cut = [0, 3, 20, 100, whole.length - 1].map((length) => whole.subarray(0, length));
  for (const content of [damaged, ...cut, '<?xml version="1.0"?><osm></osm>']) {
    assert.throws(() => readMap(writeMapFile(content))('way', () => {}), /Can't read the map/);
  }
  const mapFile = writeMapFile(encodeOsmPbf({ ...SMALL_MAP, ways: [] }));
  await assert.rejects(openStreets({ mapFile }), /has no streets to cycle on/);
});

test('a compression that cannot be read is named, and so is the step that drops untagged nodes', async () => {
  const open = (content) => openStreets({ mapFile: writeMapFile(content) });
  await assert.rejects(open(blockCompressedAs(6)), /compressed with lz4.*osmium cat/);
  await assert.rejects(open(blockCompressedAs(7)), /compressed with zstd/);
  const nodes = SMALL_MAP.nodes.slice(0, 2);
  await assert.rejects(open(encodeOsmPbf({ ...SMALL_MAP, nodes })), /only 2 of .*add-locations-to-ways/);
});

test('a thread that restarts with the map gone uses the kept graph, and without that says why it has none', async (t) => {
  const settings = { mapFile: writeMapFile(), dataDir: temporaryFolder() };
  const errors = [];
  let started = once(process, 'worker');
  const streets = await openStreets(settings, undefined, (error) => errors.push(error.message));
  t.after(streets.close);
  // An idle thread keeps no process alive, and there is no server here to do so.
  const keepAlive = setInterval(() => {}, 1000);
  t.after(() => clearInterval(keepAlive));

  async function crash() {
    const [thread] = await started;
    started = once(process, 'worker');
    const underWay = streets.findRoute(CORNERS[1], CORNERS[3]);
    thread.emit('error', new Error('out of memory'));
    assert.equal(await underWay, null);
  }

  rmSync(settings.mapFile);
  await crash();
  assert.equal((await streets.findRoute(CORNERS[1], CORNERS[3])).meters, 800);

  rmSync(join(settings.dataDir, 'streets.graph'));
  await crash();
  assert.equal(await streets.findRoute(CORNERS[1], CORNERS[3]), null);
  assert.deepEqual(await streets.streetsIn({ south: 60, west: 24, north: 61, east: 25 }), []);
  assert.match(errors.at(-1), /Can't read the map .*ENOENT/);
});

test("a map that won't fit is refused in one line, and the server never says that it is serving", async () => {
  const MAP_FILE = writeMapFile();
  truncateSync(MAP_FILE, Math.ceil(totalmem() / 3));
  const program = launch(['serve'], { MAP_FILE, PORT: '0', DISPATCH_KEY, DATA_DIR: temporaryFolder() });
  program.child.stdout.once('data', () => program.child.kill());
  const { code, stdout, stderr } = await program.ended;
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, /^courier-delivery: The map \S+ doesn't fit in memory\. .*\n$/);
});

test('so is a map whose building runs out of memory', async (t) => {
  const mapFile = writeMapFile(encodeOsmPbf(generateCity(200_000)));
  process.env.NODE_OPTIONS = '--max-old-space-size=12';
  t.after(() => delete process.env.NODE_OPTIONS);
  await assert.rejects(openStreets({ mapFile }), /doesn't fit in memory/);
});
