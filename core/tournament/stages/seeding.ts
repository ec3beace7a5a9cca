import type { Source } from '@/core/schemas/fixture';
import { groupBy, inTwos } from '../lists';
import { BYE } from '../sources';

/** With four groups, the first gets seeds 1, 8, 9 and 16. */
export function dealInSnake<T>(seeds: T[], groupCount: number): T[][] {
  const period = groupCount * 2;
  const getGroup = (_: T, seed: number) => Math.min(seed % period, period - 1 - (seed % period));
  return [...groupBy(seeds, getGroup).values()];
}

/**
 * The seed (from 0) on each line of a draw padded to a power of 2: 0, 7, 3, 4, 1, 6, 2, 5. With
 * `isMirrored`, every other part of the draw is reversed, which puts the second seed on the last line.
 */
export function listSeedLines(entryCount: number, isMirrored = false): number[] {
  let lines = [0];
  while (lines.length < entryCount) {
    const lastSeed = lines.length * 2 - 1;
    lines = lines.flatMap((seed, line) =>
      isMirrored && line % 2 === 1 ? [lastSeed - seed, seed] : [seed, lastSeed - seed],
    );
  }
  return inTwos(lines).flatMap((pair) => pair.sort((a, b) => a - b));
}

/** The lines of a draw in which the top seeds get the byes. */
export const padDraw = (seeds: Source[], isMirrored = false): Source[] =>
  listSeedLines(seeds.length, isMirrored).map((seed) => seeds[seed] ?? BYE);
