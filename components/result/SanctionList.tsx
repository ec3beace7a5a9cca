import { Cards } from '@/components/match/Cards';
import { Card, ListRow, SectionTitle } from '@/components/ui';
import { scoreText } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { namedPerson } from '@/lib/i18n/playerWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';

/** Staff and delays too, which the players' tables cannot show. */
export function SanctionList({ state: { sanctions, teams } }: { state: MatchState }) {
  const { t } = useWords();
  if (sanctions.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('stats.sanctions')} />
      <Card>
        {sanctions.map((given, index) => {
          const { kind, set, score } = given;
          const team = teams[given.team];
          const person = 'person' in given && namedPerson(t, team, given.person);
          return (
            <ListRow
              key={index}
              leading={<Cards kind={kind} />}
              title={dotted(t(`sanction.${kind}`), person)}
              subtitle={dotted(team.name, t('stats.set', { set }), scoreText(score))}
            />
          );
        })}
      </Card>
    </>
  );
}
