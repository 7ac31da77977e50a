import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../common/time.js';
import { offDuty, onDuty } from '../support/courier.js';
import { assertInvalid, cancel, scene, serverFor } from '../support/setup.js';

const earnings = (courier, from, to) => courier.get(`/earnings?from=${from}&to=${to}`);
const column = (days, field) => days.map((day) => day[field]);

async function sceneAt(t, time, settings) {
  let now = Date.parse(time);
  const clock = { now: () => now, advance: (ms) => (now += ms) };
  return scene(t, null, { clock, settings: { timeZone: 'Europe/Helsinki', ...settings } });
}

test('a session that crosses midnight is split so that its days add up to its minutes', async (t) => {
  const { server, courier } = await sceneAt(t, '2027-01-04T23:29:20+02:00');
  server.clock.advance(61 * MINUTE + 20 * SECOND);
  const whileOpen = await earnings(courier, '2027-01-03', '2027-01-06');
  const { minutes } = (await courier.call('POST', '/presence/stop')).body;
  server.clock.advance(DAY);

  assert.equal(minutes, 61);
  assert.deepEqual(column(whileOpen, 'date'), ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06']);
  assert.deepEqual(column(whileOpen, 'presenceMinutes'), [0, 30, 31, 0]);
  assert.deepEqual(await earnings(courier, '2027-01-03', '2027-01-06'), whileOpen);
  assert.deepEqual(await earnings(courier, '2027-01-05', '2027-01-05'), [whileOpen[2]]);
});

const CLOCK_CHANGES = [
  ['a 23-hour day', 'Europe/Helsinki', '2027-03-28T22:00:00+03:00', ['2027-03-28', '2027-03-29']],
  ['a 25-hour day', 'Europe/Helsinki', '2027-10-31T22:00:00+02:00', ['2027-10-31', '2027-11-01']],
  ['a day with no midnight', 'America/Santiago', '2027-09-04T22:00:00-04:00', ['2027-09-04', '2027-09-05']],
];
for (const [name, timeZone, start, dates] of CLOCK_CHANGES) {
  test(`hours fall on the right side of ${name}`, async (t) => {
    const { server, courier } = await sceneAt(t, start, { timeZone });
    server.clock.advance(5 * HOUR);
    assert.deepEqual(column(await earnings(courier, ...dates), 'presenceMinutes'), [120, 180]);
  });
}

test('pay falls on the day of the Delivered tap, and a cancelled order pays nothing', async (t) => {
  const { server, courier, order } = await sceneAt(t, '2027-01-04T23:40:00+02:00');
  await courier.bringTo(await server.createOrder({ payout: '4.35' }), 'delivered');
  await cancel(server, await courier.bringTo(await server.createOrder(), 'at_guest'));
  await courier.bringTo(order, 'at_guest');
  server.clock.advance(HOUR);
  await courier.step(order, 'delivered', { at: '2027-01-04T23:59:59+02:00' });

  assert.deepEqual(await earnings(courier, '2027-01-04', '2027-01-05'), [
    {
      date: '2027-01-04',
      deliveries: 2,
      presenceMinutes: 20,
      amount: '10.85',
      settled: '0.00',
      currency: 'EUR',
    },
    {
      date: '2027-01-05',
      deliveries: 0,
      presenceMinutes: 40,
      amount: '0.00',
      settled: '0.00',
      currency: 'EUR',
    },
  ]);
});

test('a currency with no decimals has none', async (t) => {
  const server = await serverFor(t, { settings: { currency: 'JPY' } });
  server.clock.set(Date.parse('2027-01-04T12:00:00Z'));
  const courier = await onDuty(server);
  await courier.bringTo(await server.createOrder({ payout: '650.00' }), 'delivered');

  assert.deepEqual(column(await earnings(courier, '2027-01-04', '2027-01-05'), 'amount'), ['650', '0']);
  await assert.rejects(server.createOrder({ payout: '6.50' }), /payout: JPY has 0 decimal places/);
});

test('a range of earnings must be real dates, in order, within a year', async (t) => {
  const { courier } = await scene(t);
  assert.equal((await earnings(courier, '2028-01-01', '2028-12-31')).length, 366);
  assertInvalid(await courier.call('GET', '/earnings?from=2028-01-01&to=2029-01-01'), 'to');
  assertInvalid(await courier.call('GET', '/earnings?from=2027-01-02&to=2027-01-01'), 'to');
  assertInvalid(await courier.call('GET', '/earnings?from=2027-02-30&to=2027-03-01'), 'from');
  assertInvalid(await courier.call('GET', '/shifts?month=2027-13'), 'month');
});

test("a month lists the courier's own shifts that overlap it in the service's time zone", async (t) => {
  const { server, courier } = await sceneAt(t, '2027-01-04T12:00:00Z');
  const publish = (startAt, endAt, courierId = courier.id) =>
    server.dispatch('POST', '/dispatch/shifts', { courierId, startAt, endAt, zoneId: 'centre' });
  const january = await publish('2027-01-31T18:00+02:00', '2027-02-01T00:00+0200');
  const both = await publish('2027-01-31T21:00:00Z', '2027-02-01T03:00:00Z');
  const february = await publish('2027-01-31T22:00:00Z', '2027-01-31T23:00:00Z');
  await publish('2027-01-10T08:00:00Z', '2027-01-10T16:00:00Z', (await offDuty(server)).id);

  assert.equal(january.endAt, '2027-01-31T22:00:00.000Z');
  assert.deepEqual(await courier.get('/shifts?month=2027-01'), [january, both]);
  await server.dispatch('DELETE', `/dispatch/shifts/${both.id}`);
  assert.deepEqual(await courier.get('/shifts?month=2027-02'), [february]);
  assert.deepEqual(await courier.get('/shifts?month=2027-12'), []);
  await assert.rejects(publish(january.endAt, january.startAt), /endAt: must be after startAt/);
  await assert.rejects(publish(january.startAt, '2027-03-01T00:00:00Z'), /endAt: must be within 24 hours/);
  await assert.rejects(publish('2027-01-31 18:00', january.endAt), /startAt: must be a time such as/);
});
