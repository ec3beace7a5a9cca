import { isHeat, replayHeat } from '@/core/heat/replay';
import { planEdit } from '@/core/match/corrections/planEdit';
import { replay } from '@/core/match/replay';
import { err, ok, type Result } from '@/core/result';
import type { Action, HeatAction } from '@/core/schemas/action';
import { isEdit, type Edit } from '@/core/schemas/correction';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import type { Approval } from '@/core/schemas/scoreSheet';
import { createApprovalPayload } from '@/core/scoreSheet/approvals';
import { findClosingSignature, isApproval, listContestableEvents } from './closure';
import { openConflict } from './conflict';
import { isLateChange } from './lateChange';
import { appendEvent, isLogCorrection, PREVIEW_STAMP, type Stamp } from './log';
import { nextUndo } from './undo';
import { listNewlySkipped, type MatchViolation } from './violation';

export type LogAction = Action | HeatAction | Approval | { type: 'undo' };

type Payload = MatchEvent['payload'];

export const RESET: LogAction = { type: 'correction', payload: { kind: 'reset' } };

const listSkipped = (log: MatchLog) => (isHeat(log) ? replayHeat(log) : replay(log)).skipped;

/** Returns the match or the heat that `log` holds, or null before its start. */
export const findMatchOrHeat = (log: MatchLog) =>
  isHeat(log) ? replayHeat(log).heat : replay(log).match;

/** Returns a violation if the last event of `after` is illegal or makes another event illegal. */
function checkAppended(before: MatchLog, after: MatchLog): MatchViolation | null {
  const broken = listNewlySkipped(listSkipped(before), listSkipped(after));
  if (broken.length === 0) return null;
  const own = broken.find(({ event }) => event === after.at(-1));
  return own?.violation ?? { code: 'breaksLaterEvents', broken };
}

/** An edit may strike out only the entries in its `strike`, which the scorer has seen. */
function completeEdit(log: MatchLog, request: Edit): Result<Edit, MatchViolation> {
  const plan = planEdit(log, request);
  if (!plan.ok) return plan;
  const { edit, struck } = plan.value;
  const isConfirmed = struck.every(({ event }) => request.strike?.includes(event.id));
  return isConfirmed ? ok(edit) : err({ code: 'breaksLaterEvents', broken: struck });
}

const isApprovalAction = (action: LogAction): action is Approval => isApproval(action);

function createPayload(log: MatchLog, action: LogAction): Result<Payload, MatchViolation> {
  if (isApprovalAction(action)) return createApprovalPayload(log, action);
  if (findClosingSignature(log)) return err({ code: 'matchClosed' });
  if (action.type === 'undo') {
    const undo = nextUndo(log);
    return undo.ok
      ? ok({ targetId: undo.value.target.id, targetSeq: undo.value.target.seq })
      : undo;
  }
  if (action.type === 'correction' && isEdit(action.payload))
    return completeEdit(log, action.payload);
  return ok('payload' in action ? action.payload : {});
}

/** Returns the payload fields that record the state of `log` when an event is appended at `now`. */
function getContextFields(log: MatchLog, now: number): Payload {
  const played = findMatchOrHeat(log);
  const ending = played?.state.ending;
  const isLate = played && (ending === 'played' || ending === 'draw') && isLateChange(played, now);
  return {
    ...(isLate && { originalEnd: played.endedAt }),
    ...(openConflict(log) && { seenCount: listContestableEvents(log).length }),
  };
}

/** Appends `action` to the log of a match or a heat, if the rules allow it. */
export function applyAction(
  log: MatchLog,
  action: LogAction,
  stamp: Stamp,
): Result<MatchLog, MatchViolation> {
  const payload = createPayload(log, action);
  if (!payload.ok) return payload;
  const content = {
    set: replay(log).match?.state.set ?? 1,
    team: null,
    ...action,
    payload: { ...payload.value, ...getContextFields(log, stamp.now) },
  };
  const next = appendEvent(log, content, stamp);
  const isAlwaysAllowed =
    action.type === 'undo' ||
    isLogCorrection(content, 'reset') ||
    isLogCorrection(content, 'conflict');
  const violation = isAlwaysAllowed ? null : checkAppended(log, next);
  return violation ? err(violation) : ok(next);
}

/** Returns the log as it would be after `action`, for previews. It must not be stored. */
export const previewLog = (log: MatchLog, action: LogAction) =>
  applyAction(log, action, PREVIEW_STAMP);
