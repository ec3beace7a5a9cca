import type { MatchFormat, MatchLength } from '@/core/schemas/format';
import { MAX_POINTS } from '@/core/schemas/formatLimits';
import { opponentOf, type Score, type Side } from './sides';
import type { MatchState } from './state';

export const mostSets = ({ fixedSets, setsToWin }: MatchLength) => fixedSets ?? setsToWin * 2 - 1;

/** The most sets that one team can win. */
export const getMaxSetsWon = ({
  fixedSets,
  setsToWin,
}: Pick<MatchLength, 'fixedSets' | 'setsToWin'>) => fixedSets ?? setsToWin;

/** A single set is not a deciding set, nor is the last of `fixedSets` unless its length differs. */
export const hasDecidingSet = (length: MatchLength) =>
  length.fixedSets ? length.decidingSetPoints !== length.pointsPerSet : length.setsToWin > 1;

const isDecidingSet = (format: MatchFormat, set: number) =>
  set === mostSets(format) && hasDecidingSet(format);

/** The last of an odd number of sets: no other set balances its first serve and its sides. */
const isUnpairedSet = (format: MatchFormat, set: number) =>
  set >= mostSets(format) && set % 2 === 1;

const targetOf = (format: MatchFormat, set: number) =>
  isDecidingSet(format, set) ? format.decidingSetPoints : format.pointsPerSet;

/** False for a timed format whose sets in practice end only on time. */
export const hasPointTarget = ({
  timeLimit,
  pointsPerSet,
}: Pick<MatchFormat, 'timeLimit' | 'pointsPerSet'>) => !timeLimit || pointsPerSet < MAX_POINTS;

export function getStartingScore(format: MatchFormat, set: number): Score {
  const points = isDecidingSet(format, set) ? 0 : (format.startingScore ?? 0);
  return { A: points, B: points };
}

/** The fewest points that win a set against this many. */
export function pointsToBeat(format: MatchFormat, set: number, points: number) {
  const cap = (isDecidingSet(format, set) ? format.decidingSetCap : format.pointCap) ?? Infinity;
  return Math.max(targetOf(format, set), Math.min(cap, points + format.winBy));
}

export const winsSet = ({ format, set, nextRallyDecides }: MatchState, score: Score, side: Side) =>
  nextRallyDecides
    ? score[side] > score[opponentOf(side)]
    : score[side] >= pointsToBeat(format, set, score[opponentOf(side)]);

export const changesSidesBetweenSets = (format: MatchFormat) => format.sideSwitchEvery === null;

export function isSideSwitchDue({ format, set, score, switchedAt }: MatchState): boolean {
  const every =
    (isDecidingSet(format, set) ? format.decidingSideSwitchEvery : null) ?? format.sideSwitchEvery;
  const played = score.A + score.B;
  if (every !== null) return played % every === 0 && played > switchedAt;
  if (format.keepsSidesInLastSet) return false;
  const halfway = Math.ceil(targetOf(format, set) / 2);
  return isUnpairedSet(format, set) && switchedAt === 0 && Math.max(score.A, score.B) >= halfway;
}

export const isTechnicalTimeoutDue = ({ format, set, score, technicalTimeoutTaken }: MatchState) =>
  score.A + score.B === format.technicalTimeoutAt &&
  !technicalTimeoutTaken &&
  !isDecidingSet(format, set);

export const needsToss = ({ format, set }: MatchState) =>
  set === 1 || format.tossEverySet || isUnpairedSet(format, set);
