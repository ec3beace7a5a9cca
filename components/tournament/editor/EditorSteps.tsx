import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, goBack, Row, Screen, Segmented, useLeaveGuard } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Tournament } from '@/core/schemas/tournament';
import { useWords } from '@/lib/i18n/useWords';
import { sizeText } from '../sizeText';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DetailsStep } from './DetailsStep';
import { toDraft, useEditorForm, type EditorValues } from './form';
import { FormatStep } from './FormatStep';
import { TeamsStep } from './TeamsStep';
import { useEditorSave } from './useEditorSave';
import { useTypedTeams } from './useTypedTeams';

const STEPS = ['details', 'teams', 'format'] as const;
const PAGES = { details: DetailsStep, teams: TeamsStep, format: FormatStep };

export function EditorSteps({ opened }: { opened: Tournament }) {
  const { t } = useWords();
  const { handleSubmit } = useFormContext<EditorValues>();
  const { control, values } = useEditorForm();
  const { isDirty, isSubmitting } = useFormState({ control });
  const typedTeams = useTypedTeams();
  const leave = useLeaveGuard(isDirty);
  const { needsNewSchedule, saveDraft, saveWithNewSchedule } = useEditorSave(opened, leave);
  const [step, setStep] = useState<(typeof STEPS)[number]>('details');
  const next = STEPS[STEPS.indexOf(step) + 1];
  const draft = toDraft(values);
  const Page = PAGES[step];

  /** Only the details can be wrong; names left in the box count as added. */
  const ifValid = (proceed: (valid: Tournament) => unknown) =>
    typedTeams.add() &&
    handleSubmit(
      (valid) => proceed(toDraft(valid)),
      () => setStep('details'),
    )();

  const saving = { label: t('common.save'), onPress: () => ifValid(saveDraft) };
  const generating = { label: t('editor.generate'), onPress: () => ifValid(saveWithNewSchedule) };
  const advancing = next && {
    label: t('common.continue'),
    onPress: () => ifValid(() => setStep(next)),
  };
  const revising = needsNewSchedule(draft) ? generating : saving;
  const main = opened.schedule ? revising : (advancing ?? generating);

  return (
    <Screen
      // So that each step opens at its top.
      key={step}
      title={t(opened.name ? 'editor.edit' : 'editor.new')}
      subtitle={sizeText(t, draft)}
      actions={
        !opened.schedule && (
          <>
            <DeleteDraftButton id={opened.id} onDeleted={() => leave(goBack)} />
            <Button variant="quiet" {...saving} />
          </>
        )
      }
      scroll={step !== 'teams'}
      header={
        <View style={styles.steps}>
          <Segmented
            tabs
            label={t('editor.steps')}
            options={STEPS.map((value) => ({ value, label: t(`editor.step.${value}`) }))}
            value={step}
            onChange={(chosen) => ifValid(() => setStep(chosen))}
          />
        </View>
      }
      footer={
        <Row>
          {main === saving && !next && (
            <Button grow {...generating} label={t('editor.generateAgain')} />
          )}
          <Button grow variant="primary" busy={isSubmitting} {...main} />
        </Row>
      }
    >
      <Page opened={opened} />
    </Screen>
  );
}

const styles = StyleSheet.create({ steps: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm } });
