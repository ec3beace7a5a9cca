import { expect, it, jest } from '@jest/globals';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { signInBrowser } from '@/lib/account/signInBrowser';
import { launch, tap } from './user';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
}));

it('opens the privacy policy from Settings', async () => {
  const url = 'https://example.test/privacy';
  Object.assign(process.env, { EXPO_PUBLIC_PRIVACY_POLICY_URL: url });
  await launch('/settings');
  await tap(/Privacy policy/, { role: 'link' });
  expect(openBrowserAsync).toHaveBeenCalledWith(url);
});

it('asks for an ephemeral browser session to sign in', async () => {
  await signInBrowser.open('https://example.test/auth/start');
  expect(openAuthSessionAsync.mock.calls[0][2]).toEqual({ preferEphemeralSession: true });
});
