import { dequal } from 'dequal';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Column, goBack, Screen, Segmented, useLeaveGuard } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Tournament } from '@/core/schemas/tournament';
import { toDraft } from '@/core/tournament/commands/draw';
import { useWords } from '@/lib/i18n/useWords';
import { DivisionChips } from '../DivisionChips';
import { sizeText } from '../sizeText';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DetailsStep } from './DetailsStep';
import { useEditorForm } from './form';
import { FormatStep } from './FormatStep';
import { TeamsStep } from './TeamsStep';
import { useDraft } from './useDraft';
import { useEditorSave } from './useEditorSave';
import { useTypedTeams } from './useTypedTeams';

const STEPS = ['details', 'teams', 'format'] as const;
const PAGES = { details: DetailsStep, teams: TeamsStep, format: FormatStep };

export function EditorSteps() {
  const { t } = useWords();
  const { control, handleSubmit } = useEditorForm();
  const { isDirty, isSubmitting } = useFormState({ control });
  const { opened, draft, division, getDraft, selectDivision } = useDraft();
  const { addTypedTeams } = useTypedTeams();
  const leave = useLeaveGuard(isDirty || !dequal(draft, toDraft(opened)));
  const { saveDraft, generateSchedule } = useEditorSave(leave);
  const [step, setStep] = useState<(typeof STEPS)[number]>('details');
  const nextStep = STEPS[STEPS.indexOf(step) + 1];
  const nextDivision = draft.divisions[draft.divisions.indexOf(division) + 1];
  const Page = PAGES[step];

  /** Adds the names left in the box, then calls `proceed` if the details are valid. */
  const submit = (proceed: (valid: Tournament) => unknown) =>
    addTypedTeams() &&
    handleSubmit(
      ({ name }) => proceed({ ...getDraft(), name }),
      () => setStep('details'),
    )();

  /** The format step is shown once for each division. */
  function advance({ divisions }: Tournament) {
    const shownDivision = nextStep ? divisions[0] : nextDivision;
    if (shownDivision) selectDivision(shownDivision.id);
    if (nextStep) setStep(nextStep);
  }

  const saveAction = { label: t('common.save'), onPress: () => submit(saveDraft) };
  const draftAction =
    nextStep || nextDivision
      ? { label: t('common.continue'), onPress: () => submit(advance) }
      : { label: t('editor.generate'), onPress: () => submit(generateSchedule) };

  return (
    <Screen
      // Resets the scroll position and the page's state.
      key={step === 'format' ? division.id : step}
      title={t(opened.name ? 'editor.edit' : 'editor.new')}
      subtitle={sizeText(t, draft)}
      actions={
        !opened.isDrawn && (
          <>
            <DeleteDraftButton id={opened.id} onDeleted={() => leave(goBack)} />
            <Button variant="quiet" {...saveAction} />
          </>
        )
      }
      scroll={step !== 'teams'}
      header={
        <Column gap="xs" style={styles.steps}>
          <Segmented
            tabs
            label={t('editor.steps')}
            options={STEPS.map((value) => ({ value, label: t(`editor.step.${value}`) }))}
            value={step}
            onChange={(chosen) => submit(() => setStep(chosen))}
          />
          {step !== 'details' && (
            <DivisionChips
              requiresDivision
              divisions={draft.divisions}
              value={division.id}
              onChange={(id) => submit(() => selectDivision(id))}
            />
          )}
        </Column>
      }
      footer={
        <Button
          variant="primary"
          busy={isSubmitting}
          {...(opened.isDrawn ? saveAction : draftAction)}
        />
      }
    >
      <Page />
    </Screen>
  );
}

const styles = StyleSheet.create({ steps: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm } });
