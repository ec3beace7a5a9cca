import { MAX_LEGS } from '@/core/schemas/stage';
import { MAX_KNOCKOUTS, type FormatOptions } from '@/core/schemas/tournament';
import { countBestQualifiers } from './knockouts';
import type { OptionChoices, OptionRange } from './types';

export const createRange = (
  min: number,
  max: number,
  defaultValue: number,
  step = 1,
): OptionRange => ({
  min,
  max,
  step,
  defaultValue,
});

export const LEGS_RANGE = createRange(1, MAX_LEGS, 1);

/** Groups of two or more; of about four unless the organizer says otherwise. */
export const getGroupCountRange = (teamCount: number, min: number) =>
  createRange(min, Math.floor(teamCount / 2), Math.round(teamCount / 4));

export const getAdvanceRange = (teamCount: number, groupCount: number) =>
  groupCount === 1
    ? createRange(2, teamCount, 4)
    : createRange(1, Math.floor(teamCount / groupCount), 2);

/** A match for third place needs two semi-finals that are played, and all places include it. */
export const getPlacementChoices = (entryCount: number, { allPlaces }: FormatOptions) => ({
  allPlaces: entryCount > 4,
  thirdPlace: entryCount >= 4 && !allPlaces,
});

/** For the knockouts that follow `groupCount` groups, the first of which takes `advancing` of each. */
export function getKnockoutChoices(
  { teamCount, groupCount, advancing }: Record<'teamCount' | 'groupCount' | 'advancing', number>,
  options: FormatOptions,
): OptionChoices {
  const bestCount = countBestQualifiers(teamCount, groupCount, advancing);
  const entryCount = groupCount * advancing + (options.bestThirds ? bestCount : 0);
  const hasSilver = teamCount - entryCount >= 2;
  const hasBronze = teamCount - entryCount - groupCount * advancing >= 2;
  return {
    bestThirds: bestCount > 0,
    knockoutCount: hasSilver ? createRange(1, hasBronze ? MAX_KNOCKOUTS : 2, 1) : undefined,
    ...getPlacementChoices(entryCount, options),
  };
}
