import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Team } from '@/core/schemas/team';
import { useStores } from './StoresProvider';
import { isInUnfinishedMatch } from './teamStore';

/** In no particular order: sorting by name depends on the language. */
export const useSavedTeams = (): Team[] =>
  useStore(
    useStores().teams.state,
    useShallow(({ own }) => [...own.values()].map(({ record }) => record)),
  );

/** Also finds the rosters that a court pass brings. */
export const useSavedTeam = (id: string | null | undefined): Team | undefined =>
  useStore(useStores().teams.state, ({ all }) => all.get(id ?? '')?.record);

export const useTeamsWithDroppedCommands = () =>
  useStore(
    useStores().teams.state,
    useShallow(({ own }) => [...own.values()].filter(({ dropped }) => dropped.length > 0)),
  );

export const useIsInUnfinishedMatch = (teamId: string) =>
  useStore(useStores().matches.state, (matches) => isInUnfinishedMatch(matches, teamId));
