import type { Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import { isBye } from '../sources';
import { listSeedLines } from './seeding';

const replaceGroup = (stage: Stage, group: number, sources: Source[]): Stage => ({
  ...stage,
  entries: stage.entries.map((other, index) => (index === group ? sources : other)),
});

/** `stage` with `entry` added to each group that has fewer than `maxSize` entries, smallest first. */
export const listGroupAdditions = (stage: Stage, entry: Source, maxSize = Infinity) =>
  [...stage.entries.entries()]
    .filter(([, sources]) => sources.length < maxSize)
    .sort(([, a], [, b]) => a.length - b.length)
    .map(([group, sources]) => replaceGroup(stage, group, [...sources, entry]));

/** `stage` with `entry` in place of each bye of its draws, that of the lowest seed first. */
export const listByeReplacements = (stage: Stage, entry: Source) =>
  stage.entries.flatMap((lines, group) => {
    const seeds = listSeedLines(lines.length, stage.options.semiFinals);
    return lines
      .flatMap((source, line) => (isBye(source) ? line : []))
      .sort((a, b) => (seeds[a] ?? 0) - (seeds[b] ?? 0))
      .map((byeLine) =>
        replaceGroup(
          stage,
          group,
          lines.map((source, line) => (line === byeLine ? entry : source)),
        ),
      );
  });
