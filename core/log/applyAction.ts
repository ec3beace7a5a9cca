import { isHeat, replayHeat } from '@/core/heat/replay';
import { replay } from '@/core/match/replay';
import { err, ok, type Result } from '@/core/result';
import type { Action, HeatAction } from '@/core/schemas/action';
import type { MatchLog } from '@/core/schemas/event';
import { appendEvent, isLogCorrection, type EventContent, type Stamp } from './log';
import type { MatchViolation } from './violation';
import { nextUndo } from './undo';

export type LogAction = Action | HeatAction | { type: 'undo' };

export const RESET: LogAction = { type: 'correction', payload: { kind: 'reset' } };

const skippedIn = (log: MatchLog) => (isHeat(log) ? replayHeat(log) : replay(log)).skipped;

/** Returns a violation if the last event of `after` is illegal or makes another event illegal. */
function checkAppended(before: MatchLog, after: MatchLog): MatchViolation | null {
  const known = new Set(skippedIn(before).map(({ event }) => event));
  const broken = skippedIn(after).filter(({ event }) => !known.has(event));
  if (broken.length === 0) return null;
  const own = broken.find(({ event }) => event === after.at(-1));
  return own?.violation ?? { code: 'breaksLaterEvents', broken };
}

/** Appends `action` to the log of a match or a heat, if the rules allow it. */
export function applyAction(
  log: MatchLog,
  action: LogAction,
  stamp: Stamp,
): Result<MatchLog, MatchViolation> {
  const content: EventContent = {
    set: replay(log).match?.state.set ?? 1,
    team: null,
    payload: {},
    ...action,
  };
  if (action.type === 'undo') {
    const undo = nextUndo(log);
    if (!undo.ok) return undo;
    const { id: targetId, seq: targetSeq } = undo.value.target;
    return ok(appendEvent(log, { ...content, payload: { targetId, targetSeq } }, stamp));
  }
  const next = appendEvent(log, content, stamp);
  const alwaysAllowed = isLogCorrection(content, 'reset') || isLogCorrection(content, 'conflict');
  const violation = alwaysAllowed ? null : checkAppended(log, next);
  return violation ? err(violation) : ok(next);
}

/** Returns the log as it would be after `action`, for previews. It must not be stored. */
export const previewLog = (log: MatchLog, action: LogAction) =>
  applyAction(log, action, { id: 'preview', matchId: 'preview', deviceId: 'preview', now: 0 });
