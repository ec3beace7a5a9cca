import { pointsToBeat } from '@/core/match/setRules';
import { leaderOf, opponentOf, SIDES, type Side, type Sides } from '@/core/match/sides';
import type { MatchFormat } from '@/core/schemas/format';
import type { FixtureView } from './view/types';

/** How far beyond its target a set is expected to go at most. It decides only when the focus moves. */
const MAX_EXPECTED_EXTENSION = 12;

/** The boxes of a result that is being typed. Null is an empty box. */
export type TypedSets = Sides<number | null>[];

export interface ScoreBox {
  setIndex: number;
  side: Side;
}

/** Whether another digit in `box` would make a score that `format` hardly ever gives. */
export function isBoxComplete(format: MatchFormat, sets: TypedSets, { setIndex, side }: ScoreBox) {
  const points = sets[setIndex]?.[side] ?? NaN;
  const target = pointsToBeat(format, setIndex + 1, 0);
  const opposingPoints = sets[setIndex]?.[opponentOf(side)];
  // Team B's box is typed second, so a value in it is left over from an earlier result.
  const highestOpposing = (side === 'B' && opposingPoints) || target + MAX_EXPECTED_EXTENSION;
  return points === 0 || points * 10 > pointsToBeat(format, setIndex + 1, highestOpposing);
}

function isDecided({ fixedSets, setsToWin }: MatchFormat, sets: TypedSets) {
  const winners = sets.map(({ A, B }) => leaderOf({ A: A ?? 0, B: B ?? 0 }));
  return (
    !fixedSets &&
    SIDES.some((side) => winners.filter((winner) => winner === side).length >= setsToWin)
  );
}

/** The box to type after `box`, or null if the sets up to it end the match. */
export function findNextBox(
  format: MatchFormat,
  sets: TypedSets,
  { setIndex, side }: ScoreBox,
): ScoreBox | null {
  if (side === 'A') return { setIndex, side: 'B' };
  const setCount = setIndex + 1;
  const isOver = setCount >= sets.length || isDecided(format, sets.slice(0, setCount));
  return isOver ? null : { setIndex: setCount, side: 'A' };
}

/** The first match after `fixtureId` that is ready to play. The search wraps around. */
export function findNextOpenMatch(fixtures: FixtureView[], fixtureId: string) {
  const index = fixtures.findIndex(({ id }) => id === fixtureId);
  return [...fixtures.slice(index + 1), ...fixtures.slice(0, Math.max(0, index))].find(
    ({ state, kind }) => state === 'ready' && kind === 'match',
  );
}
