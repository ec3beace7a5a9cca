import { usePress } from '@/components/match/usePress';
import { Button, Card, Divider, SectionTitle, Sheet, Text } from '@/components/ui';
import { getAgreedLog } from '@/core/log/agreedLog';
import { previewLog } from '@/core/log/applyAction';
import { settleConflict } from '@/core/log/conflict';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { useDevice } from '@/store/useDevice';
import { ConflictScore } from './ConflictScore';
import { RecordedActions } from './RecordedActions';
import type { ConflictNotice } from './useConflictNotice';

type Props = ConflictNotice & { id: string; log: MatchLog; onClose: () => void };

/** What each device recorded, and the score that each choice leads to. */
export function ConflictSheet({ id, log, conflict, acceptOverrule, onClose }: Props) {
  const { t } = useWords();
  const press = usePress(id);
  const thisDevice = useDevice().deviceId;
  const devices = [...conflict.devices].sort(
    (a, b) => Number(b.deviceId === thisDevice) - Number(a.deviceId === thisDevice),
  );
  const deviceIds = devices.map(({ deviceId }) => deviceId);
  const hasOneOther = deviceIds.filter((deviceId) => deviceId !== thisDevice).length === 1;

  function wordsFor(deviceId: string, number: number) {
    if (deviceId === thisDevice)
      return { name: t('conflict.thisDevice'), keep: t('conflict.keepThis') };
    if (hasOneOther) return { name: t('conflict.otherDevice'), keep: t('conflict.keepOther') };
    return {
      name: t('conflict.numberedDevice', { number }),
      keep: t('conflict.keepNumbered', { number }),
    };
  }

  function renderChoice(label: string, keptDeviceIds: string[]) {
    const choice = settleConflict(conflict, keptDeviceIds);
    const after = previewLog(log, choice);
    return (
      <>
        <Divider />
        {after.ok && <ConflictScore log={after.value} />}
        <Button label={label} onPress={() => press(choice)} />
      </>
    );
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t(acceptOverrule ? 'conflict.overruled' : 'conflict.banner')}
      footer={
        acceptOverrule && (
          <Button variant="primary" label={t('conflict.accept')} onPress={acceptOverrule} />
        )
      }
    >
      <Text tone="muted">
        {t(acceptOverrule ? 'conflict.overruledExplanation' : 'conflict.explanation')}
      </Text>
      <SectionTitle title={t(acceptOverrule ? 'conflict.currentScore' : 'spectator.lastAgreed')} />
      <ConflictScore log={getAgreedLog(log)} />
      {devices.map(({ deviceId, events }, index) => {
        const { name, keep } = wordsFor(deviceId, index + 1);
        return (
          <Card key={deviceId} role="group" aria-label={name}>
            <SectionTitle title={name} />
            <RecordedActions log={log} events={events} />
            {renderChoice(keep, [deviceId])}
          </Card>
        );
      })}
      <Card role="group" aria-label={t('conflict.bothDevices')}>
        <SectionTitle title={t('conflict.bothDevices')} />
        <Text tone="muted">{t('conflict.bothHint')}</Text>
        {renderChoice(t('conflict.keepBoth'), deviceIds)}
      </Card>
    </Sheet>
  );
}
