import { dequal } from 'dequal';
import type { MatchSummary } from '@/core/schemas/match';
import type { Tournament } from '@/core/schemas/tournament';
import { resolveTournament } from '@/core/tournament/view/resolve';
import type { TournamentView } from '@/core/tournament/view/types';
import { useTournamentItem, useTournamentSummaries } from '@/store/tournamentHooks';

type Summaries = ReadonlyMap<string, MatchSummary>;

const latest = new WeakMap<Tournament, { summaries: Summaries; view: TournamentView }>();

/**
 * Every screen in the stack asks again after each point, so they share one answer. Summaries are
 * compared by value, because a sync replaces those that it uploaded with equal ones.
 */
function resolveShared(tournament: Tournament, summaries: Summaries) {
  const cached = latest.get(tournament);
  if (cached && dequal(cached.summaries, summaries)) return cached;
  const resolved = {
    summaries,
    view: resolveTournament(tournament, (matchId) => summaries.get(matchId)),
  };
  latest.set(tournament, resolved);
  return resolved;
}

export const viewOf = (tournament: Tournament, summaries: Summaries) =>
  resolveShared(tournament, summaries).view;

/** A stored tournament with all that its results imply, or undefined if there is none. */
export function useResolvedTournament(id: string | null | undefined) {
  const item = useTournamentItem(id);
  const storedSummaries = useTournamentSummaries(id);
  if (!item) return undefined;
  const { record: tournament, publication } = item;
  const { view, summaries } = resolveShared(tournament, storedSummaries);
  return { tournament, view, summaries, publication };
}

export type ResolvedTournament = NonNullable<ReturnType<typeof useResolvedTournament>>;
