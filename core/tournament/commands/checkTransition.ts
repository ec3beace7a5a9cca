import type { Fixture } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { listFixtures } from '../record';
import { recordsSides } from '../view/outcome';
import { resolveTournament } from '../view/resolve';
import type { SummaryLookup } from '../view/types';
import type { TournamentViolation } from '../violation';

export type TransitionViolation = Extract<TournamentViolation, { code: 'wouldDiscard' }>;

const keepsIdentity = (stored: Fixture, next?: Fixture) =>
  next?.id === stored.id &&
  next.number === stored.number &&
  next.court === stored.court &&
  next.time === stored.time;

/** The ids of the begun matches whose teams are those that the draw gives their fixtures. */
function getCountingMatchIds(tournament: Tournament, getSummary: SummaryLookup): Set<string> {
  const counting = resolveTournament(tournament, getSummary).fixtures.filter(
    ({ matchId, sides, state }) => {
      const summary = getSummary(matchId);
      return summary && state !== 'wrongTeams' && recordsSides(sides, summary);
    },
  );
  return new Set(counting.map(({ matchId }) => matchId));
}

/**
 * A begun match keeps its fixture, number, court and time, and still counts, unless `discards` lists
 * it and it is not closed. Returns the matches for which the change from `stored` to `next` breaks
 * that, or null.
 */
export function checkTransition(
  stored: Tournament,
  next: Tournament,
  getSummary: SummaryLookup,
  discards: readonly string[],
): TransitionViolation | null {
  const discardedIds = new Set(discards.filter((matchId) => !getSummary(matchId)?.isClosed));
  const begun = listFixtures(stored).filter(
    ({ matchId }) => !discardedIds.has(matchId) && getSummary(matchId),
  );
  if (begun.length === 0) return null;

  const nextByMatchId = new Map(listFixtures(next).map((fixture) => [fixture.matchId, fixture]));
  const countedAfter = getCountingMatchIds(next, getSummary);
  let countedBefore: Set<string> | undefined;
  const matchIds = begun
    .filter((fixture) => {
      if (!keepsIdentity(fixture, nextByMatchId.get(fixture.matchId))) return true;
      if (countedAfter.has(fixture.matchId)) return false;
      countedBefore ??= getCountingMatchIds(stored, getSummary);
      return countedBefore.has(fixture.matchId);
    })
    .map(({ matchId }) => matchId);
  return matchIds.length > 0 ? { code: 'wouldDiscard', count: matchIds.length, matchIds } : null;
}
