import { expect, it } from 'vitest';
import { tournamentSchema } from '@/core/schemas/tournament';
import { teamSource } from '@/core/tournament/draw/sheet';
import { pairNextRound } from '@/core/tournament/swissRounds';
import { mergeEdits } from '@/lib/sync/merge';
import { TournamentDriver, organize, describeSides } from '@/test/support/tournaments';

/** Two devices work on `base` apart, and then meet. */
function merged(base, ...edits) {
  const [mine, theirs] = edits.map((edit) => {
    const desk = new TournamentDriver(base);
    edit(desk);
    return desk.tournament;
  });
  return new TournamentDriver(tournamentSchema.parse(mergeEdits(base, mine, theirs, true)));
}

it('keeps one whole pairing of a Swiss round that two devices paired differently', () => {
  const { fixtures } = merged(
    organize('swiss', 6).tournament,
    (desk) => desk.win('T1', 'T2', 'T3').withdraw('T5').withdraw('T6').edit(pairNextRound),
    (desk) => desk.win('T1', 'T5', 'T6').edit(pairNextRound),
  ).view;
  const sides = fixtures
    .filter(({ round }) => round === 2)
    .flatMap((fixture) => describeSides(fixture).split(' v '));
  expect(sides.sort()).toEqual(['Bye', 'Bye', 'T1', 'T2', 'T3', 'T4']);
});

it('keeps the custom fixtures that each of two devices added', () => {
  const { tournament } = organize('custom', 4);
  const [a, b, c, d] = tournament.teams.map(teamSource);
  const { view } = merged(
    tournament,
    (desk) => desk.addFixture([a, b]),
    (desk) => desk.addFixture([c, d]),
  );
  expect(view.fixtures.map(describeSides).sort()).toEqual(['T1 v T2', 'T3 v T4']);
});
