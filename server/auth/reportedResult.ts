import { dequal } from 'dequal';
import { getResultFields } from '@/core/log/resultFields';
import type { MatchSummary } from '@/core/schemas/match';
import { getTargetKey } from '@/core/schemas/pass';
import type { ReportedResult } from '../db/storedMatch';
import { Failure } from '../failure';
import type { Caller } from './callers';

/**
 * Returns the reported result of a match once the events of `caller` have led to `summary`. Throws
 * `forbidden` if a team pass would change a result that another caller reported. Events that leave
 * the match in conflict change nothing yet, so points that were scored offline are always stored.
 */
export function updateReportedResult(
  caller: Caller,
  reported: ReportedResult | null,
  summary: MatchSummary | null,
): ReportedResult | null {
  const result = getResultFields(summary);
  if (summary?.inConflict || dequal(result, reported?.result ?? null)) return reported;
  const passTarget = caller.kind === 'pass' ? getTargetKey(caller.target) : null;
  const isTeamPass = caller.kind === 'pass' && caller.target.kind === 'team';
  if (isTeamPass && reported && reported.passTarget !== passTarget) {
    throw new Failure(
      'forbidden',
      'A team pass cannot change a result that another caller reported.',
    );
  }
  return result && { passTarget, result };
}
