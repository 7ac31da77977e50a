import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { textsFor } from '../locales';
import { crashReports } from './crashReports';
import { permissionAccess } from './permissionAccess';

/** Android's channels and their vibrations. Once made, only a channel's name can change: the rest needs a new id. */
const CHANNELS = { offers: [0, 200, 150, 200], ownOrders: [0, 600, 200, 600] };
const RETIRED_CHANNEL = 'orders';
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
async function createChannels(language) {
  await Notifications.deleteNotificationChannelAsync(RETIRED_CHANNEL);
  for (const [id, vibrationPattern] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name: textsFor(language).t(`channel.${id}`),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern,
    });
  }
}

/** A locked phone shows these to anybody, so they name an order by its code or venue, and never its guest. */
async function schedule({ id, kind, orderId, code, venue, dueAt, language }, trigger) {
  const { t, format } = textsFor(language);
  await createChannels(language);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title: t(`notification.${kind}`, { code, venue, time: dueAt && format.time(dueAt) }),
      data: { orderId },
      sound: true,
    },
    trigger: { ...trigger, channelId: kind === 'offered' ? 'offers' : 'ownOrders' },
  });
}

async function replaceWarnings(warnings) {
  const wanted = warnings.map(({ orderId }) => WARNING_PREFIX + orderId);
  const isOver = ({ identifier }) => identifier.startsWith(WARNING_PREFIX) && !wanted.includes(identifier);
  // One that is due and still wanted stays scheduled, since Android may deliver it late.
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isOver(request)) await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isOver(request)) await Notifications.dismissNotificationAsync(request.identifier);
  }
  for (const warning of warnings.filter(({ inSeconds }) => inSeconds > 0)) {
    await schedule(
      { ...warning, id: WARNING_PREFIX + warning.orderId, kind: 'deadline' },
      // An interval, not a date, since the phone's clock may be hours out.
      { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: warning.inSeconds },
    );
  }
}

const queue = pLimit(1);
const enqueue = (work) => queue(work).catch(crashReports.record);

/** Local notifications only. The app never asks for a vendor's push token. */
export const notifications = {
  readPermission: () => permissionAccess(Notifications.getPermissionsAsync()),
  requestPermission: (language) =>
    permissionAccess(createChannels(language).then(() => Notifications.requestPermissionsAsync())),
  show: (notice) => enqueue(() => schedule(notice)),
  withdraw: (id) => enqueue(() => Notifications.dismissNotificationAsync(id)),
  setDeadlineWarnings: (warnings) => enqueue(() => replaceWarnings(warnings)),

  /** Calls back with the order of each tapped notification, also the one that launched the app. */
  onTap(onOrder) {
    function take(response) {
      Notifications.clearLastNotificationResponse();
      const orderId = response?.notification.request.content.data?.orderId;
      if (orderId) onOrder(orderId);
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
