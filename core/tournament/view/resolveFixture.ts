import { getNominalSets } from '@/core/match/forfeits';
import type { Fixture } from '@/core/schemas/fixture';
import type { MatchSummary } from '@/core/schemas/match';
import type { Stage } from '@/core/schemas/stage';
import { toTeamSource } from '../sources';
import { STAGE_MODULES } from '../stages';
import { getFormatScope, getStageMatchFormat } from '../stages/matchFormat';
import { getMatchOutcome, getUnplayedOutcome, type FixtureOutcome } from './outcome';
import { resolveSides, type ResolvedParts } from './sides';
import type { FixtureView, SideView, StageLabel, SummaryLookup } from './types';

export interface StageContext {
  divisionId: string;
  stage: Stage;
  stageLabel: StageLabel | null;
  /** The letter of each group. */
  letters: string[];
  bracketFixtures: Set<Fixture>;
  parts: ResolvedParts;
  getSummary: SummaryLookup;
}

/** The first side of a second final is the winner of the first. */
const NOT_NEEDED: FixtureOutcome = { state: 'notNeeded', score: null, winner: 0 };

/** A team has the tournament's name and colour, whatever its match recorded. */
const withEnteredTeams = (summary: MatchSummary, { teams }: ResolvedParts): MatchSummary => ({
  ...summary,
  teams: summary.teams.map((team) => teams.get(team.id) ?? team),
});

function getOutcome(
  fixture: Fixture,
  sides: SideView[],
  { stage, parts, getSummary }: StageContext,
) {
  const summary = getSummary(fixture.matchId);
  if (summary) {
    return getMatchOutcome(
      sides,
      withEnteredTeams(summary, parts),
      STAGE_MODULES[stage.kind].allowsDraws,
    );
  }
  const scope = getFormatScope(fixture);
  return getUnplayedOutcome(
    sides,
    (loser) =>
      stage.walkoverScores[loser.id]?.[scope] ?? getNominalSets(getStageMatchFormat(stage, scope)),
  );
}

/** Resolves all of `fixture` but its duty, which can name a fixture that is resolved later. */
export function resolveFixture(fixture: Fixture, context: StageContext): FixtureView {
  const { id, matchId, number, round, group, leg, section, places } = fixture;
  const { divisionId, stage, stageLabel, letters, parts } = context;
  const stageModule = STAGE_MODULES[stage.kind];
  const sources = fixture.acceptedTeamIds?.map(toTeamSource) ?? fixture.sides;
  const sides = resolveSides(sources, parts);
  const feeders = sources
    .filter((side) => side.kind === 'winner')
    .map(({ fixtureId }) => fixtureId);

  let outcome = getOutcome(fixture, sides, context);
  // The unbeaten team is the final's first side.
  if (
    section === 'secondFinal' &&
    feeders.some((finalId) => parts.fixtures.get(finalId)?.winner === 0)
  ) {
    outcome = context.getSummary(matchId)
      ? { ...outcome, state: 'wrongTeams', winner: null }
      : NOT_NEEDED;
  }

  const { state, score, winner } = outcome;
  const takesSlot = state !== 'bye' && score?.ending !== 'withdrawal';
  return {
    id,
    matchId,
    number,
    kind: stageModule.contestKind,
    divisionId,
    stageId: stage.id,
    stageLabel,
    round,
    group,
    leg,
    section,
    places,
    name: stageModule.getRoundName(fixture, stage, letters[group ?? 0] ?? ''),
    court: takesSlot ? fixture.court : null,
    time: takesSlot ? fixture.time : null,
    minutes: stage.matchMinutes,
    isPinned: fixture.isPinned ?? false,
    sides,
    duty: null,
    isInBracket: context.bracketFixtures.has(fixture),
    feeders,
    state,
    score,
    winner,
  };
}
