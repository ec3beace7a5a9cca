import { selectMatchScore } from '@/core/log/mainScore';
import { opponentOf, type Side } from '@/core/match/sides';
import type { MatchBoard, Pair } from '@/core/public/types';

export type BoardTeam = ReturnType<typeof teamOn>;

/** One team's share of the board. */
export function teamOn(board: MatchBoard, side: Side) {
  const own = <T>([a, b]: Pair<T>) => (side === 'A' ? a : b);
  return {
    ...own(board.teams),
    side,
    /** The large number: points while the match is played, and sets at the end. */
    figure: own(selectMatchScore(!board.ending, board.scores, board.setsWon)),
    setsWon: own(board.setsWon),
    finishedSets: board.finishedSets.map(own),
    timeoutsUsed: own(board.timeoutsUsed),
    atStake: own(board.atStake),
    serves: board.server === side,
    won: board.winner === side,
  };
}

/** Both teams, from left to right. */
export function teamsFrom(board: MatchBoard, left: Side, mirrored = false): Pair<BoardTeam> {
  const first = mirrored ? opponentOf(left) : left;
  return [teamOn(board, first), teamOn(board, opponentOf(first))];
}

/** "25–21" for each finished set. */
export const setTexts = ([first, second]: Pair<BoardTeam>) =>
  first.finishedSets.map((points, set) => `${points}–${second.finishedSets[set]}`);
