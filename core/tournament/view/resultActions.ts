import type { PassKind } from '@/core/schemas/pass';
import { isBeforeFirstPoint } from './startOrder';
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
  | 'cancel'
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
const SCORER_ACTIONS: ResultAction[] = ['type', 'change', 'default', 'cancel'];

/** `accept` edits the tournament, which no pass can. */
const isAllowedForPass = (action: ResultAction, passKind: PassKind) =>
  passKind === 'desk' ? action !== 'accept' : SCORER_ACTIONS.includes(action);

/** Without `passKind`, the organizer's actions. */
export const listResultActions = (
  { state, kind, score }: Pick<FixtureView, 'state' | 'kind' | 'score'>,
  passKind?: PassKind,
) =>
  (ACTIONS_BY_STATE[state] ?? [])
    .map((action) => (action === 'clear' && isBeforeFirstPoint(score) ? 'cancel' : action))
    .filter((action) => kind === 'match' || !MATCH_ONLY_ACTIONS.includes(action))
    .filter((action) => !passKind || isAllowedForPass(action, passKind));
