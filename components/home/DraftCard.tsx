import { router } from 'expo-router';
import { DeviceOnlyBadge } from '@/components/account/DeviceOnlyBadge';
import { Badge, ScoreCard, Text } from '@/components/ui';
import type { DraftRecord } from '@/core/match/matchStatus';
import { formatDay, formatTime } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';

export function DraftCard({ record: { id, draft, scheduledAt, court } }: { record: DraftRecord }) {
  const { t, language } = useWords();
  const time =
    scheduledAt && dotted(formatDay(language, scheduledAt), formatTime(language, scheduledAt));
  return (
    <ScoreCard
      sides={[draft.teams.A, draft.teams.B]}
      onPress={() => router.navigate(`/match/${id}`)}
      header={
        <>
          <Badge label={t('draft.planned')} tone="violet" />
          <Text variant="caption" tone="muted" grow>
            {dotted(time, court)}
          </Text>
        </>
      }
    >
      <DeviceOnlyBadge matchId={id} />
    </ScoreCard>
  );
}
