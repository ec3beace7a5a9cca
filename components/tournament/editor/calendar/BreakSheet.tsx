import { dequal } from 'dequal';
import { useState } from 'react';
import { Button, ControlRow, DateTimeField, FieldError, Sheet, Text } from '@/components/ui';
import type { PlayWindow } from '@/core/schemas/calendar';
import { insertBreak } from '@/core/tournament/draft/calendar';
import { useWords } from '@/lib/i18n/useWords';
import { PlayDateSelect } from '../../teams/PlayDateSelect';
import { useDraft } from '../useDraft';

type Props = { onSave: (windows: PlayWindow[]) => void; onClose: () => void };

export function BreakSheet({ onSave, onClose }: Props) {
  const { t } = useWords();
  const { draft } = useDraft();
  const [date, setDate] = useState<string | null>(null);
  const [from, setFrom] = useState('12:30');
  const [until, setUntil] = useState('13:30');
  const windows = insertBreak(draft, { date, from, until });

  function getError() {
    if (until <= from) return t('editor.endsBeforeFrom');
    if (windows.length === 0 || dequal(windows, draft.windows))
      return t('editor.windows.breakOutside');
    return undefined;
  }
  const error = getError();

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('editor.windows.addBreak')}
      footer={
        <Button
          variant="primary"
          label={t('common.add')}
          disabledReason={error}
          onPress={() => onSave(windows)}
        />
      }
    >
      <PlayDateSelect tournament={draft} value={date} onChange={setDate} />
      <ControlRow>
        <DateTimeField grow mode="time" label={t('editor.from')} value={from} onChange={setFrom} />
        <DateTimeField
          grow
          mode="time"
          label={t('editor.until')}
          value={until}
          onChange={setUntil}
        />
      </ControlRow>
      <FieldError message={error} />
      <Text variant="caption" tone="muted">
        {t('editor.windows.breakHint')}
      </Text>
    </Sheet>
  );
}
