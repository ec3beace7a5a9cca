import type { View } from 'react-native';
import { POSITION_NAMES } from '@/core/match/court';
import type { MatchFormat } from '@/core/schemas/format';
import type { Translate } from '@/lib/i18n/translate';
import type { Point } from './Draggable';

/** IV, III, II at the net and V, VI, I behind, as on a coach's lineup sheet. */
const COURT_ROWS = [
  [3, 2, 1],
  [4, 5, 0],
];
const ORDER_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
];

export const getPositionRows = ({ rotates, playersOnCourt }: MatchFormat) =>
  (rotates ? COURT_ROWS : ORDER_ROWS)
    .map((row) => row.filter((index) => index < playersOnCourt))
    .filter((row) => row.length > 0);

/** The position of the grid that lies under a point, if any. */
export function findPositionAt(format: MatchFormat, grid: View, { x, y }: Point) {
  const box = grid.getBoundingClientRect();
  const rows = getPositionRows(format);
  const row = rows[Math.floor(((y - box.y) / box.height) * rows.length)];
  return row?.[Math.floor(((x - box.x) / box.width) * row.length)];
}

export const getPositionName = (t: Translate, { rotates }: MatchFormat, index: number) =>
  rotates
    ? t('lineup.position', { position: POSITION_NAMES[index] ?? '' })
    : t('lineup.server', { order: index + 1 });
