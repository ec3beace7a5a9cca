import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { storeSession } from './storage';
import { launch, shown, tap, type } from './user';

it('imports the column that is chosen as the licence', async () => {
  await launch('/team/new');
  await tap(/Paste/);
  await type('Players, one a line', 'No,Name,Code\n7,Ana Silva,0012345');
  await tap('Ignored');
  await tap(/Licence/, { role: 'radio' });
  await tap('Add 1 player');
  expect((await screen.findByLabelText('Player 1 licence')).props.value).toBe('0012345');
});

it('imports an entry list of pairs', async () => {
  await storeSession();
  await launch();
  await tap(/New tournament/);
  await type('Tournament name', 'Harbour Open');
  await tap('Continue');
  await tap(/Import entry list/);
  await type('Teams, one a line', 'Player 1,Player 2,Points\nNora,Tess,90');
  await tap('Add 1 team');
  await shown('Move up: Nora / Tess');
});
