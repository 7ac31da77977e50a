import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onDuty } from '../support/courier.js';
import { dumpDatabase, everyRoute, finite } from '../support/everyRoute.js';
import { connect, watch } from '../support/listeners.js';
import { lookUp, outcome, temporaryFolder } from '../support/setup.js';

test('only these routes are open to anyone', async (t) => {
  const { calls } = await everyRoute(t, { settings: { webDir: temporaryFolder() } });
  assert.deepEqual(
    calls
      .filter(({ guard }) => guard === 'public')
      .map(({ name }) => name)
      .sort(),
    [
      'GET /*',
      'GET /health',
      'GET /openapi.json',
      'GET /t/:token',
      'GET /track/:token',
      'GET /track/:token/events',
      'GET /ws',
      'POST /auth/login',
    ],
  );
  calls.forEach(({ url, guard }) => assert.equal(guard === 'dispatch', url.startsWith('/dispatch/')));
});

test("every other route refuses no token, a made-up one and the other side's", async (t) => {
  const { server, courier, order, calls, make } = await everyRoute(t);
  const otherSide = { courier: server.dispatchKey, dispatch: courier.token };
  const before = await dumpDatabase(server);

  for (const call of calls.filter(({ guard }) => guard !== 'public')) {
    for (const token of [null, 'made-up', order.trackingToken, otherSide[call.guard]]) {
      assert.equal(outcome(await make(call, token)), 'unauthorized', call.name);
    }
  }
  assert.deepEqual(await dumpDatabase(server), before);
});

test("another courier can neither see nor change a courier's order or report", async (t) => {
  const { server, courier, order, calls, make } = await everyRoute(t);
  const stranger = await onDuty(server);
  const before = await lookUp(server, order);

  for (const call of calls.filter(({ guard, name }) => guard === 'courier' && name !== 'POST /auth/logout')) {
    const reply = await make(call, stranger.token);
    const onTheirs = call.name.endsWith('/take') ? 'already_taken' : 'not_found';
    assert.equal(outcome(reply), call.name.includes(':id') ? onTheirs : 'ok', call.name);
    assert.doesNotMatch(
      JSON.stringify(reply.body),
      new RegExp(`${courier.id}|${order.id}|${order.guestAddress}`),
    );
  }
  assert.deepEqual(await lookUp(server, order), before);
});

test('logs hold no passwords, tokens, query strings or guest details, even when calls fail', async (t) => {
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const { server, courier, order, calls, make } = await everyRoute(t, {
    logStream,
    settings: { logLevel: 'debug' },
  });
  await connect(server, courier);
  await watch(server, order);
  const unknown = [`/track/${order.trackingToken}/nothing`, `/t/${order.trackingToken}%zz`].map((url) => ({
    method: 'GET',
    url,
  }));
  const all = [...finite(calls), ...unknown];
  for (const call of all) await make(call);
  await server.service.db.schema.alterTable('orders').renameTo('lost').execute();
  for (const call of all) await make(call);

  assert.match(log, /"route":"\/track\/:token".*request failed/);
  const { trackingToken, guestAddress, guestLabel, guestNote } = order;
  const secrets = [courier.password, courier.token, server.dispatchKey, 'push-token', 'scope=', 'lat='];
  for (const secret of [...secrets, trackingToken, guestAddress, guestLabel, guestNote]) {
    assert.ok(!log.includes(secret), `the log holds ${secret}`);
  }
});
