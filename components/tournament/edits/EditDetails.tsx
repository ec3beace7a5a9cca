import { useState } from 'react';
import { ChoiceList, Column, Field } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import type { EditPreview } from '@/core/tournament/commands/previewEdits';
import type { Remedy } from '@/core/tournament/commands/remedies';
import { getRemedyText } from '@/lib/i18n/scheduleWords';
import { useWords } from '@/lib/i18n/useWords';
import { ChangeList } from './ChangeList';

type Props = {
  stored: Tournament;
  preview: EditPreview;
  /** The same edits followed by a remedy for the fixtures that do not fit. */
  alternatives: { remedy: Remedy; preview: EditPreview }[];
  onSelect: (preview: EditPreview) => void;
};

/** The body of the dialog that confirms an edit. */
export function EditDetails({ stored, preview, alternatives, onSelect }: Props) {
  const { t, language } = useWords();
  const [selected, setSelected] = useState(preview);
  const options = [
    ...alternatives.map((alternative) => ({
      value: alternative.preview,
      label: getRemedyText(t, language, alternative.remedy),
    })),
    { value: preview, label: t('dashboard.remedy.none') },
  ];

  return (
    <Column>
      {alternatives.length > 0 && (
        <Field label={t('dashboard.remedy.title')}>
          <ChoiceList
            label={t('dashboard.remedy.title')}
            options={options}
            value={selected}
            onChange={(value) => {
              setSelected(value);
              onSelect(value);
            }}
          />
        </Field>
      )}
      <ChangeList stored={stored} preview={selected} />
    </Column>
  );
}
