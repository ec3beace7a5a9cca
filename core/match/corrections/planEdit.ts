import { dequal } from 'dequal';
import { getEffectiveEvents } from '@/core/log/effectiveEvents';
import { appendEvent, PREVIEW_STAMP } from '@/core/log/log';
import { listNewlySkipped, type MatchViolation, type SkippedEvent } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { Consequences, Edit } from '@/core/schemas/correction';
import type { MatchLog } from '@/core/schemas/event';
import { replay, type Match } from '../replay';
import { getLastStartedSet, setScores } from '../state';
import { listCountedPoints } from './countedPoints';
import { planCourtSides } from './courtSides';
import { resolveSteps } from './resolveSteps';
import { locateRotationFault } from './rotationFault';

export interface EditPlan {
  /** The edit with all its consequences, as it is stored. */
  edit: Edit;
  /** The entries that it makes illegal, and therefore strikes out. */
  struck: SkippedEvent[];
}

/** JSON drops undefined fields. Dropping them here keeps an event equal to its stored copy. */
const omitUndefined = (edit: Edit) =>
  Object.fromEntries(Object.entries(edit).filter(([, value]) => value !== undefined)) as Edit;

const omitEmpty = <T>(list: T[] = []) => (list.length > 0 ? list : undefined);

const appendEdit = ({ log, state }: Match, payload: Edit): MatchLog =>
  appendEvent(log, { type: 'correction', set: state.set, team: null, payload }, PREVIEW_STAMP);

const getTargetId = (edit: Edit) => ('targetId' in edit ? edit.targetId : null);

function checkTarget({ history }: Match, edit: Edit): MatchViolation | null {
  if (!('targetId' in edit) || edit.kind === 'insert') return null;
  const target = history.find(({ event }) => event.id === edit.targetId);
  if (!target || target.mark === 'struck') return { code: 'nothingToCorrect' };
  if (edit.kind === 'reverse')
    return target.action.type === 'correction' ? null : { code: 'nothingToCorrect' };
  if (target.action.type !== 'point' || target.mark === 'cancelled') return null;

  // `cancelPoints` deducts a count, so it would deduct this point again.
  const points = listCountedPoints(history.filter(({ set }) => set === target.set));
  return points.some(({ entry }) => entry === target) ? null : { code: 'pointCancelled' };
}

/** Every sanction but the edit's own target stands. A penalty can carry into a set that has not begun. */
function listUpheldSanctions({ history, state }: Match, edit: Edit): Consequences['uphold'] {
  const editedId = edit.kind === 'insert' ? null : getTargetId(edit);
  return history.flatMap(({ action, event, mark, set: entrySet }) => {
    if (action.type !== 'sanction' || mark === 'struck' || event.id === editedId) return [];
    const set = Math.max(entrySet, event.set);
    const isPenalty = action.payload.kind === 'penalty' || action.payload.kind === 'delayPenalty';
    return { id: event.id, lastSet: isPenalty && set === getLastStartedSet(state) ? set + 1 : set };
  });
}

/** Lists the entries of the edited set that earlier corrections struck out. They may be legal again. */
function listRestorableIds(match: Match, edit: Edit): string[] {
  return resolveSteps(getEffectiveEvents(appendEdit(match, edit)))
    .steps.filter(
      ({ event, isStruck, isRemoved }) => isStruck && !isRemoved && event.set === edit.set,
    )
    .filter(({ action }) => edit.kind !== 'opening' || action.type !== 'point')
    .map(({ event }) => event.id);
}

const isOutsideItsSet = ({ violation }: SkippedEvent) =>
  violation.code === 'otherSet' || violation.code === 'matchOver';

const explainSetEnd = (skipped: SkippedEvent): SkippedEvent =>
  skipped.violation.code === 'otherSet'
    ? { ...skipped, violation: { code: 'setAlreadyOver', set: skipped.event.set } }
    : skipped;

/** Returns why the entries in `broken` cannot be struck out, or null if they can. */
function checkBrokenEntries(
  before: Match,
  after: Match,
  edit: Edit,
  broken: SkippedEvent[],
): MatchViolation | null {
  const isOwn = ({ event }: SkippedEvent) =>
    event.id.startsWith(PREVIEW_STAMP.id) || (edit.kind === 'change' && event.id === edit.targetId);

  const own = broken.find(isOwn);
  if (own) return explainSetEnd(own).violation;

  // Rallies that were played are never struck out for want of a substitution.
  const unreplaced = broken.find(({ violation }) => violation.code === 'replaceFirst');
  if (unreplaced) return { ...unreplaced.violation, code: 'replacementMissing' };

  const blocker = broken.find(
    ({ event }) =>
      event.type === 'setStart' ||
      (event.set !== edit.set && (event.type === 'setEnd' || event.set in before.state.openings)),
  );
  if (!blocker) return null;
  const { phase, set, score } = after.state;
  if (!isOutsideItsSet(blocker)) {
    if (blocker.event.set === edit.set) return blocker.violation;
    return { code: 'breaksOtherSet', set: blocker.event.set, broken: [blocker] };
  }
  if (phase === 'over' && after.state.ending === 'played')
    return { code: 'setAfterTheEnd', set: blocker.event.set };
  if (set === edit.set && set in after.state.openings) return { code: 'setUnfinished', set, score };
  return { code: 'breaksOtherSet', set: blocker.event.set };
}

/**
 * Derives the consequences of `request`, or returns why it is not allowed. They are stored in the
 * event, so that replay is one pass and a stored correction never changes its meaning.
 */
export function planEdit(log: MatchLog, request: Edit): Result<EditPlan, MatchViolation> {
  const { match: before, skipped } = replay(log);
  if (!before) return err({ code: 'notStarted' });
  const targetViolation = checkTarget(before, request);
  if (targetViolation) return err(targetViolation);
  const located =
    request.kind === 'rotationFault' ? locateRotationFault(before, request) : ok(request);
  if (!located.ok) return located;

  const missingRallies = omitEmpty(request.missingRallies);
  const lastEntry = missingRallies && before.history.findLast(({ set }) => set === request.set);
  const draft: Edit = {
    ...located.value,
    missingRallies,
    lastEntryId: lastEntry?.event.id,
    uphold: omitEmpty(listUpheldSanctions(before, request)),
    strike: undefined,
    restore: undefined,
    sides: undefined,
  };
  const restorableIds = listRestorableIds(before, draft);
  const trial = replay(appendEdit(before, { ...draft, restore: restorableIds }));
  const broken = listNewlySkipped(skipped, trial.skipped);
  const after = trial.match;
  if (!after) return err(broken[0]?.violation ?? { code: 'notStarted' });

  const violation = checkBrokenEntries(before, after, draft, broken);
  if (violation) return err(violation);
  if (draft.kind === 'opening' && !dequal(setScores(before.state), setScores(after.state)))
    return err({ code: 'lineupChangesScore' });

  const brokenIds = new Set(broken.map(({ event }) => event.id));
  const struck = broken.filter(({ event }) => !restorableIds.includes(event.id));
  const edit = omitUndefined({
    ...draft,
    strike: omitEmpty(struck.map(({ event }) => event.id)),
    restore: omitEmpty(restorableIds.filter((id) => !brokenIds.has(id))),
    sides: planCourtSides(before, after),
  });
  return ok({ edit, struck: struck.map(explainSetEnd) });
}
