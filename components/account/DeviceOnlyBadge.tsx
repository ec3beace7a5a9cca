import { Badge, Row } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useIsDeviceOnly } from '@/store/accountHooks';

/** Marks a match in a list that the signed-in account does not hold. */
export function DeviceOnlyBadge({ matchId }: { matchId: string }) {
  const { t } = useWords();
  if (!useIsDeviceOnly('matches', matchId)) return null;
  return (
    <Row>
      <Badge icon="phone-portrait-outline" label={t('sync.deviceOnly')} />
    </Row>
  );
}
