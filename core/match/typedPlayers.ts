import type { Action } from '@/core/schemas/action';
import { createUnnamedPlayer, shirtNumbers, withPlayer } from './roster';
import { SIDES, withSide, type Side } from './sides';
import { updated, type MatchState } from './state';

/** Adds each of `numbers` that is not on the roster of `side` as an unnamed player. */
export function withTypedPlayers(
  state: MatchState,
  side: Side,
  numbers: readonly number[],
): MatchState {
  const team = numbers.map(createUnnamedPlayer).reduce(withPlayer, state.teams[side]);
  return updated(state, { teams: withSide(state.teams, side, team) });
}

/** The actions that record the players of `extended` who are not in `recorded`. */
export const listAddPlayerActions = (recorded: MatchState, extended: MatchState): Action[] =>
  SIDES.flatMap((team) =>
    extended.teams[team].players
      .filter(({ number }) => !shirtNumbers(recorded.teams[team]).includes(number))
      .map((player): Action => ({
        type: 'correction',
        payload: { kind: 'addPlayer', team, player },
      })),
  );
