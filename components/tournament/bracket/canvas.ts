import { SPACE } from '@/constants/layout';
import type { Planning } from '@/core/schemas/calendar';
import { layoutBracket } from '@/core/tournament/view/bracket';
import type { TournamentView } from '@/core/tournament/view/types';

/** Two rounds fit side by side on a phone. */
const sizesFor = (screenWidth: number, hasDuty: boolean) => ({
  boxWidth: Math.min(230, Math.max(167, (screenWidth - SPACE.xl) / 2 - SPACE.lg)),
  boxHeight: hasDuty ? 108 : 88,
  columnGap: SPACE.xl,
  rowGap: SPACE.md,
});

export const TITLE_HEIGHT = 32;

/** The sections one below the other, each round with the place of its first fixture. */
export function canvasOf(view: TournamentView, screenWidth: number, { hasDuty }: Planning) {
  const sizes = sizesFor(screenWidth, hasDuty);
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
