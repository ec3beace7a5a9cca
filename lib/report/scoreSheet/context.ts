import { mostSets } from '@/core/match/setRules';
import { opponentOf, type Score, type Side } from '@/core/match/sides';
import type { ScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { formatTime } from '@/lib/i18n/format';
import type { Content } from '../html';
import type { Words } from '../parts';
import { createRange, renderCell, renderCircle, renderRow, renderText } from './cells';

/** Pixels. This is what A4 and Letter have in common in landscape, inside their margins. */
export const SHEET_SIZE = { width: 1000, height: 736 };

/** Pixels between two boxes. */
export const GAP = 4;

export type SheetContext = Words & {
  sheet: ScoreSheet;
  /** The device's, unless given. */
  timeZone?: string;
};

/** A part of the sheet that is never split across pages. `height` is in pixels. */
export type Block = { height: number; content: Content };

/** The sheet's team A, then its team B. */
export const getTeamOrder = ({ teamA }: ScoreSheet): [Side, Side] =>
  teamA === 'B' ? ['B', 'A'] : ['A', 'B'];

/** The letter under which the sheet prints `side`. Empty before the toss. */
export function getLetter({ teamA }: ScoreSheet, side: Side) {
  if (!teamA) return '';
  return side === teamA ? 'A' : 'B';
}

/** "23:22", with the points of `first` in front. */
export const formatScore = (score: Score, first: Side) =>
  `${score[first]}:${score[opponentOf(first)]}`;

export const formatSheetTime = ({ language, timeZone }: SheetContext, instant?: string | null) =>
  instant && formatTime(language, instant, timeZone);

const LETTER_WIDTH = 20;

/** A team's circled letter and its name. Both are blank if `side` is null. */
export const renderTeamName = (
  { sheet }: SheetContext,
  width: number,
  height: number,
  side: Side | null,
) =>
  renderRow(
    renderCell(LETTER_WIDTH, height, 'number', renderCircle(side && getLetter(sheet, side))),
    renderText(width - LETTER_WIDTH, height, 'strong', side && sheet.teams[side].name),
  );

export const getServeText = ({ t }: SheetContext, servesFirst: boolean) =>
  t(servesFirst ? 'scoreSheet.serves' : 'scoreSheet.receives');

/** Every set that the format allows or that has a score, from 1. */
export const listSetNumbers = ({ format, sets }: ScoreSheet) =>
  createRange(Math.max(mostSets(format), sets.length), 1);

/** "Set 2", or for a `part` above 0, "Set 2 (continued)". */
export function getSetTitle({ t }: SheetContext, set: number, part: number) {
  const title = t('stats.set', { set });
  return part === 0 ? title : t('scoreSheet.continued', { title });
}
