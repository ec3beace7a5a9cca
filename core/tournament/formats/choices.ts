import type { OptionRange } from './types';

export const between = (min: number, max: number, usual: number, step = 1): OptionRange => ({
  min,
  max,
  step,
  usual,
});

/** Groups of two or more; of about four unless the organizer says otherwise. */
export const groupCounts = (teamCount: number, min: number) =>
  between(min, Math.floor(teamCount / 2), Math.round(teamCount / 4));

/** A match for third place needs two semifinals that are played. */
export const hasSemifinals = (entrants: number) => entrants >= 4;

/** For a knockout of each group's first places. */
export function qualifyingChoices(teamCount: number, groupCount: number, advancing: number) {
  const [min, usual] = groupCount === 1 ? [2, 4] : [1, 2];
  return {
    advancePerGroup: between(min, Math.floor(teamCount / groupCount), usual),
    thirdPlace: hasSemifinals(groupCount * advancing),
  };
}
