import type { LogAction } from '@/core/log/applyAction';
import { teamForMatch } from '@/core/match/roster';
import type { MatchSetup } from '@/core/schemas/setup';
import type { Stage } from '@/core/schemas/stage';
import type { Team, TeamBadge } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import { findStage } from './record';
import { DEFAULT_HEAT_TARGET } from './stages/heats';
import { getFormatScope, getStageMatchFormat } from './stages/matchFormat';
import { listTeamsToPlay } from './view/queries';
import type { FixtureView } from './view/types';

/** `fixture` must come from a view of `tournament`. */
export function getFixtureStage(tournament: Tournament, { stageId }: FixtureView): Stage {
  const stage = findStage(tournament, stageId);
  if (!stage) throw new Error(`Tournament ${tournament.id} has no stage ${stageId}`);
  return stage;
}

export const getFixtureMatchFormat = (tournament: Tournament, fixture: FixtureView) =>
  getStageMatchFormat(getFixtureStage(tournament, fixture), getFormatScope(fixture));

export const getHeatTarget = (tournament: Tournament, fixture: FixtureView) =>
  getFixtureStage(tournament, fixture).options.heatTarget ?? DEFAULT_HEAT_TARGET;

/** One pair alone reaches the target, unless the heat was ended on time. */
export const areUsualTotals = (totals: number[], target: number) =>
  Math.max(...totals) === target && totals.indexOf(target) === totals.lastIndexOf(target);

const toBadge = ({ id, name, colour }: TeamBadge) => ({ id, name, colour });

export const createHeatStart = (tournament: Tournament, fixture: FixtureView): LogAction => ({
  type: 'matchStart',
  payload: {
    pairs: listTeamsToPlay(fixture).map(toBadge),
    target: getHeatTarget(tournament, fixture),
  },
});

/** For a result with no ball played. Null while the teams are not known. */
export function createSetupWithoutPlay(
  tournament: Tournament,
  fixture: FixtureView,
  findSavedTeam?: (id: string) => Team | undefined,
): MatchSetup | null {
  const [first, second] = fixture.score?.teams ?? listTeamsToPlay(fixture);
  if (!first || !second) return null;

  // Its scorer may have changed the number of sets.
  const planned = getFixtureMatchFormat(tournament, fixture);
  const { setsToWin, fixedSets } = fixture.score?.startedAt ? fixture.score : planned;
  const format = { ...planned, setsToWin, fixedSets };
  const withRoster = (team: TeamBadge) =>
    teamForMatch({ ...findSavedTeam?.(team.id), ...toBadge(team) }, format);
  return { format, teams: { A: withRoster(first), B: withRoster(second) }, opening: null };
}
