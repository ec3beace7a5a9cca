import type { Source } from '@/core/schemas/tournament';
import { groupBy } from '../lists';
import { BYE, type Sheet } from './sheet';

/** With four groups, the first gets seeds 1, 8, 9 and 16. */
export function snake<T>(seeds: T[], groupCount: number): T[][] {
  const lap = groupCount * 2;
  return [...groupBy(seeds, (_, seed) => Math.min(seed % lap, lap - 1 - (seed % lap))).values()];
}

/**
 * The circle method: the top seed stands in the centre and the others round it. Teams that face
 * each other across an axis meet, one on the axis meets the centre, and the axis turns.
 *
 * An odd field turns by half steps instead of adding a dummy team, which spreads each team's rest
 * evenly. Either way, any run of matches shorter than a round holds no team twice, so the timetable
 * can cut the list into full slots.
 */
function circlePairs([centre = BYE, ...circle]: Source[]): Source[][] {
  const { length } = circle;
  const at = (position: number) => circle[length - 1 - ((position + length) % length)] ?? BYE;
  const step = length % 2 === 1 ? 1 : 0.5;
  const pairs: Source[][] = [];
  for (let axis = 0; axis < length * step; axis += step) {
    for (let offset = axis % 1; offset <= length / 2; offset++) {
      const [one, other] = [at(axis + offset), at(axis - offset)];
      pairs.push([one === other ? centre : one, other]);
    }
  }
  return pairs;
}

/** A round-robin in each group. Returns the groups. */
export function addGroups(sheet: Sheet, seeds: Source[], groupCount: number): Source[][] {
  const stage = groupCount === 1 ? 'league' : 'group';
  const groups = snake(seeds, groupCount);
  groups.forEach((teams, group) => {
    const perRound = Math.floor(teams.length / 2);
    circlePairs(teams).forEach((sides, index) => {
      sheet.add({ stage, group, round: Math.floor(index / perRound) + 1 }, sides);
    });
  });
  return groups;
}
