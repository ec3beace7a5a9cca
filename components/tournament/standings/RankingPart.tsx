import { Icon, SectionTitle } from '@/components/ui';
import type { FinalPlace } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { EntrantRow } from '../teams/EntrantRow';
import { CardSlice } from './CardSlice';

type Props = { ranking: FinalPlace[]; from: number; to: number };

export function RankingPart({ ranking, from, to }: Props) {
  const { t } = useWords();
  return (
    <>
      {from === 0 && <SectionTitle title={t('tournament.finalRanking')} />}
      {ranking.slice(from, to).map(({ team, place }, index) => (
        <CardSlice
          key={index}
          role="group"
          accessible
          aria-label={t('dashboard.place', { place, team: team.name })}
          first={from + index === 0}
          last={from + index === ranking.length - 1}
        >
          <EntrantRow
            team={team}
            place={place}
            trailing={place === 1 && <Icon name="trophy" tone="accent" />}
          />
        </CardSlice>
      ))}
    </>
  );
}
