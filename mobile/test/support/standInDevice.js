const allowed = { readPermission: async () => 'granted', requestPermission: async () => 'granted' };

/** The sensors and alerts of a phone that allows everything and shows nothing. */
export const createStandInDevice = () => ({
  dutyTask: { onFix() {}, start: async () => 'running', async stop() {} },
  feedback: { confirm() {}, ring() {} },
  links: { async openInMaps() {} },
  location: { ...allowed, watch() {} },
  notifications: { ...allowed, show() {}, withdraw() {}, onTap() {}, setDeadlineWarnings() {} },
});
