import { groupBy } from '../lists';
import { listTrees } from './bracket';
import type { FixtureView } from './types';

interface PartLimits {
  maxColumnCount: number;
  /** At least the rows of a full tree of `maxColumnCount` rounds. */
  maxRowCount: number;
}

/** Splits `fixtures` into the fewest runs of rounds, of about equal length. */
function splitByRounds(fixtures: FixtureView[], maxColumnCount: number) {
  const rounds = [...new Set(fixtures.map(({ round }) => round))];
  const runCount = Math.ceil(rounds.length / maxColumnCount);
  const getRunIndex = ({ round }: FixtureView) =>
    Math.floor((rounds.indexOf(round) * runCount) / rounds.length);
  return [...groupBy(fixtures, getRunIndex).values()];
}

/** Splits `fixtures` between whole trees, so that no line is cut. */
function splitByRows(fixtures: FixtureView[], maxRowCount: number) {
  const parts: FixtureView[][] = [];
  let freeRowCount = 0;
  for (const tree of listTrees(fixtures)) {
    if (tree.rowCount > freeRowCount) {
      parts.push([]);
      freeRowCount = maxRowCount;
    }
    parts.at(-1)?.push(...tree.fixtures);
    freeRowCount -= tree.rowCount;
  }
  return parts.map((part) => part.sort((a, b) => a.round - b.round));
}

/**
 * Splits one section of a bracket into smaller brackets that each fit a page. The early rounds
 * come first. `fixtures` and each part are ordered by round.
 */
export const splitBracketSection = (
  fixtures: FixtureView[],
  { maxColumnCount, maxRowCount }: PartLimits,
) => splitByRounds(fixtures, maxColumnCount).flatMap((run) => splitByRows(run, maxRowCount));
