import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { HOUR } from '../../common/time.js';
import { onDuty } from '../support/courier.js';
import { connect } from '../support/listeners.js';
import { assertInvalid, assertRefused, ids } from '../support/setup.js';
import { minute, twoPhones } from '../support/twoPhones.js';

const patch = (server, { id }, times) =>
  server.callWith(server.dispatchKey)('PATCH', `/dispatch/presence/${id}`, times);

async function payroll(server, from = '2027-01-04') {
  const [row] = await server.dispatch('GET', `/dispatch/earnings?from=${from}&to=2027-01-06`);
  return [row.presenceMinutes, row.unconfirmedMinutes];
}

/** From 06:00: an hour that was turned off, a session forgotten from 08:00 to midnight, and one open since 02:00. */
async function threeSessions(t) {
  const story = await twoPhones(t);
  for (const [change, hours] of [
    ['stop', 1],
    ['start', 1],
    ['start', 18],
  ]) {
    story.clock.advance(hours * HOUR);
    await story.courier.call('POST', `/presence/${change}`);
  }
  story.clock.advance(HOUR);
  const [turnedOff, forgotten, open] = await story.sessions();
  return { ...story, turnedOff, forgotten, open };
}

test('dispatch lists the sessions that overlap some days, with what ended each', async (t) => {
  const { server, courier, sessions, turnedOff, forgotten, open } = await threeSessions(t);
  assert.deepEqual(turnedOff, {
    id: turnedOff.id,
    courierId: courier.id,
    startedAt: minute(0),
    endedAt: minute(60),
    minutes: 60,
    endedBy: 'courier',
  });
  assert.deepEqual([forgotten.minutes, forgotten.endedBy], [960, 'limit']);
  assert.deepEqual([open.endedAt, open.minutes, open.endedBy], [null, 60, null]);

  const onDay = (day) => server.dispatch('GET', `/dispatch/presence?from=${day}&to=${day}`);
  assert.deepEqual(await onDay('2027-01-04'), [turnedOff, forgotten]);
  assert.deepEqual(await onDay('2027-01-05'), [open]);
  assert.deepEqual(await onDay('2027-01-06'), []);

  const colleague = await onDuty(server);
  assert.deepEqual(await sessions(`courierId=${courier.id}`), [turnedOff, forgotten, open]);
  assert.deepEqual(await sessions(`limit=2&after=${turnedOff.id}`), [forgotten, open]);
  assert.deepEqual(ids(await sessions(`after=${open.id}`)), [(await colleague.get('/me')).presence.id]);
  await assert.rejects(sessions('after=nothing'), /after: must be the id of an entry/);
});

test('a session that ran to the limit is unconfirmed until dispatch corrects or confirms it', async (t) => {
  const { server, forgotten } = await threeSessions(t);
  assert.deepEqual(await payroll(server), [1080, 960]);
  assert.deepEqual(await payroll(server, '2027-01-05'), [60, 0]);

  assert.deepEqual((await patch(server, forgotten, forgotten)).body, { ...forgotten, endedBy: 'dispatch' });
  assert.deepEqual(await payroll(server), [1080, 0]);
  await patch(server, forgotten, { startedAt: minute(60), endedAt: minute(540) });
  assert.deepEqual(await payroll(server), [600, 0]);
});

test('the limit counts before it has been stored, and the courier is told of it', async (t) => {
  const { server, clock, courier, sessions } = await twoPhones(t, null, { housekeepingMs: HOUR });
  clock.advance(17 * HOUR);
  const [forgotten] = await sessions();
  assert.deepEqual([forgotten.endedBy, await payroll(server)], ['limit', [960, 960]]);
  assert.equal((await courier.get('/me')).presenceEndedBy, 'limit');

  assert.equal((await patch(server, forgotten, {})).body.minutes, 960);
  assert.equal((await courier.get('/me')).presenceEndedBy, 'dispatch');
});

test('an end given to an open session turns presence off, and its phone hears', async (t) => {
  const { server, courier, open, duty } = await threeSessions(t);
  const socket = await connect(server, courier);
  assertInvalid(await patch(server, open, {}), 'endedAt');
  await patch(server, open, { endedAt: minute(1210) });
  await socket.next('resync');
  assert.deepEqual(await duty(), ['off', 1030]);
});

test("a correction can't overlap, reach into the future, run backwards or pass 16 hours", async (t) => {
  const { server, sessions, turnedOff, forgotten, open } = await threeSessions(t);
  for (const [session, times, field, problem] of [
    [turnedOff, { endedAt: minute(121) }, 'endedAt', /overlap the one that began at 2027-01-04T08:00/],
    [forgotten, { startedAt: minute(59), endedAt: minute(500) }, 'startedAt', /overlap/],
    [forgotten, { startedAt: minute(600), endedAt: minute(1201) }, 'endedAt', /overlap/],
    [open, { endedAt: minute(1261) }, 'endedAt', /future/],
    [turnedOff, { startedAt: minute(61) }, 'startedAt', /before it starts/],
    [forgotten, { endedAt: minute(1081) }, 'endedAt', /at most 16 hours/],
    [forgotten, { endAt: minute(500) }, 'endAt', /is not one of startedAt, endedAt/],
  ]) {
    const reply = await patch(server, session, times);
    assertInvalid(reply, field);
    assert.match(reply.body.message, problem);
  }
  assertRefused(await patch(server, { id: 'nothing' }, {}), 404, 'not_found');
  assert.deepEqual(await sessions(), [turnedOff, forgotten, open]);
});

test('the pay run in docs/hours.md leaves nothing unconfirmed', async (t) => {
  const { server, courier } = await threeSessions(t);
  const page = readFileSync(new URL('../../../docs/hours.md', import.meta.url), 'utf8');
  const commands = [...page.matchAll(/^```bash\n(.*?)^```/gms)].map(([, block]) => block).join('\n');
  const env = { PATH: process.env.PATH, API: server.url, DISPATCH_KEY: server.dispatchKey };

  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', commands], { env });

  assert.deepEqual(await payroll(server), [600, 0]);
  assert.ok(stdout.includes(`${courier.login} 960`), stdout);
});
