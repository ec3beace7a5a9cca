import { useScope } from '@/components/tournament/scope';
import { EntrantRow } from '@/components/tournament/teams/EntrantRow';
import { Card, Column, SectionTitle } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';

/** Nothing until the tournament is over. */
export function FinalRanking() {
  const { t } = useWords();
  const ranking = useScope().view.divisions[0]?.ranking;
  if (!ranking) return null;
  const title = t('tournament.finalRanking');
  return (
    <Column role="group" aria-label={title} style={{ marginBottom: SPACE.md }}>
      <SectionTitle title={title} />
      <Card role="list">
        {ranking.map(({ team, place }) => (
          <Column key={team.id} role="listitem">
            <EntrantRow team={team} place={place} />
          </Column>
        ))}
      </Card>
    </Column>
  );
}
