import type { Tally } from '../view/types';

/** Nothing lost is the best ratio, but nothing played is not. */
const getRatio = (won: number, lost: number) => (won === 0 ? 0 : won / lost);

export const MEASURES = {
  wins: (tally: Tally) => tally.wins + tally.draws / 2,
  matchPoints: (tally: Tally) => tally.matchPoints,
  setRatio: (tally: Tally) => getRatio(tally.setsWon, tally.setsLost),
  setDifference: (tally: Tally) => tally.setsWon - tally.setsLost,
  pointRatio: (tally: Tally) => getRatio(tally.pointsWon, tally.pointsLost),
  pointDifference: (tally: Tally) => tally.pointsWon - tally.pointsLost,
};

/** Returns a comparator that orders by the first of `measures` that differs, higher first. */
export const compareByMeasures =
  <T>(measures: ((item: T) => number)[]) =>
  (a: T, b: T) => {
    const deciding = measures.find((measure) => measure(a) !== measure(b));
    return deciding ? Math.sign(deciding(b) - deciding(a)) : 0;
  };

/** Compares teams of different groups by shares and ratios, since groups can differ in size. */
export const compareAcrossGroups = compareByMeasures<Tally>([
  (tally) => getRatio(MEASURES.wins(tally), tally.wins + tally.draws + tally.losses),
  MEASURES.setRatio,
  MEASURES.pointRatio,
]);
