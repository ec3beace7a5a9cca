import { err, ok, type Result } from '@/core/result';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { findClosingSignature } from './closure';
import { isStart, isUndo } from './log';
import type { MatchViolation } from './violation';
import { getEffectiveEvents } from './effectiveEvents';

export const MAX_UNDOS = 5;

/** What Undo would take back and how many are available, or why there are none. */
export function nextUndo(
  log: MatchLog,
): Result<{ target: MatchEvent; available: number }, MatchViolation> {
  if (findClosingSignature(log)) return err({ code: 'matchClosed' });
  const actions = getEffectiveEvents(log).filter((event) => !isStart(event));
  const target = actions.at(-1);
  if (!target) return err({ code: 'nothingToUndo' });
  const justMade = log.length - 1 - log.findLastIndex((event) => !isUndo(event));
  if (justMade >= MAX_UNDOS) return err({ code: 'undoLimit' });
  return ok({ target, available: Math.min(MAX_UNDOS - justMade, actions.length) });
}
