import { SIDES, type Side } from '@/core/match/sides';
import type { Person, Sanction } from '@/core/schemas/playAction';
import type { SanctionEntry, ScoreSheet } from '@/core/scoreSheet/scoreSheet';

/** A group of cells for one kind of sanction. `width` is that of the whole group, in pixels. */
export type SanctionColumn = { kind: Sanction['kind']; cellCount: number; width: number };

export const PLAYER_COLUMNS: SanctionColumn[] = [
  { kind: 'warning', cellCount: 1, width: 56 },
  { kind: 'penalty', cellCount: 2, width: 64 },
  { kind: 'expulsion', cellCount: 1, width: 52 },
  { kind: 'disqualification', cellCount: 1, width: 60 },
];

export const DELAY_COLUMNS: SanctionColumn[] = [
  { kind: 'delayWarning', cellCount: 1, width: 110 },
  { kind: 'delayPenalty', cellCount: 3, width: 120 },
];

/** Whose cells: a starter's in one set, or without `person`, the team's. */
export type CellOwner = { set: number; team: Side; person?: Person | null };

/** The sanctions that the cells of `column` hold for `owner`. */
export const listCellSanctions = (sheet: ScoreSheet, owner: CellOwner, column: SanctionColumn) =>
  sheet.sanctions
    .filter(
      ({ set, team, kind }) => set === owner.set && team === owner.team && kind === column.kind,
    )
    .filter((sanction) => !('person' in sanction) || sanction.person === owner.person)
    .slice(0, column.cellCount);

/** The sanctions that have no cell, such as a coach's, a substitute's or a fourth delay penalty. */
export function listUnlistedSanctions(sheet: ScoreSheet): SanctionEntry[] {
  const listed = sheet.sets.flatMap(({ set, play }) =>
    SIDES.flatMap((team) =>
      (play?.teams[team].starters ?? []).flatMap((person) =>
        [...PLAYER_COLUMNS, ...DELAY_COLUMNS].flatMap((column) =>
          listCellSanctions(sheet, { set, team, person }, column),
        ),
      ),
    ),
  );
  return sheet.sanctions.filter((sanction) => !listed.includes(sanction));
}
