import { TextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { EVENT_FIELDS } from '@/core/schemas/details';
import { useWords } from '@/lib/i18n/useWords';
import type { DraftProps } from './detailsDraft';

export function CompetitionFields({ draft, onChange }: DraftProps) {
  const { t } = useWords();
  return EVENT_FIELDS.map((key) => (
    <TextField
      key={key}
      label={t(`details.${key}`)}
      maxLength={MAX_NAME_LENGTH}
      value={draft[key] ?? ''}
      onChange={(value) => onChange({ [key]: value })}
    />
  ));
}
