import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { DeviceOnlyBadge } from '@/components/account/DeviceOnlyBadge';
import { Column, LiveBadge, Row, ScoreCard, Text } from '@/components/ui';
import { setsText } from '@/core/match/sides';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { formatRecentDay } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { ListedMatch } from '@/store/matchHooks';

export function MatchCard({ match: { record, summary } }: { match: ListedMatch }) {
  const { t, language } = useWords();
  const isNarrow = useIsNarrow();
  const { sets, ending } = summary;
  const heat = summary.kind === 'heat';
  const discipline = t(`discipline.${summary.discipline}`);
  const scoreboard = `/match/${record.id}`;

  if (summary.status === 'live') {
    const set = !heat && t('home.set', { set: Math.max(1, sets.length) });
    const caption = (
      <Text variant="caption" tone="muted" numberOfLines={isNarrow ? undefined : 1}>
        {dotted(discipline, set, record.court)}
      </Text>
    );
    return (
      <ScoreCard
        summary={summary}
        onPress={() => router.navigate(scoreboard)}
        header={
          <>
            <LiveBadge />
            <Column grow>{!isNarrow && caption}</Column>
            <Text variant="strong" tone="accent">
              {t('home.resume')}
            </Text>
          </>
        }
      >
        {isNarrow && caption}
        <DeviceOnlyBadge matchId={record.id} />
      </ScoreCard>
    );
  }

  return (
    <ScoreCard
      summary={summary}
      onPress={() => router.navigate(heat ? scoreboard : `${scoreboard}/result`)}
    >
      <Row wrap gap="xs" style={styles.foot}>
        <Text variant="caption" tone="muted">
          {dotted(
            formatRecentDay(t, language, summary.startedAt),
            discipline,
            ending && ending !== 'played' && t(`ending.${ending}`),
          )}
        </Text>
        {!heat && (
          <Text variant="caption" tone="muted">
            {setsText(sets)}
          </Text>
        )}
      </Row>
      <DeviceOnlyBadge matchId={record.id} />
    </ScoreCard>
  );
}

const styles = StyleSheet.create({ foot: { justifyContent: 'space-between' } });
