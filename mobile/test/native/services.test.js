import { recordError } from '@react-native-firebase/crashlytics';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { watchPositionAsync } from 'expo-location';
import { setGenericPassword } from 'react-native-keychain';
import { services } from '../../services';
import { tray } from './standIns/notifications';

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

test("Hermes's unhandled rejections are reported, as stripped as any other", () => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.isolateModules(() => jest.requireActual('../../services/crashReports'));
  const [[{ allRejections, onUnhandled }]] =
    globalThis.HermesInternal.enablePromiseRejectionTracker.mock.calls;
  recordError.mockClear();
  onUnhandled(1, new RangeError('Maria'));
  onUnhandled(2, { name: 'Maria' });
  logged.mockRestore();
  delete globalThis.HermesInternal;
  expect(allRejections).toBe(true);
  expect(recordError.mock.calls.map(([, sent]) => sent.message)).toEqual(['RangeError', 'Error']);
});

test('the token can be read while the phone is locked, and never leaves the phone', async () => {
  await services.keychain.write({ courierId: 'c1', token: 'secret' });
  expect(setGenericPassword.mock.calls[0][2].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(await services.keychain.read()).toEqual({ courierId: 'c1', token: 'secret' });
});

test('a new order plays the sound, on a muted phone too, and vibrates', async () => {
  services.feedback.ring();
  await services.clock.sleep(0);
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
  });
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a shown warning is withdrawn when its order ends, and one that is already due is not scheduled', async () => {
  for (const identifier of ['deadline-over', 'deadline-held', 'offered'])
    tray.shown.set(identifier, { identifier });
  await services.notifications.setDeadlineWarnings([
    { orderId: 'held', code: 'K7Q2', language: 'en', inSeconds: -30 },
  ]);
  expect([[...tray.shown.keys()], tray.scheduled.size]).toEqual([['deadline-held', 'offered'], 0]);
});

test('a warning that the system is late with outlives a restart, unless its order has ended', async () => {
  for (const identifier of ['deadline-over', 'deadline-held']) tray.scheduled.set(identifier, { identifier });
  await services.notifications.setDeadlineWarnings([
    { orderId: 'held', code: 'K7Q2', language: 'en', inSeconds: -2 },
  ]);
  expect([...tray.scheduled.keys()]).toEqual(['deadline-held']);
});

test('the warning names the time due, so that it is true however late it comes', async () => {
  const dueAt = new Date(2027, 0, 6, 14, 5).toISOString();
  await services.notifications.setDeadlineWarnings([
    { orderId: 'held', code: 'K7Q2', dueAt, language: 'en', inSeconds: 60 },
  ]);
  expect(tray.scheduled.get('deadline-held')).toMatchObject({
    content: { title: 'Order K7Q2 is due at 14:05', data: { orderId: 'held' } },
    trigger: { seconds: 60, channelId: 'ownOrders' },
  });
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
  const stop = services.location.watch({ onFix, mayAsk: true });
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
