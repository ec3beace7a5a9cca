import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import { updated, type MatchState } from './state';

export const hasActiveClock = ({
  format,
  phase,
  nextRallyDecides,
  nextRallyDecidesMatch,
}: MatchState) => {
  if (!format.timeLimit || phase === 'over' || nextRallyDecidesMatch) return false;
  return format.timeLimit.scope === 'match' || (phase === 'playing' && !nextRallyDecides);
};

export function setClockPaused(
  state: MatchState,
  isPaused: boolean,
): Result<MatchState, MatchViolation> {
  if (!hasActiveClock(state)) return err({ code: 'noClock' });
  if (state.isClockPaused === isPaused)
    return err({ code: isPaused ? 'clockPaused' : 'clockRunning' });
  return ok(updated(state, { isClockPaused: isPaused }));
}
