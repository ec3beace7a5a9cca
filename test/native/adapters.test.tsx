import { expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { signInBrowser } from '@/lib/account/signInBrowser';
import { printReport } from '@/lib/report/output';
import { PAPER } from '@/lib/report/paper';

jest.mock('expo-linking', () => ({ createURL: (path) => `rallybook://${path}` }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
}));

it('asks for an ephemeral browser session to sign in', async () => {
  await signInBrowser.open('https://example.test/auth/start');
  expect(openAuthSessionAsync.mock.calls[0][2]).toEqual({ preferEphemeralSession: true });
});

it('prints the duplex layout on iOS only', async () => {
  const file = new File(Paths.cache, 'printed.pdf');
  await file.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: file.uri });
  printAsync.mockResolvedValue(undefined);
  const report = { html: 'simplex', duplexHtml: 'duplex', fileName: 'passes', paper: PAPER };
  await printReport(report, null);
  expect(printToFileAsync.mock.calls[0][0].html).toBe(Platform.OS === 'ios' ? 'duplex' : 'simplex');
});
