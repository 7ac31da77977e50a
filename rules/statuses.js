export const VENUE_TYPES = ['dark_store', 'shop', 'restaurant'];

/** The stages that a held order passes, in order. */
export const STAGES = ['accepted', 'at_venue', 'picked_up', 'at_guest', 'delivered'];
/** The stages that a courier confirms after taking the order. */
export const STEPS = STAGES.slice(1);
const ACTIVE_STATUSES = STAGES.slice(0, -1);
export const STATUSES = ['available', 'assigned', ...STAGES, 'cancelled'];

export const isTakeable = (status) => status === 'available' || status === 'assigned';
export const isActive = (status) => ACTIVE_STATUSES.includes(status);
export const isAtStop = (status) => status === 'at_venue' || status === 'at_guest';
export const isOver = (status) => status === 'delivered' || status === 'cancelled';

/** Whether an order in `status` has got to `stage` or beyond. A cancelled order has reached none. */
export const hasReached = (status, stage) => STAGES.indexOf(status) >= STAGES.indexOf(stage);

/** The status that the primary button leads to, or null once the order is over. */
export function nextStatus(status) {
  if (isTakeable(status)) return 'accepted';
  return isActive(status) ? STAGES[STAGES.indexOf(status) + 1] : null;
}

/** The step that the primary button confirms. On the way back to a door, that is an arrival again. */
export const nextStepOf = (order) => (order.door === 'returning' ? 'at_guest' : nextStatus(order.status));

/** What the holder's `step` does to an order in `status`: advance, reached, cancelled or wrong_step. */
export function judgeStep(status, step) {
  if (status === 'cancelled') return 'cancelled';
  if (!STAGES.includes(step) || isTakeable(status)) return 'wrong_step';
  if (hasReached(status, step)) return 'reached';
  return nextStatus(status) === step ? 'advance' : 'wrong_step';
}
