import { previewLog } from '@/core/log/applyAction';
import type { MatchLog } from '@/core/schemas/event';
import { replay } from './replay';

/** Whether Undo would resume the previous set, given a `log` that ends in an interval. */
export function wouldUndoReopenSet(log: MatchLog) {
  const nextLog = previewLog(log, { type: 'undo' });
  return nextLog.ok && replay(nextLog.value).match?.state.phase === 'playing';
}
