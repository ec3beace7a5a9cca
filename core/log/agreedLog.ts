import type { MatchLog } from '@/core/schemas/event';
import { openConflict } from './conflict';
import { getEffectiveEvents } from './effectiveEvents';
import { isStart, memoizeByLog } from './log';

/**
 * Returns the part of `log` before its open conflict, or all of it if it has none. If the start itself
 * is disputed, the earliest start is included, so that the match is shown at 0–0.
 */
export const getAgreedLog = memoizeByLog((log): MatchLog => {
  const conflict = openConflict(log);
  const start = conflict && getEffectiveEvents(log).find(isStart);
  if (!conflict || !start) return log;
  return log.filter((event) => event.seq < conflict.fromSeq || event === start);
});
