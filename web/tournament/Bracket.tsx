import { layoutBracket, type BracketSection } from '@/core/tournament/view/bracket';
import type { TournamentView } from '@/core/tournament/view/types';
import { getFixtureTitle, getRoundName } from '@/lib/i18n/tournamentWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { FixtureCard } from './FixtureCard';

const SIZES = { boxWidth: 212, boxHeight: 100, columnGap: 24, rowGap: 12 };

export const bracketOf = (view: TournamentView) => layoutBracket(view, SIZES);

export function Bracket({ sections }: { sections: BracketSection[] }) {
  const { t } = usePage();
  return sections.map(({ key, name, width, height, columns, boxes, lines }) => (
    <Section key={key} title={getRoundName(t, name)}>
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
              style={{ left: x, top: y, width: SIZES.boxWidth, height: SIZES.boxHeight }}
            >
              {getFixtureTitle(t, fixture)}
            </FixtureCard>
          ))}
        </div>
      </div>
    </Section>
  ));
}
