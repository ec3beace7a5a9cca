import { Button, ControlRow } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

type Props = { onDone: () => unknown; onRemove?: () => unknown };

/** The footer of a sheet that edits one item of a list. */
export function SheetActions({ onDone, onRemove }: Props) {
  const { t } = useWords();
  return (
    <ControlRow>
      {onRemove && <Button grow variant="danger" label={t('editor.remove')} onPress={onRemove} />}
      <Button grow variant="primary" label={t('common.done')} onPress={onDone} />
    </ControlRow>
  );
}
