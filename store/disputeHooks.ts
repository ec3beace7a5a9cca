import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from './StoresProvider';

export const useMatchDisputes = (matchId: string) =>
  useStore(useStores().matches.state, ({ all }) => all.get(matchId)?.record.disputes);

/** The ids of the matches of a tournament whose result a captain disputes. */
export const useDisputedMatchIds = (tournamentId: string): ReadonlySet<string> =>
  useStore(
    useStores().matches.state,
    useShallow(({ all }) => {
      const ids = new Set<string>();
      for (const { record } of all.values()) {
        const hasDispute = record.disputes && Object.keys(record.disputes).length > 0;
        if (hasDispute && record.tournamentId === tournamentId) ids.add(record.id);
      }
      return ids;
    }),
  );
