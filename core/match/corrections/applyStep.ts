import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { Action, ActionOf } from '@/core/schemas/action';
import { isEdit, type CourtSides, type Edit } from '@/core/schemas/correction';
import { applyForfeits, decide } from '../decide';
import { whyNotListed, withBan } from '../eligibility';
import { applySanction } from '../sanctions';
import { awardPoint } from '../scoring';
import { startMatch } from '../setStart';
import { opponentOf, withSide } from '../sides';
import { getLastStartedSet, updated, type MatchState } from '../state';
import { getMark, type Step } from './step';

type StepResult = Result<MatchState, MatchViolation>;

/** These concern the whole match. Any other action counts only in the set that its event names. */
const MATCH_WIDE_TYPES: readonly Action['type'][] = ['result', 'clock', 'lengthChange', 'note'];

export const isBoundToSet = (action: Action) =>
  action.type === 'correction'
    ? action.payload.kind === 'cancelPoints'
    : !MATCH_WIDE_TYPES.includes(action.type);

/** The serve and the rotations follow the rally. Its point is deducted first, so the score stays. */
function playCancelledRally(state: MatchState, rally: ActionOf<'point'>): StepResult {
  const score = withSide(state.score, rally.team, state.score[rally.team] - 1);
  const result = decide(updated(state, { score }), rally);
  if (!result.ok) return result;
  const effects = result.value.effects.filter(({ kind }) => kind !== 'point');
  return ok(updated(result.value, { effects }));
}

/**
 * Applies a sanction without checking its scale. If `lastSet` is already over, the sanction is only
 * recorded there: it gives no point, and only a disqualification bans the player.
 */
function upholdSanction(
  before: MatchState,
  { team, payload }: ActionOf<'sanction'>,
  lastSet: number,
): StepResult {
  const state = updated(before, { effects: [] });
  const player = 'person' in payload && typeof payload.person === 'number' ? payload.person : null;
  const violation = player === null ? null : whyNotListed(state, team, player);
  if (violation) return err(violation);
  if (state.phase !== 'over' && state.set <= lastSet)
    return applyForfeits(ok(applySanction(state, team, payload)));

  const set = Math.min(lastSet, state.set);
  const score = state.finishedSets[set - 1] ?? state.score;
  const recorded = updated(state, {
    sanctions: [...state.sanctions, { ...payload, team, set, score }],
  });
  if (player === null || payload.kind !== 'disqualification') return ok(recorded);
  return applyForfeits(ok(withBan(recorded, team, player, 'disqualified')));
}

/** Overrides the side switches and the technical timeout that the corrected rallies imply. */
function applyCourtSides(state: MatchState, sides: CourtSides): MatchState {
  if (sides.set !== getLastStartedSet(state)) return state;
  const effects = state.effects.filter(
    ({ kind }) =>
      kind !== 'sideSwitch' && !(kind === 'technicalTimeout' && sides.technicalTimeoutTaken),
  );
  return updated(state, {
    left: sides.left,
    switchedAt: Math.max(state.switchedAt, sides.switchedAt),
    technicalTimeoutTaken: state.technicalTimeoutTaken || sides.technicalTimeoutTaken,
    effects: sides.isSwitchDue ? [...effects, { kind: 'sideSwitch' }] : effects,
  });
}

/** Applies the part of `edit` that takes effect at its own position. */
function applyEdit(before: MatchState, edit: Edit): MatchState {
  let state = updated(before, { effects: [] });
  const isSetInPlay = state.phase === 'playing' && state.set === edit.set;
  if (edit.kind === 'rotationFault' && edit.pointToOpponent && isSetInPlay)
    state = awardPoint(state, opponentOf(edit.team));
  return edit.sides ? applyCourtSides(state, edit.sides) : state;
}

/** Returns the state after `step`. `state` is null before the start of the match. */
export function applyStep(state: MatchState | null, step: Step): StepResult {
  const { action, event, upheldThroughSet } = step;
  if (!state)
    return action.type === 'matchStart' ? startMatch(action.payload) : err({ code: 'notStarted' });

  const mark = getMark(step);
  if (mark === 'struck') return ok(updated(state, { effects: [] }));
  if (action.type === 'sanction' && upheldThroughSet)
    return upholdSanction(state, action, upheldThroughSet);
  if (event.set !== state.set && isBoundToSet(action)) return err({ code: 'otherSet' });
  if (action.type === 'point' && mark === 'cancelled') return playCancelledRally(state, action);
  if (action.type === 'correction' && isEdit(action.payload))
    return ok(applyEdit(state, action.payload));
  return decide(state, action);
}
