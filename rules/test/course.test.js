import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseNext, followReport, isHeldUp, NO_COURSE, steer } from '../index.js';
import { held, iso, MINUTE, spot, trip } from './road.js';

/** A courier at 0 on the road, with the orders in hand. Each thing that happens takes a minute. */
function courierWith(...orders) {
  const now = { ...trip, orders, from: { ...spot(0), at: 0 } };
  let course = steer(NO_COURSE, now);

  function happen(changes, decide = steer) {
    Object.assign(now, changes, { now: now.now + MINUTE });
    // As it would be after a restart.
    course = JSON.parse(JSON.stringify(decide(course, now)));
    assert.equal(steer(course, now), course, 'A course must hold still while nothing happens');
    return course.nextOrderId;
  }
  const change = (id, fields) =>
    happen({ orders: now.orders.map((order) => (order.id === id ? { ...order, ...fields } : order)) });

  return {
    next: () => course.nextOrderId,
    arrival: (id) => course.arrivals[id],
    rideTo: (units, fields) => happen({ from: { ...spot(units), at: now.now + MINUTE, ...fields } }),
    tap: (id, status) => change(id, { status, events: [{ at: iso(now.now / MINUTE + 1) }] }),
    take: (order) => happen({ orders: [...now.orders, order] }),
    end: (id) => happen({ orders: now.orders.filter((order) => order.id !== id) }),
    movePin: (id, units) => change(id, { guestLat: spot(units).lat }),
    choose: (id) => happen({}, () => chooseNext(course, id, now)),
    report: (orderId, minutesAgo = 0) =>
      happen({}, () => followReport(course, { orderId, at: now.now - minutesAgo * MINUTE }, now)),
  };
}

const carried = (id, guestAt, dueIn = 60) => held(id, 'picked_up', 0, guestAt, dueIn, -1);

function atDoorOfA(...others) {
  const courier = courierWith(carried('A', 4), ...others);
  courier.rideTo(4);
  courier.tap('A', 'at_guest');
  return courier;
}

test('the plan chooses the next stop again when the trip changes', () => {
  const courier = courierWith(carried('A', 4), carried('B', 8));
  assert.equal(courier.next(), 'A');
  assert.equal(courier.movePin('B', 2), 'B');
  assert.equal(courier.take(held('C', 'accepted', 1, 9, 60)), 'C');
  assert.equal(courier.end('C'), 'B');
});

test("the courier's choice outlasts other changes, until its stop is done or moved", () => {
  const courier = courierWith(carried('A', 4), held('B', 'accepted', 8, 20, 90));
  assert.equal(courier.choose('B'), 'B');
  assert.equal(courier.take(held('C', 'accepted', 1, 2, 5)), 'B');
  assert.equal(courier.tap('B', 'at_venue'), 'B');
  assert.notEqual(courier.tap('B', 'picked_up'), 'B');
  courier.choose('B');
  assert.equal(courier.movePin('B', 20.3), 'B');
  assert.notEqual(courier.movePin('B', 22), 'B');
});

test("confirming another order's arrival makes its stop the next", () => {
  assert.equal(courierWith(carried('A', 4), carried('B', 8)).tap('B', 'at_guest'), 'B');
});

test('an urgent order taken at a counter, or near a door, does not lead the courier away', () => {
  const urgent = held('C', 'accepted', 6, 7, 1);
  assert.equal(courierWith(held('A', 'at_venue', 0, -8, 60)).take(urgent), 'A');
  const nearDoor = courierWith(carried('A', 4));
  nearDoor.rideTo(3.7);
  assert.equal(nearDoor.take(urgent), 'A');
});

test('riding changes the next stop only when the courier is evidently going elsewhere', () => {
  const courier = courierWith(carried('A', -3), carried('B', 12));
  assert.equal(courier.rideTo(0.9), 'A');
  assert.equal(courier.rideTo(12, { coarse: true }), 'A');
  assert.equal(courier.rideTo(1.2), 'B');
});

test('a door on the way becomes the next stop 100 m from it, unless the courier chose the other', () => {
  const orders = [carried('far', 12, 14), carried('near', 4)];
  const led = courierWith(...orders);
  assert.deepEqual(
    [3, 3.6, 5.5].map((units) => led.rideTo(units)),
    ['far', 'near', 'far'],
  );
  const decided = courierWith(...orders);
  decided.choose('far');
  assert.equal(decided.rideTo(4), 'far');
});

test('a door is left over 250 m from both its pin and the tap, and passing it again does not reopen it', () => {
  const courier = courierWith(carried('A', 4));
  courier.rideTo(5.2);
  courier.tap('A', 'at_guest');
  assert.deepEqual(
    [5.2, 6.1, 3.1, 6.3, 4].map((units) => courier.rideTo(units)),
    ['A', 'A', 'A', null, null],
  );
});

test('a door is left for a neighbour 160 m away', () => {
  const courier = atDoorOfA(carried('B', 4.64));
  assert.equal(courier.rideTo(4.6), 'B');
  assert.equal(courier.end('B'), null);
});

test('going back reopens a door, and an earlier report no longer describes it', () => {
  const reported = { status: 'at_guest', reports: [{ reason: 'guest_unreachable', createdAt: iso(2) }] };
  const courier = atDoorOfA(carried('B', 12));
  assert.equal(isHeldUp(reported, courier.arrival('A')), true);
  assert.equal(courier.rideTo(7), 'B');
  assert.equal(courier.choose('A'), 'A');
  assert.equal(courier.arrival('A').door, 'returning');
  courier.rideTo(4.2);
  assert.equal(courier.arrival('A').door, 'here');
  assert.equal(isHeldUp(reported, courier.arrival('A')), false);
});

test('a pin moved by over 100 m makes a door that was left a stop again', () => {
  const courier = atDoorOfA();
  courier.rideTo(6);
  assert.equal(courier.movePin('A', 4.3), null);
  assert.equal(courier.movePin('A', 10), 'A');
  assert.equal(courier.arrival('A').door, 'moved');
});

test('a moved door that is passed on the way to a chosen stop is neither reached nor left', () => {
  const courier = atDoorOfA(carried('B', 20));
  courier.movePin('A', 10);
  courier.choose('B');
  courier.rideTo(10);
  courier.rideTo(20);
  assert.equal(courier.end('B'), 'A');
});

test('an arrival at the old address, or one tapped early, leaves the right door still to be reached', () => {
  const misled = courierWith(carried('A', 4));
  misled.movePin('A', 10);
  misled.rideTo(4);
  misled.tap('A', 'at_guest');
  const early = courierWith(carried('A', 10));
  early.tap('A', 'at_guest');
  early.rideTo(2);
  assert.deepEqual([misled.arrival('A').door, early.arrival('A').door], ['moved', 'moved']);
});

test("the server follows the phone's report: to another stop, to none, and back to a door", () => {
  const courier = atDoorOfA(carried('B', 12));
  assert.equal(courier.report('B'), 'B');
  assert.equal(courier.arrival('A').door, 'left');
  courier.rideTo(12);
  courier.end('B');
  assert.equal(courier.report('A'), 'A');
  assert.equal(courier.report(null), null);
});

test('a report from before an arrival, or from before its door was left, no longer counts', () => {
  const courier = atDoorOfA(carried('B', 12));
  assert.equal(courier.report('B', 2), 'A');
  courier.rideTo(7);
  assert.equal(courier.report('A', 2), 'B');
});
