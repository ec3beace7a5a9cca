import { expect, it, jest } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { useResolvedTournament } from '@/components/tournament/useResolvedTournament';
import { organize } from '@/test/support/tournaments';
import { launch, pause, tap } from './user';

jest.mock('@/components/tournament/useResolvedTournament');

it('previews a sheet for each unplayed match of the chosen court', async () => {
  const { tournament, view } = organize('roundRobin', 4, { discipline: 'indoor' }).begin(1);
  useResolvedTournament.mockReturnValue({ tournament, view });
  await launch(`/report/sheets/${tournament.id}`);
  await tap(/Court/);
  await pause();
  await tap(/Court 1/, { role: 'radio' });

  const { html } = (await screen.findByLabelText('Score sheets')).props.source;
  expect(html.match(/Court \d(?=<)/g)).toEqual(['Court 1', 'Court 1']);
});
