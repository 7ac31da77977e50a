import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../common/time.js';
import { databaseIn, execute, reopen, savedWith } from '../support/storedFormats.js';

const DAYS = 'from=2027-01-01&to=2027-01-05';

async function upgrade(t, format, script) {
  const settings = await databaseIn(format);
  await execute(settings, script);
  const { server, courier } = await reopen(t, settings, savedWith(format, settings));
  const sessions = await server.dispatch('GET', `/dispatch/presence?${DAYS}`);
  const rows = await server.dispatch('GET', `/dispatch/earnings?${DAYS}`);
  const payroll = rows.find(({ presenceMinutes }) => presenceMinutes > 0);
  const ends = sessions.map(({ minutes, endedBy }) => [minutes, endedBy]);
  return { server, courier, ends, payroll };
}

function earlierSession(daysBefore, minutes) {
  const startedAt = Date.parse('2027-01-04T06:00:00Z') - daysBefore * DAY;
  return `insert into "presenceSessions" (id, "courierId", "startedAt", "endedAt")
    select 'of-${minutes}', id, ${startedAt}, ${startedAt + minutes * MINUTE} from couriers where "presenceId" is not null;`;
}

for (const [format, savedMinutes, amount] of [
  [1, 45, '6.50'],
  [2, 30, '9.50'],
  [3, 30, '9.50'],
]) {
  test(`format ${format} keeps its hours and pay, and its 16-hour sessions are unconfirmed`, async (t) => {
    const { ends, payroll } = await upgrade(t, format, earlierSession(2, 960) + earlierSession(1, 959));
    assert.deepEqual(ends.slice(0, 2), [
      [960, 'limit'],
      [959, null],
    ]);
    assert.deepEqual(
      [payroll.presenceMinutes, payroll.unconfirmedMinutes, payroll.amount],
      [960 + 959 + savedMinutes, 960, amount],
    );
  });
}

for (const format of [1, 2]) {
  test(`format ${format}'s phone has the duty and its push token, and its sign-out ends presence`, async (t) => {
    const { server, courier } = await upgrade(t, format, `update couriers set "pushToken" = 'kept'`);
    const me = await courier.get('/me');
    assert.deepEqual([me.isDutyPhone, me.courier.pushToken, me.presence.endedAt], [true, 'kept', null]);

    await courier.call('POST', '/auth/logout');
    const roster = await server.dispatch('GET', '/dispatch/couriers');
    const { presence, pushToken } = roster.find(({ id }) => id === me.courier.id);
    assert.deepEqual([presence, pushToken], [null, null]);
  });
}

test("format 3's duty stays where it was, and the spare's push token waits for it", async (t) => {
  const { courier: spare } = await upgrade(
    t,
    3,
    `update couriers set "pushToken" = 'spare',
    "pushTokenOwner" = (select "tokenHash" from "formerDutyPhones")`,
  );
  const before = await spare.get('/me');
  assert.deepEqual([before.isDutyPhone, before.courier.pushToken], [false, null]);
  await spare.call('POST', '/presence/start');
  assert.equal((await spare.get('/me')).courier.pushToken, 'spare');
});

test('a sign-out that was waiting for an order ends its session, and leaves the order in hand', async (t) => {
  const { server, ends } = await upgrade(
    t,
    3,
    `update couriers set "dutySignedOutAt" = "presenceStartedAt" + ${20 * MINUTE}`,
  );
  const [{ presence, heldOrderIds }] = await server.dispatch('GET', '/dispatch/couriers');
  assert.deepEqual([ends, presence, heldOrderIds.length], [[[20, 'sign_out']], null, 1]);
});

test('a position that was kept off duty is forgotten', async (t) => {
  const { server } = await upgrade(
    t,
    1,
    `update orders set status = 'cancelled', "endedAt" = "createdAt" where "endedAt" is null;
    update couriers set "presenceId" = null, "presenceStartedAt" = null, lat = 60.2, lon = 24.9`,
  );
  const places = await server.service.db
    .selectFrom('couriers')
    .select(['lat', 'fixLat'])
    .distinct()
    .execute();
  assert.deepEqual(places, [{ lat: null, fixLat: null }]);
});
