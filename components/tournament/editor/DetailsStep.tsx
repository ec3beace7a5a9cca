import { DisciplineChoice } from '@/components/setup/DisciplineChoice';
import { FormatEditor } from '@/components/setup/FormatEditor';
import { Field, FormText, SectionTitle, Segmented } from '@/components/ui';
import type { Discipline } from '@/core/schemas/format';
import { STANDINGS_RULES } from '@/core/schemas/tournament';
import { setDiscipline } from '@/core/tournament/settingsEdits';
import { standingsRuleName, standingsRuleText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { CourtFields } from './CourtFields';
import { toDraft, useEditorForm } from './form';
import { TimeFields } from './TimeFields';

export function DetailsStep() {
  const { t } = useWords();
  const { control, values, change } = useEditorForm();

  function play(discipline: Discipline) {
    const { matchFormat, laterMatchFormat, matchMinutes } = setDiscipline(
      toDraft(values),
      discipline,
    );
    change({ discipline, matchFormat, laterMatchFormat, matchMinutes });
  }

  return (
    <>
      <FormText control={control} name="name" label={t('editor.name')} autoCapitalize="words" />
      <DisciplineChoice value={values.discipline} onChange={play} />
      <CourtFields />

      <SectionTitle title={t('editor.when')} />
      <TimeFields />

      <SectionTitle title={t('editor.rules')} />
      <FormatEditor
        fixedDiscipline
        value={values.matchFormat}
        onChange={(matchFormat) => change({ matchFormat })}
      />
      <Field label={t('editor.standingsRule')} hint={standingsRuleText(t, values.standingsRule)}>
        <Segmented
          label={t('editor.standingsRule')}
          options={STANDINGS_RULES.map((value) => ({ value, label: standingsRuleName(t, value) }))}
          value={values.standingsRule}
          onChange={(standingsRule) => change({ standingsRule })}
        />
      </Field>
    </>
  );
}
