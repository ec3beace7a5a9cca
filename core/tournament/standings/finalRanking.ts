import { groupBy } from '../lists';
import { isByDefault, isSettled } from '../view/queries';
import type { FinalPlace, FixtureView, GroupTable, TeamView } from '../view/types';
import { compareAcrossGroups } from './measures';

/** What a stage has produced. `fixtures` are in dependency order, and `teams` in seeding order. */
export interface StageResults {
  teams: TeamView[];
  fixtures: FixtureView[];
  tables: GroupTable[];
}

/**
 * By team id, the place that its last settled fixture leaves it. A winner that has yet to play on
 * stands just above the loser. `fixtures` are in dependency order.
 */
export function getReachedPlaces(fixtures: FixtureView[]): Map<string, number> {
  const reached = new Map<string, number>();
  for (const { places, sides, winner } of fixtures.filter(isSettled)) {
    if (!places) continue;
    const [best, onLoss] = places;
    const onWin = onLoss - best === 1 ? best : onLoss - 0.5;
    sides.forEach((side, index) => {
      if (side.kind === 'team') reached.set(side.team.id, index === winner ? onWin : onLoss);
    });
  }
  return reached;
}

/** The teams of a bracket by how far they got. Those that went out together share a list. */
export function listBracketPlaces({ teams, fixtures }: StageResults): TeamView[][] {
  const reached = getReachedPlaces(fixtures);
  const getPlace = ({ id }: TeamView) => reached.get(id) ?? 0;
  const ranked = teams.filter(getPlace).sort((a, b) => getPlace(a) - getPlace(b));
  return [...groupBy(ranked, getPlace).values()];
}

/** The teams of a stage's tables, one to a list: by place, then across the groups, then by seed. */
export const listTablePlaces = ({ teams, tables }: StageResults): TeamView[][] =>
  tables
    .flatMap(({ lines }) => lines)
    .sort(
      (a, b) =>
        a.place - b.place ||
        compareAcrossGroups(a, b) ||
        teams.indexOf(a.team) - teams.indexOf(b.team),
    )
    .map(({ team }) => [team]);

/**
 * Ranks every team by its first appearance in `places`, whose lists each hold the teams that share a
 * place. A team that withdrew without playing in any of `fixtures` comes last.
 */
export function buildFinalRanking(
  teams: TeamView[],
  places: TeamView[][],
  fixtures: FixtureView[],
): FinalPlace[] {
  const hasPlayed = (team: TeamView) =>
    fixtures.some(
      (fixture) => !isByDefault(fixture) && fixture.score?.teams.some(({ id }) => id === team.id),
    );
  const absentTeams = teams.filter((team) => team.withdrawnAt && !hasPlayed(team));
  const unranked = new Set(teams.filter((team) => !absentTeams.includes(team)));

  const ranking: FinalPlace[] = [];
  function addPlace(sharingTeams: TeamView[]) {
    const place = ranking.length + 1;
    ranking.push(...sharingTeams.map((team) => ({ place, team })));
  }
  for (const sharingTeams of places) addPlace(sharingTeams.filter((team) => unranked.delete(team)));
  for (const team of [...unranked, ...absentTeams]) addPlace([team]);
  return ranking;
}
