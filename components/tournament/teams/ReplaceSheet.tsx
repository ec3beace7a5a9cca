import { useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button, Chip, FormText, Row, Sheet } from '@/components/ui';
import type { Entrant } from '@/core/schemas/tournament';
import { createEntrantNameSchema } from '@/core/tournament/entrants';
import { replaceTeam } from '@/core/tournament/teamEdits';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { matchesSearch, sortByName } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useSavedTeams } from '@/store/teamHooks';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { useEntrantNamed } from './useEntrantNamed';

const MOST_SUGGESTED = 6;

export function ReplaceSheet({ team, onClose }: { team: Entrant; onClose: () => void }) {
  const { t, language } = useWords();
  const { teams } = useScope().tournament;
  const edit = useTournamentEdit(onClose);
  const entrantNamed = useEntrantNamed();
  const schema = z.object({ name: createEntrantNameSchema(team, teams) });
  const { control, handleSubmit, setValue } = useSchemaForm(schema, { name: '' });
  const { isDirty } = useFormState({ control });
  const typed = useWatch({ control, name: 'name' });
  const suggested = sortByName(language, useSavedTeams())
    .filter(({ id, name }) => matchesSearch(typed, name) && !teams.some((other) => other.id === id))
    .slice(0, MOST_SUGGESTED);

  const save = handleSubmit(({ name }) => {
    const newcomer = entrantNamed(name, teams.indexOf(team), teams);
    return edit((...now) => replaceTeam(...now, team.id, newcomer));
  });

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('entrant.replace')}
      subtitle={team.name}
      footer={<Button variant="primary" label={t('common.save')} onPress={save} />}
    >
      <FormText
        control={control}
        name="name"
        label={t('entrant.newcomer')}
        hint={t('entrant.replaceHint')}
        autoCapitalize="words"
      />
      <Row wrap>
        {suggested.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => setValue('name', name)} />
        ))}
      </Row>
    </Sheet>
  );
}
