import { getDeviceTime } from '@/core/log/matchTime';
import { getClockDuration, MS_PER_MINUTE } from '@/core/match/duration';
import type { Match } from '@/core/match/replay';
import type { SheetDetails } from '@/core/schemas/scoreSheet';
import { listApprovals } from './approvals';
import { isIncident } from './incidents';
import { listProtests } from './protests';
import { listReopenings } from './signatures';
import type { Transition } from './transitions';

const MIN_LATE_START_MS = 5 * MS_PER_MINUTE;

export type Remark =
  | { kind: 'lateStart'; delayMs: number }
  | { kind: 'incident'; transition: Transition; protestText?: string | null }
  | { kind: 'reopening'; reopenedAt: string; reason: string }
  | { kind: 'text'; text: string };

/** Naming teams or players is remarked on only if someone had already signed. */
function isRenamingAfterSignature({ log }: Match, { action, event }: Transition) {
  if (action.type !== 'correction' || action.payload.kind !== 'names') return false;
  return listApprovals(log).some((approval) => approval.event.createdAt < event.createdAt);
}

export function listRemarks(
  match: Match,
  transitions: readonly Transition[],
  { scheduledAt, remarks: text }: SheetDetails,
  startedAt: string | null,
): Remark[] {
  const remarks: Remark[] = [];
  const delayMs = scheduledAt && startedAt ? getClockDuration(scheduledAt, startedAt) : 0;
  if (delayMs >= MIN_LATE_START_MS) remarks.push({ kind: 'lateStart', delayMs });

  const protests = listProtests(match);
  for (const transition of transitions) {
    const isNote = transition.action.type === 'note';
    if (!isNote && !isIncident(transition) && !isRenamingAfterSignature(match, transition))
      continue;
    const protestText = protests.find(({ id }) => id === transition.event.id)?.text;
    remarks.push({ kind: 'incident', transition, protestText });
  }
  for (const { event, payload } of listReopenings(match)) {
    remarks.push({ kind: 'reopening', reopenedAt: getDeviceTime(event), reason: payload.reason });
  }
  if (text) remarks.push({ kind: 'text', text });
  return remarks;
}
