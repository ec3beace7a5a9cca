import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button, Chip, FormText, Row, Sheet } from '@/components/ui';
import type { TeamBadge } from '@/core/schemas/team';
import { createEntrantNameSchema } from '@/core/tournament/entrants';
import { listTeams } from '@/core/tournament/record';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { matchesSearch, sortByName } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useSavedTeams } from '@/store/teamHooks';
import { useScope } from '../scope';
import { useEntrantNamed } from './useEntrantNamed';

const MAX_SUGGESTION_COUNT = 6;

type Props = {
  title: string;
  subtitle?: string;
  hint?: string;
  /** The teams whose names it cannot have. */
  otherTeams: TeamBadge[];
  /** Determines the colour of a team that is not a saved one. */
  seedIndex: number;
  onSubmit: (team: TeamBadge) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
};

/** Asks for a team that is not in the tournament yet: a new name, or a saved team. */
export function NewTeamSheet({ hint, otherTeams, seedIndex, onSubmit, children, ...sheet }: Props) {
  const { t, language } = useWords();
  const enteredTeams = listTeams(useScope().tournament);
  const entrantNamed = useEntrantNamed();
  const schema = z.object({ name: createEntrantNameSchema({ id: '', name: '' }, otherTeams) });
  const { control, handleSubmit, setValue } = useSchemaForm(schema, { name: '' });
  const { isDirty, isSubmitting } = useFormState({ control });
  const typedName = useWatch({ control, name: 'name' });
  const suggestions = sortByName(language, useSavedTeams())
    .filter(
      ({ id, name }) =>
        matchesSearch(typedName, name) && !enteredTeams.some((team) => team.id === id),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  const submit = handleSubmit(({ name }) => onSubmit(entrantNamed(name, seedIndex, enteredTeams)));

  return (
    <Sheet
      {...sheet}
      open
      dirty={isDirty}
      footer={
        <Button
          variant="primary"
          label={t('common.continue')}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('entrant.newcomer')}
        hint={hint}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => setValue('name', name)} />
          ))}
        </Row>
      )}
      {children}
    </Sheet>
  );
}
