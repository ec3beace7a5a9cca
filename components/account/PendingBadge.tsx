import { View } from 'react-native';
import { Badge } from '@/components/ui';
import { MAX_HEADER_FONT_SCALE } from '@/constants/type';
import { useWords } from '@/lib/i18n/useWords';
import { usePendingEvents } from '@/store/syncHooks';

export function PendingBadge({ compact }: { compact?: boolean }) {
  const { t } = useWords();
  const count = usePendingEvents();
  if (count === 0) return null;
  return (
    <View accessible role="status" aria-label={t('sync.pendingEvents', { count })}>
      <Badge
        icon="cloud-offline-outline"
        label={compact ? String(count) : t('sync.pending', { count })}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      />
    </View>
  );
}
