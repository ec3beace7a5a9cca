import type { LogAction } from '@/core/log/applyAction';
import { teamForMatch } from '@/core/match/roster';
import type { MatchSetup } from '@/core/schemas/setup';
import type { Team, TeamBadge } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import { fittedOptions } from './options';
import { teamsToPlay } from './queries';
import { matchFormatFor } from './stageFormat';
import type { FixtureView } from './types';

export const heatTargetOf = (tournament: Tournament) =>
  (tournament.schedule?.options ?? fittedOptions(tournament)).heatTarget;

/** One pair alone reaches the target, unless the heat was ended on time. */
export const areUsualTotals = (totals: number[], target: number) =>
  Math.max(...totals) === target && totals.indexOf(target) === totals.lastIndexOf(target);

export const heatStart = (tournament: Tournament, fixture: FixtureView): LogAction => ({
  type: 'matchStart',
  payload: {
    pairs: teamsToPlay(fixture).map(({ id, name, colour }) => ({ id, name, colour })),
    target: heatTargetOf(tournament),
  },
});

/** For a result with no ball played. Null while the teams are not known. */
export function setupWithoutPlay(
  tournament: Tournament,
  fixture: FixtureView,
  savedTeam?: (id: string) => Team | undefined,
): MatchSetup | null {
  const [one, other] = fixture.score?.teams ?? teamsToPlay(fixture);
  if (!one || !other) return null;

  // Its scorer may have changed the number of sets.
  const planned = matchFormatFor(tournament, fixture);
  const format = { ...planned, setsToWin: fixture.score?.setsToWin ?? planned.setsToWin };
  const withRoster = (team: TeamBadge) =>
    teamForMatch({ ...savedTeam?.(team.id), ...team }, format);
  return { format, teams: { A: withRoster(one), B: withRoster(other) }, opening: null };
}
