import { useRef, useState } from 'react';
import { attempt, TextField } from '@/components/ui';
import { matchRecordSchema } from '@/core/schemas/match';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useStores } from '@/store/StoresProvider';

const PAUSE_MS = 400;

type Props = { id: string; name: 'remarks' | 'referee' | 'court' };

/** A text of the match's record. It saves whenever typing pauses, also after the screen is left. */
export function RecordField({ id, name }: Props) {
  const { t } = useWords();
  const { matches } = useStores();
  const saved = useMatchItem(id)?.record[name] ?? '';
  const [typed, setTyped] = useState<string | null>(null);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  const save = (text: string) => attempt(t, matches.edit(id, { [name]: text }));

  function type(text: string) {
    setTyped(text);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => save(text), PAUSE_MS);
  }

  async function finish() {
    clearTimeout(pause.current);
    if (typed !== null && (await save(typed))) setTyped((now) => (now === typed ? null : now));
  }

  return (
    <TextField
      label={t(`setup.${name}`)}
      multiline={name === 'remarks'}
      maxLength={matchRecordSchema.shape[name].maxLength ?? undefined}
      value={typed ?? saved}
      onChange={type}
      onBlur={finish}
    />
  );
}
