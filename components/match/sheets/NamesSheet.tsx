import { useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import {
  Button,
  ColourPicker,
  Column,
  FormText,
  PlayerDisc,
  SectionTitle,
  Sheet,
} from '@/components/ui';
import { fillPlayerNames } from '@/core/match/roster';
import { bySide, opponentOf } from '@/core/match/sides';
import { sidesSchema } from '@/core/schemas/common';
import { matchTeamSchema } from '@/core/schemas/setup';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { playerName } from '../board/shown';
import type { Desk } from '../desk';
import { TeamChoice } from './TeamChoice';

const teamsSchema = sidesSchema(matchTeamSchema);

export function NamesSheet({
  match: { state },
  press,
  close,
}: Pick<Desk, 'match' | 'press' | 'close'>) {
  const { t } = useWords();
  const [side, setSide] = useState(state.left);
  const { control, handleSubmit } = useSchemaForm(teamsSchema, state.teams);
  const { isDirty, isSubmitting } = useFormState({ control });

  const save = handleSubmit(
    async (edited) => {
      const teams = bySide((each) => ({
        name: edited[each].name,
        colour: edited[each].colour,
        players: fillPlayerNames(edited[each], state.format)
          .filter(({ number, name }) => name !== playerName(state, each, number))
          .map(({ number, name }) => ({ number, name })),
      }));
      if (!isDirty || (await press({ type: 'correction', payload: { kind: 'names', teams } })))
        close();
    },
    (errors) => setSide(errors[side] ? side : opponentOf(side)),
  );

  return (
    <Sheet
      open
      tall
      onClose={close}
      dirty={isDirty}
      title={t('match.names.title')}
      footer={
        <Button variant="primary" label={t('common.save')} busy={isSubmitting} onPress={save} />
      }
    >
      <TeamChoice state={state} value={side} onChange={setSide} />
      <Column key={side}>
        <FormText
          control={control}
          name={`${side}.name`}
          label={t('team.name')}
          selectTextOnFocus
        />
        <Controller
          control={control}
          name={`${side}.colour`}
          render={({ field }) => (
            <ColourPicker label={t('team.colour')} value={field.value} onChange={field.onChange} />
          )}
        />
        {!state.format.scoreOnly && <SectionTitle title={t('team.players')} />}
        {state.teams[side].players.map(({ number }, index) => (
          <FormText
            key={number}
            control={control}
            name={`${side}.players.${index}.name`}
            label={t('match.names.ofPlayer', { player: number })}
            hideLabel
            placeholder={t('team.playerName')}
            autoCapitalize="words"
            leading={<PlayerDisc number={number} />}
          />
        ))}
      </Column>
    </Sheet>
  );
}
