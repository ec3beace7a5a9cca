import { NIL_ALL, opponentOf, type Side } from '@/core/match/sides';
import { setScores, type MatchState } from '@/core/match/state';

export const leftToRight = ({ left }: MatchState): [Side, Side] => [left, opponentOf(left)];

/** Through an interval it stays that of the set just played. */
export const shownScore = (state: MatchState) => setScores(state).at(-1) ?? NIL_ALL;

export const playerName = ({ teams }: MatchState, side: Side, player: number) =>
  teams[side].players.find(({ number }) => number === player)?.name ?? '';
