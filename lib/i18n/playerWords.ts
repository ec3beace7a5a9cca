import type { Person } from '@/core/schemas/playAction';
import type { MatchTeam } from '@/core/schemas/setup';
import { personText } from './matchWords';
import type { Translate } from './translate';

/** "No. 7 Ana Silva", or as much of it as the roster knows. */
export function namedPerson(t: Translate, { players }: Pick<MatchTeam, 'players'>, person: Person) {
  const name = players.find(({ number }) => number === person)?.name;
  return name ? t('stats.namedPlayer', { player: person, name }) : personText(t, person);
}
