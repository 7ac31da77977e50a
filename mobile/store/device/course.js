import { chooseNext, isActive, steer } from '@courier-delivery/rules';
import { selectActiveOrders, selectOrder } from '../state/orderSelectors.js';
import { selectEntries } from '../state/outbox.js';
import { overlay } from '../state/overlay.js';
import { courseChanged, selectCourse, selectPace } from '../state/trip.js';
import { recentFix } from './position.js';

/** The trip as the rules of a course take it. */
const tripNow = () => (dispatch, getState, runtime) => ({
  orders: selectActiveOrders(getState()),
  from: dispatch(recentFix()),
  now: runtime.clock.now(),
  pace: selectPace(getState()),
});

const changeCourse = (change) => (dispatch, getState) => {
  const course = change(selectCourse(getState()), dispatch(tripNow()));
  if (course !== getState().trip.course) dispatch(courseChanged(course));
};

/** Brings the next stop in line with the orders in hand and the newest fix. */
export const updateCourse = () => changeCourse(steer);

/** The courier overrules the plan. Choosing a door that they have left takes them back to it. */
export const chooseNextStop = (orderId) => changeCourse((course, trip) => chooseNext(course, orderId, trip));

const nextOrderIdAmong = (orders) => (dispatch, getState) =>
  steer(selectCourse(getState()), { ...dispatch(tripNow()), orders }).nextOrderId;

/** Whose stop will be next once these steps are in the outbox. */
export const nextOrderIdAfterSteps = (steps) => (dispatch, getState) => {
  const state = getState();
  const orders = selectActiveOrders(state).map(({ id }) => {
    const ownSteps = steps.filter((step) => step.orderId === id);
    return overlay(state.orders.byId[id], [...selectEntries(state, id), ...ownSteps]);
  });
  return dispatch(nextOrderIdAmong(orders.filter((order) => isActive(order.status))));
};

/** Whose stop will be next if the server grants this order. */
export const nextOrderIdAfterTake = (orderId) => (dispatch, getState, runtime) => {
  const offer = selectOrder(getState(), orderId);
  if (!offer) return undefined;
  const event = { status: 'accepted', at: new Date(runtime.clock.now()).toISOString() };
  const taken = { ...offer, status: 'accepted', events: [event] };
  return dispatch(nextOrderIdAmong([...selectActiveOrders(getState()), taken]));
};
