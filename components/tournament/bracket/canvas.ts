import { SPACE } from '@/constants/layout';
import type { Planning } from '@/core/schemas/calendar';
import {
  countBracketColumns,
  getFillingBoxWidth,
  layoutBracket,
} from '@/core/tournament/view/bracket';
import type { TournamentView } from '@/core/tournament/view/types';

const COLUMN_GAP = SPACE.xl;
const BOX_WIDTH = { min: 167, maxWhenScrolling: 230, max: 480 };

/** The boxes fill a screen that has room for every round. Otherwise at least two rounds fit. */
function getBoxWidth({ fixtures }: TournamentView, screenWidth: number) {
  const width = screenWidth - 2 * SPACE.lg;
  const fillingWidth = getFillingBoxWidth(width, countBracketColumns(fixtures), COLUMN_GAP);
  if (fillingWidth >= BOX_WIDTH.min) return Math.min(BOX_WIDTH.max, fillingWidth);
  const twoRoundsWidth = getFillingBoxWidth(width, 2, COLUMN_GAP);
  return Math.min(BOX_WIDTH.maxWhenScrolling, Math.max(BOX_WIDTH.min, twoRoundsWidth));
}

export const TITLE_HEIGHT = 32;

/** The sections one below the other, each round with the place of its first fixture. */
export function canvasOf(view: TournamentView, screenWidth: number, { hasDuty }: Planning) {
  const sizes = {
    boxWidth: getBoxWidth(view, screenWidth),
    boxHeight: hasDuty ? 108 : 88,
    columnGap: COLUMN_GAP,
    rowGap: SPACE.md,
  };
  let height = 0;
  const sections = layoutBracket(view, sizes).map((section) => {
    const top = height + TITLE_HEIGHT;
    height = top + section.height + SPACE.xl;
    return { ...section, top };
  });
  const rounds = sections.flatMap(
    ({ key, name: side, divisionId, stageLabel, top, columns, boxes }) =>
      columns.map(({ x, name }) => {
        const tops = boxes.filter((box) => box.x === x).map(({ y }) => y);
        return {
          key: `${key} ${x}`,
          side,
          divisionId,
          stageLabel,
          name,
          x,
          y: top + Math.min(...tops) - TITLE_HEIGHT,
        };
      }),
  );
  // In the order in which they are read aloud.
  const boxes = sections.flatMap((section) =>
    section.boxes
      .map((box) => ({ ...box, y: box.y + section.top }))
      .sort((a, b) => a.x - b.x || a.y - b.y),
  );
  const width = Math.max(0, ...sections.map((section) => section.width));
  return { sizes, sections, rounds, boxes, width, height };
}

export type Canvas = ReturnType<typeof canvasOf>;
