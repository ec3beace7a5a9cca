import { Column } from '@/components/ui';
import { TOURNAMENT_FORMATS } from '@/core/schemas/tournament';
import { useWords } from '@/lib/i18n/useWords';
import { toDraft, useEditorForm } from './form';
import { FormatChoice } from './FormatChoice';
import { FormatOptions } from './FormatOptions';

export function FormatStep() {
  const { t } = useWords();
  const { values, change } = useEditorForm();
  const draft = toDraft(values);
  return (
    <Column role="radiogroup" aria-label={t('editor.step.format')}>
      {TOURNAMENT_FORMATS.map((format) => (
        <FormatChoice
          key={format}
          format={format}
          chosen={format === draft.format}
          // Options belong to the chosen format: the others show their usual ones.
          draft={format === draft.format ? draft : { ...draft, options: {} }}
          onChoose={() => change({ format, options: {} })}
        >
          <FormatOptions />
        </FormatChoice>
      ))}
    </Column>
  );
}
