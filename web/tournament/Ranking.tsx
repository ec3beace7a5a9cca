import { useState } from 'react';
import type { FinalPlace } from '@/core/tournament/view/types';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { TeamRow } from '../ui/TeamRow';

/** As many as a TV has room for. */
const FIRST_PLACES = 16;

export function Ranking({ ranking }: { ranking: FinalPlace[] }) {
  const { t } = usePage();
  const [count, setCount] = useState(FIRST_PLACES);
  return (
    <Section className="ranking" title={t('tournament.finalRanking')}>
      <ol className="card flush rows ranked">
        {ranking.slice(0, count).map(({ place, team }) => (
          <li key={team.id}>
            <span className="display place" data-first={place === 1}>
              {place}
            </span>{' '}
            <TeamRow team={team} />
          </li>
        ))}
      </ol>
      {ranking.length > count && (
        <button className="card more" onClick={() => setCount(ranking.length)}>
          {t('spectator.showMore')}
        </button>
      )}
    </Section>
  );
}
