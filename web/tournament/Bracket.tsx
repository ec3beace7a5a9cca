import { showsDuty } from '@/core/public/excerpt';
import {
  countBracketColumns,
  getFillingBoxWidth,
  layoutBracket,
} from '@/core/tournament/view/bracket';
import type { FixtureView, TournamentView } from '@/core/tournament/view/types';
import { getRoundPath } from '@/lib/i18n/divisionWords';
import { getFixtureTitle, getRoundName } from '@/lib/i18n/tournamentWords';
import { usePageWidth } from '../hooks/usePageWidth';
import { usePage } from '../pageContext';
import { RowWidthContext } from '../ui/Name';
import { Section } from '../ui/Section';
import { FixtureCard } from './FixtureCard';

type BracketView = Pick<TournamentView, 'divisions' | 'fixtures'>;

const SIZES = { boxHeight: 100, columnGap: 24, rowGap: 12 };

const BOX_WIDTH = { min: 180, whenScrolling: 212, max: 480 };
const PAGE_MARGINS = 32;
/** The padding and borders of a box, and its font size. */
const BOX = { inset: 26, fontSize: 14 };
const DUTY_LINE_HEIGHT = 17;

const getBoxHeight = (fixtures: FixtureView[]) =>
  SIZES.boxHeight +
  (fixtures.some((fixture) => fixture.isInBracket && showsDuty(fixture)) ? DUTY_LINE_HEIGHT : 0);

/** The boxes fill a page that has room for every round. */
function getBoxWidth(fixtures: FixtureView[], pageWidth: number) {
  const columnCount = countBracketColumns(fixtures);
  const width = getFillingBoxWidth(pageWidth - PAGE_MARGINS, columnCount, SIZES.columnGap);
  return width < BOX_WIDTH.min ? BOX_WIDTH.whenScrolling : Math.min(width, BOX_WIDTH.max);
}

export function Bracket({ view }: { view: BracketView }) {
  const { t } = usePage();
  const boxHeight = getBoxHeight(view.fixtures);
  const boxWidth = getBoxWidth(view.fixtures, usePageWidth());
  const sections = layoutBracket(view, { ...SIZES, boxWidth, boxHeight });
  return sections.map(({ key, width, height, columns, boxes, lines, ...label }) => (
    <Section key={key} title={getRoundPath(t, view.divisions, label)}>
      <div className="bracket">
        {columns.length > 1 && (
          <p className="rounds caption" style={{ width, gap: SIZES.columnGap }}>
            {columns.map((column) => (
              <b key={column.x}>{getRoundName(t, column.name)}</b>
            ))}
          </p>
        )}
        <div className="draw" style={{ width, height }}>
          <svg width={width} height={height} aria-hidden>
            {lines.map((line) => (
              <path key={line.key} d={line.path} />
            ))}
          </svg>
          <RowWidthContext value={(boxWidth - BOX.inset) / BOX.fontSize}>
            {boxes.map(({ fixture, x, y }) => (
              <FixtureCard
                key={fixture.id}
                fixture={fixture}
                style={{ left: x, top: y, width: boxWidth, height: boxHeight }}
              >
                {getFixtureTitle(t, fixture)}
              </FixtureCard>
            ))}
          </RowWidthContext>
        </div>
      </div>
    </Section>
  ));
}
