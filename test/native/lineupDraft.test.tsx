import { beforeEach, expect, it } from '@jest/globals';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { launch, pause, shown, tap, type } from './user';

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

it('asks for confirmation before back navigation discards an edited lineup', async () => {
  await act(async () => router.back());
  await tap('Keep editing');
  expect(await shown('Position I: No. 2')).toHaveLength(1);
});

it('starts the next set with an edited lineup without asking for confirmation', async () => {
  await tap('Start set 2');
  await pause();
  await shown(/^Point, Team A/);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
