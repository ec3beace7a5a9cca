import type { MatchLog } from '@/core/schemas/event';
import { keptEvents } from './conflict';
import { isLogCorrection, isUndo, memoizeByLog, undoneIds } from './log';

/** The events that count: not dropped in a conflict, not undone, and later than the last reset. */
export const getEffectiveEvents = memoizeByLog((log): MatchLog => {
  const kept = keptEvents(log);
  const undone = undoneIds(kept);
  const standing = kept.filter((event) => !isUndo(event) && !undone.has(event.id));
  return standing.slice(standing.findLastIndex((event) => isLogCorrection(event, 'reset')) + 1);
});
