import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { STATUSES } from '../../../rules/index.js';
import { LIMITS } from '../../common/limits.js';
import { DAY } from '../../common/time.js';
import { CENTRE, send, succeeding } from '../support/client.js';
import { dumpDatabase, everyRoute, finite } from '../support/everyRoute.js';
import { connect, watch } from '../support/listeners.js';
import { assertInvalid, outcome, scene, times } from '../support/setup.js';

const AWKWARD = [
  '',
  ' ',
  'a\0b',
  '\0',
  '\ud800',
  "'; --",
  '__proto__',
  'NaN',
  '9'.repeat(400),
  'x'.repeat(5000),
];
const EXTREME = [
  -1,
  0.5,
  90,
  180,
  2 ** 31,
  2 ** 53,
  1e308,
  5e-324,
  1e-200,
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];
const junk = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD, ...EXTREME, null, undefined, true, [], {}) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

/** The path to every part of a JSON value, the whole included. */
const pathsIn = (value) => [
  [],
  ...(value && typeof value === 'object' ? Object.entries(value) : []).flatMap(([key, part]) =>
    pathsIn(part).map((path) => [key, ...path]),
  ),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) });
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

/** The call with junk in place of one part of its body, query or address. */
function spoiled(call) {
  const inBody = pathsIn(call.body).map((path) => (value) => ({ body: replaced(call.body, path, value) }));
  const inQuery = Object.keys(call.query ?? {}).map((key) => (value) => ({
    query: { ...call.query, [key]: asText(value) },
  }));
  const inAddress = (value) => ({
    url: call.url.replace(/[\w-]{32,}/, () => encodeURIComponent(asText(value))),
  });
  const spoilers = [...(call.body ? inBody : inQuery), inAddress];
  return fc.tuple(fc.constantFrom(...spoilers), junk).map(([spoil, value]) => ({ ...call, ...spoil(value) }));
}

test('malformed input to any route never gives a 500, and when refused changes nothing', async (t) => {
  const { server, calls, make } = await everyRoute(t);
  // These two end the session that the other calls need, so they come last.
  const signsOut = ({ name }) => /logout|sessions/.test(name);

  for (const call of finite(calls).sort((a, b) => signsOut(a) - signsOut(b))) {
    let before = await dumpDatabase(server);
    const property = fc.asyncProperty(spoiled(call), async (malformed) => {
      const { status, body } = await make(malformed);
      assert.ok(status < 500, JSON.stringify(body));
      const after = await dumpDatabase(server);
      // A refused step is stored on purpose.
      if (status !== 200 && !(status === 409 && call.name.endsWith('/status')))
        assert.deepEqual(after, before);
      before = after;
    });
    const numRuns = 10 + 6 * Math.min(20, pathsIn(call.body ?? call.query).length - 1);
    await fc.assert(property, { seed: 7, numRuns, endOnFailure: true });
  }
});

test('coordinates at the edges of what a number can be never give a 500', async (t) => {
  const { server, courier } = await scene(t);
  const edges = [
    [5e-324, 1e-200],
    [0, 0],
    [90, 180],
    [-90, -180],
  ].map(([lat, lon]) => ({ lat, lon }));
  await connect(server, courier);
  for (const point of edges) {
    await server.createOrder({
      venueId: (await server.createVenue(point)).id,
      guestLat: point.lat,
      guestLon: point.lon,
    });
  }
  for (const { lat, lon } of edges) {
    assert.ok((await courier.get(`/orders?scope=available&lat=${lat}&lon=${lon}`)).length > 0);
  }
});

test('a refusal names the field, nested or not', async (t) => {
  const { server, courier, order } = await scene(t);
  assertInvalid(await courier.call('GET', '/orders'), 'scope');
  assertInvalid(await courier.call('GET', '/orders?scope=available&lat=60'), 'lat');
  assertInvalid(await courier.call('POST', '/me/position', { lat: 91, lon: 0 }), 'lat');
  assertInvalid(await courier.report(order, { comment: 'a\0b' }), 'comment');
  assertInvalid(await send(server.url, 'POST', '/auth/login', { rawBody: '{"login":' }), 'body');
  await assert.rejects(
    server.createOrder({ items: [{ name: 'Rice', weightKg: 1 }] }),
    /items\.0\.quantity: is required/,
  );
});

test('a body is read as JSON whatever its content type, and may be empty', async (t) => {
  const { server, courier } = await scene(t);
  const { token } = courier;
  const untyped = await fetch(`${server.url}/presence/start`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  assert.equal((await untyped.json()).endedAt, null);
  for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    const headers = { 'content-type': type };
    assert.equal((await send(server.url, 'POST', '/presence/start', { token, headers })).status, 200);
    assert.equal(
      (await send(server.url, 'POST', '/me/position', { token, headers, body: CENTRE })).status,
      200,
    );
  }
});

test('input at a limit is accepted, and input past it is refused', async (t) => {
  const { server, courier, order } = await scene(t, 'at_venue');
  const items = (count) =>
    Array(count).fill({ name: '語'.repeat(LIMITS.nameLength), quantity: 1, weightKg: 0.1 });
  const large = await server.createOrder({ items: items(LIMITS.itemLines) });
  assert.equal((await courier.bringTo(large, 'delivered')).status, 'delivered');
  await assert.rejects(server.createOrder({ items: items(LIMITS.itemLines + 1) }), /400.*items: /);
  await assert.rejects(server.createVenue({ name: 'x'.repeat(LIMITS.nameLength + 1) }), /400.*name: /);
  await assert.rejects(
    server.dispatch('GET', `/dispatch/orders?limit=${LIMITS.pageSize + 1}`),
    /400.*limit: /,
  );

  const huge = await server.app
    .inject()
    .post('/auth/login')
    .payload({ login: 'x'.repeat(LIMITS.bodyBytes) });
  assert.deepEqual([huge.statusCode, huge.json().code], [413, 'too_large']);

  await times(LIMITS.reportsPerOrder, () => succeeding(courier.report(order)));
  assertInvalid(await courier.report(order), 'id');
  await times(LIMITS.stepsPerOrder, () => courier.step(order, 'at_venue'));
  assertInvalid(await courier.step(order, 'at_venue'), 'id');
  assert.equal(outcome(await courier.step(order, 'picked_up')), 'ok');
});

test("every reply carries the server's time, readable from any origin, and is not cached", async (t) => {
  const { server, order, calls, make } = await everyRoute(t);
  server.clock.advance(DAY);
  const earliest = server.clock.now();
  const unknown = ['/nothing', '/orders/%zz', `/orders/${'x'.repeat(200)}`].map((url) => ({
    method: 'GET',
    url,
  }));
  const replies = [(await watch(server, order)).reply];
  for (const call of [...finite(calls), ...unknown]) replies.push(await make(call), await make(call, null));

  for (const { headers } of replies) {
    assert.ok(headers['x-server-time'] >= earliest && headers['x-server-time'] <= server.clock.now());
    assert.equal(headers['cache-control'], 'no-store');
    assert.equal(headers['access-control-allow-origin'], '*');
    assert.match(headers['access-control-expose-headers'], /X-Server-Time/);
  }
});

test('the OpenAPI description covers every call, with its request and reply', async (t) => {
  const { calls, make } = await everyRoute(t);
  const { body } = await make({ method: 'GET', url: '/openapi.json' });

  for (const { name } of calls.filter(({ url }) => !/openapi|\*|\/ws$/.test(url))) {
    const [method, path] = name.split(' ');
    assert.ok(body.paths[path.replace(/:(\w+)/, '{$1}')][method.toLowerCase()].summary, name);
  }
  const { requestBody, responses } = body.paths['/orders/{id}/status'].post;
  assert.deepEqual(requestBody.content['application/json'].schema.properties.status.enum, STATUSES);
  assert.equal(responses[200].content['application/json'].schema.$ref, '#/components/schemas/Order');
  assert.deepEqual(
    body.paths['/orders'].get.parameters.map(({ name }) => name),
    ['scope', 'venueTypes', 'lat', 'lon', 'accuracy', 'positionAt'],
  );
  for (const [, name] of JSON.stringify(body).matchAll(/#\/components\/schemas\/(\w+)/g)) {
    assert.ok(body.components.schemas[name], name);
  }
});
