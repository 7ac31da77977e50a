import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundsOf, estimateRideMeters, metersBetween, rideSeconds } from '../../../rules/index.js';
import { offset } from '../../common/geo.js';
import { LIMITS } from '../../common/limits.js';
import { classifyWay } from '../../routing/cycling.js';
import { createDrawing } from '../../routing/drawing.js';
import { readMap } from '../../routing/readMap.js';
import { CENTRE } from '../support/client.js';
import { offDuty } from '../support/courier.js';
import { encodeOsmPbf } from '../support/osmPbf.js';
import { assertInvalid, outcome, serverFor, times } from '../support/setup.js';
import { CORNERS, SMALL_MAP, writeMapFile } from '../support/smallMap.js';

const text = ({ lat, lon }) => `${lat},${lon}`;
const assertAbout = (meters, expected) =>
  assert.ok(Math.abs(meters - expected) <= 2, `${meters} is not about ${expected}`);

async function courierOn(t, map) {
  const courier = await offDuty(await serverFor(t, { map }));
  return { ...courier, route: (from, to) => courier.get(`/route?from=${text(from)}&to=${text(to)}`) };
}

test('a route follows streets, respects one-way streets and keeps off footpaths', async (t) => {
  const { route, get } = await courierOn(t, readMap(writeMapFile()));

  assertAbout((await route(CORNERS[1], CORNERS[2])).meters, 400);
  assertAbout((await route(CORNERS[1], CORNERS[3])).meters, 800);
  const { meters, seconds, line, estimated } = await route(CORNERS[2], CORNERS[1]);
  assertAbout(meters, 1200);
  assert.deepEqual(
    [seconds, estimated, line[0], line.at(-1)],
    [rideSeconds(meters), false, CORNERS[2], CORNERS[1]],
  );
  assertAbout(metersBetween(line[2], CORNERS[3]), 0);
  assert.match((await get('/me')).service.mapCredit, /OpenStreetMap/);
});

test('an end on an island or up a one-way dead end joins the streets that connect', async (t) => {
  const { route } = await courierOn(t, readMap(writeMapFile()));
  assertAbout((await route(CORNERS[5], CORNERS[4])).meters, 150 + 400);
  assertAbout((await route(CORNERS[1], CORNERS[6])).meters, 400 + Math.hypot(50, 150));
});

test('outside the map, or with none, the route is a straight line that says so', async (t) => {
  const far = offset(CENTRE, 3000, 0);
  const expected = {
    meters: Math.round(estimateRideMeters(CENTRE, far)),
    line: [CENTRE, far],
    estimated: true,
  };
  for (const map of [readMap(writeMapFile()), undefined]) {
    const { route } = await courierOn(t, map);
    assert.deepEqual(await route(CENTRE, far), { ...expected, seconds: rideSeconds(expected.meters) });
  }
});

test('streets are given for an area, and the bigger ones are kept when not all fit', async (t) => {
  const map = readMap(writeMapFile());
  const bbox = `${text(offset(CENTRE, -10, -10))},${text(offset(CENTRE, 100, 100))}`;
  const courier = await courierOn(t, map);

  const streets = await courier.get(`/map/streets?bbox=${bbox}`);
  assert.deepEqual(
    streets.map(({ kind, line }) => [kind, line.length]),
    [
      ['major', 4],
      ['minor', 2],
    ],
  );
  assert.deepEqual(createDrawing(map.ways)(boundsOf(Object.values(CORNERS)), 5), [streets[0]]);
  assert.deepEqual(await (await courierOn(t)).get(`/map/streets?bbox=${bbox}`), []);
  assertInvalid(await courier.call('GET', '/map/streets?bbox=61,25,60,24'), 'bbox');
});

test('one courier cannot keep the routing thread to themselves', async (t) => {
  const server = await serverFor(t);
  const [greedy, other] = await times(2, () => offDuty(server));
  const path = `/route?from=${text(CENTRE)}&to=${text(CENTRE)}`;
  for (let calls = 0; calls < LIMITS.mapCallsPerMinute; calls++) await greedy.get(path);
  assert.deepEqual(
    [outcome(await greedy.call('GET', path)), outcome(await other.call('GET', path))],
    ['rate_limited', 'ok'],
  );
});

test("a way's tags decide where a bicycle may go", () => {
  const cases = [
    [{}, 'both'],
    [{ oneway: '-1' }, 'backward'],
    [{ junction: 'roundabout' }, 'forward'],
    [{ oneway: 'yes', 'oneway:bicycle': 'no' }, 'both'],
    [{ oneway: 'yes', cycleway: 'opposite_lane' }, 'both'],
    [{ bicycle: 'no' }, 'none'],
    [{ access: 'private' }, 'none'],
    [{ access: 'no', bicycle: 'yes' }, 'both'],
    [{ highway: 'footway', bicycle: 'designated' }, 'both'],
    [{ highway: 'motorway' }, undefined],
    [{ highway: 'steps' }, undefined],
  ];
  for (const [tags, ride] of cases) {
    assert.equal(classifyWay({ highway: 'residential', ...tags })?.ride, ride, JSON.stringify(tags));
  }
});

test('a map that is cut short, damaged, empty or without streets is refused', () => {
  const whole = encodeOsmPbf(SMALL_MAP);
  const damaged = Buffer.from(whole).fill(0, whole.length - 60, whole.length - 50);
  for (const content of [
    damaged,
    ...[0, 3, 20, 100, whole.length - 1].map((length) => whole.subarray(0, length)),
  ]) {
    assert.throws(() => readMap(writeMapFile(content)), /Can't read the map/);
  }
  assert.throws(() => readMap(writeMapFile(encodeOsmPbf({ ...SMALL_MAP, ways: [] }))), /no streets/);
});
