import { useState } from 'react';
import { TapShield } from '@/components/match/board/TapShield';
import { Button, goBack, Row, ScoreCard, Sheet, Text } from '@/components/ui';
import { isLogCorrection } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import { formatTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchLogIf } from '@/store/matchHooks';
import { useDevice } from '@/store/useDevice';

/** Covers a live match whose last action came from another device, and shows its running score. */
export function TakeOverPrompt({ id }: { id: string }) {
  const { t, language } = useWords();
  const { deviceId } = useDevice();
  const log = useMatchLogIf(id, (events) => events.at(-1)?.deviceId !== deviceId) ?? [];
  const [takenOverAt, setTakenOverAt] = useState<string>();
  const last = log.at(-1);
  if (!last || last.id === takenOverAt) return null;

  // Around a conflict both devices have been scoring, and its banner has said so.
  const summary = summarize(log);
  if (summary?.status !== 'live' || summary.inConflict || isLogCorrection(last, 'conflict'))
    return null;

  const footer = (
    <Row wrap>
      <Button grow label={t('common.back')} onPress={goBack} />
      <Button
        grow
        variant="primary"
        label={t('takeOver.accept')}
        onPress={() => setTakenOverAt(last.id)}
      />
      <TapShield />
    </Row>
  );
  return (
    <Sheet open onBack={goBack} title={t('takeOver.title')} footer={footer}>
      <ScoreCard summary={summary} />
      <Text tone="muted">
        {t('takeOver.message', { time: formatTime(language, summary.lastEventAt) })}
      </Text>
    </Sheet>
  );
}
