import { isHeat, replayHeat } from '@/core/heat/replay';
import { replay } from '@/core/match/replay';
import type { Action, HeatAction } from '@/core/schemas/action';
import type { MatchLog } from '@/core/schemas/event';
import { appendEvent, isLogCorrection, type EventContent, type Stamp } from './log';
import { isRefusal, type Refusal } from './refusal';
import { nextUndo } from './undo';

export type LogAction = Action | HeatAction | { type: 'undo' };

export const RESET: LogAction = { type: 'correction', payload: { kind: 'reset' } };

const skippedIn = (log: MatchLog) => (isHeat(log) ? replayHeat(log) : replay(log)).skipped;

/** Refuses the last event of `after` if it is illegal, or makes another event illegal. */
function checkAppended(before: MatchLog, after: MatchLog): Refusal | null {
  const known = new Set(skippedIn(before).map(({ event }) => event));
  const broken = skippedIn(after).filter(({ event }) => !known.has(event));
  if (broken.length === 0) return null;
  const own = broken.find(({ event }) => event === after.at(-1));
  return own?.refusal ?? { refused: 'breaksLaterEvents', broken };
}

/** The log of a match or a heat with one more press at its end, or why the press is refused. */
export function applyAction(log: MatchLog, pressed: LogAction, stamp: Stamp): MatchLog | Refusal {
  const content: EventContent = {
    set: replay(log).match?.state.set ?? 1,
    team: null,
    payload: {},
    ...pressed,
  };
  if (pressed.type === 'undo') {
    const undo = nextUndo(log);
    if (isRefusal(undo)) return undo;
    const { id: targetId, seq: targetSeq } = undo.target;
    return appendEvent(log, { ...content, payload: { targetId, targetSeq } }, stamp);
  }
  const next = appendEvent(log, content, stamp);
  const alwaysAllowed = isLogCorrection(content, 'reset') || isLogCorrection(content, 'conflict');
  return alwaysAllowed ? next : (checkAppended(log, next) ?? next);
}

/** The log as it would be after a press, to show what would change. Not for storing. */
export const previewLog = (log: MatchLog, pressed: LogAction) =>
  applyAction(log, pressed, { id: 'preview', matchId: 'preview', deviceId: 'preview', now: 0 });
