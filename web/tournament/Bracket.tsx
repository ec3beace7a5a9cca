import { showsDuty } from '@/core/public/excerpt';
import { layoutBracket } from '@/core/tournament/view/bracket';
import type { FixtureView, TournamentView } from '@/core/tournament/view/types';
import { getRoundPath } from '@/lib/i18n/divisionWords';
import { getFixtureTitle, getRoundName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { FixtureCard } from './FixtureCard';

type BracketView = Pick<TournamentView, 'divisions' | 'fixtures'>;

const SIZES = { boxWidth: 212, boxHeight: 100, columnGap: 24, rowGap: 12 };

const DUTY_LINE_HEIGHT = 17;

const getBoxHeight = (fixtures: FixtureView[]) =>
  SIZES.boxHeight +
  (fixtures.some((fixture) => fixture.isInBracket && showsDuty(fixture)) ? DUTY_LINE_HEIGHT : 0);

export function Bracket({ view }: { view: BracketView }) {
  const { t } = usePage();
  const boxHeight = getBoxHeight(view.fixtures);
  const sections = layoutBracket(view, { ...SIZES, boxHeight });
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
          {boxes.map(({ fixture, x, y }) => (
            <FixtureCard
              key={fixture.id}
              fixture={fixture}
              style={{ left: x, top: y, width: SIZES.boxWidth, height: boxHeight }}
            >
              {getFixtureTitle(t, fixture)}
            </FixtureCard>
          ))}
        </div>
      </div>
    </Section>
  ));
}
