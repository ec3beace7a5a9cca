import { useFixtureWords } from '@/components/tournament/fixture/useFixtureWords';
import { useScope } from '@/components/tournament/scope';
import { EntrantRow } from '@/components/tournament/teams/EntrantRow';
import { Card, Column, SectionTitle } from '@/components/ui';
import type { FixtureView } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';

/** The final ranking of each finished division that has one of `fixtures`. */
export function FinalRankings({ fixtures }: { fixtures: FixtureView[] }) {
  const { t } = useWords();
  const { view } = useScope();
  const { getDivisionName } = useFixtureWords();
  const divisionIds = new Set(fixtures.map(({ divisionId }) => divisionId));

  return view.divisions.map(({ id, ranking }) => {
    if (!ranking || !divisionIds.has(id)) return null;
    const title = dotted(t('tournament.finalRanking'), getDivisionName(id));
    return (
      <Column key={id} role="group" aria-label={title}>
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
  });
}
