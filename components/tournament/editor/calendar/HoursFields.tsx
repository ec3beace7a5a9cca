import { ControlRow, DateTimeField } from '@/components/ui';
import type { Hours } from '@/core/tournament/draft/calendar';
import { setFirstStart } from '@/core/tournament/timetable/windows';
import { useWords } from '@/lib/i18n/useWords';

type Props<Value> = { value: Value; onChange: (value: Value) => void };

export function HoursFields<Value extends Hours>({ value, onChange }: Props<Value>) {
  const { t } = useWords();
  return (
    <ControlRow>
      <DateTimeField
        grow
        mode="time"
        label={t('editor.startTime')}
        value={value.firstStart}
        onChange={(firstStart) => onChange(setFirstStart(value, firstStart))}
      />
      <DateTimeField
        grow
        mode="time"
        label={t('editor.lastStart')}
        hint={value.lastStart < value.firstStart ? t('editor.afterMidnight') : undefined}
        value={value.lastStart}
        onChange={(lastStart) => onChange({ ...value, lastStart })}
      />
    </ControlRow>
  );
}
