import { router, type Href } from 'expo-router';
import { View } from 'react-native';
import { ListRow } from '@/components/ui';
import { findClosingSignature } from '@/core/log/closure';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';

export const getScoreSheetPath = (id: string) => `/match/${id}/report?document=scoreSheet` as const;

type Props = { id: string; log: MatchLog; onNavigate?: () => void };

/** Leads to a match's details, signatures and score sheet. */
export function ScoreSheetLinks({ id, log, onNavigate }: Props) {
  const { t } = useWords();
  const isClosed = !!findClosingSignature(log);

  function navigateTo(href: Href) {
    onNavigate?.();
    router.navigate(href);
  }

  return (
    <View>
      <ListRow
        icon="id-card-outline"
        title={t('details.title')}
        subtitle={t('details.hint')}
        disabledReason={isClosed && t('refusal.matchClosed')}
        onPress={() => navigateTo(`/match/${id}/details`)}
      />
      <ListRow
        icon={isClosed ? 'lock-closed-outline' : 'pencil-outline'}
        title={t('report.signatures')}
        subtitle={t(isClosed ? 'signature.closed' : 'signature.hint')}
        onPress={() => navigateTo(`/match/${id}/signatures`)}
      />
      <ListRow
        icon="grid-outline"
        title={t('scoreSheet.view')}
        onPress={() => navigateTo(getScoreSheetPath(id))}
      />
    </View>
  );
}
