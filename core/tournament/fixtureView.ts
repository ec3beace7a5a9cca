import type { Fixture, Tournament } from '@/core/schemas/tournament';
import { matchIdOf } from './ids';
import { outcomeOfMatch, outcomeWithoutMatch, type Outcome } from './outcome';
import { resolveSides, type Known } from './sides';
import { matchFormatFor } from './stageFormat';
import { stageNameOf } from './stageName';
import type { FixtureView, SummaryLookup } from './types';

/** The first side of a second final is the winner of the first. */
const NOT_NEEDED: Outcome = { state: 'notNeeded', score: null, winner: 0 };

export function resolveFixture(
  tournament: Tournament,
  fixture: Fixture,
  number: number | null,
  known: Known,
  summaryOf: SummaryLookup,
): FixtureView {
  const { id, stage, round, group, places, court, time } = fixture;
  const matchId = matchIdOf(id);
  const summary = summaryOf(matchId);
  const sides = resolveSides(fixture.sides, known);
  const feeders = fixture.sides.filter((side) => side.kind === 'winner').map((s) => s.fixtureId);

  let outcome = summary
    ? outcomeOfMatch(sides, summary)
    : outcomeWithoutMatch(sides, matchFormatFor(tournament, fixture));
  // The unbeaten team is the final's first side.
  if (stage === 'secondFinal' && feeders.some((final) => known.fixtures.get(final)?.winner === 0)) {
    outcome = summary ? { ...outcome, state: 'wrongTeams', winner: null } : NOT_NEEDED;
  }

  const { state, score, winner } = outcome;
  const isBye = state === 'bye';
  return {
    id,
    matchId,
    number,
    stage,
    round,
    group,
    places,
    name: stageNameOf(fixture, tournament.teams.length),
    court: isBye ? null : court,
    time: isBye ? null : time,
    sides,
    feeders,
    state,
    score,
    winner,
  };
}
