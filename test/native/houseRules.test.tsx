import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { launch, pause, shown, tap, type } from './user';

it('ends a timed score-only match in a draw', async () => {
  await launch();
  await tap(/Quick match/);
  await tap(/More formats/);
  await tap(/^Timed/, { role: 'radio' });
  await tap('Score only', { role: 'switch' });
  await tap(/Start$/);
  await shown(/^Pause the clock/);
  await tap(/^More$/);
  await tap(/End match on time/);
  await pause();
  await tap('Time is up');
  await pause();
  expect(await screen.findByText('Draw')).toBeTruthy();
});

it('saves rules and a typed lineup for later', async () => {
  await launch();
  await tap(/New match/);
  await tap(/^Edit rules/);
  await type('Point cap', '27');
  await tap('Done');
  await tap(/Save these rules/);
  await type('Name of the rules', 'Works league');
  await tap(/^Save$/);
  await tap('Lineups and toss');
  await tap(/Type shirt numbers/);
  await type('Position I', '44');
  await tap('Done');
  await tap('Back');
  await tap('Save for later');
  await tap(/^Save$/);
  await pause();

  await tap(/Planned/);
  expect(await shown('Works league', 'radio')).toHaveLength(1);
  await tap('Lineups and toss');
  expect(await shown('Position I: No. 44')).toHaveLength(1);
});
