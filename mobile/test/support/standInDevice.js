/** The sensors and alerts of a phone that allows everything and shows nothing. */
export const createStandInDevice = () => ({
  feedback: { confirm() {} },
  location: { requestPermission: async () => true },
  notifications: { requestPermission: async () => true, setDeadlineWarnings() {} },
});
