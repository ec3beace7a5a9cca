import { expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { signInBrowser } from '@/lib/account/signInBrowser';
import { printReport } from '@/lib/report/output';
import { PAPER } from '@/lib/report/paper';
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

it('prints the duplex layout on iOS only', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    await file.write(html);
    return { uri: file.uri };
  });
  await printReport(
    { html: 'simplex', duplexHtml: 'duplex', fileName: 'passes', paper: PAPER },
    null,
  );
  expect(printToFileAsync.mock.calls[0][0].html).toBe(Platform.OS === 'ios' ? 'duplex' : 'simplex');
});
