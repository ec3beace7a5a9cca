import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { LineupScreen } from '@/components/lineup/LineupScreen';
import { SideChoice } from '@/components/lineup/SideChoice';
import { Button, FormText, Row, Screen, SectionTitle, useLeaveGuard } from '@/components/ui';
import { SIDES, type Side } from '@/core/match/sides';
import type { SetOpening } from '@/core/schemas/setup';
import { rosterRefusal } from '@/core/team/rosterRefusal';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { refusalText } from '@/lib/i18n/matchWords';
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
  const [firstServer, setFirstServer] = useState<Side>('A');
  const [accepted, setAccepted] = useState<SetupValues | null>(null);
  const leave = useLeaveGuard(useFormState({ control }).isDirty || !!accepted);

  useEffect(() => {
    if (!accepted || Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      setAccepted(null);
      return true;
    });
    return () => backButton.remove();
  }, [accepted]);

  async function start({ format, teams, ...details }: SetupValues, opening: Partial<SetOpening>) {
    const press = startOf(enteredMatch(t, format, teams), opening);
    const id = await startMatch({ ...fixture, ...details }, press);
    if (id && !fixture) leave(() => router.replace(`/match/${id}`));
  }

  if (accepted) {
    return (
      <LineupScreen
        state={enteredMatch(t, accepted.format, accepted.teams)}
        firstServer={firstServer}
        onStart={(opening) => start(accepted, opening)}
        onBack={() => setAccepted(null)}
      />
    );
  }

  const refusal = rosterRefusal(teams.A.players) ?? rosterRefusal(teams.B.players);
  const action = { grow: true, disabledReason: refusal && refusalText(t, refusal) };
  const footer = (
    <Row>
      <Button
        {...action}
        variant={fixture ? 'secondary' : 'primary'}
        label={t('setup.toLineups')}
        onPress={handleSubmit((values) => setAccepted(values))}
      />
      {fixture && (
        <Button
          {...action}
          variant="primary"
          icon="flash"
          label={t('setup.start')}
          onPress={handleSubmit((values) => start(values, { firstServer }))}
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
          value={firstServer}
          onChange={setFirstServer}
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
