import type { MatchSummary } from '@/core/schemas/match';
import type { FixtureScore, SideView } from './types';

function reorder<T>(values: T[], moves: number[]): T[] {
  const reordered = [...values];
  values.forEach((value, index) => (reordered[moves[index] ?? index] = value));
  return reordered;
}

/** A match's figures in the order of its fixture's sides, whichever way round it was scored. */
export function scoreFor(sides: SideView[], summary: MatchSummary): FixtureScore {
  const { teams, sets, setsWon, setsToWin, serving, ranking, ending } = summary;
  const seats = teams.map(({ id }) => sideOfTeam(sides, id));
  if (seats.includes(-1) || seats.every((seat, index) => seat === index)) {
    return { teams, sets, setsWon, setsToWin, serving, ranking, ending };
  }

  // Not the seats themselves: a heat can have gone ahead without a pair.
  const moves = seats.map((seat) =>
    seats.reduce((ahead, other) => ahead + Number(other < seat), 0),
  );
  return {
    teams: reorder(teams, moves),
    sets: sets.map((set) => reorder(set, moves)),
    setsWon: reorder(setsWon, moves),
    setsToWin,
    serving: serving === null ? null : (moves[serving] ?? null),
    ranking: ranking?.map((index) => moves[index] ?? index) ?? null,
    ending,
  };
}

/** -1 for a team that is not there. */
export const sideOfTeam = (sides: SideView[], teamId: string | undefined) =>
  sides.findIndex((side) => side.kind === 'team' && side.team.id === teamId);
