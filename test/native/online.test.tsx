/** The screens that show something only once a server has answered. */
import { beforeEach, expect, it, jest } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { createHttpApi } from '@/lib/api/httpApi';
import { createFakeApi } from '@/test/support/fakeApi';
import { createFakeServer } from '@/test/support/fakeServer';
import { organize } from '@/test/support/tournaments';
import { storeSession } from './storage';
import { getTopSheet, launch, pause, tap, tapInOrder } from './user';

jest.mock('@/lib/api/httpApi', () => ({
  ...jest.requireActual('@/lib/api/httpApi'),
  createHttpApi: jest.fn(),
}));
jest.mock('@/lib/api/network', () => ({
  serverAddress: () => 'https://scores.example.org',
  watchConnection(_address, report) {
    report(true);
    return () => {};
  },
}));

beforeEach(async () => {
  const server = createFakeServer();
  const session = server.signIn('olga');
  const api = createFakeApi(server);
  createHttpApi.mockReturnValue(api);
  await api.as(session.token).put('tournament', organize('roundRobin', 4).tournament, 0);
  await storeSession(session);
  await launch();
  await tapInOrder(/Harbour Open/);
});

it('shows the QR code of a pass', async () => {
  await tapInOrder('More', /Passes/, /Court 1/);
  expect(getTopSheet().getByLabelText(/^QR code/)).toBeOnTheScreen();
});

it('previews a printed pass for each court', async () => {
  await tapInOrder('More', /Passes/, /Print all passes/);
  expect(screen.getByLabelText('Passes').props.source.html).toMatch(/Court 1.*Court 2/s);
});

it('shows the QR code of a published tournament', async () => {
  await tapInOrder('Publish');
  await tap('Public live page', { role: 'switch' });
  await pause();
  expect(getTopSheet().getByLabelText(/^QR code/)).toBeOnTheScreen();
});
