import { DisciplineChoice } from '@/components/setup/DisciplineChoice';
import { FormatEditor } from '@/components/setup/FormatEditor';
import { FormText, SectionTitle } from '@/components/ui';
import { getMainSettings, setMainSetting } from '@/core/tournament/draft/mainSettings';
import { useWords } from '@/lib/i18n/useWords';
import { CalendarFields } from './calendar/CalendarFields';
import { CourtFields } from './CourtFields';
import { useEditorForm } from './form';
import { RankingRuleField } from './ranking/RankingRuleField';
import { useDraft } from './useDraft';

export function DetailsStep() {
  const { t } = useWords();
  const { control } = useEditorForm();
  const { draft, applyEdits, updateDraft } = useDraft();
  const { matchFormat, rankingRule } = getMainSettings(draft);

  return (
    <>
      <FormText control={control} name="name" label={t('editor.name')} autoCapitalize="words" />
      <DisciplineChoice
        value={draft.discipline}
        onChange={(discipline) => applyEdits({ type: 'setDiscipline', discipline })}
      />
      <CourtFields />

      <SectionTitle title={t('editor.when')} />
      <CalendarFields />

      <SectionTitle title={t('editor.rules')} />
      <FormatEditor
        fixedDiscipline
        value={matchFormat}
        onChange={(value) =>
          updateDraft((current) => setMainSetting(current, 'matchFormat', value))
        }
      />
      <RankingRuleField
        value={rankingRule}
        onChange={(value) =>
          updateDraft((current) => setMainSetting(current, 'rankingRule', value))
        }
      />
    </>
  );
}
