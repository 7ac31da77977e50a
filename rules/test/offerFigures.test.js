import assert from 'node:assert/strict';
import { test } from 'node:test';
import { directionToGuest, offerFigures } from '../index.js';
import { offer, spot } from './road.js';

const points = [spot(0), spot(2), spot(8)].map(({ lat, lon }) => [lat, lon]);
/** As the server measured it along streets, for a courier at 0. */
const routed = {
  ...offer('A', 2, 8, 19),
  payout: '6.30',
  toVenueMeters: 600,
  toGuestMeters: 1500,
  estimated: false,
  legs: { points, meters: [1500, 600, 2100] },
};
const figures = { toVenueMeters: 600, toGuestMeters: 1500, estimated: false, pay: 6.3, payPerKm: 3 };

function toVenue(order, from) {
  const { toVenueMeters, estimated } = offerFigures(order, from);
  return [toVenueMeters, estimated ? 'estimated' : 'routed'];
}

test("an offer's figures are the server's, and pay per km counts the ride to the venue too", () => {
  assert.deepEqual(offerFigures(routed, spot(0)), figures);
});

test('with no position there is no figure that depends on it', () => {
  assert.deepEqual(offerFigures(routed, null), { ...figures, toVenueMeters: null, payPerKm: null });
});

test('the ride to the venue follows the courier, and far from where it was measured it is an estimate', () => {
  assert.deepEqual(toVenue(routed, spot(0.5)), [450, 'routed']);
  assert.deepEqual(toVenue(routed, spot(2)), [0, 'estimated']);
  assert.deepEqual(toVenue(routed, spot(-16)), [6247, 'estimated']);
  assert.deepEqual(toVenue(routed, { ...spot(0), coarse: true }), [600, 'estimated']);
});

test('an order that was measured with no position, or with no map, has a distance as soon as there is a fix', () => {
  const legs = { points: [null, ...points.slice(1)], meters: [1500] };
  assert.deepEqual(toVenue({ ...routed, toVenueMeters: null, legs }, spot(0)), [700, 'estimated']);
  assert.deepEqual(toVenue({ ...routed, estimated: true, legs: {} }, spot(1)), [350, 'estimated']);
});

test('the direction to the guest is the nearest of eight, where a degree of longitude is short too', () => {
  const venue = { lat: 60, lon: 25 };
  const towards = ([north, east]) => directionToGuest({ venue, guestLat: 60 + north, guestLon: 25 + east });
  const aroundTheVenue = [
    [0.01, 0.006],
    [0.01, 0.02],
    [0, 0.01],
    [-0.01, 0.02],
    [-0.01, -0.001],
    [-0.01, -0.02],
    [0, -0.01],
    [0.01, -0.02],
  ];
  assert.equal(
    aroundTheVenue.map(towards).join(' '),
    'north northEast east southEast south southWest west northWest',
  );
});
