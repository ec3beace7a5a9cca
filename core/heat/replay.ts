import { isLogCorrection, isStart, memoizeByLog } from '@/core/log/log';
import { isRefusal, type Refusal, type SkippedEvent } from '@/core/log/refusal';
import { getEffectiveEvents } from '@/core/log/effectiveEvents';
import { heatActionSchema } from '@/core/schemas/action';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { decideInHeat, startHeat, type HeatState } from './heat';

export interface Heat {
  log: MatchLog;
  state: HeatState;
  /** Oldest first, each with the state that it led to. */
  history: readonly { event: MatchEvent; state: HeatState }[];
  startedAt: string;
  endedAt: string | null;
}

export const isHeat = (log: MatchLog) =>
  getEffectiveEvents(log).find(isStart)?.payload.pairs !== undefined;

function advance(state: HeatState | undefined, event: MatchEvent): HeatState | Refusal {
  const action = heatActionSchema.safeParse(event).data;
  if (!action) return { refused: 'unreadable' };
  if (state) return decideInHeat(state, action);
  return action.type === 'matchStart' ? startHeat(action.payload) : { refused: 'notStarted' };
}

/** Never throws. `heat` is null for a log without a standing start, and for a match's. */
export const replayHeat = memoizeByLog((log): { heat: Heat | null; skipped: SkippedEvent[] } => {
  const skipped: SkippedEvent[] = [];
  const history: Heat['history'][number][] = [];
  for (const event of getEffectiveEvents(log)) {
    if (isLogCorrection(event, 'conflict')) continue;
    const next = advance(history.at(-1)?.state, event);
    if (isRefusal(next)) skipped.push({ event, refusal: next });
    else history.push({ event, state: next });
  }
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last) return { heat: null, skipped };
  const endedAt = history.find(({ state }) => state.ending)?.event.createdAt ?? null;
  return {
    heat: { log, state: last.state, history, startedAt: first.event.createdAt, endedAt },
    skipped,
  };
});
