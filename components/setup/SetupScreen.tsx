import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { LineupScreen } from '@/components/lineup/LineupScreen';
import { SideChoice } from '@/components/lineup/SideChoice';
import { useOpeningDraft } from '@/components/lineup/useOpeningDraft';
import { Button, FormText, Row, Screen, SectionTitle, useLeaveGuard } from '@/components/ui';
import { SIDES } from '@/core/match/sides';
import type { SetOpening } from '@/core/schemas/setup';
import { checkRoster } from '@/core/team/checkRoster';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { getViolationText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import type { MatchDetails } from '@/store/matchStore';
import { FormatEditor } from './FormatEditor';
import { enteredMatch, setupFormSchema, type SetupValues } from './setupForm';
import { TeamCard } from './TeamCard';
import { startOf, useMatchStart } from './useMatchStart';

type Props = {
  initial: SetupValues;
  subtitle?: string;
  /** A fixture's match can start without the lineups, and its screen moves on once it is live. */
  fixture?: MatchDetails;
};

export function SetupScreen({ initial, subtitle, fixture }: Props) {
  const { t } = useWords();
  const startMatch = useMatchStart();
  const { control, handleSubmit } = useSchemaForm(setupFormSchema, initial);
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const teams = useWatch({ control, name: 'teams' });
  const [validatedValues, setValidatedValues] = useState<SetupValues | null>(null);
  // The draft is held here so that it outlives LineupScreen, which Back unmounts.
  const draft = useOpeningDraft(enteredMatch(t, format, validatedValues?.teams ?? teams));
  const { isDirty } = useFormState({ control });
  const leave = useLeaveGuard(isDirty || draft.isDirty || !!validatedValues);

  useEffect(() => {
    if (!validatedValues || Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      setValidatedValues(null);
      return true;
    });
    return () => backButton.remove();
  }, [validatedValues]);

  async function submitMatch(
    { format, teams, ...details }: SetupValues,
    opening: Partial<SetOpening>,
  ) {
    const press = startOf(enteredMatch(t, format, teams), opening);
    const id = await startMatch({ ...fixture, ...details }, press);
    if (id && !fixture) leave(() => router.replace(`/match/${id}`));
  }

  if (validatedValues) {
    return (
      <LineupScreen
        draft={draft}
        onStart={(opening) => submitMatch(validatedValues, opening)}
        onBack={() => setValidatedValues(null)}
      />
    );
  }

  const violation = checkRoster(teams.A.players) ?? checkRoster(teams.B.players);
  const rosterError = violation && getViolationText(t, violation);
  // Unedited lineups can be empty, so they are omitted and the match starts with default ones.
  const directStartOpening = draft.hasLineupEdits ? draft.opening : draft.toss;
  const footer = (
    <Row>
      <Button
        grow
        disabledReason={rosterError}
        variant={fixture ? 'secondary' : 'primary'}
        label={t('setup.toLineups')}
        onPress={handleSubmit((values) => setValidatedValues(values))}
      />
      {fixture && (
        <Button
          grow
          disabledReason={rosterError ?? (draft.hasLineupEdits && draft.validationError)}
          variant="primary"
          icon="flash"
          label={t('setup.start')}
          onPress={handleSubmit((values) => submitMatch(values, directStartOpening))}
        />
      )}
    </Row>
  );

  return (
    <Screen title={t('setup.title')} subtitle={subtitle} footer={footer}>
      <SectionTitle title={t('tabs.teams')} />
      {SIDES.map((side) => (
        <TeamCard key={side} control={control} side={side} fixed={!!fixture} />
      ))}
      {fixture && (
        <SideChoice
          label={t('toss.firstServe')}
          teams={teams}
          value={draft.toss.firstServer}
          onChange={(firstServer) => draft.editToss({ firstServer })}
        />
      )}
      <SectionTitle title={t('setup.rules')} />
      <FormatEditor value={format} onChange={setFormat} fixedDiscipline={!!fixture} />
      <SectionTitle title={t('setup.details')} />
      <FormText control={control} name="court" label={t('setup.court')} />
      <FormText
        control={control}
        name="referee"
        label={t('setup.referee')}
        autoCapitalize="words"
      />
    </Screen>
  );
}
