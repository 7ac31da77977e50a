import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WRONG_KEYS_PER_MINUTE } from '../../accounts/throttle.js';
import { DAY, HOUR } from '../../common/time.js';
import { SOCKETS_PER_COURIER, SOCKETS_PER_SESSION } from '../../live/connections.js';
import { send } from '../support/client.js';
import { connect } from '../support/listeners.js';
import { assertRefused, outcome, scene, serverFor, statuses, times } from '../support/setup.js';

const logIn = (server, body, headers) => send(server.url, 'POST', '/auth/login', { body, headers });

async function guess(server, login, count, headers) {
  const replies = [];
  while (replies.length < count) replies.push(await logIn(server, { login, password: 'wrong' }, headers));
  return replies;
}

test('signing in gives a token, the courier, their presence and the service', async (t) => {
  const server = await serverFor(t, { settings: { timeZone: 'Europe/Helsinki' } });
  const { password, ...courier } = await server.createCourier();
  const { token, ...me } = (await logIn(server, { login: courier.login, password })).body;

  assert.deepEqual(me, {
    courier,
    presence: null,
    presenceEndedBy: null,
    isDutyPhone: true,
    service: {
      timeZone: 'Europe/Helsinki',
      currency: 'EUR',
      offerRadiusKm: 5,
      dispatchPhone: null,
      pace: server.service.learned.paceOf(courier.id),
      mapCredit: null,
      demoArea: null,
    },
  });
  assert.deepEqual((await server.callWith(token)('GET', '/me')).body, me);
});

test("a login ignores case and surrounding spaces, and a password doesn't", async (t) => {
  const server = await serverFor(t);
  await server.createCourier({ login: 'Päivi', password: 'Secret 1' });

  assert.equal((await logIn(server, { login: '  pÄIVI ', password: 'Secret 1' })).status, 200);
  for (const password of ['secret 1', 'Secret 1 ']) {
    assertRefused(await logIn(server, { login: 'Päivi', password }), 401, 'unauthorized');
  }
  await assert.rejects(server.createCourier({ login: 'PÄIVI' }), /409.*duplicate/);
});

test('an inactive account is revealed only by the right password, and gets no token', async (t) => {
  const server = await serverFor(t);
  const { login, password } = await server.createCourier({ active: false });

  assertRefused(await logIn(server, { login, password: 'wrong' }), 401, 'unauthorized');
  const { body } = await logIn(server, { login, password });
  assert.deepEqual([body.token, body.courier.active], [null, false]);
});

test('neither passwords nor session tokens are stored as they are', async (t) => {
  const { server, courier } = await scene(t);
  const tables = ['couriers', 'sessions'].map((table) =>
    server.service.db.selectFrom(table).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(tables));

  assert.match(stored, /\$argon2id\$/);
  assert.ok(!stored.includes(courier.password) && !stored.includes(courier.token));
});

test('a session expires after 30 days', async (t) => {
  const { server, courier } = await scene(t);
  server.clock.advance(30 * DAY - HOUR);
  assert.equal((await courier.call('GET', '/me')).status, 200);
  server.clock.advance(HOUR);
  assertRefused(await courier.call('GET', '/me'), 401, 'unauthorized');
});

test('signing out ends only that session, clears the push token and turns presence off', async (t) => {
  const { server, courier } = await scene(t);
  const otherPhone = await server.signIn(courier);
  assert.equal((await courier.call('PATCH', '/me', { pushToken: 'abc' })).body.courier.pushToken, 'abc');

  await courier.call('POST', '/auth/logout');

  assertRefused(await courier.call('GET', '/me'), 401, 'unauthorized');
  const { body } = await otherPhone.call('GET', '/me');
  assert.deepEqual([body.courier.pushToken, body.presence], [null, null]);
});

test('deactivating ends sessions and presence, and names the orders still held', async (t) => {
  const { server, courier, order } = await scene(t, 'picked_up');
  const path = `/dispatch/couriers/${courier.id}`;

  assert.deepEqual((await server.dispatch('PATCH', path, { active: false })).heldOrderIds, [order.id]);
  const refusal = async () => {
    const { status, body } = await courier.call('GET', '/me');
    return [status, body.code, body.reason];
  };
  assert.deepEqual(await refusal(), [401, 'unauthorized', 'inactive']);

  await server.dispatch('PATCH', path, { active: true });
  assert.deepEqual(await refusal(), [401, 'unauthorized', undefined]);
  assert.equal((await logIn(server, courier)).body.presence, null);
});

test('a new password signs the courier out, and the old one stops working', async (t) => {
  const { server, courier } = await scene(t);
  await server.dispatch('PATCH', `/dispatch/couriers/${courier.id}`, { password: 'a new one' });

  assertRefused(await courier.call('GET', '/me'), 401, 'unauthorized');
  assertRefused(await logIn(server, courier), 401, 'unauthorized');
  assert.equal((await logIn(server, { ...courier, password: 'a new one' })).status, 200);
});

test('only a session that a new password ended is told so', async (t) => {
  const { server, courier } = await scene(t);
  const whyEnded = async (phone) => (await phone.call('GET', '/me')).body.endedBecause;
  await server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`);
  const second = await server.signIn(courier);
  await server.dispatch('PATCH', `/dispatch/couriers/${courier.id}`, { password: 'a new one' });
  assert.deepEqual([await whyEnded(courier), await whyEnded(second)], [undefined, 'password_changed']);
});

test('a new password lifts a lockout', async (t) => {
  const server = await serverFor(t);
  const courier = await server.createCourier();
  await guess(server, courier.login, 11);
  assertRefused(await logIn(server, courier), 429, 'rate_limited');
  await server.dispatch('PATCH', `/dispatch/couriers/${courier.id}`, { password: 'a new one' });
  assert.equal((await logIn(server, { ...courier, password: 'a new one' })).status, 200);
});

test('guessing is throttled alike for real and unknown logins, and the rest of the depot gets in', async (t) => {
  const server = await serverFor(t);
  const [target, colleague] = await times(2, () => server.createCourier());

  for (const login of [target.login, 'nobody']) {
    const replies = await guess(server, login, 11);
    assert.deepEqual(replies.map(outcome), [...Array(10).fill('unauthorized'), 'rate_limited']);
    assert.deepEqual(replies[0].body, { code: 'unauthorized', message: 'Login or password incorrect' });
    assert.ok(replies[10].headers['retry-after'] > 0);
  }
  assertRefused(await logIn(server, { ...target, login: target.login.toUpperCase() }), 429, 'rate_limited');
  assert.deepEqual(statuses(await times(30, () => logIn(server, colleague))), Array(30).fill(200));
});

test('guesses sent together get no more answers than guesses sent in turn', async (t) => {
  const server = await serverFor(t);
  const { login } = await server.createCourier();
  const replies = await times(40, () => logIn(server, { login, password: 'wrong' }));
  assert.equal(replies.filter(({ status }) => status === 401).length, 10);
});

test('a forwarded address counts only when its proxy is trusted', async (t) => {
  const expectations = [
    [false, 'rate_limited'],
    [['10.9.9.9'], 'rate_limited'],
    [['127.0.0.1'], 'ok'],
  ];
  for (const [trustProxy, expected] of expectations) {
    const server = await serverFor(t, { settings: { trustProxy } });
    const courier = await server.createCourier();
    await guess(server, courier.login, 10, { 'x-forwarded-for': '192.0.2.1' });
    assert.equal(outcome(await logIn(server, courier, { 'x-forwarded-for': '192.0.2.2' })), expected);
  }
});

test('wrong dispatch keys are throttled and logged, and the right one is never locked out', async (t) => {
  const lines = [];
  const logStream = { write: (line) => lines.push(JSON.parse(line)) };
  const server = await serverFor(t, { logStream, settings: { logLevel: 'warn' } });
  const replies = [];
  while (replies.length < WRONG_KEYS_PER_MINUTE + 20) {
    replies.push(await server.callWith(`guess-${replies.length}`)('GET', '/dispatch/couriers'));
  }

  assert.deepEqual(statuses(replies), [...Array(WRONG_KEYS_PER_MINUTE).fill(401), ...Array(20).fill(429)]);
  assert.deepEqual(await server.dispatch('GET', '/dispatch/couriers'), []);
  assert.deepEqual(
    lines.map(({ msg, req }) => `${msg} from ${req.address}`),
    ['wrong dispatch key from 127.0.0.1', 'too many wrong dispatch keys from 127.0.0.1'],
  );
  assert.doesNotMatch(JSON.stringify(lines), /guess-/);
});

test("a session's sockets are bounded, and so are a courier's: the oldest gives way", async (t) => {
  const { server, courier } = await scene(t);
  const otherPhone = await connect(server, await server.signIn(courier));
  const oldest = await connect(server, courier);
  const newer = await times(SOCKETS_PER_SESSION, () => connect(server, courier));
  assert.equal(await oldest.closed, 1013);
  otherPhone.say({ type: 'ping' });
  await otherPhone.next('pong');

  await times(SOCKETS_PER_COURIER - SOCKETS_PER_SESSION, async () =>
    connect(server, await server.signIn(courier)),
  );
  assert.equal(await otherPhone.closed, 1013);
  newer.forEach(({ say }) => say({ type: 'ping' }));
  await Promise.all(newer.map(({ next }) => next('pong')));
});

test("the socket's ready and pong give the server's time", async (t) => {
  const clock = { now: () => 1_800_000_000_000 };
  const { server, courier } = await scene(t, null, { clock });
  const { say, next, received } = await connect(server, courier);
  say({ type: 'ping' });
  await next('pong');
  assert.deepEqual(
    received,
    ['ready', 'pong'].map((type) => ({ type, serverTime: clock.now() })),
  );
});
