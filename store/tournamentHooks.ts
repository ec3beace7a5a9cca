import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { MatchSummary } from '@/core/schemas/match';
import type { TournamentEntry } from '@/core/schemas/sync';
import { useStores } from './StoresProvider';

export type TournamentItem = Omit<TournamentEntry, 'version'>;

const getFirstDate = ({ record }: TournamentItem) => record.windows[0]?.date ?? '';

/** The latest start first. */
export const useTournamentItems = (): TournamentItem[] =>
  useStore(
    useStores().tournaments.state,
    useShallow(({ own }) =>
      [...own.values()].sort((a, b) => getFirstDate(b).localeCompare(getFirstDate(a))),
    ),
  );

/** Also finds the tournament of a court pass. */
export const useTournamentItem = (id: string | null | undefined): TournamentItem | undefined =>
  useStore(useStores().tournaments.state, ({ all }) => all.get(id ?? ''));

/** True where only a court pass opens it: its matches can be scored, and nothing else changed. */
export const useIsByPass = (tournamentId: string | null | undefined) =>
  useStore(
    useStores().tournaments.state,
    ({ all, own }) => all.has(tournamentId ?? '') && !own.has(tournamentId ?? ''),
  );

/** By match id. The same map comes back until one of its summaries changes. */
export const useTournamentSummaries = (
  tournamentId: string | null | undefined,
): ReadonlyMap<string, MatchSummary> =>
  useStore(
    useStores().matches.state,
    useShallow(({ all }) => {
      const summaries = new Map<string, MatchSummary>();
      for (const { record, summary } of all.values()) {
        if (summary && tournamentId && record.tournamentId === tournamentId) {
          summaries.set(record.id, summary);
        }
      }
      return summaries;
    }),
  );

export const useDroppedTournamentCommands = (id: string) =>
  useStore(useStores().tournaments.state, ({ own }) => own.get(id)?.dropped);
