import type { MatchViolation } from '@/core/log/violation';
import type { Action } from '@/core/schemas/action';
import {
  isEdit,
  type Consequences,
  type Correction,
  type CorrectionOf,
} from '@/core/schemas/correction';
import type { MatchSetup } from '@/core/schemas/setup';
import { MAX_ROSTER } from '@/core/schemas/team';
import { shirtNumbers, withPlayer } from '../roster';
import { bySide } from '../sides';
import { deriveEvent, isCounted, type Step } from './step';
import type { StepIndex } from './stepIndex';

/** Per match. It bounds the size of a history, since one correction can insert many rallies. */
export const MAX_INSERTED_STEPS = 1000;

const NOTHING_TO_CORRECT: MatchViolation = { code: 'nothingToCorrect' };

interface Start {
  step: Step;
  setup: MatchSetup;
}

function replaceAction(target: Step, action: Action, set = target.event.set) {
  target.event = deriveEvent({ ...target.event, set }, action);
  target.action = action;
  target.edit = 'corrected';
  target.upheldThroughSet = undefined;
}

/** Inserts `action` after `anchor`, with the anchor's time and an id derived from `correction`. */
function insertStep(
  index: StepIndex,
  correction: Step,
  anchor: Step,
  { action, set, ordinal }: { action: Action; set: number; ordinal: number },
): Step {
  const id = `${correction.event.id}/${ordinal}`;
  const event = deriveEvent(
    { ...correction.event, id, set, createdAt: anchor.event.createdAt },
    action,
  );
  const step: Step = { event, action, edit: 'inserted', isRemoved: correction.isRemoved };
  (anchor.followers ??= []).push(step);
  index.add(step);
  return step;
}

function correctOpening(
  index: StepIndex,
  { step: startStep, setup }: Start,
  { set, opening }: CorrectionOf<'opening'>,
): MatchViolation | null {
  const target = set === 1 && setup.opening ? startStep : index.findSetStart(set);
  if (!target) return NOTHING_TO_CORRECT;

  // A player who was added later but is in this lineup belongs to the initial roster.
  setup.teams = bySide((side) => {
    const { positions, liberos } = opening.lineups[side];
    return index
      .listLatePlayers(side, target)
      .filter(({ number }) => [...positions, ...liberos].includes(number))
      .reduce(withPlayer, setup.teams[side]);
  });
  if (target === startStep)
    replaceAction(target, { type: 'matchStart', payload: { ...setup, opening } });
  else replaceAction(target, { type: 'setStart', payload: opening });
  return null;
}

function correctRally(
  index: StepIndex,
  { targetId, winner }: CorrectionOf<'rally'>,
): MatchViolation | null {
  const target = index.findById(targetId);
  if (target?.action.type !== 'point' || !isCounted(target)) return NOTHING_TO_CORRECT;
  if (index.hasSetStartAfter(target.event.set)) return { code: 'notCurrentSet' };
  replaceAction(target, { type: 'point', team: winner });
  return null;
}

function checkLatePlayer(
  index: StepIndex,
  { step, setup }: Start,
  { team, player }: CorrectionOf<'addPlayer'>,
): MatchViolation | null {
  const roster = index.listLatePlayers(team, step).reduce(withPlayer, setup.teams[team]);
  if (shirtNumbers(roster).includes(player.number))
    return { code: 'numberTaken', player: player.number };
  return roster.players.length < MAX_ROSTER ? null : { code: 'rosterFull', limit: MAX_ROSTER };
}

function editTarget(index: StepIndex, start: Start, correction: Correction): MatchViolation | null {
  switch (correction.kind) {
    case 'opening':
      return correctOpening(index, start, correction);
    case 'rally':
      return correctRally(index, correction);
    case 'addPlayer':
      return checkLatePlayer(index, start, correction);
    case 'rotationFault':
      updateSteps(index, correction.pointIds, { cancelledFor: correction.team });
      return null;
    case 'change':
    case 'remove':
    case 'insert':
    case 'reverse': {
      const target = index.findById(correction.targetId);
      if (!target) return NOTHING_TO_CORRECT;
      if (correction.kind === 'insert' || correction.kind === 'reverse') return null;
      if (target.action.type === 'matchStart' || target.action.type === 'correction')
        return NOTHING_TO_CORRECT;
      if (correction.kind === 'remove') target.isRemoved = true;
      else replaceAction(target, correction.action, correction.set);
      return null;
    }
    default:
      return null;
  }
}

function updateSteps(index: StepIndex, ids: readonly string[] = [], change: Partial<Step>) {
  for (const id of ids) {
    const step = index.findById(id);
    if (step) Object.assign(step, change);
  }
}

function applyConsequences(index: StepIndex, { strike, restore, uphold = [] }: Consequences) {
  updateSteps(index, strike, { isStruck: true });
  updateSteps(index, restore, { isStruck: false });
  for (const { id, lastSet } of uphold) updateSteps(index, [id], { upheldThroughSet: lastSet });
}

function insertSteps(index: StepIndex, step: Step, correction: Correction) {
  if (!isEdit(correction)) return;
  const { set, missingRallies = [] } = correction;
  if (correction.kind === 'insert') {
    const target = index.findById(correction.targetId);
    if (target) insertStep(index, step, target, { action: correction.action, set, ordinal: 0 });
  }
  let anchor = index.findById(correction.lastEntryId);
  // An action inserted after the set's last entry precedes the missing rallies.
  if (correction.kind === 'insert' && correction.targetId === correction.lastEntryId)
    anchor = anchor?.followers?.at(-1);
  for (const [offset, team] of missingRallies.entries()) {
    anchor &&= insertStep(index, step, anchor, {
      action: { type: 'point', team },
      set,
      ordinal: offset + 1,
    });
  }
}

/**
 * Applies `correction`, the payload of `step`, to the earlier steps in `index`. A reversed correction
 * only inserts its steps, as removed ones, because later corrections can refer to them.
 */
export function applyCorrection(
  index: StepIndex,
  step: Step,
  correction: Correction,
): MatchViolation | null {
  const startStep = index.findMatchStart();
  if (startStep?.action.type !== 'matchStart') return { code: 'notStarted' };
  if (isEdit(correction) && correction.missingRallies && index.insertedCount >= MAX_INSERTED_STEPS)
    return { code: 'insertionLimit', limit: MAX_INSERTED_STEPS };

  if (!step.isRemoved) {
    const start = { step: startStep, setup: startStep.action.payload };
    const violation = editTarget(index, start, correction);
    if (violation) return violation;
    if (isEdit(correction) || correction.kind === 'rally') applyConsequences(index, correction);
  }
  insertSteps(index, step, correction);
  return null;
}
