import { serverOf } from '@/core/match/court';
import type { MatchState } from '@/core/match/state';
import type { Person } from '@/core/schemas/playAction';
import type { MatchTeam } from '@/core/schemas/setup';
import { personText } from './matchWords';
import type { Translate } from './translate';

/** "No. 7 Ana Silva", or as much of it as the roster knows. */
export function namedPerson(t: Translate, { players }: Pick<MatchTeam, 'players'>, person: Person) {
  const name = players.find(({ number }) => number === person)?.name;
  return name ? t('stats.namedPlayer', { player: person, name }) : personText(t, person);
}

/** "No. 7 serves" indoors, "Berg serves" on beach and snow, and "Serving" without players. */
export function getServeText(t: Translate, state: MatchState): string {
  const player = serverOf(state);
  if (player === null) return t('heat.serving');
  const name = state.teams[state.serving].players.find(({ number }) => number === player)?.name;
  return name && !state.format.rotates
    ? t('spectator.serves', { player: name })
    : t('match.serves', { player });
}
