import { feedback } from './feedback';

/** The web build schedules no notifications. A hidden tab can still ring. */
export const notifications = {
  requestPermission: async () => true,
  show: feedback.ring,
  setDeadlineWarnings() {},
};
