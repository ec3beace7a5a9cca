import { useState } from 'react';
import { Controller, FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  attempt,
  Button,
  ColourPicker,
  ControlRow,
  FormText,
  goBack,
  Screen,
  useLeaveGuard,
} from '@/components/ui';
import { teamColourAt } from '@/constants/colours';
import type { Team } from '@/core/schemas/team';
import { editedTeamSchema, type EditedTeam } from '@/core/team/editedTeam';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useSavedTeams } from '@/store/teamHooks';
import { DeleteTeamButton } from './DeleteTeamButton';
import { RosterEditor } from './RosterEditor';
import { StaffEditor } from './StaffEditor';

/** Without a team, it makes a new one. */
export function TeamEditor({ team }: { team?: Team }) {
  const { t } = useWords();
  const { teams, newId } = useStores();
  const colour = teamColourAt(useSavedTeams().length);
  const [opened] = useState<EditedTeam>(
    () => team ?? { id: newId(), name: '', code: '', colour, players: [] },
  );
  const form = useSchemaForm(editedTeamSchema, opened);
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const leave = useLeaveGuard(isDirty);

  async function save(edited: EditedTeam) {
    const players = [...edited.players].sort((a, b) => a.number - b.number);
    if (await attempt(t, teams.save({ ...edited, players }, opened))) leave(goBack);
  }

  return (
    <Screen
      title={t(team ? 'team.edit' : 'team.new')}
      actions={team && <DeleteTeamButton team={team} onDeleted={() => leave(goBack)} />}
      footer={
        <Button
          variant="primary"
          label={t('common.save')}
          busy={isSubmitting}
          onPress={form.handleSubmit(save)}
        />
      }
    >
      <ControlRow style={styles.names}>
        <FormText
          grow
          control={control}
          name="name"
          label={t('team.name')}
          autoCapitalize="words"
        />
        <FormText
          control={control}
          name="code"
          label={t('team.code')}
          autoCapitalize="characters"
          width={96}
        />
      </ControlRow>
      <Controller
        control={control}
        name="colour"
        render={({ field }) => (
          <ColourPicker label={t('team.colour')} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormProvider {...form}>
        <RosterEditor />
        <StaffEditor />
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { alignItems: 'flex-start' } });
