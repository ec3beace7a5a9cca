import type { Source } from '@/core/schemas/fixture';
import { range, sum } from '../lists';
import { isBye } from '../sources';
import { listSeedLines } from '../stages/seeding';
import { drawQualifiers } from './qualifiers';
import type { FeederStage, TemplateContext } from './types';

const TITLES = ['gold', 'silver', 'bronze'] as const;

/**
 * How many teams of the next place fill a knockout of the first `advancing` of each group. 0 if it
 * has no bye, or if that place has too few teams to choose from.
 */
export function countBestQualifiers(teamCount: number, groupCount: number, advancing: number) {
  const entryCount = groupCount * advancing;
  const byeCount = listSeedLines(entryCount).length - entryCount;
  return byeCount < groupCount && entryCount + byeCount <= teamCount ? byeCount : 0;
}

/** The source of `place` in each group that is large enough to have it. */
export const listPlaceSources = ({ stageId, groupSizes }: FeederStage, place: number) =>
  groupSizes.flatMap((size, group): Source[] =>
    place <= size ? [{ kind: 'place', stageId, group, place }] : [],
  );

/** A draw of the places from `from` to `to` of every group, between `higher` and `lower`. */
function drawPlaces(
  feeder: FeederStage,
  [from, to]: [number, number],
  higher: Source[],
  lower: Source[],
) {
  const { stageId, groupSizes } = feeder;
  const smallestSize = Math.min(...groupSizes);
  const places = range(Math.max(0, to - from + 1)).map((index) => from + index);
  const ofLargerGroups = places
    .filter((place) => place > smallestSize)
    .flatMap((place) => listPlaceSources(feeder, place));
  return drawQualifiers({
    stageId,
    groupCount: groupSizes.length,
    places: places.filter((place) => place <= smallestSize),
    higher,
    lower: [...ofLargerGroups, ...lower],
  });
}

/**
 * Adds a knockout of the first `advancing` of each group of `feeder`. Silver takes as many places
 * again, and the last of several knockouts takes all the rest.
 */
export function addKnockouts(
  feeder: FeederStage,
  advancing: number,
  { options, addStage }: TemplateContext,
) {
  const { stageId, groupSizes } = feeder;
  const { knockoutCount, bestThirds, thirdPlace, allPlaces } = options;
  const bestCount = bestThirds
    ? countBestQualifiers(sum(groupSizes), groupSizes.length, advancing)
    : 0;
  const sharedPlace = advancing + 1;
  const bestSources = (bestCount > 0 ? listPlaceSources(feeder, sharedPlace) : []).map(
    (_, index): Source => ({ kind: 'best', stageId, place: sharedPlace, rank: index + 1 }),
  );

  let from = 1;
  for (const [tier, title] of TITLES.slice(0, knockoutCount).entries()) {
    const takesRest = tier > 0 && tier === knockoutCount - 1;
    const to = takesRest ? Math.max(0, ...groupSizes) : (tier + 1) * advancing;
    const higher = title === 'silver' ? bestSources.slice(bestCount) : [];
    const lower = title === 'gold' ? bestSources.slice(0, bestCount) : [];
    const lines = drawPlaces(feeder, [from, to], higher, lower);
    const entryCount = lines.filter((line) => !isBye(line)).length;
    from = Math.max(to, bestCount > 0 ? sharedPlace : 0) + 1;
    addStage({
      kind: 'knockout',
      title: knockoutCount > 1 ? title : null,
      // A single entry gets a bye, which ranks it between the knockouts above and below.
      entries: [entryCount === 1 ? [...lines, { kind: 'bye' }] : lines],
      options: { thirdPlace: thirdPlace && entryCount >= 4, allPlaces },
    });
  }
}
