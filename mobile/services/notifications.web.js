import { feedback } from './feedback';

/** The web build schedules no notifications. A hidden tab can still ring. */
export const notifications = {
  readPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  show: feedback.ring,
  withdraw() {},
  setDeadlineWarnings() {},
  onTap() {},
};
