import { usePress } from '@/components/match/usePress';
import { Button, Card, SectionTitle, Sheet, Text } from '@/components/ui';
import { settleConflict, type Conflict } from '@/core/log/conflict';
import { previewLog } from '@/core/log/applyAction';
import { summarize } from '@/core/log/summary';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { useDevice } from '@/store/useDevice';
import { RecordedActions } from './RecordedActions';

type Props = { id: string; log: MatchLog; conflict: Conflict; onClose: () => void };

/** What each device recorded, and the score that each choice leads to. */
export function ConflictSheet({ id, log, conflict, onClose }: Props) {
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

  function choiceButton(label: string, kept: string[]) {
    const choice = settleConflict(conflict, kept);
    const after = previewLog(log, choice);
    return (
      <Button label={label} onPress={() => press(choice)}>
        <Text variant="score" tone="accent">
          {after.ok && summarize(after.value)?.sets.at(-1)?.join('–')}
        </Text>
      </Button>
    );
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('conflict.banner')}
      footer={choiceButton(t('conflict.keepBoth'), deviceIds)}
    >
      <Text tone="muted">{t('conflict.explanation')}</Text>
      {devices.map(({ deviceId, events }, index) => {
        const { name, keep } = wordsFor(deviceId, index + 1);
        return (
          <Card key={deviceId}>
            <SectionTitle title={name} />
            <RecordedActions log={log} events={events} />
            {choiceButton(keep, [deviceId])}
          </Card>
        );
      })}
    </Sheet>
  );
}
