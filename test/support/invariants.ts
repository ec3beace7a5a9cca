import { expect } from 'vitest';
import type { Tournament } from '@/core/schemas/tournament';
import { tournamentSchema } from '@/core/schemas/tournament';
import { findEntrant, listFixtures } from '@/core/tournament/record';
import { getSourceKey, listTeamIds } from '@/core/tournament/sources';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { hasBegun, isWalkover } from '@/core/tournament/view/queries';
import { resolveTournament } from '@/core/tournament/view/resolve';
import type { FixtureView, SummaryLookup, TournamentView } from '@/core/tournament/view/types';

interface State {
  tournament: Tournament;
  view: TournamentView;
}

function expectBegunMatchesKept(before: State, after: State) {
  const describe = ({ id, matchId, number, court, time }: FixtureView) => ({
    id,
    matchId,
    number,
    court,
    time,
  });
  for (const fixture of before.view.fixtures.filter(hasBegun)) {
    if (after.tournament.discardedMatchIds.includes(fixture.matchId)) continue;
    const kept = after.view.fixtures.find(({ matchId }) => matchId === fixture.matchId);
    expect(kept && describe(kept), 'a begun match').toEqual(describe(fixture));
    if (fixture.state !== 'wrongTeams')
      expect(kept?.state, 'the state of a begun match').toBe(fixture.state);
  }
}

function expectOwedFixtures({ tournament }: State) {
  for (const {
    teams,
    stages: [stage],
  } of tournament.divisions) {
    expect(listTeamIds(stage.entries.flat()).sort(), 'entries').toEqual(
      teams.map(({ id }) => id).sort(),
    );
    for (const teamIds of stage.entries.map(listTeamIds)) {
      const counts = teamIds.map(
        (id) => stage.fixtures.filter(({ sides }) => listTeamIds(sides).includes(id)).length,
      );
      const expected =
        stage.kind === 'roundRobin' ? (teamIds.length - 1) * (stage.options.legs ?? 1) : 1;
      if (stage.kind !== 'swiss' && stage.kind !== 'custom')
        expect(counts, 'fixtures of each team').toEqual(counts.map(() => expected));
    }
  }
}

/** A new clash involves a fixture that was placed by hand, two begun matches, or a side that was just decided. */
function expectNoPlannedClash(before: State, after: State) {
  const listClashes = ({ tournament, view }: State) =>
    [...findClashes(tournament, view)].flatMap(([id, clashes]) =>
      clashes.map((clash) => ({
        kind: clash.kind,
        fixtures: view.fixtures.filter(
          (fixture) => fixture.id === id || ('number' in clash && fixture.number === clash.number),
        ),
      })),
    );
  const clashedIds = new Set(
    listClashes(before).flatMap(({ fixtures }) => fixtures.map(({ id }) => id)),
  );
  const hasOnlyNewSides = ({ id, time, court, sides, duty }: FixtureView) => {
    const previous = before.view.fixtures.find((fixture) => fixture.id === id);
    const describeTeams = (fixture: Pick<FixtureView, 'sides' | 'duty'>) =>
      [...fixture.sides, fixture.duty ?? []].flat().map(getSourceKey).join();
    const hasSameRecord = before.tournament.divisions.every(
      (division, index) => division.teams === after.tournament.divisions[index]?.teams,
    );
    return (
      hasSameRecord &&
      previous?.time === time &&
      previous.court === court &&
      describeTeams(previous) !== describeTeams({ sides, duty })
    );
  };
  const planned = listClashes(after).filter(
    ({ fixtures }) =>
      !fixtures.every(hasBegun) &&
      !fixtures.some(
        (fixture) => fixture.isPinned || clashedIds.has(fixture.id) || hasOnlyNewSides(fixture),
      ),
  );
  expect(
    planned.map(({ kind, fixtures }) => `${kind} ${fixtures.map(({ number }) => number)}`),
    'clashes',
  ).toEqual([]);
}

function expectWalkoversKept(before: State, after: State) {
  for (const fixture of before.view.fixtures.filter(isWalkover)) {
    const kept = after.view.fixtures.find(({ id }) => id === fixture.id);
    const hasSameTeams =
      kept?.sides.map(getSourceKey).join() === fixture.sides.map(getSourceKey).join();
    const hasSameWithdrawals = fixture.sides.every(
      (side) =>
        side.kind !== 'team' ||
        findEntrant(after.tournament, side.team.id)?.team.withdrawnAt === side.team.withdrawnAt,
    );
    if (hasSameTeams && hasSameWithdrawals)
      expect(kept.score?.sets, 'a walkover').toEqual(fixture.score?.sets);
  }
}

/** Asserts that a command which turned the drawn tournament `stored` into `next` kept all four invariants. */
export function expectInvariants(stored: Tournament, next: Tournament, getSummary: SummaryLookup) {
  const before = { tournament: stored, view: resolveTournament(stored, getSummary) };
  const after = { tournament: next, view: resolveTournament(next, getSummary) };
  expect(tournamentSchema.safeParse(next).error).toBeUndefined();
  const identifiers = listFixtures(next).flatMap(({ id, matchId, number }) =>
    [id, matchId, number ?? []].flat(),
  );
  expect(identifiers.length - new Set(identifiers).size, 'repeated ids or numbers').toBe(0);

  expectBegunMatchesKept(before, after);
  expectOwedFixtures(after);
  expectNoPlannedClash(before, after);
  expectWalkoversKept(before, after);
}
