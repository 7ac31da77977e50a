// expo-location, after its LocationModule.kt, LocationTaskConsumer.kt and LocationModule.swift.
import { CENTRE } from '../../../../server/test/support/client';
import { isAndroid, system } from './system';

export const gps = {
  reset: () =>
    Object.assign(gps, {
      switchedOn: true,
      at: { ...CENTRE, accuracy: 8, ageMs: 0 },
      watchers: new Set(),
      /** `{name, options}` while the task is registered. */
      task: null,
    }),
  /** A fix `afterMs` later, which a watch hears only in front. Resolves once the task has ended its job. */
  async fix(at, afterMs = 15_000) {
    system.skippedMs += afterMs;
    Object.assign(gps.at, at);
    if (system.isInFront()) gps.watchers.forEach((onFix) => onFix(reading()));
    if (gps.task) await system.runTask(gps.task.name, { locations: [reading()] });
  },
};
gps.reset();

function reading() {
  const { lat, lon, accuracy, ageMs } = gps.at;
  return {
    coords: { latitude: lat, longitude: lon, accuracy },
    timestamp: Date.now() + system.skippedMs - ageMs,
  };
}

function withAccuracy(permission) {
  const precise = system.permissions.location !== 'approximate';
  return isAndroid
    ? { ...permission, android: { accuracy: precise ? 'fine' : 'coarse' } }
    : { ...permission, ios: { accuracy: precise ? 'full' : 'reduced' } };
}

function insist(holds, complaint) {
  if (!holds) throw new Error(complaint);
}

export const expoLocation = {
  ...jest.requireActual('expo-location/src/Location.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  getForegroundPermissionsAsync: async () => withAccuracy(system.readPermission('location')),
  requestForegroundPermissionsAsync: jest.fn(async () =>
    withAccuracy(await system.requestPermission('location')),
  ),
  hasServicesEnabledAsync: async () => gps.switchedOn,

  watchPositionAsync: jest.fn(async ({ mayShowUserSettingsDialog }, onFix) => {
    insist(system.readPermission('location').granted, 'Not authorized to use location services');
    if (isAndroid && !gps.switchedOn && mayShowUserSettingsDialog) {
      gps.switchedOn = await system.showDialog('switchLocationOn');
      insist(gps.switchedOn, 'Location request failed due to unsatisfied device settings');
    }
    const { watchers } = gps;
    watchers.add(onFix);
    if (gps.switchedOn) onFix(reading());
    return { remove: () => watchers.delete(onFix) };
  }),

  async startLocationUpdatesAsync(name, options) {
    insist(system.readPermission('location').granted, 'Not authorized to use location services');
    if (isAndroid) {
      insist(options.foregroundService, 'Not authorized to use background location services');
      insist(system.isInFront(), 'Foreground service cannot be started in the background');
    } else {
      insist(gps.switchedOn, 'Location services are disabled');
    }
    gps.task = { name, options };
  },
  hasStartedLocationUpdatesAsync: async (name) => gps.task?.name === name,
  async stopLocationUpdatesAsync(name) {
    insist(gps.task?.name === name, 'Task not found');
    gps.task = null;
  },
};
