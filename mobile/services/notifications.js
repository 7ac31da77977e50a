import * as Notifications from 'expo-notifications';
import { textsFor } from '../locales';
import { crashReports } from './crashReports';

const channelId = 'orders';
const WARNING_PREFIX = 'deadline-';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Does nothing on iOS. Android 13 asks for permission only once a channel exists. */
const createChannel = (language) =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: textsFor(language).t('tabs.orders'),
    importance: Notifications.AndroidImportance.HIGH,
  });

async function schedule({ identifier, kind, code, language }, trigger) {
  await createChannel(language);
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: textsFor(language).t(`notification.${kind}`, { code }), sound: true },
    trigger: { ...trigger, channelId },
  });
}

async function replaceWarnings(warnings) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const stillHolds = warnings.some(({ id }) => WARNING_PREFIX + id === request.identifier);
    if (request.identifier.startsWith(WARNING_PREFIX) && !stillHolds) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
  for (const { id, code, language, inSeconds } of warnings.filter((warning) => warning.inSeconds > 0)) {
    // An interval, not a date, since the phone's clock may be hours out.
    const trigger = { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: inSeconds };
    await schedule({ identifier: WARNING_PREFIX + id, kind: 'deadline', code, language }, trigger);
  }
}

let latest = Promise.resolve();
const inTurn = (work) => (latest = latest.then(work).catch(crashReports.record));

/** Local notifications only. The app never asks for a vendor's push token. */
export const notifications = {
  requestPermission: () =>
    createChannel('system')
      .then(() => Notifications.requestPermissionsAsync())
      .then(
        ({ granted }) => granted,
        () => false,
      ),
  show: (notice) => inTurn(() => schedule({ ...notice, identifier: notice.kind })),
  setDeadlineWarnings: (warnings) => inTurn(() => replaceWarnings(warnings)),
};
