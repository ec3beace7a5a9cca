import { useState } from 'react';
import type { DivisionView, FinalPlace } from '@/core/tournament/view/types';
import { getRankingNote, getRankingTitle } from '@/lib/i18n/divisionWords';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { TeamRow } from '../ui/TeamRow';

/** The rows that fit on a TV for each of `divisionCount` rankings. */
function getInitialRowCount(divisionCount: number) {
  if (divisionCount === 1) return 16;
  return divisionCount <= 3 ? 8 : 3;
}

/** The final ranking of each finished division. */
export function Rankings({ divisions }: { divisions: DivisionView[] }) {
  const { t } = usePage();
  if (!divisions.some(({ ranking }) => ranking)) return null;
  return (
    <div className="rankings" data-multiple={divisions.length > 1}>
      {divisions.map(
        (division) =>
          division.ranking && (
            <Ranking
              key={`${division.id}/${divisions.length}`}
              title={getRankingTitle(t, divisions, division.id)}
              division={division}
              ranking={division.ranking}
              initialRowCount={getInitialRowCount(divisions.length)}
            />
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
              <TeamRow team={team}>{note && <span className="caption"> {note}</span>}</TeamRow>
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
