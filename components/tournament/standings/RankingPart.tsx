import { Icon, SectionTitle } from '@/components/ui';
import type { DivisionView } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { EntrantRow } from '../teams/EntrantRow';
import { CardSlice } from './CardSlice';

type Props = { division: DivisionView; from: number; to: number };

export function RankingPart({ division, from, to }: Props) {
  const { t } = useWords();
  const { getDivisionName } = useFixtureWords();
  const ranking = division.ranking ?? [];
  return (
    <>
      {from === 0 && (
        <SectionTitle title={dotted(getDivisionName(division.id), t('tournament.finalRanking'))} />
      )}
      {ranking.slice(from, to).map(({ team, place }, index) => (
        <CardSlice
          key={index}
          role="group"
          accessible
          aria-label={dotted(
            t('dashboard.place', { place, team: team.name }),
            team.withdrawnAt && t('entrant.withdrawn'),
          )}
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
