import { shallow } from 'zustand/shallow';
import type { MatchSummary } from '@/core/schemas/match';
import type { Tournament } from '@/core/schemas/tournament';
import { resolveTournament } from '@/core/tournament/view/resolve';
import type { TournamentView } from '@/core/tournament/view/types';
import { useTournamentItem, useTournamentSummaries } from '@/store/tournamentHooks';

type Summaries = ReadonlyMap<string, MatchSummary>;

const latest = new WeakMap<Tournament, { summaries: Summaries; view: TournamentView }>();

/** Every screen in the stack asks again after each point, so they share one answer. */
export function viewOf(tournament: Tournament, summaries: Summaries) {
  const known = latest.get(tournament);
  if (known && shallow(known.summaries, summaries)) return known.view;
  const view = resolveTournament(tournament, (matchId) => summaries.get(matchId));
  latest.set(tournament, { summaries, view });
  return view;
}

/** A stored tournament with all that its results imply, or undefined if there is none. */
export function useResolvedTournament(id: string | null | undefined) {
  const item = useTournamentItem(id);
  const summaries = useTournamentSummaries(id);
  if (!item) return undefined;
  const { record: tournament, publication } = item;
  return { tournament, view: viewOf(tournament, summaries), summaries, publication };
}

export type ResolvedTournament = NonNullable<ReturnType<typeof useResolvedTournament>>;
