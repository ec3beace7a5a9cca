import { useState } from 'react';
import type { DivisionView, FinalPlace } from '@/core/tournament/view/types';
import { getRankingNote, getRankingTitle } from '@/lib/i18n/divisionWords';
import { usePage } from '../pageContext';
import { RowWidthContext } from '../ui/Name';
import { Section } from '../ui/Section';
import { TeamRow } from '../ui/TeamRow';

/** The rows that fit on a TV for each of `divisionCount` rankings. */
function getInitialRowCount(divisionCount: number) {
  if (divisionCount === 1) return 16;
  return divisionCount <= 3 ? 8 : 3;
}

/** The layout of rankings in venue.css. Sizes are in rem. */
const TV = { singleFontSize: 2.6, multipleFontSize: 1.7, rowsPerColumn: 8, minRankingWidth: 21 };
/** In ems: a card's padding, its gap and the place; and a note such as "Withdrawn". */
const ROW_INSET = 5;
const NOTE_WIDTH = 4.5;

/** The width of a team's row in ems, if all rankings together are `width` rem wide. */
function getRowWidth(width: number, divisionCount: number, rowCount: number) {
  const columnWidth =
    divisionCount > 1
      ? width /
        Math.min(divisionCount, Math.floor(width / TV.minRankingWidth)) /
        TV.multipleFontSize
      : width / (rowCount > TV.rowsPerColumn ? 2 : 1) / TV.singleFontSize;
  return columnWidth - ROW_INSET;
}

interface Props {
  divisions: DivisionView[];
  /** The width on a TV, in rem. Without it names wrap. */
  width?: number;
}

/** The final ranking of each finished division. */
export function Rankings({ divisions, width = Infinity }: Props) {
  const { t } = usePage();
  if (!divisions.some(({ ranking }) => ranking)) return null;
  return (
    <div className="rankings" data-multiple={divisions.length > 1}>
      {divisions.map(
        (division) =>
          division.ranking && (
            <RowWidthContext
              key={`${division.id}/${divisions.length}`}
              value={getRowWidth(width, divisions.length, division.ranking.length)}
            >
              <Ranking
                title={getRankingTitle(t, divisions, division.id)}
                division={division}
                ranking={division.ranking}
                initialRowCount={getInitialRowCount(divisions.length)}
              />
            </RowWidthContext>
          ),
      )}
    </div>
  );
}

interface RankingProps {
  title: string;
  division: DivisionView;
  ranking: FinalPlace[];
  initialRowCount: number;
}

function Ranking({ title, division, ranking, initialRowCount }: RankingProps) {
  const { t } = usePage();
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <Section className="ranking" title={title}>
      <ol className="card flush rows ranked">
        {ranking.slice(0, rowCount).map(({ place, team }) => {
          const note = getRankingNote(t, division, team);
          return (
            <li key={team.id}>
              <span className="display place" data-first={place === 1}>
                {place}
              </span>{' '}
              <TeamRow team={team} trailingWidth={note ? NOTE_WIDTH : 0}>
                {note && <span className="caption"> {note}</span>}
              </TeamRow>
            </li>
          );
        })}
      </ol>
      {ranking.length > rowCount && (
        <button className="card more" onClick={() => setRowCount(ranking.length)}>
          {t('spectator.showMore')}
        </button>
      )}
    </Section>
  );
}
