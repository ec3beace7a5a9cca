import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { isStart, isUndo } from './log';
import type { Refusal } from './refusal';
import { getEffectiveEvents } from './effectiveEvents';

export const MAX_UNDOS = 5;

/** What Undo would take back and how many are available, or why there are none. */
export function nextUndo(log: MatchLog): { target: MatchEvent; available: number } | Refusal {
  const actions = getEffectiveEvents(log).filter((event) => !isStart(event));
  const target = actions.at(-1);
  if (!target) return { refused: 'nothingToUndo' };
  const justMade = log.length - 1 - log.findLastIndex((event) => !isUndo(event));
  if (justMade >= MAX_UNDOS) return { refused: 'undoLimit' };
  return { target, available: Math.min(MAX_UNDOS - justMade, actions.length) };
}
