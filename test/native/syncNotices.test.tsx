import { randomUUID } from 'node:crypto';
import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { storeValue } from './storage';
import { launch, tap } from './user';

it('shows a dropped team command until it is dismissed', async () => {
  const id = randomUUID();
  const updatedAt = new Date().toISOString();
  const player = { id: randomUUID(), number: 7, name: 'Ana' };
  const command = { type: 'editPlayer', player, changes: [] };
  await storeValue(`guest/team/${id}`, {
    base: { id, name: 'Dunes', code: '', colour: '#1F66E0', players: [], updatedAt },
    version: 1,
    dropped: [{ number: 1, command, violation: 'playerRemoved' }],
  });
  await launch();
  await tap('Teams', { role: 'tab' });
  await screen.findByText(/You edited #7 Ana/);
  await tap('Got it');
  expect(screen.queryByText(/You edited/)).toBeNull();
});

it('says on Home that the account was deleted, until that is dismissed', async () => {
  await storeValue('device/accountDeleted', { keptMatchCount: 2 });
  await launch();
  await screen.findByText(/2 matches that were not uploaded stay/);
  await tap('Got it');
  expect(screen.queryByText('Your account was deleted')).toBeNull();
});
