import { beforeEach, expect, it } from '@jest/globals';
import { screen, within } from 'expo-router/testing-library';
import { forceQuit, launch, pause, shown, tap, type } from './user';

beforeEach(async () => {
  await launch('/match/new');
  await tap(/^Edit rules/);
  await type('Points in a set', '2');
  await tap('Done');
  await tap('Lineups and toss');
  await tap('Continue to the toss');
  await tap('Start set 1');
  await tap(/^Point, Team A/, { times: 2 });
  await pause();
  await tap(/^Lineup$/);
  await tap(/Rotate/);
});

it('keeps an edited lineup after a force quit', async () => {
  await pause();
  await forceQuit();
  await launch();
  await tap(/^Lineup$/);
  expect(await shown('Position I: No. 2')).toHaveLength(1);
});

it('starts the next set with an edited lineup', async () => {
  await tap('Start set 2');
  await pause();
  const court = within(screen.getByLabelText('On court, Team A'));
  expect(court.getByRole('button', { name: 'Position VI:' })).toHaveTextContent('VI1');
});
