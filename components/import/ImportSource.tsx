import { useState } from 'react';
import { Button, Notice, TextField } from '@/components/ui';
import { MAX_IMPORT_LENGTH } from '@/core/team/table';
import { useWords } from '@/lib/i18n/useWords';
import { pickFile } from '@/lib/pickFile';
import { TooLongNotice } from './TooLongNotice';

/** UTF-8 takes at most three bytes for each UTF-16 code unit. */
const MAX_FILE_BYTES = MAX_IMPORT_LENGTH * 3;

type Props = {
  label: string;
  hint: string;
  placeholder?: string;
  error?: string;
  value: string;
  onChange: (text: string) => void;
};

/** The text to import. It is pasted or loaded from a CSV file, and stays editable either way. */
export function ImportSource({ onChange, ...fieldProps }: Props) {
  const { t } = useWords();
  const [fileError, setFileError] = useState<'tooLong' | 'unreadable'>();

  function changeText(text: string) {
    setFileError(undefined);
    onChange(text);
  }

  async function loadFile() {
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.size > MAX_FILE_BYTES) return setFileError('tooLong');
      // `fatal` rejects other encodings, which would otherwise corrupt accented names.
      changeText(new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()));
    } catch {
      setFileError('unreadable');
    }
  }

  return (
    <>
      <TextField {...fieldProps} multiline autoCorrect={false} onChange={changeText} />
      <Button icon="document-text-outline" label={t('paste.openFile')} onPress={loadFile} />
      {fileError === 'tooLong' && <TooLongNotice />}
      {fileError === 'unreadable' && <Notice kind="error" message={t('paste.unreadableFile')} />}
    </>
  );
}
