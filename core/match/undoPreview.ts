import { previewLog } from '@/core/log/applyAction';
import { isRefusal } from '@/core/log/refusal';
import type { MatchLog } from '@/core/schemas/event';
import { replay } from './replay';

/** Whether Undo would resume the previous set, given a `log` that ends in an interval. */
export function wouldUndoReopenSet(log: MatchLog) {
  const nextLog = previewLog(log, { type: 'undo' });
  return !isRefusal(nextLog) && replay(nextLog).match?.state.phase === 'playing';
}
