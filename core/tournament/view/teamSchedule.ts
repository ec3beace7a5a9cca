import { isContest, isInPlay, isSettled, isUnplayed, listKnownTeams } from './queries';
import type { FixtureView, SideView, TeamView, TournamentView } from './types';

/** Why a team has no next fixture. */
export type TeamOutlook = 'withdrawn' | 'bye' | 'awaitingResults' | 'finished';

const isSideOf = ({ sides }: FixtureView, teamId: string) =>
  listKnownTeams(sides).some(({ id }) => id === teamId);

export const isDutyOf = ({ duty }: FixtureView, teamId?: string) =>
  duty?.kind === 'team' && duty.team.id === teamId;

/** Whether `teamId` plays or referees `fixture`. */
export const involvesTeam = (fixture: FixtureView, teamId: string) =>
  isSideOf(fixture, teamId) || isDutyOf(fixture, teamId);

/** The contests that `teamId` plays or referees. */
export const listTeamSchedule = <F extends FixtureView>(fixtures: F[], teamId: string) =>
  fixtures.filter((fixture) => isContest(fixture) && involvesTeam(fixture, teamId));

/** The first live or unplayed fixture that `teamId` referees. */
export const findNextDuty = (fixtures: FixtureView[], teamId: string) =>
  fixtures.find(
    (fixture) => isDutyOf(fixture, teamId) && (isUnplayed(fixture) || isInPlay(fixture)),
  );

/** For a `team` that has no live or unplayed fixture. */
export function getTeamOutlook({ fixtures, tables }: TournamentView, team: TeamView): TeamOutlook {
  if (team.withdrawnAt) return 'withdrawn';
  const ownFixtures = fixtures.filter((fixture) => isSideOf(fixture, team.id));
  const ownTables = tables.filter(({ lines }) => lines.some((line) => line.team.id === team.id));

  function canResolveToTeam(side: SideView, fixture: FixtureView) {
    switch (side.kind) {
      case 'winner':
      case 'loser':
        return ownFixtures.some((own) => own.id === side.fixtureId && !isSettled(own));
      case 'place':
        return ownTables.some(
          ({ stageId, group }) => stageId === side.stageId && group === side.group,
        );
      case 'best':
        return ownTables.some(({ stageId }) => stageId === side.stageId);
      case 'undecided':
        return ownTables.some(({ stageId }) => stageId === fixture.stageId);
      default:
        return false;
    }
  }

  const possibleFixtures = fixtures.filter(
    (fixture) =>
      isUnplayed(fixture) && fixture.sides.some((side) => canResolveToTeam(side, fixture)),
  );
  if (possibleFixtures.length === 0) return 'finished';
  const followsBye = ({ stageId, round }: FixtureView) =>
    ownFixtures.some(
      (own) => own.state === 'bye' && own.stageId === stageId && own.round === round - 1,
    );
  return possibleFixtures.some(followsBye) ? 'bye' : 'awaitingResults';
}
