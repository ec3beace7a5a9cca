import { findOriginalEnd } from '@/core/log/lateChange';
import { isLogCorrection, isStart, memoizeByLog } from '@/core/log/log';
import type { MatchViolation, SkippedEvent } from '@/core/log/violation';
import { getEffectiveEvents } from '@/core/log/effectiveEvents';
import { err, ok, type Result } from '@/core/result';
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

function advance(
  state: HeatState | undefined,
  event: MatchEvent,
): Result<HeatState, MatchViolation> {
  const action = heatActionSchema.safeParse(event).data;
  if (!action) return err({ code: 'unreadable' });
  if (state) return decideInHeat(state, action);
  return action.type === 'matchStart' ? ok(startHeat(action.payload)) : err({ code: 'notStarted' });
}

/** Never throws. `heat` is null for a log without a standing start, and for a match's. */
export const replayHeat = memoizeByLog((log): { heat: Heat | null; skipped: SkippedEvent[] } => {
  const skipped: SkippedEvent[] = [];
  const history: Heat['history'][number][] = [];
  for (const event of getEffectiveEvents(log)) {
    if (isLogCorrection(event, 'conflict')) continue;
    const next = advance(history.at(-1)?.state, event);
    if (next.ok) history.push({ event, state: next.value });
    else skipped.push({ event, violation: next.error });
  }
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last) return { heat: null, skipped };
  const endedAt = history.find(({ state }) => state.ending)?.event.createdAt ?? null;
  const heat = { log, state: last.state, history, startedAt: first.event.createdAt, endedAt };
  return { heat: { ...heat, endedAt: findOriginalEnd(heat) ?? endedAt }, skipped };
});
