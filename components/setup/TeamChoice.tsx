import { useController, useWatch, type Control } from 'react-hook-form';
import { FormText, Select, TeamMark } from '@/components/ui';
import { opponentOf, type Side } from '@/core/match/sides';
import { sortByName } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useSavedTeams } from '@/store/teamHooks';
import { knownTeam, typedTeam, type SetupValues } from './setupForm';

/** A saved team, or a name typed in. */
export function TeamChoice({ control, side }: { control: Control<SetupValues>; side: Side }) {
  const { t, language } = useWords();
  const { newId } = useStores();
  const saved = sortByName(language, useSavedTeams());
  const { value: entry, onChange } = useController({ control, name: `teams.${side}` }).field;
  const opponentId = useWatch({ control, name: `teams.${opponentOf(side)}.id` });
  const label = t(`setup.team${side}`);

  const options = saved.map(({ id, name, colour, players }) => ({
    value: id,
    label: name,
    hint: t('team.playerCount', { count: players.length }),
    leading: <TeamMark colour={colour} />,
    disabledReason: id === opponentId && t('setup.sameTeam'),
  }));

  function choose(id: string) {
    const team = saved.find((candidate) => candidate.id === id);
    if (team) onChange(knownTeam(team, team.players));
    else if (!entry.typed) onChange(typedTeam(side, newId()));
  }

  return (
    <>
      {saved.length > 0 && (
        <Select
          label={label}
          options={entry.typed ? options : [{ value: '', label: t('setup.typeName') }, ...options]}
          placeholder={t('setup.pickSaved')}
          value={entry.id}
          onChange={choose}
        />
      )}
      {entry.typed && (
        <FormText
          control={control}
          name={`teams.${side}.name`}
          label={t(`setup.name${side}`)}
          hideLabel={saved.length > 0}
          placeholder={saved.length > 0 ? t('setup.typeName') : label}
          autoCapitalize="words"
        />
      )}
    </>
  );
}
