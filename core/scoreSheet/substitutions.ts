import type { Score } from '@/core/match/sides';
import type { Exchange } from '@/core/match/state';

export interface Stoppage {
  score: Score;
  /** It came after the set's first side switch. */
  isAfterSwitch: boolean;
}

export interface SubstitutionEntry extends Stoppage, Exchange {
  /** The lineup column of `playerOut`, from 0. */
  column: number;
  isExceptional: boolean;
}

/** What the column of one starter holds: one substitute, and the starter's return. */
export function getColumnSubstitutions(
  substitutions: readonly SubstitutionEntry[],
  column: number,
) {
  const inColumn = substitutions.filter((entry) => entry.column === column && !entry.isExceptional);
  const [entry, next] = inColumn;
  const starterReturn = next?.playerIn === entry?.playerOut ? next : undefined;
  return { entry, starterReturn, overflow: inColumn.slice(starterReturn ? 2 : 1) };
}

/** The regular substitutions that no column has room for, in the order of play. */
export const listOverflowSubstitutions = (substitutions: readonly SubstitutionEntry[]) =>
  substitutions.filter((entry) =>
    getColumnSubstitutions(substitutions, entry.column).overflow.includes(entry),
  );
