import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card, Column, FittedTitle, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { useScope } from '../scope';

/** Heads a finished tournament, and leads to its final ranking. */
export function WinnerCard() {
  const { t } = useWords();
  const { accentFill, onAccent } = usePalette();
  const { tournament, view } = useScope();
  const winner = view.divisions[0]?.winners[0]?.team;
  if (!winner) return null;
  return (
    <Card
      onPress={() => router.navigate(`/tournament/${tournament.id}/standings`)}
      style={[styles.card, { backgroundColor: accentFill, borderColor: accentFill }]}
    >
      <Row gap="md">
        <Icon name="trophy" size={44} colour={onAccent} />
        <Column gap="xs" grow>
          <Text variant="label" colour={onAccent}>
            {t('dashboard.winner')}
          </Text>
          <FittedTitle title={winner.name} colour={onAccent} lines={3} />
          <Text variant="caption" colour={onAccent}>
            {t('dashboard.seeRanking')}
          </Text>
        </Column>
        <Icon name="chevron-forward" colour={onAccent} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACE.xs } });
