import { noticeShown } from '../state/notices.js';
import { selectSignedIn } from '../state/session.js';
import { sendPushToken } from '../sync/profile.js';
import { refreshAll } from '../sync/refresh.js';
import { runWhile, stopAll } from './jobs.js';

/** Keeps the server's `pushToken` in line with the notification toggle, and acts on push messages. */
export function receivePushes(store, { createPushGateway, crashReports }) {
  const { dispatch } = store;
  return runWhile(
    store,
    (state) => selectSignedIn(state) && state.session.service !== null,
    () => {
      const gateway = createPushGateway({ testMessages: store.getState().session.service.demoArea !== null });
      const register = async (on) => dispatch(sendPushToken(on ? await gateway.register() : null));
      return stopAll([
        runWhile(
          store,
          ({ device }) => !device.offline && { on: device.notifications },
          ({ on }) => void register(on).catch(crashReports.record),
        ),
        runWhile(
          store,
          ({ device }) => device.notifications,
          () =>
            gateway.onMessage((message) => {
              if (message.type === 'test') dispatch(noticeShown({ kind: 'testPush' }));
              dispatch(refreshAll());
            }),
        ),
      ]);
    },
  );
}
