import { useWindowDimensions } from 'react-native';
import type { GroupTable } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';

/** Each column's width, and the narrowest screen that shows it. */
const COLUMNS = {
  played: { width: 22, from: 380 },
  wins: { width: 22, from: 0 },
  draws: { width: 22, from: 0 },
  losses: { width: 22, from: 350 },
  matchPoints: { width: 30, from: 0 },
  sets: { width: 50, from: 0 },
  points: { width: 66, from: 300 },
};

const TWO_DIGITS = 18;

/** A narrow screen leaves out the columns that matter least, to keep names readable. */
export function useColumns(table: GroupTable) {
  const { t } = useWords();
  const { width, fontScale } = useWindowDimensions();
  const names = table.columns;
  const room = width / fontScale - (names.includes('matchPoints') ? COLUMNS.matchPoints.width : 0);
  const scale = fontScale * (room > 600 ? 1.6 : 1);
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
