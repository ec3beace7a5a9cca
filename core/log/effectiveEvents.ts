import type { MatchLog } from '@/core/schemas/event';
import { partitionByClosure } from './closure';
import { keptEvents } from './conflict';
import { isLogCorrection, isUndo, memoizeByLog, undoneIds } from './log';

/**
 * The events of play that count: covered by the closing signature if there is one, not dropped in a
 * conflict, not undone, and later than the last reset.
 */
export const getEffectiveEvents = memoizeByLog((log): MatchLog => {
  const kept = keptEvents(partitionByClosure(log).covered);
  const undone = undoneIds(kept);
  const standing = kept.filter((event) => !isUndo(event) && !undone.has(event.id));
  return standing.slice(standing.findLastIndex((event) => isLogCorrection(event, 'reset')) + 1);
});
