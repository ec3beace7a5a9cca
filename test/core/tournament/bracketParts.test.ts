import { describe, expect, it } from 'vitest';
import { sum } from '@/core/tournament/lists';
import {
  countBracketColumns,
  listBracketSections,
  listTrees,
} from '@/core/tournament/view/bracket';
import { splitBracketSection } from '@/core/tournament/view/bracketParts';
import { organize } from '@/test/support/tournaments';

const LIMITS = { maxColumnCount: 4, maxRowCount: 16 };

describe.each([
  ['singleElim', 16, '4×8'],
  ['singleElim', 32, '3×16 2×2'],
  ['singleElim', 256, '4×16 4×16 4×16 4×16 4×16 4×16 4×16 4×16 4×8'],
  ['doubleElim', 13, '3×8 3×1 3×4 3×2'],
  ['doubleElim', 64, '4×16 4×16 4×2 4×16 3×4 3×2'],
] as const)('a %s of %i teams', (format, teamCount, expectedSizes) => {
  const sections = listBracketSections(organize(format, teamCount, { courts: 16 }).view);
  const parts = sections.flatMap(({ fixtures }) => splitBracketSection(fixtures, LIMITS));

  it(`has parts of ${expectedSizes} columns and rows`, () => {
    const sizes = parts.map(
      (part) =>
        `${countBracketColumns(part)}×${sum(listTrees(part).map(({ rowCount }) => rowCount))}`,
    );
    expect(sizes.join(' ')).toBe(expectedSizes);
  });

  it('has every fixture in exactly one part', () => {
    const expectedIds = sections.flatMap(({ fixtures }) => fixtures.map(({ id }) => id));
    expect(parts.flatMap((part) => part.map(({ id }) => id)).sort()).toEqual(expectedIds.sort());
  });
});
