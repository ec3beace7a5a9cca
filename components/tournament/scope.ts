import { createContext, use } from 'react';
import type { ResolvedTournament } from './useResolvedTournament';

interface Scope extends ResolvedTournament {
  /** A volunteer's court pass opened it, rather than the organizer's account. */
  byPass: boolean;
  showOptions: (fixtureId: string) => void;
}

export const ScopeContext = createContext<Scope | null>(null);

/** The tournament of the `TournamentScope` above. */
export function useScope() {
  const scope = use(ScopeContext);
  if (!scope) throw new Error('useScope needs a TournamentScope');
  return scope;
}
