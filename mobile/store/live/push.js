import { noticeShown } from '../state/notices.js';
import { selectSignedIn } from '../state/session.js';
import { sendPushToken } from '../sync/profile.js';
import { refreshAll } from '../sync/refresh.js';
import { runWhile, stopAll } from './jobs.js';

/** Keeps the server's `pushToken` in line with the notification toggle. */
function keepPushToken(store, gateway, crashReports) {
  async function register(isOn) {
    const pushToken = isOn ? await gateway.register() : null;
    await store.dispatch(sendPushToken(pushToken));
  }

  const selectToggleWhileOnline = ({ device }) => !device.offline && { isOn: device.notifications };
  return runWhile(store, selectToggleWhileOnline, ({ isOn }) => {
    register(isOn).catch(crashReports.record);
  });
}

function followMessages(store, gateway) {
  function receive(message) {
    if (message.type === 'test') store.dispatch(noticeShown({ kind: 'testPush' }));
    store.dispatch(refreshAll());
  }

  const selectIsOn = ({ device }) => device.notifications;
  return runWhile(store, selectIsOn, () => gateway.onMessage(receive));
}

export function receivePushes(store, { createPushGateway, crashReports }) {
  const selectKnowsService = (state) => selectSignedIn(state) && state.session.service !== null;
  return runWhile(store, selectKnowsService, () => {
    const isDemo = store.getState().session.service.demoArea !== null;
    const gateway = createPushGateway({ testMessages: isDemo });
    return stopAll([keepPushToken(store, gateway, crashReports), followMessages(store, gateway)]);
  });
}
