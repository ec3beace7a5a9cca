import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { MatchFormat } from '@/core/schemas/format';
import type { InjuryKind, Note } from '@/core/schemas/scoreSheet';
import { whyIneligible } from './eligibility';
import type { Side } from './sides';
import { updated, type MatchState } from './state';

/** A medical timeout, for bleeding, exists only on beach and snow. */
export const listInjuryKinds = ({ discipline }: MatchFormat): InjuryKind[] =>
  discipline === 'indoor' ? ['recovery'] : ['recovery', 'medicalTimeout'];

export const getInjurySeconds = ({ discipline }: MatchFormat) =>
  discipline === 'indoor' ? 180 : 300;

export const hasMadeImproperRequest = ({ notes }: MatchState, side: Side) =>
  notes.some((note) => note.kind === 'improperRequest' && note.team === side);

const hasUsedRecovery = ({ notes }: MatchState, side: Side, player: number) =>
  notes.some((note) => note.kind === 'recovery' && note.team === side && note.player === player);

function checkNote(state: MatchState, note: Note): MatchViolation | null {
  // A remark or a protest may concern the last rally.
  if (note.kind === 'remark' || note.kind === 'protest') return null;
  if (state.phase === 'over') return { code: 'matchOver' };
  if (!('player' in note)) {
    return hasMadeImproperRequest(state, note.team) ? { code: 'improperRequestRepeated' } : null;
  }
  const { kind, team, player } = note;
  if (kind === 'recovery' && hasUsedRecovery(state, team, player)) {
    return { code: 'recoveryUsed', player };
  }
  return whyIneligible(state, team, player);
}

export function addNote(state: MatchState, note: Note): Result<MatchState, MatchViolation> {
  const violation = checkNote(state, note);
  return violation ? err(violation) : ok(updated(state, { notes: [...state.notes, note] }));
}
