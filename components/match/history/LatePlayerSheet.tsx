import { useState } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { Button, FormNumber, FormText, Sheet, SwitchRow } from '@/components/ui';
import { previewAction } from '@/core/match/previewAction';
import type { Action } from '@/core/schemas/action';
import { rosterEntrySchema, type RosterEntry } from '@/core/schemas/setup';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { changesBetween } from '@/lib/i18n/changeWords';
import { getViolationText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { ChangeList } from '../sheets/ChangeList';
import { TeamChoice } from '../sheets/TeamChoice';

export function LatePlayerSheet({ match: { state, log }, press, close }: Desk) {
  const { t } = useWords();
  const [team, setTeam] = useState(state.left);
  const { control, handleSubmit } = useSchemaForm(rosterEntrySchema, { name: '', libero: false });
  const { dirtyFields, isSubmitting } = useFormState({ control });
  const adding = (player: RosterEntry): Action => ({
    type: 'correction',
    payload: { kind: 'addPlayer', team, player },
  });

  const entered = rosterEntrySchema.safeParse(useWatch({ control })).data;
  const outcome = entered && previewAction(log, adding(entered));
  const violation = outcome?.ok === false && getViolationText(t, outcome.error);
  const save = handleSubmit(async (player) => {
    if (await press(adding(player))) close();
  });

  return (
    <Sheet
      open
      onClose={close}
      dirty={dirtyFields.name || dirtyFields.number}
      title={t('match.latePlayer.title')}
      footer={
        <Button
          variant="primary"
          label={t('team.addPlayer')}
          busy={isSubmitting}
          disabledReason={violation}
          onPress={save}
        />
      }
    >
      <TeamChoice state={state} value={team} onChange={setTeam} />
      <FormNumber
        control={control}
        name="number"
        label={t('match.latePlayer.number')}
        {...(violation && { error: violation })}
      />
      <FormText control={control} name="name" label={t('team.playerName')} autoCapitalize="words" />
      {state.format.maxLiberos > 0 && (
        <Controller
          control={control}
          name="libero"
          render={({ field }) => (
            <SwitchRow
              label={t('team.roles.libero')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {outcome?.ok && <ChangeList changes={changesBetween(t, state, outcome.value.after)} />}
    </Sheet>
  );
}
