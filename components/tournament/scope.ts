import { createContext, use } from 'react';
import type { PassTarget } from '@/core/schemas/pass';
import type { FixtureView } from '@/core/tournament/view/types';
import type { ResolvedTournament } from './useResolvedTournament';

/** What a fixture's sheet shows. */
export type FixtureStep = 'options' | 'result' | 'postpone' | 'edit';

interface Scope extends ResolvedTournament {
  /** A volunteer's pass opened it, rather than the organizer's account. */
  byPass: boolean;
  /** The pass whose screen this is. Undefined for the organizer, also on a pass's screen. */
  pass: PassTarget | undefined;
  canScore: (fixture: FixtureView) => boolean;
  /** The division that lists, tables and brackets show. Null: all. */
  divisionId: string | null;
  setDivisionId: (divisionId: string | null) => void;
  showOptions: (fixtureId: string, step?: FixtureStep) => void;
}

export const ScopeContext = createContext<Scope | null>(null);

/** The tournament of the `TournamentScope` above. */
export function useScope() {
  const scope = use(ScopeContext);
  if (!scope) throw new Error('useScope needs a TournamentScope');
  return scope;
}
