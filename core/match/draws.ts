import type { MatchFormat } from '@/core/schemas/format';
import { hasDecidingSet } from './setRules';

const STANDARD_DECIDING_SET_POINTS = 15;

/** Whether a set that is level when its time runs out can stand. A best-of match needs winners. */
export const allowsDrawnSets = ({ timeLimit, fixedSets, setsToWin }: MatchFormat) =>
  !!timeLimit?.allowsDraw && (!!fixedSets || setsToWin === 1);

export function canEndInDraw(format: MatchFormat): boolean {
  const { timeLimit, fixedSets } = format;
  if (!timeLimit) return !!fixedSets && fixedSets % 2 === 0;
  return timeLimit.scope === 'match' ? timeLimit.allowsDraw : allowsDrawnSets(format);
}

/**
 * Returns the nearest format that always has a winner: a timed one plays a deciding rally, and an
 * even number of fixed sets gains a deciding set.
 */
export function withoutDraws(format: MatchFormat): MatchFormat {
  if (!canEndInDraw(format)) return format;
  if (format.timeLimit) return { ...format, timeLimit: { ...format.timeLimit, allowsDraw: false } };

  const { fixedSets = 0, ...bestOf } = format;
  const setsToWin = fixedSets / 2 + 1;
  if (hasDecidingSet(format)) return { ...bestOf, setsToWin };
  const decidingSetPoints = Math.min(format.pointsPerSet, STANDARD_DECIDING_SET_POINTS);
  return { ...bestOf, setsToWin, decidingSetPoints };
}
