import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  boundsOf,
  estimateRideMeters,
  metersBetween,
  pairsAmong,
  rideSeconds,
} from '../../../rules/index.js';
import { offset } from '../../common/geo.js';
import { LIMITS } from '../../common/limits.js';
import { buildGraph } from '../../routing/buildGraph.js';
import { classifyWay, isClosedBarrier } from '../../routing/cycling.js';
import { createDrawing } from '../../routing/drawing.js';
import { createPlanner } from '../../routing/manyRides.js';
import { readMap } from '../../routing/readMap.js';
import { createRouter } from '../../routing/router.js';
import { openStreets } from '../../routing/streets.js';
import { CENTRE } from '../support/client.js';
import { offDuty } from '../support/courier.js';
import { generateCities, generateCity, scatter } from '../support/generatedCity.js';
import { encodeOsmPbf } from '../support/osmPbf.js';
import { assertInvalid, outcome, serverFor, times } from '../support/setup.js';
import { at, CORNERS, SMALL_MAP, street, writeMapFile } from '../support/smallMap.js';

const CITY = generateCity(4000);

const text = ({ lat, lon }) => `${lat},${lon}`;
const assertAbout = (value, expected, slack = 2) =>
  assert.ok(Math.abs(value - expected) <= slack, `${value} is not about ${expected}`);
const lengthOf = (line) =>
  line.slice(1).reduce((sum, point, index) => sum + metersBetween(line[index], point), 0);
const graphOf = (elements) => buildGraph(readMap(writeMapFile(encodeOsmPbf(elements))));

async function courierOn(t, mapFile) {
  const courier = await offDuty(await serverFor(t, { settings: { mapFile } }));
  return { ...courier, route: (from, to) => courier.get(`/route?from=${text(from)}&to=${text(to)}`) };
}

async function streetsFor(t, elements) {
  const streets = await openStreets({}, elements);
  t.after(streets.close);
  return streets;
}

test('a route is the quickest way, with the bicycle pushed at walking pace where that is quicker', async (t) => {
  const { route, get } = await courierOn(t, writeMapFile());

  assertAbout((await route(CORNERS[1], CORNERS[2])).meters, 400);
  // The footpath is shorter, but slower.
  assertAbout((await route(CORNERS[1], CORNERS[3])).meters, 800);

  const [from, to] = [at(0, 390), at(0, 10)];
  const around = await route(at(10, 400), at(10, 0));
  assertAbout(around.meters, 1180, 20);
  assert.ok(around.line.some((point) => metersBetween(point, CORNERS[3]) < 1));

  const { meters, seconds, line, estimated } = await route(at(0, 250), at(0, 150));
  assertAbout(meters, 100);
  assertAbout(seconds, 100 / (5000 / 3600));
  assert.deepEqual([estimated, line[0], line.at(-1)], [false, at(0, 250), at(0, 150)]);
  assertAbout((await route(to, from)).seconds, rideSeconds(380));
  assert.match((await get('/me')).service.mapCredit, /OpenStreetMap/);
});

test('a trip joins the street at the nearest point along it, and a door nearer than the street is walked to', async (t) => {
  const { findRoute } = await streetsFor(t, SMALL_MAP);
  assertAbout((await findRoute(at(-10, 180), at(-10, 220))).meters, 10 + 40 + 10);
  assertAbout((await findRoute(at(-60, 180), at(-60, 210))).meters, 30);
  assert.equal((await findRoute(at(5, 200), at(5, 200))).meters, 0);
});

test('an end on an islet or up a one-way dead end joins the streets that connect', async (t) => {
  const { findRoute } = await streetsFor(t, SMALL_MAP);
  assertAbout((await findRoute(CORNERS[5], CORNERS[4])).meters, 150 + 400);
  assertAbout((await findRoute(CORNERS[1], CORNERS[6])).meters, 400 + Math.hypot(50, 150));
});

test('a closed gate cuts its street, and an open one does not', async (t) => {
  for (const [tags, meters] of [
    [{ barrier: 'gate' }, 200],
    [{ barrier: 'gate', access: 'private' }, 1400],
  ]) {
    const nodes = [...SMALL_MAP.nodes, { id: 20, ...at(0, 200), tags }];
    const { findRoute } = await streetsFor(t, { nodes, ways: [street([1, 20, 2, 3, 4, 1])] });
    assertAbout((await findRoute(at(0, 100), at(0, 300))).meters, meters);
  }
});

test('two towns with no road between are each routed, and a ride from one to the other is not', async (t) => {
  const moved = (point) => offset(point, 20_000, 0);
  const { measure } = await streetsFor(t, generateCities(7000, [CENTRE, moved(CENTRE)]));
  const [a, b] = scatter(2, 1000, 1);
  const rides = await measure([
    [a, b],
    [moved(a), moved(b)],
    [a, moved(b)],
  ]);
  assert.deepEqual(rides.map(Boolean), [true, true, false]);
});

test('rides measured together, from either end, equal the routes found one by one, and their lines', async (t) => {
  const [together, alone] = await times(2, () => streetsFor(t, CITY));
  const [hubs, others] = [scatter(3, 1400, 1), scatter(60, 1500, 2)];
  const pairs = hubs.flatMap((hub) =>
    [...others, ...scatter(20, 120, 3, hub)].flatMap((other) => [
      [hub, other],
      [other, hub],
    ]),
  );
  const rides = await together.measure(pairs);
  for (const [index, pair] of pairs.entries()) {
    const { line, ...ride } = await alone.findRoute(...pair);
    assert.deepEqual(rides[index], ride);
    assertAbout(lengthOf(line), ride.meters);
  }
  assert.deepEqual(await together.measure(pairs), rides);
});

test('no route between junctions is slower than the quickest that an exhaustive search finds', async (t) => {
  const { measure } = await streetsFor(t, CITY);
  const nodes = new Map(CITY.nodes.map((node) => [node.id, node]));
  const weight = { ride: 1, push: 3, closed: Infinity };
  const links = CITY.ways.flatMap(({ nodes: ids, tags }) =>
    ids.slice(1).flatMap((id, index) => {
      const [a, b, { forward, backward }] = [nodes.get(ids[index]), nodes.get(id), classifyWay(tags)];
      return [
        [a, b, metersBetween(a, b) * weight[forward]],
        [b, a, metersBetween(a, b) * weight[backward]],
      ];
    }),
  );
  const [start, ...ends] = CITY.ways
    .filter(({ tags }) => tags.highway === 'secondary')
    .map((way) => nodes.get(way.nodes[0]));
  const least = new Map([[start, 0]]);
  const relax = ([a, b, cost]) =>
    least.get(a) + cost < (least.get(b) ?? Infinity) && least.set(b, least.get(a) + cost);
  while (links.filter(relax).length > 0);

  const rides = await measure(ends.map((end) => [start, end]));
  rides.forEach(({ rideMeters }, index) => assertAbout(rideMeters, least.get(ends[index])));
});

test('one offer takes four searches, however many couriers with orders in hand are near', () => {
  const plan = createPlanner(createRouter(graphOf(CITY)));
  const points = scatter(402, 1300, 4);
  const [venue, guest] = points.splice(0, 2);
  const pairs = points
    .slice(0, 200)
    .flatMap((courier, index) => pairsAmong([courier, venue, guest, points[200 + index]]));
  const { searches } = plan(pairs.flat().flatMap(({ lat, lon }) => [lat, lon]));
  assert.equal(searches.length, 4);
});

test("one caller's searches hold up nobody else's, and abandoned ones are never made", async (t) => {
  const { findRoute, measure } = await streetsFor(t, CITY);
  const points = scatter(6000, 1300, 5);
  const pairs = points.slice(0, 3000).map((point, index) => [point, points[3000 + index]]);
  const finished = [];
  const noting = (name, work) => work.then((result) => finished.push(name) && result);

  const backlog = Promise.all([
    noting('large', measure(pairs, { caller: 'learning' })),
    ...pairs.slice(0, 300).map((pair) => noting('greedy', findRoute(...pair, { caller: 'greedy' }))),
  ]);
  const abandoned = findRoute(...pairs[0], { caller: 'greedy', isAbandoned: () => true });
  await Promise.all([
    noting('small', findRoute(...pairs[0], { caller: 'other' })),
    noting('small', measure([pairs[1].toReversed()], { urgent: true })),
    backlog,
  ]);
  assert.ok(finished.lastIndexOf('small') < 20, finished.slice(0, 30).join());
  assert.ok(finished.indexOf('large') > finished.lastIndexOf('small'));
  assert.equal(await abandoned, null);
});

test('outside the map, or with none, the route is a straight line that says so', async (t) => {
  const far = offset(CENTRE, 3000, 0);
  const expected = {
    meters: Math.round(estimateRideMeters(CENTRE, far)),
    line: [CENTRE, far],
    estimated: true,
  };
  for (const mapFile of [writeMapFile(), undefined]) {
    const { route } = await courierOn(t, mapFile);
    assert.deepEqual(await route(CENTRE, far), { ...expected, seconds: rideSeconds(expected.meters) });
    assert.equal((await route({ lat: 90, lon: 180 }, CENTRE)).estimated, true);
  }
});

test('streets are given for an area, and the bigger ones are kept when not all fit', async (t) => {
  const bbox = `${text(offset(CENTRE, -10, -10))},${text(offset(CENTRE, 100, 100))}`;
  const courier = await courierOn(t, writeMapFile());

  const streets = await courier.get(`/map/streets?bbox=${bbox}`);
  assert.deepEqual(
    streets.map(({ kind, line }) => [kind, line.length]),
    [
      ['major', 4],
      ['minor', 2],
    ],
  );
  assert.deepEqual(createDrawing(graphOf(SMALL_MAP))(boundsOf(Object.values(CORNERS)), 5), [streets[0]]);
  assert.deepEqual(await courier.get('/map/streets?bbox=1,1,2,2'), []);
  assert.deepEqual(await (await courierOn(t)).get(`/map/streets?bbox=${bbox}`), []);
  assertInvalid(await courier.call('GET', '/map/streets?bbox=61,25,60,24'), 'bbox');
});

test("a courier's map calls are limited, and another's are not affected", async (t) => {
  const server = await serverFor(t);
  const [greedy, other] = await times(2, () => offDuty(server));
  const path = `/route?from=${text(CENTRE)}&to=${text(CENTRE)}`;
  for (let calls = 0; calls < LIMITS.mapCallsPerMinute; calls++) await greedy.get(path);
  assert.deepEqual(
    [outcome(await greedy.call('GET', path)), outcome(await other.call('GET', path))],
    ['rate_limited', 'ok'],
  );
});

test("a way's tags decide where a bicycle is ridden and where it is pushed", () => {
  const cases = [
    [{}, 'ride ride'],
    [{ oneway: '-1' }, 'push ride'],
    [{ oneway: 'yes', foot: 'no' }, 'ride closed'],
    [{ junction: 'roundabout' }, 'ride push'],
    [{ junction: 'circular' }, 'ride push'],
    [{ oneway: 'yes', 'oneway:bicycle': 'no' }, 'ride ride'],
    [{ oneway: 'yes', cycleway: 'opposite_lane' }, 'ride ride'],
    [{ oneway: 'yes', 'cycleway:both': 'lane' }, 'ride ride'],
    [{ oneway: 'yes', 'cycleway:both': 'no' }, 'ride push'],
    [{ oneway: 'yes', 'cycleway:left': 'track', 'cycleway:left:oneway': '-1' }, 'ride ride'],
    [{ oneway: 'yes', 'bicycle:backward': 'yes' }, 'ride ride'],
    [{ 'bicycle:forward': 'no' }, 'push ride'],
    [{ 'bicycle:backward': 'use_sidepath' }, 'ride push'],
    [{ bicycle: 'dismount' }, 'push push'],
    [{ bicycle: 'no' }, 'closed closed'],
    [{ access: 'private' }, 'closed closed'],
    [{ access: 'no', bicycle: 'yes' }, 'ride ride'],
    [{ access: 'no', foot: 'yes' }, 'push push'],
    [{ highway: 'track', access: 'agricultural;forestry' }, 'closed closed'],
    [{ highway: 'track', vehicle: 'forestry' }, 'push push'],
    [{ highway: 'trunk', motorroad: 'yes' }, 'closed closed'],
    [{ highway: 'footway' }, 'push push'],
    [{ highway: 'pedestrian', bicycle: 'no' }, 'push push'],
    [{ highway: 'footway', access: 'private' }, 'closed closed'],
    [{ highway: 'footway', bicycle: 'designated' }, 'ride ride'],
    [{ highway: 'motorway' }, null],
    [{ highway: 'steps' }, null],
  ];
  for (const [tags, modes] of cases) {
    const way = classifyWay({ highway: 'residential', ...tags });
    assert.equal(way && `${way.forward} ${way.backward}`, modes, JSON.stringify(tags));
  }
});

test("a barrier's tags decide whether a bicycle gets through", () => {
  const isClosed = (tags) => isClosedBarrier({ barrier: 'gate', ...tags });
  for (const tags of [{ locked: 'yes' }, { access: 'no' }, { bicycle: 'no' }, { barrier: 'turnstile' }]) {
    assert.equal(isClosed(tags), true, JSON.stringify(tags));
  }
  for (const tags of [{}, { access: 'private', bicycle: 'yes' }, { access: 'no', foot: 'yes' }]) {
    assert.equal(isClosed(tags), false, JSON.stringify(tags));
  }
});
