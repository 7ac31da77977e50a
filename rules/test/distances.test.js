import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimateRideMeters, guestPoint, metersBetween, pairsAmong, rideMetersAmong } from '../index.js';

const at = (north, east = 0) => ({ lat: 60 + north / 1000, lon: 25 + east / 1000 });
const [COURIER, VENUE, GUEST, STOP] = [at(0), at(10), at(20), at(15, 10)];

/** An order whose legs give each ride the metres that `measure` says. */
function orderWith(measure, points = [COURIER, VENUE, GUEST, STOP]) {
  const legs = {
    points: points.map((point) => point && [point.lat, point.lon]),
    meters: pairsAmong(points).map((pair, index) => measure(...pair, index)),
  };
  return { venue: VENUE, guestLat: GUEST.lat, guestLon: GUEST.lon, legs };
}
const twiceStraight = (from, to) => 2 * metersBetween(from, to);

test('each measured ride is given as it is, and each way apart', () => {
  const rideMeters = rideMetersAmong([orderWith((from, to, index) => 5000 + index)]);
  pairsAmong([COURIER, VENUE, GUEST, STOP]).forEach(([from, to], index) =>
    assert.equal(rideMeters({ ...from }, { ...to }), 5000 + index),
  );
  assert.equal(rideMeters(VENUE, { ...VENUE }), 0);
});

test('a ride that was not measured, is off the map, or ends at a corrected address is estimated', () => {
  const corrected = { ...orderWith(twiceStraight), guestLat: at(21).lat };
  const cases = [
    [{ ...corrected, legs: undefined }, COURIER, VENUE],
    [{ ...corrected, legs: {} }, COURIER, VENUE],
    [orderWith(() => null), COURIER, VENUE],
    [orderWith(twiceStraight, [null, VENUE, GUEST]), COURIER, VENUE],
    [corrected, VENUE, guestPoint(corrected)],
    [corrected, guestPoint(corrected), VENUE],
  ];
  for (const [order, from, to] of cases) {
    assert.equal(rideMetersAmong([order])(from, to), estimateRideMeters(from, to));
  }
});

test('a courier who has ridden part of the way has that share left, by the nearest measurement', () => {
  const older = orderWith(() => 9000, [at(-30), VENUE, GUEST]);
  const rideMeters = rideMetersAmong([older, orderWith(twiceStraight)]);
  assert.ok(Math.abs(rideMeters(at(4), VENUE) - 0.6 * twiceStraight(COURIER, VENUE)) < 0.01);
});

test('a courier who has just left a stop rides on from there, and not from where they were measured', () => {
  const rideMeters = rideMetersAmong([orderWith((from) => (from === VENUE ? 5000 : 1000))]);
  assert.ok(Math.abs(rideMeters(at(11), GUEST) - 0.9 * 5000) < 0.01);
});

test('a long way round from just beside the venue does not grow as the courier rides off', () => {
  const rideMeters = rideMetersAmong([orderWith(() => 400, [at(9.9), VENUE, GUEST])]);
  const anywhere = fc.tuple(fc.integer({ min: -50, max: 50 }), fc.integer({ min: -50, max: 50 }));
  const property = fc.property(anywhere, (place) => {
    const [from, meters] = [at(...place), rideMeters(at(...place), VENUE)];
    return meters >= metersBetween(from, VENUE) && meters <= estimateRideMeters(from, VENUE) + 400;
  });
  fc.assert(property, { seed: 1 });
});
