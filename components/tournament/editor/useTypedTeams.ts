import { MAX_TEAMS } from '@/core/schemas/stage';
import { readTeamNames } from '@/core/team/teamNames';
import { useEntrantNamed } from '../teams/useEntrantNamed';
import { useEditorForm } from './form';

/** The names in the box, as they will be read. */
export function useTypedTeams() {
  const { values, change } = useEditorForm();
  const entrantNamed = useEntrantNamed();
  const { names, teams } = values;
  const taken = teams.map(({ name }) => name);
  const pasted = readTeamNames(names, taken);
  const tooMany = pasted.items.length > 0 && teams.length + pasted.items.length > MAX_TEAMS;

  /** False if any cannot be added: those stay in the box. */
  function add() {
    if (tooMany || pasted.tooLong) return false;
    const added = pasted.items.map(({ name }, at) => entrantNamed(name, teams.length + at, teams));
    const toMend = pasted.leftOut.filter(({ reason }) => reason === 'longName');
    const left = toMend.map(({ text }) => text).join('\n');
    if (names) change({ teams: [...teams, ...added], names: left });
    return !left;
  }

  return { pasted, tooMany, add };
}
