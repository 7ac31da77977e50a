const TEST_MESSAGE_MS = 5 * 60_000;

/**
 * The local PushGateway. A vendor's would have the same two methods:
 * `register()` resolves to the token for the backend, and `onMessage(handler)` returns its unsubscribe.
 * Only the demo and tests set `testMessages`.
 */
export function createLocalPushGateway({ testMessages, newId }) {
  const token = `local-${newId()}`;
  return {
    register: async () => token,
    onMessage(handler) {
      const timer = testMessages ? setInterval(() => handler({ type: 'test' }), TEST_MESSAGE_MS) : undefined;
      return () => clearInterval(timer);
    },
  };
}
