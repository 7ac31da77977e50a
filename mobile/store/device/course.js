import { afterRiding, chooseNext, findNearbyStop, isActive, steer } from '@courier-delivery/rules';
import { dequal } from 'dequal';
import { selectActiveOrders, selectOrder } from '../state/orderSelectors.js';
import { selectEntries } from '../state/outbox.js';
import { overlay } from '../state/overlay.js';
import { courseChanged, nearbyChanged, selectCourse, selectPace } from '../state/trip.js';
import { recentFix } from './position.js';

/** The trip as the rules of a course take it. */
export const tripNow = () => (dispatch, getState, runtime) => ({
  orders: selectActiveOrders(getState()),
  from: dispatch(recentFix()),
  now: runtime.clock.now(),
  pace: selectPace(getState()),
});

/** Brings the next stop in line with the orders in hand, and notes any other stop at which the courier is. */
export const updateCourse = () => (dispatch, getState) => {
  const trip = dispatch(tripNow());
  const course = afterRiding(steer(selectCourse(getState()), trip), trip);
  if (course !== getState().trip.course) dispatch(courseChanged(course));
  const nearby = findNearbyStop(getState().trip.nearby, course, trip);
  if (!dequal(nearby, getState().trip.nearby)) dispatch(nearbyChanged(nearby));
};

/** The course once these steps are in the outbox, and the courier has chosen the stop of `chosenId`, if any. */
export const courseAfterSteps = (steps, chosenId) => (dispatch, getState) => {
  const state = getState();
  const orders = selectActiveOrders(state).map(({ id }) => {
    const ownSteps = steps.filter((step) => step.orderId === id);
    return overlay(state.orders.byId[id], [...selectEntries(state, id), ...ownSteps]);
  });
  const trip = { ...dispatch(tripNow()), orders: orders.filter((order) => isActive(order.status)) };
  return chosenId ? chooseNext(selectCourse(state), chosenId, trip) : steer(selectCourse(state), trip);
};

/** Whose stop will be next if the server grants this order. */
export const nextOrderIdAfterTake = (orderId) => (dispatch, getState, runtime) => {
  const offer = selectOrder(getState(), orderId);
  if (!offer) return undefined;
  const event = { status: 'accepted', at: new Date(runtime.clock.now()).toISOString() };
  const taken = { ...offer, status: 'accepted', events: [event] };
  const trip = dispatch(tripNow());
  return steer(selectCourse(getState()), { ...trip, orders: [...trip.orders, taken] }).nextOrderId;
};
