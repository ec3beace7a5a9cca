import { dequal } from 'dequal';
import { isApproval } from '@/core/log/closure';
import { isLogCorrection } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import type { MatchLog } from '@/core/schemas/event';
import { checkResultChange } from '@/core/tournament/view/guards';
import { findMatchFixture } from '@/core/tournament/record';
import { resolveTournament } from '@/core/tournament/view/resolve';
import type { OwnerRepository } from '@/lib/storage/repository';
import type { StoredLog } from '@/lib/storage/packedLog';

function getResult(events: MatchLog) {
  const summary = summarize(events);
  return [summary?.ending, summary?.sets, summary?.ranking];
}

/**
 * Returns a refusal if extending `log` to `nextEvents` would change a fixture's result after a
 * dependent match has begun, otherwise null. Reopening and settling a conflict are exempt.
 */
export function checkResultLock(repository: OwnerRepository, log: StoredLog, nextEvents: MatchLog) {
  const { id, tournamentId } = log.record;
  const getSummary = (matchId: string) => repository.match.entries.get(matchId)?.summary;
  if (!tournamentId || !getSummary(id)?.ending) return null;

  const appended = nextEvents.slice(log.events.length);
  if (appended.every((event) => isApproval(event) || isLogCorrection(event, 'conflict')))
    return null;
  if (dequal(getResult(log.events), getResult(nextEvents))) return null;

  const tournament = repository.tournament.entries.get(tournamentId)?.record;
  const fixture = tournament && findMatchFixture(tournament, id);
  if (!fixture) return null;
  const view = resolveTournament(tournament, getSummary);
  return checkResultChange(tournament, view, fixture.id);
}
