import type { MatchFormat } from '@/core/schemas/format';
import { opponentOf, type Score, type Side } from './sides';
import type { MatchState } from './state';

export const mostSets = (format: MatchFormat) => format.setsToWin * 2 - 1;

/** The only set of a one-set match is not a deciding set. */
const isDecidingSet = (format: MatchFormat, set: number) => set > 1 && set === mostSets(format);

const targetOf = (format: MatchFormat, set: number) =>
  isDecidingSet(format, set) ? format.decidingSetPoints : format.pointsPerSet;

/** The fewest points that win a set against this many. */
export const pointsToBeat = (format: MatchFormat, set: number, points: number) =>
  Math.max(targetOf(format, set), points + format.winBy);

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
  const halfway = Math.ceil(targetOf(format, set) / 2);
  return set === mostSets(format) && switchedAt === 0 && Math.max(score.A, score.B) >= halfway;
}

export const isTechnicalTimeoutDue = ({ format, set, score, technicalTimeoutTaken }: MatchState) =>
  score.A + score.B === format.technicalTimeoutAt &&
  !technicalTimeoutTaken &&
  !isDecidingSet(format, set);

export const needsToss = ({ format, set }: MatchState) =>
  set === 1 || format.tossEverySet || isDecidingSet(format, set);
