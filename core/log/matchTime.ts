import { instantSchema } from '@/core/schemas/common';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';

// A match keeps the clock with which it started, and `createdAt` is in that "match time". When a
// device's clock differs from it, each event of that device stores the difference as `clockOffset`.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Differences up to this are drift or latency, not a change of the clock. */
const DRIFT_TOLERANCE_MS = 2000;

/** The longest interruption after which the rules let a match resume. */
export const MAX_INTERRUPTION_MS = 4 * HOUR_MS;

/** How exactly a clock that is set by hand differs by whole hours. */
const WHOLE_HOUR_TOLERANCE_MS = 2 * MINUTE_MS;

/** About 100 years. It keeps a time that is derived from an untrusted payload a valid date. */
const MAX_CLOCK_OFFSET_MS = 876_000 * HOUR_MS;

export interface ClockReading {
  deviceId: string;
  /** The device's clock, in milliseconds since 1970. */
  now: number;
  /**
   * Monotonic milliseconds since the device first saw the last event of the log. It is a lower
   * bound, because a monotonic clock can stop while the device sleeps.
   */
  elapsedMs?: number;
}

/** Returns the match time less the time of the device that wrote `event`, in milliseconds. */
export function getClockOffset({ payload: { clockOffset } }: MatchEvent): number {
  const isValid = typeof clockOffset === 'number' && Math.abs(clockOffset) < MAX_CLOCK_OFFSET_MS;
  return isValid ? Math.round(clockOffset) : 0;
}

/** Returns the instant that the device's own clock showed when it wrote `event`. */
export function getDeviceTime(event: MatchEvent): string {
  const clockOffset = getClockOffset(event);
  if (clockOffset === 0) return event.createdAt;
  const deviceTime = new Date(Date.parse(event.createdAt) - clockOffset).toISOString();
  return instantSchema.safeParse(deviceTime).data ?? event.createdAt;
}

/** `jumpMs` is the time that the monotonic clock did not measure. A positive one can also be sleep. */
function isClockChange(jumpMs: number): boolean {
  const wholeHoursMs = Math.round(jumpMs / HOUR_MS) * HOUR_MS;
  const isWholeHours =
    wholeHoursMs > 0 && Math.abs(jumpMs - wholeHoursMs) <= WHOLE_HOUR_TOLERANCE_MS;
  return jumpMs < -DRIFT_TOLERANCE_MS || jumpMs > MAX_INTERRUPTION_MS || isWholeHours;
}

/** Returns the current match time of `log`, in milliseconds since 1970. */
export function getMatchTime(
  log: MatchLog,
  { deviceId, now, elapsedMs = 0 }: ClockReading,
): number {
  const lastEvent = log.at(-1);
  if (!lastEvent) return now;
  const measuredTime =
    Date.parse(lastEvent.createdAt) + (elapsedMs > MAX_INTERRUPTION_MS ? 0 : Math.round(elapsedMs));
  if (Math.abs(now - measuredTime) <= DRIFT_TOLERANCE_MS) return now;

  const lastOwnEvent = log.findLast((event) => event.deviceId === deviceId);
  const clockTime = now + (lastOwnEvent ? getClockOffset(lastOwnEvent) : 0);
  return isClockChange(clockTime - measuredTime) ? measuredTime : clockTime;
}
