import { SectionTitle } from '@/components/ui';
import { listFeaturedTournaments } from '@/core/tournament/featured';
import { useNow } from '@/lib/hooks/useNow';
import { useWords } from '@/lib/i18n/useWords';
import { useTournamentItems } from '@/store/tournamentHooks';
import { TournamentCard } from './TournamentCard';

const MIN_CARD_COUNT = 2;

/** Home's section of the tournaments that play today, or nearest to today. */
export function FeaturedTournaments() {
  const { t } = useWords();
  const now = useNow();
  const records = useTournamentItems().map(({ record }) => record);
  if (records.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('tabs.tournaments')} />
      {listFeaturedTournaments(records, now, MIN_CARD_COUNT).map(({ id }) => (
        <TournamentCard key={id} id={id} />
      ))}
    </>
  );
}
