import { dequal } from 'dequal';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { LineupScreen } from '@/components/lineup/LineupScreen';
import { createOpeningDraft } from '@/components/lineup/openingDraft';
import { SideChoice } from '@/components/lineup/SideChoice';
import { SetupDetails } from '@/components/scoreSheet/SetupDetails';
import {
  attempt,
  Button,
  ControlRow,
  FormText,
  goBack,
  Screen,
  SectionTitle,
  useLeaveGuard,
} from '@/components/ui';
import type { DraftRecord } from '@/core/match/matchStatus';
import { getMinPlayers } from '@/core/match/roster';
import { bySide, SIDES, type Side } from '@/core/match/sides';
import { NO_OPENING_EDITS } from '@/core/schemas/openingEdits';
import type { SetOpening } from '@/core/schemas/setup';
import { filterDetails } from '@/core/scoreSheet/details';
import { checkRoster } from '@/core/team/checkRoster';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { getViolationText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import type { MatchDetails } from '@/store/matchStore';
import { useStores } from '@/store/StoresProvider';
import { FormatEditor } from './FormatEditor';
import { ScheduleSheet } from './ScheduleSheet';
import { enteredMatch, setupFormSchema, type SetupValues } from './setupForm';
import { TeamCard } from './TeamCard';
import { startOf, useMatchStart } from './useMatchStart';

type Props = {
  initial: SetupValues;
  subtitle?: string;
  /** A fixture's match can start without the lineups, and its screen moves on once it is live. */
  fixture?: MatchDetails;
  /** The match that was saved for later. Its screen also moves on once it is live. */
  saved?: DraftRecord;
  /** Header actions. `leaveScreen` goes back without asking about unsaved edits. */
  renderActions?: (leaveScreen: () => void) => ReactNode;
};

export function SetupScreen({ initial, subtitle, fixture, saved, renderActions }: Props) {
  const { t } = useWords();
  const { matches } = useStores();
  const startMatch = useMatchStart();
  const { control, handleSubmit } = useSchemaForm(setupFormSchema, initial);
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const teams = useWatch({ control, name: 'teams' });
  const [showsLineups, setShowsLineups] = useState(false);
  const [isScheduling, setScheduling] = useState(false);
  const [initialDetails] = useState((saved ?? fixture)?.details);
  const [details, setDetails] = useState(initialDetails);
  const savedEdits = saved?.draft.openingEdits ?? NO_OPENING_EDITS;
  // The edits are held here so that they outlive LineupScreen, which Back unmounts.
  const [openingEdits, setOpeningEdits] = useState(savedEdits);
  const draft = createOpeningDraft(t, {
    matchState: enteredMatch(t, format, teams),
    edits: openingEdits,
    onChange: setOpeningEdits,
    sidesWithoutRoster: SIDES.filter((side) => teams[side].players.length === 0),
  });
  const { isDirty } = useFormState({ control });
  const leave = useLeaveGuard(
    isDirty || details !== initialDetails || !dequal(openingEdits, savedEdits) || showsLineups,
  );
  const leaveScreen = () => leave(goBack);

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
      const id = await startMatch(
        { id: saved?.id, ...fixture, court, referee, details },
        startOf(draft.state, opening),
      );
      if (id && !fixture && !saved) leave(() => router.replace(`/match/${id}`));
    });

  const saveDraft = (scheduledAt: string) =>
    handleSubmit(async ({ court, referee }) => {
      const namedTeams = bySide((side) => {
        const { name, colour } = draft.state.teams[side];
        return { ...teams[side], name, colour };
      });
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      const fields = {
        court,
        referee,
        details: details && filterDetails(details),
        scheduledAt,
        draft: { format, teams: namedTeams, openingEdits, timeZone },
      };
      const saving = saved ? matches.edit(saved.id, fields) : matches.createDraft(fields);
      if (await attempt(t, saving)) leaveScreen();
    })();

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
    <ControlRow>
      {!fixture && (
        <Button grow label={t('draft.save')} onPress={handleSubmit(() => setScheduling(true))} />
      )}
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
    </ControlRow>
  );

  return (
    <Screen
      title={t('setup.title')}
      subtitle={subtitle}
      actions={renderActions?.(leaveScreen)}
      footer={footer}
    >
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
          teams={draft.state.teams}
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
      <SetupDetails control={control} details={details ?? {}} onChange={setDetails} />
      {isScheduling && (
        <ScheduleSheet
          scheduledAt={saved?.scheduledAt}
          onSave={saveDraft}
          onClose={() => setScheduling(false)}
        />
      )}
    </Screen>
  );
}
