import { instantSchema } from '@/core/schemas/common';
import type { MatchLog } from '@/core/schemas/event';
import { partitionByClosure } from './closure';
import { getDeviceTime } from './matchTime';

/** After this long, reopening a finished match amends its record. Play does not resume. */
export const LATE_CHANGE_MS = 30 * 60_000;

interface Timeline {
  log: MatchLog;
  startedAt: string;
  endedAt: string | null;
}

/** Whether a match or a heat ended more than `LATE_CHANGE_MS` before `now`, the device's time. */
export function isLateChange({ log, endedAt }: Timeline, now: number): boolean {
  const endEvent = endedAt && log.findLast(({ createdAt }) => createdAt <= endedAt);
  return !!endEvent && now - Date.parse(getDeviceTime(endEvent)) > LATE_CHANGE_MS;
}

/** Returns the end that a late change stored as `originalEnd`, if the match has since ended again. */
export function findOriginalEnd({ log, startedAt, endedAt }: Timeline): string | null {
  if (!endedAt) return null;
  const { covered } = partitionByClosure(log);
  const lateEvent = covered.findLast(({ payload }) => payload.originalEnd !== undefined);
  const originalEnd = lateEvent && instantSchema.safeParse(lateEvent.payload.originalEnd).data;
  return originalEnd && originalEnd > startedAt && originalEnd < endedAt ? originalEnd : null;
}
