import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { LineupScreen } from '@/components/lineup/LineupScreen';
import { createOpeningDraft } from '@/components/lineup/openingDraft';
import { SideChoice } from '@/components/lineup/SideChoice';
import { Button, FormText, Row, Screen, SectionTitle, useLeaveGuard } from '@/components/ui';
import { getMinPlayers } from '@/core/match/roster';
import { SIDES, type Side } from '@/core/match/sides';
import { NO_OPENING_EDITS } from '@/core/schemas/openingEdits';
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
  const [showsLineups, setShowsLineups] = useState(false);
  // The edits are held here so that they outlive LineupScreen, which Back unmounts.
  const [openingEdits, setOpeningEdits] = useState(NO_OPENING_EDITS);
  const draft = createOpeningDraft(t, {
    matchState: enteredMatch(t, format, teams),
    edits: openingEdits,
    onChange: setOpeningEdits,
    sidesWithoutRoster: SIDES.filter((side) => teams[side].players.length === 0),
  });
  const { isDirty } = useFormState({ control });
  const leave = useLeaveGuard(isDirty || draft.isDirty || showsLineups);

  useEffect(() => {
    if (!showsLineups || Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      setShowsLineups(false);
      return true;
    });
    return () => backButton.remove();
  }, [showsLineups]);

  const createStartHandler = (opening: Partial<SetOpening>) =>
    handleSubmit(async ({ court, referee }) => {
      const id = await startMatch({ ...fixture, court, referee }, startOf(draft.state, opening));
      if (id && !fixture) leave(() => router.replace(`/match/${id}`));
    });

  if (showsLineups) {
    return (
      <LineupScreen
        draft={draft}
        onStart={createStartHandler(draft.opening)}
        onBack={() => setShowsLineups(false)}
      />
    );
  }

  const violation =
    !format.scoreOnly && (checkRoster(teams.A.players) ?? checkRoster(teams.B.players));
  const rosterError = violation && getViolationText(t, violation);
  const canSkipLineups = !!fixture || !!format.scoreOnly;
  const getPlayerCount = (side: Side) => draft.state.teams[side].players.length;
  const hasShortRoster = SIDES.some((side) => getPlayerCount(side) < getMinPlayers(format));
  const lineupError = (draft.hasLineupEdits || hasShortRoster) && draft.validationError;
  const footer = (
    <Row>
      {!format.scoreOnly && (
        <Button
          grow
          disabledReason={rosterError}
          variant={canSkipLineups ? 'secondary' : 'primary'}
          label={t('setup.toLineups')}
          onPress={handleSubmit(() => setShowsLineups(true))}
        />
      )}
      {canSkipLineups && (
        <Button
          grow
          disabledReason={rosterError || lineupError}
          variant="primary"
          icon="flash"
          label={t('setup.start')}
          // Unedited lineups can be empty, so they are omitted and the match starts with default ones.
          onPress={createStartHandler(draft.hasLineupEdits ? draft.opening : draft.toss)}
        />
      )}
    </Row>
  );

  return (
    <Screen title={t('setup.title')} subtitle={subtitle} footer={footer}>
      <SectionTitle title={t('tabs.teams')} />
      {SIDES.map((side) => (
        <TeamCard
          key={side}
          control={control}
          side={side}
          fixed={!!fixture}
          playerCount={getPlayerCount(side)}
        />
      ))}
      {canSkipLineups && (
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
