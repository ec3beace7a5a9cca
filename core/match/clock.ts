import { hasActiveClock } from './clockPause';
import type { Match } from './replay';

export interface Clock {
  /** The time that was left at `runningSince`, or is left while the clock is paused. */
  remainingMs: number;
  /** The `createdAt` of the event that last started the clock. Null while it is paused. */
  runningSince: string | null;
}

/**
 * Derives the clock of a timed match from its events' times. The start of a set resets a set clock
 * and resumes a paused match clock. Null if no clock is active.
 */
export function getClock({ state, history }: Match): Clock | null {
  const { timeLimit } = state.format;
  if (!timeLimit || !hasActiveClock(state)) return null;

  const limitMs = timeLimit.minutes * 60_000;
  const clock: Clock = { remainingMs: limitMs, runningSince: null };
  for (const { action, event, mark } of history) {
    if (mark === 'struck') continue;
    const startsSet = action.type === 'matchStart' || action.type === 'setStart';
    if (startsSet && timeLimit.scope === 'set') {
      clock.remainingMs = limitMs;
      clock.runningSince = event.createdAt;
    } else if (startsSet || (action.type === 'clock' && action.payload.kind === 'resume')) {
      clock.runningSince ??= event.createdAt;
    } else if (action.type === 'clock' && clock.runningSince) {
      const elapsedMs = Date.parse(event.createdAt) - Date.parse(clock.runningSince);
      clock.remainingMs = Math.max(0, clock.remainingMs - elapsedMs);
      clock.runningSince = null;
    }
  }
  return clock;
}
