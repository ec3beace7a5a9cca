import { Badge, Row } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useIsDeviceOnly } from '@/store/accountHooks';

/** Marks a record in a list that the signed-in account does not hold. */
export function DeviceOnlyBadge({ store, id }: { store: 'teams' | 'matches'; id: string }) {
  const { t } = useWords();
  if (!useIsDeviceOnly(store, id)) return null;
  return (
    <Row>
      <Badge icon="phone-portrait-outline" label={t('sync.deviceOnly')} />
    </Row>
  );
}
