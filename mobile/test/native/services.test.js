import { recordError } from '@react-native-firebase/crashlytics';
import { createAudioPlayer } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { watchPositionAsync } from 'expo-location';
import * as Notifications from 'expo-notifications';
import { setGenericPassword } from 'react-native-keychain';
import { services } from '../../services';

test('a crash report keeps the stack, and neither guest data nor a token', () => {
  const error = new TypeError('Could not reach Maria\n    at Garden Street 7');
  Object.assign(error, {
    config: { headers: { Authorization: 'Bearer secret' } },
    response: { guestLabel: 'Maria' },
  });
  services.crashReports.record(error);

  const [[, sent]] = recordError.mock.calls;
  expect(sent.message).toBe('TypeError');
  expect(sent.stack).toContain('services.test.js');
  expect(JSON.stringify(sent, Object.getOwnPropertyNames(sent))).not.toMatch(/Maria|Garden|secret/);
});

test('the token can be read while the phone is locked, and never leaves the phone', async () => {
  await services.keychain.write({ courierId: 'c1', token: 'secret' });
  expect(setGenericPassword.mock.calls[0][2].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(await services.keychain.read()).toEqual({ courierId: 'c1', token: 'secret' });
});

test('a new order plays the sound and vibrates', async () => {
  services.feedback.ring();
  await services.clock.sleep(0);
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a shown warning is withdrawn when its order ends, and one that is already due is not scheduled', async () => {
  const shown = ['deadline-over', 'deadline-held', 'assigned'].map((identifier) => ({
    request: { identifier },
  }));
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce(shown);
  await services.notifications.setDeadlineWarnings([
    { id: 'held', code: 'K7Q2', language: 'en', inSeconds: -30 },
  ]);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['deadline-over']]);
  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});

test('location that is switched on later is picked up, without asking again', async () => {
  jest.useFakeTimers();
  const [onFix, remove] = [jest.fn(), jest.fn()];
  watchPositionAsync
    .mockRejectedValueOnce(new Error('Location is off'))
    .mockImplementationOnce(async (_options, report) => {
      report({ coords: { latitude: 1, longitude: 2 } });
      return { remove };
    });
  const stop = services.location.watch({ onFix, onPermission() {} });
  await jest.advanceTimersByTimeAsync(5000);
  stop();
  jest.useRealTimers();
  expect(onFix).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  expect(watchPositionAsync.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([
    true,
    false,
  ]);
  expect(remove).toHaveBeenCalledTimes(1);
});
