import type { Entrant } from '@/core/schemas/tournament';
import { isSettled } from './queries';
import { byMeasures, MEASURES, ratio } from './standings';
import type { FinalPlace, FixtureView, GroupTable, TableLine } from './types';

/**
 * By team id, the place that its last settled fixture leaves it. A winner that has yet to play on
 * stands just above the loser. `fixtures` are in dependency order.
 */
export function placesReached(fixtures: FixtureView[]): Map<string, number> {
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

const acrossGroups = byMeasures<TableLine>([
  ({ place }) => -place,
  ({ wins, losses }) => ratio(wins, wins + losses),
  MEASURES.setRatio,
  MEASURES.pointRatio,
]);

/** Every team once: first by how far it got in the knockout, then the rest by their tables. */
export function finalRanking(
  teams: Entrant[],
  fixtures: FixtureView[],
  tables: GroupTable[],
): FinalPlace[] {
  const reached = placesReached(fixtures.filter(({ group }) => group === undefined));
  const exitOf = ({ id }: Entrant) => reached.get(id) ?? 0;
  const knockout = teams.filter(exitOf).sort((a, b) => exitOf(a) - exitOf(b));
  const exits = knockout.map(exitOf);

  const byTable = tables
    .flatMap(({ lines }) => lines)
    .sort((a, b) => acrossGroups(a, b) || teams.indexOf(a.team) - teams.indexOf(b.team))
    .map(({ team }) => team);

  return [...new Set([...knockout, ...byTable, ...teams])].map((team, index) => ({
    team,
    place: (index < knockout.length ? exits.indexOf(exitOf(team)) : index) + 1,
  }));
}
