import type { FixtureState, FixtureView } from './types';

/** An action that sets, changes or clears a result without scoring the match. */
export type ResultAction =
  | 'type'
  | 'change'
  | 'default'
  | 'doubleDefault'
  | 'awarded'
  | 'void'
  | 'accept'
  | 'replay'
  | 'clear';

const ACTIONS_BY_STATE: Partial<Record<FixtureState, ResultAction[]>> = {
  ready: ['type', 'default', 'doubleDefault', 'void'],
  live: ['type', 'clear'],
  finished: ['change', 'default', 'doubleDefault', 'clear'],
  void: ['type', 'clear'],
  noWinner: ['replay', 'awarded', 'void'],
  wrongTeams: ['accept', 'clear'],
};

const MATCH_ONLY_ACTIONS: ResultAction[] = ['default', 'doubleDefault', 'void'];
const COURT_PASS_ACTIONS: ResultAction[] = ['type', 'change', 'default'];

/** `byPass` restricts the list to the actions that a court pass permits. */
export const listResultActions = (
  { state, kind }: Pick<FixtureView, 'state' | 'kind'>,
  { byPass }: { byPass: boolean },
) =>
  (ACTIONS_BY_STATE[state] ?? [])
    .filter((action) => kind === 'match' || !MATCH_ONLY_ACTIONS.includes(action))
    .filter((action) => !byPass || COURT_PASS_ACTIONS.includes(action));
