import { WARNING_SECONDS } from '@courier-delivery/rules';
import { createSelector } from '@reduxjs/toolkit';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { runWhile } from './jobs.js';

const selectWanted = createSelector(
  [selectActiveOrders, ({ device }) => device.notifications, ({ device }) => device.language],
  (orders, on, language) =>
    on ? orders.map(({ id, code, deadlineAt }) => ({ orderId: id, code, dueAt: deadlineAt, language })) : [],
);

/** Keeps one scheduled notification for each active order. It also runs under the background task. */
export function keepDeadlineWarnings(store, { clock, services }) {
  runWhile(
    store,
    (state) => state.session.status !== 'starting' && selectWanted(state),
    (wanted) => {
      const warnings = wanted.map((warning) => ({
        ...warning,
        inSeconds: Math.round((Date.parse(warning.dueAt) - clock.now()) / 1000) - WARNING_SECONDS,
      }));
      services.notifications.setDeadlineWarnings(warnings);
    },
  );
}
