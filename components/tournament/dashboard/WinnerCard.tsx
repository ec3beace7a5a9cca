import { router } from 'expo-router';
import { Button, Card, Column, FittedTitle, Icon, Row, Text } from '@/components/ui';
import type { DivisionView } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useFormatAdditions } from './useFormatAdditions';

/** The champion or the group winners of a finished division. It leads to the final ranking. */
export function WinnerCard({ division: { id, winners } }: { division: DivisionView }) {
  const { t } = useWords();
  const { accentFill, onAccent } = usePalette();
  const { tournament } = useScope();
  const { getDivisionName } = useFixtureWords();
  const knockout = useFormatAdditions(id).find(({ kind }) => kind === 'knockout');
  if (winners.length === 0) return null;

  const endsInGroups = winners.some(({ letter }) => letter);
  return (
    <>
      <Card
        onPress={() => router.navigate(`/tournament/${tournament.id}/standings`)}
        style={{ backgroundColor: accentFill, borderColor: accentFill }}
      >
        <Row gap="md">
          <Icon name="trophy" size={44} colour={onAccent} />
          <Column gap="xs" grow>
            <Text variant="label" colour={onAccent}>
              {dotted(
                getDivisionName(id),
                t(endsInGroups ? 'dashboard.groupWinners' : 'dashboard.winner'),
              )}
            </Text>
            {winners.map(({ team, letter }) =>
              letter ? (
                <Text key={team.id} variant="heading" colour={onAccent}>
                  {dotted(letter, team.name)}
                </Text>
              ) : (
                <FittedTitle key={team.id} title={team.name} colour={onAccent} lines={3} />
              ),
            )}
            <Text variant="caption" colour={onAccent}>
              {t('dashboard.seeRanking')}
            </Text>
          </Column>
          <Icon name="chevron-forward" colour={onAccent} />
        </Row>
      </Card>
      {endsInGroups && knockout && (
        <Button
          icon="git-network-outline"
          label={knockout.title}
          onPress={knockout.confirmAddition}
        />
      )}
    </>
  );
}
