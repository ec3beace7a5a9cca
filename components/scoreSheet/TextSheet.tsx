import { useState } from 'react';
import { Button, Sheet, Text, TextField } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

type Props = {
  title: string;
  subtitle?: string;
  hint?: string;
  label: string;
  maxLength: number;
  initialText?: string;
  saveLabel: string;
  /** Resolves to whether `text` was saved. If not, the sheet stays open with its text. */
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
};

/** Asks for one required text. */
export function TextSheet(props: Props) {
  const {
    title,
    subtitle,
    hint,
    label,
    maxLength,
    initialText = '',
    saveLabel,
    onSave,
    onClose,
  } = props;
  const { t } = useWords();
  const [text, setText] = useState(initialText);
  const [status, setStatus] = useState<'editing' | 'empty' | 'saving'>('editing');

  async function save() {
    if (!text.trim()) return setStatus('empty');
    setStatus('saving');
    if (await onSave(text.trim())) onClose();
    else setStatus('editing');
  }

  return (
    <Sheet
      open
      dirty={text !== initialText}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      footer={
        <Button variant="primary" label={saveLabel} busy={status === 'saving'} onPress={save} />
      }
    >
      {!!hint && <Text tone="muted">{hint}</Text>}
      <TextField
        multiline
        autoFocus
        label={label}
        hideLabel={label === title}
        maxLength={maxLength}
        error={status === 'empty' && !text.trim() ? t('field.required') : undefined}
        value={text}
        onChange={setText}
      />
    </Sheet>
  );
}
