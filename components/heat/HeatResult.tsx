import { ConflictBanner } from '@/components/account/ConflictBanner';
import { UploadBlockerNotice } from '@/components/account/UploadBlockerNotice';
import { PublishAction } from '@/components/match/board/BoardHeader';
import { TapShield } from '@/components/match/board/TapShield';
import { ButtonPair } from '@/components/match/sheets/ButtonPair';
import { UndoButton } from '@/components/match/UndoButton';
import { useResultLock } from '@/components/match/useResultLock';
import { Button, Column, goBack, Screen, SectionTitle, Text } from '@/components/ui';
import { getClockDuration } from '@/core/match/duration';
import { formatDuration } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import type { HeatProps } from './HeatBoard';
import { HeatTable } from './HeatTable';

export function HeatResult({ id, heat, press, onTypeTotals }: HeatProps) {
  const { t } = useWords();
  const lockedReason = useResultLock(id);
  const { state, log, startedAt, endedAt } = heat;
  const isTyped = state.ending === 'typed';
  return (
    <Screen
      title={t('heat.title')}
      subtitle={
        isTyped
          ? t('ending.typed')
          : formatDuration(t, getClockDuration(startedAt, endedAt ?? startedAt))
      }
      actions={<PublishAction id={id} />}
      footer={
        <ButtonPair>
          <UndoButton
            grow
            log={log}
            lockedReason={lockedReason}
            onPress={() => press({ type: 'undo' })}
          />
          <Button grow variant="primary" label={t('common.done')} onPress={goBack} />
        </ButtonPair>
      }
    >
      <ConflictBanner id={id} log={log} />
      <UploadBlockerNotice id={id} />
      <SectionTitle title={t('tournament.finalRanking')} />
      <HeatTable state={state} />
      <Text variant="caption" tone="muted">
        {t(isTyped ? 'heat.typedOrder' : 'heat.order')}
      </Text>
      <Column>
        <Button
          icon="keypad-outline"
          label={t('heat.typeTotals')}
          disabledReason={lockedReason}
          onPress={onTypeTotals}
        />
        <TapShield />
      </Column>
    </Screen>
  );
}
