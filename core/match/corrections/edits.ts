import { findClosingSignature } from '@/core/log/closure';
import type { Action } from '@/core/schemas/action';
import {
  editableActionSchema,
  isEdit,
  type CorrectionOf,
  type EditableAction,
} from '@/core/schemas/correction';
import { listStates, type HistoryEntry, type Match } from '../replay';
import { renamed } from '../roster';
import { bySide, opponentOf, type Side } from '../sides';
import { updated, type MatchState } from '../state';

// The edits that a scorer can request for an entry of the history. `planEdit` completes them.

/** Returns the states before and after `entry`, with the current names and sides of the teams. */
export function getStatesAround(
  match: Match,
  entry: HistoryEntry,
): Record<'before' | 'after', MatchState> {
  const states = listStates(match);
  const index = match.history.findIndex(({ event }) => event.id === entry.event.id);
  const after = states[index] ?? match.state;
  const { teams, left } = match.state;
  const relabelState = (state: MatchState) =>
    updated(state, { left, teams: bySide((side) => renamed(state.teams[side], teams[side])) });
  return { before: relabelState(states[index - 1] ?? after), after: relabelState(after) };
}

/** False for a closed match, and for one with only a typed result or a default, which Undo takes back. */
export const canCorrectHistory = ({ log, history }: Match) =>
  !findClosingSignature(log) &&
  history.some(
    ({ action }) =>
      action.type === 'setStart' || (action.type === 'matchStart' && action.payload.opening),
  );

/** A struck entry returns by reversing its correction, and a conflict choice changes by Undo. */
export const isCorrectable = ({ action, mark }: HistoryEntry) =>
  mark !== 'struck' && !(action.type === 'correction' && action.payload.kind === 'conflict');

export const createChange = (
  { event, set }: HistoryEntry,
  action: EditableAction,
): CorrectionOf<'change'> => ({ kind: 'change', set, targetId: event.id, action });

export function createRemoval({ event, set, action }: HistoryEntry): CorrectionOf<'remove'> {
  return {
    kind: 'remove',
    set,
    targetId: event.id,
    action: editableActionSchema.safeParse(action).data,
  };
}

/** Inserts `action` directly after `entry`. */
export function createInsertion(
  match: Match,
  entry: HistoryEntry,
  action: EditableAction,
): CorrectionOf<'insert'> {
  const { set } = getStatesAround(match, entry).after;
  return { kind: 'insert', set, targetId: entry.event.id, action };
}

function getCorrectedSet({ history }: Match, { action, set }: HistoryEntry): number {
  if (action.type !== 'correction') return set;
  const correction = action.payload;
  if (isEdit(correction)) return correction.set;
  if (correction.kind !== 'rally') return set;
  return history.find(({ event }) => event.id === correction.targetId)?.set ?? set;
}

/** Reverses the correction in `entry`. */
export const createReversal = (match: Match, entry: HistoryEntry): CorrectionOf<'reverse'> => ({
  kind: 'reverse',
  set: getCorrectedSet(match, entry),
  targetId: entry.event.id,
});

/** Returns `action` for the other team, or null if it has no team or names a person. */
export function swapTeam(action: Action): EditableAction | null {
  if (action.type === 'point' || action.type === 'timeout')
    return { ...action, team: opponentOf(action.team) };
  if (action.type === 'setEnd' && 'loser' in action.payload)
    return { ...action, payload: swapLoser(action.payload) };
  if (action.type === 'result' && 'loser' in action.payload)
    return { ...action, payload: swapLoser(action.payload) };
  return null;
}

const swapLoser = <P extends { loser: Side }>(payload: P): P => ({
  ...payload,
  loser: opponentOf(payload.loser),
});

/** Returns any action other than an edit unchanged. */
export const addMissingRallies = (action: Action, missingRallies: Side[]): Action =>
  action.type === 'correction' && isEdit(action.payload)
    ? { ...action, payload: { ...action.payload, missingRallies } }
    : action;
