import { summarize } from '@/core/log/summary';
import type { MatchLog } from '@/core/schemas/event';
import type { Pass } from '@/core/schemas/pass';
import {
  createPassCoverage,
  isReportedElsewhere,
  overridesOthersResult,
} from '@/core/tournament/passCoverage';
import type { TournamentViolation } from '@/core/tournament/violation';
import type { StoredLog } from '@/lib/storage/packedLog';
import type { OwnerRepository } from '@/lib/storage/repository';
import { getPassRole } from './owners';

/** Those of `passes` that cover match `matchId`, by the records in `repository`. */
export function listCoveringPasses(
  repository: OwnerRepository,
  passes: readonly Pass[],
  matchId: string,
) {
  const getSummary = (id: string) => repository.match.entries.get(id)?.summary;
  return passes.filter((pass) => {
    const tournament = repository.tournament.entries.get(pass.tournamentId)?.record;
    return tournament && createPassCoverage(tournament, getSummary).coversMatch(pass, matchId);
  });
}

/**
 * Returns a violation if `repository` is a pass's, and `holder` may not extend `log` to `nextEvents`.
 * A match that has begun here can go on after its pass has ceased to cover it, so no point is lost.
 */
export function checkPassAccess(
  repository: OwnerRepository,
  log: StoredLog,
  nextEvents: MatchLog,
  holder: { passes: readonly Pass[]; deviceId: string },
): TournamentViolation | null {
  const { id, tournamentId } = log.record;
  if (!tournamentId || repository.owner !== getPassRole(tournamentId)) return null;
  const summary = repository.match.entries.get(id)?.summary;
  const covering = listCoveringPasses(repository, holder.passes, id);
  if (covering.length === 0) return summarize(log.events) ? null : { code: 'notCovered' };
  const isReadOnly = covering.every((pass) => isReportedElsewhere(pass, summary, holder.deviceId));
  const isOverriding =
    covering.every(({ kind }) => kind === 'team') &&
    overridesOthersResult(nextEvents, holder.deviceId);
  return isReadOnly || isOverriding ? { code: 'reportedElsewhere' } : null;
}
