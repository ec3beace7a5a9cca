import { sum } from '@/core/tournament/lists';
import type { GroupTable } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';

/** Each column's width, and the narrowest table that shows it. */
const COLUMNS = {
  played: { width: 22, from: 348 },
  wins: { width: 22, from: -Infinity },
  draws: { width: 22, from: -Infinity },
  losses: { width: 22, from: 318 },
  matchPoints: { width: 30, from: -Infinity },
  sets: { width: 50, from: -Infinity },
  points: { width: 66, from: 268 },
};

const TWO_DIGITS = 18;

/** A narrow table leaves out the columns that matter least, to keep names readable. */
export function useColumns(table: GroupTable, tableWidth: number) {
  const { t } = useWords();
  const fontScale = useFontScale();
  const names = table.columns;
  const optional = names.filter((name) => name === 'matchPoints' || name === 'draws');
  const room = tableWidth / fontScale - sum(optional.map((name) => COLUMNS[name].width));
  const scale = fontScale * (room > 568 ? 1.6 : 1);
  const isLong = table.lines.some((line) => Math.max(line.pointsWon, line.pointsLost) > 999);

  return names
    .filter((name) => names.length <= 3 || room >= COLUMNS[name].from)
    .map((name) => {
      const extra = isLong && (name === 'sets' || name === 'points') ? TWO_DIGITS : 0;
      return {
        name,
        label: t(`tournament.column.${name}`),
        width: (COLUMNS[name].width + extra) * scale,
      };
    });
}

export type Columns = ReturnType<typeof useColumns>;

export const getColumnsWidth = (columns: Columns) => sum(columns.map(({ width }) => width));
