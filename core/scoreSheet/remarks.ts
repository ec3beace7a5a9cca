import { getClockDuration, MS_PER_MINUTE } from '@/core/match/duration';
import type { SheetDetails } from '@/core/schemas/scoreSheet';
import { isIncident } from './incidents';
import type { Transition } from './transitions';

const MIN_LATE_START_MS = 5 * MS_PER_MINUTE;

export type Remark =
  | { kind: 'lateStart'; delayMs: number }
  | { kind: 'incident'; transition: Transition }
  | { kind: 'text'; text: string };

export function listRemarks(
  transitions: readonly Transition[],
  { scheduledAt, remarks: text }: SheetDetails,
  startedAt: string | null,
): Remark[] {
  const remarks: Remark[] = [];
  const delayMs = scheduledAt && startedAt ? getClockDuration(scheduledAt, startedAt) : 0;
  if (delayMs >= MIN_LATE_START_MS) remarks.push({ kind: 'lateStart', delayMs });
  for (const transition of transitions.filter(isIncident)) {
    remarks.push({ kind: 'incident', transition });
  }
  if (text) remarks.push({ kind: 'text', text });
  return remarks;
}
