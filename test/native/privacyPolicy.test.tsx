import { expect, it, jest } from '@jest/globals';
import { openBrowserAsync } from 'expo-web-browser';
import { launch, tap } from './user';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens the privacy policy from Settings', async () => {
  const url = 'https://example.test/privacy';
  Object.assign(process.env, { EXPO_PUBLIC_PRIVACY_POLICY_URL: url });
  await launch('/settings');
  await tap(/Privacy policy/, { role: 'link' });
  expect(openBrowserAsync).toHaveBeenCalledWith(url);
});
