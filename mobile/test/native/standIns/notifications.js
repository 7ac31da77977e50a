// expo-notifications and the system's tray.
import { createEmitter, isAndroid, system } from './system';

const taps = createEmitter();

export const tray = {
  reset: () =>
    Object.assign(tray, {
      channels: new Map(),
      scheduled: new Map(),
      shown: new Map(),
      /** Every title that has ever sounded. */
      heard: [],
      lastTap: null,
    }),
  titles: () => [...tray.shown.values()].map(({ content }) => content.title),
  tap(title) {
    const request = [...tray.shown.values()].find(({ content }) => content.title === title);
    tray.shown.delete(request.identifier);
    tray.lastTap = { notification: { request } };
    system.comeToFront();
    taps.emit(tray.lastTap);
  },
};
tray.reset();

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler() {},
  getPermissionsAsync: async () => system.readPermission('notifications'),
  requestPermissionsAsync: async () =>
    isAndroid && tray.channels.size === 0
      ? system.readPermission('notifications')
      : system.requestPermission('notifications'),

  // Android keeps all of an existing channel but its name.
  setNotificationChannelAsync: async (id, channel) =>
    tray.channels.set(id, { ...(tray.channels.get(id) ?? channel), name: channel.name }),
  deleteNotificationChannelAsync: async (id) => tray.channels.delete(id),

  async scheduleNotificationAsync(request) {
    if (request.trigger.type) {
      tray.scheduled.set(request.identifier, request);
    } else if (system.readPermission('notifications').granted) {
      tray.shown.set(request.identifier, request);
      tray.heard.push(request.content.title);
    }
  },
  cancelScheduledNotificationAsync: async (identifier) => tray.scheduled.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...tray.scheduled.values()],
  getPresentedNotificationsAsync: async () => [...tray.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (identifier) => tray.shown.delete(identifier),

  addNotificationResponseReceivedListener: taps.listen,
  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => void (tray.lastTap = null),
};
