import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { launch, server, signIn, tap, until } from './support';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: process.env.TEST_API_URL, privacyUrl: 'https://example.com/privacy' } },
}));

async function followLink() {
  openURL.mockClear();
  fireEvent.press(await until(() => screen.getByRole('link', { name: 'Privacy policy' })));
  expect(openURL.mock.calls).toEqual([['https://example.com/privacy']]);
}

test('Sign-in and Settings both link to the privacy policy', async () => {
  launch();
  await followLink();

  await signIn(await server.createCourier());
  await tap('tab-settings');
  await followLink();
});
